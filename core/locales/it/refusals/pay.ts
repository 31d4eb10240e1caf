import type * as en from '../../en/refusals/pay';

export const refusals: typeof en.refusals = {
  period_locked: 'Fa parte di un periodo di paga chiuso. Un responsabile deve prima riaprirlo.',
  period_was_finalized:
    'Per questo periodo sono già stati emessi cedolini, quindi le date restano queste.',
  period_not_finalized: 'Prima chiudi questo periodo.',
  period_already_open: 'Questo periodo è già aperto.',
  period_already_paid: 'Questo periodo è già segnato come pagato.',
  period_has_adjustments: 'Prima rimuovi i bonus e i buoni di questo periodo.',
  rows_unapproved_one: '{{count}} riga di questo periodo non è approvata e resterebbe non pagata.',
  rows_unapproved_other:
    '{{count}} righe di questo periodo non sono approvate e resterebbero non pagate.',
  payroll_changed: 'Il totale è cambiato da quando l’hai visto. Controllalo e riprova.',
  first_rate_stays: 'La prima tariffa di una mansione si può cambiare, ma non rimuovere.',
  row_exists: 'Questa persona ha già una riga per questo turno. Correggi quella.',
  row_overlaps:
    'Questi orari si sovrappongono a un’altra riga di questa persona. Correggi una delle due.',
  row_incomplete: 'A questa riga servono prima un’entrata e un’uscita.',
  row_times_invalid: 'Questi orari non possono essere giusti. Prima correggili.',
  claim_not_about_distance: 'Questa segnalazione non riguarda la distanza dalla sede.',
  query_pending: 'Hai già inviato una segnalazione. Un responsabile ti risponderà.',
  row_not_approved: 'Questa riga non è approvata.',
  claim_unsettled: 'Prima accetta questa segnalazione.',
  already_settled: 'Qualcuno l’ha già risolto.',
};

export const problems: typeof en.problems = {
  bad_multiplier: 'Inserisci un numero da 1 a 10, come 1,5.',
  bad_percent: 'Inserisci una percentuale da 0 a 500.',
  night_has_no_length: 'La notte non può finire quando inizia.',
  finer_than_currency: '{{currency}} non ha un’unità così piccola. Arrotonda l’importo.',
  amount_is_zero: 'Inserisci più di zero.',
  period_overlaps: 'Si sovrappone al periodo dal {{fromDate}} al {{toDate}}.',
  longer_than_a_year: 'Scegli al massimo un anno.',
  still_to_come: 'È nel futuro.',
  far_from_shift: 'È a più di un giorno dal turno.',
};
