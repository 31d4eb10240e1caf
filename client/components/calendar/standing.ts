import { coverageOf, type Standing } from '@salver/core/rules/calendar';
import type { Tone } from '@/components/ui';

export const STANDING_TONES: Record<Standing, Tone> = {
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

export const coverageTone = (places: { accepted: number; headcount: number }): Tone =>
  places.headcount === 0 ? 'neutral' : STANDING_TONES[coverageOf(places)];
