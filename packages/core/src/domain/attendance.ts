import type { UserRole } from './users';

export const BATCH_STATUSES = ['submitted', 'approved', 'rejected'] as const;
export type BatchStatus = (typeof BATCH_STATUSES)[number];

/** The marks of a roll call. Only an admin's correction can excuse a student. */
export const ROLL_CALL_MARKS = ['present', 'absent', 'late'] as const;
export const ATTENDANCE_MARKS = [...ROLL_CALL_MARKS, 'excused'] as const;
export type AttendanceMark = (typeof ATTENDANCE_MARKS)[number];

/** In a roll call, an excused student is absent. */
export function getRollCallMark(mark: AttendanceMark): (typeof ROLL_CALL_MARKS)[number] {
  return mark === 'excused' ? 'absent' : mark;
}

/** The marks that staff with `role` can give. `status` is undefined before the first submission. */
export function listAllowedMarks(role: UserRole, status: BatchStatus | undefined): readonly AttendanceMark[] {
  if (status !== 'approved') return ROLL_CALL_MARKS;
  return role === 'admin' ? ATTENDANCE_MARKS : [];
}
