-- Up Migration

-- Timestamps have millisecond precision so that a pagination cursor round-trips through a JS Date.

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL once the account is deleted.
  email text UNIQUE,
  wants_summary_email boolean NOT NULL DEFAULT true,
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  -- NULL once the code is used.
  code_hash bytea,
  expires_at timestamptz(3),
  failure_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz(3)
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- The layout that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  created_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3)
);

CREATE TABLE parks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  name text NOT NULL,
  postcode text NOT NULL,
  enabled_modules text[] NOT NULL,
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3)
);
CREATE INDEX ON parks (org_id);

CREATE TABLE members (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  user_id uuid NOT NULL REFERENCES users,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('admin', 'manager', 'staff')),
  park_ids uuid[] NOT NULL DEFAULT '{}',
  status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
  -- True from an invitation until the member dismisses the welcome card.
  is_welcome_pending boolean NOT NULL DEFAULT false,
  -- When the latest invitation e-mail was sent. NULL for the organisation's creator.
  invited_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  UNIQUE (org_id, user_id)
);
CREATE UNIQUE INDEX members_one_active_per_user ON members (user_id) WHERE status = 'active';
CREATE INDEX ON members (user_id) WHERE status = 'invited';
