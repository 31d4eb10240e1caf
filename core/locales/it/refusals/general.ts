import type * as en from '../../en/refusals/general';

export const refusals: typeof en.refusals = {
  invalid: 'Ci sono dati da correggere.',
  malformed: 'Impossibile leggere la richiesta: {{cause}}',
  unauthenticated: 'La sessione è terminata. Accedi di nuovo.',
  forbidden: 'Il tuo ruolo non lo consente.',
  not_found: 'Non esiste, oppure non puoi vederlo.',
  too_large: 'È troppo grande. Il limite è di {{limitMb}} MB.',
  rate_limited: 'Troppi tentativi. Attendi {{seconds}} s e riprova.',
  server_error: 'Si è verificato un errore sul server. Riprova.',
  unavailable: 'Il server è occupato o si sta riavviando. Riprova tra poco.',
  offline: 'Serve una connessione. Riprova quando torni online.',
  already_exists: 'Esiste già.',
  range_too_long: 'Scegli al massimo {{days}} giorni.',
};

export const problems: typeof en.problems = {
  required: 'Questo campo è obbligatorio.',
  bad_value: 'Questo valore non è valido.',
  bad_characters: 'Contiene caratteri che non si possono salvare.',
  bad_date: 'Non è una data.',
  bad_time: 'Scrivi un orario come 18:30.',
  bad_time_zone: 'Scegli un fuso orario dall’elenco.',
  bad_amount: 'Scrivi un importo come 12,50.',
  bad_email: 'Scrivi un indirizzo come nome@example.com.',
  whole_number: 'Scrivi un numero intero.',
  date_out_of_range: 'Scegli una data tra il 2000 e il 2099.',
  ends_before_start: 'Non può precedere l’inizio.',
  name_taken: 'Questo nome è già in uso.',
  too_short: 'Scrivi almeno {{limit}} caratteri.',
  too_long: 'Usa al massimo {{limit}} caratteri.',
  too_few: 'Scegline almeno {{limit}}.',
  too_many: 'Scegline al massimo {{limit}}.',
  too_low: 'Scrivi {{limit}} o più.',
  too_high: 'Scrivi {{limit}} o meno.',
};
