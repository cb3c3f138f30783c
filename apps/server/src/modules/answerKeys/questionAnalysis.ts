import { and, eq, inArray } from 'drizzle-orm';
import { countBy, groupBy } from 'es-toolkit';
import type { QuestionAnalysis, QuestionStatistics } from '@netrota/core/api/answerSheets';
import { listAnswerOptions, type KeyQuestion } from '@netrota/core/domain/answerKey';
import type { ExamType } from '@netrota/core/domain/curriculum';
import {
  countOutcomes,
  gradeMarks,
  type GradedAnswer,
  type SectionMarks,
} from '@netrota/core/domain/markScoring';
import { collateTurkish } from '../../db/expressions';
import type { Database } from '../../db/pools';
import { resultMarks } from '../../db/schema/answerKeys';
import { classes } from '../../db/schema/people';
import { examResults, resultSubjects } from '../../db/schema/results';
import type { StoredExam } from '../exams/queries';
import { getStoredKey } from './storedKey';
import { isMarkedSubject } from './storedMarks';

/** The join leaves out the students who did not take the section. */
function listSectionMarks(
  db: Database,
  examId: string,
  subjectId: string,
  classId?: string,
): Promise<SectionMarks[]> {
  const isInClass = classId
    ? inArray(
        resultMarks.studentId,
        db
          .select({ studentId: examResults.studentId })
          .from(examResults)
          .where(and(eq(examResults.examId, examId), eq(examResults.classId, classId))),
      )
    : undefined;
  return db
    .select({ subjectId: resultMarks.subjectId, booklet: resultMarks.booklet, marks: resultMarks.marks })
    .from(resultMarks)
    .innerJoin(resultSubjects, isMarkedSubject)
    .where(and(eq(resultMarks.examId, examId), eq(resultMarks.subjectId, subjectId), isInClass));
}

function listExamClasses(db: Database, examId: string): Promise<QuestionAnalysis['classes']> {
  const classIds = db
    .select({ id: examResults.classId })
    .from(examResults)
    .where(eq(examResults.examId, examId));
  return db
    .select({ id: classes.id, name: classes.name })
    .from(classes)
    .where(inArray(classes.id, classIds))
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
  const sections: QuestionAnalysis['sections'] = [];
  for (const section of await getStoredKey(db, exam.id)) {
    const sheets = await listSectionMarks(db, exam.id, section.subjectId, classId);
    if (sheets.length === 0) continue;
    const answers = sheets.flatMap((sectionMarks) => gradeMarks(section, sectionMarks));
    const answersByNumber = groupBy(answers, ({ question }) => question.number);
    const questions = section.questions.map((question) =>
      calculateStatistics(question, answersByNumber[question.number] ?? [], exam.type),
    );
    sections.push({ subjectId: section.subjectId, sheetCount: sheets.length, questions });
  }
  return { sections, classes: await listExamClasses(db, exam.id) };
}
