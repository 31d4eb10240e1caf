import type * as en from '../../en/refusals/offers';

export const refusals: typeof en.refusals = {
  staffing_cancelled: 'Este turno se ha cancelado.',
  staffing_draft: 'Publica antes el evento. Los trabajadores no ven los borradores.',
  staffing_over: 'Este turno ya ha terminado.',
  staffing_closed: 'Este evento está cerrado.',
  shift_full: 'Este turno ya está completo.',
  no_open_slot: 'Todas las plazas libres ya están ofrecidas. Retira una oferta o añade plazas.',
  offer_expired: 'Esta oferta ha caducado.',
  offer_gone: 'Esta oferta ya no está disponible.',
  offer_overlaps: 'Ya tienes otro turno a esa hora.',
  open_shift_unsuitable: 'Este turno no encaja con tu perfil, tu disponibilidad o tus horas.',
  not_booked_here: 'No tienes asignado este turno.',
  booked_so_withdraw: 'Ya has aceptado este turno. Si no puedes ir, renuncia a él.',
  too_late_to_withdraw: 'El turno ya ha empezado. Avisa a la organización si no puedes ir.',
  withdraw_checked_in: 'Ya has fichado la entrada en este turno.',
  not_a_worker: '{{name}} no es un trabajador activo.',
  already_on_shift: '{{name}} ya está en este turno.',
  worker_booked_elsewhere: '{{name}} tiene otro turno a esa hora.',
  waiver_needed: '{{name}} no cumple todas las condiciones de este turno. Revisa antes el aviso.',
  remove_checked_in: '{{name}} ya ha fichado en este turno, así que sigue en él.',
  not_a_no_show: 'Solo se puede sustituir a quien tiene asignado un turno en curso.',
  change_double_books:
    '{{name}} tendría dos turnos a la vez el {{clashDate}}. Quítale antes uno de los dos.',
  headcount_below_booked:
    'El turno del {{shiftDate}} tiene {{accepted}} personas asignadas. Quita a alguien antes de reducir las plazas.',
  nothing_to_plan:
    'No hay plazas libres que planificar. Solo cuentan los turnos publicados que no han terminado.',
  plan_too_large: 'Son más de {{limit}} turnos. Elige menos fechas.',
  planner_busy: 'Ya se están calculando varios planes. Espera a que termine uno.',
  plan_not_ready: 'Este plan no está listo.',
  plan_already_sent: 'Las ofertas de este plan ya se han enviado.',
  plan_worker_unavailable: '{{name}} ya no está libre para este turno.',
};

export const problems: typeof en.problems = { plan_range_too_long: 'Elige un mes como máximo.' };
