import { useOfferCount } from '@/components/shifts/useOfferCount';
import type { Screens } from '../navigation/ScreenDefinition';

export const screens: Screens = {
  Shift: { load: () => import('./ShiftScreen'), title: 'shifts.shift', access: 'participate' },
  AutoAssign: {
    load: () => import('./AutoAssignScreen'),
    title: 'shifts.autoAssign',
    access: 'organise',
  },
  Offers: {
    load: () => import('./OffersScreen'),
    title: 'shifts.offers',
    access: 'work',
    icon: 'inbox',
    tone: 'violet',
    hint: 'shifts.offersHint',
    useBadge: useOfferCount,
  },
};
