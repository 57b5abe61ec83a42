ALTER TABLE "users" ALTER COLUMN "token_generation" SET DATA TYPE bigint;
--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP COLUMN "seed";
--> statement-breakpoint
-- A sign-in code that is already in an inbox goes on working.
ALTER TABLE "sign_in_codes" ADD COLUMN "purpose" text DEFAULT 'sign-in-code' NOT NULL;
--> statement-breakpoint
ALTER TABLE "sign_in_codes" ALTER COLUMN "purpose" DROP DEFAULT;
--> statement-breakpoint
CREATE TABLE "review_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_sha256" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "review_codes" ADD CONSTRAINT "review_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "audit_log" ALTER COLUMN "key_id" DROP NOT NULL;
