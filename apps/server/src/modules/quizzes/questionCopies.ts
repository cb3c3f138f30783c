import { and, eq } from 'drizzle-orm';
import { questionContentSchema, type QuestionContent } from '@netrota/core/api/quizQuestions';
import type { QuizQuestion } from '@netrota/core/api/quizSchemas';
import { equalsAny } from '../../db/expressions';
import { insertRows } from '../../db/insertRows';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { questions } from '../../db/schema/questions';
import { quizCorrectAnswers, quizQuestions } from '../../db/schema/quizzes';
import { ApiError } from '../../http/ApiError';

/** Row-level security hides the questions from a student before `opensAt`, and `correctIndex` before `dueAt`. */
export async function listVisibleQuestions(db: Database, quizId: string): Promise<QuizQuestion[]> {
  const { questionId, questionIndex, subjectId, stem, options } = quizQuestions;
  const rows = await db
    .select({ id: questionId, subjectId, stem, options, correctIndex: quizCorrectAnswers.correctIndex })
    .from(quizQuestions)
    .leftJoin(
      quizCorrectAnswers,
      and(eq(quizCorrectAnswers.quizId, quizId), eq(quizCorrectAnswers.questionIndex, questionIndex)),
    )
    .where(eq(quizQuestions.quizId, quizId))
    .orderBy(questionIndex);
  return rows.map((row) => ({ ...row, correctIndex: row.correctIndex ?? undefined }));
}

/** For the quiz's author, who always sees `correctIndex`. */
export async function listQuestionCopies(db: Database, quizId: string): Promise<QuestionContent[]> {
  return questionContentSchema.array().parse(await listVisibleQuestions(db, quizId));
}

/** The bank's version of each question. One that the bank no longer has is taken from `copies`. */
export async function resolveQuestions(
  db: Database,
  questionIds: string[],
  copies: QuestionContent[] = [],
): Promise<QuestionContent[]> {
  const bankQuestions = await db.select().from(questions).where(equalsAny(questions.id, questionIds));
  const candidates = [...bankQuestions, ...copies];
  return questionIds.map((questionId, questionIndex) => {
    const question = candidates.find(({ id }) => id === questionId);
    if (question) return question;
    throw new ApiError('unknown_question', `question ${questionId} does not exist`, {
      questionNumber: questionIndex + 1,
    });
  });
}

export async function replaceQuestionCopies(
  { db, user }: UserTransaction,
  quizId: string,
  contents: QuestionContent[],
): Promise<void> {
  const rows = contents.map(({ id, ...content }, questionIndex) => ({
    ...content,
    institutionId: user.institutionId,
    quizId,
    questionIndex,
    questionId: id,
  }));
  await db.delete(quizQuestions).where(eq(quizQuestions.quizId, quizId));
  await insertRows(db, quizQuestions, rows);
  await insertRows(db, quizCorrectAnswers, rows);
}
