import type { history as en } from '../en/history';

export const history: typeof en = {
  title: 'Historial',
  heading: 'Mi historial',
  hint: 'Tus turnos y nóminas',
  view: 'Vista',
  year: 'Año',
  earned: 'Ganado en {{year}}',
  approvedHours: '{{hours}} aprobadas · bruto',
  issued: 'En nóminas',
  approved: 'Para tu próxima nómina',
  unapproved: 'Unos {{amount}} más están pendientes de aprobación.',
  viewPayslip: 'Ver',
  noShifts: 'Aún no has trabajado ningún turno',
  noShiftsHint: 'Cada turno aparece aquí al fichar la entrada, con sus horas y su pago.',
  noPayslips: 'Aún no hay nóminas',
  noPayslipsHint: 'La nómina aparece aquí cuando tu agencia cierra un periodo de pago.',
  deactivated: 'Ya no trabajas para {{agency}}. Tus horas y nóminas siguen aquí.',
  query: {
    action: 'Consultar estas horas',
    worked: 'Trabajé este turno',
    label: '¿Qué pasó?',
    hint: 'Indica cuándo empezaste y terminaste. Un gerente te responderá.',
    waiting: 'Esperando la respuesta de un gerente',
    sentToast: 'Enviado a tu agencia',
  },
};
