//! Moves pending ballots into `ballots`, in batches and in random order.

use diesel::dsl::now;
use diesel::prelude::*;
use rand::seq::{IndexedRandom, SliceRandom};
use uuid::Uuid;

use super::pending::decrypt_ballot;
use crate::db::locks::{Lock, lock_exclusive};
use crate::elections::content::ElectionContent;
use crate::elections::model::{ElectionStatus, load_election};
use crate::error::ApiResult;
use crate::live::{Channel, notify_instances};
use crate::notifications::send_results_alert;
use crate::results::{record_final_result, record_live_tally};
use crate::schema::{ballots, elections, pending_ballots};
use crate::state::AppState;

/// A live election waits for this many pending ballots. SQL shows whose ballots a batch held, and a
/// small batch is often unanimous.
pub const LIVE_BATCH_THRESHOLD: usize = 30;
/// A live batch leaves this many ballots pending, so that the last batch is no smaller.
const LIVE_RETAINED_COUNT: usize = 10;

#[derive(Insertable)]
#[diesel(table_name = ballots, treat_none_as_default_value = false)]
struct NewBallot<'a> {
    id: Uuid,
    election_id: Uuid,
    choices: &'a [Uuid],
}

/// Shuffles one batch of a `live` election, if enough ballots are pending. Call it in a transaction.
pub fn shuffle_live_batch(
    connection: &mut PgConnection,
    state: &AppState,
    id: Uuid,
) -> ApiResult<()> {
    lock_exclusive(connection, Lock::Shuffle(id))?;
    let election = load_election(connection, id)?;
    let pending_ids: Vec<i64> = pending_ballots::table
        .filter(pending_ballots::election_id.eq(id))
        .select(pending_ballots::id)
        .load(connection)?;
    if election.status != ElectionStatus::Open || pending_ids.len() < LIVE_BATCH_THRESHOLD {
        return Ok(());
    }
    let content = state.content_cache.load(connection, id, election.version)?;
    let retained_ids: Vec<i64> = pending_ids
        .sample(&mut rand::rng(), LIVE_RETAINED_COUNT)
        .copied()
        .collect();
    let batch = shuffle_pending_ballots(connection, state, id, &content, &retained_ids)?;
    record_live_tally(connection, state, &election, &batch)?;
    notify_instances(connection, Channel::RoomChanged, id)?;
    Ok(())
}

/// Shuffles the last ballots of a closed election and stores its result. Call it in a transaction.
pub fn count_closed_election(
    connection: &mut PgConnection,
    state: &AppState,
    id: Uuid,
) -> ApiResult<()> {
    lock_exclusive(connection, Lock::Shuffle(id))?;
    let election = load_election(connection, id)?;
    if election.status != ElectionStatus::Closed || election.counted_at.is_some() {
        return Ok(());
    }
    let content = state.content_cache.load(connection, id, election.version)?;
    shuffle_pending_ballots(connection, state, id, &content, &[])?;
    record_final_result(connection, state, &election)?;
    diesel::update(elections::table.find(id))
        .set(elections::counted_at.eq(now))
        .execute(connection)?;
    send_results_alert(connection, state, &election)?;
    notify_instances(connection, Channel::RoomChanged, id)?;
    tracing::info!(election_id = %id, "election counted");
    Ok(())
}

/// Moves every pending ballot but `retained_ids`, and returns the choices of the moved ballots.
fn shuffle_pending_ballots(
    connection: &mut PgConnection,
    state: &AppState,
    election_id: Uuid,
    content: &ElectionContent,
    retained_ids: &[i64],
) -> ApiResult<Vec<Vec<Uuid>>> {
    let mut ciphertexts: Vec<Vec<u8>> = diesel::delete(pending_ballots::table)
        .filter(pending_ballots::election_id.eq(election_id))
        .filter(pending_ballots::id.ne_all(retained_ids))
        .returning(pending_ballots::ciphertext)
        .get_results(connection)?;
    ciphertexts.shuffle(&mut rand::rng());

    let batch = ciphertexts
        .into_iter()
        .map(|ciphertext| decrypt_ballot(&state.ballot_keys, election_id, content, &ciphertext))
        .collect::<ApiResult<Vec<_>>>()?;
    let rows: Vec<_> = batch
        .iter()
        .map(|choices| NewBallot {
            id: Uuid::new_v4(),
            election_id,
            choices,
        })
        .collect();
    diesel::copy_from(ballots::table)
        .from_insertable(rows)
        .execute(connection)?;
    Ok(batch)
}
