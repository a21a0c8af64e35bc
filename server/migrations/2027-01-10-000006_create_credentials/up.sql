-- The current code and the rate limits of one address.
CREATE TABLE email_codes (
    email text NOT NULL,
    purpose text NOT NULL CHECK (purpose IN ('signIn', 'confirmation')),
    code_hash bytea,
    code_expires_at timestamptz,
    -- The newest code, from its request until its mail is known to be sent.
    pending_code_hash bytea,
    pending_code_expires_at timestamptz,
    code_failure_count integer NOT NULL DEFAULT 0,
    -- Null when the last mail could not be sent.
    requested_at timestamptz,
    -- Wrong attempts across codes.
    failure_count integer NOT NULL DEFAULT 0,
    failed_at timestamptz,
    PRIMARY KEY (email, purpose)
);

CREATE TABLE passkeys (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    credential_id bytea NOT NULL UNIQUE,
    credential jsonb NOT NULL,
    name text NOT NULL CHECK (name <> ''),
    created_at timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz
);
CREATE INDEX passkeys_user_id_index ON passkeys (user_id);

-- The server's state of a WebAuthn ceremony. user_id is null for a sign-in.
CREATE TABLE passkey_challenges (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid REFERENCES users,
    ceremony jsonb NOT NULL,
    expires_at timestamptz NOT NULL
);
