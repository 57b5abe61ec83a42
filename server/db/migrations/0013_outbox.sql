ALTER TABLE "money_letters" RENAME TO "money_emails";--> statement-breakpoint
ALTER TABLE "money_emails" RENAME CONSTRAINT "money_letters_pkey" TO "money_emails_pkey";--> statement-breakpoint
ALTER TABLE "money_emails" RENAME CONSTRAINT "money_letters_session_id_charges_session_id_fk" TO "money_emails_session_id_charges_session_id_fk";--> statement-breakpoint
ALTER TABLE "money_emails" RENAME COLUMN "told" TO "last_said";--> statement-breakpoint
ALTER TABLE "deletion_requests" RENAME COLUMN "last_letter_to" TO "last_email_to";--> statement-breakpoint
ALTER INDEX "deletion_requests_last_letter" RENAME TO "deletion_requests_last_email";--> statement-breakpoint
ALTER TABLE "deletion_requests" ADD COLUMN "notify" boolean DEFAULT true NOT NULL;--> statement-breakpoint

-- Moves every e-mail that waits, or has given up, to the one queue. A new database has no jobs yet.
DO $$
DECLARE
  former text[] := ARRAY['rider-mail', 'notice-mail', 'terms-mail', 'card-expiry-mail', 'licence-mail',
    'address-mail', 'deletion-mail', 'erasure-mail', 'withdrawal-mail', 'revoke-sign-in'];
BEGIN
  IF to_regclass('pgboss.job') IS NULL THEN RETURN; END IF;
  -- The server gives the queue, and the jobs in it, their other options when it starts.
  PERFORM pgboss.create_queue('email', '{"policy": "singleton"}');

  WITH waiting AS (
    SELECT id, name, data, CASE name WHEN 'given-up' THEN source_name ELSE name END AS queue
    FROM pgboss.job WHERE state < 'completed'
  ), email (id, name, kind, user_id, subject_id) AS (
    SELECT w.id, w.name,
      CASE WHEN w.data->>'kind' IN ('receipt', 'declined', 'refunded') THEN 'trip_money' ELSE w.data->>'kind' END,
      s.user_id, s.id::text
    FROM waiting w JOIN sessions s ON s.id = (w.data->>'sessionId')::uuid
    WHERE w.queue = 'rider-mail'
    UNION ALL
    SELECT w.id, w.name, CASE n.kind WHEN 'terms' THEN 'new_terms' ELSE n.kind END, n.user_id,
      CASE n.kind WHEN 'terms' THEN (SELECT terms_version FROM policy) ELSE coalesce(n.vehicle_id, n.user_id)::text END
    FROM waiting w JOIN notices n ON n.id = (w.data->>'noticeId')::uuid
    WHERE w.queue IN ('notice-mail', 'terms-mail')
    UNION ALL
    SELECT w.id, w.name, 'card_expiring', c.user_id, c.id::text
    FROM waiting w JOIN payment_methods c ON c.id = (w.data->>'paymentMethodId')::uuid
    WHERE w.queue = 'card-expiry-mail'
    UNION ALL
    SELECT w.id, w.name, 'address_changed', a.user_id, a.id::text
    FROM waiting w JOIN address_changes a ON a.id = (w.data->>'addressChangeId')::uuid
    WHERE w.queue = 'address-mail'
    UNION ALL
    SELECT w.id, w.name, CASE w.queue WHEN 'deletion-mail' THEN 'deletion_requested' ELSE 'deletion_done' END,
      d.user_id, d.id::text
    FROM waiting w JOIN deletion_requests d ON d.id = (w.data->>'deletionRequestId')::uuid
    WHERE w.queue IN ('deletion-mail', 'erasure-mail')
    UNION ALL
    SELECT w.id, w.name, CASE w.queue WHEN 'licence-mail' THEN 'licence_expiring' ELSE 'deletion_withdrawn' END,
      (w.data->>'userId')::uuid, w.data->>'userId'
    FROM waiting w WHERE w.queue IN ('licence-mail', 'withdrawal-mail')
  )
  UPDATE pgboss.job j SET
    name = CASE j.name WHEN 'given-up' THEN j.name ELSE 'email' END,
    policy = CASE j.name WHEN 'given-up' THEN j.policy ELSE 'singleton' END,
    source_name = CASE WHEN j.source_name IS NOT NULL THEN 'email' END,
    -- No server is left to finish one that was being sent.
    state = CASE j.state WHEN 'active' THEN 'retry' ELSE j.state END,
    data = jsonb_strip_nulls(jsonb_build_object(
      'kind', e.kind, 'userId', e.user_id, 'subjectId', e.subject_id, 'notBefore', j.data->'notBefore')),
    priority = CASE e.kind WHEN 'new_terms' THEN -1 ELSE 0 END,
    singleton_key = e.user_id::text,
    group_id = NULL
  FROM email e WHERE j.name = e.name AND j.id = e.id;

  -- What is left is done, is about something that no longer exists, or revokes tokens that we refuse already.
  DELETE FROM pgboss.job WHERE name = ANY (former) OR (name = 'given-up' AND source_name = ANY (former));
  PERFORM pgboss.delete_queue(name) FROM pgboss.queue WHERE name = ANY (former);

  -- A webhook's job names its event. One from before events were listed gets an event, under the job's id.
  INSERT INTO events (id, type, subject_id, at)
  SELECT id, data->>'type', (data->>'subjectId')::uuid, (data->>'at')::timestamptz FROM pgboss.job
  WHERE 'insurer-webhook' IN (name, source_name) AND state < 'completed' AND data->'eventId' IS NULL
  ORDER BY created_on;
  UPDATE pgboss.job SET data = jsonb_build_object('eventId', coalesce(data->>'eventId', id::text))
  WHERE 'insurer-webhook' IN (name, source_name) AND state < 'completed';
END $$;--> statement-breakpoint
ALTER TABLE "deletion_requests" DROP COLUMN "revoked_at_firebase";--> statement-breakpoint
DROP TABLE "notices";
