import type { live as en } from '../en/live';

export const live: typeof en = {
  presence: {
    not_arrived: 'Non ancora qui',
    late: 'In ritardo',
    present: 'Presente',
    expected: 'In arrivo',
    absent: 'Assente',
  },
};
