export const BATCH_STATUSES = ['submitted', 'approved', 'rejected'] as const;
export type BatchStatus = (typeof BATCH_STATUSES)[number];

/** The marks of a roll call. Only an admin's correction can excuse a student. */
export const ROLL_CALL_MARKS = ['present', 'absent', 'late'] as const;
export const ATTENDANCE_MARKS = [...ROLL_CALL_MARKS, 'excused'] as const;
export type AttendanceMark = (typeof ATTENDANCE_MARKS)[number];
