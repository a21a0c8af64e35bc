//! Opening and closing. Both run under the locks of [`lock_for_transition`].

use diesel::prelude::*;
use uuid::Uuid;

use super::model::{ElectionRecord, ElectionStatus, load_election};
use super::roll::{erase_voter_keys, write_voter_roll};
use super::turnout::merge_turnout_shards;
use crate::audit::{AuditAction, NewAuditEvent};
use crate::db::locks::{Lock, lock_exclusive};
use crate::error::ApiResult;
use crate::notifications::send_opening_alert;
use crate::schema::elections;
use crate::state::AppState;

pub fn is_transition_due(election: &ElectionRecord) -> bool {
    match election.status {
        ElectionStatus::Scheduled => election.starts_at <= election.loaded_at,
        ElectionStatus::Open => election.ends_at <= election.loaded_at,
        _ => false,
    }
}

/// Waits for profile saves and ballots in flight. A status read afterwards stays true until commit.
pub fn lock_for_transition(connection: &mut PgConnection, id: Uuid) -> QueryResult<()> {
    lock_exclusive(connection, Lock::VoterRolls)?;
    lock_exclusive(connection, Lock::Election(id))
}

/// Runs a transaction for each transition. After downtime, an election can be due for both.
pub fn apply_due_transitions(
    connection: &mut PgConnection,
    state: &AppState,
    id: Uuid,
) -> ApiResult<()> {
    while is_transition_due(&load_election(connection, id)?) {
        connection.transaction(|connection| {
            lock_for_transition(connection, id)?;
            let election = load_election(connection, id)?;
            match election.status {
                _ if !is_transition_due(&election) => Ok(()),
                ElectionStatus::Scheduled => open(connection, state, &election, None),
                _ => close(connection, &election, None),
            }
        })?;
    }
    Ok(())
}

pub fn open(
    connection: &mut PgConnection,
    state: &AppState,
    election: &ElectionRecord,
    actor_id: Option<Uuid>,
) -> ApiResult<()> {
    let eligible_count = write_voter_roll(connection, election.id)?;
    let opened_election = diesel::update(elections::table.find(election.id))
        .set((
            elections::status.eq(ElectionStatus::Open),
            elections::starts_at.eq(election.starts_at.min(election.loaded_at)),
            elections::opened_at.eq(election.loaded_at),
            elections::updated_at.eq(election.loaded_at),
            elections::eligible_count.eq(eligible_count),
        ))
        .returning(ElectionRecord::as_returning())
        .get_result(connection)?;
    NewAuditEvent::new(AuditAction::ElectionOpened, actor_id)
        .with_election(election.id)
        .insert(connection)?;
    send_opening_alert(connection, state, &opened_election)?;
    tracing::info!(election_id = %election.id, eligible_count, "election opened");
    Ok(())
}

/// Ends voting. The ballots are shuffled and counted in a later transaction, so that voters are not
/// kept waiting for the election's lock.
pub fn close(
    connection: &mut PgConnection,
    election: &ElectionRecord,
    actor_id: Option<Uuid>,
) -> ApiResult<()> {
    diesel::update(elections::table.find(election.id))
        .set((
            elections::status.eq(ElectionStatus::Closed),
            elections::ends_at.eq(election.ends_at.min(election.loaded_at)),
            elections::updated_at.eq(election.loaded_at),
            elections::order_salt.eq(None::<Uuid>),
        ))
        .execute(connection)?;
    erase_voter_keys(connection, election.id)?;
    merge_turnout_shards(connection, election.id)?;
    NewAuditEvent::new(AuditAction::ElectionClosed, actor_id)
        .with_election(election.id)
        .insert(connection)?;
    tracing::info!(election_id = %election.id, "election closed");
    Ok(())
}
