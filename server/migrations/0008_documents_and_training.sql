-- Up Migration

-- A record is in date through the end of `expires_on`, and always if it has none.
CREATE FUNCTION get_expiry_status(expires_on date, today date) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN CASE
    WHEN expires_on < today THEN 'expired'
    WHEN expires_on <= today + 30 THEN 'expiring'
    ELSE 'valid'
  END;

-- Removes accents, quotation marks and hyphens. The letters in `translate` have no decomposition.
-- ASCII text skips the two slowest steps.
CREATE FUNCTION to_search_text(source text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN regexp_replace(
    CASE WHEN octet_length(source) = length(source) THEN source
      ELSE translate(normalize(source, NFD), 'łŁøØđĐ', 'lLoOdD') END,
    '[\u0300-\u036f''‘’"“”–-]', '', 'g');

-- Splits the "%…%" `pattern` into one lower-case LIKE pattern for each word.
CREATE FUNCTION to_search_patterns(pattern text) RETURNS text[] LANGUAGE sql IMMUTABLE
  RETURN string_to_array(lower(to_search_text(regexp_replace(pattern, '[\s–-]+', '% %', 'g'))), ' ');

-- True if `source` holds every word of the "%…%" `pattern`, in any order and letter case.
-- Without `coalesce` the planner expects no match, and tests every row before it takes a page.
CREATE FUNCTION matches_search(source text, pattern text) RETURNS boolean LANGUAGE sql IMMUTABLE
  RETURN coalesce(lower(to_search_text(source)) LIKE ALL (to_search_patterns(pattern)), false);

CREATE TABLE documents (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  park_id uuid NOT NULL REFERENCES parks,
  module_key text NOT NULL,
  asset_id uuid REFERENCES assets,
  title text NOT NULL,
  sort_title text COLLATE "C" GENERATED ALWAYS AS (to_natural_sort_key(title)) STORED,
  category text NOT NULL
    CHECK (category IN ('risk_assessment', 'certificate', 'coshh_data_sheet', 'policy', 'other')),
  file_id uuid NOT NULL REFERENCES files,
  issued_on date NOT NULL,
  expires_on date CHECK (expires_on >= issued_on),
  -- Set for a training certificate, which only its holder, their managers and admins can see.
  holder_member_id uuid REFERENCES members,
  -- Shared by a document and its renewals.
  series_id uuid NOT NULL DEFAULT gen_random_uuid(),
  version integer NOT NULL DEFAULT 1,
  superseded_by uuid REFERENCES documents,
  uploaded_by uuid NOT NULL REFERENCES users,
  uploaded_by_name text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3)
);
CREATE INDEX documents_current ON documents (park_id, expires_on) INCLUDE (module_key)
  WHERE deleted_at IS NULL AND superseded_by IS NULL AND holder_member_id IS NULL;
CREATE INDEX documents_current_by_module ON documents
  (park_id, module_key, coalesce(expires_on, 'infinity'), sort_title, id)
  WHERE deleted_at IS NULL AND superseded_by IS NULL AND holder_member_id IS NULL;
CREATE INDEX ON documents (asset_id) WHERE asset_id IS NOT NULL;
CREATE INDEX ON documents (series_id);
CREATE INDEX ON documents (file_id);

-- The documents that appear in a park's lists, counts and reminders.
CREATE VIEW current_documents AS
  SELECT * FROM documents
  WHERE deleted_at IS NULL AND superseded_by IS NULL AND holder_member_id IS NULL;

CREATE TABLE training_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  member_id uuid NOT NULL REFERENCES members,
  course text NOT NULL,
  -- Equal for "First aid at work" and "First-Aid at Work".
  course_key text
    GENERATED ALWAYS AS (regexp_replace(lower(course), '[\s.,:()''’–-]', '', 'g')) STORED,
  completed_on date NOT NULL,
  expires_on date CHECK (expires_on >= completed_on),
  document_id uuid REFERENCES documents,
  -- True while the member has a later record of the same course.
  is_superseded boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3)
);
CREATE INDEX ON training_records (member_id);
CREATE INDEX training_records_by_expiry ON training_records
  (is_superseded, coalesce(expires_on, 'infinity')) WHERE deleted_at IS NULL;

-- The records that appear in counts and reminders.
CREATE VIEW current_training_records AS
  SELECT * FROM training_records WHERE deleted_at IS NULL AND NOT is_superseded;
