import type { Client } from '@salver/core/api/routes/venues';
import { matchesSearch } from '@salver/core/search';
import type { ReactNode } from 'react';
import {
  Avatar,
  Badge,
  Card,
  EmptyState,
  Icon,
  joinParts,
  List,
  Row,
  space,
  Stack,
  Text,
} from '@/components/ui';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';

interface ClientListProps {
  clients: Client[];
  search: string;
}

export function ClientList({ clients, search }: ClientListProps): ReactNode {
  const t = useText();
  return (
    <List
      items={clients.filter(({ name, contact }) => matchesSearch(`${name} ${contact}`, search))}
      keyOf={(client) => client.id}
      columns={{ tablet: 2 }}
      renderItem={(client) => <ClientCard client={client} />}
      empty={
        clients.length > 0 ? (
          <EmptyState icon="search" title={t('common.noMatches')} />
        ) : (
          <EmptyState
            icon="briefcase"
            title={t('events.client.empty')}
            message={t('events.client.emptyHint')}
          />
        )
      }
    />
  );
}

function ClientCard({ client }: { client: Client }): ReactNode {
  const t = useText();
  const navigate = useNavigate();
  const summary = joinParts(
    t('events.venue.count', { count: client.venues }),
    t('events.client.upcoming', { count: client.upcomingEvents }),
  );
  return (
    <Card
      label={`${client.name}, ${summary}`}
      grow
      onPress={() => navigate('Client', { clientId: client.id })}
    >
      <Row gap={space.md}>
        <Avatar name={client.name} />
        <Stack gap={2} grow>
          <Text variant="title" numberOfLines={2}>
            {client.name}
          </Text>
          <Text tone="muted">{summary}</Text>
          {client.approximateVenues > 0 && (
            <Badge label={t('events.venue.approximateBadge')} tone="amber" icon="alert-triangle" />
          )}
        </Stack>
        <Icon name="chevron-right" tone="muted" />
      </Row>
    </Card>
  );
}
