-- Up Migration

-- Who has an audit event, and at which park. A row can repeat: a unique key would make one
-- transaction wait for another.
CREATE TABLE audit_actors AS SELECT DISTINCT org_id, park_id, actor_id FROM audit_events;
CREATE INDEX ON audit_actors (org_id, actor_id, park_id);

CREATE FUNCTION add_audit_actors() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO audit_actors
  SELECT DISTINCT org_id, park_id, actor_id FROM new_events AS event
  WHERE NOT EXISTS (
    SELECT FROM audit_actors
    WHERE org_id = event.org_id AND actor_id = event.actor_id
      AND park_id IS NOT DISTINCT FROM event.park_id);
  RETURN NULL;
END $$;

CREATE TRIGGER audit_events_add_actors AFTER INSERT ON audit_events
  REFERENCING NEW TABLE AS new_events
  FOR EACH STATEMENT EXECUTE FUNCTION add_audit_actors();
