GRANT SELECT, DELETE, UPDATE (read) ON notifications TO app_user;
GRANT SELECT ON notification_deliveries TO app_user;
GRANT SELECT, INSERT, DELETE ON announcements TO app_user;

-- The current and former students of the user's classes, and their parents. It is empty unless the user is a teacher.
CREATE FUNCTION app.get_taught_family_ids() RETURNS uuid[] LANGUAGE sql STABLE
  RETURN ARRAY(
    SELECT unnest(ARRAY[student_id, coalesce(parent_id, student_id)])
    FROM public.class_teachers
    JOIN public.class_enrollments USING (class_id)
    LEFT JOIN public.parent_children USING (student_id)
    WHERE teacher_id = app.get_user_id());

-- A job has no claims and may notify any active user. An admin may notify the institution, and a teacher
-- taught_family_ids, which is a parameter so that a statement computes it once.
CREATE FUNCTION app.can_notify(recipient public.users, taught_family_ids uuid[]) RETURNS boolean LANGUAGE sql STABLE
  RETURN (recipient).deactivated_at IS NULL AND (
    app.get_user_id() IS NULL
    OR (app.get_user_role() = 'admin' AND (recipient).institution_id = app.get_institution_id())
    OR (recipient).id = ANY (taught_family_ids));

-- Each of user_ids, and each of their parents. subject_id is the element of user_ids that the row belongs to.
CREATE FUNCTION app.list_notification_recipients(user_ids uuid[])
RETURNS TABLE (id uuid, role text, locale text, subject_id uuid, subject_name text)
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
  SELECT recipient.id, recipient.role::text, recipient.locale::text, subject.id, subject.full_name
  FROM public.users AS subject
  CROSS JOIN LATERAL (
    SELECT subject.id UNION ALL SELECT parent_id FROM public.parent_children WHERE student_id = subject.id
  ) AS family (user_id)
  JOIN public.users AS recipient ON recipient.id = family.user_id
  WHERE subject.id = ANY (user_ids)
    AND app.can_notify(subject, (SELECT app.get_taught_family_ids()))
    AND app.can_notify(recipient, (SELECT app.get_taught_family_ids()))
$$;

-- Returns the ids of the new rows: a repeated deduplication key creates none.
CREATE FUNCTION app.create_notifications(
  kind public.notification_kind, target jsonb, deduplication_key text, created_at timestamptz, messages json)
RETURNS SETOF uuid LANGUAGE sql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
  INSERT INTO public.notifications
    (institution_id, recipient_id, student_id, title, body, kind, target, deduplication_key, created_at)
  SELECT recipient.institution_id, recipient.id, message."studentId", message.title, message.body,
    kind, target, deduplication_key, create_notifications.created_at
  FROM json_to_recordset(messages) AS message ("recipientId" uuid, "studentId" uuid, title text, body text)
  JOIN public.users AS recipient ON recipient.id = message."recipientId"
  WHERE app.can_notify(recipient, (SELECT app.get_taught_family_ids()))
  ON CONFLICT DO NOTHING
  RETURNING id
$$;

GRANT EXECUTE ON FUNCTION app.list_notification_recipients, app.create_notifications TO app_user;

-- The triggers below tell every server process, at commit, about an event that concerns its open sockets.
CREATE FUNCTION app.publish_notification_created() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('live_events',
    json_build_object('type', 'notificationCreated', 'userId', recipient_id, 'notificationId', id)::text)
  FROM created_notifications;
  RETURN NULL;
END $$;

CREATE TRIGGER publish_notification_created AFTER INSERT ON notifications
  REFERENCING NEW TABLE AS created_notifications
  FOR EACH STATEMENT EXECUTE FUNCTION app.publish_notification_created();

-- The trigger's argument names the column that holds the user's id.
CREATE FUNCTION app.publish_session_ended() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('live_events',
    json_build_object('type', 'sessionEnded', 'userId', to_jsonb(OLD) ->> TG_ARGV[0])::text);
  RETURN NULL;
END $$;

CREATE TRIGGER publish_session_ended AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION app.publish_session_ended('user_id');

CREATE TRIGGER publish_session_ended AFTER UPDATE OF deactivated_at ON users
  FOR EACH ROW WHEN (NEW.deactivated_at IS NOT NULL) EXECUTE FUNCTION app.publish_session_ended('id');
