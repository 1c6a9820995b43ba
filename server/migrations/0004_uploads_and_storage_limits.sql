CREATE TYPE "public"."upload_status" AS ENUM('multipart', 'receiving', 'processing', 'failed', 'refused');--> statement-breakpoint
CREATE TABLE "uploads" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"uploader_id" uuid NOT NULL,
	"file_key" uuid NOT NULL,
	"purpose" "file_purpose" NOT NULL,
	"size_bytes" integer NOT NULL,
	"status" "upload_status" NOT NULL,
	"error_code" text,
	"active_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "enrollments" ADD COLUMN "was_approved" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_uploader_id_users_id_fk" FOREIGN KEY ("uploader_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "uploads_uploader_id_file_key_index" ON "uploads" USING btree ("uploader_id","file_key");--> statement-breakpoint
-- A rejected enrollment cannot be withdrawn, and only an approved one gains progress or grades.
UPDATE "enrollments" SET "was_approved" = true
WHERE "status" NOT IN ('active', 'completed') AND (
	("status" = 'withdrawn' AND "decided_at" IS NOT NULL)
	OR "id" IN (SELECT "enrollment_id" FROM "module_progress")
	OR "id" IN (SELECT "enrollment_id" FROM "academic_records")
);
