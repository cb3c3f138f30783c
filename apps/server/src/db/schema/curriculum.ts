import { sql } from 'drizzle-orm';
import { integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { EXAM_TRACKS, EXAM_TYPES, STUDY_FIELDS } from '@netrota/core/domain/curriculum';
import { allowAdmin, allowCommand, isOwnInstitution } from '../policies';
import { institutions } from './institutions';

export const examTypeEnum = pgEnum('exam_type', EXAM_TYPES);
export const examTrackEnum = pgEnum('exam_track', EXAM_TRACKS);
export const studyFieldEnum = pgEnum('study_field', STUDY_FIELDS);

export const subjects = pgTable(
  'subjects',
  {
    id: text().primaryKey(),
    examType: examTypeEnum().notNull(),
    name: text().notNull(),
    questionCount: integer().notNull(),
  },
  () => [allowCommand('select', sql`true`)],
);

export const topics = pgTable(
  'topics',
  {
    id: text().primaryKey(),
    /** `null` for a built-in topic. */
    institutionId: uuid().references(() => institutions.id),
    subjectId: text()
      .notNull()
      .references(() => subjects.id),
    name: text().notNull(),
  },
  (table) => [
    unique('topics_subject_key').on(table.id, table.subjectId),
    unique('topics_name_key').on(table.institutionId, table.subjectId, table.name),
    allowCommand('select', sql`${table.institutionId} is null or ${isOwnInstitution(table.institutionId)}`),
    allowAdmin(table),
  ],
);
