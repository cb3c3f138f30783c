export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 300;
export const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
/** Longer than any valid value, so a truncated cell still fails its validation. */
export const MAX_CELL_LENGTH = 300;
