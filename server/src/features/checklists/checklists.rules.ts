/** At 4 bytes a character, the longest key still fits a row of a PostgreSQL index. */
export const CHECKBOX_LIMITS = { itemKey: { max: 500 } } as const;

export const MAX_CHECKBOX_STATE_COUNT = 20_000;

/** A phone keeps every state and refreshes them together. */
export const MAX_CHECKBOX_PAGE_SIZE = 1000;
