import type * as en from '../../en/refusals/chat';

export const refusals: typeof en.refusals = {
  chat_not_allowed: 'Non puoi più scrivere a questa persona.',
  chat_not_signed_in: '{{name}} non ha ancora effettuato l’accesso, quindi non è in chat.',
  chat_key_outdated: 'Questa conversazione ha una chiave più recente. Riprova.',
  chat_key_pending: 'In attesa che il dispositivo di un organizzatore ti faccia entrare.',
  chat_not_editable: 'Si può modificare solo un gruppo creato a mano.',
  chat_needs_organiser:
    'A un gruppo serve un organizzatore. Aggiungine un altro o elimina il gruppo.',
  chat_group_full: 'Un gruppo può avere al massimo {{limit}} persone.',
  chat_message_too_long: 'Un messaggio può avere al massimo {{limit}} caratteri.',
};

export const problems: typeof en.problems = {
  link_code_malformed: 'Controlla il codice: ha 26 lettere e cifre.',
  link_code_unknown:
    'Questo codice è errato, già usato o scaduto. Controllalo o mostrane uno nuovo.',
};
