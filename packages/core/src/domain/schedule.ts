export const WEEKDAY_COUNT = 7;
export const MAX_LESSON_HOUR = 10;
