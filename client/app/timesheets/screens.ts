import { useRead } from '@/hooks/useRead';
import type { Screens } from '../navigation/ScreenDefinition';

function useReviewCount(): number {
  return useRead('GET /timesheets/pending', {}, { throttleMs: 15_000 }).data?.reviewCount ?? 0;
}

export const screens: Screens = {
  Timesheets: {
    load: () => import('./TimesheetsScreen'),
    title: 'timesheets.title',
    hint: 'timesheets.hint',
    access: 'organise',
    icon: 'clipboard',
    tone: 'amber',
    useBadge: useReviewCount,
  },
};
