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

CREATE FUNCTION app.refuse_email_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE check_violation USING CONSTRAINT = TG_NAME, MESSAGE = 'an activated user needs an email to sign in';
END $$;

CREATE TRIGGER users_email_required BEFORE UPDATE OF email ON users
  FOR EACH ROW WHEN (NEW.activated_at IS NOT NULL AND OLD.email IS NOT NULL AND NEW.email IS NULL)
  EXECUTE FUNCTION app.refuse_email_removal();

-- Sessions are deleted, so that a reactivation does not restore them.
CREATE FUNCTION app.end_user_sessions() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  DELETE FROM public.sessions WHERE user_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER users_end_sessions AFTER UPDATE OF deactivated_at ON users
  FOR EACH ROW WHEN (NEW.deactivated_at IS NOT NULL) EXECUTE FUNCTION app.end_user_sessions();

-- A code that went to a mistyped address must not outlive the correction.
CREATE FUNCTION app.revoke_account_codes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  DELETE FROM public.account_codes WHERE user_id = NEW.id;
  DELETE FROM public.invites WHERE user_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER users_revoke_codes AFTER UPDATE OF email, deactivated_at ON users
  FOR EACH ROW WHEN (NEW.deactivated_at IS NOT NULL OR (OLD.email IS NOT NULL AND OLD.email IS DISTINCT FROM NEW.email))
  EXECUTE FUNCTION app.revoke_account_codes();

-- codes is a JSON array of account_codes rows with camelCase keys.
CREATE FUNCTION app.store_account_codes(codes json) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
DECLARE
  stored_count integer;
BEGIN
  INSERT INTO public.account_codes (user_id, purpose, code_hash, expires_at)
  SELECT code.*
  FROM json_to_recordset(codes)
    AS code ("userId" uuid, purpose public.code_purpose, "codeHash" text, "expiresAt" timestamptz)
  JOIN public.users ON users.id = code."userId"
  WHERE app.get_user_role() = 'admin' AND users.institution_id = app.get_institution_id()
    AND users.deactivated_at IS NULL AND (code.purpose = 'invite') = (users.activated_at IS NULL)
  ON CONFLICT (user_id, purpose) DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at;

  GET DIAGNOSTICS stored_count = ROW_COUNT;
  IF stored_count < json_array_length(codes) THEN
    RAISE insufficient_privilege USING MESSAGE = 'codes holds a code that the user may not issue';
  END IF;
END $$;

-- A teacher cannot read a colleague's row, which holds the name and the deactivation time.
CREATE FUNCTION app.list_class_teachers(requested_class_id uuid) RETURNS TABLE (id uuid, full_name text)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT users.id, users.full_name
  FROM public.class_teachers JOIN public.users ON users.id = class_teachers.teacher_id
  WHERE class_teachers.class_id = requested_class_id AND users.deactivated_at IS NULL
    AND class_teachers.institution_id = app.get_institution_id()
    AND (app.get_user_role() = 'admin' OR EXISTS (
      SELECT FROM public.class_teachers AS own
      WHERE own.class_id = requested_class_id AND own.teacher_id = app.get_user_id()));
END $$;

GRANT SELECT, INSERT, UPDATE (status, invited_at) ON invites TO app_user;
GRANT EXECUTE ON FUNCTION app.store_account_codes, app.list_class_teachers TO app_user;

CREATE FUNCTION app.assert_teacher_has_no_slots() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF EXISTS (SELECT FROM public.schedule_slots WHERE teacher_id = OLD.teacher_id AND class_id = OLD.class_id) THEN
    RAISE check_violation USING CONSTRAINT = TG_NAME, MESSAGE = 'the teacher has schedule slots in the class';
  END IF;
  RETURN OLD;
END $$;

-- A cascade runs as the table's owner, so deleting the class or erasing the teacher is not refused.
CREATE TRIGGER class_teachers_without_slots BEFORE DELETE ON class_teachers
  FOR EACH ROW WHEN (current_user = 'app_user') EXECUTE FUNCTION app.assert_teacher_has_no_slots();
