import type { chat as en } from '../en/chat';

export const chat: typeof en = {
  title: 'Chat',
  conversation: 'Conversación',
  messages: 'Mensajes',
  search: 'Buscar chats',
  searchPeople: 'Buscar personas',
  newChat: 'Nuevo chat',
  emptyTitle: 'Aún no hay chats',
  emptyOrganiser:
    'Cada evento publicado tiene su grupo. También puedes escribir a cualquiera o crear un grupo.',
  emptyWorker:
    'Entras en el grupo de un evento cuando tienes un turno en él. Puedes escribir a un organizador cuando quieras.',
  noMatchesHint: 'Prueba con otro nombre o empieza un chat nuevo.',
  noContactsHint: 'Las personas aparecen aquí cuando han iniciado sesión.',
  workerContactsHint: 'Escribe a un organizador. Tus compañeros están en tus grupos.',
  chooseTitle: 'Elige un chat',
  encrypted: 'Cifrado de extremo a extremo',
  encryptedNote:
    'Los mensajes están cifrados de extremo a extremo. Solo pueden leerlos quienes están en el chat.',
  noMessages: 'Aún no hay mensajes',
  you: 'Tú',
  online: 'En línea',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  memberCount_one: '{{count}} persona',
  memberCount_other: '{{count}} personas',
  newMessageFrom: 'Nuevo mensaje de {{name}}',
  newMessages: 'Mensajes nuevos',
  loadOlder: 'Mensajes anteriores',
  jumpToLatest: 'Ir al último mensaje',
  olderUnreadable:
    'Los mensajes anteriores no se pueden leer aquí. Se enviaron antes de que entraras o empezaras de cero.',
  keyChanged: '{{name}} tiene una clave de chat nueva, normalmente por un dispositivo nuevo.',
  writtenAt: 'Escrito: {{time}}',
  readBy: 'Leído por {{count}} de {{total}}',
  status: {
    pending: 'Pendiente de envío',
    failed: 'No enviado',
    sent: 'Enviado',
    read: 'Leído',
  },
  unreadable: {
    keyMissing: 'Mensaje cifrado',
    invalid: 'Este mensaje no se ha podido verificar, así que está oculto.',
  },
  waitingTitle: 'Esperando el acceso',
  waitingMessage:
    'Podrás leer este grupo en cuanto un organizador abra Salver. Lo que escribas se enviará entonces.',
  waitingForHistory:
    'Algunos mensajes se desbloquean cuando alguien que puede leerlos abra Salver. Ya puedes escribir.',
  messageOrganiser: 'Escribir ya a un organizador',
  unavailableTitle: 'No estás en este chat',
  unavailableMessage: 'Se ha eliminado o ya no formas parte de él.',
  composerLabel: 'Mensaje',
  composerPlaceholder: 'Escribe un mensaje',
  send: 'Enviar',
  tooLong_one: 'A este mensaje le sobra {{count}} carácter.',
  tooLong_other: 'A este mensaje le sobran {{count}} caracteres.',
  details: 'Detalles del chat',
  eventGroupNote:
    'Los organizadores y quienes tienen turno en el evento entran y salen automáticamente.',
  readNote: '«Leído» indica quién ha visto tu último mensaje.',
  openEvent: 'Abrir evento',
  openProfile: 'Abrir perfil',
  newGroup: 'Nuevo grupo',
  createGroup: 'Crear grupo',
  editGroup: 'Editar grupo',
  groupName: 'Nombre del grupo',
  choosePeople: 'Elige al menos a una persona.',
  selectedCount_one: '{{count}} persona elegida',
  selectedCount_other: '{{count}} personas elegidas',
  leaveGroup: 'Salir del grupo',
  leaveQuestion: '¿Salir de «{{name}}»?',
  leaveWarning: 'Dejarás de ver sus mensajes. Un organizador puede volver a añadirte.',
  deleteGroup: 'Eliminar grupo',
  deleteQuestion: '¿Eliminar «{{name}}»?',
  deleteWarning: 'Sus mensajes se eliminan para todos. No se puede deshacer.',
  devices: {
    title: 'Dispositivos del chat',
    hint: 'Lee tus chats en otro móvil u ordenador',
    linkedTitle: 'Este dispositivo puede leer tus chats',
    unlinkedTitle: 'Tus chats están en otro dispositivo',
    unlinkedMessage:
      'Están cifrados de extremo a extremo, así que hay que vincular este dispositivo una vez para leerlos.',
    linkThis: 'Vincular este dispositivo',
    linkAnother: 'Vincular otro dispositivo',
    linkAnotherHint:
      'Inicia sesión en el otro móvil u ordenador y escribe un código de aquí. Tendrá tus chats con su historial y los conservará si pierdes este.',
    showCode: 'Mostrar un código',
    code: 'Código de vinculación',
    codeInstructions:
      'En el otro dispositivo, abre Chat, elige «Vincular este dispositivo» y escribe este código. Su cámara puede copiarlo del código QR.',
    qrLabel: 'Código QR del código de vinculación',
    codeWarning:
      'Sirve una vez, durante {{minutes}} minutos y mientras esto siga abierto. No lo compartas.',
    codeExpired: 'El código ha caducado. Muestra uno nuevo.',
    linked: 'Dispositivo vinculado',
    haveDeviceTitle: 'Tengo mi otro dispositivo',
    haveDeviceHint:
      'En ese dispositivo, abre Más, luego Dispositivos del chat, y elige «Mostrar un código».',
    noDeviceTitle: 'Ya no lo tengo',
    noDeviceHint:
      'Sigues en todos tus chats y puedes leer los mensajes nuevos, pero no los anteriores.',
    lostDeviceTitle: '¿Has perdido un dispositivo vinculado?',
    lostDeviceHint:
      'Cierra su sesión en «Acceso y dispositivos» y no recibirá nada más. Empieza de cero solo si alguien ha podido copiar su clave: perderás los mensajes anteriores.',
    reset: 'Empezar de cero',
    resetQuestion: '¿Empezar de cero en este dispositivo?',
    resetWarning:
      'No podrás volver a leer tus mensajes anteriores y tus otros dispositivos se desvinculan. No afecta a turnos, horas ni pagos.',
    removeKey: 'Quitar mi clave del chat de este dispositivo',
    removeKeyHint:
      'Para un dispositivo compartido. Sin otro vinculado, pierdes el historial del chat.',
  },
};
