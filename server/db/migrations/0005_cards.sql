CREATE TABLE "document_links" (
	"digest" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"session_id" uuid,
	"year" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "card_setups" ADD COLUMN "pays_debts" boolean DEFAULT true NOT NULL;
--> statement-breakpoint
ALTER TABLE "payment_methods" ADD COLUMN "expires_on" date;
--> statement-breakpoint
ALTER TABLE "payment_methods" ADD COLUMN "review_on" date;
--> statement-breakpoint
ALTER TABLE "payment_methods" ADD COLUMN "warned_of_expiry_on" date;
--> statement-breakpoint
ALTER TABLE "document_links" ADD CONSTRAINT "document_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "document_links_user" ON "document_links" USING btree ("user_id");
--> statement-breakpoint
CREATE INDEX "document_links_expiry" ON "document_links" USING btree ("expires_at");
--> statement-breakpoint
CREATE INDEX "card_setups_intent" ON "card_setups" USING btree ("intent_id");
--> statement-breakpoint
CREATE INDEX "payment_methods_review" ON "payment_methods" USING btree ("review_on") WHERE "payment_methods"."review_on" is not null;
--> statement-breakpoint
CREATE INDEX "customers_customer" ON "customers" USING btree ("customer_id");
--> statement-breakpoint
-- Cards saved until now have no expiry here. The first sweep reads each from the processor.
UPDATE "payment_methods" SET "review_on" = '2000-01-01' WHERE "removed_at" IS NULL;
