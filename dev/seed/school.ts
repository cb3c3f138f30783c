import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit';
import { addDaysToDate } from '@netrota/core/domain/dates';
import { insertRows } from '../../apps/server/src/db/insertRows';
import { homework, homeworkCompletions } from '../../apps/server/src/db/schema/homework';
import { coveredTopics, lessons, lessonTopics } from '../../apps/server/src/db/schema/lessons';
import { pickCyclically } from './names';
import { seedAttendance } from './schoolAttendance';
import { createPastLessons, type SeededLesson } from './schoolLessons';
import type { SeedContext } from './seedContext';

const ACTIVITIES = [
  'Konu anlatımı ve örnek sorular',
  'Yeni nesil soru çözümü',
  'Çıkmış sorular üzerinden tekrar',
  'Deneme yanlışlarının çözümü',
  'Kazanım testi ve değerlendirme',
];
const HOMEWORK_DETAILS = [
  'Soru bankasındaki ilk iki test çözülecek. Yapılamayan sorular derse getirilecek.',
  'Dağıtılan çalışma kâğıdı tamamlanacak.',
  'Konu özeti deftere çıkarılacak, ardından 30 soru çözülecek.',
];
const HOMEWORK_DAYS_AGO = [1, 2, 3, 9, 12];
const HOMEWORK_HOUR = 4;
const HOMEWORK_DURATION_DAYS = 5;

async function seedCoveredTopics(
  { db, institutionId }: SeedContext,
  pastLessons: SeededLesson[],
): Promise<void> {
  const rows = pastLessons.map((lesson, index) => ({
    institutionId,
    lessonId: lesson.id,
    text: pickCyclically(ACTIVITIES, index),
    topicId: lesson.topic.id,
  }));
  await insertRows(db, coveredTopics, rows);
  await insertRows(db, lessonTopics, rows);
}

async function seedHomework(
  { db, institutionId, logins, generateRandom }: SeedContext,
  pastLessons: SeededLesson[],
): Promise<void> {
  const loginStudentIds = [logins.student.id, logins.yksStudent.id];
  const hasCompleted = (studentId: string, daysAgo: number): boolean =>
    loginStudentIds.includes(studentId)
      ? [3, 12].includes(daysAgo)
      : generateRandom() < Math.min(0.2 * daysAgo, 0.9);

  const assignments = pastLessons
    .filter((lesson) => lesson.hour === HOMEWORK_HOUR && HOMEWORK_DAYS_AGO.includes(lesson.daysAgo))
    .map((lesson, index) => ({
      id: randomUUID(),
      institutionId,
      lessonId: lesson.id,
      classId: lesson.seededClass.id,
      title: `${lesson.topic.names.tr} çalışması`,
      details: pickCyclically(HOMEWORK_DETAILS, index),
      dueDate: addDaysToDate(lesson.date, HOMEWORK_DURATION_DAYS),
      doneBy: lesson.seededClass.students
        .map(({ id }) => id)
        .filter((id) => hasCompleted(id, lesson.daysAgo)),
    }));
  const completions = assignments.flatMap(({ id, doneBy }) =>
    doneBy.map((studentId) => ({ institutionId, homeworkId: id, studentId })),
  );
  await insertRows(db, homework, assignments);
  await insertRows(db, homeworkCompletions, completions);
}

export async function seedSchool(context: SeedContext): Promise<void> {
  const pastLessons = await createPastLessons(context);
  await insertRows(
    context.db,
    lessons,
    pastLessons.map((lesson) => omit(lesson, ['seededClass', 'topic'])),
  );
  await seedAttendance(context, pastLessons);
  await seedCoveredTopics(context, pastLessons);
  await seedHomework(context, pastLessons);
}
