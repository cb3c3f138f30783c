GRANT SELECT, INSERT, DELETE ON answer_key_questions, result_marks, optical_layouts TO app_user;
GRANT UPDATE (booklet, marks) ON result_marks TO app_user;
GRANT UPDATE (name, exam_type, fields) ON optical_layouts TO app_user;
GRANT SELECT, INSERT, UPDATE (topic_id) ON topic_aliases TO app_user;

-- Dropping a question changes a section's question count and its results in one transaction.
ALTER TABLE result_subjects ALTER CONSTRAINT result_subjects_section_fk DEFERRABLE INITIALLY IMMEDIATE;
