import type { privacy as en } from '../en/privacy';

export const privacy: typeof en = {
  consent: {
    title: 'Lo que compartes',
    location: 'Compartir mi ubicación en el trabajo',
    tracking: {
      continuous:
        'Tu ubicación solo se usa mientras estás en turno: al fichar la entrada, cada 2 minutos y al fichar la salida. Después se detiene. Tus organizadores la ven en el mapa en directo.',
      punches:
        'Tu ubicación solo se usa al fichar la entrada y la salida, para confirmar que estás en el lugar. Tus organizadores ven esas dos posiciones.',
    },
    withoutLocation:
      'Sin ella también puedes fichar. El registro se marca «sin ubicación» para que lo revise un gerente.',
    locationBlocked:
      'Este dispositivo no deja que Salver lea tu ubicación. Permítelo en los ajustes del dispositivo o del navegador.',
    notifications: 'Enviarme notificaciones',
    notificationsReason:
      'Las ofertas, los cambios y los recordatorios te llegan por correo con la app cerrada. Si no, solo los ves en la app.',
    grantedAt: 'Aceptaste el {{date}} a las {{time}}.',
  },
  myData: {
    title: 'Mis datos',
    hint: 'Consentimiento, descarga y eliminación de la cuenta',
  },
  export: {
    title: 'Obtén una copia',
    message:
      'Un archivo de Excel con todo lo que {{agency}} guarda sobre ti: perfil, turnos, horas, posiciones, pagos, notificaciones y accesos.',
    download: 'Descargar mis datos',
    messagesHint:
      'Los chats están cifrados de extremo a extremo, así que este dispositivo crea un archivo de texto aparte con los mensajes que has enviado. Descárgalo antes de dejar la agencia: después no se podrán leer los de los grupos.',
    downloadMessages: 'Descargar mis mensajes',
    messagesFileName: 'Mis mensajes',
    noMessages: 'No has enviado ningún mensaje.',
    unreadableMessage: '[Este dispositivo no tiene la clave de este mensaje]',
    unreadable_one: 'No se pudo leer {{count}} mensaje en este dispositivo.',
    unreadable_other: 'No se pudieron leer {{count}} mensajes en este dispositivo.',
    downloadMember: 'Descargar sus registros',
    downloadMemberHint: 'Perfil, turnos, horas y pagos, en Excel',
  },
  deletion: {
    title: 'Eliminar mi cuenta',
    message:
      'Dejas {{agency}} al instante y tus turnos futuros quedan libres. Tus datos se borran cuando un gerente lo confirma o a los {{days}} días, pero nunca mientras se te deba dinero. Hasta entonces puedes cambiar de idea.',
    retained:
      'Las horas y los importes quedan en los libros de la agencia, bajo un seudónimo. Tu acceso también se elimina, salvo que estés en otra agencia.',
    request: 'Solicitar la eliminación',
    requestQuestion: '¿Dejar {{agency}} y eliminar tus datos?',
    requestWarning:
      'Tus turnos futuros quedan libres ya. Descarga antes tus datos, mensajes y nóminas: el borrado no se puede deshacer.',
    openRoles: 'Elegir un gerente',
    pendingTitle: 'Eliminación solicitada el {{date}}',
    pendingMessage: 'Los datos se borran cuando un gerente lo confirme o, si no, el {{date}}.',
    dueMessage: 'Los datos se borrarán en menos de una hora cuando no se deba nada.',
    wagesOwed:
      'El borrado espera mientras haya pagos pendientes: todas las horas y bonificaciones deben estar en un periodo pagado.',
    cancel: 'Cancelar la solicitud',
    cancelled: 'La solicitud se ha cancelado',
    record: 'Eliminar sus datos',
    recordQuestion: '¿Empezar a eliminar los datos de {{name}}?',
    recordMessage:
      'Se le da de baja ahora. Sus datos se borran cuando lo confirmes o a los {{days}} días.',
    exportFirst: 'Descarga antes lo que la ley te obliga a conservar.',
    confirm: 'Confirmar el borrado',
    confirmQuestion: '¿Borrar a {{name}} para siempre?',
    confirmMessage:
      'Se eliminan su nombre, contactos, posiciones, mensajes y archivos. Las horas y los importes quedan bajo un seudónimo. No se puede deshacer.',
    erase: 'Borrar',
    recorded: 'Eliminación solicitada. Confírmala al principio de esta página.',
    requested: 'Eliminación solicitada. Puedes cancelarla en Mis datos.',
  },
  closure: {
    title: 'Cerrar la agencia',
    message:
      'Eres la última persona en activo con acceso, así que eliminar tu cuenta cierra {{agency}}. Sus invitaciones dejan de valer ya. A los {{days}} días, o antes si lo confirmas, se borra a todos sus miembros.',
    question: '¿Cerrar {{agency}}?',
    warning:
      'Exporta antes las nóminas e informes que la ley te obliga a conservar. Una vez borrada, nadie podrá volver a abrir la agencia.',
    pendingMessage: 'La agencia se cierra, y se borra a todos sus miembros, el {{date}}.',
    closeNow: 'Cerrar y borrar ya',
  },
  policy: {
    title: 'Privacidad',
    hint: 'Qué se guarda y durante cuánto tiempo',
    controllerTitle: 'Tu agencia es responsable de tus datos',
    controller:
      'Usa Salver para ofrecerte turnos, registrar tus horas y pagarte. Pregunta a sus gerentes cualquier duda. Salver no tiene publicidad ni analítica.',
    dataTitle: 'Qué se guarda',
    data: {
      profile: {
        title: 'Perfil',
        content:
          'Tu nombre, contactos, habilidades, idiomas, domicilio y disponibilidad. Los organizadores ven tu localidad, nunca el punto exacto. Tus compañeros, solo tu nombre.',
        retention: 'Hasta que se borren tus datos',
      },
      location: {
        title: 'Ubicación',
        content:
          'Solo con tu consentimiento, y solo entre la entrada y la salida. La ven los organizadores.',
        retention:
          '{{days}} días. Las posiciones de entrada y salida, hasta que se borren tus datos',
      },
      pay: {
        title: 'Turnos, horas y pagos',
        content:
          'Ofertas y tus respuestas, horarios, correcciones, bonificaciones y nóminas. Solo tú y los gerentes veis tus nóminas.',
        retention: 'Se conservan en los libros de la agencia. Tras el borrado, bajo un seudónimo',
      },
      chat: {
        title: 'Chat',
        content:
          'Los mensajes van cifrados de extremo a extremo. El servidor sabe quién escribió a quién y cuándo, pero no puede leerlos.',
        retention: 'Hasta que se borren tus datos',
      },
      notifications: {
        title: 'Notificaciones',
        content: 'Lo que Salver te ha comunicado y si lo has leído.',
        retention: '{{days}} días',
      },
      account: {
        title: 'Acceso',
        content:
          'Tus formas de acceso, sus correos y tus dispositivos conectados. Salver nunca ve una contraseña.',
        retention: 'Hasta que tu última agencia borre tus datos',
      },
      backups: {
        title: 'Copias de seguridad',
        content:
          'Diarias y cifradas, sin las posiciones tomadas durante los turnos. Restaurar una no recupera a nadie que se haya borrado.',
        retention: '{{days}} días',
      },
    },
    rankingTitle: 'Cómo se ofrecen los turnos',
    ranking:
      'Salver ordena a las personas disponibles por habilidades, idiomas, distancia y horas ya asignadas esa semana. Un organizador confirma las ofertas, y una plaza que queda libre pasa a la siguiente persona.',
    recipientsTitle: 'Quién más interviene',
    recipients:
      'El proveedor con el que inicias sesión, el servidor que envía tus correos y Google cuando se muestran sus mapas.',
    rightsTitle: 'Tus derechos',
    rights:
      'Puedes corregir tu perfil, retirar el consentimiento, descargar tus datos y pedir que se eliminen, todo desde la app. También puedes oponerte ante tu agencia o reclamar ante la autoridad de protección de datos de tu país.',
  },
};
