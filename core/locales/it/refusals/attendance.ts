import type * as en from '../../en/refusals/attendance';

export const refusals: typeof en.refusals = {
  too_far: 'Sei a {{distanceM}} dalla sede. Timbra entro {{radiusM}}.',
  too_early: 'È troppo presto. Apertura della timbratura: {{opensAt}}.',
  check_in_closed: 'Il turno è finito e non si può più timbrare l’entrata.',
  check_in_cancelled: 'Il turno è stato annullato, quindi non si può timbrare.',
  not_booked: 'Questa assegnazione non è più valida.',
  still_checked_in: 'Prima timbra l’uscita dall’altro turno.',
  two_shifts_at_once: 'Non si può timbrare l’entrata di una persona in due turni insieme.',
  not_checked_in: 'Non c’è un’entrata per cui timbrare l’uscita.',
};

export const problems: typeof en.problems = {};
