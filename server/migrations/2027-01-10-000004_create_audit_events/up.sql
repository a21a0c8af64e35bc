-- Users appear by id only. actor_id is null for the scheduler and the command line. election_id has
-- no foreign key, because the events of a deleted draft remain.
CREATE TABLE audit_events (
    id uuid PRIMARY KEY,
    action text NOT NULL,
    actor_id uuid REFERENCES users,
    subject_id uuid REFERENCES users,
    election_id uuid,
    detail text,
    created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX audit_events_election_id_index ON audit_events (election_id, created_at, id);

CREATE TRIGGER audit_events_are_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_events
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
