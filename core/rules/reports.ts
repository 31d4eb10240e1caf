export const REPORT_GROUPINGS = ['event', 'client', 'worker', 'jobTitle'] as const;
export type ReportGrouping = (typeof REPORT_GROUPINGS)[number];

/** The longest date range of a report, a client statement or the dashboard. */
export const MAX_REPORT_DAYS = 366;
