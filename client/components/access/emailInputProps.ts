/** Text input props for an e-mail address. */
export const EMAIL_INPUT_PROPS = {
  icon: 'mail',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;
