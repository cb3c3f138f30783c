import { uniqBy } from 'es-toolkit';
import { createUserRow } from '../../users/insertUsers';
import { InvalidRowError } from '../rows/rowErrors';
import { findRosterParent, findRosterStudent } from './findRosterUsers';
import type { RosterPerson, RosterRecord } from './readRosterRows';
import type { RosterDraft } from './RosterDraft';
import type { ClassRow, RosterUser } from './rosterQueries';

/** A stored address is never replaced, because the user signs in with it. */
function mergeContact(user: RosterUser, { email, phone }: RosterPerson): RosterUser {
  if (user.deactivatedAt) throw new InvalidRowError('user_deactivated', { fullName: user.fullName });
  return { ...user, email: user.email ?? email, phone: phone ?? user.phone };
}

function mergeStudent(
  user: RosterUser,
  fields: RosterRecord['student'],
  rosterClass: ClassRow | null,
): RosterUser {
  const examTrack = rosterClass && rosterClass.id !== user.classId ? rosterClass.examTrack : user.examTrack;
  return {
    ...mergeContact(user, fields),
    studentNumber: user.studentNumber ?? fields.studentNumber,
    classId: rosterClass?.id ?? user.classId,
    examTrack,
    studyField: examTrack === 'YKS' ? (fields.studyField ?? user.studyField) : null,
  };
}

/**
 * Adds the record's people and links to `draft`, and returns the student's id. A record that is
 * rejected changes nothing. `appliedStudentIds` holds the students of the earlier records.
 */
export function applyRosterRecord(
  draft: RosterDraft,
  record: RosterRecord,
  rosterClass: ClassRow | null,
  appliedStudentIds: ReadonlySet<string>,
): string {
  const createUser = (role: RosterUser['role'], { fullName }: RosterPerson): RosterUser =>
    createUserRow({ institutionId: draft.stored.institutionId, role, fullName });

  const matchedStudent =
    findRosterStudent(draft, record.student, rosterClass?.id) ?? createUser('student', record.student);
  const student = mergeStudent(matchedStudent, record.student, rosterClass);
  // A further row for a student adds a parent. It needs more than an equal name, and the same class.
  const canRepeat =
    (record.student.studentNumber || record.student.email) && student.classId === matchedStudent.classId;
  if (appliedStudentIds.has(student.id) && !canRepeat) throw new InvalidRowError('duplicate_student');
  // Two parents who share an address share an account.
  const parents = uniqBy(record.parents, ({ email, fullName }) => email ?? fullName).map((fields) =>
    mergeContact(findRosterParent(draft, fields, student.id) ?? createUser('parent', fields), fields),
  );

  draft.putUser(student);
  for (const parent of parents) {
    draft.putUser(parent);
    draft.linkParent(parent.id, student.id);
  }
  return student.id;
}
