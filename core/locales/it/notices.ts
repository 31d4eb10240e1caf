import type { notices as en } from '../en/notices';

export const notices: typeof en = {
  offer: {
    title_one: 'Nuova offerta di turno',
    title_other: 'Offerta di {{count}} turni',
    body: '{{job}} per {{event}}. Accetta o rifiuta.',
  },
  offer_withdrawn: {
    title_one: 'Offerta ritirata',
    title_other: '{{count}} offerte ritirate',
    body: '{{job}} per {{event}} non è più disponibile.',
  },
  open_shift: {
    title_one: 'Turno aperto',
    title_other: '{{count}} turni aperti',
    body: '{{job}} per {{event}}. Va ai primi che accettano.',
  },
  booked: {
    title_one: 'Hai un turno confermato',
    title_other: 'Hai {{count}} turni confermati',
    body: '{{job}} per {{event}} è nel tuo calendario.',
  },
  removed: {
    title_one: 'Non sei più in un turno',
    title_other: 'Non sei più in {{count}} turni',
    body: 'Non lavori più come {{job}} per {{event}}.',
  },
  shift_changed: {
    title_one: 'Turno modificato',
    title_other: '{{count}} turni modificati',
    body: '{{job}} per {{event}} ha un nuovo orario o una nuova sede. Ritirati se non puoi esserci.',
  },
  shift_cancelled: {
    title_one: 'Turno annullato',
    title_other: '{{count}} turni annullati',
    body: '{{job}} per {{event}} non si farà.',
  },
  reminder: {
    title: 'Il tuo turno si avvicina',
    body: '{{job}} per {{event}}. Conferma che ci sarai.',
  },
  check_out_reminder: {
    title: 'Manca l’uscita',
    body: 'Il tuo turno per {{event}} è finito. Timbra l’uscita quando hai terminato.',
  },
  time_corrected: {
    title: 'Le tue ore sono state corrette',
    body: 'Un responsabile ha modificato i tuoi orari per {{event}}.',
  },
  claim_accepted: { title: 'Entrata accettata', body: 'La tua entrata per {{event}} è valida.' },
  claim_rejected: {
    title: 'Entrata non accettata',
    body: 'La tua entrata per {{event}} non è valida. Se è un errore, parlane con l’agenzia.',
  },
  query_answered: {
    title: 'La tua segnalazione ha una risposta',
    body: 'Un responsabile ha controllato le tue ore per {{event}}.',
  },
  approval_undone: {
    title: 'Le tue ore tornano in revisione',
    body: 'Un responsabile sta ricontrollando le tue ore per {{event}}.',
  },
  conflict_settled: {
    title: 'I tuoi orari sono stati definiti',
    body: 'Per {{event}} risultavano due orari e un responsabile ne ha scelto uno.',
  },
  payslip_ready: {
    title: 'Il tuo cedolino è pronto',
    body: 'Vedi ore e paga del periodo {{period}}.',
  },
  paid: {
    title: 'Pagamento effettuato',
    body: 'La tua paga del periodo {{period}} risulta pagata.',
  },
  shift_filled: {
    title_one: 'Turno coperto',
    title_other: '{{count}} turni coperti',
    body: '{{job}} per {{event}} è al completo.',
  },
  nobody_left: {
    title_one: 'Nessun altro a cui chiedere',
    title_other: 'Nessun altro a cui chiedere per {{count}} turni',
    body: '{{job}} per {{event}} ha ancora posti scoperti. Aggiungi qualcuno a mano.',
  },
  too_late_to_ask: {
    title: 'Troppo tardi per le offerte automatiche',
    body: '{{job}} per {{event}} ha ancora posti scoperti. Aprilo a tutti o aggiungi qualcuno a mano.',
  },
  people_missing: {
    title_one: '1 persona non è arrivata',
    title_other: '{{count}} persone non sono arrivate',
    body: '{{job}} per {{event}} è già iniziato.',
  },
  declined: {
    title_one: '{{name}} ha rifiutato',
    title_other: '{{name}} ha rifiutato {{count}} turni',
    body: 'L’offerta era come {{job}} per {{event}}.',
  },
  offer_expired: {
    title_one: '{{name}} non ha risposto',
    title_other: '{{name}} non ha risposto per {{count}} turni',
    body: 'L’offerta come {{job}} per {{event}} è scaduta.',
  },
  withdrawal: {
    title_one: '{{name}} ha rinunciato',
    title_other: '{{name}} ha rinunciato a {{count}} turni',
    body: 'Un posto come {{job}} per {{event}} è di nuovo libero.',
  },
  claim: {
    title: '{{name}} ha un’entrata da accettare',
    body: 'Dichiara la presenza a {{event}}, ma non ha potuto timbrare.',
  },
  row_queried: {
    title: '{{name}} ha segnalato un problema con le ore',
    body: 'Leggi cosa ha scritto su {{event}}.',
  },
  unread_message: {
    title: 'Messaggio non letto da {{name}}',
    body: 'È crittografato end-to-end. Apri la chat per leggerlo.',
  },
  member_joined: {
    title: '{{name}} è nel team',
    body: 'Ha accettato un invito della tua agenzia.',
  },
  deletion_requested: {
    title: 'Cancellazione richiesta per {{name}}',
    body: 'Esporta ciò che devi conservare per legge, poi conferma la cancellazione.',
  },
};
