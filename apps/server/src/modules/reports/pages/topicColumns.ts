import type { TopicResult } from '@netrota/core/api/results';

/** A topic, or the heading of a subject. */
export type TopicRow = TopicResult | { subjectId: string };

/** A column starts with a heading, and never ends with one. */
function fillColumn(topics: TopicResult[], maxRowCount: number): [TopicRow[], TopicResult[]] {
  const rows: TopicRow[] = [];
  for (const [index, topic] of topics.entries()) {
    const { subjectId } = topic;
    const newRows = rows.at(-1)?.subjectId === subjectId ? [topic] : [{ subjectId }, topic];
    if (rows.length + newRows.length > maxRowCount) return [rows, topics.slice(index)];
    rows.push(...newRows);
  }
  return [rows, []];
}

/** Returns the two shortest columns that hold `topics`, or two full columns and the topics that did not fit. */
export function fillTopicColumns(
  topics: TopicResult[],
  maxRowCount: number,
): { columns: TopicRow[][]; remainingTopics: TopicResult[] } {
  for (let rowCount = 1; ; rowCount++) {
    const [leftRows, overflowTopics] = fillColumn(topics, rowCount);
    const [rightRows, remainingTopics] = fillColumn(overflowTopics, rowCount);
    if (remainingTopics.length === 0 || rowCount >= maxRowCount) {
      return { columns: [leftRows, rightRows], remainingTopics };
    }
  }
}
