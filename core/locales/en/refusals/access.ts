export const refusals = {
  too_many_tries: 'Too many tries. Wait {{minutes}} min and try again.',
  sign_in_failed: 'The sign-in did not go through. Try again.',
  provider_unreachable: '{{method}} cannot be reached just now. Try again in a moment.',
  use_other_method:
    'This address already signs in with {{method}}. Continue with {{method}}; you can add e-mail codes afterwards.',
  maybe_other_method:
    'A {{method}} sign-in already uses this address. If it is yours, continue with {{method}}.',
  method_taken: 'That sign-in belongs to another Salver account, which is in an agency.',
  last_method: 'Add another way to sign in before you remove this one.',
  account_in_use: 'Your account is still in an agency. Request deletion there first.',
  mail_off: 'This server is not set up to send e-mail.',
  invite_unknown: 'No invite has this code. Check it, or ask your agency for a new one.',
  invite_used: 'This invite has been used. Ask your agency for a new one.',
  invite_revoked: 'This invite was withdrawn. Ask your agency for a new one.',
  invite_expired: 'This invite has expired. Ask your agency for a new one.',
  invite_for_another: 'This invite is for somebody else, and you are already in {{agency}}.',
  invite_while_inactive: 'You are no longer active at {{agency}}. Ask a manager to reactivate you.',
  invite_for_manager:
    'An invite never makes a manager. Change their role first, and change it back once they have joined.',
};

export const problems = {
  bad_country: 'Choose a country from the list.',
  bad_currency: 'Choose a currency from the list.',
  currency_fixed: 'The currency is fixed, because pay has been finalized in it.',
  bad_return_url: 'Sign-in cannot return to this address.',
  bad_code: 'Enter the 6 digits from the e-mail.',
  wrong_code: 'That is not the code. Use the one in the newest e-mail.',
  code_expired: 'This code no longer works. Ask for a new one.',
  bad_invite_code: 'An invite code has 8 letters and digits, and no 0, 1, I, L or O.',
  single_use_only: 'A coordinator’s invite is for one person.',
};
