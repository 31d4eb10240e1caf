import type * as en from '../../en/refusals/people';

export const refusals: typeof en.refusals = {
  last_manager: 'L’agenzia ha bisogno di un responsabile. Prima nominane un altro.',
  manager_must_sign_in:
    'Per diventare responsabile, {{name}} deve avere un profilo attivo e aver effettuato l’accesso.',
  deletion_pending:
    'Non puoi riattivare {{name}} finché la richiesta di cancellazione non viene annullata.',
  closure_wages_owed:
    'Ci sono ancora compensi dovuti. Segna tutti i periodi come pagati prima di chiudere l’agenzia.',
  own_deletion_request: 'Lo ha chiesto {{name}}, e nessun altro può annullarlo.',
  no_deletion_request: 'Non c’è nessuna richiesta di cancellazione. Forse è stata annullata.',
  manager_must_confirm: 'La cancellazione va confermata da un responsabile.',
  too_many_skills: 'Un’agenzia può avere fino a {{limit}} competenze.',
  empty_file: 'In questo file non c’è nessuna persona.',
  unreadable_file:
    'Impossibile leggere il file. Salva l’elenco come Excel (.xlsx) o CSV e riprova.',
  old_or_locked_workbook:
    'È un vecchio file Excel (.xls) o è protetto da password. Salvalo come .xlsx senza password.',
  too_large_unpacked:
    'La cartella di lavoro supera {{limitMb}} MB una volta decompressa. Copia l’elenco del personale in una nuova.',
  too_many_rows:
    'Il file può avere fino a {{rows}} righe e {{columns}} colonne. Dividilo o copia l’elenco in un nuovo file.',
  stray_quote:
    'Alla riga {{row}} ci sono virgolette (") fuori posto o mai chiuse. Toglile o salva di nuovo il file da Excel.',
};

export const problems: typeof en.problems = {
  bad_phone: 'Controlla il numero. Se è estero, inizia con + e il prefisso del paese.',
  empty_window: 'Scegli una fine diversa dall’inizio.',
  unlisted_skill: '«{{name}}» non è tra le competenze dell’agenzia.',
  payroll_number_taken: 'Un’altra persona ha già questa matricola.',
  unknown_town: 'Nessun comune con questo nome nel paese dell’agenzia.',
  no_name_column: 'Nessuna colonna è indicata come nome. Scegli quella che lo contiene.',
  row_without_name: 'Manca il nome, quindi la riga viene saltata.',
  row_not_a_name: '«{{value}}» non sembra un nome, quindi la riga viene saltata.',
  row_misdecoded:
    'Gli accenti di «{{value}}» sembrano sbagliati. Torna a Colonne e indica dove è stato salvato il file.',
  row_too_wide:
    'La riga ha più celle dell’intestazione, quindi viene saltata. Un elenco in una cella va tra virgolette.',
  row_repeated:
    'La riga {{row}} ha lo stesso nome, e-mail o matricola, quindi questa viene saltata.',
  row_clashes: 'L’e-mail o la matricola è di {{name}}, quindi la riga viene saltata.',
  row_bad_email: '«{{value}}» non è un indirizzo e-mail e viene ignorato.',
  row_bad_phone:
    '«{{value}}» non è un numero di telefono e viene ignorato. Se è estero, servono + e il prefisso del paese.',
  row_rounded_phone:
    'Excel ha arrotondato il telefono a {{value}}, quindi viene ignorato. Importa invece il file .xlsx.',
  row_unknown_language: '«{{value}}» non è una lingua che Salver conosce e viene ignorata.',
  row_unknown_town: 'Il comune «{{value}}» non è stato trovato e viene ignorato.',
  row_value_too_long: 'Non c’è spazio per «{{value}}», quindi viene ignorato.',
};
