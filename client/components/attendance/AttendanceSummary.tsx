import { recordAt, timeOf } from '@salver/core/rules/punches';
import type { RosterEntry } from '@salver/core/rules/roster';
import { MINUTE } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { Badge, InfoLine, joinParts, Row, space, Stack } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';

const DISPLAYED_FLAGS = ['no_location', 'clock_skew', 'conflict'] as const;

/** The recorded times of an attendance, with its flags and the state of its claim. */
export function AttendanceSummary({ entry }: { entry: RosterEntry }): ReactNode {
  const t = useText();
  const format = useFormat();
  const now = useNow(MINUTE);
  if (!entry.attendance) return null;

  const record = recordAt(entry.attendance, entry.booking, now);
  const { timeZone } = entry.booking.venue;
  const inAt = timeOf(record, 'in');
  const isCheckOutMissing = record.outAutomatic && !record.corrected && record.status === 'closed';
  const outAt = isCheckOutMissing ? null : timeOf(record, 'out');
  return (
    <Stack gap={space.xs}>
      <Row wrap>
        <InfoLine icon="check-circle">
          {joinParts(
            inAt && t('attendance.inAt', { time: format.time(inAt, timeZone) }),
            outAt && t('attendance.outAt', { time: format.time(outAt, timeZone) }),
          )}
        </InfoLine>
        {record.late && <Badge label={t('live.presence.late')} tone="amber" />}
        {record.offlineRecorded && <Badge label={t('attendance.recordedOffline')} />}
        {DISPLAYED_FLAGS.filter((flag) => record.flags.includes(flag)).map((flag) => (
          <Badge key={flag} label={t(`attendance.flags.${flag}`)} tone="amber" />
        ))}
      </Row>
      {isCheckOutMissing && (
        <InfoLine icon="alert-triangle" tone="amber">
          {t('attendance.checkOutMissing')}
        </InfoLine>
      )}
      {record.claim === 'pending' && (
        <InfoLine icon="flag" tone="amber">
          {t('attendance.claimPending')}
        </InfoLine>
      )}
      {record.claim === 'rejected' && (
        <InfoLine icon="x-circle" tone="red">
          {t('attendance.claimRejected')}
        </InfoLine>
      )}
    </Stack>
  );
}
