CREATE TABLE "database_mark" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"identity" text NOT NULL,
	"timeline" integer NOT NULL,
	"written_in" text NOT NULL,
	"synchronous" boolean NOT NULL,
	"beat" bigint NOT NULL,
	CONSTRAINT "database_mark_one_row" CHECK ("database_mark"."only")
);
--> statement-breakpoint
CREATE TABLE "doubts" (
	"tour_id" uuid PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"counted" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
DROP INDEX "sessions_running";
--> statement-breakpoint
DROP INDEX "sessions_home";
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "tour_id" uuid;
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "renewal_of" uuid;
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "renewal_id" uuid;
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "auto_off_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "restored_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "next_letter_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "insurer_reason" text;
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "late_off_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "late_off_status" text;
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "unbilled" text;
--> statement-breakpoint
-- Plate keys now read Cyrillic and Greek letters as the Latin ones that they look like.
UPDATE "sessions" SET
	"auto_off_at" = "started_at" + interval '72 hours',
	"next_letter_at" = CASE WHEN "state" = 'active' AND "auto_off_warned_at" IS NULL THEN "started_at" END,
	"plate_key" = translate("plate_key", 'АВЕКМНОРСТУХІЈЅҮΑΒΕΖΗΙΚΜΝΟΡΤΥΧーـ', 'ABEKMHOPCTYXIJSYABEZHIKMNOPTYX');
--> statement-breakpoint
ALTER TABLE "doubts" ADD CONSTRAINT "doubts_tour_id_sessions_id_fk" FOREIGN KEY ("tour_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "doubts_user" ON "doubts" USING btree ("user_id","at");
--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_one_renewal" ON "sessions" USING btree ("renewal_of") WHERE "sessions"."renewal_of" is not null and "sessions"."state" <> 'failed';
--> statement-breakpoint
CREATE INDEX "sessions_started" ON "sessions" USING btree ("started_at");
--> statement-breakpoint
CREATE INDEX "sessions_tour" ON "sessions" USING btree ("tour_id") WHERE "sessions"."tour_id" is not null;
--> statement-breakpoint
CREATE INDEX "sessions_letters" ON "sessions" USING btree ("next_letter_at") WHERE "sessions"."next_letter_at" is not null;
--> statement-breakpoint
CREATE INDEX "sessions_unbilled" ON "sessions" USING btree ("unbilled","seq") WHERE "sessions"."unbilled" is not null;
--> statement-breakpoint
CREATE INDEX "sessions_running" ON "sessions" USING btree ("auto_off_at") WHERE "sessions"."state" = 'active';
--> statement-breakpoint
CREATE INDEX "sessions_home" ON "sessions" USING btree ("user_id") WHERE "sessions"."state" in ('active', 'scheduled') or "sessions"."auto_off_notice_due";
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_started_has_deadline" CHECK (("sessions"."started_at" is null) = ("sessions"."auto_off_at" is null));
--> statement-breakpoint
ALTER TABLE "sessions" DROP COLUMN "auto_off_warned_at";
