import { LINK_CODE_TTL } from '@salver/core/rules/chat';
import { MINUTE } from '@salver/core/rules/time';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  Button,
  makeStyles,
  QrCode,
  radius,
  Sheet,
  space,
  Text,
  useCopy,
  useToast,
} from '@/components/ui';
import { useChat } from '@/contexts/ChatContext';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useText } from '@/hooks/useText';

interface LinkCodeSheetProps {
  code: string;
  onClose(): void;
}

/** Shows a link code until it is claimed or expires. Closing the sheet revokes the code. */
export function LinkCodeSheet({ code, onClose }: LinkCodeSheetProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const toast = useToast();
  const copy = useCopy();
  const { identity } = useChat();

  useSocketEvent('chat.linked', () => {
    onClose();
    toast(t('chat.devices.linked'), { tone: 'green' });
  });

  const handleExpiry = useEffectEvent(() => {
    onClose();
    toast(t('chat.devices.codeExpired'), { tone: 'amber' });
  });
  useEffect(() => {
    const timer = setTimeout(() => handleExpiry(), LINK_CODE_TTL);
    return () => clearTimeout(timer);
  }, []);

  function revokeAndClose(): void {
    void identity.revokeLinkCode();
    onClose();
  }

  return (
    <Sheet
      title={t('chat.devices.linkAnother')}
      onClose={revokeAndClose}
      footer={
        <Button
          label={t('common.copy')}
          icon="copy"
          variant="secondary"
          onPress={() => copy(code)}
        />
      }
    >
      <Text tone="soft">{t('chat.devices.codeInstructions')}</Text>
      <Text variant="header" align="center" tabular selectable style={styles.code}>
        {code}
      </Text>
      <QrCode value={code} label={t('chat.devices.qrLabel')} size={140} />
      <Text variant="caption" tone="muted" align="center">
        {t('chat.devices.codeWarning', { minutes: LINK_CODE_TTL / MINUTE })}
      </Text>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  code: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.well,
    letterSpacing: 2,
  },
}));
