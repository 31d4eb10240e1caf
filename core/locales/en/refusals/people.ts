export const refusals = {
  last_manager: 'The agency needs a manager. Make somebody else a manager first.',
  manager_must_sign_in: '{{name}} must be active and have signed in to become a manager.',
  still_on_shifts_one: '{{name}} is still booked or asked for a shift. Take them off it first.',
  still_on_shifts_other:
    '{{name}} is still booked or asked for {{count}} shifts. Take them off those first.',
  deletion_pending: '{{name}} stays inactive until the deletion request is cancelled.',
  too_many_skills: 'An agency can have up to {{limit}} skills.',
};

export const problems = {
  bad_phone: 'Check this number. One from abroad starts with + and its country code.',
  empty_window: 'Choose an end that differs from the start.',
  unlisted_skill: '“{{name}}” is not on the agency’s list of skills.',
  payroll_number_taken: 'Somebody else has this payroll number.',
};
