-- Roles are cluster-wide: another database may have created them, or be creating them concurrently.
DO $$
DECLARE
  role_name text;
BEGIN
  FOREACH role_name IN ARRAY ARRAY['app_anonymous', 'app_user'] LOOP
    BEGIN
      IF to_regrole(role_name) IS NULL THEN
        EXECUTE format('CREATE ROLE %I NOLOGIN', role_name);
        EXECUTE format('GRANT %I TO CURRENT_USER', role_name);
      ELSIF NOT pg_has_role(role_name, 'USAGE') THEN
        EXECUTE format('GRANT %I TO CURRENT_USER', role_name);
      END IF;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN
      RAISE NOTICE 'role % was set up by a concurrent migration', role_name;
    END;
  END LOOP;
END $$;

CREATE SCHEMA app;
GRANT USAGE ON SCHEMA app TO app_anonymous, app_user;

-- A function is executable by no role until a GRANT names one.
ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;

-- The claims that runUserTransaction sets. The planner inlines these functions.
CREATE FUNCTION app.get_user_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN nullif(current_setting('app.user_id', true), '')::uuid;

CREATE FUNCTION app.get_institution_id() RETURNS uuid LANGUAGE sql STABLE
  RETURN nullif(current_setting('app.institution_id', true), '')::uuid;

CREATE FUNCTION app.get_user_role() RETURNS text LANGUAGE sql STABLE
  RETURN current_setting('app.user_role', true);

CREATE FUNCTION app.get_request_time() RETURNS timestamptz LANGUAGE sql STABLE
  RETURN nullif(current_setting('app.request_time', true), '')::timestamptz;

-- Returns no row for an ended session or a deactivated user.
CREATE FUNCTION app.get_session_user(session_id uuid)
RETURNS TABLE (id uuid, institution_id uuid, role text, is_guidance boolean, locale text)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  RETURN QUERY
  SELECT users.id, users.institution_id, users.role::text, users.is_guidance, users.locale::text
  FROM public.sessions JOIN public.users ON users.id = sessions.user_id
  WHERE sessions.id = session_id AND users.deactivated_at IS NULL;
END $$;

CREATE FUNCTION app.get_visible_class_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  CASE app.get_user_role()
    WHEN 'admin' THEN
      RETURN ARRAY(SELECT id FROM public.classes WHERE institution_id = app.get_institution_id());
    WHEN 'teacher' THEN
      RETURN ARRAY(SELECT class_id FROM public.class_teachers WHERE teacher_id = app.get_user_id());
    ELSE
      RETURN ARRAY(
        SELECT class_id FROM public.users
        WHERE id = ANY ((SELECT app.get_visible_student_ids())::uuid[]) AND class_id IS NOT NULL);
  END CASE;
END $$;

-- Empty for an admin: policies admit admins by institution_id, which needs no array of every student.
CREATE FUNCTION app.get_visible_student_ids() RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  CASE app.get_user_role()
    WHEN 'student' THEN
      RETURN ARRAY[app.get_user_id()];
    WHEN 'parent' THEN
      RETURN ARRAY(SELECT student_id FROM public.parent_children WHERE parent_id = app.get_user_id());
    WHEN 'teacher' THEN
      RETURN ARRAY(
        SELECT users.id FROM public.class_teachers JOIN public.users USING (class_id)
        WHERE class_teachers.teacher_id = app.get_user_id());
    ELSE
      RETURN '{}';
  END CASE;
END $$;

-- The published exams of the user's institution; with with_ranks, only those whose ranks are published.
CREATE FUNCTION app.get_published_exam_ids(with_ranks boolean) RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  RETURN ARRAY(
    SELECT id FROM public.exams
    WHERE institution_id = app.get_institution_id() AND published AND (ranks_published OR NOT with_ranks));
END $$;

-- Staff rows hold contact details, so other users read only the name.
CREATE FUNCTION app.get_staff_name(staff_id uuid) RETURNS text
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  RETURN (
    SELECT full_name FROM public.users
    WHERE id = staff_id AND institution_id = app.get_institution_id() AND role IN ('teacher', 'admin'));
END $$;

-- Enqueues one job per element of the JSON array payloads.
CREATE FUNCTION app.enqueue_jobs(
  job_name text, payloads json, run_at timestamptz, max_attempts integer, priority integer DEFAULT 0)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  PERFORM graphile_worker.add_jobs(ARRAY(
    SELECT ROW(job_name, payload, NULL, run_at, max_attempts, NULL, priority, NULL)::graphile_worker.job_spec
    FROM json_array_elements(payloads) AS payload));
END $$;

GRANT EXECUTE ON ALL FUNCTIONS IN SCHEMA app TO app_user;
REVOKE EXECUTE ON FUNCTION app.get_session_user FROM app_user;
GRANT EXECUTE ON FUNCTION app.get_session_user TO app_anonymous;
