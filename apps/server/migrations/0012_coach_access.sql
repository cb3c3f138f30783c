-- Messages cannot be changed or deleted, because they count toward the daily quota.
GRANT SELECT, INSERT ON coach_messages TO app_user;
GRANT SELECT, INSERT, DELETE ON coach_reservations TO app_user;

-- The names that are removed from a question. A student cannot read the parents' rows.
CREATE FUNCTION app.list_family_names() RETURNS SETOF text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
  SELECT full_name FROM public.users
  WHERE id = ANY (
    app.get_user_id() || ARRAY(SELECT parent_id FROM public.parent_children WHERE student_id = app.get_user_id()))
$$;

GRANT EXECUTE ON FUNCTION app.list_family_names TO app_user;
