import type { reports as en } from '../en/reports';

export const reports: typeof en = {
  export: {
    pdf: 'Exportar PDF',
    xlsx: 'Exportar Excel',
    preparing: 'Preparando el archivo',
    progress: 'Preparando el archivo: {{percent}}',
  },
};
