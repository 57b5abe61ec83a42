CREATE TABLE "kept_end_tokens" (
	"session_id" uuid NOT NULL,
	"sha256" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "kept_end_tokens" ADD CONSTRAINT "kept_end_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE INDEX "kept_end_tokens_session" ON "kept_end_tokens" USING btree ("session_id");
