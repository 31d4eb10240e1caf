import type { privacy as en } from '../en/privacy';

export const privacy: typeof en = {
  consent: {
    title: 'Cosa condividi',
    location: 'Condividi la posizione al lavoro',
    tracking: {
      continuous:
        'La posizione è usata solo mentre sei in turno: all’entrata, ogni 2 minuti e all’uscita. Poi si ferma. Gli organizzatori la vedono sulla mappa live.',
      punches:
        'La posizione è usata solo all’entrata e all’uscita, per confermare che sei sul posto. Gli organizzatori vedono queste due posizioni.',
    },
    withoutLocation:
      'Puoi timbrare anche senza. La timbratura è segnata «senza posizione» e la controlla un responsabile.',
    locationBlocked:
      'Questo dispositivo non consente a Salver di leggere la posizione. Consentilo nelle impostazioni del dispositivo o del browser.',
    notifications: 'Inviami le notifiche',
    notificationsReason:
      'Offerte, modifiche e promemoria ti arrivano via e-mail ad app chiusa. Altrimenti li vedi solo nell’app.',
    grantedAt: 'Hai acconsentito il {{date}} alle {{time}}.',
  },
  myData: {
    title: 'I miei dati',
    hint: 'Consensi, download ed eliminazione dell’account',
  },
  export: {
    title: 'Ottieni una copia',
    message:
      'Un file Excel con tutto ciò che {{agency}} conserva su di te: profilo, turni, ore, posizioni, paghe, notifiche e accessi.',
    download: 'Scarica i miei dati',
    messagesHint:
      'Le chat sono crittografate end-to-end, quindi questo dispositivo crea un file di testo a parte con i messaggi che hai inviato. Scaricalo prima di lasciare l’agenzia: dopo, quelli dei gruppi non saranno più leggibili.',
    downloadMessages: 'Scarica i miei messaggi',
    messagesFileName: 'I miei messaggi',
    noMessages: 'Non hai inviato nessun messaggio.',
    unreadableMessage: '[Questo dispositivo non ha la chiave di questo messaggio]',
    unreadable_one: '{{count}} messaggio non è leggibile su questo dispositivo.',
    unreadable_other: '{{count}} messaggi non sono leggibili su questo dispositivo.',
    downloadMember: 'Scarica i suoi dati',
    downloadMemberHint: 'Profilo, turni, ore e paghe, in Excel',
  },
  deletion: {
    title: 'Elimina il mio account',
    message:
      'Lasci subito {{agency}} e i tuoi turni futuri vengono liberati. I dati sono cancellati quando un responsabile conferma o dopo {{days}} giorni, ma mai finché ti spettano compensi. Fino ad allora puoi ripensarci.',
    retained:
      'Ore e importi restano nei registri dell’agenzia, sotto pseudonimo. Anche l’accesso viene eliminato, a meno che tu sia in un’altra agenzia.',
    request: 'Richiedi la cancellazione',
    requestQuestion: 'Lasciare {{agency}} e cancellare i tuoi dati?',
    requestWarning:
      'I tuoi turni futuri vengono liberati subito. Scarica prima dati, messaggi e cedolini: la cancellazione è definitiva.',
    openRoles: 'Scegli un responsabile',
    pendingTitle: 'Cancellazione richiesta il {{date}}',
    pendingMessage:
      'I dati sono cancellati quando un responsabile conferma, altrimenti il {{date}}.',
    dueMessage: 'I dati saranno cancellati entro un’ora da quando nulla è più dovuto.',
    wagesOwed:
      'La cancellazione attende finché ci sono compensi dovuti: ore e bonus devono essere tutti in un periodo pagato.',
    cancel: 'Annulla la richiesta',
    cancelled: 'La richiesta è annullata',
    record: 'Cancella i suoi dati',
    recordQuestion: 'Avviare la cancellazione dei dati di {{name}}?',
    recordMessage:
      'La scheda viene disattivata subito. I dati sono cancellati quando confermi o dopo {{days}} giorni.',
    exportFirst: 'Scarica prima ciò che devi conservare per legge.',
    confirm: 'Conferma la cancellazione',
    confirmQuestion: 'Cancellare {{name}} per sempre?',
    confirmMessage:
      'Nome, recapiti, posizioni, messaggi e file vengono rimossi. Ore e importi restano sotto pseudonimo. Non si può annullare.',
    erase: 'Cancella',
    recorded: 'Cancellazione richiesta. Confermala in cima a questa pagina.',
    requested: 'Cancellazione richiesta. Puoi annullarla in I miei dati.',
  },
  closure: {
    title: 'Chiudi l’agenzia',
    message:
      'Sei l’ultima persona attiva con un accesso, quindi eliminare il tuo account chiude {{agency}}. Gli inviti scadono subito. Dopo {{days}} giorni, o prima se confermi, tutti i membri vengono cancellati.',
    question: 'Chiudere {{agency}}?',
    warning:
      'Esporta prima paghe e report da conservare per legge. Dopo la cancellazione nessuno potrà riaprire l’agenzia.',
    pendingMessage: 'L’agenzia chiude, e tutti i membri vengono cancellati, il {{date}}.',
    closeNow: 'Chiudi e cancella ora',
  },
  policy: {
    title: 'Privacy',
    hint: 'Cosa viene conservato e per quanto',
    controllerTitle: 'La tua agenzia è titolare dei tuoi dati',
    controller:
      'Usa Salver per offrirti turni, registrare le ore e pagarti. Per qualsiasi dubbio chiedi a un responsabile. Salver non ha pubblicità né analisi d’uso.',
    dataTitle: 'Cosa viene conservato',
    data: {
      profile: {
        title: 'Profilo',
        content:
          'Nome, recapiti, competenze, lingue, casa e disponibilità. Gli organizzatori vedono il comune, mai il punto esatto. I colleghi vedono solo il nome.',
        retention: 'Fino alla cancellazione dei dati',
      },
      location: {
        title: 'Posizione',
        content:
          'Solo con il tuo consenso, e solo dall’entrata all’uscita. La vedono gli organizzatori.',
        retention:
          '{{days}} giorni. Le posizioni di entrata e uscita restano fino alla cancellazione',
      },
      pay: {
        title: 'Turni, ore e paghe',
        content:
          'Offerte e risposte, orari, correzioni, bonus e cedolini. Solo tu e i responsabili vedete i tuoi cedolini.',
        retention: 'Restano nei registri dell’agenzia. Dopo la cancellazione, sotto pseudonimo',
      },
      chat: {
        title: 'Chat',
        content:
          'I messaggi sono cifrati end-to-end. Il server sa chi ha scritto a chi e quando, ma non può leggerli.',
        retention: 'Fino alla cancellazione dei dati',
      },
      notifications: {
        title: 'Notifiche',
        content: 'Ciò che Salver ti ha comunicato e se lo hai letto.',
        retention: '{{days}} giorni',
      },
      account: {
        title: 'Accesso',
        content:
          'I tuoi metodi di accesso, le loro e-mail e i dispositivi collegati. Salver non vede mai una password.',
        retention: 'Finché l’ultima agenzia non cancella i tuoi dati',
      },
      backups: {
        title: 'Backup',
        content:
          'Giornalieri e cifrati, senza le posizioni rilevate durante i turni. Un ripristino non riporta indietro chi è stato cancellato.',
        retention: '{{days}} giorni',
      },
    },
    rankingTitle: 'Come vengono offerti i turni',
    ranking:
      'Salver ordina le persone disponibili per competenze, lingue, distanza e ore già assegnate nella settimana. Un organizzatore conferma le offerte, e un posto che si libera passa alla persona successiva.',
    recipientsTitle: 'Chi altro è coinvolto',
    recipients:
      'Il provider con cui accedi, il server che recapita le e-mail e Google dove sono mostrate le sue mappe.',
    rightsTitle: 'I tuoi diritti',
    rights:
      'Puoi correggere il profilo, revocare i consensi, scaricare i dati e chiederne la cancellazione, tutto dall’app. Puoi anche opporti presso l’agenzia o fare reclamo all’autorità per la protezione dei dati del tuo Paese.',
  },
};
