import type * as en from '../../en/refusals/general';

export const refusals: typeof en.refusals = {
  invalid: 'Hay datos que corregir.',
  malformed: 'No se pudo leer la solicitud: {{cause}}',
  unauthenticated: 'Tu sesión ha terminado. Vuelve a iniciar sesión.',
  forbidden: 'Tu rol no lo permite.',
  not_found: 'No existe o no tienes acceso.',
  too_large: 'Es demasiado grande. El límite es de {{limitMb}} MB.',
  rate_limited: 'Demasiados intentos. Espera {{seconds}} s y vuelve a intentarlo.',
  server_error: 'Algo ha fallado en el servidor. Vuelve a intentarlo.',
  unavailable: 'El servidor está ocupado o reiniciándose. Inténtalo en un momento.',
  offline: 'Hace falta conexión. Inténtalo cuando vuelvas a tenerla.',
  already_exists: 'Ya existe.',
  range_too_long: 'Elige como máximo {{days}} días.',
};

export const problems: typeof en.problems = {
  required: 'Este campo es obligatorio.',
  bad_value: 'Este valor no es válido.',
  bad_characters: 'Contiene caracteres que no se pueden guardar.',
  bad_date: 'No es una fecha.',
  bad_time: 'Escribe una hora como 18:30.',
  bad_time_zone: 'Elige una zona horaria de la lista.',
  bad_amount: 'Escribe un importe como 12,50.',
  bad_email: 'Escribe una dirección como nombre@example.com.',
  whole_number: 'Escribe un número entero.',
  date_out_of_range: 'Elige una fecha entre 2000 y 2099.',
  ends_before_start: 'No puede ser anterior al inicio.',
  name_taken: 'Este nombre ya está en uso.',
  too_short: 'Escribe al menos {{limit}} caracteres.',
  too_long: 'Usa como máximo {{limit}} caracteres.',
  too_few: 'Elige al menos {{limit}}.',
  too_many: 'Elige como máximo {{limit}}.',
  too_low: 'Escribe {{limit}} o más.',
  too_high: 'Escribe {{limit}} o menos.',
};
