GRANT SELECT, INSERT, DELETE ON questions, quizzes, quiz_questions, quiz_assignees TO app_user;
GRANT SELECT, INSERT ON quiz_correct_answers TO app_user;
GRANT SELECT ON quiz_attempts TO app_user;
GRANT UPDATE (subject_id, topic_id, stem, options, correct_index, search_text) ON questions TO app_user;
GRANT UPDATE (title, subject_id, question_count, opens_at, due_at, is_announced) ON quizzes TO app_user;

-- A quiz that opens at once has the request's time as its opens_at, so that request can still write its rows.
-- This is a function because the policies of quizzes read quiz_assignees, and PostgreSQL rejects a policy cycle.
CREATE FUNCTION app.get_editable_quiz_ids() RETURNS uuid[] LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN ARRAY(
    SELECT id FROM public.quizzes WHERE author_id = app.get_user_id() AND opens_at >= app.get_request_time());
END $$;

CREATE POLICY allow_edit ON quiz_questions TO app_user
  USING (quiz_id = ANY ((SELECT app.get_editable_quiz_ids())::uuid[]));

CREATE POLICY allow_insert ON quiz_correct_answers FOR INSERT TO app_user
  WITH CHECK (quiz_id = ANY ((SELECT app.get_editable_quiz_ids())::uuid[]));

CREATE POLICY allow_insert ON quiz_assignees FOR INSERT TO app_user
  WITH CHECK (
    quiz_id = ANY ((SELECT app.get_editable_quiz_ids())::uuid[])
    AND student_id = ANY ((SELECT app.get_visible_student_ids())::uuid[])
    AND (SELECT deactivated_at IS NULL FROM users WHERE users.id = student_id));

CREATE POLICY allow_delete ON quiz_assignees FOR DELETE TO app_user
  USING (quiz_id = ANY ((SELECT app.get_editable_quiz_ids())::uuid[]));

-- A policy cannot compare a row's old and new values.
CREATE FUNCTION app.reject_opened_quiz_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE insufficient_privilege USING MESSAGE = format('quiz %s has opened: only due_at can be extended', OLD.id);
END $$;

CREATE TRIGGER reject_opened_quiz_update BEFORE UPDATE ON quizzes FOR EACH ROW
WHEN (
  OLD.opens_at <= app.get_request_time()
  AND (NEW.due_at < OLD.due_at
    OR (NEW.title, NEW.subject_id, NEW.question_count, NEW.opens_at)
      IS DISTINCT FROM (OLD.title, OLD.subject_id, OLD.question_count, OLD.opens_at)))
EXECUTE FUNCTION app.reject_opened_quiz_update();

-- Scores and stores the user's attempt. Returns false, and changes nothing, if the user has one already.
CREATE FUNCTION app.submit_quiz_attempt(target_quiz_id uuid, submitted_answers integer[]) RETURNS boolean
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
DECLARE
  quiz public.quizzes;
  correct_answer_count integer;
  invalid_answer_count integer;
BEGIN
  SELECT quizzes.* INTO quiz
  FROM public.quizzes JOIN public.quiz_assignees ON quiz_assignees.quiz_id = quizzes.id
  WHERE quizzes.id = target_quiz_id AND quiz_assignees.student_id = app.get_user_id()
    AND quizzes.opens_at <= app.get_request_time() AND app.get_request_time() < quizzes.due_at
  FOR SHARE OF quizzes;
  IF NOT FOUND THEN
    RAISE insufficient_privilege USING MESSAGE = format('quiz %s is not open to the user', target_quiz_id);
  END IF;

  SELECT count(*) FILTER (WHERE option_index = correct_index),
    count(*) FILTER (WHERE option_index NOT BETWEEN 0 AND cardinality(options) - 1)
  INTO correct_answer_count, invalid_answer_count
  FROM public.quiz_questions
  JOIN public.quiz_correct_answers USING (quiz_id, question_index)
  JOIN unnest(submitted_answers) WITH ORDINALITY AS answer (option_index, question_number)
    ON question_number = question_index + 1
  WHERE quiz_id = quiz.id;
  IF array_ndims(submitted_answers) <> 1 OR cardinality(submitted_answers) <> quiz.question_count
    OR invalid_answer_count > 0 THEN
    RAISE check_violation USING MESSAGE = 'submitted_answers must hold one option index or NULL per question';
  END IF;

  INSERT INTO public.quiz_attempts (institution_id, quiz_id, student_id, answers, correct_count, score, submitted_at)
  VALUES (quiz.institution_id, quiz.id, app.get_user_id(), submitted_answers, correct_answer_count,
    100.0 * correct_answer_count / quiz.question_count, app.get_request_time())
  ON CONFLICT DO NOTHING;
  RETURN FOUND;
END $$;

GRANT EXECUTE ON FUNCTION app.get_editable_quiz_ids, app.submit_quiz_attempt TO app_user;
