-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- The notification is visible only while its user can access this park.
  park_id uuid REFERENCES parks,
  kind text NOT NULL,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  module_key text,
  title text NOT NULL,
  body text NOT NULL,
  -- The due time that a task reminder or an overdue alert covers.
  due_at timestamptz(3),
  -- Identifies the event, so that a repeated request or background job notifies once.
  deduplication_key text NOT NULL,
  read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, deduplication_key)
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread ON notifications (user_id, park_id) WHERE NOT read;

-- The park dates whose summary e-mails have been queued.
CREATE TABLE summary_runs (
  run_on date PRIMARY KEY
);

-- The active members who can access each undeleted park. An admin can without being assigned.
CREATE VIEW park_recipients AS
  SELECT parks.id AS park_id, members.id AS member_id, user_id, role,
    parks.id = ANY (park_ids) AS is_assigned
  FROM parks
  JOIN members ON members.org_id = parks.org_id AND members.status = 'active'
  WHERE parks.deleted_at IS NULL AND (role = 'admin' OR parks.id = ANY (park_ids));

-- The managers and admins assigned to each park, or every admin if there are none.
CREATE VIEW park_managers AS
  SELECT park_id, user_id
  FROM (
    SELECT park_id, user_id, rank() OVER (PARTITION BY park_id ORDER BY is_assigned DESC)
    FROM park_recipients
    WHERE role <> 'staff'
  ) AS candidates
  WHERE rank = 1;
