export const REPORT_GROUPINGS = ['event', 'client', 'worker', 'jobTitle'] as const;
export type ReportGrouping = (typeof REPORT_GROUPINGS)[number];

/** The longest date range of a report, a client statement or the dashboard. */
export const MAX_REPORT_DAYS = 366;
export const REPORT_PAGE_SIZE = 100;
export const MAX_REPORT_ROWS = 100_000;
