import type { Identity } from '../rows/identity';
import { InvalidRowError } from '../rows/rowErrors';
import { createNameCheck } from './createNameCheck';
import type { Candidate } from './listCandidates';
import { getNameKey } from './names';

/** Returns a function that matches by number, then e-mail, then a unique name, or throws an `InvalidRowError`. */
export function createStudentFinder(students: Candidate[]): (identity: Identity) => Candidate {
  const studentsByNumber = new Map(students.map((student) => [student.studentNumber, student]));
  const studentsByEmail = new Map(students.map((student) => [student.email, student]));
  const studentsByName = new Map<string, Candidate | 'ambiguous'>();
  for (const student of students) {
    const nameKey = getNameKey(student.fullName);
    studentsByName.set(nameKey, studentsByName.has(nameKey) ? 'ambiguous' : student);
  }
  const assertNameFits = createNameCheck(students);

  return ({ studentNumber, email, fullName }) => {
    const student =
      (studentNumber && studentsByNumber.get(studentNumber)) || (email && studentsByEmail.get(email));
    if (student) {
      if (fullName) assertNameFits(fullName, student);
      return student;
    }
    const namedStudent = fullName && studentsByName.get(getNameKey(fullName));
    if (!namedStudent) throw new InvalidRowError('student_not_found');
    if (namedStudent === 'ambiguous') throw new InvalidRowError('ambiguous_name');
    return namedStudent;
  };
}
