CREATE TABLE allowed_domains (
    domain text PRIMARY KEY CHECK (domain = lower(domain))
);

CREATE TABLE profile_options (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind text NOT NULL CHECK (kind IN ('classYear', 'department', 'residenceHall')),
    value text NOT NULL CHECK (value <> ''),
    is_archived boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX profile_options_value_key ON profile_options (kind, lower(value));

-- The values that an option had before a rename. A roster or an editor can still send them.
CREATE TABLE former_option_values (
    kind text NOT NULL,
    lowercase_value text NOT NULL,
    option_id uuid NOT NULL REFERENCES profile_options ON DELETE CASCADE,
    PRIMARY KEY (kind, lowercase_value)
);

-- A row precedes the first sign-in (email_verified_at is null) for a student on the roster and for
-- an administrator named on the command line. A deleted user keeps only the id.
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text UNIQUE CHECK (email = lower(email)),
    display_name text,
    student_id text CHECK (student_id ~ '^[A-Za-z0-9]{5,12}$'),
    class_year integer,
    department text,
    residence_hall text,
    role text NOT NULL DEFAULT 'student' CHECK (role IN ('student', 'officer', 'admin')),
    -- The profile fields that the roster supplies. Empty when the roster does not list the user.
    roster_fields text[] NOT NULL DEFAULT '{}',
    is_listed boolean NOT NULL GENERATED ALWAYS AS (roster_fields <> '{}') STORED,
    muted_kinds text[] NOT NULL DEFAULT '{}',
    email_verified_at timestamptz,
    profile_completed_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz,
    CHECK ((deleted_at IS NULL) = (email IS NOT NULL))
);
CREATE UNIQUE INDEX users_student_id_key ON users (upper(student_id));
CREATE INDEX users_role_index ON users (role) WHERE role <> 'student';

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- Holds one row once a roster has been imported. The roster's students are rows of users.
CREATE TABLE roster (
    id boolean PRIMARY KEY DEFAULT true CHECK (id),
    fields text[] NOT NULL,
    imported_at timestamptz NOT NULL DEFAULT now()
);
