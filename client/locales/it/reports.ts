import type { reports as en } from '../en/reports';

export const reports: typeof en = {
  export: {
    pdf: 'Esporta PDF',
    xlsx: 'Esporta Excel',
    preparing: 'Preparazione del file',
    progress: 'Preparazione del file: {{percent}}',
  },
};
