import type * as en from '../../en/refusals/pay';

export const refusals: typeof en.refusals = {
  period_locked: 'Esto pertenece a un periodo de pago cerrado. Un gerente debe reabrirlo primero.',
  period_was_finalized: 'Ya se emitieron nóminas de este periodo, así que conserva sus fechas.',
  period_not_finalized: 'Cierra primero este periodo.',
  period_already_open: 'Este periodo ya está abierto.',
  period_already_paid: 'Este periodo ya está marcado como pagado.',
  period_has_adjustments: 'Quita primero las bonificaciones y los vales de este periodo.',
  rows_unapproved_one: '{{count}} fila de este periodo no está aprobada y quedaría sin pagar.',
  rows_unapproved_other:
    '{{count}} filas de este periodo no están aprobadas y quedarían sin pagar.',
  payroll_changed: 'El total ha cambiado desde que lo viste. Revísalo y vuelve a intentarlo.',
  first_rate_stays: 'La primera tarifa de un puesto se puede cambiar, pero no quitar.',
  row_exists: 'Esta persona ya tiene una fila en este turno. Corrige esa.',
  row_overlaps: 'Este horario se solapa con otra fila de esta persona. Corrige una de las dos.',
  row_incomplete: 'Esta fila necesita antes una entrada y una salida.',
  row_times_invalid: 'Este horario no puede ser correcto. Corrígelo primero.',
  claim_not_about_distance: 'Esta reclamación no se debe a la distancia al lugar.',
  query_pending: 'Ya has enviado una consulta. Un gerente te responderá.',
  row_not_approved: 'Esta fila no está aprobada.',
  claim_unsettled: 'Acepta primero esta reclamación.',
  already_settled: 'Alguien ya lo ha resuelto.',
};

export const problems: typeof en.problems = {
  bad_multiplier: 'Escribe un número de 1 a 10, como 1,5.',
  bad_percent: 'Escribe un porcentaje de 0 a 500.',
  night_has_no_length: 'La noche no puede terminar cuando empieza.',
  finer_than_currency: '{{currency}} no tiene una unidad tan pequeña. Redondea el importe.',
  amount_is_zero: 'Escribe más de cero.',
  period_overlaps: 'Se solapa con el periodo del {{fromDate}} al {{toDate}}.',
  longer_than_a_year: 'Elige un año como máximo.',
  still_to_come: 'Esto está en el futuro.',
  far_from_shift: 'Esto queda a más de un día del turno.',
};
