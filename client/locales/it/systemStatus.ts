import type { systemStatus as en } from '../en/systemStatus';

export const systemStatus: typeof en = {
  title: 'Stato del sistema',
  hint: 'E-mail, mappe, PDF e backup',
  intro: 'Li configura chi gestisce il tuo server Salver.',
  checkAgain: 'Controlla di nuovo',
  states: {
    checking: 'In verifica',
    working: 'Funziona',
    configured: 'Configurato',
    pending: 'In attesa',
    off: 'Non configurato',
    failing: 'Non funziona',
    unknown: 'Sconosciuto',
  },
  mail: {
    title: 'E-mail',
    working: 'Il server di posta risponde. Le e-mail partono da {{sender}}.',
    off: 'Offerte e promemoria arrivano solo aprendo Salver. Imposta SMTP_URL e MAIL_FROM sul server.',
    faults: {
      unreachable:
        'Il server di posta non è raggiungibile. Le notifiche attendono e partiranno al suo ritorno.',
      login_refused: 'Il server di posta rifiuta l’utente o la password di SMTP_URL.',
      sender_refused: 'Il server di posta rifiuta il mittente di MAIL_FROM.',
      letter_refused: 'Il server di posta rifiuta questo destinatario o messaggio.',
    },
    sendTest: 'Invia e-mail di prova',
    send: 'Invia',
    testSent: 'Il server di posta ha accettato una prova per {{email}}',
  },
  maps: {
    title: 'Mappe',
    configured: 'Questa app ha una chiave di Google Maps.',
    off: 'Senza una chiave di Google Maps, sedi e persone compaiono su una pianta senza strade.',
  },
  streets: {
    title: 'Indirizzi',
    working: 'La ricerca delle sedi trova località, vie e numeri civici.',
    off: 'La ricerca trova solo località: le sedi si posizionano con un segnaposto o un link. Le vie si importano sul server.',
  },
  pdf: {
    title: 'Documenti PDF',
    ok: 'Il server genera cedolini, ricevute e report.',
    failed:
      'Chromium è installato, ma non ha generato il PDF. La causa è nel log del server. L’esportazione in Excel funziona comunque.',
    missing:
      'Il server non riesce a generare PDF. Installa Chromium o imposta CHROMIUM_PATH. L’esportazione in Excel funziona comunque.',
  },
  backups: {
    title: 'Backup giornalieri',
    last: 'Ultimo backup riuscito: {{time}}.',
    none: 'Nessun backup è ancora terminato.',
    overdue: 'Il backup giornaliero è in ritardo.',
    failures: {
      directory:
        'Il tentativo del {{time}} non ha potuto scrivere nella cartella dei backup. Verrà ripetuto.',
      dump: 'Il tentativo del {{time}} non ha potuto leggere il database. Verrà ripetuto; la causa è nel log del server.',
    },
    off: 'Questo server non esegue backup.',
  },
};
