ALTER TABLE "policy" ADD COLUMN "late_allowance_days" integer DEFAULT 6;
--> statement-breakpoint
-- A doubt is worth what it took off its session's bill, in millionths of the daily cap.
ALTER TABLE "doubts" DROP COLUMN "tour_id";
--> statement-breakpoint
ALTER TABLE "doubts" ADD COLUMN "seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY;
--> statement-breakpoint
ALTER TABLE "doubts" ADD COLUMN "worth" bigint;
--> statement-breakpoint
UPDATE "doubts" d SET
	"worth" = floor((least(h.hours * s.hourly_rate_minor, ceil(h.hours / 24) * s.daily_cap_minor)
		- s.amount_minor) * 1000000 / s.daily_cap_minor),
	-- A decision for the rider restarts the allowance.
	"counted" = d.counted AND NOT EXISTS (SELECT FROM "cases" c
		WHERE c.user_id = d.user_id AND c.outcome IN ('accept', 'waive') AND c.resolved_at >= d.at)
FROM "sessions" s, "doubts" own, LATERAL (SELECT greatest(1,
	ceil(extract(epoch FROM least(own.at, s.auto_off_at, (
		-- Where the trip ended before the doubt, if it had.
		SELECT min((t.detail->>'endedAt')::timestamptz) FROM "transitions" t
		WHERE t.session_id = s.id AND t.at < own.at - interval '1 second'
	)) - s.started_at)::numeric / 3600)) AS hours) h
WHERE s.id = d.session_id AND own.seq = d.seq AND own.session_id = s.id;
--> statement-breakpoint
-- Unconfirmed cover that has been billed since took nothing off.
DELETE FROM "doubts" WHERE "worth" IS NULL OR ("worth" <= 0 AND "kind" = 'unconfirmed');
--> statement-breakpoint
UPDATE "doubts" SET "worth" = 0 WHERE "worth" < 0;
--> statement-breakpoint
ALTER TABLE "doubts" ALTER COLUMN "worth" SET NOT NULL, ALTER COLUMN "counted" DROP DEFAULT;
--> statement-breakpoint
ALTER TABLE "doubts" ADD CONSTRAINT "doubts_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "doubts_session" ON "doubts" USING btree ("session_id");
--> statement-breakpoint
-- The first defaults fit nearly every stored session, so only the others are rewritten.
ALTER TABLE "sessions"
	ADD COLUMN "confirmation" text DEFAULT 'confirmed' NOT NULL,
	ADD COLUMN "verdict" text,
	ADD COLUMN "refused_off_at" timestamp (3) with time zone,
	ADD COLUMN "end_notice_read" boolean DEFAULT true NOT NULL;
--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "confirmation" SET DEFAULT 'none', ALTER COLUMN "end_notice_read" SET DEFAULT false;
--> statement-breakpoint
UPDATE "sessions" SET "end_notice_read" = false
WHERE "state" IN ('active', 'scheduled') OR "auto_off_notice_due" OR "renewal_id" IS NOT NULL;
--> statement-breakpoint
-- A restore cleared "seen_at", but the timeline still has it.
UPDATE "sessions" s SET "seen_at" = (SELECT min(t.at) FROM "transitions" t WHERE t.session_id = s.id AND t.event = 'seen'),
	"confirmation" = CASE WHEN "late_off_at" IS NOT NULL
		OR EXISTS (SELECT FROM "transitions" t WHERE t.session_id = s.id AND t.event = 'seen')
		THEN 'provisional' ELSE 'none' END,
	"verdict" = CASE WHEN "state" = 'ended' AND "unbilled" IS NULL THEN 'billed' END
WHERE "seen_at" IS NULL AND "end_received_at" IS NULL;
--> statement-breakpoint
-- Its off is with the insurer, and its bill waits for the outcome.
UPDATE "sessions" SET "confirmation" = 'provisional' WHERE "unbilled" = 'withheld' AND "confirmation" = 'confirmed';
--> statement-breakpoint
-- Also where a phone has shown the trip since.
UPDATE "sessions" SET "verdict" = 'billed'
WHERE "state" = 'ended' AND "id" IN (SELECT "session_id" FROM "cases" WHERE "outcome" = 'bill');
--> statement-breakpoint
UPDATE "sessions" SET "verdict" = 'waived' WHERE "unbilled" = 'waived';
--> statement-breakpoint
UPDATE "sessions" SET "refused_off_at" = "late_off_at", "late_off_at" = NULL WHERE "late_off_status" = 'refused';
--> statement-breakpoint
ALTER TABLE "sessions" RENAME COLUMN "next_letter_at" TO "next_email_at";
--> statement-breakpoint
ALTER INDEX "sessions_letters" RENAME TO "sessions_emails";
--> statement-breakpoint
-- The indexes on these go with them.
ALTER TABLE "sessions" DROP COLUMN "tour_id", DROP COLUMN "renewal_id", DROP COLUMN "late_off_status",
	DROP COLUMN "auto_off_notice_due", DROP COLUMN "unbilled", DROP COLUMN "billed_hours", DROP COLUMN "amount_minor";
--> statement-breakpoint
CREATE INDEX "sessions_open" ON "sessions" USING btree ("user_id") WHERE "sessions"."state" in ('active', 'scheduled');
--> statement-breakpoint
CREATE INDEX "sessions_unconfirmed" ON "sessions" USING btree ("verdict","seq") WHERE "sessions"."state" = 'ended' and ("sessions"."confirmation" <> 'confirmed' or "sessions"."verdict" is not null);
--> statement-breakpoint
ALTER TABLE "holds" DROP CONSTRAINT "holds_pkey";
--> statement-breakpoint
ALTER TABLE "holds"
	ADD COLUMN "id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	ADD COLUMN "seq" bigint GENERATED ALWAYS AS IDENTITY,
	ADD COLUMN "case_id" uuid;
--> statement-breakpoint
-- A rider had one hold, which stood for every cause. Each open case that calls for one gets its own:
-- a sixth doubt, or a dispute in which the bank has taken money.
INSERT INTO "holds" ("user_id", "cause", "reason", "case_id", "placed_at")
SELECT c.user_id, c.kind,
	CASE c.kind WHEN 'doubts' THEN 'Several of your trips were switched off or cancelled late, or never confirmed.'
		ELSE 'A payment for one of your trips was disputed with your bank.' END,
	c.id, CASE WHEN h.cause = c.kind THEN h.placed_at ELSE c.opened_at END
FROM "cases" c JOIN "holds" h ON h.user_id = c.user_id
WHERE c.status = 'open' AND (
	(c.kind = 'doubts' AND (h.cause = 'doubts' OR jsonb_array_length(c.evidence->'doubts') >= 6))
	OR (c.kind = 'chargeback' AND c.about NOT LIKE '% 0'))
ORDER BY c.seq;
--> statement-breakpoint
DELETE FROM "holds" h WHERE h.case_id IS NULL
	AND EXISTS (SELECT FROM "holds" own WHERE own.user_id = h.user_id AND own.cause = h.cause AND own.case_id IS NOT NULL);
--> statement-breakpoint
ALTER TABLE "holds" ADD CONSTRAINT "holds_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "holds_user" ON "holds" USING btree ("user_id");
--> statement-breakpoint
CREATE UNIQUE INDEX "holds_case" ON "holds" USING btree ("case_id");
