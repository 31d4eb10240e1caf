import type * as en from '../../en/refusals/access';

export const refusals: typeof en.refusals = {
  too_many_tries: 'Demasiados intentos. Espera {{minutes}} min y vuelve a probar.',
  sign_in_failed: 'No se pudo iniciar sesión. Inténtalo de nuevo.',
  provider_unreachable: 'Ahora mismo no hay conexión con {{method}}. Inténtalo en un momento.',
  use_other_method:
    'Esta dirección ya accede con {{method}}. Continúa con {{method}}; después podrás añadir los códigos por correo.',
  maybe_other_method:
    'Un acceso con {{method}} ya usa esta dirección. Si es tuyo, continúa con {{method}}.',
  method_taken: 'Ese acceso pertenece a otra cuenta de Salver que está en una agencia.',
  last_method: 'Añade otra forma de acceso antes de quitar esta.',
  account_in_use: 'Tu cuenta sigue en una agencia. Solicita antes la eliminación allí.',
  mail_off: 'Este servidor no está configurado para enviar correo.',
  invite_unknown: 'Ninguna invitación tiene este código. Revísalo o pide otro a tu agencia.',
  invite_used: 'Esta invitación ya se ha usado. Pide otra a tu agencia.',
  invite_revoked: 'Esta invitación se ha retirado. Pide otra a tu agencia.',
  invite_expired: 'Esta invitación ha caducado. Pide otra a tu agencia.',
  invite_for_another: 'Esta invitación es para otra persona, y tú ya estás en {{agency}}.',
  invite_while_inactive: 'Ya no estás en activo en {{agency}}. Pide a un gerente que te reactive.',
  invite_for_manager:
    'Una invitación nunca da el rol de gerente. Cambia antes su rol y devuélveselo cuando se haya unido.',
};

export const problems: typeof en.problems = {
  bad_country: 'Elige un país de la lista.',
  bad_currency: 'Elige una moneda de la lista.',
  currency_fixed: 'La moneda es fija, porque ya hay nóminas cerradas con ella.',
  bad_return_url: 'El acceso no puede volver a esta dirección.',
  bad_code: 'Escribe los 6 dígitos del correo.',
  wrong_code: 'Ese no es el código. Usa el del correo más reciente.',
  code_expired: 'Este código ya no sirve. Pide uno nuevo.',
  bad_invite_code: 'Un código de invitación tiene 8 letras y cifras, sin 0, 1, I, L ni O.',
  single_use_only: 'La invitación de coordinador es para una sola persona.',
};
