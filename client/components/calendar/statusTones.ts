import { getCoverage, type DisplayStatus, type SlotCounts } from '@salver/core/rules/calendar';
import type { IconName, Tone } from '@/components/ui';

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

/** Accompanies the colour where a cell has no room for the status label. */
export const STATUS_ICONS: Record<DisplayStatus, IconName> = {
  unstaffed: 'user-x',
  partFilled: 'user-plus',
  filled: 'user-check',
  accepted: 'check',
  offered: 'inbox',
  open: 'user-plus',
  draft: 'edit-2',
  cancelled: 'x',
  completed: 'check-circle',
};

export const getCoverageTone = (counts: SlotCounts): Tone =>
  counts.headcount === 0 ? 'neutral' : STATUS_TONES[getCoverage(counts)];
