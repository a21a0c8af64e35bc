-- One row per event. The unique alert_key makes each alert go out once, whichever instance sends
-- it. id is a UUIDv7, so it orders alerts by time.
CREATE TABLE alerts (
    id uuid PRIMARY KEY,
    alert_key text NOT NULL UNIQUE,
    kind text NOT NULL CHECK (kind IN ('newElection', 'deadline', 'update', 'results')),
    election_id uuid NOT NULL REFERENCES elections ON DELETE CASCADE,
    title text NOT NULL,
    body text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX alerts_created_at_index ON alerts (created_at);

-- One row per recipient. There are no foreign keys, because their checks would take longer than the
-- insert of a whole campus. Users are never removed, and every read joins alerts.
CREATE TABLE notifications (
    user_id uuid NOT NULL,
    alert_id uuid NOT NULL,
    read_at timestamptz,
    PRIMARY KEY (user_id, alert_id)
);

CREATE TABLE device_tokens (
    token text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    platform text NOT NULL,
    updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX device_tokens_user_id_index ON device_tokens (user_id);

-- Arguments: a channel of live::Channel, and the column whose value is the payload.
CREATE FUNCTION notify_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify(TG_ARGV[0], to_jsonb(coalesce(NEW, OLD)) ->> TG_ARGV[1]);
    RETURN NULL;
END
$$;

CREATE TRIGGER elections_notify_status AFTER UPDATE OF status ON elections
    FOR EACH ROW WHEN (OLD.status <> NEW.status)
    EXECUTE FUNCTION notify_change('status_changed', 'id');
CREATE TRIGGER election_updates_notify_insert AFTER INSERT ON election_updates
    FOR EACH ROW EXECUTE FUNCTION notify_change('room_changed', 'election_id');
CREATE TRIGGER sessions_notify_delete AFTER DELETE ON sessions
    FOR EACH ROW WHEN (OLD.expires_at > now())
    EXECUTE FUNCTION notify_change('session_revoked', 'id');
