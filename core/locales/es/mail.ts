import type { mail as en } from '../en/mail';

export const mail: typeof en = {
  signInCode: {
    subject: '{{code}} es tu código de acceso a Salver',
    heading: 'Tu código de acceso',
  },
  confirmAddress: {
    subject: '{{code}} confirma tu dirección en Salver',
    heading: 'Confirma tu dirección',
  },
  codeUse: 'Escribe este código en Salver antes de {{minutes}} minutos. No se lo des a nadie.',
  codeNotYours: 'Si no has pedido un código, puedes ignorar este correo.',
  invite: {
    subject: 'Únete a {{agency}} en Salver',
    worker:
      '{{agency}} usa Salver para ofertas de turnos, fichajes y nóminas. Sigue el enlace o escribe este código en la app.',
    coordinator:
      '{{agency}} te invita a coordinar sus eventos y equipos. Sigue el enlace o escribe este código en la app.',
    button: 'Aceptar la invitación',
    footnote:
      'La invitación vale hasta el {{date}}. Si no conoces esta agencia, ignora este correo.',
  },
  notices: {
    heading_one: 'Una novedad de {{agency}}',
    heading_other: '{{count}} novedades de {{agency}}',
    cutShort: 'Estas son las {{listed}} primeras. Las demás están en Salver.',
    button: 'Abrir en Salver',
    footnote: 'Recibes este correo por ser miembro de {{agency}}.',
    choose: 'Elige tus correos',
  },
  test: {
    subject: 'Salver puede enviar correo',
    paragraph: 'Las ofertas, los cambios y los recordatorios llegarán así a tu equipo.',
    footnote: 'Un gerente de {{agency}} ha enviado esta prueba.',
  },
  feed: {
    meetingPoint: 'Punto de encuentro: {{text}}',
    dressCode: 'Vestimenta: {{text}}',
    coverage: '{{accepted}} de {{headcount}} confirmados',
    truncated: 'Los eventos posteriores están solo en Salver',
  },
};
