import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { QuestionContent } from '@netrota/core/api/quizQuestions';
import type { EditableQuiz, QuizFields, QuizMetadata } from '@netrota/core/api/quizSchemas';
import type { UserTransaction } from '../../db/runUserTransaction';
import { quizzes } from '../../db/schema/quizzes';
import { ApiError } from '../../http/ApiError';
import { listAssignees, replaceAssignees } from './assignees';
import { scheduleAnnouncement } from './jobs';
import { getQuizMetadata } from './queries';
import { listQuestionCopies, replaceQuestionCopies, resolveQuestions } from './questionCopies';

type QuizColumns = Omit<typeof quizzes.$inferInsert, 'institutionId'>;

function createQuizColumns(fields: QuizFields, questions: QuestionContent[], now: Date): QuizColumns {
  const requestedOpensAt = new Date(fields.opensAt ?? now);
  const opensAt = requestedOpensAt > now ? requestedOpensAt : now;
  const dueAt = new Date(fields.dueAt);
  if (dueAt <= opensAt)
    throw new ApiError(
      'invalid_due_time',
      `dueAt must be after ${opensAt.toISOString()}, received ${fields.dueAt}`,
    );
  const subjectIds = uniq(questions.map((question) => question.subjectId));
  const subjectId = subjectIds.length === 1 ? subjectIds[0] : null;
  return { title: fields.title, subjectId, questionCount: questions.length, opensAt, dueAt };
}

/** Serializes the edits of one quiz. */
async function lockQuiz(transaction: UserTransaction, quizId: string): Promise<QuizMetadata> {
  await transaction.db.select().from(quizzes).where(eq(quizzes.id, quizId)).for('no key update');
  return getQuizMetadata(transaction, quizId);
}

function assertUpcoming({ id, status, opensAt }: QuizMetadata): void {
  if (status !== 'upcoming') throw new ApiError('quiz_already_open', `quiz ${id} opened at ${opensAt}`);
}

/** Returns the quiz's id. An `id` that exists already is a retry, and changes nothing. */
export async function createQuiz(
  transaction: UserTransaction,
  { id = randomUUID(), ...fields }: QuizFields & { id?: string },
): Promise<string> {
  const { db, user, now } = transaction;
  const questions = await resolveQuestions(db, fields.questionIds);
  const [quiz] = await db
    .insert(quizzes)
    .values({
      ...createQuizColumns(fields, questions, now),
      id,
      institutionId: user.institutionId,
      authorId: user.id,
    })
    .onConflictDoNothing()
    .returning();
  if (!quiz) return (await getQuizMetadata(transaction, id)).id;
  await replaceQuestionCopies(transaction, id, questions);
  await replaceAssignees(transaction, id, fields.assigneeIds);
  await scheduleAnnouncement(transaction, quiz);
  return id;
}

export async function getEditableQuiz(transaction: UserTransaction, quizId: string): Promise<EditableQuiz> {
  const { db } = transaction;
  const quiz = await getQuizMetadata(transaction, quizId);
  assertUpcoming(quiz);
  const copies = await listQuestionCopies(db, quizId);
  const questionIds = copies.map((question) => question.id);
  return {
    ...quiz,
    questions: await resolveQuestions(db, questionIds, copies),
    assigneeIds: (await listAssignees(db, quizId)).map((assignee) => assignee.id),
  };
}

export async function updateQuiz(
  transaction: UserTransaction,
  quizId: string,
  fields: QuizFields,
): Promise<void> {
  const { db, now } = transaction;
  assertUpcoming(await lockQuiz(transaction, quizId));
  const questions = await resolveQuestions(db, fields.questionIds, await listQuestionCopies(db, quizId));
  const columns = createQuizColumns(fields, questions, now);
  await db.update(quizzes).set(columns).where(eq(quizzes.id, quizId));
  await replaceQuestionCopies(transaction, quizId, questions);
  await replaceAssignees(transaction, quizId, fields.assigneeIds);
  await scheduleAnnouncement(transaction, { id: quizId, opensAt: columns.opensAt });
}

export async function extendQuiz(transaction: UserTransaction, quizId: string, dueAt: Date): Promise<void> {
  const quiz = await lockQuiz(transaction, quizId);
  if (quiz.status === 'closed')
    throw new ApiError('deadline_passed', `quiz ${quizId} closed at ${quiz.dueAt}`);
  if (dueAt < new Date(quiz.dueAt))
    throw new ApiError(
      'due_time_not_extended',
      `dueAt must not be before ${quiz.dueAt}, received ${dueAt.toISOString()}`,
    );
  await transaction.db.update(quizzes).set({ dueAt }).where(eq(quizzes.id, quizId));
}

export async function deleteQuiz(transaction: UserTransaction, quizId: string): Promise<void> {
  const quiz = await getQuizMetadata(transaction, quizId);
  await transaction.db.delete(quizzes).where(eq(quizzes.id, quiz.id));
}
