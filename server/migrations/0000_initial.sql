CREATE TYPE "public"."discipline" AS ENUM('fashion', 'interior');--> statement-breakpoint
CREATE TYPE "public"."level" AS ENUM('foundation', 'diploma', 'advanced');--> statement-breakpoint
CREATE TYPE "public"."material_type" AS ENUM('pdf', 'video', 'link', 'text');--> statement-breakpoint
CREATE TYPE "public"."enrollment_status" AS ENUM('applied', 'active', 'rejected', 'withdrawn', 'completed');--> statement-breakpoint
CREATE TYPE "public"."grade" AS ENUM('A', 'B', 'C', 'D', 'E', 'F', 'Pass', 'Fail');--> statement-breakpoint
CREATE TYPE "public"."file_purpose" AS ENUM('work', 'photo', 'cover', 'material');--> statement-breakpoint
CREATE TYPE "public"."portfolio_visibility" AS ENUM('private', 'institute');--> statement-breakpoint
CREATE TYPE "public"."project_status" AS ENUM('idea', 'in_progress', 'review', 'done');--> statement-breakpoint
CREATE TYPE "public"."programme_interest" AS ENUM('fashion', 'interior', 'both');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('student', 'staff');--> statement-breakpoint
CREATE TABLE "access_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "auth_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_token_hash" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "authorization_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"code_challenge" text NOT NULL,
	"redirect_uri" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_account_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "password_reset_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"previous_token_hash" text,
	"session_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"search_text" text NOT NULL,
	"discipline" "discipline" NOT NULL,
	"level" "level" NOT NULL,
	"description" text NOT NULL,
	"duration_weeks" integer NOT NULL,
	"cover_key" uuid,
	"intake_date" date NOT NULL,
	"seat_limit" integer NOT NULL,
	"seats_taken" integer DEFAULT 0 NOT NULL,
	"seats_left" integer GENERATED ALWAYS AS (seat_limit - seats_taken) STORED NOT NULL,
	"published" boolean DEFAULT false NOT NULL,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "courses_title_length" CHECK (char_length("courses"."title") between 3 and 120),
	CONSTRAINT "courses_duration_range" CHECK ("courses"."duration_weeks" between 1 and 156),
	CONSTRAINT "courses_seat_limit_positive" CHECK ("courses"."seat_limit" >= 1),
	CONSTRAINT "courses_seats_taken_range" CHECK ("courses"."seats_taken" between 0 and "courses"."seat_limit")
);
--> statement-breakpoint
CREATE TABLE "material_images" (
	"material_id" uuid NOT NULL,
	"file_key" uuid NOT NULL,
	CONSTRAINT "material_images_material_id_file_key_pk" PRIMARY KEY("material_id","file_key")
);
--> statement-breakpoint
CREATE TABLE "materials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"module_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"type" "material_type" NOT NULL,
	"title" text NOT NULL,
	"file_key" uuid,
	"url" text,
	"body" text,
	CONSTRAINT "materials_one_source" CHECK (num_nonnulls("materials"."file_key", "materials"."url", "materials"."body") = 1),
	CONSTRAINT "materials_source_matches_type" CHECK (case "materials"."type"
        when 'pdf' then "materials"."file_key" is not null
        when 'video' then "materials"."body" is null
        when 'link' then "materials"."url" is not null
        when 'text' then "materials"."body" is not null
      end)
);
--> statement-breakpoint
CREATE TABLE "milestones" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"course_id" uuid NOT NULL,
	"title" text NOT NULL,
	"due_week" integer NOT NULL,
	"module_id" uuid,
	CONSTRAINT "milestones_due_week_range" CHECK ("milestones"."due_week" between 1 and 156)
);
--> statement-breakpoint
CREATE TABLE "modules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"course_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"title" text NOT NULL,
	"summary" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "academic_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"enrollment_id" uuid NOT NULL,
	"label" text NOT NULL,
	"grade" "grade" NOT NULL,
	"remarks" text,
	"recorded_by" uuid,
	"recorded_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "enrollments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"course_id" uuid NOT NULL,
	"student_id" uuid,
	"status" "enrollment_status" DEFAULT 'applied' NOT NULL,
	"applied_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"progress_pct" integer DEFAULT 0 NOT NULL,
	"reapplication_id" uuid,
	CONSTRAINT "enrollments_reapplication_id_unique" UNIQUE("reapplication_id"),
	CONSTRAINT "enrollments_studentId_courseId_unique" UNIQUE("student_id","course_id"),
	CONSTRAINT "enrollments_progress_range" CHECK ("enrollments"."progress_pct" between 0 and 100),
	CONSTRAINT "enrollments_status_matches_progress" CHECK (case "enrollments"."status"
        when 'completed' then "enrollments"."progress_pct" = 100
        when 'active' then "enrollments"."progress_pct" < 100
        else true
      end),
	CONSTRAINT "enrollments_student_required" CHECK ("enrollments"."student_id" is not null or "enrollments"."status" = 'withdrawn')
);
--> statement-breakpoint
CREATE TABLE "milestone_progress" (
	"enrollment_id" uuid NOT NULL,
	"milestone_id" uuid NOT NULL,
	"completed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "milestone_progress_enrollment_id_milestone_id_pk" PRIMARY KEY("enrollment_id","milestone_id")
);
--> statement-breakpoint
CREATE TABLE "module_progress" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"enrollment_id" uuid NOT NULL,
	"module_id" uuid NOT NULL,
	"completed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "module_progress_enrollmentId_moduleId_unique" UNIQUE("enrollment_id","module_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"storage_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"uploader_id" uuid,
	"idempotency_key" text,
	"purpose" "file_purpose" NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"md5" text NOT NULL,
	"width" integer,
	"height" integer,
	"page_count" integer,
	"duration_seconds" real,
	"thumbhash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "files_storageId_unique" UNIQUE("storage_id"),
	CONSTRAINT "files_uploaderId_idempotencyKey_unique" UNIQUE("uploader_id","idempotency_key")
);
--> statement-breakpoint
CREATE TABLE "portfolio_items" (
	"item_id" uuid PRIMARY KEY NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"order" integer NOT NULL,
	CONSTRAINT "portfolio_items_portfolioId_order_unique" UNIQUE("portfolio_id","order"),
	CONSTRAINT "portfolio_items_order_range" CHECK ("portfolio_items"."order" between 0 and 39)
);
--> statement-breakpoint
CREATE TABLE "portfolios" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"bio" text,
	"visibility" "portfolio_visibility" DEFAULT 'private' NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "portfolios_ownerId_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"title" text NOT NULL,
	"description" text,
	"discipline" "discipline" NOT NULL,
	"course_id" uuid,
	"status" "project_status" DEFAULT 'idea' NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "projects_title_length" CHECK (char_length("projects"."title") between 1 and 80)
);
--> statement-breakpoint
CREATE TABLE "work_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"project_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"file_key" uuid NOT NULL,
	"caption" text,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "material_positions" (
	"user_id" uuid NOT NULL,
	"material_id" uuid NOT NULL,
	"position" double precision NOT NULL,
	"is_finished" boolean DEFAULT false NOT NULL,
	"viewed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "material_positions_user_id_material_id_pk" PRIMARY KEY("user_id","material_id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"material_id" uuid,
	"material_title" text NOT NULL,
	"page_number" integer,
	"time_seconds" integer,
	"text_fraction" double precision,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"full_name" text NOT NULL,
	"phone" text,
	"role" "role" NOT NULL,
	"programme_interest" "programme_interest",
	"photo_key" uuid,
	"bio" text,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_lowercase" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_session_id_auth_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."auth_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_sessions" ADD CONSTRAINT "auth_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "authorization_codes" ADD CONSTRAINT "authorization_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_reset_tokens" ADD CONSTRAINT "password_reset_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_auth_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."auth_sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_cover_key_files_key_fk" FOREIGN KEY ("cover_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "courses" ADD CONSTRAINT "courses_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "material_images" ADD CONSTRAINT "material_images_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "material_images" ADD CONSTRAINT "material_images_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_module_id_modules_id_fk" FOREIGN KEY ("module_id") REFERENCES "public"."modules"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestones" ADD CONSTRAINT "milestones_module_id_modules_id_fk" FOREIGN KEY ("module_id") REFERENCES "public"."modules"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "modules" ADD CONSTRAINT "modules_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "academic_records" ADD CONSTRAINT "academic_records_enrollment_id_enrollments_id_fk" FOREIGN KEY ("enrollment_id") REFERENCES "public"."enrollments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "academic_records" ADD CONSTRAINT "academic_records_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "enrollments" ADD CONSTRAINT "enrollments_student_id_users_id_fk" FOREIGN KEY ("student_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestone_progress" ADD CONSTRAINT "milestone_progress_enrollment_id_enrollments_id_fk" FOREIGN KEY ("enrollment_id") REFERENCES "public"."enrollments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "milestone_progress" ADD CONSTRAINT "milestone_progress_milestone_id_milestones_id_fk" FOREIGN KEY ("milestone_id") REFERENCES "public"."milestones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "module_progress" ADD CONSTRAINT "module_progress_enrollment_id_enrollments_id_fk" FOREIGN KEY ("enrollment_id") REFERENCES "public"."enrollments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "module_progress" ADD CONSTRAINT "module_progress_module_id_modules_id_fk" FOREIGN KEY ("module_id") REFERENCES "public"."modules"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portfolio_items" ADD CONSTRAINT "portfolio_items_item_id_work_items_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."work_items"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portfolio_items" ADD CONSTRAINT "portfolio_items_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portfolios" ADD CONSTRAINT "portfolios_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_items" ADD CONSTRAINT "work_items_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_items" ADD CONSTRAINT "work_items_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_items" ADD CONSTRAINT "work_items_file_key_files_key_fk" FOREIGN KEY ("file_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "material_positions" ADD CONSTRAINT "material_positions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "material_positions" ADD CONSTRAINT "material_positions_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_photo_key_files_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_tokens_session_id_index" ON "access_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "auth_sessions_user_id_index" ON "auth_sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "password_reset_tokens_user_id_index" ON "password_reset_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_session_id_index" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "refresh_tokens_expires_at_index" ON "refresh_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "courses_search_text_id_index" ON "courses" USING btree ("search_text","id");--> statement-breakpoint
CREATE INDEX "courses_cover_key_index" ON "courses" USING btree ("cover_key");--> statement-breakpoint
CREATE INDEX "material_images_file_key_index" ON "material_images" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "materials_module_id_order_index" ON "materials" USING btree ("module_id","order");--> statement-breakpoint
CREATE INDEX "materials_file_key_index" ON "materials" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "milestones_course_id_index" ON "milestones" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "milestones_module_id_index" ON "milestones" USING btree ("module_id");--> statement-breakpoint
CREATE INDEX "modules_course_id_order_index" ON "modules" USING btree ("course_id","order");--> statement-breakpoint
CREATE INDEX "academic_records_enrollment_id_index" ON "academic_records" USING btree ("enrollment_id");--> statement-breakpoint
CREATE INDEX "academic_records_recorded_by_index" ON "academic_records" USING btree ("recorded_by");--> statement-breakpoint
CREATE INDEX "enrollments_course_id_status_index" ON "enrollments" USING btree ("course_id","status");--> statement-breakpoint
CREATE INDEX "enrollments_status_applied_at_id_index" ON "enrollments" USING btree ("status","applied_at","id");--> statement-breakpoint
CREATE INDEX "enrollments_applied_at_id_index" ON "enrollments" USING btree ("applied_at","id");--> statement-breakpoint
CREATE INDEX "milestone_progress_milestone_id_index" ON "milestone_progress" USING btree ("milestone_id");--> statement-breakpoint
CREATE INDEX "module_progress_module_id_index" ON "module_progress" USING btree ("module_id");--> statement-breakpoint
CREATE INDEX "files_created_at_index" ON "files" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "portfolios_visibility_updated_at_id_index" ON "portfolios" USING btree ("visibility","updated_at","id");--> statement-breakpoint
CREATE INDEX "projects_owner_id_updated_at_index" ON "projects" USING btree ("owner_id","updated_at");--> statement-breakpoint
CREATE INDEX "projects_course_id_index" ON "projects" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "work_items_project_id_order_index" ON "work_items" USING btree ("project_id","order");--> statement-breakpoint
CREATE INDEX "work_items_owner_id_index" ON "work_items" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "work_items_file_key_index" ON "work_items" USING btree ("file_key");--> statement-breakpoint
CREATE INDEX "material_positions_user_id_viewed_at_index" ON "material_positions" USING btree ("user_id","viewed_at");--> statement-breakpoint
CREATE INDEX "material_positions_material_id_index" ON "material_positions" USING btree ("material_id");--> statement-breakpoint
CREATE INDEX "notes_owner_id_course_id_index" ON "notes" USING btree ("owner_id","course_id");--> statement-breakpoint
CREATE INDEX "notes_material_id_index" ON "notes" USING btree ("material_id");--> statement-breakpoint
CREATE INDEX "users_photo_key_index" ON "users" USING btree ("photo_key");