import { SUBJECTS } from '@netrota/core/domain/curriculum';
import type { Option } from '../../../components/choice';
import { SubjectTile } from '../../../components/IconTile';
import { useSubjectTopics } from '../../../hooks/queries/useTopics';
import { useFormatter } from '../../../hooks/useFormatter';

interface CurriculumOptions {
  subjectOptions: Option<string>[];
  /** The topics of the selected subject. */
  topicOptions: Option<string>[];
}

export function useCurriculumOptions(subjectId: string | undefined): CurriculumOptions {
  const { formatSubject, formatTopic } = useFormatter();
  const topics = useSubjectTopics(subjectId ?? null);
  return {
    subjectOptions: SUBJECTS.map(({ id, examType }) => ({
      value: id,
      label: `${examType} ${formatSubject(id)}`,
      leading: <SubjectTile subjectId={id} />,
    })),
    topicOptions: topics.map((topic) => ({ value: topic.topicId, label: formatTopic(topic) })),
  };
}
