import { and, eq } from 'drizzle-orm';
import { countBy, groupBy, uniq } from 'es-toolkit';
import type { QuestionAnalysis, QuestionStatistics } from '@netrota/core/api/answerSheets';
import { listAnswerOptions, type KeyQuestion } from '@netrota/core/domain/answerKey';
import type { ExamType } from '@netrota/core/domain/curriculum';
import {
  countOutcomes,
  gradeMarks,
  type GradedAnswer,
  type SectionMarks,
} from '@netrota/core/domain/markScoring';
import { collateTurkish, equalsAny } from '../../db/expressions';
import type { Database } from '../../db/pools';
import { resultMarks } from '../../db/schema/answerKeys';
import { classes } from '../../db/schema/people';
import { examResults, resultSubjects } from '../../db/schema/results';
import type { StoredExam } from '../exams/queries';
import { getStoredKey } from './storedKey';

/**
 * The marks of those `studentIds` who took the section. The rows are matched here because, right after an
 * import, the planner expects few of them and would run a join as a quadratic nested loop.
 */
async function listSectionMarks(
  db: Database,
  examId: string,
  subjectId: string,
  studentIds: Set<string>,
): Promise<SectionMarks[]> {
  const subjectRows = await db
    .select({ studentId: resultSubjects.studentId })
    .from(resultSubjects)
    .where(and(eq(resultSubjects.examId, examId), eq(resultSubjects.subjectId, subjectId)));
  const participantIds = new Set(subjectRows.map((row) => row.studentId));
  const markRows = await db
    .select()
    .from(resultMarks)
    .where(and(eq(resultMarks.examId, examId), eq(resultMarks.subjectId, subjectId)));
  return markRows.filter(({ studentId }) => studentIds.has(studentId) && participantIds.has(studentId));
}

function listClasses(db: Database, classIds: string[]): Promise<QuestionAnalysis['classes']> {
  return db
    .select({ id: classes.id, name: classes.name })
    .from(classes)
    .where(equalsAny(classes.id, classIds))
    .orderBy(classes.gradeLevel, collateTurkish(classes.name));
}

function calculateStatistics(
  question: KeyQuestion,
  answers: GradedAnswer[],
  examType: ExamType,
): QuestionStatistics {
  const markCounts = countBy(answers, ({ mark }) => mark);
  const optionCounts = listAnswerOptions(examType).map((option) => ({
    option,
    count: markCounts[option] ?? 0,
  }));
  const wrongOptions = optionCounts.filter(
    ({ option, count }) => count > 0 && option !== question.answer && !question.cancellation,
  );
  const topCount = Math.max(...wrongOptions.map(({ count }) => count));
  const topWrongOptions = wrongOptions.filter(({ count }) => count === topCount).map(({ option }) => option);
  return { ...question, ...countOutcomes(answers), optionCounts, topWrongOptions };
}

export async function getQuestionAnalysis(
  db: Database,
  exam: StoredExam,
  classId?: string,
): Promise<QuestionAnalysis> {
  const results = await db
    .select({ studentId: examResults.studentId, classId: examResults.classId })
    .from(examResults)
    .where(eq(examResults.examId, exam.id));
  const selectedResults = results.filter((result) => !classId || result.classId === classId);
  const studentIds = new Set(selectedResults.map((result) => result.studentId));
  const classIds = uniq(results.flatMap((result) => result.classId ?? []));

  const sections: QuestionAnalysis['sections'] = [];
  for (const section of await getStoredKey(db, exam.id)) {
    const sheets = await listSectionMarks(db, exam.id, section.subjectId, studentIds);
    if (sheets.length === 0) continue;
    const answers = sheets.flatMap((sectionMarks) => gradeMarks(section, sectionMarks));
    const answersByNumber = groupBy(answers, ({ question }) => question.number);
    const questions = section.questions.map((question) =>
      calculateStatistics(question, answersByNumber[question.number] ?? [], exam.type),
    );
    sections.push({ subjectId: section.subjectId, sheetCount: sheets.length, questions });
  }
  return { sections, classes: await listClasses(db, classIds) };
}
