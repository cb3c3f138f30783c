import { isSubset } from 'es-toolkit';
import { getNameKey, splitName } from '../matching/names';
import { InvalidRowError } from '../rows/rowErrors';
import type { RosterPerson, RosterRecord } from './readRosterRows';
import type { RosterDraft } from './RosterDraft';
import type { RosterUser } from './rosterQueries';

// These rules are stricter than those for results: a wrong match shows a child to another family.

type StudentFields = RosterRecord['student'];

/** One name may omit a middle name of the other. */
function areNamesCompatible(left: string, right: string): boolean {
  return isSubset(splitName(left), splitName(right)) || isSubset(splitName(right), splitName(left));
}

function findStudentByName(
  draft: RosterDraft,
  { fullName, studentNumber, email }: StudentFields,
  classId: string | undefined,
): RosterUser | undefined {
  const candidates = draft
    .listUsersByName(fullName, 'student')
    .filter((user) => !(studentNumber && user.studentNumber) && !(email && user.email));
  const classmates = candidates.filter((user) => !classId || !user.classId || user.classId === classId);
  if (classmates.length === 1) return classmates[0];
  // Nothing tells a student who changed class from another student of the same name.
  if (candidates.length > 0) throw new InvalidRowError('ambiguous_name');
  return undefined;
}

/** Matches by number, then e-mail, then name and class. `undefined` means a new student. */
export function findRosterStudent(
  draft: RosterDraft,
  fields: StudentFields,
  classId: string | undefined,
): RosterUser | undefined {
  const emailOwner = draft.findUserByEmail(fields.email, 'student');
  const student = draft.findStudentByNumber(fields.studentNumber) ?? emailOwner;
  if (!student) return findStudentByName(draft, fields, classId);

  const hasOtherNumber =
    fields.studentNumber && student.studentNumber && student.studentNumber !== fields.studentNumber;
  if (emailOwner?.email && (emailOwner !== student || hasOtherNumber)) {
    throw new InvalidRowError('email_taken', { value: emailOwner.email });
  }
  if (!areNamesCompatible(fields.fullName, student.fullName)) {
    throw new InvalidRowError('name_mismatch', { fullName: student.fullName });
  }
  return student;
}

/**
 * Matches by e-mail, then by name among the student's own parents, then, only for a row without
 * e-mail, by phone and name together. `undefined` means a new parent.
 */
export function findRosterParent(
  draft: RosterDraft,
  { fullName, email, phone }: RosterPerson,
  studentId: string,
): RosterUser | undefined {
  const parent =
    draft.findUserByEmail(email, 'parent') ??
    draft
      .listParents(studentId)
      .find((user) => !(email && user.email) && getNameKey(user.fullName) === getNameKey(fullName));
  if (parent || email || !phone) return parent;
  return draft.listUsersByName(fullName, 'parent').find((user) => user.phone === phone);
}
