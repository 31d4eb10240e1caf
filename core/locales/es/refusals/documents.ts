import type * as en from '../../en/refusals/documents';

export const refusals: typeof en.refusals = {
  nothing_to_export: 'No hay nada que exportar en estas fechas.',
  receipt_before_payment: 'El recibo estará disponible cuando el periodo se marque como pagado.',
  charge_rate_missing: 'Primero indica la tarifa de este cliente para {{jobTitles}}.',
  pdf_unavailable:
    'Este servidor no puede crear PDF porque Chromium no está instalado. Puedes exportar a Excel.',
  pdf_too_long: 'Un PDF admite hasta {{limit}} filas. Elige menos fechas o exporta a Excel.',
  too_many_exports: 'Tienes {{limit}} exportaciones en curso. Espera a que termine una.',
  export_failed: 'La exportación ha fallado. Inténtalo de nuevo.',
  file_not_ready: 'Este archivo aún se está preparando.',
  file_not_pdf: 'Este archivo no es un PDF.',
};

export const problems: typeof en.problems = {};
