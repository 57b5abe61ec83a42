DROP TABLE "database_mark";
--> statement-breakpoint
CREATE TABLE "heartbeat" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"at_ms" bigint NOT NULL,
	CONSTRAINT "heartbeat_one_row" CHECK ("heartbeat"."only")
);
--> statement-breakpoint
-- The last hourly scan of Airwallex says when this database was last in use. It must not be the
-- present: a backup from before this migration has to be behind the photo store's heartbeat.
INSERT INTO "heartbeat" ("at_ms")
SELECT coalesce((extract(epoch FROM max("read_up_to")) * 1000)::bigint, 0) FROM "processor_scan";
--> statement-breakpoint
CREATE TABLE "restores" (
	"lost_from" timestamp (3) with time zone PRIMARY KEY NOT NULL,
	"lost_until" timestamp (3) with time zone NOT NULL,
	"found_at" timestamp (3) with time zone NOT NULL,
	"mended" boolean DEFAULT false NOT NULL
);
