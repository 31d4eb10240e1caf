import type { ContactEmail } from '@salver/core/api/routes/notices';
import { useState, type ReactNode } from 'react';
import { EmailCodeSheet } from '@/components/access/EmailCodeSheet';
import {
  Badge,
  Button,
  ButtonBar,
  Card,
  InfoLine,
  ReadView,
  Row,
  Text,
  useAction,
  useConfirm,
} from '@/components/ui';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

/** Shows and edits the member's notification address. It saves independently of any parent form. */
export function ContactEmailCard(): ReactNode {
  const t = useText();
  const read = useRead('GET /me/email');
  return (
    <Card label={t('notifications.contact.title')}>
      <ReadView read={read}>{(contact) => <ContactEmailDetails {...contact} />}</ReadView>
    </Card>
  );
}

function ContactEmailDetails({ email, confirmed, vouched }: ContactEmail): ReactNode {
  const t = useText();
  const send = useSend();
  const confirm = useConfirm();
  const sendsMail = useRead('GET /config').data?.sendsMail ?? false;
  const [isEditing, setIsEditing] = useState(false);
  const needsConfirmation = email !== null && !confirmed && sendsMail;

  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('notifications.contact.removeQuestion'),
      message: t('notifications.contact.removeMessage'),
      action: t('common.remove'),
      danger: true,
    });
    if (isConfirmed) await send('DELETE /me/email');
  });

  function getEditLabel(): string {
    if (!email) return t('notifications.contact.add');
    return t(
      needsConfirmation ? 'notifications.contact.confirm' : 'access.emailCode.changeAddress',
    );
  }

  return (
    <>
      <Row>
        <Text variant="title" grow>
          {t('notifications.contact.title')}
        </Text>
        {confirmed && <Badge tone="green" label={t('notifications.contact.confirmed')} />}
        {needsConfirmation && <Badge tone="amber" label={t('notifications.contact.unconfirmed')} />}
      </Row>
      <InfoLine icon="mail">{email ?? t('notifications.contact.none')}</InfoLine>
      {needsConfirmation && <Text tone="muted">{t('notifications.contact.unconfirmedHint')}</Text>}
      <ButtonBar>
        <Button
          label={getEditLabel()}
          variant="tinted"
          compact
          onPress={() => setIsEditing(true)}
        />
        {email !== null && (
          <Button label={t('common.remove')} variant="secondary" compact onPress={remove.run} />
        )}
      </ButtonBar>
      {isEditing && (
        <EmailCodeSheet
          title={t('notifications.contact.title')}
          initialEmail={email ?? vouched[0]}
          requestCode={(address) => send('PUT /me/email', { body: { email: address } })}
          verifyCode={(address, code) =>
            send('POST /me/email/confirm', { body: { email: address, code } })
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
