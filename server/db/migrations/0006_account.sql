CREATE TABLE "address_changes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"old_email" text NOT NULL,
	"changed_by" text NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "address_changes" ADD CONSTRAINT "address_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "address_changes_user" ON "address_changes" USING btree ("user_id");
--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_address_digest_code_digest_pk" PRIMARY KEY("address_digest","code_digest");
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "used_by" text;
--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "identity_changed_at" timestamp (3) with time zone;
--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "warned_of_expiry" date;
--> statement-breakpoint
CREATE INDEX "profiles_unwarned" ON "profiles" USING btree ("licence_expiry") WHERE "profiles"."warned_of_expiry" is distinct from "profiles"."licence_expiry";
--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD COLUMN "receipt_sha256" text;
--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD COLUMN "last_letter_to" text;
--> statement-breakpoint
CREATE INDEX "deletion_requests_receipt" ON "deletion_requests" USING btree ("receipt_sha256");
--> statement-breakpoint
CREATE INDEX "deletion_requests_last_letter" ON "deletion_requests" USING btree ("erased_at") WHERE "deletion_requests"."last_letter_to" is not null;
--> statement-breakpoint
-- Typed text now loses its variation selectors, so an address stored with one has to as well.
UPDATE "users" SET "email" = "cleaned"."email"
FROM (
	SELECT DISTINCT ON (2) "id", regexp_replace("email", '[\uFE00-\uFE0F]', '', 'g') AS "email"
	FROM "users" WHERE "email" ~ '[\uFE00-\uFE0F]' ORDER BY 2, "created_at"
) AS "cleaned"
WHERE "users"."id" = "cleaned"."id"
	AND NOT EXISTS (SELECT FROM "users" AS "other" WHERE "other"."email" = "cleaned"."email");
