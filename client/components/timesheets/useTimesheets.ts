import type {
  TimesheetFilter,
  TimesheetPage,
  TimesheetTotals,
} from '@salver/core/api/routes/timesheets';
import type { LocalDate } from '@salver/core/rules/time';
import {
  getDefaultRange,
  MAX_TIMESHEET_ROWS,
  ROW_ISSUES,
  ROW_STATES,
  TIMESHEET_PAGE_SIZE,
  type RowState,
} from '@salver/core/rules/timesheets';
import { readDate } from '@salver/core/rules/typedInput';
import { useEffect, useState } from 'react';
import { useDebounced } from '@/hooks/useDebounced';
import { useParams, useSetParams } from '@/hooks/useParams';
import { useRead, type Read } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';

const RELOAD_THROTTLE_MS = 500;

interface Timesheets {
  filter: TimesheetFilter;
  state: RowState | undefined;
  /** Changes whenever `filter` or `state` does. */
  filterKey: string;
  /** The totals cover every row that matches `filter`, regardless of `state`. */
  read: Read<TimesheetPage & TimesheetTotals>;
  loadMore(): void;
}

function parseDateParam(param = ''): LocalDate | undefined {
  const reading = readDate(param, 'ymd');
  return reading && 'value' in reading ? reading.value : undefined;
}

/** Stores the default range in the URL, so that approving the oldest rows does not move it. */
function useDefaultRange(isNeeded: boolean): void {
  const setParams = useSetParams();
  const today = useToday();
  const { data, reload } = useRead(
    'GET /timesheets/pending',
    {},
    { throttleMs: RELOAD_THROTTLE_MS },
  );
  const oldestDate = data?.oldestDate ?? today;
  // The menu badge shares this read and reloads it rarely, so the cached value may be stale.
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    void reload().then(() => setIsLoaded(true));
  }, [reload]);
  useEffect(() => {
    if (isNeeded && isLoaded) setParams({ ...getDefaultRange(oldestDate, today) });
  }, [isNeeded, isLoaded, oldestDate, today, setParams]);
}

/** Has data only once both reads do, so that late totals do not push the rows down. */
function mergeReads(page: Read<TimesheetPage>, totals: Read<TimesheetTotals>): Timesheets['read'] {
  return {
    data: page.data && totals.data && { ...page.data, ...totals.data },
    readAt: page.readAt,
    refusal: page.refusal ?? totals.refusal,
    fetching: page.fetching || totals.fetching,
    async reload() {
      await Promise.all([page.reload(), totals.reload()]);
    },
  };
}

/** Reads the rows for the filter in the Timesheets screen's URL. */
export function useTimesheets(search: string): Timesheets {
  const params = useParams('Timesheets');
  const { shiftId, eventId, jobTitleId } = params;
  const from = parseDateParam(params.from);
  const to = parseDateParam(params.to);
  const hasScope = Boolean(shiftId ?? (from && to));
  useDefaultRange(!hasScope);

  const state = ROW_STATES.find((candidate) => candidate === params.state);
  const filter: TimesheetFilter = {
    ...(shiftId ? { shiftId } : { from, to, eventId, jobTitleId }),
    issue: ROW_ISSUES.find((candidate) => candidate === params.issue),
    search: useDebounced(search.trim()) || undefined,
  };
  const filterKey = JSON.stringify([filter, state]);
  const [paging, setPaging] = useState({ filterKey, limit: TIMESHEET_PAGE_SIZE });
  const limit = paging.filterKey === filterKey ? paging.limit : TIMESHEET_PAGE_SIZE;
  const readOptions = { skip: !hasScope, holdPrevious: true, throttleMs: RELOAD_THROTTLE_MS };
  const keep = filter.search ? 'never' : 'recent';
  const pageRead = useRead(
    'GET /timesheets',
    { query: { ...filter, state, limit } },
    { ...readOptions, keep: limit === TIMESHEET_PAGE_SIZE ? keep : 'never' },
  );
  const totalsRead = useRead('GET /timesheets/totals', { query: filter }, { ...readOptions, keep });

  function loadMore(): void {
    const isPageFull = pageRead.data?.rows.length === limit;
    if (pageRead.fetching || pageRead.refusal || !isPageFull) return;
    setPaging({ filterKey, limit: Math.min(2 * limit, MAX_TIMESHEET_ROWS) });
  }
  return { filter, state, filterKey, read: mergeReads(pageRead, totalsRead), loadMore };
}
