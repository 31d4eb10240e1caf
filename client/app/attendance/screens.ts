import { useUnsent } from '@/hooks/useQueue';
import type { Screens } from '../navigation/ScreenDefinition';

export { AttendanceProvider as Provider } from './AttendanceProvider';

export const screens: Screens = {
  CheckIn: {
    load: () => import('./CheckInScreen'),
    title: 'attendance.title',
    access: 'work',
    icon: 'clock',
  },
  Unsent: {
    load: () => import('./UnsentScreen'),
    title: 'attendance.unsent.title',
    hint: 'attendance.unsent.hint',
    access: 'ownRecords',
    icon: 'upload-cloud',
    tone: 'amber',
    useBadge: () => useUnsent().length,
  },
};
