GRANT UPDATE (name, messaging_allowed, whatsapp_allowed, attendance_approval_required) ON institutions TO app_user;
GRANT INSERT, DELETE ON terms, topics TO app_user;
GRANT UPDATE (name, start_date, end_date) ON terms TO app_user;
GRANT UPDATE (name) ON topics TO app_user;

-- A trusted extension: the database's owner can install it. It lets a GiST index compare uuid values.
CREATE EXTENSION IF NOT EXISTS btree_gist;
ALTER TABLE terms ADD CONSTRAINT terms_no_overlap
  EXCLUDE USING gist (institution_id WITH =, daterange(start_date, end_date, '[]') WITH &&);
