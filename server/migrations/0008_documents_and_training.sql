-- Up Migration

CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  park_id uuid NOT NULL REFERENCES parks,
  module_key text NOT NULL,
  asset_id uuid REFERENCES assets,
  title text NOT NULL,
  category text NOT NULL
    CHECK (category IN ('risk_assessment', 'certificate', 'coshh_data_sheet', 'policy', 'other')),
  file_id uuid NOT NULL REFERENCES files,
  issued_on date NOT NULL,
  expires_on date CHECK (expires_on >= issued_on),
  -- Set for a training certificate, which only its holder, their managers and admins can see.
  holder_member_id uuid REFERENCES members,
  superseded_by uuid REFERENCES documents,
  uploaded_by uuid NOT NULL REFERENCES users,
  uploaded_by_name text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3)
);
CREATE INDEX documents_current ON documents (park_id, expires_on)
  WHERE deleted_at IS NULL AND superseded_by IS NULL AND holder_member_id IS NULL;

-- The documents that appear in a park's lists, counts and reminders.
CREATE VIEW current_documents AS
  SELECT * FROM documents
  WHERE deleted_at IS NULL AND superseded_by IS NULL AND holder_member_id IS NULL;

CREATE TABLE training_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL REFERENCES members,
  course text NOT NULL,
  completed_on date NOT NULL,
  expires_on date CHECK (expires_on >= completed_on),
  document_id uuid REFERENCES documents,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3)
);
CREATE INDEX ON training_records (member_id);
