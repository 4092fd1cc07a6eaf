-- Up Migration
CREATE TABLE datasets (
  name text PRIMARY KEY,

  -- The schedule, on the database's clock. During a poll, next_poll_at is the claim's expiry.
  next_poll_at timestamptz NOT NULL DEFAULT now(),
  claim_id uuid,

  -- The record. Each write increments revision.
  revision integer NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'ok', 'error')),
  failure_count integer NOT NULL DEFAULT 0,
  polled_at timestamptz,
  fetched_at timestamptz,
  changed_at timestamptz,

  -- JSON as text: jsonb reorders keys and rejects \u0000, which a source may send.
  payload text,
  payload_hash text,
  state text,
  state_hash text
);

-- Down Migration
DROP TABLE datasets;
