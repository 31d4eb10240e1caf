import type { Venue } from '@salver/core/api/routes/venues';
import type { ReactNode } from 'react';
import { Badge, Card, Icon, InfoLine, joinParts, Row, space, Text } from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';

interface EditableVenueCardProps {
  venue: Venue;
  showClient?: boolean;
  onEdit(): void;
}

export function EditableVenueCard({
  venue,
  showClient,
  onEdit,
}: EditableVenueCardProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const { agency } = useMembership();
  return (
    <Card
      label={joinParts(venue.name, venue.address, t('events.venue.edit'))}
      gap={space.xs}
      grow
      onPress={onEdit}
    >
      <Row>
        <Text variant="title" grow>
          {venue.name}
        </Text>
        <Icon name="edit-2" size={16} tone="muted" />
      </Row>
      {venue.address !== '' && <InfoLine icon="map-pin">{venue.address}</InfoLine>}
      {showClient && venue.clientName !== null && (
        <InfoLine icon="briefcase">{venue.clientName}</InfoLine>
      )}
      <InfoLine icon="target">
        {t('events.venue.radius')}: {format.distance(venue.radiusM ?? agency.checkInRadiusM)}
      </InfoLine>
      {venue.timeZone !== agency.timeZone && (
        <InfoLine icon="globe">{venue.timeZone.replace(/_/g, ' ')}</InfoLine>
      )}
      {venue.approximate && (
        <Badge label={t('events.venue.approximateBadge')} tone="amber" icon="alert-triangle" />
      )}
    </Card>
  );
}
