import type * as en from '../../en/refusals/chat';

export const refusals: typeof en.refusals = {
  chat_not_allowed: 'Ya no puedes escribir a esta persona.',
  chat_not_signed_in: '{{name}} aún no ha iniciado sesión, así que no está en el chat.',
  chat_key_outdated: 'Esta conversación tiene una clave más reciente. Inténtalo de nuevo.',
  chat_key_pending: 'Falta que el dispositivo de un organizador te dé acceso.',
  chat_not_editable: 'Solo se puede cambiar un grupo creado a mano.',
  chat_needs_organiser: 'Un grupo necesita un organizador. Añade otro antes o elimina el grupo.',
  chat_group_full: 'Un grupo admite como máximo {{limit}} personas.',
  chat_message_too_long: 'Un mensaje admite como máximo {{limit}} caracteres.',
};

export const problems: typeof en.problems = {
  link_code_malformed: 'Revisa el código: tiene 26 letras y cifras.',
  link_code_unknown:
    'Este código es incorrecto, ya se usó o ha caducado. Revísalo o muestra uno nuevo.',
};
