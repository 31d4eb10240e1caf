import { LONGEST_LIST } from '@salver/core/rules/eventStatus';
import type { DateRange } from '@salver/core/rules/time';
import type { ReactNode } from 'react';
import { FilterChip } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useText } from '@/hooks/useText';

interface EventFilterProps {
  value: string | undefined;
  onChange(eventId: string | undefined): void;
  /** Offers only the events of these dates, besides the one that is chosen. */
  range?: DateRange;
}

const SELDOM = { throttleMs: 30_000, holdPrevious: true };

export function EventFilter({ value, onChange, range }: EventFilterProps): ReactNode {
  const t = useText();
  const format = useFormat();
  const query = { from: range?.from, to: range?.to, limit: LONGEST_LIST };
  const listed = useRead('GET /events', { query }, SELDOM).data?.events;
  const skip = !value || !listed || listed.some(({ id }) => id === value);
  const params = { eventId: value ?? '' };
  const chosen = useRead('GET /events/:eventId', { params }, { ...SELDOM, skip }).data;
  const options = [...(chosen ? [chosen] : []), ...(listed ?? [])].map((event) => ({
    value: event.id,
    label: event.name,
    hint: `${format.dateRange({ from: event.startDate, to: event.endDate })} · ${event.venueName}`,
  }));
  return <FilterChip label={t('common.event')} icon="star" {...{ options, value, onChange }} />;
}
