GRANT SELECT, INSERT (institution_id, user_id, created_at), DELETE ON deletion_requests TO app_user;

-- Every user shares app_user's column grants, so an update policy for one's own row would also expose
-- the columns that only an admin may edit. A null argument leaves its column unchanged.
CREATE FUNCTION app.update_own_preferences(new_locale public.locale, new_notifications_enabled boolean)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  UPDATE public.users
  SET locale = coalesce(new_locale, locale),
    notifications_enabled = coalesce(new_notifications_enabled, notifications_enabled)
  WHERE id = app.get_user_id();
END $$;

-- The only way for app_user to delete a user. Foreign keys erase the personal rows and clear author columns.
CREATE FUNCTION app.complete_deletion_request(request_id uuid)
RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
DECLARE
  requester_id uuid;
BEGIN
  UPDATE public.deletion_requests SET completed_at = coalesce(completed_at, app.get_request_time())
  WHERE id = request_id AND institution_id = app.get_institution_id() AND app.get_user_role() = 'admin'
  RETURNING user_id INTO requester_id;
  IF NOT FOUND THEN
    RAISE insufficient_privilege USING MESSAGE = 'request_id must belong to an institution that the user administers';
  END IF;
  DELETE FROM public.users WHERE id = requester_id;
END $$;

GRANT EXECUTE ON FUNCTION app.update_own_preferences, app.complete_deletion_request TO app_user;
