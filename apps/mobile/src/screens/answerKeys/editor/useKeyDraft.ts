import { useState } from 'react';
import type { Exam } from '@netrota/core/api/exams';
import { createKeyDraft, type KeySection } from '@netrota/core/domain/answerKey';
import { findKeyProblem, type KeyProblem } from '@netrota/core/domain/answerKeyValidation';

interface KeyDraft {
  sections: KeySection[];
  /** The key to save. A section without any input is not part of it. */
  startedSections: KeySection[];
  problem: KeyProblem | null;
  isDirty: boolean;
  changeSection: (section: KeySection) => void;
}

function isStarted({ questions }: KeySection): boolean {
  return questions.some(
    ({ answer, topicId, bookletBNumber, cancellation }) =>
      answer ?? topicId ?? bookletBNumber ?? cancellation,
  );
}

export function useKeyDraft(exam: Exam, storedKey: KeySection[]): KeyDraft {
  const [editedSections, setEditedSections] = useState<Record<string, KeySection>>({});
  const initialSections = createKeyDraft(exam.sections, storedKey);
  const sections = initialSections.map((section) => editedSections[section.subjectId] ?? section);
  const startedSections = sections.filter(isStarted);
  return {
    sections,
    startedSections,
    problem:
      startedSections.map((section) => findKeyProblem(section, exam.sections, storedKey)).find(Boolean) ??
      null,
    isDirty: JSON.stringify(sections) !== JSON.stringify(initialSections),
    changeSection: (section) => setEditedSections({ ...editedSections, [section.subjectId]: section }),
  };
}
