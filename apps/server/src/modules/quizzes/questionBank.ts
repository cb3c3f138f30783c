import { randomUUID } from 'node:crypto';
import { and, desc, eq, getTableColumns, like, sql } from 'drizzle-orm';
import type { Question, QuestionFields, QuestionFilter } from '@netrota/core/api/quizQuestions';
import type { Page, PageQuery } from '@netrota/core/api/schemas';
import { foldText } from '@netrota/core/domain/text';
import { fetchPage } from '../../db/pagination';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { topics } from '../../db/schema/curriculum';
import { questions } from '../../db/schema/questions';
import { ApiError } from '../../http/ApiError';
import { resolveTopics } from '../topics/queries';

export function createSearchText({ stem, options }: Pick<QuestionFields, 'stem' | 'options'>): string {
  return foldText([stem, ...options].join(' '));
}

export function listQuestions(
  { db, user }: UserTransaction,
  { subjectId, topicId, search = '', ...page }: PageQuery & QuestionFilter,
): Promise<Page<Question>> {
  // foldText leaves only letters and digits, so no word holds a LIKE wildcard.
  const searchWords = foldText(search).split(' ').filter(Boolean);
  const query = db
    .select({
      ...getTableColumns(questions),
      topicName: topics.name,
      authorName: sql<string | null>`app.get_staff_name(${questions.authorId})`,
    })
    .from(questions)
    .innerJoin(topics, eq(topics.id, questions.topicId))
    .where(
      and(
        eq(questions.institutionId, user.institutionId),
        subjectId ? eq(questions.subjectId, subjectId) : undefined,
        topicId ? eq(questions.topicId, topicId) : undefined,
        ...searchWords.map((word) => like(questions.searchText, `%${word}%`)),
      ),
    )
    .orderBy(desc(questions.createdAt), desc(questions.id));
  return fetchPage(query, page);
}

async function assertTopicInSubject(db: Database, { topicId, subjectId }: QuestionFields): Promise<void> {
  const [topic] = await resolveTopics(db, [{ topicId }]);
  if (topic?.subjectId !== subjectId)
    throw new ApiError('unknown_topic', `topicId "${topicId}" is not a topic of subjectId "${subjectId}"`);
}

async function assertOwnQuestion({ db, user }: UserTransaction, questionId: string): Promise<void> {
  const [question] = await db.select().from(questions).where(eq(questions.id, questionId));
  if (!question) throw new ApiError('not_found', `question ${questionId} does not exist`);
  if (question.authorId !== user.id)
    throw new ApiError('forbidden', `question ${questionId} has another author`);
}

/** Returns the question's id. An `id` that exists already is a retry, which may carry corrected fields. */
export async function createQuestion(
  { db, user }: UserTransaction,
  { id = randomUUID(), ...fields }: QuestionFields & { id?: string },
): Promise<string> {
  await assertTopicInSubject(db, fields);
  const columns = { ...fields, searchText: createSearchText(fields) };
  await db
    .insert(questions)
    .values({ ...columns, id, institutionId: user.institutionId, authorId: user.id })
    .onConflictDoUpdate({ target: questions.id, set: columns });
  return id;
}

export async function updateQuestion(
  transaction: UserTransaction,
  questionId: string,
  fields: QuestionFields,
): Promise<void> {
  await assertOwnQuestion(transaction, questionId);
  await assertTopicInSubject(transaction.db, fields);
  await transaction.db
    .update(questions)
    .set({ ...fields, searchText: createSearchText(fields) })
    .where(eq(questions.id, questionId));
}

export async function deleteQuestion(transaction: UserTransaction, questionId: string): Promise<void> {
  await assertOwnQuestion(transaction, questionId);
  await transaction.db.delete(questions).where(eq(questions.id, questionId));
}
