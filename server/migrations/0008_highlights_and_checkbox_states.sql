CREATE TABLE "checkbox_states" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"material_id" uuid,
	"milestone_id" uuid,
	"item_key" text NOT NULL,
	"is_checked" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "checkbox_states_one_document" CHECK (num_nonnulls("checkbox_states"."material_id", "checkbox_states"."milestone_id") = 1)
);
--> statement-breakpoint
ALTER TABLE "notes" ADD COLUMN "quotation" text;--> statement-breakpoint
ALTER TABLE "notes" ADD COLUMN "highlight" jsonb;--> statement-breakpoint
ALTER TABLE "checkbox_states" ADD CONSTRAINT "checkbox_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkbox_states" ADD CONSTRAINT "checkbox_states_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkbox_states" ADD CONSTRAINT "checkbox_states_milestone_id_milestones_id_fk" FOREIGN KEY ("milestone_id") REFERENCES "public"."milestones"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "checkbox_states_material_id_user_id_item_key_index" ON "checkbox_states" USING btree ("material_id","user_id","item_key");--> statement-breakpoint
CREATE UNIQUE INDEX "checkbox_states_milestone_id_user_id_item_key_index" ON "checkbox_states" USING btree ("milestone_id","user_id","item_key");--> statement-breakpoint
CREATE INDEX "checkbox_states_user_id_id_index" ON "checkbox_states" USING btree ("user_id","id");