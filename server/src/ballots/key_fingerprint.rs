//! Stops a process from working with another `BALLOT_KEY` than the stored data needs.

use anyhow::ensure;
use diesel::dsl::exists;
use diesel::prelude::*;

use crate::db::locks::{Lock, lock_exclusive};
use crate::elections::model::ElectionStatus;
use crate::keys::BallotKeys;
use crate::schema::{ballot_key, elections, pending_ballots};

/// Stores the fingerprint of `BALLOT_KEY`, unless stored data still depends on another key.
pub fn register_ballot_key(connection: &mut PgConnection, keys: &BallotKeys) -> anyhow::Result<()> {
    let fingerprint = ballot_key::fingerprint.eq(keys.fingerprint.as_slice());
    connection.transaction(|connection| {
        require_current_ballot_key(connection, keys)?;
        diesel::insert_into(ballot_key::table)
            .values(fingerprint)
            .on_conflict(ballot_key::id)
            .do_update()
            .set(fingerprint)
            .execute(connection)?;
        Ok(())
    })
}

/// Call it first in a transaction. No election opens until that ends.
pub fn require_current_ballot_key(
    connection: &mut PgConnection,
    keys: &BallotKeys,
) -> anyhow::Result<()> {
    lock_exclusive(connection, Lock::VoterRolls)?;
    let has_other_key =
        exists(ballot_key::table.filter(ballot_key::fingerprint.ne(keys.fingerprint.as_slice())));
    let has_open_election =
        exists(elections::table.filter(elections::status.eq(ElectionStatus::Open)));
    let has_pending_ballot = exists(pending_ballots::table.select(pending_ballots::id));
    let is_other_key_in_use: bool =
        diesel::select(has_other_key.and(has_open_election.or(has_pending_ballot)))
            .get_result(connection)?;
    ensure!(
        !is_other_key_in_use,
        "BALLOT_KEY differs from the key of an election that is open or has pending ballots; \
         use that key until the election is closed and counted"
    );
    Ok(())
}
