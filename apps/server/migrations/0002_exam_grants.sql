GRANT SELECT ON institutions, terms, users, classes, class_teachers, parent_children, subjects, topics TO app_user;

GRANT SELECT, INSERT, DELETE
  ON exams, exam_sections, exam_averages, exam_results, result_subjects, result_topics, result_scores, result_ranks
  TO app_user;
GRANT UPDATE (title, publisher, date, published, ranks_published) ON exams TO app_user;
GRANT UPDATE (question_count, general_average_net) ON exam_sections TO app_user;
GRANT UPDATE (correct, wrong, blank, total_net, is_partial) ON exam_results TO app_user;
GRANT SELECT ON result_summaries TO app_user;
