import type { live as en } from '../en/live';

export const live: typeof en = {
  presence: {
    not_arrived: 'Sin llegar',
    late: 'Con retraso',
    present: 'Presente',
    expected: 'Por llegar',
    absent: 'Ausente',
  },
};
