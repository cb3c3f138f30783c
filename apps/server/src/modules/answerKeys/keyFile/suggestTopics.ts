import { intersection, sortBy, uniq } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import type { TopicLabel } from '@netrota/core/api/answerKeys';
import type { Topic } from '@netrota/core/api/topics';
import { BUILT_IN_TOPICS } from '@netrota/core/domain/curriculum';
import { foldText } from '@netrota/core/domain/text';

const MAX_SUGGESTION_COUNT = 3;
const MIN_SHARED_STEM_RATIO = 0.5;
const MAX_TYPO_DISTANCE = 2;
// Turkish adds suffixes, so words are compared by their first letters: `çarpanlar`, `çarpanlarını`.
const STEM_LENGTH = 5;
const CONJUNCTIONS = ['ve', 'ile'];

function listStems(foldedName: string): string[] {
  const words = foldedName.split(' ').filter((word) => !CONJUNCTIONS.includes(word));
  return uniq(words.map((word) => word.slice(0, STEM_LENGTH)));
}

/** The ids of the subject's topics that resemble `name`, the closest first. */
export function suggestTopics({ subjectId, name }: TopicLabel, ownTopics: Topic[]): string[] {
  const foldedName = foldText(name);
  const nameStems = listStems(foldedName);
  const builtInTopics = BUILT_IN_TOPICS.map((topic) => ({
    ...topic,
    topicId: topic.id,
    topicName: topic.names.tr,
  }));
  const suggestions = [...builtInTopics, ...ownTopics]
    .filter((topic) => topic.subjectId === subjectId)
    .map(({ topicId, topicName }) => {
      const foldedTopicName = foldText(topicName);
      const stems = listStems(foldedTopicName);
      const sharedRatio = intersection(stems, nameStems).length / Math.min(stems.length, nameStems.length);
      return { topicId, sharedRatio, editDistance: distance(foldedName, foldedTopicName) };
    })
    .filter(
      ({ sharedRatio, editDistance }) =>
        sharedRatio >= MIN_SHARED_STEM_RATIO || editDistance <= MAX_TYPO_DISTANCE,
    );
  return sortBy(suggestions, [({ sharedRatio }) => -sharedRatio, 'editDistance'])
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ topicId }) => topicId);
}
