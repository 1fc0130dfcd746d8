TRUNCATE "search_titles";--> statement-breakpoint
CREATE TABLE "search_words" (
	"word" text COLLATE "C" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "search_titles" ADD COLUMN "title" text NOT NULL;--> statement-breakpoint
ALTER TABLE "search_titles" ADD COLUMN "original_title" text;--> statement-breakpoint
ALTER TABLE "search_titles" ADD COLUMN "poster_url" text;--> statement-breakpoint
CREATE INDEX "search_titles_poster_index" ON "search_titles" USING btree ("popularity","title_id") WHERE "search_titles"."poster_url" is not null;--> statement-breakpoint
ALTER TABLE "search_titles" DROP COLUMN "formats";