import type { ResultDetail } from '@netrota/core/api/results';
import type { Topic } from '@netrota/core/api/topics';
import type { AnswerCounts } from '@netrota/core/domain/net';
import {
  completeSectionCounts,
  type EnteredCounts,
  type ExamSection,
  type ResultCounts,
} from '@netrota/core/domain/resultValidation';

export const MEASURES: (keyof AnswerCounts)[] = ['correct', 'wrong', 'blank'];
export const EMPTY_COUNTS: EnteredCounts = { correct: null, wrong: null, blank: null };

export type TopicDraft = Topic & EnteredCounts;

export interface SectionDraft extends ExamSection {
  counts: EnteredCounts;
  topics: TopicDraft[];
}

export function createSectionDrafts(sections: ExamSection[], result: ResultDetail | null): SectionDraft[] {
  return sections.map(({ subjectId, questionCount }) => {
    const subject = result?.subjects.find((row) => row.subjectId === subjectId);
    return {
      subjectId,
      questionCount,
      // The blank count stays derived, so that correcting one number keeps the sum.
      counts: subject ? { correct: subject.correct, wrong: subject.wrong, blank: null } : EMPTY_COUNTS,
      topics: result?.topics.filter((topic) => topic.subjectId === subjectId) ?? [],
    };
  });
}

export function convertDraftsToCounts(drafts: SectionDraft[]): ResultCounts {
  return {
    subjects: drafts.flatMap((draft) => completeSectionCounts(draft, draft.counts) ?? []),
    topics: drafts
      .flatMap((draft) => draft.topics)
      .map(({ topicId, subjectId, correct, wrong, blank }) => ({
        topicId,
        subjectId,
        correct: correct ?? 0,
        wrong: wrong ?? 0,
        blank: blank ?? 0,
      })),
  };
}
