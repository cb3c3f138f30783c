import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import type { ProgramTask, StudyProgram } from '@netrota/core/api/program';
import { getTurkeyDate } from '@netrota/core/domain/dates';
import { deriveTaskStatus } from '@netrota/core/domain/program';
import { definePreparedQuery } from '../../db/definePreparedQuery';
import { equalsAny } from '../../db/expressions';
import type { UserTransaction } from '../../db/runUserTransaction';
import { programTasks, studyPrograms, taskProgress } from '../../db/schema/program';
import type { Student } from '../users/getVisibleStudent';

/** The fields of a task that the guidance teacher writes. */
export const PLANNED_FIELDS = ['day', 'subjectId', 'topicId', 'kind', 'targetQuestions', 'note'] as const;

const UNSAVED_PROGRAM = { id: null, authorId: null, authorName: null, version: 0 };

const studentIdPlaceholder = sql.placeholder('studentId');
const weekStartPlaceholder = sql.placeholder('weekStart');

export function isTaskInWeek(studentIds: string[], weekStart: string): SQL | undefined {
  return and(equalsAny(programTasks.studentId, studentIds), eq(programTasks.weekStart, weekStart));
}

const getProgramQuery = definePreparedQuery((db) =>
  db
    .select({
      id: studyPrograms.id,
      authorId: studyPrograms.authorId,
      authorName: sql<string | null>`app.get_staff_name(${studyPrograms.authorId})`,
      version: studyPrograms.version,
    })
    .from(studyPrograms)
    .where(
      and(
        eq(studyPrograms.studentId, studentIdPlaceholder),
        eq(studyPrograms.weekStart, weekStartPlaceholder),
      ),
    )
    .prepare('get_program'),
);

const getTaskListQuery = definePreparedQuery((db) =>
  db
    .select({
      ...pick(getTableColumns(programTasks), ['id', ...PLANNED_FIELDS]),
      ...pick(getTableColumns(taskProgress), ['status', 'solved', 'changedAt']),
      topicName: sql<string | null>`(select name from topics where topics.id = ${programTasks.topicId})`,
    })
    .from(programTasks)
    .leftJoin(taskProgress, eq(taskProgress.taskId, programTasks.id))
    .where(
      and(eq(programTasks.studentId, studentIdPlaceholder), eq(programTasks.weekStart, weekStartPlaceholder)),
    )
    .orderBy(programTasks.sortIndex)
    .prepare('list_program_tasks'),
);

export async function listTasks(
  { db, now }: UserTransaction,
  studentId: string,
  weekStart: string,
): Promise<ProgramTask[]> {
  const today = getTurkeyDate(now);
  const rows = await getTaskListQuery(db).execute({ studentId, weekStart });
  return rows.map((row) => ({
    ...row,
    status: deriveTaskStatus({ day: row.day, status: row.status ?? 'pending' }, today),
    changedAt: row.changedAt?.toISOString() ?? null,
  }));
}

export async function getProgram(
  transaction: UserTransaction,
  { id: studentId, classId, examTrack }: Student,
  weekStart: string,
): Promise<StudyProgram> {
  // The version is read first: a save between the two reads then makes the next edit conflict.
  const [program = UNSAVED_PROGRAM] = await getProgramQuery(transaction.db).execute({ studentId, weekStart });
  const tasks = await listTasks(transaction, studentId, weekStart);
  return { ...program, studentId, classId, examTrack, weekStart, tasks };
}
