import { differenceBy, isEqual, partition, uniqBy } from 'es-toolkit';
import type { ClassChoice, RosterPreview } from '@netrota/core/api/importRoster';
import type { RowError } from '@netrota/core/api/importSchemas';
import { convertRecords } from '../rows/convertRecords';
import { applyRosterRecord } from './applyRosterRecord';
import { createClassResolver } from './createClassResolver';
import type { RosterRecord } from './readRosterRows';
import { RosterDraft } from './RosterDraft';
import type { RosterChanges, StoredRoster } from './rosterQueries';

interface RosterPlan {
  changes: RosterChanges;
  rows: RosterPreview[];
  errors: RowError[];
}

/** Works out what `records` would change in `stored`, without writing. */
export async function planRoster(
  stored: StoredRoster,
  records: RosterRecord[],
  classChoices: ClassChoice[] = [],
): Promise<RosterPlan> {
  const draft = new RosterDraft(stored);
  const resolveClass = createClassResolver(stored, classChoices);
  const appliedStudentIds = new Set<string>();
  const { records: appliedRows, errors } = await convertRecords(records, (record) => {
    const rosterClass = resolveClass(record);
    const studentId = applyRosterRecord(draft, record, rosterClass, appliedStudentIds);
    appliedStudentIds.add(studentId);
    return { lineNumber: record.lineNumber, studentId, rosterClass };
  });

  const usedClasses = new Set(appliedRows.flatMap(({ rosterClass }) => rosterClass ?? []));
  const newClasses = differenceBy([...usedClasses], stored.classes, ({ id }) => id);
  const storedUsers = new Map(stored.users.map((user) => [user.id, user]));
  const [keptUsers, newUsers] = partition([...draft.usersById.values()], ({ id }) => storedUsers.has(id));
  const changedUsers = keptUsers.filter((user) => !isEqual(user, storedUsers.get(user.id)));

  const classNames = new Map([...stored.classes, ...newClasses].map(({ id, name }) => [id, name]));
  const changedIds = new Set([
    ...changedUsers.map(({ id }) => id),
    ...draft.newLinks.map(({ studentId }) => studentId),
  ]);
  const rows = uniqBy(appliedRows, ({ studentId }) => studentId).flatMap(
    ({ lineNumber, studentId }): RosterPreview[] => {
      const user = draft.usersById.get(studentId);
      if (!user) return [];
      const parents = draft.listParents(studentId);
      const storedStatus = [user, ...parents].some(({ id }) => changedIds.has(id)) ? 'updated' : 'unchanged';
      const status = storedUsers.has(studentId) ? storedStatus : 'created';
      const student = { ...user, className: classNames.get(user.classId ?? '') ?? null };
      return [{ lineNumber, student, status, parentNames: parents.map(({ fullName }) => fullName) }];
    },
  );
  return { changes: { newClasses, newUsers, changedUsers, newLinks: draft.newLinks }, rows, errors };
}
