import { getNextDirection, isCheckedIn } from '@salver/core/rules/punchOptions';
import { useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { VenueMap } from '@/components/map';
import { ChipGroup, joinParts, makeStyles, radius, space, useLayout } from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import type { BookedShift } from '@/hooks/useBookings';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import { useToday } from '@/hooks/useToday';
import { AttendanceSummary } from './AttendanceSummary';
import { BookedShiftRow } from './BookedShiftRow';
import { DistanceBar } from './DistanceBar';
import { PunchButtons } from './PunchButtons';
import { TrackingStatus } from './TrackingStatus';
import { useLivePosition } from './useLivePosition';

interface CheckInViewProps {
  entry: BookedShift;
  roster: readonly BookedShift[];
  onSelect(assignmentId: string): void;
}

/** The venue's map, and a panel with the selected shift and its check-in or check-out button. */
export function CheckInView({ entry, roster, onSelect }: CheckInViewProps): ReactNode {
  const styles = useStyles();
  const t = useText();
  const format = useFormat();
  const { tracking } = useMembership().agency;
  const today = useToday();
  const now = useNow();
  const isStacked = useLayout() !== 'wide';
  const needsPosition =
    getNextDirection(entry, now) === 'in' || (tracking === 'continuous' && isCheckedIn(entry, now));
  const livePosition = useLivePosition(needsPosition);

  // The punch button is last, and must stay visible if large text or a banner overflows the panel.
  const scrollRef = useRef<ScrollView>(null);
  const scrollToButton = (): void => scrollRef.current?.scrollToEnd({ animated: false });

  const options = roster
    .filter((other) => other === entry || getNextDirection(other, now))
    .map(({ assignmentId, shift }) => ({
      value: assignmentId,
      label: joinParts(
        shift.date === today
          ? format.time(shift.startsAt, shift.timeZone)
          : format.date(shift.date, 'weekday'),
        shift.jobTitle,
      ),
    }));

  return (
    <View style={isStacked ? styles.stacked : styles.sideBySide}>
      <View style={isStacked ? styles.map : [styles.map, styles.card]}>
        <VenueMap
          label={t('attendance.map', { venue: entry.venue.name })}
          venue={entry.venue}
          ownPosition={livePosition.fix}
          inset={{ bottom: isStacked ? radius.sheet : 0 }}
        />
      </View>
      <View style={isStacked ? styles.bottomPanel : [styles.sidePanel, styles.card]}>
        {needsPosition && <DistanceBar entry={entry} fix={livePosition.fix} />}
        <ScrollView
          ref={scrollRef}
          onLayout={scrollToButton}
          onContentSizeChange={scrollToButton}
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {options.length > 1 && (
            <ChipGroup
              label={t('attendance.shift')}
              hideLabel
              scroll
              options={options}
              value={entry.assignmentId}
              onChange={onSelect}
            />
          )}
          <BookedShiftRow entry={entry} />
          <AttendanceSummary entry={entry} />
          <PunchButtons
            key={entry.assignmentId}
            entry={entry}
            roster={roster}
            livePosition={livePosition}
            large
          />
          <TrackingStatus />
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stacked: { flex: 1 },
  sideBySide: {
    flex: 1,
    flexDirection: 'row',
    gap: space.gutter,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
  },
  map: { flex: 1, minHeight: 96, borderTopWidth: 1, borderColor: colors.hairline },
  card: {
    overflow: 'hidden',
    borderRadius: radius.dialog,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  bottomPanel: {
    flexShrink: 1,
    overflow: 'hidden',
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  sidePanel: {
    width: 380,
    alignSelf: 'flex-start',
    maxHeight: '100%',
    backgroundColor: colors.card,
  },
  scroller: { flexGrow: 0 },
  content: { gap: space.md, paddingVertical: space.lg, paddingHorizontal: space.gutter },
}));
