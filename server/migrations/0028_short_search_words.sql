-- Up Migration

-- Puts a space before every word and number, so that the pattern "% 7%" matches the start of one.
-- A trigram index can narrow by that pattern, but not by "%7%".
CREATE OR REPLACE FUNCTION to_search_text(source text) RETURNS text
  LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  -- Removes accents and quotation marks. The letters in `translate` have no decomposition.
  source := translate(normalize(source, NFD), 'łŁøØđĐ–', 'lLoOdD-');
  source := regexp_replace(source, '[\u0300-\u036f''‘’"“”]', '', 'g');
  -- "Hook-up" becomes "Hookup up", which both "hookup" and "hook up" match.
  source := regexp_replace(source, '([A-Za-z])-([A-Za-z]+)', '\1\2 \2', 'g');
  -- "(B-07)" and "(B07)" become "( B 7)".
  source := regexp_replace(source, '(^|[^A-Za-z ])([A-Za-z])', '\1 \2', 'g');
  RETURN regexp_replace(source, '[ -]?0*([0-9]+)', ' \1', 'g');
END $$;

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
