import type { notices as en } from '../en/notices';

export const notices: typeof en = {
  offer: {
    title_one: 'Nueva oferta de turno',
    title_other: 'Oferta de {{count}} turnos',
    body: '{{job}} en {{event}}. Acepta o rechaza.',
  },
  offer_withdrawn: {
    title_one: 'Oferta retirada',
    title_other: '{{count}} ofertas retiradas',
    body: '{{job}} en {{event}} ya no está disponible.',
  },
  open_shift: {
    title_one: 'Turno abierto',
    title_other: '{{count}} turnos abiertos',
    body: '{{job}} en {{event}}. Es para los primeros que acepten.',
  },
  booked: {
    title_one: 'Tienes un turno confirmado',
    title_other: 'Tienes {{count}} turnos confirmados',
    body: '{{job}} en {{event}} ya está en tu calendario.',
  },
  removed: {
    title_one: 'Te han quitado de un turno',
    title_other: 'Te han quitado de {{count}} turnos',
    body: 'Ya no trabajas como {{job}} en {{event}}.',
  },
  shift_changed: {
    title_one: 'Turno modificado',
    title_other: '{{count}} turnos modificados',
    body: '{{job}} en {{event}} cambia de hora o de lugar. Retírate si no puedes ir.',
  },
  shift_cancelled: {
    title_one: 'Turno cancelado',
    title_other: '{{count}} turnos cancelados',
    body: '{{job}} en {{event}} no sigue adelante.',
  },
  reminder: { title: 'Tu turno se acerca', body: '{{job}} en {{event}}. Confirma que irás.' },
  check_out_reminder: {
    title: 'Falta fichar la salida',
    body: 'Tu turno en {{event}} ha terminado. Ficha la salida cuando acabes.',
  },
  time_corrected: {
    title: 'Se han corregido tus horas',
    body: 'Un gerente ha cambiado tus horas en {{event}}.',
  },
  claim_accepted: { title: 'Entrada aceptada', body: 'Tu entrada en {{event}} es válida.' },
  claim_rejected: {
    title: 'Entrada no aceptada',
    body: 'Tu entrada en {{event}} no cuenta. Si es un error, habla con tu agencia.',
  },
  query_answered: {
    title: 'Tu consulta tiene respuesta',
    body: 'Un gerente ha revisado tus horas en {{event}}.',
  },
  approval_undone: {
    title: 'Tus horas vuelven a revisión',
    body: 'Un gerente está revisando de nuevo tus horas en {{event}}.',
  },
  conflict_settled: {
    title: 'Se han resuelto tus horas',
    body: 'Había dos horas registradas en {{event}} y un gerente ha elegido una.',
  },
  payslip_ready: {
    title: 'Tu nómina está lista',
    body: 'Consulta tus horas y tu paga de {{period}}.',
  },
  paid: { title: 'Te han pagado', body: 'Tu nómina de {{period}} figura como pagada.' },
  shift_filled: {
    title_one: 'Turno cubierto',
    title_other: '{{count}} turnos cubiertos',
    body: '{{job}} en {{event}} ya tiene todo el personal.',
  },
  nobody_left: {
    title_one: 'No queda nadie a quien ofrecerlo',
    title_other: 'No queda nadie para {{count}} turnos',
    body: '{{job}} en {{event}} sigue con plazas libres. Añade a alguien a mano.',
  },
  too_late_to_ask: {
    title: 'Demasiado tarde para ofertas automáticas',
    body: '{{job}} en {{event}} sigue con plazas libres. Ábrelo a todos o añade a alguien a mano.',
  },
  people_missing: {
    title_one: '1 persona no ha llegado',
    title_other: '{{count}} personas no han llegado',
    body: '{{job}} en {{event}} ya ha empezado.',
  },
  declined: {
    title_one: '{{name}} ha rechazado',
    title_other: '{{name}} ha rechazado {{count}} turnos',
    body: 'La oferta era de {{job}} en {{event}}.',
  },
  offer_expired: {
    title_one: '{{name}} no ha respondido',
    title_other: '{{name}} no ha respondido a {{count}} turnos',
    body: 'La oferta de {{job}} en {{event}} ha caducado.',
  },
  withdrawal: {
    title_one: '{{name}} se ha retirado',
    title_other: '{{name}} se ha retirado de {{count}} turnos',
    body: 'Vuelve a quedar libre una plaza de {{job}} en {{event}}.',
  },
  claim: {
    title: '{{name}} necesita que aceptes su entrada',
    body: 'Dice que estaba en {{event}}, pero no pudo fichar.',
  },
  row_queried: {
    title: '{{name}} tiene una consulta sobre sus horas',
    body: 'Mira lo que ha escrito sobre {{event}}.',
  },
  unread_message: {
    title: 'Mensaje sin leer de {{name}}',
    body: 'Está cifrado de extremo a extremo. Abre el chat para leerlo.',
  },
  member_joined: {
    title: '{{name}} se ha unido',
    body: 'Ha aceptado una invitación a tu agencia.',
  },
  deletion_requested: {
    title: 'Eliminación solicitada para {{name}}',
    body: 'Exporta lo que la ley te obliga a conservar y confirma el borrado.',
  },
};
