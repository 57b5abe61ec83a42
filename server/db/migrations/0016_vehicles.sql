ALTER TABLE "vehicles" ADD COLUMN "last_approved" jsonb;--> statement-breakpoint
-- Every edit sets submitted_at, so an approval since then was of the details that are stored.
-- What was approved before a later edit was never kept, and stays unknown.
UPDATE "vehicles" SET "last_approved" = jsonb_build_object(
  'at', coalesce(approvals."at", "submitted_at"),
  'type', "type", 'make', "make", 'model', "model", 'year', "year", 'plate', "plate", 'vin', "vin",
  'engineCc', "engine_cc", 'registrationPhotoId', "registration_photo_id",
  'declaredValueMinor', "declared_value_minor", 'declaredValueCurrency', "declared_value_currency",
  'hourlyRateMinor', "hourly_rate_minor", 'dailyCapMinor', "daily_cap_minor", 'currency', "currency"
)
FROM (
  SELECT vehicle."id", max(entry."at") AS "at"
  FROM "vehicles" vehicle LEFT JOIN "audit_log" entry ON entry."subject_id" = vehicle."id"
    AND entry."action" = 'vehicle.approved' AND entry."at" >= vehicle."submitted_at"
  GROUP BY vehicle."id"
) AS approvals
WHERE approvals."id" = "vehicles"."id" AND "hourly_rate_minor" IS NOT NULL
  AND ("status" = 'approved' OR approvals."at" IS NOT NULL);--> statement-breakpoint
CREATE INDEX "vehicles_frame_number" ON "vehicles" USING btree (split_part("frame_key", '/', 2));
