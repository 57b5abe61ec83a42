ALTER TABLE "charges" ADD COLUMN "seq" bigint;
--> statement-breakpoint
UPDATE "charges" SET "seq" = billed.place
FROM (SELECT "session_id", row_number() OVER (ORDER BY "created_at") AS place FROM "charges") billed
WHERE billed."session_id" = "charges"."session_id";
--> statement-breakpoint
ALTER TABLE "charges" ALTER COLUMN "seq" SET NOT NULL, ALTER COLUMN "seq" ADD GENERATED ALWAYS AS IDENTITY;
--> statement-breakpoint
SELECT setval('charges_seq_seq', max("seq")) FROM "charges";
--> statement-breakpoint
CREATE INDEX "charges_debts_seq" ON "charges" USING btree ("seq") WHERE "charges"."debt_reason" is not null;
