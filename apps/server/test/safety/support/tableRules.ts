import { CLASS_READERS, CLASS_STAFF, INSTITUTION_USERS, SIGNED_IN_USERS, STUDENT_READERS } from './callers';

const ADMIN = ['admin'];
const ADMIN_REPLACES = { insert: ADMIN, delete: ADMIN };
const ADMIN_WRITES = { ...ADMIN_REPLACES, update: ADMIN };
const STUDENT = ['student'];
const AUTHOR = ['teacher'];
const GUIDANCE = ['guidanceTeacher'];

const OF_INSTITUTION = 'institution_id = :institutionId';
const OF_USER = 'user_id = :studentId';
const OF_STUDENT = 'student_id = :studentId';
const OF_CLASS = 'class_id = :classId';
const OF_EXAM = 'exam_id = :examId';
const OF_RESULT = `${OF_EXAM} and ${OF_STUDENT}`;
const OF_LESSON = 'lesson_id = :lessonId';
const OF_QUIZ = 'quiz_id = :quizId';

/**
 * For each table and view: a condition on the seed keys that selects the target rows, and the callers who may
 * run each command on them. Nobody may run an omitted command.
 */
export const TABLE_RULES = {
  credentials: { where: OF_USER },
  sessions: { where: OF_USER },
  refresh_tokens: { where: 'true' },
  account_codes: { where: OF_USER },
  attempt_counters: { where: 'true' },

  subjects: { where: 'true', select: SIGNED_IN_USERS },
  topics: { where: OF_INSTITUTION, select: INSTITUTION_USERS, ...ADMIN_WRITES },
  institutions: { where: 'id = :institutionId', select: INSTITUTION_USERS, update: ADMIN },
  terms: { where: 'id = :termId', select: INSTITUTION_USERS, ...ADMIN_WRITES },
  column_mappings: { where: OF_INSTITUTION, select: ADMIN, insert: ADMIN, update: ADMIN },

  users: { where: 'id = :studentId', select: STUDENT_READERS, insert: ADMIN, update: ADMIN },
  classes: { where: 'id = :classId', select: CLASS_READERS, ...ADMIN_WRITES },
  class_teachers: { where: OF_CLASS, select: CLASS_READERS, ...ADMIN_REPLACES },
  class_enrollments: { where: OF_STUDENT, select: STUDENT_READERS },
  parent_children: { where: OF_STUDENT, select: ['parent', 'admin'], ...ADMIN_REPLACES },
  invites: { where: OF_USER, select: ADMIN, insert: ADMIN, update: ADMIN },
  deletion_requests: { where: OF_USER, select: ['student', 'admin'], insert: STUDENT, delete: STUDENT },

  // The exam and its ranks are published.
  exams: { where: 'id = :examId', select: INSTITUTION_USERS, ...ADMIN_WRITES },
  exam_sections: { where: OF_EXAM, select: INSTITUTION_USERS, ...ADMIN_WRITES },
  exam_averages: { where: OF_EXAM, select: INSTITUTION_USERS, ...ADMIN_REPLACES },
  exam_results: { where: OF_RESULT, select: STUDENT_READERS, ...ADMIN_WRITES },
  result_subjects: { where: OF_RESULT, select: STUDENT_READERS, ...ADMIN_REPLACES },
  result_topics: { where: OF_RESULT, select: STUDENT_READERS, ...ADMIN_REPLACES },
  result_scores: { where: OF_RESULT, select: STUDENT_READERS, ...ADMIN_REPLACES },
  result_ranks: { where: OF_RESULT, select: STUDENT_READERS, ...ADMIN_REPLACES },
  result_summaries: { where: OF_RESULT, select: STUDENT_READERS },
  result_marks: { where: OF_RESULT, select: STUDENT_READERS, ...ADMIN_WRITES },
  answer_key_questions: { where: OF_EXAM, select: INSTITUTION_USERS, ...ADMIN_REPLACES },
  topic_aliases: { where: OF_INSTITUTION, select: ADMIN, insert: ADMIN, update: ADMIN },
  optical_layouts: { where: OF_INSTITUTION, select: ADMIN, ...ADMIN_WRITES },
  report_cards: { where: OF_STUDENT, select: STUDENT_READERS, ...ADMIN_REPLACES },
  report_card_grades: { where: OF_STUDENT, select: STUDENT_READERS, ...ADMIN_REPLACES },

  // The lesson's attendance is approved.
  schedule_slots: { where: 'id = :slotId', select: CLASS_READERS, ...ADMIN_WRITES },
  lessons: { where: 'id = :lessonId', select: CLASS_READERS, insert: CLASS_STAFF },
  attendance_batches: { where: OF_LESSON, select: CLASS_READERS, insert: ADMIN, update: ADMIN },
  attendance_entries: {
    where: `${OF_LESSON} and ${OF_STUDENT}`,
    select: STUDENT_READERS,
    insert: ADMIN,
    update: ADMIN,
  },
  approved_absences: { where: OF_STUDENT, select: STUDENT_READERS },
  covered_topics: { where: OF_LESSON, select: CLASS_READERS, insert: CLASS_STAFF, delete: CLASS_STAFF },
  lesson_topics: { where: OF_LESSON, select: CLASS_READERS, insert: CLASS_STAFF, delete: CLASS_STAFF },
  homework: {
    where: OF_LESSON,
    select: CLASS_READERS,
    insert: CLASS_STAFF,
    update: CLASS_STAFF,
    delete: CLASS_STAFF,
  },
  homework_completions: { where: OF_STUDENT, select: STUDENT_READERS, insert: STUDENT, delete: STUDENT },

  study_programs: { where: OF_STUDENT, select: STUDENT_READERS, insert: GUIDANCE, update: GUIDANCE },
  program_tasks: {
    where: 'id = :taskId',
    select: STUDENT_READERS,
    insert: GUIDANCE,
    update: GUIDANCE,
    delete: GUIDANCE,
  },
  task_progress: { where: OF_STUDENT, select: STUDENT_READERS, insert: STUDENT, update: STUDENT },

  // The quiz is closed, and `teacher` is the author of it and of the questions.
  questions: {
    where: 'author_id = :teacherId',
    select: ['teacher', 'guidanceTeacher', 'unrelatedTeacher'],
    insert: AUTHOR,
    update: AUTHOR,
    delete: AUTHOR,
  },
  quizzes: { where: 'id = :quizId', select: STUDENT_READERS, delete: AUTHOR },
  quiz_questions: { where: OF_QUIZ, select: ['student', 'teacher'] },
  quiz_correct_answers: { where: OF_QUIZ, select: ['student', 'teacher'] },
  quiz_assignees: { where: `${OF_QUIZ} and ${OF_STUDENT}`, select: STUDENT_READERS },
  quiz_attempts: { where: OF_STUDENT, select: STUDENT_READERS },

  announcements: { where: OF_INSTITUTION, select: ADMIN, ...ADMIN_REPLACES },
  notifications: {
    where: 'id = :notificationId',
    select: ['student', 'admin'],
    update: STUDENT,
    delete: ADMIN,
  },
  notification_deliveries: { where: 'notification_id = :notificationId', select: ['student', 'admin'] },
  coach_messages: { where: OF_STUDENT, select: STUDENT, insert: STUDENT },
  coach_reservations: { where: OF_STUDENT, select: STUDENT, insert: STUDENT, delete: STUDENT },
};
