import type { mail as en } from '../en/mail';

export const mail: typeof en = {
  signInCode: {
    subject: '{{code}} è il tuo codice di accesso a Salver',
    heading: 'Il tuo codice di accesso',
  },
  confirmAddress: {
    subject: '{{code}} conferma il tuo indirizzo su Salver',
    heading: 'Conferma il tuo indirizzo',
  },
  codeUse: 'Inserisci questo codice in Salver entro {{minutes}} minuti. Non darlo a nessuno.',
  codeNotYours: 'Se non hai chiesto un codice, puoi ignorare questa e-mail.',
  invite: {
    subject: 'Entra in {{agency}} su Salver',
    worker:
      '{{agency}} usa Salver per offerte di turni, timbrature e cedolini. Segui il link o inserisci questo codice nell’app.',
    coordinator:
      '{{agency}} ti invita a coordinare i suoi eventi e le sue squadre. Segui il link o inserisci questo codice nell’app.',
    button: 'Accetta l’invito',
    footnote:
      'Scadenza dell’invito: {{date}}. Se non conosci questa agenzia, ignora questa e-mail.',
  },
  notices: {
    heading_one: 'Una novità da {{agency}}',
    heading_other: '{{count}} novità da {{agency}}',
    cutShort: 'Ecco le prime {{listed}}. Le altre sono in Salver.',
    button: 'Apri in Salver',
    footnote: 'Ricevi questa e-mail perché fai parte di {{agency}}.',
    choose: 'Scegli le tue e-mail',
  },
  test: {
    subject: 'Salver può inviare e-mail',
    paragraph: 'Offerte, modifiche e promemoria arriveranno così al tuo team.',
    footnote: 'Un responsabile di {{agency}} ha inviato questa prova.',
  },
  feed: {
    meetingPoint: 'Punto di ritrovo: {{text}}',
    dressCode: 'Abbigliamento: {{text}}',
    coverage: '{{accepted}} su {{headcount}} confermati',
    truncated: 'Gli eventi successivi sono solo in Salver',
  },
};
