CREATE TABLE "ledger_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"session_id" uuid,
	"kind" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"provider_id" text,
	"reason" text,
	"card" jsonb,
	CONSTRAINT "ledger_entries_positive" CHECK ("ledger_entries"."amount_minor" > 0)
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"status" text NOT NULL,
	"status_learnt_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"id" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"state" text NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "money_letters" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"told" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "processor_scan" (
	"id" integer PRIMARY KEY DEFAULT 1 NOT NULL,
	"read_up_to" timestamp (3) with time zone,
	"due_at" timestamp (3) with time zone
);
--> statement-breakpoint
INSERT INTO "processor_scan" DEFAULT VALUES;
--> statement-breakpoint
ALTER TABLE "charges"
	ADD COLUMN "debt_reason" text,
	ADD COLUMN "declines" integer DEFAULT 0 NOT NULL,
	ADD COLUMN "declined_at" timestamp (3) with time zone,
	ADD COLUMN "card" jsonb,
	ADD COLUMN "rejection_code" text;
--> statement-breakpoint
UPDATE "charges" SET "debt_reason" = 'declined' WHERE "is_debt";
--> statement-breakpoint
UPDATE "charges" c SET "declines" = d.tried, "declined_at" = d.last_tried_at,
	"debt_reason" = CASE WHEN c."is_debt" AND d.last_code = 'no_usable_card' THEN d.last_code ELSE c."debt_reason" END
FROM (
	SELECT "session_id",
		count(*) FILTER (WHERE "detail"->>'code' <> 'no_usable_card') AS tried,
		max("at") FILTER (WHERE "detail"->>'code' <> 'no_usable_card') AS last_tried_at,
		(array_agg("detail"->>'code' ORDER BY "seq" DESC))[1] AS last_code
	FROM "transitions" WHERE "subject" = 'charge' AND "event" = 'declined' GROUP BY "session_id"
) d WHERE d."session_id" = c."session_id";
--> statement-breakpoint
INSERT INTO "refunds" ("id", "session_id", "status", "status_learnt_at")
SELECT r->>'id', "session_id", r->>'status', to_timestamp((r->>'atMs')::numeric / 1000)
FROM "charges", jsonb_array_elements("refunds") r;
--> statement-breakpoint
-- A charge held only its totals. Its transitions say when each amount came about.
WITH steps AS (
	SELECT "session_id", "seq", "at", "subject", "event", "detail"->>'refundId' AS refund_id,
		replace("detail"->>'amount', '.', '')::bigint AS minor
	FROM "transitions" WHERE "subject" <> 'session'
), bills AS (
	SELECT "session_id", "at", minor - coalesce(lag(minor) OVER (PARTITION BY "session_id" ORDER BY "seq"), 0) AS rise
	FROM steps WHERE "event" IN ('due', 'lowered')
), payments AS (
	SELECT c."session_id", coalesce(max(s."at"), c."created_at") AS "at", c."captured_minor", c."due_minor", c."intent_id"
	FROM "charges" c LEFT JOIN steps s ON s."session_id" = c."session_id" AND s."event" = 'paid'
	WHERE c."captured_minor" > 0 GROUP BY c."session_id"
), made AS (
	SELECT c."session_id", r->>'id' AS id, (r->>'minor')::bigint AS minor, r->>'status' = 'failed' AS failed,
		to_timestamp((r->>'atMs')::numeric / 1000) AS last_at, sent."at" AS sent_at
	FROM "charges" c CROSS JOIN jsonb_array_elements(c."refunds") r
	LEFT JOIN (SELECT refund_id, min("at") AS "at" FROM steps WHERE "event" IN ('accepted', 'settled') GROUP BY refund_id) sent
		ON sent.refund_id = r->>'id'
), entries ("session_id", "at", rank, "kind", minor, "provider_id") AS (
	SELECT "session_id", "at", 1, CASE WHEN rise > 0 THEN 'bill' ELSE 'bill_reduction' END, abs(rise), NULL FROM bills
	UNION ALL SELECT "session_id", "created_at", 1, 'bill', "due_minor", NULL FROM "charges" c
		WHERE NOT EXISTS (SELECT FROM bills b WHERE b."session_id" = c."session_id")
	UNION ALL SELECT "session_id", "at", 2, 'payment', "captured_minor", "intent_id" FROM payments
	UNION ALL SELECT "session_id", "at", 3, 'bill_reduction', "due_minor" - "captured_minor", NULL FROM payments
	UNION ALL SELECT "session_id", coalesce(sent_at, last_at), 4, 'refund', minor, id FROM made WHERE sent_at IS NOT NULL OR NOT failed
	UNION ALL SELECT "session_id", last_at, 5, 'refund_reversal', minor, id FROM made WHERE sent_at IS NOT NULL AND failed
)
INSERT INTO "ledger_entries" ("at", "session_id", "kind", "amount_minor", "currency", "provider_id")
SELECT e."at", "session_id", e."kind", e.minor, c."currency", e."provider_id"
FROM entries e JOIN "charges" c USING ("session_id") WHERE e.minor > 0 ORDER BY e."at", e.rank;
--> statement-breakpoint
DROP INDEX "charges_debts";
--> statement-breakpoint
ALTER TABLE "charges"
	DROP COLUMN "due_minor",
	DROP COLUMN "captured_minor",
	DROP COLUMN "refunded_minor",
	DROP COLUMN "is_debt",
	DROP COLUMN "refunds";
--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_session_id_charges_session_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."charges"("session_id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_session_id_charges_session_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."charges"("session_id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "money_letters" ADD CONSTRAINT "money_letters_session_id_charges_session_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."charges"("session_id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_entries_seq" ON "ledger_entries" USING btree ("seq");
--> statement-breakpoint
CREATE INDEX "ledger_entries_at" ON "ledger_entries" USING btree ("at","seq");
--> statement-breakpoint
CREATE INDEX "ledger_entries_session" ON "ledger_entries" USING btree ("session_id");
--> statement-breakpoint
CREATE INDEX "ledger_entries_provider" ON "ledger_entries" USING btree ("provider_id") WHERE "ledger_entries"."provider_id" is not null;
--> statement-breakpoint
CREATE INDEX "refunds_session" ON "refunds" USING btree ("session_id");
--> statement-breakpoint
CREATE INDEX "disputes_session" ON "disputes" USING btree ("session_id");
--> statement-breakpoint
CREATE INDEX "charges_debts" ON "charges" USING btree ("user_id") WHERE "charges"."debt_reason" is not null;
--> statement-breakpoint
CREATE INDEX "charges_not_paid" ON "charges" USING btree ("status") WHERE "charges"."status" <> 'paid';
--> statement-breakpoint
-- The one change allowed is the foreign key's, one trigger deeper, when a session is purged.
CREATE FUNCTION keep_ledger_append_only() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' AND pg_trigger_depth() > 1 AND NEW.session_id IS NULL THEN
    NEW.provider_id := NULL;
    NEW.reason := NULL;
    NEW.card := NULL;
    RETURN NEW;
  END IF;
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER ledger_entries_append_only BEFORE UPDATE OR DELETE ON "ledger_entries"
FOR EACH ROW EXECUTE FUNCTION keep_ledger_append_only();
