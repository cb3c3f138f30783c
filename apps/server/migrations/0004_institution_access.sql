GRANT UPDATE (name, messaging_allowed, whatsapp_allowed, attendance_approval_required) ON institutions TO app_user;
GRANT INSERT, DELETE ON terms, topics TO app_user;
GRANT UPDATE (name, start_date, end_date) ON terms TO app_user;
GRANT UPDATE (name) ON topics TO app_user;
