import { and, not, sql, sum, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { groupBy } from 'es-toolkit';
import type { NetSeries, SubjectProgress, TopicProgress } from '@netrota/core/api/results';
import { sortBySubject } from '@netrota/core/domain/curriculum';
import { sumAnswerCounts } from '@netrota/core/domain/net';
import type { Database } from '../../db/pools';
import { examResults, resultSubjects } from '../../db/schema/results';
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
      correct: sum(resultSubjects.correct).mapWith(Number),
      wrong: sum(resultSubjects.wrong).mapWith(Number),
      blank: sum(resultSubjects.blank).mapWith(Number),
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

export function listTopicTotals(db: Database, classId: string, examIds: string[]): Promise<TopicProgress[]> {
  return db
    .select({
      topicId: sql<string>`topic_id`,
      topicName: sql<string>`topic_name`,
      subjectId: sql<string>`subject_id`,
      correct: sql<number>`correct`,
      wrong: sql<number>`wrong`,
      blank: sql<number>`blank`,
      averageNet: sql`average_net`.mapWith(Number),
    })
    .from(sql`app.sum_class_topics(${classId}, ${sql.param(examIds)})`);
}
