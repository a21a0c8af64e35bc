-- The tally of the ballots shuffled so far in an election with live results. revision is new for
-- each batch.
CREATE TABLE live_results (
    election_id uuid PRIMARY KEY REFERENCES elections,
    revision uuid NOT NULL,
    ballot_count integer NOT NULL,
    questions jsonb NOT NULL
);

CREATE TABLE final_results (
    election_id uuid PRIMARY KEY REFERENCES elections,
    ballot_count integer NOT NULL,
    questions jsonb NOT NULL,
    -- Null unless a question is counted by STV.
    lot_seed text,
    turnout_breakdown jsonb NOT NULL,
    -- Exports are stored, so that no later version changes the bytes behind a certified digest.
    csv text NOT NULL
);

CREATE TABLE ballot_exports (
    question_id uuid PRIMARY KEY REFERENCES questions,
    blt text NOT NULL
);

CREATE TABLE certifications (
    election_id uuid PRIMARY KEY REFERENCES final_results,
    certified_by uuid NOT NULL REFERENCES users,
    certified_at timestamptz NOT NULL DEFAULT now(),
    participation_count integer NOT NULL,
    ballot_count integer NOT NULL,
    digest text NOT NULL CHECK (length(digest) = 64)
);

CREATE TRIGGER final_results_are_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON final_results
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
CREATE TRIGGER ballot_exports_are_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON ballot_exports
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
CREATE TRIGGER certifications_are_immutable BEFORE UPDATE OR DELETE OR TRUNCATE ON certifications
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
