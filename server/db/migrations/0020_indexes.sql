DROP INDEX "charges_not_paid";
--> statement-breakpoint
CREATE INDEX "charges_not_paid" ON "charges" USING btree ("status","seq") WHERE "charges"."status" <> 'paid';
