import type * as en from '../../en/refusals/scheduling';

export const refusals: typeof en.refusals = {
  event_is_closed: 'Questo evento è chiuso. Riaprilo per modificarlo.',
  only_drafts_are_deleted: 'Si può eliminare solo una bozza. Chiudi questo evento.',
  drafts_are_not_closed: 'Una bozza non si può chiudere. Pubblicala o eliminala.',
  too_many_shifts: 'Verrebbero creati più di {{limit}} turni insieme. Salva in più volte.',
  cancelled_shift_is_fixed: 'Questo turno è stato annullato e non si può modificare.',
  no_following_shifts: 'In questa serie non restano turni da iniziare.',
  would_strand_worked_time:
    'Nel turno del {{shiftDate}} si è già lavorato. Deve mantenere la data e un orario che copra quel lavoro.',
  shift_pay_is_finalized:
    'Le paghe del {{shiftDate}} sono chiuse. Riapri quel periodo per cambiare mansione, pausa o tariffa.',
  shift_pay_is_approved:
    'Questo turno ha ore approvate. Solo un responsabile può cambiare mansione o pausa.',
  zone_has_worked_time:
    'Qui si è già lavorato, quindi il fuso orario non può cambiare. Usa un nuovo evento in una nuova sede.',
  series_do_not_move:
    'I turni ricorrenti mantengono i loro giorni. Modifica la serie per cambiarne le date.',
  client_has_events: 'Questo cliente ha degli eventi e non si può eliminare.',
  venue_has_events: 'Questa sede è usata da alcuni eventi e non si può eliminare.',
};

export const problems: typeof en.problems = {
  starts_at_day_end: 'Per iniziare a mezzanotte, scrivi 00:00 del giorno dopo.',
  shift_without_length: 'La fine non può coincidere con l’inizio.',
  break_fills_shift: 'La pausa deve essere più breve del turno.',
  never_recurs: 'Scegli un giorno della settimana compreso tra queste date.',
  date_is_per_shift:
    'Una nuova data vale solo per questo turno. Per spostare la serie, cambia i suoi giorni.',
  repeat_is_for_series: 'I giorni e l’ultima data cambiano per tutti i turni successivi.',
  leaves_shift_out: 'I turni arrivano al {{shiftDate}}. Prima spostali o annullali.',
  job_title_retired: 'Questa mansione è archiviata. Scegline un’altra.',
};
