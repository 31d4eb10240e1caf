import type { Offer } from '@salver/core/api/routes/offers';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Card,
  Divider,
  Icon,
  InfoLine,
  radius,
  Row,
  space,
  Stack,
  Tap,
  Text,
  joinParts,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNavigate } from '@/hooks/useNavigate';
import { useText } from '@/hooks/useText';
import { OfferActions } from './OfferActions';
import { PayLine, SeriesLine } from './OfferTerms';
import { useShiftFormat } from './useShiftFormat';

/** An offer or open shift in the Offers list, with its pay and actions. */
export function OfferCard({ offer }: { offer: Offer }): ReactNode {
  const t = useText();
  const format = useFormat();
  const navigate = useNavigate();
  const { formatTitle, formatTimes, formatDuration } = useShiftFormat();
  const { shift, distanceM, expiresAt } = offer;
  const tone = expiresAt ? 'violet' : 'amber';
  return (
    <Card stripe={tone} label={formatTitle(shift)} grow>
      <Tap onPress={() => navigate('Shift', { shiftId: shift.id })} style={styles.summary}>
        <Row align="flex-start">
          <Stack gap={0} grow>
            <Text variant="section">{shift.jobTitle}</Text>
            <Text tone="muted">{shift.eventName}</Text>
          </Stack>
          <Badge label={t(expiresAt ? 'shifts.offer' : 'shifts.openShift')} tone={tone} />
          <Icon name="chevron-right" tone="muted" />
        </Row>
        <InfoLine icon="calendar">{format.date(shift.date, 'long')}</InfoLine>
        <InfoLine icon="clock">{joinParts(formatTimes(shift), formatDuration(shift))}</InfoLine>
        <InfoLine icon="map-pin">
          {joinParts(
            shift.venueName,
            distanceM !== null && t('shifts.fromHome', { distance: format.distance(distanceM) }),
          )}
        </InfoLine>
      </Tap>
      <SeriesLine dates={offer.dates} />
      <Divider />
      <PayLine pay={offer.pay} shiftCount={offer.dates.length} />
      <OfferActions key={shift.id} offer={offer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    gap: space.sm,
    margin: -space.sm,
    padding: space.sm,
    borderRadius: radius.inner,
  },
});
