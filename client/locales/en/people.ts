export const people = {
  state: {
    active: 'Active',
    notSignedIn: 'Not joined yet',
    inactive: 'Inactive',
    leaving: 'Deletion requested',
  },
};
