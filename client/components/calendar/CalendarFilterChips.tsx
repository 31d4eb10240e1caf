import type { CalendarShift } from '@salver/core/rules/calendar';
import type { CalendarFilters } from '@salver/core/rules/calendarView';
import { useMemo, type ReactNode } from 'react';
import { Chip, ChipRow, FilterChip, joinParts, type Option } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

interface CalendarFilterChipsProps {
  /** All loaded shifts, unfiltered. The options come from them, so the filters work offline. */
  shifts: CalendarShift[];
  filters: CalendarFilters;
  onChange(filters: CalendarFilters): void;
}

const CLIENTS_THROTTLE_MS = 30_000;

export const countActiveFilters = (filters: CalendarFilters): number =>
  Object.values(filters).filter(Boolean).length;

/** Keeps the first option of each value, and sorts by label. */
function toDistinctOptions(options: Option[]): Option[] {
  const optionsByValue = new Map<string, Option>();
  for (const option of options) {
    if (!optionsByValue.has(option.value)) optionsByValue.set(option.value, option);
  }
  return [...optionsByValue.values()].sort((a, b) => a.label.localeCompare(b.label));
}

export function CalendarFilterChips({
  shifts,
  filters,
  onChange,
}: CalendarFilterChipsProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const clients = useRead('GET /clients', {}, { throttleMs: CLIENTS_THROTTLE_MS }).data?.clients;
  const options = useMemo(
    () => ({
      events: toDistinctOptions(
        shifts.map((shift) => ({
          value: shift.eventId,
          label: shift.eventName,
          hint: joinParts(format.date(shift.date, 'dayMonth'), shift.venueName),
        })),
      ),
      venues: toDistinctOptions(
        shifts.map((shift) => ({ value: shift.venueId, label: shift.venueName })),
      ),
      jobTitles: toDistinctOptions(
        shifts.map((shift) => ({ value: shift.jobTitleId, label: shift.jobTitle })),
      ),
    }),
    [shifts, format],
  );
  return (
    <ChipRow scroll role="group" aria-label={t('calendar.filters')}>
      <Chip
        label={t('calendar.needsPeople')}
        icon="user-plus"
        selected={Boolean(filters.understaffedOnly)}
        onPress={() => onChange({ ...filters, understaffedOnly: !filters.understaffedOnly })}
      />
      <FilterChip
        label={t('common.event')}
        options={options.events}
        value={filters.eventId}
        onChange={(eventId) => onChange({ ...filters, eventId })}
      />
      <FilterChip
        label={t('common.client')}
        options={(clients ?? []).map(({ id, name }) => ({ value: id, label: name }))}
        value={filters.clientId}
        onChange={(clientId) => onChange({ ...filters, clientId })}
      />
      <FilterChip
        label={t('common.venue')}
        options={options.venues}
        value={filters.venueId}
        onChange={(venueId) => onChange({ ...filters, venueId })}
      />
      <FilterChip
        label={t('common.jobTitle')}
        options={options.jobTitles}
        value={filters.jobTitleId}
        onChange={(jobTitleId) => onChange({ ...filters, jobTitleId })}
      />
      <Chip
        label={t('calendar.showCancelled')}
        selected={Boolean(filters.includeCancelled)}
        onPress={() => onChange({ ...filters, includeCancelled: !filters.includeCancelled })}
      />
      {countActiveFilters(filters) > 0 && (
        <Chip label={t('calendar.clearFilters')} icon="x" onPress={() => onChange({})} />
      )}
    </ChipRow>
  );
}
