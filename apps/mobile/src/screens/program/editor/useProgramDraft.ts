import { useState } from 'react';
import type { StudyProgram } from '@netrota/core/api/program';
import type { DraftTask } from './draftTasks';

export interface ProgramDraft {
  tasks: DraftTask[];
  /** The version that the first edit started from. */
  version: number;
  copyStudentIds: string[];
}

/** The props of a control that edits the whole week's `tasks`. */
export interface DraftProps {
  program: StudyProgram;
  tasks: DraftTask[];
  onChange: (tasks: DraftTask[]) => void;
}

interface DraftState {
  draft: ProgramDraft;
  isDirty: boolean;
  updateDraft: (changes: Partial<ProgramDraft>) => void;
  resetDraft: () => void;
}

/** The draft follows `program` until the first edit, so a refresh of a cached week causes no conflict. */
export function useProgramDraft({ tasks, version }: StudyProgram): DraftState {
  const [editedDraft, setEditedDraft] = useState<ProgramDraft | null>(null);
  const draft = editedDraft ?? { tasks, version, copyStudentIds: [] };
  return {
    draft,
    isDirty: editedDraft !== null,
    updateDraft: (changes) => setEditedDraft({ ...draft, ...changes }),
    resetDraft: () => setEditedDraft(null),
  };
}
