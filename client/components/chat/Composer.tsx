import { MAX_MESSAGE_LENGTH } from '@salver/core/rules/chat';
import { useRef, useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import {
  IconButton,
  makeStyles,
  Row,
  size,
  space,
  Stack,
  Text,
  typeScale,
  useTheme,
  useToast,
} from '@/components/ui';
import { useChat } from '@/contexts/ChatContext';
import { useRefusalText } from '@/hooks/useRefusalText';
import { useText } from '@/hooks/useText';
import { getComposerInputProps } from './composerInput';

export function Composer({ conversationId }: { conversationId: string }): ReactNode {
  const styles = useStyles();
  const t = useText();
  const toast = useToast();
  const getRefusalText = useRefusalText();
  const { colors } = useTheme();
  const chat = useChat();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(() => chat.drafts.get(conversationId) ?? '');
  const [isFocused, setIsFocused] = useState(false);
  const length = text.trim().length;
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const canSend = length > 0 && !isTooLong;

  function updateDraft(value: string): void {
    setText(value);
    chat.drafts.set(conversationId, value);
  }

  async function sendMessage(): Promise<void> {
    if (!canSend) return;
    // Cleared before the await, so that keystrokes typed meanwhile start the next message.
    updateDraft('');
    try {
      await chat.queueMessage(conversationId, text);
    } catch (error) {
      updateDraft(text + chat.drafts.get(conversationId));
      toast(getRefusalText(error), { tone: 'red' });
    }
  }

  /** Returns the focus to the input, which keeps the keyboard open. */
  function handleSendPress(): void {
    inputRef.current?.focus();
    void sendMessage();
  }

  const { style: platformStyle, ...platformProps } = getComposerInputProps(sendMessage);
  return (
    <Stack gap={space.xs} style={styles.composer}>
      {isTooLong && (
        <Text role="alert" variant="caption" tone="red">
          {t('chat.tooLong', { count: length - MAX_MESSAGE_LENGTH })}
        </Text>
      )}
      <Row align="flex-end">
        <TextInput
          ref={inputRef}
          multiline
          aria-label={t('chat.composerLabel')}
          placeholder={t('chat.composerPlaceholder')}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={updateDraft}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isFocused && styles.focused, platformStyle]}
          {...platformProps}
        />
        <IconButton
          icon="send"
          variant="primary"
          label={t('chat.send')}
          disabled={!canSend}
          onPress={handleSendPress}
        />
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  composer: { paddingVertical: space.sm, paddingHorizontal: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    maxHeight: 132,
    paddingTop: 11,
    paddingBottom: 11,
    paddingHorizontal: space.lg,
    borderRadius: size.touch / 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.well,
    color: colors.text,
    fontSize: typeScale.large.fontSize,
    lineHeight: 20,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focused: { borderColor: colors.primary },
}));
