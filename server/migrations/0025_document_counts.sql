-- Up Migration

-- A rollup of current_documents for each park and organisation. As in task_counts, writes append
-- rows, a background job merges the rows of each key, and readers always sum.
CREATE TABLE document_counts (
  scope_id uuid NOT NULL,
  module_key text NOT NULL,
  category text NOT NULL,
  -- A document is counted under its expiry date, if it has one, and also under '-infinity'.
  expires_on date NOT NULL,
  document_count integer NOT NULL,
  is_merged boolean NOT NULL DEFAULT false
);
CREATE INDEX document_counts_by_key ON document_counts (scope_id, expires_on, module_key, category)
  INCLUDE (document_count);
CREATE INDEX document_counts_unmerged ON document_counts (scope_id) WHERE NOT is_merged;

CREATE FUNCTION add_document_count(document documents, delta int) RETURNS void LANGUAGE sql AS $$
  INSERT INTO document_counts (scope_id, module_key, category, expires_on, document_count)
  SELECT unnest(ARRAY[id, org_id]), document.module_key, document.category, counted_date, delta
  FROM parks, unnest(array_remove(ARRAY['-infinity', document.expires_on], NULL)) AS counted_date
  WHERE id = document.park_id AND document.deleted_at IS NULL AND document.superseded_by IS NULL
    AND document.holder_member_id IS NULL
$$;

SELECT count(add_document_count(documents, 1)) FROM documents;

CREATE FUNCTION update_document_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- OLD is NULL for an insert and NEW for a delete, and a NULL document adds no rows.
  PERFORM add_document_count(OLD, -1), add_document_count(NEW, 1);
  RETURN NULL;
END $$;

CREATE TRIGGER documents_count
  AFTER INSERT OR DELETE OR UPDATE OF
    park_id, module_key, category, expires_on, deleted_at, superseded_by, holder_member_id
  ON documents FOR EACH ROW EXECUTE FUNCTION update_document_counts();
