import { randomUUID } from 'node:crypto';
import type { ClassChoice } from '@netrota/core/api/importRoster';
import { foldText } from '@netrota/core/domain/text';
import { getDefaultExamTrack, GRADUATE_GRADE_LEVEL } from '@netrota/core/domain/users';
import { getClassKey } from '../rows/identity';
import type { RosterRecord } from './readRosterRows';
import type { ClassRow, StoredRoster } from './rosterQueries';

const EXAM_YEAR_GRADE_LEVELS = { LGS: 8, YKS: 12 };

function proposeGradeLevel(className: string, hasStudyField: boolean): number {
  const foldedName = foldText(className);
  if (/mezun|graduate/.test(foldedName)) return GRADUATE_GRADE_LEVEL;
  // Tutoring centres also number their classes 801 and 1203.
  const [leadingGrade] = /^(1[0-2]|[1-9])/.exec(foldedName) ?? [];
  if (leadingGrade) return Number(leadingGrade);
  return EXAM_YEAR_GRADE_LEVELS[hasStudyField || /yks|tyt|ayt/.test(foldedName) ? 'YKS' : 'LGS'];
}

/** Returns a function that gives a record's stored class, or a new one with the chosen or proposed grade and track. */
export function createClassResolver(
  { institutionId, classes }: StoredRoster,
  choices: ClassChoice[],
): (record: RosterRecord) => ClassRow | null {
  const classesByName = new Map(classes.map((row) => [row.name, row]));
  const classesByKey = new Map(classes.map((row) => [getClassKey(row.name), row]));

  return ({ className: name, student }) => {
    if (!name) return null;
    const knownClass = classesByName.get(name) ?? classesByKey.get(getClassKey(name));
    if (knownClass) return knownClass;
    const gradeLevel = proposeGradeLevel(name, student.studyField !== null);
    const proposal = { name, gradeLevel, examTrack: getDefaultExamTrack(gradeLevel) };
    const newClass = {
      ...(choices.find((choice) => choice.name === name) ?? proposal),
      id: randomUUID(),
      institutionId,
    };
    classesByKey.set(getClassKey(name), newClass);
    return newClass;
  };
}
