import { and, not, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import type { TaskInput } from '@netrota/core/api/program';
import { equalsAny } from '../../db/expressions';
import { insertRows } from '../../db/insertRows';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { programTasks, studyPrograms } from '../../db/schema/program';
import { isTaskInWeek } from './queries';
import { assignTaskIds } from './taskIdentity';

export interface StoredWeek {
  studentId: string;
  storedTasks: (typeof programTasks.$inferSelect)[];
}

const UPDATE_PLANNED_COLUMNS = sql`
  on conflict (id) do update set day = excluded.day, sort_index = excluded.sort_index,
    subject_id = excluded.subject_id, topic_id = excluded.topic_id, kind = excluded.kind,
    target_questions = excluded.target_questions, note = excluded.note`;

export async function listStoredWeeks(
  db: Database,
  studentIds: string[],
  weekStart: string,
): Promise<StoredWeek[]> {
  const rows = await db
    .select()
    .from(programTasks)
    .where(isTaskInWeek(studentIds, weekStart))
    .orderBy(programTasks.sortIndex);
  const rowsByStudentId = groupBy(rows, (row) => row.studentId);
  return studentIds.map((studentId) => ({ studentId, storedTasks: rowsByStudentId[studentId] ?? [] }));
}

/** Creates or locks the programs of `weeks`, and returns their new versions by student id. */
export async function incrementVersions(
  { db, user }: UserTransaction,
  weeks: StoredWeek[],
  weekStart: string,
): Promise<Map<string, number>> {
  // A fixed lock order prevents a deadlock between two overlapping copies.
  const studentIds = weeks.map((week) => week.studentId).sort();
  const programs = await db
    .insert(studyPrograms)
    .values(
      studentIds.map((studentId) => ({
        studentId,
        weekStart,
        institutionId: user.institutionId,
        authorId: user.id,
      })),
    )
    .onConflictDoUpdate({
      target: [studyPrograms.studentId, studyPrograms.weekStart, studyPrograms.institutionId],
      set: { authorId: user.id, version: sql`${studyPrograms.version} + 1` },
    })
    .returning();
  return new Map(programs.map((program) => [program.studentId, program.version]));
}

export async function replaceTasks(
  { db, user }: UserTransaction,
  weeks: StoredWeek[],
  weekStart: string,
  tasks: TaskInput[],
): Promise<void> {
  const rows = weeks.flatMap(({ studentId, storedTasks }) =>
    assignTaskIds(tasks, storedTasks).map((task, sortIndex) => ({
      ...task,
      institutionId: user.institutionId,
      studentId,
      weekStart,
      sortIndex,
    })),
  );
  const studentIds = weeks.map((week) => week.studentId);
  const taskIds = rows.map((row) => row.id);
  await db
    .delete(programTasks)
    .where(and(isTaskInWeek(studentIds, weekStart), not(equalsAny(programTasks.id, taskIds))));
  await insertRows(db, programTasks, rows, UPDATE_PLANNED_COLUMNS);
}
