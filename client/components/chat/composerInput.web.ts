import type { TextInputProps, TextStyle } from 'react-native';

/** Makes the textarea grow with its content, as a native multiline input does. */
const AUTO_GROW_STYLE = { fieldSizing: 'content' } as TextStyle;

/** On a PC, Enter sends and Shift+Enter inserts a line break. Touch screens use the button. */
export function getComposerInputProps(onSend: () => void): TextInputProps {
  const isTouchScreen = matchMedia('(pointer: coarse)').matches;
  return {
    style: AUTO_GROW_STYLE,
    numberOfLines: 1,
    autoFocus: !isTouchScreen,
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (isTouchScreen || key !== 'Enter' || shiftKey || isComposing) return;
      event.preventDefault();
      onSend();
    },
  };
}
