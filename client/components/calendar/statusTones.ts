import { getCoverage, type DisplayStatus, type SlotCounts } from '@salver/core/rules/calendar';
import type { Tone } from '@/components/ui';

export const STATUS_TONES: Record<DisplayStatus, Tone> = {
  unstaffed: 'red',
  partFilled: 'amber',
  filled: 'green',
  accepted: 'blue',
  offered: 'violet',
  open: 'amber',
  draft: 'neutral',
  cancelled: 'red',
  completed: 'neutral',
};

export const getCoverageTone = (counts: SlotCounts): Tone =>
  counts.headcount === 0 ? 'neutral' : STATUS_TONES[getCoverage(counts)];
