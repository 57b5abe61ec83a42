ALTER TABLE "ledger_entries" ADD COLUMN "unreviewed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "seed" uuid DEFAULT gen_random_uuid() NOT NULL;