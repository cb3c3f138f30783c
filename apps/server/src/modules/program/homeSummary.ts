import type { ProgramSummary } from '@netrota/core/api/program';
import { getTurkeyDate, getWeekStart } from '@netrota/core/domain/dates';
import type { UserTransaction } from '../../db/runUserTransaction';
import type { Student } from '../users/getVisibleStudent';
import { listPriorities } from './priorities';
import { getProgram } from './queries';

/** Holds the whole week, so that a cached home screen has the next day's tasks after midnight. */
export async function getProgramSummary(
  transaction: UserTransaction,
  student: Student,
): Promise<ProgramSummary> {
  const week = await getProgram(transaction, student, getWeekStart(getTurkeyDate(transaction.now)));
  const [topPriority = null] = await listPriorities(transaction.db, student);
  return { week, topPriority };
}
