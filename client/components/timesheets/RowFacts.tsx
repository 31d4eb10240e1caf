import type { RowChange, RowDetail } from '@salver/core/api/routes/timesheets';
import { distanceM } from '@salver/core/rules/geo';
import type { ReactNode } from 'react';
import {
  Banner,
  Card,
  KeyValue,
  Section,
  Stack,
  StatStrip,
  Text,
  joinParts,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { RowBadges } from './RowBadges';
import { useRowText } from './useRowText';

/** The read-only detail of a row, shared by the organiser's and the worker's sheets. */
export function RowFacts({ row, children }: { row: RowDetail; children: ReactNode }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { formatTime, formatTimes, formatHours } = useRowText();
  const formatSpan = (inAt: string | null, outAt: string | null): string =>
    formatTimes({ ...row, inAt, outAt, breakMin: 0 });
  const differsFromRecorded = row.inAt !== row.checkInAt || row.outAt !== row.checkOutAt;
  const hasAnsweredQuery = Boolean(row.queryText) && !row.issues.includes('queried');

  return (
    <>
      <RowBadges row={row} />
      <StatStrip
        stats={[
          { label: t('timesheets.checkIn'), value: formatTime(row.inAt, row) },
          { label: t('timesheets.checkOut'), value: formatTime(row.outAt, row) },
          { label: t('timesheets.paidHours'), value: formatHours(row), tone: 'primary' },
        ]}
      />
      {children}
      <Card>
        <KeyValue label={t('timesheets.scheduled')} value={formatSpan(row.startsAt, row.endsAt)} />
        {differsFromRecorded && (
          <KeyValue
            label={t('timesheets.recorded')}
            value={formatSpan(row.checkInAt, row.checkOutAt)}
          />
        )}
        {row.breakMin > 0 && (
          <KeyValue
            label={t('timesheets.break')}
            value={t('timesheets.minutes', { minutes: row.breakMin })}
          />
        )}
        {row.extraPunches.map(({ kind, at }, index) => (
          <KeyValue
            key={index}
            label={t(`timesheets.extraPunch.${kind}`)}
            value={formatTime(at, row)}
          />
        ))}
        <KeyValue label={t('common.venue')} value={row.venue.name} />
        {row.checkInPosition && (
          <KeyValue
            label={t('timesheets.distance')}
            value={format.distance(distanceM(row.checkInPosition, row.venue))}
          />
        )}
      </Card>
      {hasAnsweredQuery && (
        <Banner
          tone="neutral"
          icon="message-circle"
          title={t('timesheets.query.asked', { text: row.queryText ?? '' })}
          message={
            row.queryAnswer
              ? t('timesheets.query.answered', { text: row.queryAnswer })
              : t('timesheets.actions.query_answered')
          }
        />
      )}
      {row.changes.length > 0 && (
        <Section title={t('timesheets.changes')}>
          {row.changes.map((change, index) => (
            <ChangeItem key={index} change={change} row={row} />
          ))}
        </Section>
      )}
    </>
  );
}

function ChangeItem({ change, row }: { change: RowChange; row: RowDetail }): ReactNode {
  const t = useText();
  const format = useFormat();
  const { formatTimes } = useRowText();
  const { inAt, outAt = null, breakMin = 0 } = change;
  return (
    <Stack gap={2}>
      <Text variant="label" tabular>
        {joinParts(
          t(`timesheets.actions.${change.action}`),
          inAt && formatTimes({ ...row, inAt, outAt, breakMin }),
        )}
      </Text>
      {change.reason ? <Text tone="soft">{change.reason}</Text> : null}
      <Text variant="caption" tone="muted">
        {joinParts(change.actorName, format.dateTime(change.at, row.timeZone))}
      </Text>
    </Stack>
  );
}
