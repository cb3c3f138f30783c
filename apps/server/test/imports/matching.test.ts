import { expect, test } from 'vitest';
import { matchStudents } from '../../src/modules/imports/matching/matchStudents';

const STUDENTS = [
  { id: 'deniz', studentNumber: '164', fullName: 'Deniz İnce', email: 'deniz@example.com' },
  { id: 'ali', studentNumber: '165', fullName: 'Ali İnce', email: null },
  { id: 'tugce', studentNumber: null, fullName: 'Tuğçe Işık', email: null },
  { id: 'ada-1', studentNumber: '297', fullName: 'Ada Taş', email: null },
  { id: 'ada-2', studentNumber: '298', fullName: 'Ada Taş', email: null },
].map((student) => ({ ...student, classId: null, className: null, studyField: null }));

function matchIdentities(identities: object[], assignments = []) {
  const records = identities.map((identity, index) => ({
    lineNumber: index + 2,
    identity: { studentNumber: null, fullName: null, email: null, className: null, ...identity },
  }));
  return matchStudents(records, STUDENTS, assignments);
}

test.each([
  ['number', { studentNumber: '164' }, 'deniz'],
  ['number before e-mail', { studentNumber: '165', email: 'deniz@example.com' }, 'ali'],
  ['e-mail', { studentNumber: '999', email: 'deniz@example.com' }, 'deniz'],
  ['a folded name', { fullName: 'TUGCE ISIK' }, 'tugce'],
  ['a name with the surname first', { fullName: 'Işık, Tuğçe' }, 'tugce'],
  ['number despite a middle name', { studentNumber: '164', fullName: 'Deniz Su İnce' }, 'deniz'],
  ['number among equal names', { studentNumber: '298', fullName: 'Ada Taş' }, 'ada-2'],
])('matches by %s', async (_, identity, expectedId) => {
  expect((await matchIdentities([identity])).records).toMatchObject([{ student: { id: expectedId } }]);
});

test.each([
  ['an unknown student', 'student_not_found', { studentNumber: '999', fullName: 'Can Er' }],
  ['a row without identity', 'student_not_found', {}],
  ['a name that two students have', 'ambiguous_name', { fullName: 'Ada Taş' }],
  [
    "a name that shares no word with the numbered student's",
    'name_mismatch',
    { studentNumber: '164', fullName: 'Can Er' },
  ],
  ['a name that fits a sibling better', 'name_mismatch', { studentNumber: '164', fullName: 'Ali İnce' }],
])('reports %s as %s', async (_, code, identity) => {
  expect(await matchIdentities([identity])).toMatchObject({ records: [], errors: [{ lineNumber: 2, code }] });
});

test('accepts neither of two rows for one student', async () => {
  const { errors } = await matchIdentities([{ studentNumber: '164' }, { fullName: 'Deniz İnce' }]);
  expect(errors.map(({ code }) => code)).toEqual(['duplicate_student', 'duplicate_student']);
});

test('accepts the one of two rows that the admin assigned', async () => {
  const { records } = await matchIdentities(
    [{ studentNumber: '164' }, { studentNumber: '164' }],
    [{ lineNumber: 3, studentId: 'deniz' }],
  );
  expect(records).toMatchObject([{ lineNumber: 3 }]);
});

test('suggests a student whose name is misspelled', async () => {
  const { errors } = await matchIdentities([{ fullName: 'TUGCA ISK' }]);
  expect(errors[0].suggestedStudentIds).toEqual(['tugce']);
});

test('does not suggest a student whom another row matched', async () => {
  const { errors } = await matchIdentities([{ studentNumber: '297' }, { fullName: 'Ada Taş' }]);
  expect(errors[0].suggestedStudentIds).toEqual(['ada-2']);
});
