import type { PublisherScore } from '@netrota/core/api/results';
import type { SectionMarks } from '@netrota/core/domain/markScoring';
import type { TopicCounts } from '@netrota/core/domain/resultValidation';
import type { SubjectCounts } from '@netrota/core/domain/takenSections';
import type { SourceRecord } from '../rows/identity';

/** One student's result as a file states it. Each file format has a reader that produces these. */
export interface ResultRecord extends SourceRecord {
  /** The sections that the file contains. The student's other stored sections are kept. */
  subjects: SubjectCounts[];
  /** `lineNumber` is set where a topic has a row of its own. */
  topics: (TopicCounts & { lineNumber?: number })[];
  /** Omitted when the file has no score columns, which keeps the stored scores. */
  scores?: PublisherScore[];
  /** Set when `subjects` and `topics` were scored from an answer sheet. */
  marks?: SectionMarks[];
}
