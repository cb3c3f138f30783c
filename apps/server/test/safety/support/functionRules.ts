import { ADMINS, CLASS_READERS, CLASS_STAFF, INSTITUTION_USERS, SIGNED_IN_USERS } from './callers';

const RELATED_USERS = ['student', 'parent', 'teacher', 'guidanceTeacher'];

/** For each callable `SECURITY DEFINER` function: a query on the seed keys, and the callers who get a row. */
export const FUNCTION_RULES = {
  get_session_user: { query: 'select from app.get_session_user(:sessionId)', allowed: ['anonymous'] },
  get_visible_class_ids: {
    query: 'select where :classId = any(app.get_visible_class_ids())',
    allowed: CLASS_READERS,
  },
  get_visible_student_ids: {
    query: 'select where :studentId = any(app.get_visible_student_ids())',
    allowed: RELATED_USERS,
  },
  get_published_exam_ids: {
    query: 'select where :examId = any(app.get_published_exam_ids(true))',
    allowed: INSTITUTION_USERS,
  },
  get_missed_lesson_ids: { query: 'select unnest(app.get_missed_lesson_ids())', allowed: RELATED_USERS },
  get_staff_name: {
    query: 'select where app.get_staff_name(:teacherId) is not null',
    allowed: INSTITUTION_USERS,
  },
  list_class_teachers: { query: 'select from app.list_class_teachers(:classId)', allowed: CLASS_STAFF },
  list_class_members: { query: 'select from app.list_class_members(:classId, :date)', allowed: CLASS_STAFF },
  list_follow_up_facts: {
    query: 'select from app.list_follow_up_facts(:studentId, :date, 3, 90, 30, 7)',
    allowed: CLASS_STAFF,
  },
  sum_class_topics: {
    query: 'select from app.sum_class_topics(:classId, array[uuid :examId])',
    allowed: CLASS_STAFF,
  },
  list_family_names: {
    query: `select from app.list_family_names() as name where name = 'Deniz İnce'`,
    allowed: ['student'],
  },
  // An address is unique across institutions, so any admin can learn that it is taken.
  find_taken_emails: { query: `select from app.find_taken_emails('{ogrenci@example.com}')`, allowed: ADMINS },
  store_account_codes: {
    query: `select app.store_account_codes(json_build_array(json_build_object(
      'userId', :studentId, 'purpose', 'reset', 'codeHash', 'hash', 'expiresAt', :date)))`,
    allowed: ['admin'],
  },
  update_own_preferences: {
    query: `select app.update_own_preferences('en', true)`,
    allowed: SIGNED_IN_USERS,
  },
  complete_deletion_request: {
    query: 'select app.complete_deletion_request(:requestId)',
    allowed: ['admin'],
  },
  submit_quiz_attempt: {
    query: 'select app.submit_quiz_attempt(:openQuizId, :openQuizAnswers)',
    allowed: ['student'],
  },
  list_notification_recipients: {
    query: 'select from app.list_notification_recipients(array[uuid :studentId])',
    allowed: CLASS_STAFF,
  },
  create_notifications: {
    query: `select from app.create_notifications('homework', null, null, :date, json_build_array(
      json_build_object('recipientId', :studentId, 'title', 'Title', 'body', 'Body')))`,
    allowed: CLASS_STAFF,
  },
  // A payload holds only ids, and a job checks the state of its rows when it runs.
  enqueue_jobs: {
    query: `select app.enqueue_jobs('deliver_notification', '[]', null, 1)`,
    allowed: SIGNED_IN_USERS,
  },
};
