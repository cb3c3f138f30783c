import { and, eq, not } from 'drizzle-orm';
import { z } from 'zod';
import type { Locale } from '@netrota/core/domain/curriculum';
import { FORMATTERS } from '@netrota/core/domain/formatter';
import { formatQuizTime } from '@netrota/core/domain/quizzes';
import type { UserTransaction } from '../../db/runUserTransaction';
import { quizAssignees, quizzes } from '../../db/schema/quizzes';
import { defineJob, enqueueJobs, type JobDefinition } from '../../jobs/defineJob';
import { notifyAboutStudents, type NotificationText } from '../notifications/notify';
import { hasStatus } from './queries';

type AnnouncementContext = Pick<UserTransaction, 'db' | 'now'>;

function createAnnouncementText(quiz: { title: string; dueAt: Date }, locale: Locale): NotificationText {
  const dueTime = formatQuizTime(quiz.dueAt, FORMATTERS[locale]);
  const texts = {
    tr: { title: 'Yeni bir testin var', body: `${quiz.title} · Son teslim: ${dueTime}` },
    en: { title: 'You have a new quiz', body: `${quiz.title} · Due ${dueTime}` },
  };
  return texts[locale];
}

/** Notifies the assignees of each open quiz once. `quizId` limits it to that quiz. */
async function announceOpenQuizzes(context: AnnouncementContext, quizId?: string): Promise<void> {
  const { db, now } = context;
  const openedQuizzes = await db
    .update(quizzes)
    .set({ isAnnounced: true })
    .where(and(not(quizzes.isAnnounced), hasStatus('open', now), quizId ? eq(quizzes.id, quizId) : undefined))
    .returning();
  for (const quiz of openedQuizzes) {
    const assignees = await db.select().from(quizAssignees).where(eq(quizAssignees.quizId, quiz.id));
    await notifyAboutStudents(context, {
      kind: 'general',
      target: { type: 'quiz', quizId: quiz.id },
      studentIds: assignees.map((assignee) => assignee.studentId),
      audience: ['student'],
      createText: ({ locale }) => createAnnouncementText(quiz, locale),
    });
  }
}

export const announceQuizzesJob = defineJob({
  name: 'announce_quizzes',
  payloadSchema: z.object({}),
  maxAttempts: 3,
  // The queue follows the database's clock. The schedule covers a job that ran before opensAt on the server's.
  cronSchedule: '* * * * *',
  run: ({ pools, clock }) =>
    pools.ownerDb.transaction((db) => announceOpenQuizzes({ db, now: clock.getCurrentTime() })),
});

export function scheduleAnnouncement(
  context: AnnouncementContext,
  quiz: { id: string; opensAt: Date },
): Promise<void> {
  return quiz.opensAt > context.now
    ? enqueueJobs(context.db, announceQuizzesJob, [{}], quiz.opensAt)
    : announceOpenQuizzes(context, quiz.id);
}

export const quizJobs: JobDefinition[] = [announceQuizzesJob];
