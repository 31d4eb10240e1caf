export interface Login {
  name: string;
  email: string;
}

/** Identities only. The key suggests a role, which creating or joining an agency then assigns. */
export const TEST_LOGINS = {
  manager: { name: 'Marta Moretti', email: 'marta@example.com' },
  coordinator: { name: 'Carlo Conti', email: 'carlo@example.com' },
  worker: { name: 'Wanda Villa', email: 'wanda@example.com' },
  secondWorker: { name: 'Luca Ferri', email: 'luca@example.com' },
  thirdWorker: { name: 'Sofia Ruiz', email: 'sofia@example.com' },
} satisfies Record<string, Login>;
