-- Up Migration

-- A trigram index cannot narrow by "%7%", but it can by "% 7%". So a short search word matches the
-- start of a token, which is a run of letters or digits, and stored text has a space before each.

-- Lower case with plain spaces and hyphens, and no accents or quotation marks. The letters in
-- `translate` have no decomposition.
CREATE FUNCTION normalize_search_text(source text) RETURNS text
  LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  source := translate(lower(normalize(source, NFD)), E'łŁøØđĐ–\t\r\n\u00a0', 'lloodd-    ');
  RETURN regexp_replace(source, '[\u0300-\u036f''‘’"“”]', '', 'g');
END $$;

-- "(b-07)" and "(b07)" become "( b 07)".
CREATE FUNCTION split_search_tokens(source text) RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  RETURN regexp_replace(source, '-?([a-z]+|[0-9]+)', ' \1', 'g');
END $$;

-- Removes hyphens, then appends the tokens of each word that has one after its first character, and
-- each zero-padded number without its zeros: "Pitch B-07" becomes " pitch b07  b 07 7". Two spaces
-- separate the tokens of different words, so that no pattern spans them.
CREATE OR REPLACE FUNCTION to_search_text(source text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN (
    SELECT ' ' || replace(normalized, '-', '') || ' ' || array_to_string(ARRAY(
      SELECT regexp_replace(split_search_tokens(word[1]), ' 0+([0-9]+)', '\& \1', 'g')
      FROM regexp_matches(normalized, '\S*(?:[^a-z ][a-z]|[^1-9 ][0-9])\S*', 'g') AS word), ' ')
    FROM normalize_search_text(source) AS normalized);

ALTER TABLE check_template_versions DROP search_title;
DROP INDEX assets_search;

-- Assigning a column recomputes the generated columns that depend on it.
UPDATE assets SET name = name;
UPDATE parks SET name = name;
UPDATE members SET display_name = display_name;
UPDATE users SET email = email;
UPDATE training_records SET course = course;
UPDATE risk_assessment_versions SET title = title;
UPDATE maintenance_jobs SET asset_id = asset_id, title = title;
UPDATE documents SET asset_id = asset_id, title = title;
UPDATE incidents SET park_search_name = search_name, people = people
  FROM parks WHERE parks.id = park_id;

CREATE INDEX documents_current_by_expiry ON documents
  (coalesce(expires_on, 'infinity'), sort_title, id)
  WHERE deleted_at IS NULL AND superseded_by IS NULL AND holder_member_id IS NULL;
