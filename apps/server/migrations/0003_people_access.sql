-- Only allow_admin permits these writes. No grant lets a user change a role or delete a user.
GRANT INSERT ON users TO app_user;
GRANT UPDATE (
  full_name, search_name, email, phone, locale, is_guidance,
  class_id, student_number, exam_track, study_field, deactivated_at
) ON users TO app_user;
GRANT INSERT, DELETE ON classes, class_teachers, parent_children TO app_user;
GRANT UPDATE (name, grade_level, exam_track) ON classes TO app_user;

-- The trigger's arguments are a column that holds a user's id, and the role that this user must have.
CREATE FUNCTION app.assert_linked_role() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
DECLARE
  linked_user_id uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  IF (SELECT role::text FROM public.users WHERE id = linked_user_id) <> TG_ARGV[1] THEN
    RAISE foreign_key_violation USING CONSTRAINT = TG_NAME,
      MESSAGE = format('%s must refer to a %s', TG_ARGV[0], TG_ARGV[1]);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER parent_children_parent_role AFTER INSERT ON parent_children
  FOR EACH ROW EXECUTE FUNCTION app.assert_linked_role('parent_id', 'parent');
CREATE TRIGGER parent_children_student_role AFTER INSERT ON parent_children
  FOR EACH ROW EXECUTE FUNCTION app.assert_linked_role('student_id', 'student');
CREATE TRIGGER class_teachers_teacher_role AFTER INSERT ON class_teachers
  FOR EACH ROW EXECUTE FUNCTION app.assert_linked_role('teacher_id', 'teacher');

-- The lock serializes two admins who deactivate each other: the second check sees the first commit.
CREATE FUNCTION app.assert_active_admin_remains() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  PERFORM FROM public.institutions WHERE id = OLD.institution_id FOR NO KEY UPDATE;
  IF NOT EXISTS (
    SELECT FROM public.users
    WHERE institution_id = OLD.institution_id AND role = 'admin'
      AND activated_at IS NOT NULL AND deactivated_at IS NULL
  ) THEN
    RAISE check_violation USING CONSTRAINT = TG_NAME, MESSAGE = 'an institution must keep one active admin';
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER users_last_admin AFTER UPDATE OF deactivated_at OR DELETE ON users
  FOR EACH ROW WHEN (OLD.role = 'admin' AND OLD.activated_at IS NOT NULL AND OLD.deactivated_at IS NULL)
  EXECUTE FUNCTION app.assert_active_admin_remains();
