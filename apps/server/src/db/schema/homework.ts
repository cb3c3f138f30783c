import { sql } from 'drizzle-orm';
import { date, index, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { referenceInInstitution } from '../foreignKeys';
import { allowCommand, hasRole, isCurrentUser, isInstitutionAdmin, isRelatedStudent } from '../policies';
import { isClassStaff, isVisibleLesson, lessonKeyColumns, lessons, referenceLesson } from './lessons';
import { classes, users } from './people';

export const homework = pgTable(
  'homework',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...lessonKeyColumns,
    classId: uuid().notNull(),
    title: text().notNull(),
    details: text().notNull(),
    dueDate: date().notNull(),
  },
  (table) => {
    const fitsLesson = sql`${lessons.classId} = ${table.classId} and ${lessons.date} <= ${table.dueDate}`;
    const isWritable = sql`${isClassStaff(table.classId)} and ${isVisibleLesson(table.lessonId, fitsLesson)}`;
    return [
      unique('homework_institution_key').on(table.institutionId, table.id),
      index('homework_lesson_index').on(table.lessonId),
      index('homework_class_index').on(table.classId, table.dueDate),
      referenceLesson('homework_lesson_fk', table),
      referenceInInstitution('homework_class_fk', [table.institutionId, table.classId], classes).onDelete(
        'cascade',
      ),
      allowCommand('select', isVisibleLesson(table.lessonId)),
      allowCommand('insert', isWritable),
      allowCommand('update', isWritable),
      allowCommand('delete', isWritable),
    ];
  },
);

export const homeworkCompletions = pgTable(
  'homework_completions',
  { institutionId: uuid().notNull(), homeworkId: uuid().notNull(), studentId: uuid().notNull() },
  (table) => {
    const selectHomework = sql`select from ${homework} where ${homework.id} = ${table.homeworkId}`;
    return [
      primaryKey({ columns: [table.homeworkId, table.studentId] }),
      index('homework_completions_student_index').on(table.studentId),
      referenceInInstitution(
        'homework_completions_homework_fk',
        [table.institutionId, table.homeworkId],
        homework,
      ).onDelete('cascade'),
      referenceInInstitution(
        'homework_completions_student_fk',
        [table.institutionId, table.studentId],
        users,
      ).onDelete('cascade'),
      allowCommand(
        'select',
        sql`${isRelatedStudent(table.studentId)} or ${isInstitutionAdmin(table)}
          or exists (${selectHomework} and ${isClassStaff(homework.classId)})`,
      ),
      allowCommand(
        'insert',
        sql`${hasRole('student')} and ${isCurrentUser(table.studentId)} and exists (${selectHomework})`,
      ),
      allowCommand('delete', isCurrentUser(table.studentId)),
    ];
  },
);
