import type * as en from '../../en/refusals/attendance';

export const refusals: typeof en.refusals = {
  too_far: 'Estás a {{distanceM}} del lugar. Ficha a {{radiusM}} como máximo.',
  too_early: 'Es demasiado pronto. El fichaje se abre el {{opensAt}}.',
  check_in_closed: 'El turno ha terminado y ya no se puede fichar la entrada.',
  check_in_cancelled: 'El turno se ha cancelado, así que no se puede fichar.',
  not_booked: 'Esta asignación ya no está vigente.',
  still_checked_in: 'Primero ficha la salida de tu otro turno.',
  two_shifts_at_once: 'No se puede fichar la entrada de una persona en dos turnos a la vez.',
  not_checked_in: 'No hay ninguna entrada de la que fichar la salida.',
};

export const problems: typeof en.problems = {};
