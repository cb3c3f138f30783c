import { countBy, partition } from 'es-toolkit';
import type { RowError, StudentAssignment } from '@netrota/core/api/importSchemas';
import { ApiError } from '../../../http/ApiError';
import { convertRecords, type RecordSet } from '../rows/convertRecords';
import type { SourceRecord } from '../rows/identity';
import { createRowError, mergeRowErrors } from '../rows/rowErrors';
import { createStudentFinder } from './createStudentFinder';
import { createStudentSuggester } from './createStudentSuggester';
import type { Candidate } from './listCandidates';

// Bounds the time for suggestions: each one compares a row with every unmatched student.
const MAX_NAME_COMPARISON_COUNT = 200_000;

export type Matched<Item> = Item & { student: Candidate; isAssigned: boolean };

function resolveAssignments(students: Candidate[], assignments: StudentAssignment[]): Map<number, Candidate> {
  const studentsById = new Map(students.map((student) => [student.id, student]));
  return new Map(
    assignments.map(({ lineNumber, studentId }) => {
      const student = studentsById.get(studentId);
      if (!student)
        throw new ApiError('invalid_reference', `studentId ${studentId} is not an active student`);
      return [lineNumber, student];
    }),
  );
}

/** Of several records for one student, only one that the admin assigned is accepted. */
function partitionDuplicates<Item>(
  records: Matched<Item>[],
): [unique: Matched<Item>[], duplicates: Matched<Item>[]] {
  const recordCounts = countBy(records, ({ student }) => student.id);
  const assignedCounts = countBy(
    records.filter(({ isAssigned }) => isAssigned),
    ({ student }) => student.id,
  );
  return partition(
    records,
    ({ student, isAssigned }) => (isAssigned ? assignedCounts : recordCounts)[student.id] === 1,
  );
}

function addSuggestions(errors: RowError[], records: SourceRecord[], students: Candidate[]): RowError[] {
  const identitiesByLine = new Map(records.map(({ lineNumber, identity }) => [lineNumber, identity]));
  const suggestStudents = createStudentSuggester(students);
  return errors.map((error, index) => {
    const identity = identitiesByLine.get(error.lineNumber);
    const isWithinLimit = index * students.length < MAX_NAME_COMPARISON_COUNT;
    return { ...error, suggestedStudentIds: identity && isWithinLimit ? suggestStudents(identity) : [] };
  });
}

/** Gives each record its student. `assignableStudents` are those whom the admin can choose for the others. */
export async function matchStudents<Item extends SourceRecord>(
  sourceRecords: Item[],
  students: Candidate[],
  assignments: StudentAssignment[] = [],
): Promise<RecordSet<Matched<Item>> & { assignableStudents: Candidate[] }> {
  const assignedStudents = resolveAssignments(students, assignments);
  const findStudent = createStudentFinder(students);
  const found = await convertRecords(sourceRecords, (record) => ({
    student: assignedStudents.get(record.lineNumber) ?? findStudent(record.identity),
    isAssigned: assignedStudents.has(record.lineNumber),
    ...record,
  }));
  const [records, duplicates] = partitionDuplicates<Item>(found.records);
  const errors = mergeRowErrors(
    found.errors,
    duplicates.map((record) => createRowError(record, 'duplicate_student')),
  );
  if (errors.length === 0 && assignments.length === 0) return { records, errors, assignableStudents: [] };

  const matchedIds = new Set(
    records.filter(({ isAssigned }) => !isAssigned).map(({ student }) => student.id),
  );
  const assignableStudents = students.filter(({ id }) => !matchedIds.has(id));
  return { records, errors: addSuggestions(errors, sourceRecords, assignableStudents), assignableStudents };
}
