import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { ANSWER_OPTIONS, BOOKLETS, CANCELLATIONS } from '@netrota/core/domain/answerKey';
import type { LayoutFields } from '@netrota/core/domain/opticalLayout';
import { referenceInInstitution } from '../foreignKeys';
import { allowAdmin, allowCommand, isPublishedExam, isRelatedStudent } from '../policies';
import { examTypeEnum, topics } from './curriculum';
import { exams, examSections } from './exams';
import { institutions } from './institutions';
import { referenceResult } from './results';

export const answerOptionEnum = pgEnum('answer_option', ANSWER_OPTIONS);
export const bookletEnum = pgEnum('booklet', BOOKLETS);
export const cancellationEnum = pgEnum('question_cancellation', CANCELLATIONS);

export const keyQuestions = pgTable(
  'answer_key_questions',
  {
    institutionId: uuid().notNull(),
    examId: uuid().notNull(),
    subjectId: text().notNull(),
    number: integer().notNull(),
    bookletBNumber: integer(),
    isAlternative: boolean().notNull(),
    answer: answerOptionEnum(),
    topicId: text(),
    cancellation: cancellationEnum(),
  },
  (table) => [
    primaryKey({ name: 'answer_key_questions_pk', columns: [table.examId, table.subjectId, table.number] }),
    unique('answer_key_questions_booklet_key').on(table.examId, table.subjectId, table.bookletBNumber),
    index('answer_key_questions_topic_index').on(table.topicId),
    referenceInInstitution(
      'answer_key_questions_exam_fk',
      [table.institutionId, table.examId],
      exams,
    ).onDelete('cascade'),
    foreignKey({
      name: 'answer_key_questions_section_fk',
      columns: [table.examId, table.subjectId],
      foreignColumns: [examSections.examId, examSections.subjectId],
    }).onDelete('cascade'),
    foreignKey({
      name: 'answer_key_questions_topic_fk',
      columns: [table.topicId, table.subjectId],
      foreignColumns: [topics.id, topics.subjectId],
    }),
    check(
      'answer_key_questions_has_answer',
      sql`${table.answer} is not null or ${table.cancellation} is not null`,
    ),
    allowCommand('select', isPublishedExam(table.examId)),
    allowAdmin(table),
  ],
);

/** A section of an answer sheet as it was scanned, so that a corrected booklet order also scores again. */
export const resultMarks = pgTable(
  'result_marks',
  {
    institutionId: uuid().notNull(),
    examId: uuid().notNull(),
    studentId: uuid().notNull(),
    subjectId: text().notNull(),
    booklet: bookletEnum().notNull(),
    marks: text().notNull(),
  },
  (table) => [
    primaryKey({ name: 'result_marks_pk', columns: [table.examId, table.studentId, table.subjectId] }),
    referenceResult('result_marks_result_fk', table),
    foreignKey({
      name: 'result_marks_section_fk',
      columns: [table.examId, table.subjectId],
      foreignColumns: [examSections.examId, examSections.subjectId],
    }).onDelete('cascade'),
    check('result_marks_characters', sql`${table.marks} ~ '^[ABCDE* ]*$'`),
    allowCommand('select', sql`${isRelatedStudent(table.studentId)} and ${isPublishedExam(table.examId)}`),
    allowAdmin(table),
  ],
);

/** The topic that an admin chose for a name in a publisher's file. */
export const topicAliases = pgTable(
  'topic_aliases',
  {
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    subjectId: text().notNull(),
    foldedName: text().notNull(),
    topicId: text().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'topic_aliases_pk',
      columns: [table.institutionId, table.subjectId, table.foldedName],
    }),
    index('topic_aliases_topic_index').on(table.topicId),
    foreignKey({
      name: 'topic_aliases_topic_fk',
      columns: [table.topicId, table.subjectId],
      foreignColumns: [topics.id, topics.subjectId],
    }).onDelete('cascade'),
    allowAdmin(table),
  ],
);

export const opticalLayouts = pgTable(
  'optical_layouts',
  {
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    id: uuid().notNull(),
    name: text().notNull(),
    examType: examTypeEnum().notNull(),
    fields: jsonb().$type<LayoutFields>().notNull(),
  },
  (table) => [
    primaryKey({ name: 'optical_layouts_pk', columns: [table.institutionId, table.id] }),
    unique('optical_layouts_name_key').on(table.institutionId, table.examType, table.name),
    allowAdmin(table),
  ],
);
