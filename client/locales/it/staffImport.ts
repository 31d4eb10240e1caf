import type { staffImport as en } from '../en/staffImport';

export const staffImport: typeof en = {
  title: 'Importa personale',
  steps: {
    file: 'File',
    columns: 'Colonne',
    review: 'Controllo',
    defaults: 'Profilo iniziale',
  },
  file: {
    title: 'Porta l’elenco che usi già',
    message:
      'Excel (.xlsx) o CSV, fino a {{rows}} righe e {{megabytes}} MB. Controlli tutto prima di aggiungere qualcuno.',
    choose: 'Scegli un file',
    columnsTip:
      'Serve solo il nome. Vengono letti anche e-mail, telefono, competenze, lingue, comune e matricola.',
    headingsTip:
      'Le intestazioni possono essere in inglese, spagnolo o italiano, in qualsiasi ordine.',
    repeatTip: 'Importare di nuovo non duplica nessuno. Completa solo ciò che manca.',
  },
  columns: {
    title: 'Cosa c’è in ogni colonna?',
    hint: 'Salver ha fatto una proposta. Cambia ciò che non va.',
    unnamed: 'Colonna {{number}}',
    sheet: 'Foglio',
    encoding: 'Gli accenti sono sbagliati?',
    encodingPlaceholder: 'Indica dove è stato salvato il file',
  },
  encodings: {
    auto: 'Lascia decidere a Salver',
    'windows-1252': 'Windows, Europa occidentale',
    'windows-1250': 'Windows, Europa centrale',
    macintosh: 'Un vecchio Mac',
    cp850: 'MS-DOS',
  },
  fields: {
    name: 'Nome e cognome',
    firstName: 'Nome',
    lastName: 'Cognome',
    email: 'E-mail',
    phone: 'Telefono',
    skills: 'Competenze',
    languages: 'Lingue',
    town: 'Comune',
    payrollNumber: 'Matricola',
    ignore: 'Ignora',
  },
  review: {
    added: 'Nuove',
    existing: 'Già nel team',
    skipped: 'Escluse',
    people: 'Persone',
    problems: 'Problemi',
    row: 'Riga',
    rowNumber: 'Riga {{row}}',
    noProblems: 'Tutte le righe sono leggibili',
    noPeople: 'Nessuno può essere importato',
    noPeopleHint: 'Guarda i problemi, oppure torna indietro e controlla le colonne.',
  },
  defaults: {
    title: 'Pronti per l’assegnazione automatica',
    hint: 'Ogni nuova persona parte da qui e può cambiare dopo l’accesso.',
    noAvailability: 'Lascia vuota',
    town: 'Comune per chi non lo ha',
    townHint_one: '{{count}} persona non ha il comune nel file. Serve all’assegnazione automatica.',
    townHint_other:
      '{{count}} persone non hanno il comune nel file. Serve all’assegnazione automatica.',
    newSkills: 'Queste competenze si aggiungono all’agenzia',
    submit_one: 'Importa {{count}} persona',
    submit_other: 'Importa {{count}} persone',
  },
  result: {
    title_one: '{{count}} persona aggiunta',
    title_other: '{{count}} persone aggiunte',
    message:
      'Puoi già assegnare turni e pagare. Con un invito personale ognuno accede alla propria scheda.',
    openTeam: 'Vedi il team',
    invite: 'Invitale',
  },
};
