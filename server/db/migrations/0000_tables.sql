CREATE TABLE "audit_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_log_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"at" timestamp (3) with time zone NOT NULL,
	"key_id" uuid NOT NULL,
	"action" text NOT NULL,
	"subject_id" uuid,
	"detail" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "card_setups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"intent_id" text NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"currency" text NOT NULL,
	"due_minor" bigint NOT NULL,
	"captured_minor" bigint DEFAULT 0 NOT NULL,
	"refunded_minor" bigint DEFAULT 0 NOT NULL,
	"status" text NOT NULL,
	"is_debt" boolean DEFAULT false NOT NULL,
	"intent_id" text,
	"step" text DEFAULT 'idle' NOT NULL,
	"request_id" uuid,
	"request_minor" bigint DEFAULT 0 NOT NULL,
	"card_id" uuid,
	"retry_card_id" uuid,
	"refunds" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"unsettled_since" timestamp (3) with time zone,
	"check_at" timestamp (3) with time zone,
	"setbacks" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"customer_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_methods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payment_methods_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"consent_id" text NOT NULL,
	"provider_method_id" text NOT NULL,
	"brand" text NOT NULL,
	"last4" text NOT NULL,
	"is_default" boolean NOT NULL,
	"status" text NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "payment_methods_consent" UNIQUE("consent_id")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"mode" text NOT NULL,
	CONSTRAINT "installation_one_row" CHECK ("installation"."only")
);
--> statement-breakpoint
CREATE TABLE "insurer_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"sha256" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "insurer_keys_sha256" UNIQUE("sha256")
);
--> statement-breakpoint
CREATE TABLE "webhook_endpoint" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"url" text NOT NULL,
	"secret_sealed" text NOT NULL,
	CONSTRAINT "webhook_endpoint_one_row" CHECK ("webhook_endpoint"."only")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"discard_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "policy" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"insurer_name" text DEFAULT 'Your insurer' NOT NULL,
	"claims_phone" text,
	"currency" text DEFAULT 'USD' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"threshold_minor" bigint DEFAULT 1500000 NOT NULL,
	"terms_version" text,
	"deletion_wait_days" integer DEFAULT 7 NOT NULL,
	"retention_days" integer,
	CONSTRAINT "policy_one_row" CHECK ("policy"."only")
);
--> statement-breakpoint
CREATE TABLE "terms" (
	"version" text PRIMARY KEY NOT NULL,
	"text" text NOT NULL,
	"covered" jsonb NOT NULL,
	"not_covered" jsonb NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deletion_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "deletion_requests_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"status" text NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"process_after" timestamp (3) with time zone NOT NULL,
	"revoked_at_firebase" boolean DEFAULT false NOT NULL,
	"erased_at" timestamp (3) with time zone,
	"records_kept" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "past_profiles" (
	"user_id" uuid NOT NULL,
	"full_name" text NOT NULL,
	"national_id_sealed" text NOT NULL,
	"national_id_digest" text NOT NULL,
	"birth_date" date NOT NULL,
	"licence_number_sealed" text NOT NULL,
	"licence_expiry" date NOT NULL,
	"last_session_seq" bigint NOT NULL,
	CONSTRAINT "past_profiles_user_id_last_session_seq_pk" PRIMARY KEY("user_id","last_session_seq")
);
--> statement-breakpoint
CREATE TABLE "profiles" (
	"user_id" uuid NOT NULL,
	"full_name" text NOT NULL,
	"national_id_sealed" text NOT NULL,
	"national_id_digest" text NOT NULL,
	"birth_date" date NOT NULL,
	"licence_number_sealed" text NOT NULL,
	"licence_expiry" date NOT NULL,
	"phone" text,
	CONSTRAINT "profiles_user_id_pk" PRIMARY KEY("user_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_id" text,
	"email" text,
	"token_generation" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_auth_id" UNIQUE("auth_id"),
	CONSTRAINT "users_email" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "early_abandons" (
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "early_abandons_user_id_session_id_pk" PRIMARY KEY("user_id","session_id")
);
--> statement-breakpoint
CREATE TABLE "photo_claims" (
	"sha256" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "sessions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"state" text NOT NULL,
	"holder_name" text NOT NULL,
	"vehicle_type" text NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"plate" text NOT NULL,
	"plate_key" text NOT NULL,
	"vin" text NOT NULL,
	"hourly_rate_minor" bigint NOT NULL,
	"daily_cap_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"terms_version" text NOT NULL,
	"photo_front_id" uuid,
	"photo_rear_id" uuid,
	"registration_photo_id" uuid,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"started_at" timestamp (3) with time zone,
	"seen_at" timestamp (3) with time zone,
	"auto_off_warned_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"end_reason" text,
	"device_ended_at" timestamp (3) with time zone,
	"end_received_at" timestamp (3) with time zone,
	"abandoned_at" timestamp (3) with time zone,
	"late" boolean DEFAULT false NOT NULL,
	"auto_off_notice_due" boolean DEFAULT false NOT NULL,
	"billed_hours" integer DEFAULT 0 NOT NULL,
	"amount_minor" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "sessions_ended_has_times" CHECK ("sessions"."state" <> 'ended' or coalesce("sessions"."ended_at" >= "sessions"."started_at", false))
);
--> statement-breakpoint
CREATE TABLE "transitions" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "transitions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"session_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"subject" text NOT NULL,
	"event" text NOT NULL,
	"detail" jsonb DEFAULT '{}'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"subject" text NOT NULL,
	"name" text NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "counters_subject_name_pk" PRIMARY KEY("subject","name")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_digest" text PRIMARY KEY NOT NULL,
	"code_digest" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "vehicles_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"type" text NOT NULL,
	"make" text NOT NULL,
	"model" text NOT NULL,
	"year" integer NOT NULL,
	"plate" text NOT NULL,
	"vin" text NOT NULL,
	"frame_key" text NOT NULL,
	"engine_cc" integer NOT NULL,
	"declared_value_minor" bigint NOT NULL,
	"declared_value_currency" text NOT NULL,
	"registration_photo_id" uuid NOT NULL,
	"status" text NOT NULL,
	"rejection_reason" text,
	"hourly_rate_minor" bigint,
	"daily_cap_minor" bigint,
	"currency" text NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "audit_log" ADD CONSTRAINT "audit_log_key_id_insurer_keys_id_fk" FOREIGN KEY ("key_id") REFERENCES "public"."insurer_keys"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "card_setups" ADD CONSTRAINT "card_setups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD CONSTRAINT "payment_methods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policy" ADD CONSTRAINT "policy_terms_version_terms_version_fk" FOREIGN KEY ("terms_version") REFERENCES "public"."terms"("version") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD CONSTRAINT "deletion_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_profiles" ADD CONSTRAINT "past_profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profiles" ADD CONSTRAINT "profiles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "early_abandons" ADD CONSTRAINT "early_abandons_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_claims" ADD CONSTRAINT "photo_claims_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_vehicle_id_vehicles_id_fk" FOREIGN KEY ("vehicle_id") REFERENCES "public"."vehicles"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transitions" ADD CONSTRAINT "transitions_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "audit_log_seq" ON "audit_log" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "audit_log_subject" ON "audit_log" USING btree ("subject_id","seq");--> statement-breakpoint
CREATE INDEX "audit_log_key" ON "audit_log" USING btree ("key_id","seq");--> statement-breakpoint
CREATE INDEX "card_setups_user" ON "card_setups" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "charges_user" ON "charges" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "charges_debts" ON "charges" USING btree ("user_id") WHERE "charges"."is_debt";--> statement-breakpoint
CREATE INDEX "charges_intent" ON "charges" USING btree ("intent_id");--> statement-breakpoint
CREATE INDEX "charges_check" ON "charges" USING btree ("check_at") WHERE "charges"."check_at" is not null;--> statement-breakpoint
CREATE INDEX "charges_unsettled" ON "charges" USING btree ("unsettled_since") WHERE "charges"."unsettled_since" is not null;--> statement-breakpoint
CREATE INDEX "payment_methods_user" ON "payment_methods" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payment_methods_one_default" ON "payment_methods" USING btree ("user_id") WHERE "payment_methods"."is_default";--> statement-breakpoint
CREATE INDEX "photos_user" ON "photos" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "photos_discard" ON "photos" USING btree ("discard_at") WHERE "photos"."discard_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "deletion_requests_user" ON "deletion_requests" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "deletion_requests_seq" ON "deletion_requests" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "deletion_requests_status" ON "deletion_requests" USING btree ("status","seq");--> statement-breakpoint
CREATE INDEX "deletion_requests_kept" ON "deletion_requests" USING btree ("erased_at") WHERE "deletion_requests"."records_kept";--> statement-breakpoint
CREATE INDEX "past_profiles_national_id" ON "past_profiles" USING btree ("national_id_digest");--> statement-breakpoint
CREATE INDEX "profiles_national_id" ON "profiles" USING btree ("national_id_digest");--> statement-breakpoint
CREATE INDEX "photo_claims_session" ON "photo_claims" USING btree ("session_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_one_open_per_vehicle" ON "sessions" USING btree ("vehicle_id") WHERE "sessions"."state" = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_seq" ON "sessions" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "sessions_user" ON "sessions" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "sessions_vehicle" ON "sessions" USING btree ("vehicle_id","seq");--> statement-breakpoint
CREATE INDEX "sessions_plate" ON "sessions" USING btree ("plate_key","started_at");--> statement-breakpoint
CREATE INDEX "sessions_running" ON "sessions" USING btree ("started_at") WHERE "sessions"."state" = 'active';--> statement-breakpoint
CREATE INDEX "sessions_home" ON "sessions" USING btree ("user_id") WHERE "sessions"."state" = 'active' or "sessions"."auto_off_notice_due";--> statement-breakpoint
CREATE INDEX "sessions_not_ended" ON "sessions" USING btree ("state","seq") WHERE "sessions"."state" <> 'ended';--> statement-breakpoint
CREATE INDEX "sessions_late" ON "sessions" USING btree ("seq") WHERE "sessions"."late";--> statement-breakpoint
CREATE INDEX "transitions_session" ON "transitions" USING btree ("session_id","seq");--> statement-breakpoint
CREATE INDEX "counters_expiry" ON "counters" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "sign_in_codes_expiry" ON "sign_in_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_frame_per_rider" ON "vehicles" USING btree ("frame_key","user_id") WHERE "vehicles"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "vehicles_suspended_frames" ON "vehicles" USING btree ("frame_key") WHERE "vehicles"."status" = 'suspended';--> statement-breakpoint
CREATE UNIQUE INDEX "vehicles_seq" ON "vehicles" USING btree ("seq");--> statement-breakpoint
CREATE INDEX "vehicles_user" ON "vehicles" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "vehicles_status" ON "vehicles" USING btree ("status","seq") WHERE "vehicles"."deleted_at" is null;