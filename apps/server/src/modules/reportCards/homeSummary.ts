import type { ReportCardSummary } from '@netrota/core/api/reportCards';
import type { UserTransaction } from '../../db/runUserTransaction';
import type { Student } from '../users/getVisibleStudent';
import { listReportCards } from './queries';

export async function getReportCardSummary(
  { db }: UserTransaction,
  student: Student,
): Promise<ReportCardSummary> {
  const [latest] = await listReportCards(db, student.id);
  return { latest };
}
