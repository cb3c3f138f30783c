/**
 * The callers of the access matrices. Their target is `student`, the seeded LGS student. `unrelated*` users
 * belong to another class of the same institution, and `foreign*` users to another institution.
 */
export const STUDENTS = ['student', 'classmate', 'unrelatedStudent', 'foreignStudent'] as const;
const PARENTS = ['parent', 'unrelatedParent', 'foreignParent'] as const;
export const TEACHERS = ['teacher', 'guidanceTeacher', 'unrelatedTeacher', 'foreignTeacher'] as const;
export const ADMINS = ['admin', 'foreignAdmin'] as const;
export const SIGNED_IN_USERS = [...STUDENTS, ...PARENTS, ...TEACHERS, ...ADMINS] as const;
export const CALLER_NAMES = ['anonymous', ...SIGNED_IN_USERS] as const;

export type CallerName = (typeof CALLER_NAMES)[number];

export const CLASS_STAFF = ['teacher', 'guidanceTeacher', 'admin'] as const;
/** The users who may read the target student's data. */
export const STUDENT_READERS = ['student', 'parent', ...CLASS_STAFF] as const;
export const CLASS_READERS = [...STUDENT_READERS, 'classmate'] as const;
export const INSTITUTION_USERS = [
  ...CLASS_READERS,
  'unrelatedStudent',
  'unrelatedParent',
  'unrelatedTeacher',
] as const;
export const INSTITUTION_STAFF = [...CLASS_STAFF, 'unrelatedTeacher'] as const;
