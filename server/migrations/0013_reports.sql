-- Up Migration

-- A report lists a deleted record in the period in which its check was due.
CREATE INDEX check_records_deleted ON check_records (park_id, due_at) WHERE deleted_at IS NOT NULL;

-- An incident's PDF also lists its deleted comments, which the thread's partial index omits.
CREATE INDEX comments_by_parent ON comments (parent_id);

-- A report also lists replaced certificates.
CREATE INDEX documents_by_park ON documents (park_id) WHERE deleted_at IS NULL;
