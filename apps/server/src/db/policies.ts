import { sql, type SQL } from 'drizzle-orm';
import { pgPolicy, pgRole, type AnyPgColumn, type PgPolicy } from 'drizzle-orm/pg-core';
import type { UserRole } from '@netrota/core/domain/users';

// Each function call is a scalar subquery, so that PostgreSQL evaluates it once per statement.

const appUser = pgRole('app_user').existing();

interface InstitutionColumns {
  institutionId: AnyPgColumn;
}

export function isCurrentUser(userId: AnyPgColumn): SQL {
  return sql`${userId} = (select app.get_user_id())`;
}

export function isOwnInstitution(institutionId: AnyPgColumn): SQL {
  return sql`${institutionId} = (select app.get_institution_id())`;
}

export function hasRole(role: UserRole): SQL {
  // A bound parameter would appear as $1 in the generated migration.
  return sql.raw(`(select app.get_user_role() = '${role}')`);
}

export function isInstitutionAdmin({ institutionId }: InstitutionColumns): SQL {
  return sql`(${hasRole('admin')} and ${isOwnInstitution(institutionId)})`;
}

/** The student is the user, the user's child or in the user's class. It is false for an admin. */
export function isRelatedStudent(studentId: AnyPgColumn): SQL {
  return sql`${studentId} = any((select app.get_visible_student_ids())::uuid[])`;
}

/** The user administers, teaches or attends the class, or has a child in it. */
export function isVisibleClass(classId: AnyPgColumn): SQL {
  return sql`${classId} = any((select app.get_visible_class_ids())::uuid[])`;
}

export function isPublishedExam(examId: AnyPgColumn): SQL {
  return sql`${examId} = any((select app.get_published_exam_ids(false))::uuid[])`;
}

export function hasPublishedRanks(examId: AnyPgColumn): SQL {
  return sql`${examId} = any((select app.get_published_exam_ids(true))::uuid[])`;
}

/** Permits `command` on the rows that satisfy `condition`. A table's policies are combined with OR. */
export function allowCommand(
  command: 'select' | 'insert' | 'update' | 'delete' | 'all',
  condition: SQL,
): PgPolicy {
  const check = command === 'insert' ? { withCheck: condition } : { using: condition };
  return pgPolicy(`allow_${command}`, { for: command, to: appUser, ...check });
}

/** Permits an admin every granted command on the institution's rows. */
export function allowAdmin(table: InstitutionColumns): PgPolicy {
  return pgPolicy('allow_admin', { for: 'all', to: appUser, using: isInstitutionAdmin(table) });
}
