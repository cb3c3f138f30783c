import type { Topic } from '@netrota/core/api/topics';
import { BUILT_IN_TOPICS } from '@netrota/core/domain/curriculum';
import type { StoredExam } from '../../exams/queries';
import { createLabelLookup, type LabelEntry, type LabelLookup } from '../columns/labels';
import { InvalidRowError } from '../rows/rowErrors';
import { listSubjectLabels } from './resultLabels';

type TopicFinder = (topicName: string, subjectName?: string) => Omit<Topic, 'topicName'>;

export function createTopicLookup(subjectId: string, ownTopics: Topic[]): LabelLookup {
  const isInSubject = (topic: { subjectId: string }): boolean => topic.subjectId === subjectId;
  return createLabelLookup([
    ...BUILT_IN_TOPICS.filter(isInSubject).map(({ id, names }): LabelEntry => [id, [id, names.tr, names.en]]),
    ...ownTopics.filter(isInSubject).map(({ topicId, topicName }): LabelEntry => [topicId, [topicName]]),
  ]);
}

/** Without `subjectName`, the returned function accepts a topic name that only one of the exam's sections has. */
export function createTopicFinder(exam: StoredExam, ownTopics: Topic[]): TopicFinder {
  const findSubjectId = createLabelLookup(listSubjectLabels(exam.type));
  const sections = exam.sections.map(({ subjectId }) => ({
    subjectId,
    findTopicId: createTopicLookup(subjectId, ownTopics),
  }));

  function selectSections(subjectName: string): typeof sections {
    const namedSubjectId = findSubjectId(subjectName);
    const section = sections.find(({ subjectId }) => subjectId === namedSubjectId);
    if (!section) throw new InvalidRowError('unknown_section', { value: subjectName });
    return [section];
  }

  return (topicName, subjectName) => {
    const [topic, otherTopic] = (subjectName ? selectSections(subjectName) : sections).flatMap(
      ({ subjectId, findTopicId }) => {
        const topicId = findTopicId(topicName);
        return topicId ? [{ subjectId, topicId }] : [];
      },
    );
    if (!topic || otherTopic) throw new InvalidRowError('unknown_topic', { value: topicName });
    return topic;
  };
}
