import type { history as en } from '../en/history';

export const history: typeof en = {
  title: 'Storico',
  heading: 'Il mio storico',
  hint: 'I tuoi turni e cedolini',
  view: 'Vista',
  year: 'Anno',
  earned: 'Guadagnato nel {{year}}',
  approvedHours: '{{hours}} approvate · lordo',
  issued: 'Sui cedolini',
  approved: 'Per il prossimo cedolino',
  unapproved: 'Altri {{amount}} circa sono in attesa di approvazione.',
  viewPayslip: 'Apri',
  noShifts: 'Ancora nessun turno lavorato',
  noShiftsHint: 'Ogni turno compare qui dopo l’entrata, con le ore e la paga.',
  noPayslips: 'Ancora nessun cedolino',
  noPayslipsHint: 'Il cedolino compare qui quando l’agenzia chiude un periodo di paga.',
  deactivated: 'Non lavori più per {{agency}}. Le tue ore e i cedolini restano qui.',
  query: {
    action: 'Segnala un problema',
    worked: 'Ho lavorato in questo turno',
    label: 'Che cosa è successo?',
    hint: 'Indica quando hai iniziato e finito. Un responsabile ti risponderà.',
    waiting: 'In attesa della risposta di un responsabile',
    sentToast: 'Inviata alla tua agenzia',
  },
};
