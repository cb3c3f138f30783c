import { and, eq } from 'drizzle-orm';
import type { ExamParticipant } from '@netrota/core/api/exams';
import type { Locale } from '@netrota/core/domain/curriculum';
import {
  COUNT_MEASURES,
  createMeasureField,
  getFieldName,
  listScoreTypes,
  SCORE_MEASURES,
  SUBJECT_MEASURES,
} from '@netrota/core/domain/importFields';
import { calculateNet } from '@netrota/core/domain/net';
import type { ResultCounts } from '@netrota/core/domain/resultValidation';
import { equalsAny } from '../../../db/expressions';
import type { UserTransaction } from '../../../db/runUserTransaction';
import { resultScores } from '../../../db/schema/results';
import { getExam, listParticipants, type StoredExam } from '../../exams/queries';
import { getStoredResults } from '../../exams/storedResults';
import { createStudentColumns } from '../columns/createStudentColumns';
import type { Workbook, WorkbookColumn } from '../grid/writeWorkbook';

type Column = WorkbookColumn<ExamParticipant>;

const TOTAL_NET_LABELS = { tr: 'Toplam Net', en: 'Total Net' };

function createSubjectColumns(
  exam: StoredExam,
  results: Record<string, ResultCounts>,
  locale: Locale,
): Column[] {
  return exam.sections.flatMap(({ subjectId }) =>
    SUBJECT_MEASURES.map((measure): Column => ({
      label: getFieldName(createMeasureField(subjectId, measure), locale),
      format: measure === 'net' ? 'net' : undefined,
      getValue: ({ studentId }) => {
        const counts = results[studentId]?.subjects.find((subject) => subject.subjectId === subjectId);
        return counts && (measure === 'net' ? calculateNet(counts, exam.type) : counts[measure]);
      },
    })),
  );
}

/** One column per score and rank that at least one student has. */
function createScoreColumns(
  exam: StoredExam,
  scores: (typeof resultScores.$inferSelect)[],
  locale: Locale,
): Column[] {
  return listScoreTypes(exam.type).flatMap((scoreType) => {
    const typeScores = scores.filter((score) => score.scoreType === scoreType);
    const scoresByStudent = new Map(typeScores.map((score) => [score.studentId, score]));
    return SCORE_MEASURES.filter((measure) => typeScores.some((score) => score[measure] !== null)).map(
      (measure): Column => ({
        label: getFieldName(createMeasureField(scoreType, measure), locale),
        getValue: ({ studentId }) => scoresByStudent.get(studentId)?.[measure],
      }),
    );
  });
}

export async function getResultExport(
  { db, user }: UserTransaction,
  examId: string,
): Promise<Workbook<ExamParticipant>> {
  const exam = await getExam(db, examId);
  const rows = (await listParticipants(db, exam)).filter(({ totalNet }) => totalNet !== null);
  const studentIds = rows.map(({ studentId }) => studentId);
  const scores = await db
    .select()
    .from(resultScores)
    .where(and(eq(resultScores.examId, examId), equalsAny(resultScores.studentId, studentIds)));
  const columns: Column[] = [
    ...createStudentColumns(user.locale),
    ...createSubjectColumns(exam, await getStoredResults(db, examId, studentIds), user.locale),
    { label: TOTAL_NET_LABELS[user.locale], format: 'net', getValue: ({ totalNet }) => totalNet },
    ...createScoreColumns(exam, scores, user.locale),
  ];
  return { name: exam.title, columns, rows };
}

export async function getResultTemplate(
  { db, user }: UserTransaction,
  examId: string,
): Promise<Workbook<ExamParticipant>> {
  const exam = await getExam(db, examId);
  const countColumns = exam.sections.flatMap(({ subjectId }) =>
    COUNT_MEASURES.map((measure) => ({
      label: getFieldName(createMeasureField(subjectId, measure), user.locale),
    })),
  );
  return {
    name: exam.title,
    columns: [...createStudentColumns(user.locale), ...countColumns],
    rows: await listParticipants(db, exam),
  };
}
