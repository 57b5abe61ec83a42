CREATE TABLE "ledger_hours" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_hours_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"hour" timestamp (3) with time zone NOT NULL,
	"currency" text NOT NULL,
	"kind" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"folded" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX "ledger_hours_hour" ON "ledger_hours" USING btree ("hour");--> statement-breakpoint
CREATE INDEX "ledger_hours_new" ON "ledger_hours" USING btree ("hour") WHERE not "ledger_hours"."folded";
--> statement-breakpoint
CREATE FUNCTION add_to_ledger_hours() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO "ledger_hours" ("hour", "currency", "kind", "amount_minor")
  SELECT date_trunc('hour', "at", 'UTC'), "currency", "kind", sum("amount_minor") FROM added GROUP BY 1, 2, 3;
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE TRIGGER ledger_entries_by_hour AFTER INSERT ON "ledger_entries"
REFERENCING NEW TABLE AS added FOR EACH STATEMENT EXECUTE FUNCTION add_to_ledger_hours();
--> statement-breakpoint
INSERT INTO "ledger_hours" ("hour", "currency", "kind", "amount_minor", "folded")
SELECT date_trunc('hour', "at", 'UTC'), "currency", "kind", sum("amount_minor"), true
FROM "ledger_entries" GROUP BY 1, 2, 3 ORDER BY 1;
