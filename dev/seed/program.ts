import { randomUUID } from 'node:crypto';
import { min } from 'date-fns/min';
import { addDaysToDate, createTurkeyInstant, getWeekStart, listWeekDates } from '@netrota/core/domain/dates';
import type { StudyItem } from '@netrota/core/domain/priorities';
import { DEFAULT_DAILY_QUESTION_COUNTS, suggestTasks } from '@netrota/core/domain/programSuggestion';
import { insertRows } from '../../apps/server/src/db/insertRows';
import { programTasks, studyPrograms, taskProgress } from '../../apps/server/src/db/schema/program';
import { listPriorities } from '../../apps/server/src/modules/program/priorities';
import type { UserRow } from '../../apps/server/src/modules/users/insertUsers';
import type { SeedContext } from './seedContext';

type TaskRow = typeof programTasks.$inferSelect;
type ProgressRow = typeof taskProgress.$inferSelect;

const NOTES = ['Soru bankası, test 4–5', 'Yanlışlarını deftere yaz', 'Fasikül 3, s. 42–47'];

function createWeekTaskRows(student: UserRow, items: StudyItem[], weekStart: string): TaskRow[] {
  const tasks = suggestTasks(
    items,
    listWeekDates(weekStart),
    DEFAULT_DAILY_QUESTION_COUNTS[student.examTrack ?? 'LGS'],
  );
  return tasks.map((task, sortIndex) => ({
    ...task,
    id: randomUUID(),
    institutionId: student.institutionId,
    studentId: student.id,
    weekStart,
    sortIndex,
    note: task.kind === 'questions' ? (NOTES[sortIndex % 13] ?? null) : null,
  }));
}

/** Completes a `completionRate` share of the earlier days' tasks, and today's first task. */
function simulateProgress(
  { now, today, generateRandom }: SeedContext,
  tasks: TaskRow[],
  completionRate: number,
): ProgressRow[] {
  const firstTodayTask = tasks.find((task) => task.day === today);
  return tasks
    .filter((task) => task === firstTodayTask || (task.day < today && generateRandom() < completionRate))
    .map(({ id, institutionId, studentId, day, targetQuestions }) => ({
      taskId: id,
      institutionId,
      studentId,
      status: 'done',
      solved: targetQuestions > 0 ? Math.round(targetQuestions * (0.8 + 0.3 * generateRandom())) : null,
      changedAt: min([createTurkeyInstant(day, '20:30'), now]),
    }));
}

export async function seedProgram(context: SeedContext): Promise<void> {
  const { db, institutionId, today, classes, logins } = context;
  const programs: (typeof studyPrograms.$inferInsert)[] = [];
  const tasks: TaskRow[] = [];
  const progress: ProgressRow[] = [];

  for (const [studentIndex, student] of classes.flatMap((seededClass) => seededClass.students).entries()) {
    const isLogin = student === logins.student || student === logins.yksStudent;
    const hasProgram = isLogin || studentIndex % 5 !== 4;
    if (!hasProgram) continue;
    const completionRate = !isLogin && studentIndex % 20 === 6 ? 0.2 : 0.92;
    const priorities = await listPriorities(db, student);
    const weekCount = isLogin ? 4 : 2;
    for (let weekIndex = 0; weekIndex < weekCount; weekIndex++) {
      const weekStart = addDaysToDate(getWeekStart(today), -7 * weekIndex);
      const weekTasks = createWeekTaskRows(student, priorities.slice(weekIndex), weekStart);
      programs.push({ institutionId, studentId: student.id, weekStart, authorId: logins.guidanceTeacher.id });
      tasks.push(...weekTasks);
      progress.push(...simulateProgress(context, weekTasks, completionRate));
    }
  }
  await insertRows(db, studyPrograms, programs);
  await insertRows(db, programTasks, tasks);
  await insertRows(db, taskProgress, progress);
}
