import type { people as en } from '../en/people';

export const people: typeof en = {
  state: {
    active: 'Attivo',
    notSignedIn: 'Senza accesso',
    inactive: 'Non attivo',
    leaving: 'Cancellazione richiesta',
  },
};
