GRANT SELECT, INSERT ON study_programs, program_tasks, task_progress TO app_user;
GRANT UPDATE (author_id, version) ON study_programs TO app_user;
GRANT DELETE, UPDATE (day, sort_index, subject_id, topic_id, kind, target_questions, note) ON program_tasks TO app_user;
GRANT UPDATE (status, solved, changed_at) ON task_progress TO app_user;
