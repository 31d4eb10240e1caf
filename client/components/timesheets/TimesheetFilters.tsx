import type { TimesheetFilter, TimesheetTotals } from '@salver/core/api/routes/timesheets';
import { sumOf } from '@salver/core/collections';
import { ROW_ISSUES, ROW_STATES, type RowState } from '@salver/core/rules/timesheets';
import type { ReactNode } from 'react';
import { EventFilter } from '@/components/events/EventFilter';
import { Chip, ChipGroup, ChipRow, DateRangeChip, FilterChip } from '@/components/ui';
import { useSetParams } from '@/hooks/useParams';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

/** The date, event, job title and issue filters, which are stored in the URL. */
export function ScopeFilters({ filter }: { filter: TimesheetFilter }): ReactNode {
  const t = useText();
  const setParams = useSetParams();
  const jobTitles = useRead('GET /job-titles', {}, { throttleMs: 30_000 }).data?.jobTitles ?? [];
  const range = filter.from && filter.to ? { from: filter.from, to: filter.to } : undefined;
  return (
    <ChipRow scroll>
      {filter.shiftId ? (
        <Chip
          label={t('timesheets.thisShift')}
          trailingIcon="x"
          selected
          onPress={() => setParams({ shiftId: undefined })}
        />
      ) : (
        <>
          <DateRangeChip
            label={t('common.dates')}
            value={range}
            onChange={({ from, to }) => setParams({ from, to })}
          />
          <EventFilter
            range={range}
            value={filter.eventId}
            onChange={(eventId) => setParams({ eventId })}
          />
          <FilterChip
            label={t('common.jobTitle')}
            icon="briefcase"
            options={jobTitles.map(({ id, name }) => ({ value: id, label: name }))}
            value={filter.jobTitleId}
            onChange={(jobTitleId) => setParams({ jobTitleId })}
          />
        </>
      )}
      <FilterChip
        label={t('timesheets.flag')}
        icon="flag"
        options={ROW_ISSUES.map((value) => ({ value, label: t(`timesheets.issues.${value}`) }))}
        value={filter.issue}
        onChange={(issue) => setParams({ issue })}
      />
    </ChipRow>
  );
}

interface StateFilterProps {
  state: RowState | undefined;
  counts: TimesheetTotals['counts'];
}

export function StateFilter({ state, counts }: StateFilterProps): ReactNode {
  const t = useText();
  const setParams = useSetParams();
  const stateOptions = ROW_STATES.filter((value) => counts[value] > 0 || value === state).map(
    (value) => ({ value, label: t(`timesheets.stateFilters.${value}`), count: counts[value] }),
  );
  const totalCount = sumOf(stateOptions, ({ count }) => count);
  return (
    <ChipGroup<RowState | 'all'>
      label={t('common.status')}
      hideLabel
      scroll
      options={[{ value: 'all', label: t('common.all'), count: totalCount }, ...stateOptions]}
      value={state ?? 'all'}
      onChange={(value) => setParams({ state: value === 'all' ? undefined : value })}
    />
  );
}
