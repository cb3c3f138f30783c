import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
  type PgPolicy,
} from 'drizzle-orm/pg-core';
import { SCORE_TYPES } from '@netrota/core/domain/resultValidation';
import { referenceInInstitution } from '../foreignKeys';
import { allowAdmin, allowCommand, hasPublishedRanks, isPublishedExam, isRelatedStudent } from '../policies';
import { topics } from './curriculum';
import { exams, examSections } from './exams';
import { classes, users } from './people';

type ResultKey = Record<'institutionId' | 'examId' | 'studentId', AnyPgColumn>;

const resultKeyColumns = {
  institutionId: uuid().notNull(),
  examId: uuid().notNull(),
  studentId: uuid().notNull(),
};
const countColumns = { correct: integer().notNull(), wrong: integer().notNull(), blank: integer().notNull() };
const NET_TYPE = { precision: 6, scale: 2, mode: 'number' } as const;

function createResultPolicies(table: ResultKey, isReleased: SQL): PgPolicy[] {
  return [
    allowCommand('select', sql`${isRelatedStudent(table.studentId)} and ${isReleased}`),
    allowAdmin(table),
  ];
}

export const examResults = pgTable(
  'exam_results',
  {
    ...resultKeyColumns,
    /** The student's class when the result was first stored. */
    classId: uuid().references(() => classes.id, { onDelete: 'set null' }),
    ...countColumns,
    totalNet: numeric(NET_TYPE).notNull(),
    isPartial: boolean().notNull(),
  },
  (table) => [
    primaryKey({ name: 'exam_results_pk', columns: [table.studentId, table.examId, table.institutionId] }),
    index('exam_results_exam_index').on(table.examId, table.studentId),
    index('exam_results_class_index').on(table.classId),
    referenceInInstitution('exam_results_exam_fk', [table.institutionId, table.examId], exams).onDelete(
      'cascade',
    ),
    referenceInInstitution('exam_results_student_fk', [table.institutionId, table.studentId], users).onDelete(
      'cascade',
    ),
    ...createResultPolicies(table, isPublishedExam(table.examId)),
  ],
);

export function referenceResult(name: string, table: ResultKey): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [table.studentId, table.examId, table.institutionId],
    foreignColumns: [examResults.studentId, examResults.examId, examResults.institutionId],
  }).onDelete('cascade');
}

export const resultSubjects = pgTable(
  'result_subjects',
  {
    ...resultKeyColumns,
    subjectId: text().notNull(),
    /** A copy of the section's count: with its foreign key, the check below enforces the section's sum. */
    questionCount: integer().notNull(),
    ...countColumns,
    net: numeric(NET_TYPE).notNull(),
  },
  (table) => [
    primaryKey({
      name: 'result_subjects_pk',
      columns: [table.studentId, table.examId, table.subjectId, table.institutionId],
    }),
    referenceResult('result_subjects_result_fk', table),
    foreignKey({
      name: 'result_subjects_section_fk',
      columns: [table.examId, table.subjectId, table.questionCount],
      foreignColumns: [examSections.examId, examSections.subjectId, examSections.questionCount],
    }),
    index('result_subjects_section_index').on(table.examId, table.subjectId, table.studentId),
    check(
      'result_subjects_count_sum',
      sql`least(${table.correct}, ${table.wrong}, ${table.blank}) >= 0
        and ${table.correct} + ${table.wrong} + ${table.blank} = ${table.questionCount}`,
    ),
    ...createResultPolicies(table, isPublishedExam(table.examId)),
  ],
);

export const resultTopics = pgTable(
  'result_topics',
  {
    ...resultKeyColumns,
    subjectId: text().notNull(),
    topicId: text().notNull(),
    ...countColumns,
    net: numeric(NET_TYPE).notNull(),
  },
  (table) => [
    primaryKey({ name: 'result_topics_pk', columns: [table.studentId, table.examId, table.topicId] }),
    foreignKey({
      name: 'result_topics_subject_fk',
      columns: [table.studentId, table.examId, table.subjectId, table.institutionId],
      foreignColumns: [
        resultSubjects.studentId,
        resultSubjects.examId,
        resultSubjects.subjectId,
        resultSubjects.institutionId,
      ],
    }).onDelete('cascade'),
    index('result_topics_topic_index').on(table.topicId),
    foreignKey({
      name: 'result_topics_topic_fk',
      columns: [table.topicId, table.subjectId],
      foreignColumns: [topics.id, topics.subjectId],
    }),
    check(
      'result_topics_has_questions',
      sql`least(${table.correct}, ${table.wrong}, ${table.blank}) >= 0
        and ${table.correct} + ${table.wrong} + ${table.blank} > 0`,
    ),
    ...createResultPolicies(table, isPublishedExam(table.examId)),
  ],
);

export const scoreTypeEnum = pgEnum('score_type', SCORE_TYPES);

/** Scores and ranks from the publisher's file. */
export const resultScores = pgTable(
  'result_scores',
  {
    ...resultKeyColumns,
    scoreType: scoreTypeEnum().notNull(),
    score: numeric({ precision: 8, scale: 4, mode: 'number' }),
    classRank: integer(),
    institutionRank: integer(),
    districtRank: integer(),
    provinceRank: integer(),
    generalRank: integer(),
  },
  (table) => [
    primaryKey({ name: 'result_scores_pk', columns: [table.studentId, table.examId, table.scoreType] }),
    referenceResult('result_scores_result_fk', table),
    ...createResultPolicies(table, hasPublishedRanks(table.examId)),
  ],
);

export const resultRanks = pgTable(
  'result_ranks',
  { ...resultKeyColumns, classRank: integer().notNull(), classSize: integer().notNull() },
  (table) => [
    primaryKey({ name: 'result_ranks_pk', columns: [table.examId, table.studentId] }),
    referenceResult('result_ranks_result_fk', table),
    ...createResultPolicies(table, hasPublishedRanks(table.examId)),
  ],
);
