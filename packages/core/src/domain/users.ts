import type { ExamTrack } from './curriculum';

export const USER_ROLES = ['student', 'parent', 'teacher', 'admin'] as const;
export type UserRole = (typeof USER_ROLES)[number];

export const STAFF_ROLES = ['teacher', 'admin'] as const;

const LGS_GRADE_LEVEL = 8;

/** The `gradeLevel` of a class of high school graduates. */
export const GRADUATE_GRADE_LEVEL = 13;

export function getDefaultExamTrack(gradeLevel: number): ExamTrack {
  return gradeLevel <= LGS_GRADE_LEVEL ? 'LGS' : 'YKS';
}

/** Removes leading zeros. Publishers write `0` for a missing number, which gives `null`. */
export function normalizeStudentNumber(studentNumber: string): string | null {
  return studentNumber.trim().replace(/^0+/, '') || null;
}
