DROP TABLE ballot_key, turnout_shards, ballots, pending_ballots, participations, voter_keys, voter_roll;
DROP FUNCTION refuse_ballots_after_count, refuse_change;
