GRANT SELECT, INSERT, DELETE ON schedule_slots TO app_user;
GRANT UPDATE (teacher_id, subject_id, start_time, end_time, effective_at) ON schedule_slots TO app_user;

-- A trusted extension that ships with PostgreSQL: it needs no superuser.
CREATE EXTENSION IF NOT EXISTS btree_gist;

-- PostgreSQL has no range type for times of day, so the times are placed on an arbitrary date.
ALTER TABLE schedule_slots
  ADD CONSTRAINT schedule_slots_class_overlap EXCLUDE USING gist (
    class_id WITH =, weekday WITH =,
    tsrange(date '2000-01-01' + start_time, date '2000-01-01' + end_time) WITH &&),
  ADD CONSTRAINT schedule_slots_teacher_overlap EXCLUDE USING gist (
    teacher_id WITH =, weekday WITH =,
    tsrange(date '2000-01-01' + start_time, date '2000-01-01' + end_time) WITH &&);

CREATE FUNCTION app.add_slot_teacher_to_class() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = pg_catalog, pg_temp AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM public.users WHERE id = NEW.teacher_id AND role = 'teacher') THEN
    RAISE foreign_key_violation USING MESSAGE = 'teacher_id must refer to a teacher';
  END IF;
  INSERT INTO public.class_teachers (institution_id, class_id, teacher_id)
  VALUES (NEW.institution_id, NEW.class_id, NEW.teacher_id)
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER add_slot_teacher_to_class AFTER INSERT OR UPDATE OF teacher_id ON schedule_slots
FOR EACH ROW WHEN (NEW.teacher_id IS NOT NULL) EXECUTE FUNCTION app.add_slot_teacher_to_class();
