CREATE TABLE "editions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"source_id" text,
	"ean" text,
	"title" text NOT NULL,
	"edition_name" text,
	"format" text NOT NULL,
	"included_formats" text[] NOT NULL,
	"publisher" text,
	"region" text,
	"release_date" date,
	"cover_url" text,
	"media_type" text NOT NULL,
	"year" integer,
	"genres" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "included_titles" (
	"edition_id" uuid NOT NULL,
	"title_id" uuid NOT NULL,
	"position" integer DEFAULT 0 NOT NULL,
	"season_numbers" integer[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "included_titles_edition_id_title_id_pk" PRIMARY KEY("edition_id","title_id")
);
--> statement-breakpoint
CREATE TABLE "titles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"media_type" text NOT NULL,
	"tmdb_id" integer,
	"title" text NOT NULL,
	"original_title" text,
	"normalized_title" text NOT NULL,
	"normalized_original_title" text,
	"overview" text,
	"year" integer,
	"runtime" integer,
	"seasons" integer,
	"poster_url" text,
	"genres" text[] DEFAULT '{}' NOT NULL,
	"cast_members" text[] DEFAULT '{}' NOT NULL,
	"popularity" double precision DEFAULT 0 NOT NULL,
	"fetched_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "price_samples" (
	"edition_id" uuid NOT NULL,
	"price_eur" numeric(6, 2) NOT NULL,
	"observed_at" date NOT NULL,
	"condition" text
);
--> statement-breakpoint
CREATE TABLE "search_titles" (
	"title_id" uuid PRIMARY KEY NOT NULL,
	"popularity" double precision NOT NULL,
	"title_key" text COLLATE "C" NOT NULL,
	"original_title_key" text COLLATE "C",
	"document" "tsvector" NOT NULL,
	"media_type" text NOT NULL,
	"year" integer,
	"genres" text[] NOT NULL,
	"formats" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "included_titles" ADD CONSTRAINT "included_titles_edition_id_editions_id_fk" FOREIGN KEY ("edition_id") REFERENCES "public"."editions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "included_titles" ADD CONSTRAINT "included_titles_title_id_titles_id_fk" FOREIGN KEY ("title_id") REFERENCES "public"."titles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_samples" ADD CONSTRAINT "price_samples_edition_id_editions_id_fk" FOREIGN KEY ("edition_id") REFERENCES "public"."editions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "editions_source_id_key" ON "editions" USING btree ("source_id");--> statement-breakpoint
CREATE INDEX "editions_ean_index" ON "editions" USING btree ("ean");--> statement-breakpoint
CREATE INDEX "included_titles_title_id_index" ON "included_titles" USING btree ("title_id");--> statement-breakpoint
CREATE UNIQUE INDEX "titles_tmdb_id_media_type_key" ON "titles" USING btree ("tmdb_id","media_type");--> statement-breakpoint
CREATE INDEX "price_samples_edition_index" ON "price_samples" USING btree ("edition_id","observed_at");--> statement-breakpoint
CREATE INDEX "search_titles_popularity_index" ON "search_titles" USING btree ("popularity","title_id");--> statement-breakpoint
CREATE INDEX "search_titles_title_key_index" ON "search_titles" USING btree ("title_key");--> statement-breakpoint
CREATE INDEX "search_titles_original_title_key_index" ON "search_titles" USING btree ("original_title_key");--> statement-breakpoint
CREATE INDEX "search_titles_document_index" ON "search_titles" USING gin ("document");