import { and, eq, lte } from 'drizzle-orm';
import { MAX_GRADE_SCORE } from '@netrota/core/api/reportCards';
import { addDaysToDate } from '@netrota/core/domain/dates';
import { DEFAULT_GRADE_SUBJECTS } from '@netrota/core/domain/reportCards';
import { createDefaultTerms } from '@netrota/core/domain/terms';
import { terms } from '../../apps/server/src/db/schema/institutions';
import {
  saveReportCards,
  type StudentGrades,
} from '../../apps/server/src/modules/reportCards/saveReportCards';
import { pickCyclically } from './names';
import type { SeedContext } from './seedContext';

const BASE_SCORES = [80, 72, 84, 61, 77, 54, 68];
const SCORE_SPREAD = 18;

function createTermCards({ classes, generateRandom }: SeedContext): StudentGrades[] {
  const generateScore = (baseScore: number): number =>
    Math.min(MAX_GRADE_SCORE, Math.round(baseScore + generateRandom() * SCORE_SPREAD));
  return classes.flatMap(({ examTrack, students }) =>
    students.map((student, index) => ({
      studentId: student.id,
      grades: DEFAULT_GRADE_SUBJECTS[examTrack].map((subjectName) => ({
        subjectName,
        score: generateScore(pickCyclically(BASE_SCORES, index)),
      })),
    })),
  );
}

async function insertPreviousSchoolYear({ db, institutionId, today }: SeedContext): Promise<void> {
  const schoolYearStart = createDefaultTerms(today)[0]?.startDate ?? today;
  const previousTerms = createDefaultTerms(addDaysToDate(schoolYearStart, -1));
  await db.insert(terms).values(previousTerms.map((term) => ({ ...term, institutionId })));
}

/** Gives every student a card for each term that has started, from the previous school year on. */
export async function seedReportCards(context: SeedContext): Promise<void> {
  const { db, institutionId, today } = context;
  await insertPreviousSchoolYear(context);
  const startedTerms = await db
    .select({ termId: terms.id })
    .from(terms)
    .where(and(eq(terms.institutionId, institutionId), lte(terms.startDate, today)))
    .orderBy(terms.startDate);
  for (const { termId } of startedTerms) {
    await saveReportCards(db, { institutionId, termId }, createTermCards(context));
  }
}
