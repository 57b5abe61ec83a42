ALTER TABLE "users" ADD COLUMN "links_closed_at" timestamp (3) with time zone;
--> statement-breakpoint
-- Links made before a request for deletion or a change of address are closed.
UPDATE "users" SET "links_closed_at" = closings."at"
FROM (
  SELECT "user_id", max("at") AS "at" FROM (
    SELECT "user_id", "requested_at" AS "at" FROM "deletion_requests"
    UNION ALL SELECT "user_id", "changed_at" FROM "address_changes"
  ) AS each_closing GROUP BY "user_id"
) AS closings
WHERE closings."user_id" = "users"."id";
