import type * as en from '../../en/refusals/documents';

export const refusals: typeof en.refusals = {
  nothing_to_export: 'Non c’è nulla da esportare per queste date.',
  receipt_before_payment: 'La ricevuta è disponibile quando il periodo è segnato come pagato.',
  charge_rate_missing: 'Imposta prima la tariffa di questo cliente per {{jobTitles}}.',
  pdf_unavailable:
    'Questo server non può creare PDF perché Chromium non è installato. Puoi esportare in Excel.',
  pdf_too_long: 'Un PDF contiene al massimo {{limit}} righe. Scegli meno date o esporta in Excel.',
  too_many_exports: 'Hai {{limit}} esportazioni in corso. Aspetta che ne finisca una.',
  export_failed: 'L’esportazione non è riuscita. Riprova.',
  file_not_ready: 'Questo file è ancora in preparazione.',
  file_not_pdf: 'Questo file non è un PDF.',
};

export const problems: typeof en.problems = {};
