CREATE TYPE "public"."invitation_status" AS ENUM('open', 'accepted', 'revoked');--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"course_id" uuid,
	"email" text NOT NULL,
	"full_name" text,
	"status" "invitation_status" DEFAULT 'open' NOT NULL,
	"token_hash" text,
	"invited_by" uuid,
	"invited_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invitations_token_hash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "enrollments" ADD COLUMN "rejection_message" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "can_manage_staff" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_active" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_open_unique" ON "invitations" USING btree ("course_id","email") WHERE "invitations"."status" = 'open';--> statement-breakpoint
CREATE INDEX "invitations_course_id_index" ON "invitations" USING btree ("course_id");--> statement-breakpoint
CREATE INDEX "invitations_email_index" ON "invitations" USING btree ("email");--> statement-breakpoint
CREATE INDEX "invitations_invited_by_index" ON "invitations" USING btree ("invited_by");--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_manager_is_active_staff" CHECK (not "users"."can_manage_staff" or ("users"."role" = 'staff' and "users"."is_active"));--> statement-breakpoint
-- Until now, only the create-staff-user command has created staff accounts.
UPDATE "users" SET "can_manage_staff" = true WHERE "role" = 'staff';
