import type {
  SchoolAdminSummary,
  SchoolStudentSummary,
  SchoolTeacherSummary,
} from '@netrota/core/api/school';

export function getSchoolAdminSummary(...args: unknown[]): Promise<SchoolAdminSummary> {
  void args;
  return Promise.resolve({});
}

export function getSchoolStudentSummary(...args: unknown[]): Promise<SchoolStudentSummary> {
  void args;
  return Promise.resolve({});
}

export function getSchoolTeacherSummary(...args: unknown[]): Promise<SchoolTeacherSummary> {
  void args;
  return Promise.resolve({});
}
