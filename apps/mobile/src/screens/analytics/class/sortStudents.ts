import type { StudentPerformance } from '@netrota/core/api/analyticsClasses';

export const STUDENT_SORT_KEYS = ['fullName', 'averageNet', 'netChange'] as const;
export type StudentSortKey = (typeof STUDENT_SORT_KEYS)[number];

function compareDescendingNullsLast(left: number | null, right: number | null): number {
  if (left === right) return 0;
  if (left === null) return 1;
  return right === null ? -1 : right - left;
}

/** `students` must be in name order, which ties keep. */
export function sortStudents(students: StudentPerformance[], sortKey: StudentSortKey): StudentPerformance[] {
  if (sortKey === 'fullName') return students;
  return [...students].sort((left, right) => compareDescendingNullsLast(left[sortKey], right[sortKey]));
}
