import type { AuditLogEntry, AuditQuery } from '@salver/core/api/routes/audit';
import { CATEGORY_BY_ACTION, type AuditCategory } from '@salver/core/audit';
import { localDate, toInstant } from '@salver/core/rules/time';
import { useState, type ReactNode } from 'react';
import {
  Button,
  ButtonBar,
  Card,
  EmptyState,
  Icon,
  InfoLine,
  joinParts,
  List,
  ReadView,
  Row,
  space,
  Text,
  type Tone,
} from '@/components/ui';
import { useMembership } from '@/contexts/MembershipContext';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';
import { describeEntry } from './describeEntry';

const TONES: Record<AuditCategory, Tone> = {
  timesheets: 'blue',
  shifts: 'amber',
  pay: 'green',
  people: 'violet',
  settings: 'neutral',
};

interface AuditEntryListProps {
  query: AuditQuery;
  onOpenBatch?(batch: { number: number; title: string }): void;
}

export function AuditEntryList({ query, onOpenBatch }: AuditEntryListProps): ReactNode {
  const t = useText();
  // The cursors of the pages after the first, up to the current one.
  const [cursors, setCursors] = useState<number[]>([]);
  const read = useRead(
    'GET /audit-log',
    { query: { ...query, cursor: cursors.at(-1) } },
    { keep: 'never', throttleMs: 5000 },
  );
  return (
    <ReadView read={read}>
      {({ entries, nextCursor }) => (
        <List
          key={cursors.length}
          items={entries}
          keyOf={(entry) => String(entry.number)}
          renderItem={(entry) => <AuditEntryCard entry={entry} onOpenBatch={onOpenBatch} />}
          empty={
            <EmptyState
              icon="list"
              title={t('audit.emptyTitle')}
              message={t('audit.emptyMessage')}
            />
          }
          footer={
            <ButtonBar>
              {cursors.length > 0 && (
                <Button
                  label={t('audit.newer')}
                  variant="secondary"
                  onPress={() => setCursors(cursors.slice(0, -1))}
                />
              )}
              {nextCursor !== null && (
                <Button
                  label={t('audit.older')}
                  variant="secondary"
                  onPress={() => setCursors([...cursors, nextCursor])}
                />
              )}
            </ButtonBar>
          }
        />
      )}
    </ReadView>
  );
}

function AuditEntryCard({
  entry,
  onOpenBatch,
}: { entry: AuditLogEntry } & Pick<AuditEntryListProps, 'onOpenBatch'>): ReactNode {
  const t = useText();
  const format = useFormat();
  const { currency, timeZone } = useMembership().agency;
  const { sentence, details } = describeEntry(entry, { t, format, currency });
  const category = CATEGORY_BY_ACTION[entry.action];
  const isBatch = entry.batchSize > 1;
  const date = format.date(localDate(toInstant(entry.at), timeZone));
  return (
    <Card
      stripe={TONES[category]}
      gap={space.xs}
      onPress={isBatch ? () => onOpenBatch?.({ number: entry.number, title: sentence }) : undefined}
    >
      <Row>
        <Text variant="label" weight="600" grow>
          {sentence}
        </Text>
        {isBatch && <Icon name="chevron-right" tone="muted" />}
      </Row>
      {details.map((detail) => (
        <Text key={detail} tone="soft">
          {detail}
        </Text>
      ))}
      {entry.reason !== '' && <InfoLine icon="message-square">{entry.reason}</InfoLine>}
      <Text variant="caption" tone="muted" tabular>
        {joinParts(
          `${date}, ${format.time(entry.at, timeZone)}`,
          t(`audit.categories.${category}`),
        )}
      </Text>
    </Card>
  );
}
