import type * as en from '../../en/refusals/people';

export const refusals: typeof en.refusals = {
  last_manager: 'L’agenzia ha bisogno di un responsabile. Prima nominane un altro.',
  manager_must_sign_in:
    'Per diventare responsabile, {{name}} deve avere un profilo attivo e aver effettuato l’accesso.',
  still_on_shifts_one: '{{name}} ha ancora un turno assegnato o offerto. Prima rimuovilo.',
  still_on_shifts_other: '{{name}} ha ancora {{count}} turni assegnati o offerti. Prima rimuovili.',
  deletion_pending:
    'Non puoi riattivare {{name}} finché la richiesta di cancellazione non viene annullata.',
  too_many_skills: 'Un’agenzia può avere fino a {{limit}} competenze.',
};

export const problems: typeof en.problems = {
  bad_phone: 'Controlla il numero. Se è estero, inizia con + e il prefisso del paese.',
  empty_window: 'Scegli una fine diversa dall’inizio.',
  unlisted_skill: '«{{name}}» non è tra le competenze dell’agenzia.',
  payroll_number_taken: 'Un’altra persona ha già questa matricola.',
};
