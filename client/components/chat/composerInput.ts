import type { TextInputProps } from 'react-native';

/** On phones and tablets the return key inserts a line break, and only the button sends. */
export const getComposerInputProps = (_onSend: () => void): TextInputProps => ({
  submitBehavior: 'newline',
  textAlignVertical: 'center',
});
