CREATE TABLE "cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "cases_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid,
	"about" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"due_at" timestamp (3) with time zone,
	"evidence" jsonb NOT NULL,
	"outcome" text,
	"note" text,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "events_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"position" bigint,
	"type" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holds" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"cause" text NOT NULL,
	"reason" text NOT NULL,
	"placed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"topic" text NOT NULL,
	"kind" text NOT NULL,
	"vehicle_id" uuid
);
--> statement-breakpoint
CREATE TABLE "terms_announcement" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"after_user_id" uuid,
	CONSTRAINT "terms_announcement_one_row" CHECK ("terms_announcement"."only")
);
--> statement-breakpoint
-- What a key could do before there were scopes.
ALTER TABLE "insurer_keys" ADD COLUMN "scopes" text[] DEFAULT '{read,underwrite,administer}' NOT NULL;
--> statement-breakpoint
ALTER TABLE "insurer_keys" ALTER COLUMN "scopes" DROP DEFAULT;
--> statement-breakpoint
ALTER TABLE "policy" ADD COLUMN "support_phone" text;
--> statement-breakpoint
ALTER TABLE "policy" ADD COLUMN "support_email" text;
--> statement-breakpoint
ALTER TABLE "policy" ADD COLUMN "accident_steps" jsonb DEFAULT '[]'::jsonb NOT NULL;
--> statement-breakpoint
ALTER TABLE "policy" ADD COLUMN "privacy_notice_url" text;
--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "holds" ADD CONSTRAINT "holds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE UNIQUE INDEX "cases_one_open" ON "cases" USING btree ("user_id","kind","about") WHERE "cases"."status" = 'open';
--> statement-breakpoint
CREATE UNIQUE INDEX "cases_seq" ON "cases" USING btree ("seq");
--> statement-breakpoint
CREATE INDEX "cases_status" ON "cases" USING btree ("status","seq");
--> statement-breakpoint
CREATE INDEX "cases_kind" ON "cases" USING btree ("kind","seq");
--> statement-breakpoint
CREATE INDEX "cases_kind_status" ON "cases" USING btree ("kind","status","seq");
--> statement-breakpoint
CREATE INDEX "cases_user" ON "cases" USING btree ("user_id","seq");
--> statement-breakpoint
CREATE INDEX "cases_session" ON "cases" USING btree ("session_id");
--> statement-breakpoint
CREATE UNIQUE INDEX "events_position" ON "events" USING btree ("position") WHERE "events"."position" is not null;
--> statement-breakpoint
CREATE INDEX "events_unplaced" ON "events" USING btree ("seq") WHERE "events"."position" is null;
--> statement-breakpoint
CREATE UNIQUE INDEX "notices_topic" ON "notices" USING btree ("user_id","topic");
