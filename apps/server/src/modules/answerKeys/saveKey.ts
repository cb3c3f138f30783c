import { and, countDistinct, eq, sql, type SQL } from 'drizzle-orm';
import { isEqual, uniq } from 'es-toolkit';
import type { Rescoring } from '@netrota/core/api/answerKeys';
import { countScoredQuestions, findBySubject, type KeySection } from '@netrota/core/domain/answerKey';
import { findKeyProblem } from '@netrota/core/domain/answerKeyValidation';
import { equalsAny } from '../../db/expressions';
import type { Database } from '../../db/pools';
import type { UserTransaction } from '../../db/runUserTransaction';
import { resultMarks } from '../../db/schema/answerKeys';
import { examSections } from '../../db/schema/exams';
import { resultSubjects } from '../../db/schema/results';
import { ApiError } from '../../http/ApiError';
import { getExam, type StoredExam } from '../exams/queries';
import { saveResults } from '../exams/saveResults';
import { resolveTopics } from '../topics/queries';
import { rescoreResults } from './rescoreResults';
import { getStoredKey, replaceStoredKey } from './storedKey';

async function assertKeyValid(
  db: Database,
  exam: StoredExam,
  key: KeySection[],
  storedKey: KeySection[],
): Promise<void> {
  const problem = key.map((section) => findKeyProblem(section, exam.sections, storedKey)).find(Boolean);
  if (problem)
    throw new ApiError('invalid_answer_key', `sections violate ${JSON.stringify(problem)}`, {
      problems: [problem],
    });

  const topicUses = key.flatMap(({ subjectId, questions }) =>
    questions.flatMap(({ topicId }) => (topicId ? { topicId, sectionSubjectId: subjectId } : [])),
  );
  const topics = await resolveTopics(db, topicUses);
  const invalidTopic = topics.find((topic) => topic.subjectId !== topic.sectionSubjectId);
  if (invalidTopic) {
    throw new ApiError(
      'unknown_topic',
      `topicId "${invalidTopic.topicId}" is not in ${invalidTopic.sectionSubjectId}`,
    );
  }
}

/** Counts the students who have counts but no marks in one of `sections`. */
async function countUnmarkedResults(db: Database, examId: string, sections: KeySection[]): Promise<number> {
  const subjectIds = sections.map((section) => section.subjectId);
  const selectKeys = (table: typeof resultSubjects | typeof resultMarks): SQL => sql`
    select student_id, subject_id from ${table}
    where exam_id = ${examId} and ${equalsAny(table.subjectId, subjectIds)}`;
  // Right after an import the planner expects few rows, and would run an anti-join as a quadratic nested loop.
  const [row] = await db
    .select({ resultCount: countDistinct(sql`student_id`) })
    .from(sql`(${selectKeys(resultSubjects)} except ${selectKeys(resultMarks)}) as unmarked_subjects`);
  return row?.resultCount ?? 0;
}

/** Counts without marks do not say how the student answered a dropped question, so they cannot be adjusted. */
async function assertSectionsResizable(db: Database, examId: string, sections: KeySection[]): Promise<void> {
  const resultCount = await countUnmarkedResults(db, examId, sections);
  if (resultCount > 0) {
    throw new ApiError(
      'results_without_marks',
      `the new questionCount would invalidate ${resultCount} results without marks`,
      { resultCount },
    );
  }
}

async function resizeSection(db: Database, examId: string, section: KeySection): Promise<void> {
  await db.execute(sql`set constraints result_subjects_section_fk deferred`);
  await db
    .update(examSections)
    .set({ questionCount: countScoredQuestions(section) })
    .where(and(eq(examSections.examId, examId), eq(examSections.subjectId, section.subjectId)));
}

/** Previews and, unless `dryRun` is set, stores `key` with the results that it changes. The caller holds `lockExam`. */
export async function saveKey(
  transaction: UserTransaction,
  exam: StoredExam,
  key: KeySection[],
  { dryRun }: { dryRun: boolean },
): Promise<Rescoring> {
  const { db } = transaction;
  const storedKey = await getStoredKey(db, exam.id);
  await assertKeyValid(db, exam, key, storedKey);
  const changedSections = key.filter(
    (section) => !isEqual(section, findBySubject(storedKey, section.subjectId)),
  );
  const resizedSections = key.filter(
    (section) =>
      countScoredQuestions(section) !== findBySubject(exam.sections, section.subjectId)?.questionCount,
  );
  await assertSectionsResizable(db, exam.id, resizedSections);
  const rescoredResults = await rescoreResults(transaction, exam, key);

  if (!dryRun) {
    await replaceStoredKey(db, exam, key);
    for (const section of resizedSections) await resizeSection(db, exam.id, section);
    const results = rescoredResults.map(({ result }) => result);
    const changedSubjectIds = uniq(rescoredResults.flatMap((rescored) => rescored.changedSubjectIds));
    if (results.length > 0)
      await saveResults(transaction, await getExam(db, exam.id), results, changedSubjectIds);
  }
  return {
    changes: rescoredResults
      .map(({ change }) => change)
      .filter((change) => change.changedSubjects.length > 0),
    unmarkedCount: await countUnmarkedResults(db, exam.id, changedSections),
  };
}
