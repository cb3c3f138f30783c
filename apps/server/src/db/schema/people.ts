import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { LOCALES } from '@netrota/core/domain/curriculum';
import { USER_ROLES } from '@netrota/core/domain/users';
import { referenceInInstitution } from '../foreignKeys';
import { allowAdmin, allowCommand, isCurrentUser, isRelatedStudent, isVisibleClass } from '../policies';
import { examTrackEnum, studyFieldEnum } from './curriculum';
import { institutions } from './institutions';

export const userRoleEnum = pgEnum('user_role', USER_ROLES);
export const localeEnum = pgEnum('locale', LOCALES);

export const classes = pgTable(
  'classes',
  {
    id: uuid().primaryKey().defaultRandom(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    name: text().notNull(),
    gradeLevel: integer().notNull(),
    examTrack: examTrackEnum().notNull(),
  },
  (table) => [
    unique('classes_institution_key').on(table.institutionId, table.id),
    unique('classes_name_key').on(table.institutionId, table.name),
    allowCommand('select', isVisibleClass(table.id)),
    allowAdmin(table),
  ],
);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    institutionId: uuid()
      .notNull()
      .references(() => institutions.id),
    role: userRoleEnum().notNull(),
    isGuidance: boolean().notNull().default(false),
    fullName: text().notNull(),
    /** `foldText(fullName)`. */
    searchName: text().notNull(),
    email: text().unique('users_email_key'),
    phone: text(),
    classId: uuid(),
    studentNumber: text(),
    examTrack: examTrackEnum(),
    studyField: studyFieldEnum(),
    locale: localeEnum().notNull().default('tr'),
    notificationsEnabled: boolean().notNull().default(true),
    activatedAt: timestamp({ withTimezone: true }),
    deactivatedAt: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    unique('users_institution_key').on(table.institutionId, table.id),
    unique('users_student_number_key').on(table.studentNumber, table.institutionId),
    referenceInInstitution('users_class_fk', [table.institutionId, table.classId], classes),
    index('users_class_index').on(table.classId),
    index('users_name_index').on(table.institutionId, sql`full_name collate "tr-x-icu"`, table.id),
    check('users_class_only_for_students', sql`${table.role} = 'student' or ${table.classId} is null`),
    check('users_guidance_only_for_teachers', sql`${table.role} = 'teacher' or not ${table.isGuidance}`),
    allowCommand('select', sql`${isCurrentUser(table.id)} or ${isRelatedStudent(table.id)}`),
    allowAdmin(table),
  ],
);

export const classTeachers = pgTable(
  'class_teachers',
  { institutionId: uuid().notNull(), classId: uuid().notNull(), teacherId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.teacherId, table.classId] }),
    index('class_teachers_class_index').on(table.classId),
    referenceInInstitution('class_teachers_class_fk', [table.institutionId, table.classId], classes).onDelete(
      'cascade',
    ),
    referenceInInstitution(
      'class_teachers_teacher_fk',
      [table.institutionId, table.teacherId],
      users,
    ).onDelete('cascade'),
    allowCommand('select', isVisibleClass(table.classId)),
    allowAdmin(table),
  ],
);

export const parentChildren = pgTable(
  'parent_children',
  { institutionId: uuid().notNull(), parentId: uuid().notNull(), studentId: uuid().notNull() },
  (table) => [
    primaryKey({ columns: [table.parentId, table.studentId] }),
    index('parent_children_student_index').on(table.studentId),
    referenceInInstitution(
      'parent_children_parent_fk',
      [table.institutionId, table.parentId],
      users,
    ).onDelete('cascade'),
    referenceInInstitution(
      'parent_children_student_fk',
      [table.institutionId, table.studentId],
      users,
    ).onDelete('cascade'),
    allowCommand('select', isCurrentUser(table.parentId)),
    allowAdmin(table),
  ],
);
