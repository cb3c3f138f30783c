import { and, desc, eq } from 'drizzle-orm';
import { listAnswerOptions, type Booklet, type KeySection } from '@netrota/core/domain/answerKey';
import { BLANK_MARK } from '@netrota/core/domain/markScoring';
import { countQuestions } from '@netrota/core/domain/net';
import type { TopicCounts } from '@netrota/core/domain/resultValidation';
import { exams } from '../../apps/server/src/db/schema/exams';
import { replaceStoredKey } from '../../apps/server/src/modules/answerKeys/storedKey';
import { storeMarks } from '../../apps/server/src/modules/answerKeys/storedMarks';
import { getStoredResults } from '../../apps/server/src/modules/exams/storedResults';
import { pickCyclically } from './names';
import type { SeedContext } from './seedContext';

const OPTIONS = listAnswerOptions('LGS');
/** Distances from the correct option. One of them is repeated, so each question has a common mistake. */
const WRONG_OPTION_DISTANCES = [1, 1, 1, 1, 2, 3];

type RandomGenerator = SeedContext['generateRandom'];

function pickRandomly<Item>(items: Item[], generateRandom: RandomGenerator): Item {
  return pickCyclically(items, Math.floor(generateRandom() * items.length));
}

function sortByWeight<Item>(items: Item[], getWeight: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, weight: getWeight(item) }))
    .sort((left, right) => left.weight - right.weight)
    .map(({ item }) => item);
}

/** Every student's topic rows have the same question counts, so any result gives the key's topics. */
function createKeySection(
  subjectId: string,
  topics: TopicCounts[],
  generateRandom: RandomGenerator,
): KeySection {
  const topicIds = topics
    .filter((topic) => topic.subjectId === subjectId)
    .flatMap((topic) => Array.from({ length: countQuestions(topic) }, () => topic.topicId));
  const questions = sortByWeight(topicIds, generateRandom).map((topicId, index) => ({
    number: index + 1,
    bookletBNumber: topicIds.length - index,
    answer: pickRandomly(OPTIONS, generateRandom),
    topicId,
    cancellation: null,
  }));
  return { subjectId, hasAlternativeBlock: false, questions };
}

/** Marks that score exactly the counts in `topics`. */
function createMarks(
  { questions }: KeySection,
  topics: TopicCounts[],
  booklet: Booklet,
  generateRandom: RandomGenerator,
): string {
  const marks = questions.map(() => BLANK_MARK);
  for (const { topicId, correct, wrong } of topics) {
    // The sine gives each question a difficulty that all students share.
    const easiestFirst = sortByWeight(
      questions.filter((question) => question.topicId === topicId),
      ({ number }) => Math.sin(number) / 2 + generateRandom(),
    );
    for (const [index, { number, answer }] of easiestFirst.slice(0, correct + wrong).entries()) {
      const distance = index < correct ? 0 : pickRandomly(WRONG_OPTION_DISTANCES, generateRandom);
      marks[number - 1] = pickCyclically(
        OPTIONS,
        OPTIONS.findIndex((option) => option === answer) + distance,
      );
    }
  }
  return (booklet === 'A' ? marks : marks.reverse()).join('').trimEnd();
}

/** Gives the newest published LGS exam a key, and marks that agree with its stored counts. */
export async function seedAnswerKeys({
  db,
  institutionId,
  classes,
  generateRandom,
}: SeedContext): Promise<void> {
  const [exam] = await db
    .select()
    .from(exams)
    .where(and(eq(exams.institutionId, institutionId), eq(exams.type, 'LGS'), eq(exams.published, true)))
    .orderBy(desc(exams.date))
    .limit(1);
  if (!exam) throw new Error('seedAnswerKeys must run after seedExams');
  const studentIds = classes.flatMap(({ students }) => students.map(({ id }) => id));
  const storedResults = await getStoredResults(db, exam.id, studentIds);
  const results = studentIds.flatMap((studentId) => {
    const result = storedResults[studentId];
    return result ? { studentId, ...result } : [];
  });
  const { subjects = [], topics = [] } = results[0] ?? {};
  const key = subjects.map(({ subjectId }) => createKeySection(subjectId, topics, generateRandom));
  await replaceStoredKey(db, exam, key);

  const markRows = results.flatMap((result, index) => {
    const booklet: Booklet = index % 2 === 0 ? 'A' : 'B';
    return key.map((section) => ({
      institutionId,
      examId: exam.id,
      studentId: result.studentId,
      subjectId: section.subjectId,
      booklet,
      marks: createMarks(section, result.topics, booklet, generateRandom),
    }));
  });
  await storeMarks(db, markRows);
}
