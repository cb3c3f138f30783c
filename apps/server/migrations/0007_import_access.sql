GRANT SELECT, INSERT, UPDATE (mapping) ON column_mappings TO app_user;

-- An e-mail address is unique across institutions. With this, a roster import lists a taken address
-- as one row's error instead of failing as a whole.
CREATE FUNCTION app.find_taken_emails(candidate_emails text[]) RETURNS SETOF text
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
  SELECT email FROM public.users WHERE email = ANY (candidate_emails) AND app.get_user_role() = 'admin'
$$;
GRANT EXECUTE ON FUNCTION app.find_taken_emails TO app_user;
