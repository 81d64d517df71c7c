import {createRecordTable} from './createRecordTable';

const settings = createRecordTable(
  'settings',
  `display_name text NOT NULL,
   emergency_contact text,
   units text NOT NULL,
   currency text NOT NULL,
   notifications_enabled boolean NOT NULL`,
);

export default `
  CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    push_token text,
    created_at timestamptz NOT NULL,
    change_sequence bigint NOT NULL DEFAULT 0
  );

  CREATE TABLE deleted_accounts (user_hash text PRIMARY KEY);
  CREATE TABLE pending_erasures (owner_id uuid PRIMARY KEY);

  CREATE TABLE sign_in_codes (
    email_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    generation integer NOT NULL,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (user_id);

  CREATE UNLOGGED TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );

  CREATE TABLE record_changes (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    sequence bigint NOT NULL,
    outcome text NOT NULL,
    clamped_stamps text[] NOT NULL DEFAULT '{}'
  );
  CREATE INDEX ON record_changes (owner_id, sequence);

  CREATE TABLE media (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    size_bytes integer NOT NULL,
    created_at timestamptz NOT NULL,
    unreferenced_since timestamptz
  );
  CREATE INDEX ON media (owner_id);

  ${settings}
`;
