CREATE TYPE "public"."portfolio_orientation" AS ENUM('landscape', 'portrait');--> statement-breakpoint
CREATE TYPE "public"."portfolio_theme" AS ENUM('editorial', 'gallery', 'studio');--> statement-breakpoint
CREATE TABLE "portfolio_sections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"order" integer NOT NULL,
	"title" text NOT NULL,
	"description" text
);
--> statement-breakpoint
ALTER TABLE "portfolio_items" ADD COLUMN "section_id" uuid;--> statement-breakpoint
ALTER TABLE "portfolio_items" ADD COLUMN "has_own_page" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "portfolio_items" ADD COLUMN "page_numbers" integer[] DEFAULT '{1}' NOT NULL;--> statement-breakpoint
ALTER TABLE "portfolios" ADD COLUMN "theme" "portfolio_theme" DEFAULT 'editorial' NOT NULL;--> statement-breakpoint
ALTER TABLE "portfolios" ADD COLUMN "orientation" "portfolio_orientation" DEFAULT 'landscape' NOT NULL;--> statement-breakpoint
ALTER TABLE "portfolios" ADD COLUMN "cover_item_id" uuid;--> statement-breakpoint
ALTER TABLE "portfolios" ADD COLUMN "contact_email" text;--> statement-breakpoint
ALTER TABLE "portfolios" ADD COLUMN "contact_phone" text;--> statement-breakpoint
ALTER TABLE "portfolios" ADD COLUMN "contact_url" text;--> statement-breakpoint
ALTER TABLE "portfolio_sections" ADD CONSTRAINT "portfolio_sections_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "portfolio_sections_portfolio_id_order_index" ON "portfolio_sections" USING btree ("portfolio_id","order");--> statement-breakpoint
ALTER TABLE "portfolio_items" ADD CONSTRAINT "portfolio_items_section_id_portfolio_sections_id_fk" FOREIGN KEY ("section_id") REFERENCES "public"."portfolio_sections"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "portfolio_items_section_id_index" ON "portfolio_items" USING btree ("section_id");