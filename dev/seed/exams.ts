import { eq } from 'drizzle-orm';
import type { PublisherScore } from '@netrota/core/api/results';
import { EXAM_TYPES, getExamTrack, type ExamType } from '@netrota/core/domain/curriculum';
import { addDaysToDate, getWeekStart } from '@netrota/core/domain/dates';
import { calculateTotalNet, countQuestions, sumAnswerCounts } from '@netrota/core/domain/net';
import { isInStudyField, type SubjectCounts } from '@netrota/core/domain/takenSections';
import { exams } from '../../apps/server/src/db/schema/exams';
import { getExam, type StoredExam } from '../../apps/server/src/modules/exams/queries';
import type { StudentResult } from '../../apps/server/src/modules/exams/resultRows';
import { saveResults } from '../../apps/server/src/modules/exams/saveResults';
import { createExam } from '../../apps/server/src/modules/exams/service';
import type { UserRow } from '../../apps/server/src/modules/users/insertUsers';
import { pickCyclically } from './names';
import type { SeedContext } from './seedContext';
import { simulateResult } from './simulateResult';

const DAYS_BETWEEN_EXAMS = 14;
const PUBLISHERS = ['Ardıç Yayınları', 'Pusula Yayınları', 'Kuzey Akademi'];
const GENERAL_PARTICIPANT_COUNT = 48_000;
/** Added to every student's success probability, one per exam: the sixth exam is a hard one. */
const EXAM_OFFSETS = [0, 0.02, -0.03, 0.01, 0.02, -0.08, 0, 0.02];
/** Change in success probability per exam: students improve, stall or decline. */
const STUDENT_SLOPES = [0.03, 0.012, 0, 0.02, 0.006, 0.016, 0, -0.035, 0.01, 0.022];

function createScore(exam: StoredExam, student: UserRow, subjects: SubjectCounts[]): PublisherScore {
  const netRatio = Math.max(
    0,
    calculateTotalNet(subjects, exam.type) / countQuestions(sumAnswerCounts(subjects)),
  );
  return {
    scoreType: exam.type === 'AYT' ? (student.studyField ?? 'SAY') : exam.type,
    score: 170 + 330 * netRatio,
    classRank: null,
    institutionRank: null,
    districtRank: null,
    provinceRank: null,
    generalRank: 1 + Math.round(GENERAL_PARTICIPANT_COUNT * (1 - netRatio) ** 2),
  };
}

function createResults(
  { classes, generateRandom }: SeedContext,
  exam: StoredExam,
  examIndex: number,
): StudentResult[] {
  const students = classes
    .filter(({ examTrack }) => examTrack === getExamTrack(exam.type))
    .flatMap((seededClass) => seededClass.students);
  return students.flatMap((student, studentIndex) => {
    const isAbsent = studentIndex > 0 && (studentIndex + examIndex * 5) % 19 === 0;
    if (isAbsent) return [];
    const initialProbability = 0.62 + 0.18 * Math.sin(studentIndex * 2.9);
    const successProbability =
      initialProbability +
      pickCyclically(STUDENT_SLOPES, studentIndex) * examIndex +
      pickCyclically(EXAM_OFFSETS, examIndex);
    const sections = exam.sections.filter(
      ({ subjectId }) => exam.type !== 'AYT' || isInStudyField(subjectId, student.studyField),
    );
    const counts = simulateResult(sections, { studentIndex, successProbability, generateRandom });
    return [{ student, ...counts, scores: [createScore(exam, student, counts.subjects)] }];
  });
}

async function seedExam(context: SeedContext, type: ExamType, examIndex: number): Promise<void> {
  const { db, institutionId, logins, now, today } = context;
  // TYT is held on Saturdays, LGS and AYT on Sundays.
  const latestDate = addDaysToDate(getWeekStart(today), type === 'TYT' ? -2 : -1);
  const examId = await createExam(db, institutionId, {
    type,
    title: `${type} Genel Deneme ${examIndex + 1}`,
    publisher: pickCyclically(PUBLISHERS, examIndex),
    date: addDaysToDate(latestDate, (examIndex + 1 - EXAM_OFFSETS.length) * DAYS_BETWEEN_EXAMS),
  });
  const exam = await getExam(db, examId);
  await saveResults(
    { db, now, user: { ...logins.admin, sessionId: '' } },
    exam,
    createResults(context, exam, examIndex),
  );
  await db
    .update(exams)
    .set({ published: true, ranksPublished: examIndex > 0 })
    .where(eq(exams.id, examId));
}

export async function seedExams(context: SeedContext): Promise<void> {
  for (const examIndex of EXAM_OFFSETS.keys()) {
    for (const examType of EXAM_TYPES) await seedExam(context, examType, examIndex);
  }
  // A draft without results, into which dev/samples/tyt-net-list.xlsx can be imported.
  await createExam(context.db, context.institutionId, {
    type: 'TYT',
    title: `TYT Genel Deneme ${EXAM_OFFSETS.length + 1}`,
    publisher: pickCyclically(PUBLISHERS, EXAM_OFFSETS.length),
    date: context.today,
  });
}
