import type { attendance as en } from '../en/attendance';

export const attendance: typeof en = {
  title: 'Timbra',
  checkIn: 'Timbra l’entrata',
  checkOut: 'Timbra l’uscita',
  checkInAgain: 'Riprova a timbrare',
  claim: 'Sono qui: avvisa l’organizzatore',
  shift: 'Turno',
  map: 'Mappa di {{venue}}',
  opensAt: 'La timbratura apre alle {{time}}.',
  opensOn: 'Apertura della timbratura: {{date}}.',
  inAt: 'Entrata {{time}}',
  outAt: 'Uscita {{time}}',
  elapsed: '{{hours}} h {{minutes}} min',
  recordedOffline: 'Timbrato offline',
  checkOutMissing: 'L’uscita non è stata timbrata.',
  claimPending: 'Questa entrata sarà valida quando un organizzatore la accetterà.',
  claimRejected: 'Questa entrata non è stata accettata.',
  flags: {
    no_location: 'Senza posizione',
    clock_skew: 'Orologio errato',
    conflict: 'Orari diversi',
  },
  state: {
    notCheckedIn: 'Non in turno',
    checkedIn: 'In turno',
    claimed: 'In attesa di conferma',
    checkedOut: 'Uscita timbrata',
  },
  saved: {
    in: 'Entrata timbrata alle {{time}}',
    out: 'Uscita timbrata alle {{time}}',
    claim: 'Salvato per l’organizzatore alle {{time}}',
    offline: 'Salvato su questo dispositivo. Sarà inviato appena Salver è aperto e online.',
    withoutLocation: 'Salver non può leggere la tua posizione, quindi risulta «senza posizione».',
  },
  empty: {
    title: 'Nessun turno da timbrare',
    message: 'Accetta un turno e potrai timbrare qui da 30 minuti prima dell’inizio.',
    action: 'Vedi le offerte',
  },
  switchShift: {
    title: 'Timbrare l’uscita dall’altro turno?',
    message: 'Sei ancora in turno come {{job}} a {{event}}.',
    action: 'Timbra uscita ed entrata',
  },
  earlyCheckOut: {
    title: 'Timbrare l’uscita in anticipo?',
    message: 'Il tuo turno finisce alle {{time}}. Non potrai timbrare di nuovo l’entrata.',
  },
  lateCheckOut: {
    title: 'Hai lavorato fino a ora?',
    message:
      'Fine del turno: {{end}}. Uscita che verrà registrata: {{now}}. Se hai finito prima, chiedi una verifica delle ore dallo Storico.',
  },
  otherAgency: { title: 'Hai un turno con {{agency}}', action: 'Apri' },
  distance: {
    locating: 'Ricerca della posizione…',
    unknown: 'La tua posizione non è chiara',
    inside: 'Sei in sede',
    outside: 'A {{distance}} dalla sede',
    overridden: 'A {{distance}}. Puoi timbrare da qui.',
  },
  location: {
    question: 'Usare la tua posizione?',
    reason: {
      continuous:
        'Salver verifica che tu sia in sede e mostra all’agenzia dove sei finché non timbri l’uscita. Puoi timbrare anche senza.',
      punches:
        'Salver verifica che tu sia in sede quando timbri l’entrata e l’uscita, e in nessun altro momento. Puoi timbrare anche senza.',
    },
    allow: 'Usa la mia posizione',
    notNow: 'Non ora',
    denied: 'Salver non può leggere la tua posizione. Consentilo nelle impostazioni del telefono.',
    deniedInBrowser:
      'Salver non può leggere la tua posizione. Consentilo nelle impostazioni del browser per questo sito.',
  },
  tracking: {
    noticeTitle: 'In turno a {{event}}',
    on: 'Posizione condivisa finché non timbri l’uscita',
    onPage: 'Posizione condivisa finché questa pagina è aperta',
    off: {
      continuous: 'Non stai condividendo la posizione. È condivisa solo mentre sei in turno.',
      punches: 'La posizione è registrata solo quando timbri l’entrata e l’uscita.',
    },
    disabled: 'La posizione è disattivata. Le tue entrate risultano «senza posizione».',
    enable: 'Attiva',
    withdraw: 'Non condividere',
    withdrawTitle: 'Smettere di condividere la posizione?',
    withdrawMessage:
      'Resti in turno e la tua paga non cambia. Finché non la riattivi, le tue entrate risulteranno «senza posizione».',
    failed: 'La condivisione della posizione non è partita. La tua entrata resta valida.',
  },
  unsent: {
    title: 'Da inviare',
    hint: 'Ciò che aspetta una connessione',
    explanation:
      'Sono al sicuro su questo dispositivo e partono con l’ora in cui li hai registrati.',
    emptyTitle: 'È stato inviato tutto',
    emptyMessage: 'Entrate, uscite e messaggi aspettano qui quando non c’è campo.',
    sendNow: 'Invia ora',
    sending: 'Invio',
    waiting: 'In attesa',
    refused: 'Non accettato',
    blocked: 'Dipende dall’elemento precedente che non è stato accettato.',
    delayed: 'Non è ancora arrivato al server. È al sicuro su questo dispositivo.',
    punch: { in: 'Entrata', out: 'Uscita' },
    rollCall: {
      in_one: 'Entrata di {{count}} persona',
      in_other: 'Entrata di {{count}} persone',
      out_one: 'Uscita di {{count}} persona',
      out_other: 'Uscita di {{count}} persone',
    },
    consentGiven: 'Posizione attivata',
    consentWithdrawn: 'Posizione disattivata',
    message: 'Messaggio in chat',
    pings_one: '{{count}} posizione del tuo turno è in attesa di invio.',
    pings_other: '{{count}} posizioni dei tuoi turni sono in attesa di invio.',
    discardTitle: 'Scartare questo elemento?',
    discardMessage: 'L’agenzia non lo riceverà mai.',
    signOutWarning_one:
      '{{count}} elemento non è stato inviato. Resta su questo dispositivo e partirà quando accederai di nuovo qui.',
    signOutWarning_other:
      '{{count}} elementi non sono stati inviati. Restano su questo dispositivo e partiranno quando accederai di nuovo qui.',
  },
  update: { ready: 'È pronta una nuova versione di Salver.', reload: 'Ricarica' },
};
