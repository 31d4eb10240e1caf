import type { attendance as en } from '../en/attendance';

export const attendance: typeof en = {
  title: 'Fichar',
  checkIn: 'Fichar entrada',
  checkOut: 'Fichar salida',
  checkInAgain: 'Intentar fichar de nuevo',
  claim: 'Estoy aquí: avisar al organizador',
  shift: 'Turno',
  map: 'Mapa de {{venue}}',
  opensAt: 'El fichaje se abre a las {{time}}.',
  opensOn: 'El fichaje se abre el {{date}}.',
  inAt: 'Entrada {{time}}',
  outAt: 'Salida {{time}}',
  elapsed: '{{hours}} h {{minutes}} min',
  recordedOffline: 'Fichado sin conexión',
  checkOutMissing: 'No se ha fichado la salida.',
  claimPending: 'Esta entrada contará cuando un organizador la acepte.',
  claimRejected: 'Esta entrada no se ha aceptado.',
  flags: {
    no_location: 'Sin ubicación',
    clock_skew: 'Reloj desajustado',
    conflict: 'Horas distintas',
  },
  state: {
    notCheckedIn: 'Sin fichar',
    checkedIn: 'En turno',
    claimed: 'Esperando al organizador',
    checkedOut: 'Salida fichada',
  },
  saved: {
    in: 'Entrada fichada a las {{time}}',
    out: 'Salida fichada a las {{time}}',
    claim: 'Guardado para el organizador a las {{time}}',
    offline:
      'Guardado en este dispositivo. Se enviará en cuanto Salver esté abierto y con conexión.',
    withoutLocation: 'Salver no puede leer tu ubicación, así que queda como «sin ubicación».',
  },
  empty: {
    title: 'No hay turnos que fichar',
    message: 'Acepta un turno y podrás fichar aquí desde 30 minutos antes de que empiece.',
    action: 'Ver ofertas',
  },
  switchShift: {
    title: '¿Fichar la salida de tu otro turno?',
    message: 'Sigues en turno como {{job}} en {{event}}.',
    action: 'Fichar salida y entrada',
  },
  earlyCheckOut: {
    title: '¿Fichar la salida antes de hora?',
    message: 'Tu turno termina a las {{time}}. No podrás volver a fichar la entrada.',
  },
  lateCheckOut: {
    title: '¿Has trabajado hasta ahora?',
    message:
      'Este turno terminó el {{end}} y la salida se registrará el {{now}}. Si te fuiste antes, pide que revisen las horas desde el Historial.',
  },
  otherAgency: { title: 'Tienes un turno con {{agency}}', action: 'Abrir' },
  distance: {
    locating: 'Buscando tu ubicación…',
    unknown: 'Tu ubicación no está clara',
    inside: 'Estás en el lugar',
    outside: 'A {{distance}} del lugar',
    overridden: 'A {{distance}}. Puedes fichar desde aquí.',
  },
  location: {
    question: '¿Usar tu ubicación?',
    reason: {
      continuous:
        'Salver comprueba que estás en el lugar y muestra a tu agencia dónde estás hasta que fiches la salida. También puedes fichar sin ella.',
      punches:
        'Salver comprueba que estás en el lugar al fichar la entrada y la salida, y en ningún otro momento. También puedes fichar sin ella.',
    },
    allow: 'Usar mi ubicación',
    notNow: 'Ahora no',
    denied: 'Salver no puede leer tu ubicación. Permítelo en los ajustes del teléfono.',
    deniedInBrowser:
      'Salver no puede leer tu ubicación. Permítelo en los ajustes del navegador para este sitio.',
  },
  tracking: {
    noticeTitle: 'En turno en {{event}}',
    on: 'Compartes tu ubicación hasta que fiches la salida',
    onPage: 'Compartes tu ubicación mientras esta página esté abierta',
    off: {
      continuous: 'No compartes tu ubicación. Solo se comparte mientras estás en turno.',
      punches: 'Tu ubicación solo se registra al fichar la entrada y la salida.',
    },
    disabled: 'La ubicación está desactivada. Tus entradas quedan como «sin ubicación».',
    enable: 'Activar',
    withdraw: 'Dejar de compartir',
    withdrawTitle: '¿Dejar de compartir tu ubicación?',
    withdrawMessage:
      'Sigues en turno y tu paga no cambia. Hasta que la actives de nuevo, tus entradas quedarán como «sin ubicación».',
    failed: 'No se ha podido empezar a compartir la ubicación. Tu entrada sigue fichada.',
  },
  unsent: {
    title: 'Sin enviar',
    hint: 'Lo que espera a tener conexión',
    explanation:
      'Están a salvo en este dispositivo y se envían con la hora en que los registraste.',
    emptyTitle: 'Todo está enviado',
    emptyMessage: 'Las entradas, las salidas y los mensajes esperan aquí cuando no hay cobertura.',
    sendNow: 'Enviar ahora',
    sending: 'Enviando',
    waiting: 'En espera',
    refused: 'No aceptado',
    blocked: 'Depende del elemento anterior que no se ha aceptado.',
    delayed: 'Aún no ha llegado al servidor. Está a salvo en este dispositivo.',
    punch: { in: 'Entrada', out: 'Salida' },
    rollCall: {
      in_one: 'Entrada de {{count}} persona',
      in_other: 'Entrada de {{count}} personas',
      out_one: 'Salida de {{count}} persona',
      out_other: 'Salida de {{count}} personas',
    },
    consentGiven: 'Ubicación activada',
    consentWithdrawn: 'Ubicación desactivada',
    message: 'Mensaje de chat',
    pings_one: '{{count}} posición de tu turno está pendiente de envío.',
    pings_other: '{{count}} posiciones de tus turnos están pendientes de envío.',
    discardTitle: '¿Descartar este elemento?',
    discardMessage: 'Tu agencia no lo recibirá nunca.',
    signOutWarning_one:
      'Hay {{count}} elemento sin enviar. Se queda en este dispositivo y se enviará cuando vuelvas a iniciar sesión aquí.',
    signOutWarning_other:
      'Hay {{count}} elementos sin enviar. Se quedan en este dispositivo y se enviarán cuando vuelvas a iniciar sesión aquí.',
  },
  update: { ready: 'Hay una nueva versión de Salver.', reload: 'Recargar' },
};
