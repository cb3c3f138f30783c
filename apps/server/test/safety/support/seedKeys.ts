import { sql } from 'drizzle-orm';
import { TEST_LOGINS } from '../../../../../dev/testLogins';
import type { Database } from '../../../src/db/pools';

export type SeedKeys = Record<string, string>;

/** The keys of the target student's seeded rows, under the names that path parameters have. */
export async function getSeedKeys(db: Database): Promise<SeedKeys> {
  const { rows } = await db.execute<SeedKeys>(sql`
    select student.id as "studentId", student.id as "userId", student.class_id as "classId",
      student.institution_id as "institutionId", homework.id as "homeworkId",
      lessons.id as "lessonId", lessons.slot_id as "slotId", lessons.date::text,
      (select exam_id from exam_results join exams on exams.id = exam_id
        where student_id = student.id and published and ranks_published
        order by exams.date desc limit 1) as "examId",
      (select term_id from report_cards where student_id = student.id limit 1) as "termId",
      (select topic_id from result_topics where student_id = student.id limit 1) as "topicId",
      (select max(week_start)::text from study_programs where student_id = student.id) as "weekStart",
      (select id from program_tasks where student_id = student.id order by day limit 1) as "taskId",
      (select quiz_id from quiz_attempts where student_id = student.id
        order by submitted_at limit 1) as "quizId",
      (select id from notifications where recipient_id = student.id limit 1) as "notificationId"
    from users as student
    join homework_completions on homework_completions.student_id = student.id
    join homework on homework.id = homework_id
    join lessons on lessons.id = lesson_id
    where student.email = ${TEST_LOGINS.student.email}
    order by lessons.date desc limit 1`);
  return rows[0];
}
