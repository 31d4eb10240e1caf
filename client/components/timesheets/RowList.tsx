import type { TimesheetRow } from '@salver/core/api/routes/timesheets';
import type { ReactNode } from 'react';
import { PersonCell } from '@/components/payroll/PersonCell';
import {
  Checkbox,
  List,
  Stack,
  Table,
  Text,
  joinParts,
  toggled,
  useLayout,
  type Column,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { useZoneNote } from '@/hooks/useZoneNote';
import { RowBadges } from './RowBadges';
import { RowCard } from './RowCard';
import { useRowText } from './useRowText';

interface RowListProps {
  rows: readonly TimesheetRow[];
  /** The selected assignment ids. Omit it for a read-only list. */
  selection?: { keys: readonly string[]; onChange(keys: string[]): void };
  onRowPress(row: TimesheetRow): void;
  header: ReactNode;
  footer: ReactNode;
  empty: ReactNode;
  onEndReached(): void;
}

const getKey = (row: TimesheetRow): string => row.assignmentId;

const canSelect = (row: TimesheetRow): boolean =>
  !row.locked && row.outAt !== null && row.claim !== 'rejected';

/** A table on wide screens, and cards otherwise. */
export function RowList({ rows, selection, onRowPress, ...listProps }: RowListProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const { formatHours } = useRowText();
  const columns = useRowColumns();
  const isWide = useLayout() === 'wide';
  const getCheckboxLabel = (row: TimesheetRow): string =>
    t('timesheets.selectRow', { name: row.memberName, date: format.date(row.date, 'weekday') });

  if (isWide) {
    return (
      <Table
        {...listProps}
        label={t('timesheets.title')}
        items={rows}
        keyOf={getKey}
        columns={columns}
        onRowPress={onRowPress}
        selection={selection && { ...selection, labelOf: getCheckboxLabel, canSelect }}
      />
    );
  }

  function renderCheckbox(row: TimesheetRow): ReactNode {
    if (!selection || !canSelect(row)) return null;
    return (
      <Checkbox
        label={getCheckboxLabel(row)}
        hideLabel
        value={selection.keys.includes(row.assignmentId)}
        onChange={() => selection.onChange(toggled(selection.keys, row.assignmentId))}
      />
    );
  }

  const selectableKeys = rows.filter(canSelect).map(getKey);
  return (
    <List
      {...listProps}
      header={
        <>
          {listProps.header}
          {selection && selectableKeys.length > 1 && (
            <Checkbox
              label={t('common.selectAll')}
              value={selection.keys.length === selectableKeys.length}
              onChange={(isChecked) => selection.onChange(isChecked ? selectableKeys : [])}
            />
          )}
        </>
      }
      items={rows}
      keyOf={getKey}
      columns={{ tablet: 2 }}
      renderItem={(row) => (
        <RowCard
          row={row}
          title={row.memberName}
          description={joinParts(row.jobTitle, row.eventName)}
          figure={formatHours(row)}
          checkbox={renderCheckbox(row)}
          onPress={() => onRowPress(row)}
        />
      )}
    />
  );
}

function TwoLineCell({ text, caption }: { text: string; caption: string }): ReactNode {
  return (
    <Stack gap={0}>
      <Text numberOfLines={2} tabular>
        {text}
      </Text>
      {caption ? (
        <Text variant="caption" tone="muted" numberOfLines={2} tabular>
          {caption}
        </Text>
      ) : null}
    </Stack>
  );
}

function useRowColumns(): Column<TimesheetRow>[] {
  const t = useText();
  const format = useFormat();
  const getZoneNote = useZoneNote();
  const { formatTimes, formatHours } = useRowText();
  return [
    {
      title: t('common.roles.worker'),
      flex: 5,
      render: (row) => <PersonCell name={row.memberName} />,
    },
    {
      title: t('common.event'),
      flex: 5,
      render: (row) => <TwoLineCell text={row.eventName} caption={row.jobTitle} />,
    },
    {
      title: t('timesheets.scheduled'),
      flex: 4,
      render: (row) => (
        <TwoLineCell
          text={format.date(row.date, 'weekday')}
          caption={joinParts(
            format.timeRange(row, row.timeZone),
            getZoneNote(row.timeZone, row.startsAt),
          )}
        />
      ),
    },
    {
      title: t('timesheets.worked'),
      flex: 4,
      render: (row) => (
        <TwoLineCell
          text={formatTimes({ ...row, breakMin: 0 })}
          caption={
            row.inAt && row.breakMin > 0 ? t('timesheets.breakOf', { minutes: row.breakMin }) : ''
          }
        />
      ),
    },
    { title: t('common.hours'), width: 72, align: 'right', render: formatHours },
    { title: t('common.status'), flex: 6, render: (row) => <RowBadges row={row} /> },
  ];
}
