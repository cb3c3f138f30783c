import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { groupBy } from 'es-toolkit';
import type { NetSeries, SubjectProgress, TopicProgress } from '@netrota/core/api/results';
import { sortBySubject } from '@netrota/core/domain/curriculum';
import { sumAnswerCounts, type AnswerCounts } from '@netrota/core/domain/net';
import type { Database } from '../../db/pools';
import { topics } from '../../db/schema/curriculum';
import { examResults, resultSubjects, resultTopics } from '../../db/schema/results';
import { createNetSeries } from '../results/progressReport';
import { isSelectedResult, selectExamIndex, type ResultSelection } from './resultSelection';

interface ExamAverage {
  examIndex: number;
  net: number;
  questionCount: number;
}

function selectAverageNet(net: AnyPgColumn): SQL<number> {
  return sql`round(avg(${net}), 2)`.mapWith(Number);
}

function selectCountSums(
  table: Record<keyof AnswerCounts, AnyPgColumn>,
): Record<keyof AnswerCounts, SQL<number>> {
  return {
    correct: sql`sum(${table.correct})`.mapWith(Number),
    wrong: sql`sum(${table.wrong})`.mapWith(Number),
    blank: sql`sum(${table.blank})`.mapWith(Number),
  };
}

function createClassSeries(averages: ExamAverage[]): NetSeries {
  const points = averages
    .map(({ examIndex, net, questionCount }) => ({ examIndex, net, questionCount, classAverageNet: net }))
    .sort((left, right) => left.examIndex - right.examIndex);
  return createNetSeries(points);
}

export async function getTotalSeries(db: Database, selection: ResultSelection): Promise<NetSeries> {
  const averages = await db
    .select({
      examIndex: selectExamIndex(examResults.examId, selection),
      net: selectAverageNet(examResults.totalNet),
      questionCount: sql<number>`max(${examResults.correct} + ${examResults.wrong} + ${examResults.blank})`,
    })
    .from(examResults)
    .where(and(isSelectedResult(examResults, selection), not(examResults.isPartial)))
    .groupBy(examResults.examId);
  return createClassSeries(averages);
}

export async function listSubjectSeries(
  db: Database,
  selection: ResultSelection,
): Promise<SubjectProgress[]> {
  const averages = await db
    .select({
      subjectId: resultSubjects.subjectId,
      examIndex: selectExamIndex(resultSubjects.examId, selection),
      net: selectAverageNet(resultSubjects.net),
      questionCount: sql<number>`max(${resultSubjects.questionCount})`,
      ...selectCountSums(resultSubjects),
    })
    .from(resultSubjects)
    .where(isSelectedResult(resultSubjects, selection))
    .groupBy(resultSubjects.examId, resultSubjects.subjectId);
  const averagesBySubjectId = groupBy(averages, (average) => average.subjectId);
  return sortBySubject(
    Object.entries(averagesBySubjectId).map(([subjectId, subjectAverages]) => ({
      subjectId,
      ...sumAnswerCounts(subjectAverages),
      ...createClassSeries(subjectAverages),
    })),
  );
}

export function listTopicTotals(db: Database, selection: ResultSelection): Promise<TopicProgress[]> {
  const topicName = db.select({ name: topics.name }).from(topics).where(eq(topics.id, resultTopics.topicId));
  return db
    .select({
      topicId: resultTopics.topicId,
      topicName: sql<string>`${topicName}`,
      subjectId: resultTopics.subjectId,
      averageNet: selectAverageNet(resultTopics.net),
      ...selectCountSums(resultTopics),
    })
    .from(resultTopics)
    .where(isSelectedResult(resultTopics, selection))
    .groupBy(resultTopics.topicId, resultTopics.subjectId);
}
