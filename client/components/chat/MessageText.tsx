import type { ReactNode } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Text, useAction } from '@/components/ui';

/** Matches an http or https URL without its trailing punctuation. */
const URL_PATTERN = /(https?:\/\/\S*[^\s.,;:!?)"'”’])/i;

interface MessageTextProps {
  text: string;
  isOwn: boolean;
}

export function MessageText({ text, isOwn }: MessageTextProps): ReactNode {
  // `split` puts the captured URLs at the odd indexes.
  const parts = text.split(URL_PATTERN);
  return (
    <Text variant="large" tone={isOwn ? 'white' : 'text'} selectable>
      {parts.map((part, index) =>
        index % 2 === 1 ? <MessageLink key={index} text={part} isOwn={isOwn} /> : part,
      )}
    </Text>
  );
}

function MessageLink({ text: url, isOwn }: MessageTextProps): ReactNode {
  const openUrl = useAction(() => Linking.openURL(url));
  return (
    <Text
      role="link"
      variant="large"
      tone={isOwn ? 'white' : 'blue'}
      style={styles.link}
      onPress={() => openUrl.run()}
    >
      {url}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
