-- Up Migration

CREATE TABLE support_tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ticket_number bigint GENERATED ALWAYS AS IDENTITY (START WITH 1001),
  -- NULL if the user had no organisation at the time.
  org_id uuid REFERENCES organisations,
  user_id uuid NOT NULL REFERENCES users,
  subject text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
  -- {model, operatingSystem, appVersion, buildNumber}
  device jsonb,
  client_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  last_message_at timestamptz(3) NOT NULL,
  UNIQUE (user_id, client_id)
);

CREATE TABLE support_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  ticket_id uuid NOT NULL REFERENCES support_tickets,
  author text NOT NULL CHECK (author IN ('user', 'support')),
  body text NOT NULL,
  client_id uuid NOT NULL,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (ticket_id, client_id)
);

-- Each e-mail to the support mailbox holds one link, which gives access to one ticket.
CREATE TABLE support_links (
  token_hash bytea PRIMARY KEY,
  ticket_id uuid NOT NULL REFERENCES support_tickets,
  expires_at timestamptz(3) NOT NULL
);

-- Serves both the reminder and the overdue query, which run every minute across all parks.
CREATE INDEX tasks_awaiting_alert ON tasks (due_at)
  WHERE status = 'open' AND NOT is_overdue_alert_sent;
