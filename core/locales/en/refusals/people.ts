export const refusals = {
  last_manager: 'The agency needs a manager. Make somebody else a manager first.',
  manager_must_sign_in: '{{name}} must be active and have signed in to become a manager.',
  deletion_pending: '{{name}} stays inactive until the deletion request is cancelled.',
  closure_wages_owed: 'Wages are still owed. Mark every period paid before you close the agency.',
  own_deletion_request: '{{name}} asked for this, so only they can cancel it.',
  no_deletion_request: 'There is no deletion request. It may have been cancelled.',
  manager_must_confirm: 'A manager must confirm the erasure.',
  too_many_skills: 'An agency can have up to {{limit}} skills.',
  empty_file: 'There are no people in this file.',
  unreadable_file:
    'This file could not be read. Save the list as Excel (.xlsx) or CSV, and try again.',
  old_or_locked_workbook:
    'This is an old Excel file (.xls), or it has a password. Save it as .xlsx without one.',
  too_large_unpacked:
    'This workbook is over {{limitMb}} MB once unpacked. Copy the staff list into a new one.',
  too_many_rows:
    'A staff file can have up to {{rows}} rows and {{columns}} columns. Split it, or copy the list into a new file.',
  stray_quote:
    'A quotation mark (") in row {{row}} is out of place or never closed. Remove it, or save the file again from Excel.',
};

export const problems = {
  bad_phone: 'Check this number. One from abroad starts with + and its country code.',
  empty_window: 'Choose an end that differs from the start.',
  unlisted_skill: '“{{name}}” is not on the agency’s list of skills.',
  payroll_number_taken: 'Somebody else has this payroll number.',
  unknown_town: 'No town of this name was found in the agency’s country.',
  no_name_column: 'No column is marked as the name. Choose the one that holds it.',
  row_without_name: 'There is no name, so the row is left out.',
  row_not_a_name: '“{{value}}” does not look like a name, so the row is left out.',
  row_misdecoded:
    'The accents in “{{value}}” look wrong. Go back to Columns and say where the file was saved.',
  row_too_wide:
    'The row has more cells than the header, so it is left out. A list in one cell needs quotation marks.',
  row_repeated: 'Row {{row}} has the same name, e-mail or payroll number, so this one is left out.',
  row_clashes: 'The e-mail or payroll number is {{name}}’s, so the row is left out.',
  row_bad_email: '“{{value}}” is not an e-mail address, and is left out.',
  row_bad_phone:
    '“{{value}}” is not a phone number, and is left out. One from abroad needs + and its country code.',
  row_rounded_phone:
    'Excel rounded the phone number to {{value}}, so it is left out. Import the .xlsx file instead.',
  row_unknown_language: '“{{value}}” is not a language that Salver knows, and is left out.',
  row_unknown_town: 'The town “{{value}}” was not found, and is left out.',
  row_value_too_long: 'There is no room for “{{value}}”, so it is left out.',
};
