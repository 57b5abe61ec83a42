ALTER TABLE "ledger_entries" ADD COLUMN "tax_minor" bigint;
