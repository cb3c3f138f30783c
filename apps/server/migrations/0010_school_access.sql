GRANT SELECT ON class_enrollments, approved_absences TO app_user;
GRANT SELECT, INSERT ON lessons, attendance_batches, attendance_entries TO app_user;
GRANT SELECT, INSERT, DELETE ON covered_topics, lesson_topics, homework, homework_completions TO app_user;
GRANT UPDATE (teacher_id, status, version, rejection_reason) ON attendance_batches TO app_user;
GRANT UPDATE (mark) ON attendance_entries TO app_user;
GRANT UPDATE (title, details, due_date) ON homework TO app_user;

-- A student's first class has no start date, so a new institution can record lessons that precede its set-up.
CREATE FUNCTION app.record_class_enrollment() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
DECLARE
  -- The owner's statements run outside a request.
  change_date date := coalesce(app.get_request_time(), now()) AT TIME ZONE 'Europe/Istanbul';
  first_date date := '-infinity';
BEGIN
  IF TG_OP = 'UPDATE' AND EXISTS (SELECT FROM public.class_enrollments WHERE student_id = NEW.id) THEN
    UPDATE public.class_enrollments SET end_date = change_date WHERE student_id = NEW.id AND end_date = 'infinity';
    first_date := change_date;
  END IF;
  IF NEW.class_id IS NOT NULL AND NEW.deactivated_at IS NULL THEN
    INSERT INTO public.class_enrollments (institution_id, class_id, student_id, start_date)
    VALUES (NEW.institution_id, NEW.class_id, NEW.id, first_date);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER record_first_enrollment AFTER INSERT ON users
FOR EACH ROW WHEN (NEW.class_id IS NOT NULL) EXECUTE FUNCTION app.record_class_enrollment();

CREATE TRIGGER record_enrollment_change AFTER UPDATE OF class_id, deactivated_at ON users
FOR EACH ROW WHEN (
  OLD.class_id IS DISTINCT FROM NEW.class_id OR (OLD.deactivated_at IS NULL) <> (NEW.deactivated_at IS NULL))
EXECUTE FUNCTION app.record_class_enrollment();

-- The current and former students of a class, for its staff. A teacher cannot read a former student's user row.
CREATE FUNCTION app.list_class_members(member_class_id uuid, enrollment_date date)
RETURNS TABLE (student_id uuid, full_name text, student_number text, is_enrolled boolean)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp ROWS 40 AS $$
BEGIN
  IF app.get_user_role() IN ('teacher', 'admin') AND member_class_id = ANY (app.get_visible_class_ids()) THEN
    RETURN QUERY
    SELECT users.id, users.full_name, users.student_number,
      bool_or(enrollments.start_date <= enrollment_date AND enrollment_date < enrollments.end_date)
    FROM public.class_enrollments AS enrollments JOIN public.users ON users.id = enrollments.student_id
    WHERE enrollments.class_id = member_class_id
    GROUP BY users.id;
  END IF;
END $$;

-- The lessons in which one of the user's students has an approved mark other than present.
CREATE FUNCTION app.get_missed_lesson_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  RETURN ARRAY(
    SELECT lesson_id FROM public.attendance_entries JOIN public.attendance_batches USING (lesson_id)
    WHERE student_id = ANY ((SELECT app.get_visible_student_ids())::uuid[])
      AND mark <> 'present' AND status = 'approved');
END $$;

GRANT EXECUTE ON FUNCTION app.list_class_members, app.get_missed_lesson_ids TO app_user;

-- Keeps absences readable after their class is deleted. It is not in the schema, because it needs the function above.
CREATE POLICY allow_deleted_class ON lessons FOR SELECT TO app_user USING (
  class_id IS NULL AND institution_id = (SELECT app.get_institution_id())
  AND ((SELECT app.get_user_role()) = 'admin' OR id = ANY ((SELECT app.get_missed_lesson_ids())::uuid[])));
