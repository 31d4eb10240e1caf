import type * as en from '../../en/refusals/offers';

export const refusals: typeof en.refusals = {
  staffing_cancelled: 'Questo turno è stato annullato.',
  staffing_draft: 'Prima pubblica l’evento. I lavoratori non vedono le bozze.',
  staffing_over: 'Questo turno è già finito.',
  staffing_closed: 'Questo evento è chiuso.',
  shift_full: 'Questo turno è già al completo.',
  no_open_slot: 'Tutti i posti liberi sono già offerti. Ritira un’offerta o aumenta i posti.',
  offer_expired: 'Questa offerta è scaduta.',
  offer_gone: 'Questa offerta non è più disponibile.',
  offer_overlaps: 'Hai già un altro turno a quell’ora.',
  open_shift_unsuitable:
    'Questo turno non è compatibile con il tuo profilo, la tua disponibilità o le tue ore.',
  not_booked_here: 'Questo turno non è assegnato a te.',
  booked_so_withdraw: 'Hai già accettato questo turno. Se non puoi venire, rinuncia.',
  too_late_to_withdraw: 'Il turno è già iniziato. Avvisa l’organizzazione se non puoi venire.',
  withdraw_checked_in: 'Hai già timbrato l’entrata per questo turno.',
  not_a_worker: '{{name}} non è un lavoratore attivo.',
  already_on_shift: '{{name}} è già in questo turno.',
  worker_booked_elsewhere: '{{name}} ha un altro turno a quell’ora.',
  waiver_needed: '{{name}} non soddisfa tutte le condizioni del turno. Controlla prima l’avviso.',
  remove_checked_in: '{{name}} ha già timbrato per questo turno, quindi ci resta.',
  not_a_no_show: 'Si può sostituire solo chi è assegnato a un turno in corso.',
  change_double_books:
    '{{name}} avrebbe due turni insieme il {{clashDate}}. Prima togli uno dei due turni.',
  headcount_below_booked:
    'Il turno del {{shiftDate}} ha {{accepted}} persone assegnate. Togli qualcuno prima di ridurre i posti.',
  nothing_to_plan:
    'Non ci sono posti liberi da pianificare. Contano solo i turni pubblicati non ancora finiti.',
  plan_too_large: 'Sono più di {{limit}} turni. Scegli meno date.',
  planner_busy: 'Ci sono già diversi piani in calcolo. Aspetta che ne finisca uno.',
  plan_not_ready: 'Questo piano non è pronto.',
  plan_already_sent: 'Le offerte di questo piano sono già state inviate.',
  plan_worker_unavailable: '{{name}} non è più disponibile per questo turno.',
};

export const problems: typeof en.problems = { plan_range_too_long: 'Scegli al massimo un mese.' };
