import type { Client } from '@salver/core/api/routes/venues';
import { useState, type ReactNode } from 'react';
import { ClientEvents } from '@/components/clients/ClientEvents';
import { ClientSheet } from '@/components/clients/ClientSheet';
import { ClientVenues } from '@/components/clients/ClientVenues';
import { ChargeRatesCard } from '@/components/documents/ChargeRatesCard';
import {
  Button,
  Card,
  IconButton,
  InfoLine,
  ReadView,
  Screen,
  space,
  useAction,
  useConfirm,
} from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useText } from '@/hooks/useText';

export default function ClientScreen(): ReactNode {
  const t = useText();
  const confirm = useConfirm();
  const navigate = useNavigate();
  const send = useSend();
  const { clientId } = useParams('Client');
  const read = useRead('GET /clients/:clientId', { params: { clientId } });
  const [isEditing, setEditing] = useState(false);

  const deleteClient = useAction(async ({ name }: Client) => {
    const isConfirmed = await confirm({
      title: t('events.client.deleteTitle', { name }),
      message: t('events.client.deleteMessage'),
      action: t('common.delete'),
      danger: true,
    });
    if (!isConfirmed) return;
    await send('DELETE /clients/:clientId', { params: { clientId } });
    navigate.backTo('Clients');
  });

  return (
    <Screen
      title={read.data?.name}
      read={read}
      actions={
        read.data && (
          <IconButton
            icon="edit-2"
            label={t('events.client.edit')}
            onPress={() => setEditing(true)}
          />
        )
      }
    >
      <ReadView read={read}>
        {(client) => (
          <>
            {(client.contact !== '' || client.notes !== '') && (
              <Card gap={space.sm}>
                {client.contact !== '' && <InfoLine icon="user">{client.contact}</InfoLine>}
                {client.notes !== '' && <InfoLine icon="file-text">{client.notes}</InfoLine>}
              </Card>
            )}
            <ClientVenues clientId={clientId} />
            <ChargeRatesCard clientId={clientId} />
            <ClientEvents clientId={clientId} />
            {client.events === 0 && (
              <Button
                label={t('events.client.delete')}
                icon="trash-2"
                variant="text"
                tone="red"
                onPress={() => deleteClient.run(client)}
                busy={deleteClient.busy}
              />
            )}
            {isEditing && <ClientSheet client={client} onClose={() => setEditing(false)} />}
          </>
        )}
      </ReadView>
    </Screen>
  );
}
