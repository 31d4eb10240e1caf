import type { agency as en } from '../en/agency';

export const agency: typeof en = {
  title: 'Datos de la agencia',
  hint: 'Nombre, moneda, zona horaria y datos fiscales',
  general: 'General',
  name: 'Nombre de la agencia',
  country: 'País',
  currency: 'Moneda',
  currencyQuestion: '¿Cambiar la moneda a {{currency}}?',
  currencyMessage: 'Las tarifas y los importes conservan sus cifras. No se convierte nada.',
  timeZone: 'Zona horaria',
  legal: 'Datos fiscales',
  legalHint: 'Se imprimen en nóminas, recibos e informes.',
  legalName: 'Razón social',
  address: 'Dirección',
  taxNumber: 'NIF',
  attendance: {
    title: 'Reglas de fichaje',
    hint: 'Radio, margen y ubicación',
    checkIn: 'Fichaje de entrada',
    radius: 'Radio de fichaje',
    radiusHint:
      'A qué distancia máxima del lugar se puede fichar. Un lugar puede tener su propio radio.',
    grace: 'Margen antes del retraso',
    graceHint: 'En un turno de las {{start}}, fichar después de las {{limit}} es retraso.',
    tracking: 'Ubicación durante el turno',
    trackingHint: 'Solo con el consentimiento del trabajador y nunca tras la salida.',
    continuous: 'Cada 2 minutos',
    continuousHint: 'El mapa en directo sigue a quienes han fichado',
    punches: 'Solo al entrar y al salir',
    punchesHint: 'No se toma ninguna posición entre medias',
  },
};
