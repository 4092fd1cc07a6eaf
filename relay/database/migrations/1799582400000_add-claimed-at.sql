-- Up Migration
-- A claimed_at in the future shows that next_poll_at was computed on a wrong clock.
ALTER TABLE datasets ADD COLUMN claimed_at timestamptz;

-- Down Migration
ALTER TABLE datasets DROP COLUMN claimed_at;
