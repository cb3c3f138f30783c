import { and, desc, eq, ne } from 'drizzle-orm';
import type { MissedLesson } from '@netrota/core/domain/missedLessons';
import type { Database } from '../../db/pools';
import { approvedAbsences } from '../../db/schema/approvedAbsences';
import { lessonTopics } from '../../db/schema/lessons';

/** An excused student missed the lesson too; a late one did not. */
export function listMissedLessons(db: Database, studentId: string): Promise<MissedLesson[]> {
  return db
    .select({ topicId: lessonTopics.topicId, date: approvedAbsences.date })
    .from(approvedAbsences)
    .innerJoin(lessonTopics, eq(lessonTopics.lessonId, approvedAbsences.lessonId))
    .where(and(eq(approvedAbsences.studentId, studentId), ne(approvedAbsences.mark, 'late')))
    .orderBy(desc(approvedAbsences.date));
}
