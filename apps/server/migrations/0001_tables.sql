CREATE TYPE "public"."answer_option" AS ENUM('A', 'B', 'C', 'D', 'E');--> statement-breakpoint
CREATE TYPE "public"."booklet" AS ENUM('A', 'B');--> statement-breakpoint
CREATE TYPE "public"."question_cancellation" AS ENUM('dropped', 'correctForAll');--> statement-breakpoint
CREATE TYPE "public"."attendance_mark" AS ENUM('present', 'absent', 'late', 'excused');--> statement-breakpoint
CREATE TYPE "public"."batch_status" AS ENUM('submitted', 'approved', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."code_purpose" AS ENUM('invite', 'reset');--> statement-breakpoint
CREATE TYPE "public"."coach_message_role" AS ENUM('user', 'assistant');--> statement-breakpoint
CREATE TYPE "public"."exam_track" AS ENUM('LGS', 'YKS');--> statement-breakpoint
CREATE TYPE "public"."exam_type" AS ENUM('LGS', 'TYT', 'AYT');--> statement-breakpoint
CREATE TYPE "public"."study_field" AS ENUM('SAY', 'EA', 'SOZ');--> statement-breakpoint
CREATE TYPE "public"."invite_status" AS ENUM('mail_queued', 'mail_sent', 'mail_failed', 'code_issued');--> statement-breakpoint
CREATE TYPE "public"."delivery_channel" AS ENUM('push', 'whatsapp');--> statement-breakpoint
CREATE TYPE "public"."delivery_failure_reason" AS ENUM('timeout', 'sender_error');--> statement-breakpoint
CREATE TYPE "public"."delivery_status" AS ENUM('sent', 'failed', 'not_configured');--> statement-breakpoint
CREATE TYPE "public"."notification_kind" AS ENUM('absence', 'exam', 'homework', 'program', 'general');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('tr', 'en');--> statement-breakpoint
CREATE TYPE "public"."user_role" AS ENUM('student', 'parent', 'teacher', 'admin');--> statement-breakpoint
CREATE TYPE "public"."task_kind" AS ENUM('study', 'questions', 'review');--> statement-breakpoint
CREATE TYPE "public"."task_status" AS ENUM('pending', 'done');--> statement-breakpoint
CREATE TYPE "public"."score_type" AS ENUM('LGS', 'TYT', 'SAY', 'EA', 'SOZ');--> statement-breakpoint
CREATE TABLE "announcements" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"role" "user_role",
	"class_name" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "announcements_institution_key" UNIQUE("institution_id","id")
);
--> statement-breakpoint
ALTER TABLE "announcements" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "answer_key_questions" (
	"institution_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"subject_id" text NOT NULL,
	"number" integer NOT NULL,
	"booklet_b_number" integer,
	"is_alternative" boolean NOT NULL,
	"answer" "answer_option",
	"topic_id" text,
	"cancellation" "question_cancellation",
	CONSTRAINT "answer_key_questions_pk" PRIMARY KEY("exam_id","subject_id","number"),
	CONSTRAINT "answer_key_questions_booklet_key" UNIQUE("exam_id","subject_id","booklet_b_number"),
	CONSTRAINT "answer_key_questions_has_answer" CHECK ("answer_key_questions"."answer" is not null or "answer_key_questions"."cancellation" is not null)
);
--> statement-breakpoint
ALTER TABLE "answer_key_questions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "optical_layouts" (
	"institution_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"exam_type" "exam_type" NOT NULL,
	"fields" jsonb NOT NULL,
	CONSTRAINT "optical_layouts_pk" PRIMARY KEY("institution_id","id"),
	CONSTRAINT "optical_layouts_name_key" UNIQUE("institution_id","exam_type","name")
);
--> statement-breakpoint
ALTER TABLE "optical_layouts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "result_marks" (
	"institution_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"subject_id" text NOT NULL,
	"booklet" "booklet" NOT NULL,
	"marks" text NOT NULL,
	CONSTRAINT "result_marks_pk" PRIMARY KEY("exam_id","student_id","subject_id"),
	CONSTRAINT "result_marks_characters" CHECK ("result_marks"."marks" ~ '^[ABCDE* ]*$')
);
--> statement-breakpoint
ALTER TABLE "result_marks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "topic_aliases" (
	"institution_id" uuid NOT NULL,
	"subject_id" text NOT NULL,
	"folded_name" text NOT NULL,
	"topic_id" text NOT NULL,
	CONSTRAINT "topic_aliases_pk" PRIMARY KEY("institution_id","subject_id","folded_name")
);
--> statement-breakpoint
ALTER TABLE "topic_aliases" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attendance_batches" (
	"institution_id" uuid NOT NULL,
	"lesson_id" uuid NOT NULL,
	"teacher_id" uuid,
	"status" "batch_status" NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"rejection_reason" text,
	CONSTRAINT "attendance_batches_pk" PRIMARY KEY("lesson_id","institution_id"),
	CONSTRAINT "attendance_batches_rejection_reason" CHECK (("attendance_batches"."status" = 'rejected') = ("attendance_batches"."rejection_reason" is not null))
);
--> statement-breakpoint
ALTER TABLE "attendance_batches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attendance_entries" (
	"institution_id" uuid NOT NULL,
	"lesson_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"mark" "attendance_mark" NOT NULL,
	CONSTRAINT "attendance_entries_lesson_id_student_id_pk" PRIMARY KEY("lesson_id","student_id")
);
--> statement-breakpoint
ALTER TABLE "attendance_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "account_codes" (
	"user_id" uuid NOT NULL,
	"purpose" "code_purpose" NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "account_codes_user_id_purpose_pk" PRIMARY KEY("user_id","purpose"),
	CONSTRAINT "account_codes_hash_key" UNIQUE("code_hash")
);
--> statement-breakpoint
ALTER TABLE "account_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attempt_counters" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "attempt_counters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "credentials" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"password_hash" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "credentials" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"predecessor_hash" text
);
--> statement-breakpoint
ALTER TABLE "refresh_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_token_hash" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "coach_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "coach_messages_sequence" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"role" "coach_message_role" NOT NULL,
	"text" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "coach_messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "coach_reservations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "coach_reservations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "subjects" (
	"id" text PRIMARY KEY NOT NULL,
	"exam_type" "exam_type" NOT NULL,
	"name" text NOT NULL,
	"question_count" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "subjects" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "topics" (
	"id" text PRIMARY KEY NOT NULL,
	"institution_id" uuid,
	"subject_id" text NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "topics_subject_key" UNIQUE("id","subject_id"),
	CONSTRAINT "topics_name_key" UNIQUE("institution_id","subject_id","name")
);
--> statement-breakpoint
ALTER TABLE "topics" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"user_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"completed_at" timestamp with time zone,
	CONSTRAINT "deletion_requests_user_key" UNIQUE("user_id")
);
--> statement-breakpoint
ALTER TABLE "deletion_requests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "exam_averages" (
	"institution_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"class_id" uuid,
	"subject_id" text,
	"average_net" numeric(6, 2) NOT NULL,
	"result_count" integer NOT NULL,
	CONSTRAINT "exam_averages_key" UNIQUE NULLS NOT DISTINCT("exam_id","class_id","subject_id")
);
--> statement-breakpoint
ALTER TABLE "exam_averages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "exam_sections" (
	"institution_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"subject_id" text NOT NULL,
	"question_count" integer NOT NULL,
	"general_average_net" numeric(6, 2),
	CONSTRAINT "exam_sections_exam_id_subject_id_pk" PRIMARY KEY("exam_id","subject_id"),
	CONSTRAINT "exam_sections_question_count_key" UNIQUE("exam_id","subject_id","question_count"),
	CONSTRAINT "exam_sections_has_questions" CHECK ("exam_sections"."question_count" > 0)
);
--> statement-breakpoint
ALTER TABLE "exam_sections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "exams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"title" text NOT NULL,
	"type" "exam_type" NOT NULL,
	"publisher" text NOT NULL,
	"date" date NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"ranks_published" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "exams_institution_key" UNIQUE("institution_id","id")
);
--> statement-breakpoint
ALTER TABLE "exams" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "homework" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"lesson_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"title" text NOT NULL,
	"details" text NOT NULL,
	"due_date" date NOT NULL,
	CONSTRAINT "homework_institution_key" UNIQUE("institution_id","id")
);
--> statement-breakpoint
ALTER TABLE "homework" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "homework_completions" (
	"institution_id" uuid NOT NULL,
	"homework_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	CONSTRAINT "homework_completions_homework_id_student_id_pk" PRIMARY KEY("homework_id","student_id")
);
--> statement-breakpoint
ALTER TABLE "homework_completions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "column_mappings" (
	"institution_id" uuid NOT NULL,
	"header_hash" text NOT NULL,
	"mapping" jsonb NOT NULL,
	CONSTRAINT "column_mappings_institution_id_header_hash_pk" PRIMARY KEY("institution_id","header_hash")
);
--> statement-breakpoint
ALTER TABLE "column_mappings" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "institutions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"messaging_allowed" boolean DEFAULT false NOT NULL,
	"whatsapp_allowed" boolean DEFAULT false NOT NULL,
	"attendance_approval_required" boolean DEFAULT true NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "institutions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "terms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"name" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	CONSTRAINT "terms_institution_key" UNIQUE("institution_id","id"),
	CONSTRAINT "terms_date_order" CHECK ("terms"."start_date" <= "terms"."end_date")
);
--> statement-breakpoint
ALTER TABLE "terms" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invites" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"institution_id" uuid NOT NULL,
	"status" "invite_status" NOT NULL,
	"invited_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "invites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "class_enrollments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date DEFAULT 'infinity' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "class_enrollments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "covered_topics" (
	"institution_id" uuid NOT NULL,
	"lesson_id" uuid NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "covered_topics_lesson_id_pk" PRIMARY KEY("lesson_id")
);
--> statement-breakpoint
ALTER TABLE "covered_topics" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "lesson_topics" (
	"institution_id" uuid NOT NULL,
	"lesson_id" uuid NOT NULL,
	"topic_id" text NOT NULL,
	CONSTRAINT "lesson_topics_lesson_id_topic_id_pk" PRIMARY KEY("lesson_id","topic_id")
);
--> statement-breakpoint
ALTER TABLE "lesson_topics" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "lessons" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"slot_id" uuid NOT NULL,
	"class_id" uuid,
	"date" date NOT NULL,
	"teacher_id" uuid,
	"subject_id" text NOT NULL,
	"hour" integer NOT NULL,
	"start_time" time NOT NULL,
	"end_time" time NOT NULL,
	CONSTRAINT "lessons_institution_key" UNIQUE("institution_id","id"),
	CONSTRAINT "lessons_slot_key" UNIQUE("slot_id","date"),
	CONSTRAINT "lessons_class_hour_key" UNIQUE("class_id","date","hour")
);
--> statement-breakpoint
ALTER TABLE "lessons" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notification_deliveries" (
	"institution_id" uuid NOT NULL,
	"notification_id" uuid NOT NULL,
	"channel" "delivery_channel" NOT NULL,
	"status" "delivery_status" NOT NULL,
	"failure_reason" "delivery_failure_reason",
	"attempt_count" integer DEFAULT 1 NOT NULL,
	"attempted_at" timestamp with time zone NOT NULL,
	CONSTRAINT "notification_deliveries_pk" PRIMARY KEY("notification_id","channel")
);
--> statement-breakpoint
ALTER TABLE "notification_deliveries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notifications_sequence" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"institution_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"student_id" uuid,
	"kind" "notification_kind" NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target" jsonb,
	"exam_id" uuid GENERATED ALWAYS AS ((target ->> 'examId')::uuid) STORED,
	"announcement_id" uuid GENERATED ALWAYS AS ((target ->> 'announcementId')::uuid) STORED,
	"deduplication_key" text,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "notifications_institution_key" UNIQUE("id","institution_id")
);
--> statement-breakpoint
ALTER TABLE "notifications" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "class_teachers" (
	"institution_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"teacher_id" uuid NOT NULL,
	CONSTRAINT "class_teachers_teacher_id_class_id_pk" PRIMARY KEY("teacher_id","class_id")
);
--> statement-breakpoint
ALTER TABLE "class_teachers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "classes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"name" text NOT NULL,
	"grade_level" integer NOT NULL,
	"exam_track" "exam_track" NOT NULL,
	CONSTRAINT "classes_institution_key" UNIQUE("institution_id","id"),
	CONSTRAINT "classes_name_key" UNIQUE("institution_id","name")
);
--> statement-breakpoint
ALTER TABLE "classes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "parent_children" (
	"institution_id" uuid NOT NULL,
	"parent_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	CONSTRAINT "parent_children_parent_id_student_id_pk" PRIMARY KEY("parent_id","student_id")
);
--> statement-breakpoint
ALTER TABLE "parent_children" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"role" "user_role" NOT NULL,
	"is_guidance" boolean DEFAULT false NOT NULL,
	"full_name" text NOT NULL,
	"search_name" text NOT NULL,
	"email" text,
	"phone" text,
	"class_id" uuid,
	"student_number" text,
	"exam_track" "exam_track",
	"study_field" "study_field",
	"locale" "locale" DEFAULT 'tr' NOT NULL,
	"notifications_enabled" boolean DEFAULT true NOT NULL,
	"activated_at" timestamp with time zone,
	"deactivated_at" timestamp with time zone,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_key" UNIQUE("email"),
	CONSTRAINT "users_institution_key" UNIQUE("institution_id","id"),
	CONSTRAINT "users_student_number_key" UNIQUE("student_number","institution_id"),
	CONSTRAINT "users_class_only_for_students" CHECK ("users"."role" = 'student' or "users"."class_id" is null),
	CONSTRAINT "users_guidance_only_for_teachers" CHECK ("users"."role" = 'teacher' or not "users"."is_guidance")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "program_tasks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"institution_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"day" date NOT NULL,
	"sort_index" integer NOT NULL,
	"subject_id" text NOT NULL,
	"topic_id" text,
	"kind" "task_kind" NOT NULL,
	"target_questions" integer NOT NULL,
	"note" text,
	CONSTRAINT "program_tasks_student_key" UNIQUE("id","student_id","institution_id"),
	CONSTRAINT "program_tasks_day_in_week" CHECK ("program_tasks"."day" - "program_tasks"."week_start" between 0 and 6),
	CONSTRAINT "program_tasks_target_range" CHECK ("program_tasks"."target_questions" between 0 and 999),
	CONSTRAINT "program_tasks_note_length" CHECK (length("program_tasks"."note") <= 200)
);
--> statement-breakpoint
ALTER TABLE "program_tasks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "study_programs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"week_start" date NOT NULL,
	"author_id" uuid,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "study_programs_week_key" UNIQUE("student_id","week_start","institution_id"),
	CONSTRAINT "study_programs_starts_on_monday" CHECK (extract(isodow from "study_programs"."week_start") = 1)
);
--> statement-breakpoint
ALTER TABLE "study_programs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "task_progress" (
	"task_id" uuid PRIMARY KEY NOT NULL,
	"institution_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"status" "task_status" NOT NULL,
	"solved" integer,
	"changed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "task_progress_solved_range" CHECK ("task_progress"."solved" between 0 and 999)
);
--> statement-breakpoint
ALTER TABLE "task_progress" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"author_id" uuid,
	"subject_id" text NOT NULL,
	"topic_id" text NOT NULL,
	"stem" text NOT NULL,
	"options" text[] NOT NULL,
	"correct_index" integer NOT NULL,
	"search_text" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT clock_timestamp() NOT NULL,
	CONSTRAINT "questions_option_count" CHECK (cardinality("questions"."options") between 2 and 5),
	CONSTRAINT "questions_correct_index" CHECK ("questions"."correct_index" between 0 and cardinality("questions"."options") - 1)
);
--> statement-breakpoint
ALTER TABLE "questions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "quiz_assignees" (
	"institution_id" uuid NOT NULL,
	"quiz_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	CONSTRAINT "quiz_assignees_quiz_id_student_id_pk" PRIMARY KEY("quiz_id","student_id")
);
--> statement-breakpoint
ALTER TABLE "quiz_assignees" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "quiz_attempts" (
	"institution_id" uuid NOT NULL,
	"quiz_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"answers" integer[] NOT NULL,
	"correct_count" integer NOT NULL,
	"score" numeric(5, 2) NOT NULL,
	"submitted_at" timestamp with time zone NOT NULL,
	CONSTRAINT "quiz_attempts_quiz_id_student_id_pk" PRIMARY KEY("quiz_id","student_id")
);
--> statement-breakpoint
ALTER TABLE "quiz_attempts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "quiz_correct_answers" (
	"quiz_id" uuid NOT NULL,
	"question_index" integer NOT NULL,
	"correct_index" integer NOT NULL,
	CONSTRAINT "quiz_correct_answers_quiz_id_question_index_pk" PRIMARY KEY("quiz_id","question_index")
);
--> statement-breakpoint
ALTER TABLE "quiz_correct_answers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "quiz_questions" (
	"institution_id" uuid NOT NULL,
	"quiz_id" uuid NOT NULL,
	"question_index" integer NOT NULL,
	"question_id" uuid NOT NULL,
	"subject_id" text NOT NULL,
	"stem" text NOT NULL,
	"options" text[] NOT NULL,
	CONSTRAINT "quiz_questions_quiz_id_question_index_pk" PRIMARY KEY("quiz_id","question_index")
);
--> statement-breakpoint
ALTER TABLE "quiz_questions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "quizzes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"author_id" uuid,
	"title" text NOT NULL,
	"subject_id" text,
	"question_count" integer NOT NULL,
	"opens_at" timestamp with time zone NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"is_announced" boolean DEFAULT false NOT NULL,
	CONSTRAINT "quizzes_institution_key" UNIQUE("institution_id","id"),
	CONSTRAINT "quizzes_time_order" CHECK ("quizzes"."opens_at" < "quizzes"."due_at"),
	CONSTRAINT "quizzes_question_count" CHECK ("quizzes"."question_count" between 1 and 50)
);
--> statement-breakpoint
ALTER TABLE "quizzes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "report_card_grades" (
	"institution_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"term_id" uuid NOT NULL,
	"subject_name" text NOT NULL,
	"score" numeric(5, 2) NOT NULL,
	"sort_index" integer NOT NULL,
	CONSTRAINT "report_card_grades_pk" PRIMARY KEY("student_id","term_id","subject_name"),
	CONSTRAINT "report_card_grades_score_range" CHECK ("report_card_grades"."score" between 0 and 100)
);
--> statement-breakpoint
ALTER TABLE "report_card_grades" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "report_cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"term_id" uuid NOT NULL,
	CONSTRAINT "report_cards_student_term_key" UNIQUE("student_id","term_id","institution_id")
);
--> statement-breakpoint
ALTER TABLE "report_cards" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "exam_results" (
	"institution_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"class_id" uuid,
	"correct" integer NOT NULL,
	"wrong" integer NOT NULL,
	"blank" integer NOT NULL,
	"total_net" numeric(6, 2) NOT NULL,
	"is_partial" boolean NOT NULL,
	CONSTRAINT "exam_results_pk" PRIMARY KEY("student_id","exam_id","institution_id")
);
--> statement-breakpoint
ALTER TABLE "exam_results" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "result_ranks" (
	"institution_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"class_rank" integer NOT NULL,
	"class_size" integer NOT NULL,
	CONSTRAINT "result_ranks_pk" PRIMARY KEY("exam_id","student_id")
);
--> statement-breakpoint
ALTER TABLE "result_ranks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "result_scores" (
	"institution_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"score_type" "score_type" NOT NULL,
	"score" numeric(8, 4),
	"class_rank" integer,
	"institution_rank" integer,
	"district_rank" integer,
	"province_rank" integer,
	"general_rank" integer,
	CONSTRAINT "result_scores_pk" PRIMARY KEY("student_id","exam_id","score_type")
);
--> statement-breakpoint
ALTER TABLE "result_scores" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "result_subjects" (
	"institution_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"subject_id" text NOT NULL,
	"question_count" integer NOT NULL,
	"correct" integer NOT NULL,
	"wrong" integer NOT NULL,
	"blank" integer NOT NULL,
	"net" numeric(6, 2) NOT NULL,
	CONSTRAINT "result_subjects_pk" PRIMARY KEY("student_id","exam_id","subject_id","institution_id"),
	CONSTRAINT "result_subjects_count_sum" CHECK (least("result_subjects"."correct", "result_subjects"."wrong", "result_subjects"."blank") >= 0
        and "result_subjects"."correct" + "result_subjects"."wrong" + "result_subjects"."blank" = "result_subjects"."question_count")
);
--> statement-breakpoint
ALTER TABLE "result_subjects" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "result_topics" (
	"institution_id" uuid NOT NULL,
	"exam_id" uuid NOT NULL,
	"student_id" uuid NOT NULL,
	"subject_id" text NOT NULL,
	"topic_id" text NOT NULL,
	"correct" integer NOT NULL,
	"wrong" integer NOT NULL,
	"blank" integer NOT NULL,
	"net" numeric(6, 2) NOT NULL,
	CONSTRAINT "result_topics_pk" PRIMARY KEY("student_id","exam_id","topic_id"),
	CONSTRAINT "result_topics_has_questions" CHECK (least("result_topics"."correct", "result_topics"."wrong", "result_topics"."blank") >= 0
        and "result_topics"."correct" + "result_topics"."wrong" + "result_topics"."blank" > 0)
);
--> statement-breakpoint
ALTER TABLE "result_topics" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "schedule_slots" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"institution_id" uuid NOT NULL,
	"class_id" uuid NOT NULL,
	"weekday" integer NOT NULL,
	"teacher_id" uuid,
	"subject_id" text NOT NULL,
	"hour" integer NOT NULL,
	"start_time" time NOT NULL,
	"end_time" time NOT NULL,
	"effective_at" timestamp with time zone NOT NULL,
	CONSTRAINT "schedule_slots_class_hour_key" UNIQUE("institution_id","class_id","weekday","hour"),
	CONSTRAINT "schedule_slots_teacher_hour_key" UNIQUE("teacher_id","weekday","hour"),
	CONSTRAINT "schedule_slots_weekday_range" CHECK ("schedule_slots"."weekday" between 1 and 7),
	CONSTRAINT "schedule_slots_hour_range" CHECK ("schedule_slots"."hour" between 1 and 10),
	CONSTRAINT "schedule_slots_time_order" CHECK ("schedule_slots"."start_time" < "schedule_slots"."end_time")
);
--> statement-breakpoint
ALTER TABLE "schedule_slots" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "announcements" ADD CONSTRAINT "announcements_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_key_questions" ADD CONSTRAINT "answer_key_questions_exam_fk" FOREIGN KEY ("institution_id","exam_id") REFERENCES "public"."exams"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_key_questions" ADD CONSTRAINT "answer_key_questions_section_fk" FOREIGN KEY ("exam_id","subject_id") REFERENCES "public"."exam_sections"("exam_id","subject_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answer_key_questions" ADD CONSTRAINT "answer_key_questions_topic_fk" FOREIGN KEY ("topic_id","subject_id") REFERENCES "public"."topics"("id","subject_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "optical_layouts" ADD CONSTRAINT "optical_layouts_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_marks" ADD CONSTRAINT "result_marks_result_fk" FOREIGN KEY ("student_id","exam_id","institution_id") REFERENCES "public"."exam_results"("student_id","exam_id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_marks" ADD CONSTRAINT "result_marks_section_fk" FOREIGN KEY ("exam_id","subject_id") REFERENCES "public"."exam_sections"("exam_id","subject_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topic_aliases" ADD CONSTRAINT "topic_aliases_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topic_aliases" ADD CONSTRAINT "topic_aliases_topic_fk" FOREIGN KEY ("topic_id","subject_id") REFERENCES "public"."topics"("id","subject_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_batches" ADD CONSTRAINT "attendance_batches_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_batches" ADD CONSTRAINT "attendance_batches_lesson_fk" FOREIGN KEY ("institution_id","lesson_id") REFERENCES "public"."lessons"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_entries" ADD CONSTRAINT "attendance_entries_batch_fk" FOREIGN KEY ("lesson_id","institution_id") REFERENCES "public"."attendance_batches"("lesson_id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_entries" ADD CONSTRAINT "attendance_entries_student_fk" FOREIGN KEY ("institution_id","student_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_codes" ADD CONSTRAINT "account_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_messages" ADD CONSTRAINT "coach_messages_student_fk" FOREIGN KEY ("institution_id","student_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_reservations" ADD CONSTRAINT "coach_reservations_student_fk" FOREIGN KEY ("institution_id","student_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topics" ADD CONSTRAINT "topics_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "topics" ADD CONSTRAINT "topics_subject_id_subjects_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."subjects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_averages" ADD CONSTRAINT "exam_averages_exam_fk" FOREIGN KEY ("institution_id","exam_id") REFERENCES "public"."exams"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_averages" ADD CONSTRAINT "exam_averages_class_fk" FOREIGN KEY ("institution_id","class_id") REFERENCES "public"."classes"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_sections" ADD CONSTRAINT "exam_sections_subject_id_subjects_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."subjects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_sections" ADD CONSTRAINT "exam_sections_exam_fk" FOREIGN KEY ("institution_id","exam_id") REFERENCES "public"."exams"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exams" ADD CONSTRAINT "exams_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "homework" ADD CONSTRAINT "homework_lesson_fk" FOREIGN KEY ("institution_id","lesson_id") REFERENCES "public"."lessons"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "homework" ADD CONSTRAINT "homework_class_fk" FOREIGN KEY ("institution_id","class_id") REFERENCES "public"."classes"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "homework_completions" ADD CONSTRAINT "homework_completions_homework_fk" FOREIGN KEY ("institution_id","homework_id") REFERENCES "public"."homework"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "homework_completions" ADD CONSTRAINT "homework_completions_student_fk" FOREIGN KEY ("institution_id","student_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "column_mappings" ADD CONSTRAINT "column_mappings_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "terms" ADD CONSTRAINT "terms_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_user_fk" FOREIGN KEY ("institution_id","user_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_enrollments" ADD CONSTRAINT "class_enrollments_class_fk" FOREIGN KEY ("institution_id","class_id") REFERENCES "public"."classes"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_enrollments" ADD CONSTRAINT "class_enrollments_student_fk" FOREIGN KEY ("institution_id","student_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "covered_topics" ADD CONSTRAINT "covered_topics_lesson_fk" FOREIGN KEY ("institution_id","lesson_id") REFERENCES "public"."lessons"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_topics" ADD CONSTRAINT "lesson_topics_topic_id_topics_id_fk" FOREIGN KEY ("topic_id") REFERENCES "public"."topics"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lesson_topics" ADD CONSTRAINT "lesson_topics_lesson_fk" FOREIGN KEY ("institution_id","lesson_id") REFERENCES "public"."lessons"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lessons" ADD CONSTRAINT "lessons_subject_id_subjects_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."subjects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_deliveries" ADD CONSTRAINT "notification_deliveries_notification_fk" FOREIGN KEY ("institution_id","notification_id") REFERENCES "public"."notifications"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_recipient_fk" FOREIGN KEY ("institution_id","recipient_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_student_fk" FOREIGN KEY ("institution_id","student_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_announcement_fk" FOREIGN KEY ("institution_id","announcement_id") REFERENCES "public"."announcements"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_result_fk" FOREIGN KEY ("student_id","exam_id","institution_id") REFERENCES "public"."exam_results"("student_id","exam_id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_teachers" ADD CONSTRAINT "class_teachers_class_fk" FOREIGN KEY ("institution_id","class_id") REFERENCES "public"."classes"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "class_teachers" ADD CONSTRAINT "class_teachers_teacher_fk" FOREIGN KEY ("institution_id","teacher_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "classes" ADD CONSTRAINT "classes_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_children" ADD CONSTRAINT "parent_children_parent_fk" FOREIGN KEY ("institution_id","parent_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "parent_children" ADD CONSTRAINT "parent_children_student_fk" FOREIGN KEY ("institution_id","student_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_class_fk" FOREIGN KEY ("institution_id","class_id") REFERENCES "public"."classes"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_tasks" ADD CONSTRAINT "program_tasks_subject_id_subjects_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."subjects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_tasks" ADD CONSTRAINT "program_tasks_program_fk" FOREIGN KEY ("student_id","week_start","institution_id") REFERENCES "public"."study_programs"("student_id","week_start","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "program_tasks" ADD CONSTRAINT "program_tasks_topic_fk" FOREIGN KEY ("topic_id","subject_id") REFERENCES "public"."topics"("id","subject_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_programs" ADD CONSTRAINT "study_programs_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "study_programs" ADD CONSTRAINT "study_programs_student_fk" FOREIGN KEY ("institution_id","student_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_progress" ADD CONSTRAINT "task_progress_task_fk" FOREIGN KEY ("task_id","student_id","institution_id") REFERENCES "public"."program_tasks"("id","student_id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_topic_fk" FOREIGN KEY ("topic_id","subject_id") REFERENCES "public"."topics"("id","subject_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_assignees" ADD CONSTRAINT "quiz_assignees_quiz_fk" FOREIGN KEY ("institution_id","quiz_id") REFERENCES "public"."quizzes"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_assignees" ADD CONSTRAINT "quiz_assignees_student_fk" FOREIGN KEY ("institution_id","student_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_attempts" ADD CONSTRAINT "quiz_attempts_student_fk" FOREIGN KEY ("institution_id","student_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_attempts" ADD CONSTRAINT "quiz_attempts_assignee_fk" FOREIGN KEY ("quiz_id","student_id") REFERENCES "public"."quiz_assignees"("quiz_id","student_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_correct_answers" ADD CONSTRAINT "quiz_correct_answers_question_fk" FOREIGN KEY ("quiz_id","question_index") REFERENCES "public"."quiz_questions"("quiz_id","question_index") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_questions" ADD CONSTRAINT "quiz_questions_subject_id_subjects_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."subjects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quiz_questions" ADD CONSTRAINT "quiz_questions_quiz_fk" FOREIGN KEY ("institution_id","quiz_id") REFERENCES "public"."quizzes"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quizzes" ADD CONSTRAINT "quizzes_institution_id_institutions_id_fk" FOREIGN KEY ("institution_id") REFERENCES "public"."institutions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quizzes" ADD CONSTRAINT "quizzes_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quizzes" ADD CONSTRAINT "quizzes_subject_id_subjects_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."subjects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_card_grades" ADD CONSTRAINT "report_card_grades_card_fk" FOREIGN KEY ("student_id","term_id","institution_id") REFERENCES "public"."report_cards"("student_id","term_id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_cards" ADD CONSTRAINT "report_cards_term_fk" FOREIGN KEY ("institution_id","term_id") REFERENCES "public"."terms"("institution_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_cards" ADD CONSTRAINT "report_cards_student_fk" FOREIGN KEY ("institution_id","student_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_results" ADD CONSTRAINT "exam_results_class_id_classes_id_fk" FOREIGN KEY ("class_id") REFERENCES "public"."classes"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_results" ADD CONSTRAINT "exam_results_exam_fk" FOREIGN KEY ("institution_id","exam_id") REFERENCES "public"."exams"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "exam_results" ADD CONSTRAINT "exam_results_student_fk" FOREIGN KEY ("institution_id","student_id") REFERENCES "public"."users"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_ranks" ADD CONSTRAINT "result_ranks_result_fk" FOREIGN KEY ("student_id","exam_id","institution_id") REFERENCES "public"."exam_results"("student_id","exam_id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_scores" ADD CONSTRAINT "result_scores_result_fk" FOREIGN KEY ("student_id","exam_id","institution_id") REFERENCES "public"."exam_results"("student_id","exam_id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_subjects" ADD CONSTRAINT "result_subjects_result_fk" FOREIGN KEY ("student_id","exam_id","institution_id") REFERENCES "public"."exam_results"("student_id","exam_id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_subjects" ADD CONSTRAINT "result_subjects_section_fk" FOREIGN KEY ("exam_id","subject_id","question_count") REFERENCES "public"."exam_sections"("exam_id","subject_id","question_count") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_topics" ADD CONSTRAINT "result_topics_subject_fk" FOREIGN KEY ("student_id","exam_id","subject_id","institution_id") REFERENCES "public"."result_subjects"("student_id","exam_id","subject_id","institution_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "result_topics" ADD CONSTRAINT "result_topics_topic_fk" FOREIGN KEY ("topic_id","subject_id") REFERENCES "public"."topics"("id","subject_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_slots" ADD CONSTRAINT "schedule_slots_teacher_id_users_id_fk" FOREIGN KEY ("teacher_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_slots" ADD CONSTRAINT "schedule_slots_subject_id_subjects_id_fk" FOREIGN KEY ("subject_id") REFERENCES "public"."subjects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "schedule_slots" ADD CONSTRAINT "schedule_slots_class_fk" FOREIGN KEY ("institution_id","class_id") REFERENCES "public"."classes"("institution_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "announcements_time_index" ON "announcements" USING btree ("institution_id","created_at");--> statement-breakpoint
CREATE INDEX "answer_key_questions_topic_index" ON "answer_key_questions" USING btree ("topic_id");--> statement-breakpoint
CREATE INDEX "topic_aliases_topic_index" ON "topic_aliases" USING btree ("topic_id");--> statement-breakpoint
CREATE INDEX "attendance_batches_open_index" ON "attendance_batches" USING btree ("institution_id") WHERE "attendance_batches"."status" <> 'approved';--> statement-breakpoint
CREATE INDEX "attendance_batches_teacher_index" ON "attendance_batches" USING btree ("teacher_id");--> statement-breakpoint
CREATE INDEX "attendance_entries_student_index" ON "attendance_entries" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "attendance_entries_absence_index" ON "attendance_entries" USING btree ("student_id") WHERE "attendance_entries"."mark" <> 'present';--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "coach_messages_student_index" ON "coach_messages" USING btree ("student_id","created_at");--> statement-breakpoint
CREATE INDEX "coach_reservations_student_index" ON "coach_reservations" USING btree ("student_id","created_at");--> statement-breakpoint
CREATE INDEX "deletion_requests_institution_index" ON "deletion_requests" USING btree ("institution_id");--> statement-breakpoint
CREATE INDEX "exam_averages_class_index" ON "exam_averages" USING btree ("institution_id","class_id");--> statement-breakpoint
CREATE INDEX "exams_date_index" ON "exams" USING btree ("institution_id","date","created_at");--> statement-breakpoint
CREATE INDEX "homework_lesson_index" ON "homework" USING btree ("lesson_id");--> statement-breakpoint
CREATE INDEX "homework_class_index" ON "homework" USING btree ("class_id","due_date");--> statement-breakpoint
CREATE INDEX "homework_completions_student_index" ON "homework_completions" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "class_enrollments_class_index" ON "class_enrollments" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "class_enrollments_student_index" ON "class_enrollments" USING btree ("student_id","class_id");--> statement-breakpoint
CREATE INDEX "lesson_topics_topic_index" ON "lesson_topics" USING btree ("topic_id");--> statement-breakpoint
CREATE INDEX "lessons_date_index" ON "lessons" USING btree ("institution_id","date");--> statement-breakpoint
CREATE INDEX "lessons_teacher_index" ON "lessons" USING btree ("teacher_id","date");--> statement-breakpoint
CREATE INDEX "notification_deliveries_unsent_index" ON "notification_deliveries" USING btree ("institution_id","attempted_at") WHERE "notification_deliveries"."status" <> 'sent';--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_deduplication_key" ON "notifications" USING btree ("recipient_id","deduplication_key",coalesce(student_id, recipient_id)) WHERE "notifications"."deduplication_key" is not null;--> statement-breakpoint
CREATE INDEX "notifications_recipient_index" ON "notifications" USING btree ("recipient_id","created_at","sequence_number");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("recipient_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "notifications_student_index" ON "notifications" USING btree ("student_id","exam_id");--> statement-breakpoint
CREATE INDEX "notifications_announcement_index" ON "notifications" USING btree ("announcement_id") WHERE "notifications"."announcement_id" is not null;--> statement-breakpoint
CREATE INDEX "class_teachers_class_index" ON "class_teachers" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "parent_children_student_index" ON "parent_children" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "users_class_index" ON "users" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "users_name_index" ON "users" USING btree ("institution_id",full_name collate "tr-x-icu","id");--> statement-breakpoint
CREATE INDEX "program_tasks_week_index" ON "program_tasks" USING btree ("student_id","week_start");--> statement-breakpoint
CREATE INDEX "program_tasks_day_index" ON "program_tasks" USING btree ("student_id","day","id");--> statement-breakpoint
CREATE INDEX "program_tasks_topic_index" ON "program_tasks" USING btree ("topic_id");--> statement-breakpoint
CREATE INDEX "study_programs_author_index" ON "study_programs" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "task_progress_done_index" ON "task_progress" USING btree ("student_id","task_id") WHERE "task_progress"."status" = 'done';--> statement-breakpoint
CREATE INDEX "questions_institution_index" ON "questions" USING btree ("institution_id","created_at","id");--> statement-breakpoint
CREATE INDEX "questions_subject_index" ON "questions" USING btree ("institution_id","subject_id","created_at","id");--> statement-breakpoint
CREATE INDEX "questions_topic_index" ON "questions" USING btree ("topic_id","institution_id","created_at","id");--> statement-breakpoint
CREATE INDEX "questions_author_index" ON "questions" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "quiz_assignees_student_index" ON "quiz_assignees" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "quiz_attempts_student_index" ON "quiz_attempts" USING btree ("student_id");--> statement-breakpoint
CREATE INDEX "quizzes_author_index" ON "quizzes" USING btree ("author_id","due_at");--> statement-breakpoint
CREATE INDEX "quizzes_unannounced_index" ON "quizzes" USING btree ("opens_at") WHERE not "quizzes"."is_announced";--> statement-breakpoint
CREATE INDEX "report_cards_term_index" ON "report_cards" USING btree ("term_id");--> statement-breakpoint
CREATE INDEX "exam_results_exam_index" ON "exam_results" USING btree ("exam_id","student_id");--> statement-breakpoint
CREATE INDEX "exam_results_class_index" ON "exam_results" USING btree ("class_id");--> statement-breakpoint
CREATE INDEX "result_subjects_section_index" ON "result_subjects" USING btree ("exam_id","subject_id","student_id");--> statement-breakpoint
CREATE INDEX "result_topics_topic_index" ON "result_topics" USING btree ("topic_id");--> statement-breakpoint
CREATE VIEW "public"."approved_absences" WITH (security_invoker = true) AS (
  select entries.student_id, entries.mark, entries.lesson_id, lessons.date, lessons.hour, lessons.subject_id
  from attendance_entries as entries
  cross join lateral (
    select lessons.date, lessons.hour, lessons.subject_id
    from lessons join attendance_batches as batches on batches.lesson_id = lessons.id
    where lessons.id = entries.lesson_id and batches.status = 'approved'
    limit 1
  ) as lessons
  where entries.mark <> 'present'
);--> statement-breakpoint
CREATE VIEW "public"."result_summaries" WITH (security_invoker = true) AS (
  select results.student_id, results.class_id, results.exam_id,
    exams.title, exams.type, exams.publisher, exams.date, exams.created_at, exams.published,
    results.correct, results.wrong, results.blank, results.total_net, results.is_partial,
    case when is_comparable then results.total_net - lag(results.total_net) over history end as net_change,
    case when is_comparable then averages.average_net - lag(averages.average_net) over history end as average_change
  from exam_results as results
  join exams on exams.id = results.exam_id
  cross join lateral (select exams.published and not results.is_partial as is_comparable) as comparability
  left join exam_averages as averages on averages.exam_id = results.exam_id
    and averages.class_id is null and averages.subject_id is null
    and averages.result_count >= 5
  window history as (
    partition by results.student_id, exams.type, is_comparable order by exams.date, exams.created_at)
);--> statement-breakpoint
CREATE POLICY "allow_admin" ON "announcements" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "announcements"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "answer_key_questions" AS PERMISSIVE FOR SELECT TO "app_user" USING ("answer_key_questions"."exam_id" = any((select app.get_published_exam_ids(false))::uuid[]));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "answer_key_questions" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "answer_key_questions"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "optical_layouts" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "optical_layouts"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "result_marks" AS PERMISSIVE FOR SELECT TO "app_user" USING ("result_marks"."student_id" = any((select app.get_visible_student_ids())::uuid[]) and "result_marks"."exam_id" = any((select app.get_published_exam_ids(false))::uuid[]));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "result_marks" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "result_marks"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "topic_aliases" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "topic_aliases"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "attendance_batches" AS PERMISSIVE FOR SELECT TO "app_user" USING (("attendance_batches"."status" = 'approved' and exists (select from "lessons" where "lessons"."id" = "attendance_batches"."lesson_id" and true)) or exists (select from "lessons" where "lessons"."id" = "attendance_batches"."lesson_id" and (((select app.get_user_role() = 'teacher') or (select app.get_user_role() = 'admin')) and "lessons"."class_id" = any((select app.get_visible_class_ids())::uuid[]))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "attendance_batches" AS PERMISSIVE FOR INSERT TO "app_user" WITH CHECK ("attendance_batches"."status" = 'submitted' and "attendance_batches"."teacher_id" = (select app.get_user_id()) and exists (select from "lessons" where "lessons"."id" = "attendance_batches"."lesson_id" and (((select app.get_user_role() = 'teacher') or (select app.get_user_role() = 'admin')) and "lessons"."class_id" = any((select app.get_visible_class_ids())::uuid[]))));--> statement-breakpoint
CREATE POLICY "allow_update" ON "attendance_batches" AS PERMISSIVE FOR UPDATE TO "app_user" USING ("attendance_batches"."status" <> 'approved' and exists (select from "lessons" where "lessons"."id" = "attendance_batches"."lesson_id" and (((select app.get_user_role() = 'teacher') or (select app.get_user_role() = 'admin')) and "lessons"."class_id" = any((select app.get_visible_class_ids())::uuid[])))) WITH CHECK ("attendance_batches"."teacher_id" = (select app.get_user_id())
        and ("attendance_batches"."status" = 'submitted' or ("attendance_batches"."status" = 'approved' and not (
  select "institutions"."attendance_approval_required" from "institutions" where "institutions"."id" = (select app.get_institution_id())))));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "attendance_batches" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "attendance_batches"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "attendance_entries" AS PERMISSIVE FOR SELECT TO "app_user" USING (("attendance_entries"."student_id" = any((select app.get_visible_student_ids())::uuid[]) and exists (
    select from "attendance_batches"
    where "attendance_batches"."lesson_id" = "attendance_entries"."lesson_id" and "attendance_batches"."status" = 'approved'))
          or exists (select from "lessons" where "lessons"."id" = "attendance_entries"."lesson_id" and (((select app.get_user_role() = 'teacher') or (select app.get_user_role() = 'admin')) and "lessons"."class_id" = any((select app.get_visible_class_ids())::uuid[]))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "attendance_entries" AS PERMISSIVE FOR INSERT TO "app_user" WITH CHECK ("attendance_entries"."mark" <> 'excused' and exists (
    select from "attendance_batches"
    where "attendance_batches"."lesson_id" = "attendance_entries"."lesson_id" and "attendance_batches"."status" = 'submitted') and exists (select from "lessons" where "lessons"."id" = "attendance_entries"."lesson_id" and exists (
      select from "class_enrollments"
      where "class_enrollments"."student_id" = "attendance_entries"."student_id" and "class_enrollments"."class_id" = "lessons"."class_id"
        and "lessons"."date" between "class_enrollments"."start_date" and "class_enrollments"."end_date")));--> statement-breakpoint
CREATE POLICY "allow_update" ON "attendance_entries" AS PERMISSIVE FOR UPDATE TO "app_user" USING ("attendance_entries"."mark" <> 'excused' and exists (
    select from "attendance_batches"
    where "attendance_batches"."lesson_id" = "attendance_entries"."lesson_id" and "attendance_batches"."status" = 'submitted'));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "attendance_entries" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "attendance_entries"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_all" ON "coach_messages" AS PERMISSIVE FOR ALL TO "app_user" USING ((select app.get_user_role() = 'student') and "coach_messages"."student_id" = (select app.get_user_id()));--> statement-breakpoint
CREATE POLICY "allow_all" ON "coach_reservations" AS PERMISSIVE FOR ALL TO "app_user" USING ((select app.get_user_role() = 'student') and "coach_reservations"."student_id" = (select app.get_user_id()));--> statement-breakpoint
CREATE POLICY "allow_select" ON "subjects" AS PERMISSIVE FOR SELECT TO "app_user" USING (true);--> statement-breakpoint
CREATE POLICY "allow_select" ON "topics" AS PERMISSIVE FOR SELECT TO "app_user" USING ("topics"."institution_id" is null or "topics"."institution_id" = (select app.get_institution_id()));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "topics" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "topics"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "deletion_requests" AS PERMISSIVE FOR SELECT TO "app_user" USING ("deletion_requests"."user_id" = (select app.get_user_id()) or ((select app.get_user_role() = 'admin') and "deletion_requests"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "deletion_requests" AS PERMISSIVE FOR INSERT TO "app_user" WITH CHECK ("deletion_requests"."user_id" = (select app.get_user_id()) and "deletion_requests"."institution_id" = (select app.get_institution_id()));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "deletion_requests" AS PERMISSIVE FOR DELETE TO "app_user" USING ("deletion_requests"."user_id" = (select app.get_user_id()));--> statement-breakpoint
CREATE POLICY "allow_select" ON "exam_averages" AS PERMISSIVE FOR SELECT TO "app_user" USING ("exam_averages"."exam_id" = any((select app.get_published_exam_ids(false))::uuid[]) and ("exam_averages"."result_count" >= 5
        or ((select app.get_user_role() = 'teacher') and "exam_averages"."class_id" = any((select app.get_visible_class_ids())::uuid[]))));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "exam_averages" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "exam_averages"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "exam_sections" AS PERMISSIVE FOR SELECT TO "app_user" USING ("exam_sections"."exam_id" = any((select app.get_published_exam_ids(false))::uuid[]));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "exam_sections" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "exam_sections"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "exams" AS PERMISSIVE FOR SELECT TO "app_user" USING ("exams"."published" and "exams"."institution_id" = (select app.get_institution_id()));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "exams" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "exams"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "homework" AS PERMISSIVE FOR SELECT TO "app_user" USING (exists (select from "lessons" where "lessons"."id" = "homework"."lesson_id" and true));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "homework" AS PERMISSIVE FOR INSERT TO "app_user" WITH CHECK ((((select app.get_user_role() = 'teacher') or (select app.get_user_role() = 'admin')) and "homework"."class_id" = any((select app.get_visible_class_ids())::uuid[])) and exists (select from "lessons" where "lessons"."id" = "homework"."lesson_id" and "lessons"."class_id" = "homework"."class_id" and "lessons"."date" <= "homework"."due_date"));--> statement-breakpoint
CREATE POLICY "allow_update" ON "homework" AS PERMISSIVE FOR UPDATE TO "app_user" USING ((((select app.get_user_role() = 'teacher') or (select app.get_user_role() = 'admin')) and "homework"."class_id" = any((select app.get_visible_class_ids())::uuid[])) and exists (select from "lessons" where "lessons"."id" = "homework"."lesson_id" and "lessons"."class_id" = "homework"."class_id" and "lessons"."date" <= "homework"."due_date"));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "homework" AS PERMISSIVE FOR DELETE TO "app_user" USING ((((select app.get_user_role() = 'teacher') or (select app.get_user_role() = 'admin')) and "homework"."class_id" = any((select app.get_visible_class_ids())::uuid[])) and exists (select from "lessons" where "lessons"."id" = "homework"."lesson_id" and "lessons"."class_id" = "homework"."class_id" and "lessons"."date" <= "homework"."due_date"));--> statement-breakpoint
CREATE POLICY "allow_select" ON "homework_completions" AS PERMISSIVE FOR SELECT TO "app_user" USING ("homework_completions"."student_id" = any((select app.get_visible_student_ids())::uuid[]) or ((select app.get_user_role() = 'admin') and "homework_completions"."institution_id" = (select app.get_institution_id()))
          or exists (select from "homework" where "homework"."id" = "homework_completions"."homework_id" and (((select app.get_user_role() = 'teacher') or (select app.get_user_role() = 'admin')) and "homework"."class_id" = any((select app.get_visible_class_ids())::uuid[]))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "homework_completions" AS PERMISSIVE FOR INSERT TO "app_user" WITH CHECK ((select app.get_user_role() = 'student') and "homework_completions"."student_id" = (select app.get_user_id()) and exists (select from "homework" where "homework"."id" = "homework_completions"."homework_id"));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "homework_completions" AS PERMISSIVE FOR DELETE TO "app_user" USING ("homework_completions"."student_id" = (select app.get_user_id()));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "column_mappings" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "column_mappings"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "institutions" AS PERMISSIVE FOR SELECT TO "app_user" USING ("institutions"."id" = (select app.get_institution_id()));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "institutions" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "institutions"."id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "terms" AS PERMISSIVE FOR SELECT TO "app_user" USING ("terms"."institution_id" = (select app.get_institution_id()));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "terms" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "terms"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "invites" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "invites"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "class_enrollments" AS PERMISSIVE FOR SELECT TO "app_user" USING ("class_enrollments"."student_id" = any((select app.get_visible_student_ids())::uuid[]) or (((select app.get_user_role() = 'teacher') or (select app.get_user_role() = 'admin')) and "class_enrollments"."class_id" = any((select app.get_visible_class_ids())::uuid[])));--> statement-breakpoint
CREATE POLICY "allow_select" ON "covered_topics" AS PERMISSIVE FOR SELECT TO "app_user" USING (exists (select from "lessons" where "lessons"."id" = "covered_topics"."lesson_id" and true));--> statement-breakpoint
CREATE POLICY "allow_all" ON "covered_topics" AS PERMISSIVE FOR ALL TO "app_user" USING (exists (select from "lessons" where "lessons"."id" = "covered_topics"."lesson_id" and (((select app.get_user_role() = 'teacher') or (select app.get_user_role() = 'admin')) and "lessons"."class_id" = any((select app.get_visible_class_ids())::uuid[]))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "lesson_topics" AS PERMISSIVE FOR SELECT TO "app_user" USING (exists (select from "lessons" where "lessons"."id" = "lesson_topics"."lesson_id" and true));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "lesson_topics" AS PERMISSIVE FOR DELETE TO "app_user" USING (exists (select from "lessons" where "lessons"."id" = "lesson_topics"."lesson_id" and (((select app.get_user_role() = 'teacher') or (select app.get_user_role() = 'admin')) and "lessons"."class_id" = any((select app.get_visible_class_ids())::uuid[]))));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "lesson_topics" AS PERMISSIVE FOR INSERT TO "app_user" WITH CHECK (exists (select from "lessons" where "lessons"."id" = "lesson_topics"."lesson_id" and (((select app.get_user_role() = 'teacher') or (select app.get_user_role() = 'admin')) and "lessons"."class_id" = any((select app.get_visible_class_ids())::uuid[]))
          and "lessons"."subject_id" = (select "topics"."subject_id" from "topics" where "topics"."id" = "lesson_topics"."topic_id")));--> statement-breakpoint
CREATE POLICY "allow_select" ON "lessons" AS PERMISSIVE FOR SELECT TO "app_user" USING ("lessons"."class_id" = any((select app.get_visible_class_ids())::uuid[])
        or exists (
          select from "class_enrollments" where "class_enrollments"."class_id" = "lessons"."class_id"
            and "lessons"."date" between "class_enrollments"."start_date" and "class_enrollments"."end_date"));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "lessons" AS PERMISSIVE FOR INSERT TO "app_user" WITH CHECK ((((select app.get_user_role() = 'teacher') or (select app.get_user_role() = 'admin')) and "lessons"."class_id" = any((select app.get_visible_class_ids())::uuid[]))
        and "lessons"."date" <= (app.get_request_time() at time zone 'Europe/Istanbul')::date
        and exists (
          select from "schedule_slots" where "schedule_slots"."id" = "lessons"."slot_id"
            and "schedule_slots"."institution_id" = "lessons"."institution_id"
            and "schedule_slots"."class_id" = "lessons"."class_id"
            and "schedule_slots"."subject_id" = "lessons"."subject_id"
            and "schedule_slots"."hour" = "lessons"."hour"
            and "schedule_slots"."weekday" = extract(isodow from "lessons"."date")));--> statement-breakpoint
CREATE POLICY "allow_select" ON "notification_deliveries" AS PERMISSIVE FOR SELECT TO "app_user" USING ((select true from notifications where id = "notification_deliveries"."notification_id"));--> statement-breakpoint
CREATE POLICY "allow_select" ON "notifications" AS PERMISSIVE FOR SELECT TO "app_user" USING (("notifications"."recipient_id" = (select app.get_user_id())
      and ("notifications"."student_id" is null or "notifications"."student_id" = any((select app.get_visible_student_ids())::uuid[]))
      and ("notifications"."exam_id" is null or "notifications"."exam_id" = any((select app.get_published_exam_ids(false))::uuid[]))) or ((select app.get_user_role() = 'admin') and "notifications"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_update" ON "notifications" AS PERMISSIVE FOR UPDATE TO "app_user" USING (("notifications"."recipient_id" = (select app.get_user_id())
      and ("notifications"."student_id" is null or "notifications"."student_id" = any((select app.get_visible_student_ids())::uuid[]))
      and ("notifications"."exam_id" is null or "notifications"."exam_id" = any((select app.get_published_exam_ids(false))::uuid[]))));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "notifications" AS PERMISSIVE FOR DELETE TO "app_user" USING (((select app.get_user_role() = 'admin') and "notifications"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "class_teachers" AS PERMISSIVE FOR SELECT TO "app_user" USING ("class_teachers"."class_id" = any((select app.get_visible_class_ids())::uuid[]));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "class_teachers" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "class_teachers"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "classes" AS PERMISSIVE FOR SELECT TO "app_user" USING ("classes"."id" = any((select app.get_visible_class_ids())::uuid[]));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "classes" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "classes"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "parent_children" AS PERMISSIVE FOR SELECT TO "app_user" USING ("parent_children"."parent_id" = (select app.get_user_id()));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "parent_children" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "parent_children"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "users" AS PERMISSIVE FOR SELECT TO "app_user" USING ("users"."id" = (select app.get_user_id()) or "users"."id" = any((select app.get_visible_student_ids())::uuid[]));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "users" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "users"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "program_tasks" AS PERMISSIVE FOR SELECT TO "app_user" USING ("program_tasks"."student_id" = any((select app.get_visible_student_ids())::uuid[]) or ((select app.get_user_role() = 'admin') and "program_tasks"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_all" ON "program_tasks" AS PERMISSIVE FOR ALL TO "app_user" USING ((select is_guidance from users where users.id = app.get_user_id()) and "program_tasks"."student_id" = any((select app.get_visible_student_ids())::uuid[]));--> statement-breakpoint
CREATE POLICY "allow_select" ON "study_programs" AS PERMISSIVE FOR SELECT TO "app_user" USING ("study_programs"."student_id" = any((select app.get_visible_student_ids())::uuid[]) or ((select app.get_user_role() = 'admin') and "study_programs"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_all" ON "study_programs" AS PERMISSIVE FOR ALL TO "app_user" USING ((select is_guidance from users where users.id = app.get_user_id()) and "study_programs"."student_id" = any((select app.get_visible_student_ids())::uuid[]));--> statement-breakpoint
CREATE POLICY "allow_select" ON "task_progress" AS PERMISSIVE FOR SELECT TO "app_user" USING ("task_progress"."student_id" = any((select app.get_visible_student_ids())::uuid[]) or ((select app.get_user_role() = 'admin') and "task_progress"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_all" ON "task_progress" AS PERMISSIVE FOR ALL TO "app_user" USING ("task_progress"."student_id" = (select app.get_user_id()));--> statement-breakpoint
CREATE POLICY "allow_select" ON "questions" AS PERMISSIVE FOR SELECT TO "app_user" USING ((select app.get_user_role() = 'teacher') and "questions"."institution_id" = (select app.get_institution_id()));--> statement-breakpoint
CREATE POLICY "allow_all" ON "questions" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'teacher') and "questions"."author_id" = (select app.get_user_id()) and "questions"."institution_id" = (select app.get_institution_id())) and exists (select from "topics" where "topics"."id" = "questions"."topic_id"));--> statement-breakpoint
CREATE POLICY "allow_select" ON "quiz_assignees" AS PERMISSIVE FOR SELECT TO "app_user" USING ("quiz_assignees"."student_id" = any((select app.get_visible_student_ids())::uuid[]) or ((select app.get_user_role() = 'admin') and "quiz_assignees"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "quiz_attempts" AS PERMISSIVE FOR SELECT TO "app_user" USING ("quiz_attempts"."student_id" = any((select app.get_visible_student_ids())::uuid[]) or ((select app.get_user_role() = 'admin') and "quiz_attempts"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "quiz_correct_answers" AS PERMISSIVE FOR SELECT TO "app_user" USING (exists (select from "quizzes" where "quizzes"."id" = "quiz_correct_answers"."quiz_id"
    and (((select app.get_user_role() = 'teacher') and "quizzes"."author_id" = (select app.get_user_id()) and "quizzes"."institution_id" = (select app.get_institution_id())) or ((select app.get_user_role() = 'student') and "quizzes"."due_at" <= (select app.get_request_time())))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "quiz_questions" AS PERMISSIVE FOR SELECT TO "app_user" USING (exists (select from "quizzes" where "quizzes"."id" = "quiz_questions"."quiz_id"
    and (((select app.get_user_role() = 'teacher') and "quizzes"."author_id" = (select app.get_user_id()) and "quizzes"."institution_id" = (select app.get_institution_id())) or ((select app.get_user_role() = 'student') and "quizzes"."opens_at" <= (select app.get_request_time())))));--> statement-breakpoint
CREATE POLICY "allow_select" ON "quizzes" AS PERMISSIVE FOR SELECT TO "app_user" USING (((select app.get_user_role() = 'teacher') and "quizzes"."author_id" = (select app.get_user_id()) and "quizzes"."institution_id" = (select app.get_institution_id())) or ((select app.get_user_role() = 'admin') and "quizzes"."institution_id" = (select app.get_institution_id())) or exists (select from "quiz_assignees"
    where "quiz_assignees"."quiz_id" = "quizzes"."id" and "quiz_assignees"."student_id" = any((select app.get_visible_student_ids())::uuid[])));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "quizzes" AS PERMISSIVE FOR INSERT TO "app_user" WITH CHECK (((select app.get_user_role() = 'teacher') and "quizzes"."author_id" = (select app.get_user_id()) and "quizzes"."institution_id" = (select app.get_institution_id())) and "quizzes"."opens_at" >= (select app.get_request_time()));--> statement-breakpoint
CREATE POLICY "allow_update" ON "quizzes" AS PERMISSIVE FOR UPDATE TO "app_user" USING (((select app.get_user_role() = 'teacher') and "quizzes"."author_id" = (select app.get_user_id()) and "quizzes"."institution_id" = (select app.get_institution_id())) and "quizzes"."due_at" > (select app.get_request_time()));--> statement-breakpoint
CREATE POLICY "allow_delete" ON "quizzes" AS PERMISSIVE FOR DELETE TO "app_user" USING (((select app.get_user_role() = 'teacher') and "quizzes"."author_id" = (select app.get_user_id()) and "quizzes"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "report_card_grades" AS PERMISSIVE FOR SELECT TO "app_user" USING ("report_card_grades"."student_id" = any((select app.get_visible_student_ids())::uuid[]));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "report_card_grades" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "report_card_grades"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "report_cards" AS PERMISSIVE FOR SELECT TO "app_user" USING ("report_cards"."student_id" = any((select app.get_visible_student_ids())::uuid[]) or ((select app.get_user_role() = 'admin') and "report_cards"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_insert" ON "report_cards" AS PERMISSIVE FOR INSERT TO "app_user" WITH CHECK (((select app.get_user_role() = 'admin') and "report_cards"."institution_id" = (select app.get_institution_id()))
        and (select role from users where users.id = "report_cards"."student_id") = 'student');--> statement-breakpoint
CREATE POLICY "allow_delete" ON "report_cards" AS PERMISSIVE FOR DELETE TO "app_user" USING (((select app.get_user_role() = 'admin') and "report_cards"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "exam_results" AS PERMISSIVE FOR SELECT TO "app_user" USING ("exam_results"."student_id" = any((select app.get_visible_student_ids())::uuid[]) and "exam_results"."exam_id" = any((select app.get_published_exam_ids(false))::uuid[]));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "exam_results" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "exam_results"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "result_ranks" AS PERMISSIVE FOR SELECT TO "app_user" USING ("result_ranks"."student_id" = any((select app.get_visible_student_ids())::uuid[]) and "result_ranks"."exam_id" = any((select app.get_published_exam_ids(true))::uuid[]));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "result_ranks" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "result_ranks"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "result_scores" AS PERMISSIVE FOR SELECT TO "app_user" USING ("result_scores"."student_id" = any((select app.get_visible_student_ids())::uuid[]) and "result_scores"."exam_id" = any((select app.get_published_exam_ids(true))::uuid[]));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "result_scores" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "result_scores"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "result_subjects" AS PERMISSIVE FOR SELECT TO "app_user" USING ("result_subjects"."student_id" = any((select app.get_visible_student_ids())::uuid[]) and "result_subjects"."exam_id" = any((select app.get_published_exam_ids(false))::uuid[]));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "result_subjects" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "result_subjects"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "result_topics" AS PERMISSIVE FOR SELECT TO "app_user" USING ("result_topics"."student_id" = any((select app.get_visible_student_ids())::uuid[]) and "result_topics"."exam_id" = any((select app.get_published_exam_ids(false))::uuid[]));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "result_topics" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "result_topics"."institution_id" = (select app.get_institution_id())));--> statement-breakpoint
CREATE POLICY "allow_select" ON "schedule_slots" AS PERMISSIVE FOR SELECT TO "app_user" USING ("schedule_slots"."class_id" = any((select app.get_visible_class_ids())::uuid[]));--> statement-breakpoint
CREATE POLICY "allow_admin" ON "schedule_slots" AS PERMISSIVE FOR ALL TO "app_user" USING (((select app.get_user_role() = 'admin') and "schedule_slots"."institution_id" = (select app.get_institution_id())));