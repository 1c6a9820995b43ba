CREATE TABLE "grade_revisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "grade_revisions_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"enrollment_id" uuid NOT NULL,
	"grade_id" uuid NOT NULL,
	"label" text NOT NULL,
	"grade" "grade" NOT NULL,
	"remarks" text,
	"recorded_by" uuid,
	"recorded_at" timestamp (3) with time zone NOT NULL,
	"replaced_by" uuid,
	"replaced_at" timestamp (3) with time zone NOT NULL,
	"is_deletion" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
ALTER TABLE "grade_revisions" ADD CONSTRAINT "grade_revisions_enrollment_id_enrollments_id_fk" FOREIGN KEY ("enrollment_id") REFERENCES "public"."enrollments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grade_revisions" ADD CONSTRAINT "grade_revisions_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grade_revisions" ADD CONSTRAINT "grade_revisions_replaced_by_users_id_fk" FOREIGN KEY ("replaced_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "grade_revisions_enrollment_id_index" ON "grade_revisions" USING btree ("enrollment_id");--> statement-breakpoint
CREATE INDEX "grade_revisions_grade_id_index" ON "grade_revisions" USING btree ("grade_id");--> statement-breakpoint
CREATE INDEX "grade_revisions_recorded_by_index" ON "grade_revisions" USING btree ("recorded_by");--> statement-breakpoint
CREATE INDEX "grade_revisions_replaced_by_index" ON "grade_revisions" USING btree ("replaced_by");