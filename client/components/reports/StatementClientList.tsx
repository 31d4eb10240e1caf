import type { ResponseOf } from '@salver/core/api/table';
import type { ReactNode } from 'react';
import { EmptyState, List, Menu, MenuRow, ReadView, Text } from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import type { Read } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

interface StatementClientListProps {
  read: Read<ResponseOf<'GET /clients'>>;
  onSelect(clientId: string): void;
}

export function StatementClientList({ read, onSelect }: StatementClientListProps): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  return (
    <ReadView read={read}>
      {({ clients }) => (
        <List
          items={clients}
          keyOf={(client) => client.id}
          columns={{ tablet: 2, wide: 3 }}
          header={
            clients.length > 0 && <Text tone="soft">{t('reports.statement.chooseClient')}</Text>
          }
          renderItem={(client) => (
            <Menu>
              <MenuRow icon="briefcase" title={client.name} onPress={() => onSelect(client.id)} />
            </Menu>
          )}
          empty={
            <EmptyState
              icon="briefcase"
              title={t('reports.statement.noClients')}
              message={t('reports.statement.noClientsMessage')}
              action={{
                label: t('reports.statement.openClients'),
                onPress: () => navigate('Clients'),
              }}
            />
          }
        />
      )}
    </ReadView>
  );
}
