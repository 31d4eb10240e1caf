import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Platform, Share } from 'react-native';
import { useText } from '@/hooks/useText';
import { Button } from './Button';
import { useAction } from './forms/useAction';
import { useToast } from './overlays/useToast';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { radius, space } from './theme/tokens';
import { makeStyles } from './theme/useTheme';

/** Copies text, and says whether it did. */
export function useCopy(): (text: string) => void {
  const t = useText();
  const toast = useToast();
  return useAction(async (text: string) => {
    if (await setStringAsync(text)) toast(t('common.copied'));
    else toast(t('common.failed'), { tone: 'red' });
  }).run;
}

/** A link to pass on. `message` goes before it in the share sheet. */
export function ShareLink({ url, message }: { url: string; message?: string }): ReactNode {
  const styles = useStyles();
  const t = useText();
  const copy = useCopy();
  const canShare = Platform.OS !== 'web' || 'share' in navigator;
  // A browser rejects when the person closes its share sheet.
  const share = (): void =>
    void Share.share({ message: message ? `${message}\n${url}` : url }).catch(() => undefined);
  return (
    <Stack gap={space.sm}>
      <Text tone="soft" selectable style={styles.url}>
        {url}
      </Text>
      <Row>
        <Button
          label={t('common.copyLink')}
          icon="copy"
          variant="tinted"
          compact
          grow
          onPress={() => copy(url)}
        />
        {canShare && (
          <Button
            label={t('common.share')}
            icon="share-2"
            variant="tinted"
            compact
            grow
            onPress={share}
          />
        )}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  url: { padding: space.md, borderRadius: radius.inner, backgroundColor: colors.well },
}));
