export const EVENT_STATUSES = ['draft', 'published', 'closed'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

/** `upcoming` holds published events and drafts that are not over; `past` those that are. */
export const EVENT_LISTS = ['upcoming', 'draft', 'past', 'closed', 'all'] as const;
export type EventList = (typeof EVENT_LISTS)[number];

/** The most events, or shifts of one event, that one list holds. */
export const LONGEST_LIST = 1000;
