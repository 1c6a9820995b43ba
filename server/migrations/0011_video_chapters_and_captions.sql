ALTER TYPE "public"."file_purpose" ADD VALUE 'captions';--> statement-breakpoint
ALTER TABLE "materials" ADD COLUMN "chapters" jsonb;--> statement-breakpoint
ALTER TABLE "materials" ADD COLUMN "captions_key" uuid;--> statement-breakpoint
ALTER TABLE "materials" ADD COLUMN "poster_key" uuid;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_captions_key_files_key_fk" FOREIGN KEY ("captions_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_poster_key_files_key_fk" FOREIGN KEY ("poster_key") REFERENCES "public"."files"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "materials_captions_key_index" ON "materials" USING btree ("captions_key");--> statement-breakpoint
CREATE INDEX "materials_poster_key_index" ON "materials" USING btree ("poster_key");