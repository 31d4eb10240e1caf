import { whereabouts } from '@salver/core/rules/checkIn';
import { timeOf } from '@salver/core/rules/punches';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Avatar,
  Card,
  joinParts,
  radius,
  space,
  Stack,
  Tap,
  Text,
  type Ink,
  type Tone,
} from '@/components/ui';
import { useAgo } from '@/hooks/useAgo';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { CallButton } from './CallButton';
import type { LiveEntry } from './liveRoster';
import { useGetPosition } from './PositionsContext';
import { useIsPositionStale } from './useIsPositionStale';

/** The most relevant fact about a worker. Only this line renders again when a position changes. */
function StatusLine({ entry }: { entry: LiveEntry }): ReactNode {
  const t = useText();
  const format = useFormat();
  const formatAge = useAgo();
  const isPositionStale = useIsPositionStale();
  const position = useGetPosition()(entry);
  const { attendance, event } = entry;

  function getStatus(): { text: string; tone: Ink } | undefined {
    if (attendance?.claim === 'pending') return { text: t('live.claimPending'), tone: 'amber' };
    if (entry.noShow && !attendance) return { text: t('live.replaced'), tone: 'muted' };
    if (position) {
      const { side, distanceM } = whereabouts(position, event.venue);
      const isOutside = side === 'outside';
      return {
        text: joinParts(
          isOutside && t('live.away', { distance: format.distance(distanceM) }),
          t('live.seen', { ago: formatAge(position.at) }),
        ),
        tone: isOutside || isPositionStale(position) ? 'amber' : 'muted',
      };
    }
    if (attendance?.status === 'open') {
      return { text: t('attendance.flags.no_location'), tone: 'muted' };
    }
    if (entry.radiusOverridden && !attendance) return { text: t('live.override.on'), tone: 'blue' };
  }

  const status = getStatus();
  if (!status) return null;
  return (
    <Text variant="caption" tone={status.tone} numberOfLines={2}>
      {status.text}
    </Text>
  );
}

interface CrewRowProps {
  entry: LiveEntry;
  tone: Tone;
  selected: boolean;
  onPress(assignmentId: string): void;
}

export const CrewRow = memo(function CrewRow({
  entry,
  tone,
  selected,
  onPress,
}: CrewRowProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const { assignmentId, name, phone, attendance, shift } = entry;
  const { timeZone } = entry.event.venue;

  function formatTimes(): string {
    const inAt = attendance && timeOf(attendance, 'in');
    const outAt = attendance && timeOf(attendance, 'out');
    if (!inAt || attendance.claim === 'rejected') return format.timeRange(shift, timeZone);
    if (outAt) return t('attendance.outAt', { time: format.time(outAt, timeZone) });
    return t('attendance.inAt', { time: format.time(inAt, timeZone) });
  }

  return (
    <Card stripe={tone} selected={selected} label={name} padding={0} gap={0} style={styles.card}>
      <Tap onPress={() => onPress(assignmentId)} style={styles.details}>
        <Avatar name={name} tone={tone} size={40} />
        <Stack gap={0} grow>
          <Text variant="title" numberOfLines={2}>
            {name}
          </Text>
          <Text tone="soft" numberOfLines={2} tabular>
            {joinParts(shift.jobTitle, formatTimes())}
          </Text>
          <StatusLine entry={entry} />
        </Stack>
      </Tap>
      <View style={styles.call}>
        <CallButton name={name} phone={phone} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  call: { paddingRight: space.md },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.inner,
  },
});
