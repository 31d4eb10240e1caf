import type { systemStatus as en } from '../en/systemStatus';

export const systemStatus: typeof en = {
  title: 'Estado del sistema',
  hint: 'Correo, mapas, PDF y copias de seguridad',
  intro: 'Los configura quien administra tu servidor de Salver.',
  checkAgain: 'Volver a comprobar',
  states: {
    checking: 'Comprobando',
    working: 'Funciona',
    configured: 'Configurado',
    pending: 'Pendiente',
    off: 'Sin configurar',
    failing: 'No funciona',
    unknown: 'Desconocido',
  },
  mail: {
    title: 'Correo',
    working: 'El servidor de correo responde. Se envía desde {{sender}}.',
    off: 'Las ofertas y los recordatorios solo llegan al abrir Salver. Define SMTP_URL y MAIL_FROM en el servidor.',
    faults: {
      unreachable:
        'No hay conexión con el servidor de correo. Los avisos esperan y saldrán cuando vuelva.',
      login_refused: 'El servidor de correo rechaza el usuario o la contraseña de SMTP_URL.',
      sender_refused: 'El servidor de correo rechaza el remitente de MAIL_FROM.',
      letter_refused: 'El servidor de correo rechaza este destinatario o mensaje.',
    },
    sendTest: 'Enviar correo de prueba',
    send: 'Enviar',
    testSent: 'El servidor de correo ha aceptado una prueba para {{email}}',
  },
  maps: {
    title: 'Mapas',
    configured: 'Esta app tiene una clave de Google Maps.',
    off: 'Sin una clave de Google Maps, los lugares y las personas aparecen en un plano sin calles.',
  },
  streets: {
    title: 'Direcciones',
    working: 'La búsqueda de lugares encuentra poblaciones, calles y números.',
    off: 'La búsqueda solo encuentra poblaciones: los lugares se sitúan con un marcador o un enlace de mapa. Las calles se importan en el servidor.',
  },
  pdf: {
    title: 'Documentos PDF',
    ok: 'El servidor genera nóminas, recibos e informes.',
    failed:
      'Chromium está instalado, pero no pudo generar el PDF. La causa está en el registro del servidor. La exportación a Excel sigue funcionando.',
    missing:
      'El servidor no puede generar PDF. Instala Chromium o define CHROMIUM_PATH. La exportación a Excel sigue funcionando.',
  },
  backups: {
    title: 'Copias diarias',
    last: 'Última copia correcta: {{time}}.',
    none: 'Aún no ha terminado ninguna copia.',
    overdue: 'La copia diaria lleva retraso.',
    failures: {
      directory: 'El intento del {{time}} no pudo escribir en la carpeta de copias. Se repetirá.',
      dump: 'El intento del {{time}} no pudo leer la base de datos. Se repetirá; la causa está en el registro del servidor.',
    },
    off: 'Este servidor no hace copias de seguridad.',
  },
};
