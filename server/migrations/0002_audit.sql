-- Up Migration

CREATE TABLE audit_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders events that share a timestamp.
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  org_id uuid NOT NULL REFERENCES organisations,
  park_id uuid REFERENCES parks,
  actor_id uuid NOT NULL REFERENCES users,
  actor_name text NOT NULL,
  action text NOT NULL,
  entity_type text NOT NULL,
  entity_id uuid NOT NULL,
  entity_label text NOT NULL,
  detail text,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON audit_events (org_id, created_at, sequence_number) WHERE park_id IS NULL;
CREATE INDEX ON audit_events (park_id, created_at, sequence_number) INCLUDE (id);
CREATE INDEX ON audit_events (park_id, actor_id, created_at, sequence_number) INCLUDE (id);

CREATE FUNCTION reject_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_events is append-only';
END $$;

CREATE TRIGGER audit_events_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_change();
