import type { personalData as en } from '../en/personalData';

export const personalData: typeof en = {
  team: 'Team',
  name: 'Nome e cognome',
  email: 'E-mail',
  phone: 'Telefono',
  skills: 'Competenze',
  languages: 'Lingue',
  town: 'Comune',
  payrollNumber: 'Matricola',
  access: 'Accesso',
  state: 'Stato',
  maxTravelKm: 'Si sposta fino a (km)',
  weeklyHoursCap: 'Massimo di ore settimanali',
  availability: 'Disponibilità',
  roles: {
    manager: 'Responsabile',
    coordinator: 'Coordinatore',
    worker: 'Lavoratore',
  },
  states: {
    active: 'Attivo',
    inactive: 'Non attivo',
    leaving: 'Cancellazione richiesta',
  },
};
