import type * as en from '../../en/refusals/scheduling';

export const refusals: typeof en.refusals = {
  event_is_closed: 'Este evento está cerrado. Reábrelo para cambiarlo.',
  only_drafts_are_deleted: 'Solo se puede eliminar un borrador. Cierra este evento.',
  drafts_are_not_closed: 'Un borrador no se puede cerrar. Publícalo o elimínalo.',
  too_many_shifts: 'Se crearían más de {{limit}} turnos a la vez. Guárdalo por partes.',
  cancelled_shift_is_fixed: 'Este turno se canceló, así que no se puede cambiar.',
  no_following_shifts: 'A esta serie no le quedan turnos por empezar.',
  would_strand_worked_time:
    'Ya se trabajó en el turno del {{shiftDate}}. Debe mantener su fecha y un horario que cubra ese trabajo.',
  shift_pay_is_finalized:
    'La nómina del {{shiftDate}} está cerrada. Reabre ese periodo para cambiar el puesto, la pausa o la tarifa.',
  shift_pay_is_approved:
    'Este turno tiene horas aprobadas. Solo un gerente puede cambiar el puesto o la pausa.',
  zone_has_worked_time:
    'Aquí ya se ha trabajado, así que la zona horaria no puede cambiar. Usa un evento nuevo en un lugar nuevo.',
  series_do_not_move:
    'Los turnos recurrentes mantienen sus días. Edita la serie para cambiar sus fechas.',
  client_has_events: 'Este cliente tiene eventos, así que no se puede eliminar.',
  venue_has_events: 'Hay eventos que usan este lugar, así que no se puede eliminar.',
};

export const problems: typeof en.problems = {
  starts_at_day_end: 'Para empezar a medianoche, escribe 00:00 del día siguiente.',
  shift_without_length: 'El fin no puede coincidir con el inicio.',
  break_fills_shift: 'La pausa debe ser más corta que el turno.',
  never_recurs: 'Elige un día de la semana que caiga entre estas fechas.',
  date_is_per_shift:
    'Una fecha nueva es solo para este turno. Para mover la serie, cambia sus días.',
  repeat_is_for_series: 'Los días y la última fecha cambian para todos los turnos siguientes.',
  leaves_shift_out: 'Los turnos llegan al {{shiftDate}}. Muévelos o cancélalos primero.',
  job_title_retired: 'Este puesto está archivado. Elige otro.',
};
