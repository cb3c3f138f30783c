import { randomUUID } from 'node:crypto';
import { questionFieldsSchema, type QuestionFields } from '@netrota/core/api/quizQuestions';
import { addDaysToDate, createTurkeyInstant } from '@netrota/core/domain/dates';
import { insertRows } from '../../apps/server/src/db/insertRows';
import { questions } from '../../apps/server/src/db/schema/questions';
import { createSearchText } from '../../apps/server/src/modules/quizzes/questionBank';
import questionsJson from './quizQuestions.json' with { type: 'json' };
import type { SeedContext } from './seedContext';

/** The questions and their answers are model-written. */
export const SEED_QUESTIONS = questionFieldsSchema.array().parse(questionsJson);

export type BankQuestion = QuestionFields & { id: string };

export async function seedQuestionBank({
  db,
  institutionId,
  teachers,
  today,
}: SeedContext): Promise<BankQuestion[]> {
  const authorIdsBySubject: Record<string, string> = {
    lgs_turkish: teachers.turkish.id,
    lgs_science: teachers.science.id,
    lgs_history: teachers.history.id,
  };
  const rows = SEED_QUESTIONS.map((question, index) => ({
    ...question,
    id: randomUUID(),
    institutionId,
    authorId: authorIdsBySubject[question.subjectId] ?? teachers.math.id,
    searchText: createSearchText(question),
    createdAt: createTurkeyInstant(addDaysToDate(today, -index)),
  }));
  await insertRows(db, questions, rows);
  return rows;
}
