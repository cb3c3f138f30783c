import { BUILT_IN_TOPICS } from '@netrota/core/domain/curriculum';
import { sumAnswerCounts, type AnswerCounts } from '@netrota/core/domain/net';
import type { ExamSection, ResultCounts, TopicCounts } from '@netrota/core/domain/resultValidation';

const MAX_TOPICS_PER_SECTION = 8;
const QUESTIONS_PER_TOPIC = 3;
const WRONG_SHARE_OF_MISSES = 0.7;

/** Added to every student's success probability in a topic, or else in its subject. */
const DIFFICULTY_OFFSETS: Record<string, number> = {
  lgs_religion: 0.2,
  lgs_history: 0.08,
  lgs_turkish: 0.06,
  lgs_math: -0.08,
  lgs_math_square_roots: -0.36,
  lgs_science_pressure: -0.22,
  tyt_turkish: 0.08,
  tyt_math: -0.1,
  tyt_physics: -0.2,
  ayt_math: -0.14,
};

export interface Simulation {
  studentIndex: number;
  /** The probability of a correct answer in an average topic. */
  successProbability: number;
  generateRandom: () => number;
}

function simulateAnswers(
  questionCount: number,
  probability: number,
  generateRandom: () => number,
): AnswerCounts {
  const correct = Math.max(
    0,
    Math.min(questionCount, Math.floor(questionCount * probability + generateRandom())),
  );
  const wrong = Math.floor((questionCount - correct) * WRONG_SHARE_OF_MISSES + generateRandom());
  return { correct, wrong, blank: questionCount - correct - wrong };
}

function simulateSection({ subjectId, questionCount }: ExamSection, simulation: Simulation): TopicCounts[] {
  const topics = BUILT_IN_TOPICS.filter((topic) => topic.subjectId === subjectId).slice(
    0,
    Math.min(MAX_TOPICS_PER_SECTION, Math.ceil(questionCount / QUESTIONS_PER_TOPIC)),
  );
  return topics.map((topic, topicIndex) => {
    // A fixed offset per student and topic keeps the same topics weak from exam to exam.
    const topicOffset =
      0.1 - 0.5 * Math.sin(simulation.studentIndex * 1.7 + BUILT_IN_TOPICS.indexOf(topic) * 2.3) ** 8;
    const topicQuestionCount = Math.floor((questionCount + topicIndex) / topics.length);
    const counts = simulateAnswers(
      topicQuestionCount,
      simulation.successProbability +
        topicOffset +
        (DIFFICULTY_OFFSETS[topic.id] ?? DIFFICULTY_OFFSETS[subjectId] ?? 0),
      simulation.generateRandom,
    );
    return { subjectId, topicId: topic.id, ...counts };
  });
}

export function simulateResult(sections: ExamSection[], simulation: Simulation): ResultCounts {
  const topics = sections.flatMap((section) => simulateSection(section, simulation));
  const subjects = sections.map(({ subjectId }) => ({
    subjectId,
    ...sumAnswerCounts(topics.filter((topic) => topic.subjectId === subjectId)),
  }));
  return { subjects, topics };
}
