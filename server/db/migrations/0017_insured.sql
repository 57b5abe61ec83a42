ALTER TABLE "policy"
	ADD COLUMN "tax" jsonb,
	ADD COLUMN "legal_text" text,
	ADD COLUMN "pause" jsonb;--> statement-breakpoint
ALTER TABLE "sessions"
	ADD COLUMN "year" integer,
	ADD COLUMN "engine_cc" integer,
	ADD COLUMN "declared_value_minor" bigint,
	ADD COLUMN "declared_value_currency" text,
	ADD COLUMN "tax" jsonb;--> statement-breakpoint
-- Every edit of a vehicle sets submitted_at. If that came after a trip was asked for, what the trip
-- insured was never kept, and stays unknown.
UPDATE "sessions" trip SET "year" = vehicle."year", "engine_cc" = vehicle."engine_cc",
	"declared_value_minor" = vehicle."declared_value_minor",
	"declared_value_currency" = vehicle."declared_value_currency"
FROM "vehicles" vehicle
WHERE vehicle."id" = trip."vehicle_id" AND vehicle."submitted_at" <= trip."requested_at";
--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD COLUMN "tax_minor" bigint;
