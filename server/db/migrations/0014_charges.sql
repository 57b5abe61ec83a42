DROP TRIGGER ledger_entries_by_hour ON "ledger_entries";--> statement-breakpoint
DROP FUNCTION add_to_ledger_hours();--> statement-breakpoint
DROP TABLE "ledger_hours";--> statement-breakpoint
-- The server gives each of these charges a job when it starts.
UPDATE "charges" SET "step" = CASE WHEN "unsettled_since" IS NULL THEN 'watch_refund' ELSE 'plan' END
WHERE "step" = 'idle' AND "check_at" IS NOT NULL;--> statement-breakpoint
DROP INDEX "charges_check";--> statement-breakpoint
DROP INDEX "charges_unsettled";--> statement-breakpoint
ALTER TABLE "charges" DROP COLUMN "check_at";--> statement-breakpoint
ALTER TABLE "charges" RENAME COLUMN "setbacks" TO "failed_tries";--> statement-breakpoint
CREATE INDEX "charges_at_work" ON "charges" USING btree ("unsettled_since") WHERE "charges"."step" <> 'idle';--> statement-breakpoint
-- Jobs that read a trip's record at Airwallex move to one queue.
DO $$ BEGIN
  IF to_regclass('pgboss.job') IS NULL THEN RETURN; END IF;
  PERFORM pgboss.create_queue('review-trip', '{"policy": "standard"}');
  UPDATE pgboss.job SET
    name = CASE name WHEN 'given-up' THEN name ELSE 'review-trip' END,
    source_name = CASE WHEN source_name IS NOT NULL THEN 'review-trip' END,
    data = jsonb_build_object('sessionId', data->'sessionId')
  WHERE 'find-payment' IN (name, source_name)
    OR ('settle-charge' IN (name, source_name) AND data->>'review' = 'true');
  PERFORM pgboss.delete_queue(name) FROM pgboss.queue WHERE name = 'find-payment';
END $$;
