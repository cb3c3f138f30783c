import { and, eq, type SQL } from 'drizzle-orm';
import type { InstitutionSummary } from '@netrota/core/api/institution';
import { collateTurkish } from '../../db/expressions';
import type { UserTransaction } from '../../db/runUserTransaction';
import { exams } from '../../db/schema/exams';
import { classes, users } from '../../db/schema/people';
import { scheduleSlots } from '../../db/schema/schedule';

export async function getInstitutionSummary({ db, user }: UserTransaction): Promise<InstitutionSummary> {
  async function hasRow(
    table: typeof users | typeof scheduleSlots | typeof exams,
    condition?: SQL,
  ): Promise<boolean> {
    const rows = await db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.institutionId, user.institutionId), condition))
      .limit(1);
    return rows.length > 0;
  }

  const [firstClass = null] = await db
    .select({ id: classes.id, name: classes.name })
    .from(classes)
    .where(eq(classes.institutionId, user.institutionId))
    .orderBy(classes.gradeLevel, collateTurkish(classes.name))
    .limit(1);
  return {
    firstClass,
    hasStudents: await hasRow(users, eq(users.role, 'student')),
    hasSchedule: await hasRow(scheduleSlots),
    hasExams: await hasRow(exams),
  };
}
