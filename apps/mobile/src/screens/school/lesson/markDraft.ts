import type { AttendanceEntry } from '@netrota/core/api/schoolLessons';
import { getRollCallMark, type AttendanceMark } from '@netrota/core/domain/attendance';
import { createStore, type StoreApi } from 'zustand';

/** The marks that the user has set and not saved, by student id. */
type DraftMarks = Record<string, AttendanceMark>;

/** A store instead of component state, so that a new mark renders only the components that select it. */
export type MarkDraft = StoreApi<DraftMarks>;

export function createMarkDraft(): MarkDraft {
  return createStore<DraftMarks>(() => ({}));
}

export function applyDraftMarks(roster: AttendanceEntry[], marks: DraftMarks): AttendanceEntry[] {
  return roster.map(({ studentId, mark }) => ({ studentId, mark: marks[studentId] ?? mark }));
}

export function hasChangedMarks(roster: AttendanceEntry[], marks: DraftMarks): boolean {
  return roster.some(({ studentId, mark }) => (marks[studentId] ?? mark) !== mark);
}

export function copyMarks(draft: MarkDraft, entries: AttendanceEntry[]): void {
  draft.setState(
    Object.fromEntries(entries.map(({ studentId, mark }) => [studentId, getRollCallMark(mark)])),
  );
}
