export const DAILY_QUESTION_LIMIT = 30;
export const MAX_QUESTION_LENGTH = 1000;
export const WEAK_TOPIC_COUNT = 5;

/** How long the app waits for an answer. */
export const REPLY_TIMEOUT_MS = 30_000;
/** Shorter than the app's timeout, so that the server counts no reply that the app has given up on. */
export const MODEL_TIMEOUT_MS = 25_000;

/** Counts code points, so that an emoji or a mathematical letter is one character. */
export function getQuestionLength(text: string): number {
  return Array.from(text.trim()).length;
}
