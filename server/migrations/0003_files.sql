-- Up Migration

CREATE TABLE files (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  park_id uuid NOT NULL REFERENCES parks,
  uploaded_by uuid NOT NULL REFERENCES users,
  client_id uuid NOT NULL,
  mime_type text NOT NULL,
  byte_count integer NOT NULL,
  -- The record that holds the file. Both are NULL until it is attached.
  owner_type text CHECK (owner_type IN ('asset', 'check_record', 'incident', 'job', 'document')),
  owner_id uuid,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (uploaded_by, client_id)
);
CREATE INDEX files_unattached ON files (created_at) WHERE owner_id IS NULL;
