/** A list is read from its first item. Scrolling raises its `limit` by `step`, up to `max`. */
export const LIST_LIMIT = { step: 50, max: 2000 } as const;
