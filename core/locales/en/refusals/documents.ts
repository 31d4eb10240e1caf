export const refusals = {
  nothing_to_export: 'There is nothing to export for these dates.',
  receipt_before_payment: 'A receipt is available once the period is marked paid.',
  charge_rate_missing: 'Set this client’s charge rate for {{jobTitles}} first.',
  pdf_unavailable:
    'This server cannot make PDFs because Chromium is not installed. Excel exports still work.',
  pdf_too_long: 'A PDF holds up to {{limit}} rows. Choose fewer dates, or export to Excel.',
  too_many_exports: 'You have {{limit}} exports under way. Wait for one to finish.',
  export_failed: 'The export failed. Try again.',
  file_not_ready: 'This file is still being prepared.',
  file_not_pdf: 'This file is not a PDF.',
};

export const problems = {};
