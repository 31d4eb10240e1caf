export const refusals = {
  chat_not_allowed: 'You can no longer write to this person.',
  chat_not_signed_in: '{{name}} has not signed in yet, so cannot be reached in chat.',
  chat_key_outdated: 'This conversation has a newer key. Try again.',
  chat_key_pending: 'This is waiting for an organiser’s device to let you in.',
  chat_not_editable: 'Only a group that was made by hand can be changed.',
  chat_needs_organiser: 'A group needs an organiser. Add another first, or delete the group.',
  chat_group_full: 'A group holds at most {{limit}} people.',
  chat_message_too_long: 'A message holds at most {{limit}} characters.',
};

export const problems = {
  link_code_malformed: 'Check the code: it has 26 letters and digits.',
  link_code_unknown: 'This code is wrong, used or expired. Check it, or show a new one.',
};
