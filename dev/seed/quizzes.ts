import { randomUUID } from 'node:crypto';
import type { QuestionContent } from '@netrota/core/api/quizQuestions';
import { addDaysToDate, createTurkeyInstant } from '@netrota/core/domain/dates';
import type { QuizAnswer } from '@netrota/core/domain/quizzes';
import { insertRows } from '../../apps/server/src/db/insertRows';
import { quizAttempts, quizzes } from '../../apps/server/src/db/schema/quizzes';
import { replaceAssignees } from '../../apps/server/src/modules/quizzes/assignees';
import { replaceQuestionCopies } from '../../apps/server/src/modules/quizzes/questionCopies';
import type { UserRow } from '../../apps/server/src/modules/users/insertUsers';
import { pickCyclically } from './names';
import { QUIZ_PLANS, type QuizPlan } from './quizPlans';
import { seedQuestionBank, type BankQuestion } from './quizQuestions';
import type { SeedContext } from './seedContext';

/** The probability of a correct answer, by question index: the third question is the hard one. */
const SUCCESS_PROBABILITIES = [0.88, 0.72, 0.3, 0.66, 0.8];
const BLANK_SHARE_OF_MISSES = 0.2;
const SUBMISSION_PROBABILITIES = { open: 0.6, closed: 0.9 };

function simulateAnswers(questions: QuestionContent[], generateRandom: () => number): QuizAnswer[] {
  return questions.map(({ options, correctIndex }, questionIndex) => {
    if (generateRandom() < pickCyclically(SUCCESS_PROBABILITIES, questionIndex)) return correctIndex;
    if (generateRandom() < BLANK_SHARE_OF_MISSES) return null;
    // Squaring favours one wrong option, as a common mistake does.
    const offset = 1 + Math.floor(generateRandom() ** 2 * (options.length - 1));
    return (correctIndex + offset) % options.length;
  });
}

function hasSubmitted({ logins, generateRandom }: SeedContext, plan: QuizPlan, student: UserRow): boolean {
  if (plan.openDayOffset > 0) return false;
  if (student === logins.student || student === logins.yksStudent) return plan.hasLoginAttempt;
  return generateRandom() < SUBMISSION_PROBABILITIES[plan.dueDayOffset < 0 ? 'closed' : 'open'];
}

async function seedQuiz(context: SeedContext, plan: QuizPlan, bank: BankQuestion[]): Promise<void> {
  const { db, institutionId, teachers, now, today, generateRandom } = context;
  const questions = bank.filter(({ topicId }) => plan.topicPattern.test(topicId));
  const students = context.classes
    .filter(({ name }) => plan.classNames.includes(name))
    .flatMap((seededClass) => seededClass.students);
  const openDate = addDaysToDate(today, plan.openDayOffset);
  const quizId = randomUUID();
  await db.insert(quizzes).values({
    id: quizId,
    institutionId,
    authorId: teachers.math.id,
    title: plan.title,
    subjectId: questions[0]?.subjectId,
    questionCount: questions.length,
    opensAt: createTurkeyInstant(openDate, '16:00'),
    dueAt: createTurkeyInstant(addDaysToDate(today, plan.dueDayOffset), '21:00'),
    isAnnounced: plan.openDayOffset < 0,
  });
  const transaction = { db, now, user: { ...teachers.math, sessionId: '' } };
  await replaceQuestionCopies(transaction, quizId, questions);
  await replaceAssignees(
    transaction,
    quizId,
    students.map((student) => student.id),
  );
  const submittedAt = createTurkeyInstant(openDate, '19:30');
  const attempts = students
    .filter((student) => hasSubmitted(context, plan, student))
    .map((student) => {
      const answers = simulateAnswers(questions, generateRandom);
      const correctCount = questions.filter(
        ({ correctIndex }, index) => answers[index] === correctIndex,
      ).length;
      const score = (100 * correctCount) / questions.length;
      return { institutionId, quizId, studentId: student.id, answers, correctCount, score, submittedAt };
    });
  await insertRows(db, quizAttempts, attempts);
}

export async function seedQuizzes(context: SeedContext): Promise<void> {
  const bank = await seedQuestionBank(context);
  for (const plan of QUIZ_PLANS) await seedQuiz(context, plan, bank);
}
