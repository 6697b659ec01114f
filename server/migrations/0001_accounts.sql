CREATE TYPE country AS ENUM ('UK', 'CA', 'US');
CREATE TYPE premium_tier AS ENUM ('free', 'monthly', 'yearly', 'lifetime');

CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    country country NOT NULL DEFAULT 'UK',
    premium_tier premium_tier NOT NULL DEFAULT 'free',
    premium_until date,
    revision bigint NOT NULL DEFAULT 0,
    wrapped_key bytea NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((premium_tier IN ('monthly', 'yearly')) = (premium_until IS NOT NULL))
);
COMMENT ON COLUMN accounts.premium_until IS 'Last day (UTC) of a monthly or yearly plan.';
COMMENT ON COLUMN accounts.revision IS 'Incremented first by every record transaction. The row lock serializes writes.';
COMMENT ON COLUMN accounts.wrapped_key IS 'The account''s data key, encrypted with ENCRYPTION_KEY.';

CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    sent_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    account_id uuid REFERENCES accounts ON DELETE SET NULL,
    secret_hash text NOT NULL,
    last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (account_id);
COMMENT ON COLUMN sessions.account_id IS 'Null once the account is deleted, so that its devices learn to erase their data.';

CREATE TABLE rate_limits (
    name text NOT NULL,
    subject text NOT NULL,
    hit_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (name, subject)
);

CREATE TABLE purchases (
    transaction_id text PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON purchases (account_id);
