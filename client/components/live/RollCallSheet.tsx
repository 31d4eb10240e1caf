import type { LiveEvent } from '@salver/core/api/routes/live';
import { groupBy } from '@salver/core/collections';
import { DIRECTIONS, type Direction } from '@salver/core/rules/punches';
import { canIncludeInRollCall, getNextDirection } from '@salver/core/rules/punchOptions';
import { matchesSearch } from '@salver/core/search';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Checkbox,
  Divider,
  EmptyState,
  joinParts,
  List,
  SearchField,
  Segments,
  Sheet,
  space,
  Stack,
  SwitchRow,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useText } from '@/hooks/useText';
import type { LiveEntry } from './liveRoster';
import { useRollCall } from './useRollCall';

/** A worker can be checked in to one shift at a time, so "Select all" takes their earliest. */
const getFirstEntryPerMember = (entries: readonly LiveEntry[]): LiveEntry[] =>
  [...groupBy(entries, ({ memberId }) => memberId).values()].flatMap((group) => group.slice(0, 1));

interface RollCallSheetProps {
  event: LiveEvent;
  /** The entries of all of the day's events. */
  roster: readonly LiveEntry[];
  onClose(): void;
}

export function RollCallSheet({ event, roster, onClose }: RollCallSheetProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const now = useNow();
  const rollCall = useRollCall(roster, onClose);
  const crew = roster.filter((entry) => entry.event.id === event.id);
  const nextDirections = crew.map((entry) => getNextDirection(entry, now));
  const [direction, setDirection] = useState<Direction>(
    nextDirections.includes('out') && !nextDirections.includes('in') ? 'out' : 'in',
  );
  const [scheduled, setScheduled] = useState(false);
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());

  const mode = { direction, scheduled };
  const candidates = crew.filter((entry) => canIncludeInRollCall(entry, mode, now));
  const matches = candidates.filter(({ name, shift }) =>
    matchesSearch(`${name} ${shift.jobTitle}`, search),
  );
  const isSelected = ({ assignmentId }: LiveEntry): boolean => selectedIds.has(assignmentId);
  const selection = candidates.filter(isSelected);
  const selectable = getFirstEntryPerMember(matches);

  function setSelected(entries: LiveEntry[], selected: boolean): void {
    const nextIds = new Set(selectedIds);
    for (const { assignmentId } of entries) {
      if (selected) nextIds.add(assignmentId);
      else nextIds.delete(assignmentId);
    }
    setSelectedIds(nextIds);
  }

  function changeDirection(nextDirection: Direction): void {
    setDirection(nextDirection);
    setSelectedIds(new Set());
  }

  const count = selection.length;
  return (
    <Sheet
      fill
      title={t('live.rollCall.title')}
      subtitle={event.name}
      dirty={count > 0}
      onClose={onClose}
      toolbar={
        <>
          <Segments
            label={t('live.rollCall.title')}
            options={DIRECTIONS.map((value) => ({ value, label: t(`live.rollCall.${value}`) }))}
            value={direction}
            onChange={changeDirection}
          />
          <SearchField label={t('live.search')} value={search} onChange={setSearch} />
        </>
      }
      footer={
        <Button
          label={
            count > 0
              ? t(`live.rollCall.submit.${direction}`, { count })
              : t('live.rollCall.choose')
          }
          disabled={count === 0}
          busy={rollCall.busy}
          onPress={() => rollCall.run(selection, mode)}
        />
      }
    >
      <List
        items={matches}
        gap={0}
        keyOf={({ assignmentId }) => assignmentId}
        header={
          <Stack gap={space.xs}>
            <SwitchRow
              label={t(`live.rollCall.scheduled.${direction}`)}
              hint={t('live.rollCall.scheduledHint', {
                time: format.time(now, event.venue.timeZone),
              })}
              value={scheduled}
              onChange={setScheduled}
            />
            <Divider />
            {matches.length > 1 && (
              <Checkbox
                label={t('common.selectAll')}
                value={selectable.every(isSelected)}
                onChange={(selected) => setSelected(selected ? selectable : matches, selected)}
              />
            )}
          </Stack>
        }
        renderItem={(entry) => (
          <Checkbox
            label={entry.name}
            hint={joinParts(
              entry.shift.jobTitle,
              format.timeRange(entry.shift, event.venue.timeZone),
            )}
            value={isSelected(entry)}
            onChange={(selected) => setSelected([entry], selected)}
          />
        )}
        empty={
          <EmptyState
            icon="users"
            title={search ? t('common.noMatches') : t(`live.rollCall.empty.${direction}`)}
          />
        }
      />
    </Sheet>
  );
}
