import { countBy, groupBy, partition } from 'es-toolkit';
import type { Topic } from '@netrota/core/api/topics';
import { countQuestions, sumAnswerCounts } from '@netrota/core/domain/net';
import type { ExamSection, TopicCounts } from '@netrota/core/domain/resultValidation';
import type { SubjectCounts } from '@netrota/core/domain/takenSections';
import type { StoredExam } from '../../exams/queries';
import { getNameKey } from '../matching/names';
import { readRecords, type RecordSet } from '../rows/convertRecords';
import type { SourceRecord } from '../rows/identity';
import { parseInteger } from '../rows/numbers';
import { createRowError, InvalidRowError, mergeRowErrors } from '../rows/rowErrors';
import { findCell, type Table } from '../rows/table';
import { createTopicFinder } from './createTopicFinder';
import type { ResultRecord } from './resultRecord';

type TopicRow = SourceRecord & { studentKey: string; counts: TopicCounts };

function readRows(table: Table, exam: StoredExam, ownTopics: Topic[]): Promise<RecordSet<TopicRow>> {
  const findTopic = createTopicFinder(exam, ownTopics);
  return readRecords(table, (row) => {
    const readCount = (field: string): number => {
      const cell = findCell(table, row, field);
      return cell ? parseInteger(cell) : 0;
    };
    const topicCell = findCell(table, row, 'topic');
    if (!topicCell) throw new InvalidRowError('missing_value', { field: 'topic' });
    const topic = findTopic(topicCell.value, findCell(table, row, 'subject')?.value);
    const { studentNumber, email, fullName } = row.identity;
    return {
      studentKey: JSON.stringify([studentNumber, email, getNameKey(fullName ?? '')]),
      counts: {
        ...topic,
        correct: readCount('correct'),
        wrong: readCount('wrong'),
        blank: readCount('blank'),
      },
    };
  });
}

/** The subjects whose topic rows add up to the section's question count. */
function sumCompleteSubjects(topics: TopicCounts[], sections: ExamSection[]): SubjectCounts[] {
  return sections.flatMap(({ subjectId, questionCount }) => {
    const counts = sumAnswerCounts(topics.filter((topic) => topic.subjectId === subjectId));
    return countQuestions(counts) === questionCount ? [{ subjectId, ...counts }] : [];
  });
}

/** Reads the layout with one row per student and topic. A student's record has the line of their first row. */
export async function readTopicRows(
  table: Table,
  exam: StoredExam,
  ownTopics: Topic[],
): Promise<RecordSet<ResultRecord>> {
  const { records: rows, errors } = await readRows(table, exam, ownTopics);
  const getRowKey = ({ studentKey, counts }: TopicRow): string => studentKey + counts.topicId;
  const rowCounts = countBy(rows, getRowKey);
  const [uniqueRows, duplicateRows] = partition(rows, (row) => rowCounts[getRowKey(row)] === 1);

  const records = Object.values(groupBy(uniqueRows, (row) => row.studentKey)).flatMap((studentRows) => {
    const [firstRow] = studentRows;
    if (!firstRow) return [];
    const topics = studentRows.map(({ lineNumber, counts }) => ({ ...counts, lineNumber }));
    const { lineNumber, identity } = firstRow;
    return { lineNumber, identity, topics, subjects: sumCompleteSubjects(topics, exam.sections) };
  });
  const duplicateErrors = duplicateRows.map((row) => createRowError(row, 'duplicate_topic'));
  return { records, errors: mergeRowErrors(errors, duplicateErrors) };
}
