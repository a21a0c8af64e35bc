//! Brings an election up to date before a request reads it, so that a late job never shows.

use diesel::prelude::*;
use diesel::sql_types;
use tokio::sync::Mutex;
use uuid::Uuid;

use super::model::{ElectionRecord, ElectionStatus, load_election};
use super::transitions::{apply_due_transitions, is_transition_due};
use crate::ballots::shuffle::count_closed_election;
use crate::db::Statement;
use crate::error::ApiResult;
use crate::state::{AppState, SharedState};

/// The ids of the elections that are due to close or open.
pub(super) const DUE_ELECTIONS_SQL: &str = "
    SELECT id FROM elections WHERE status = 'open' AND ends_at <= now()
    UNION ALL
    SELECT id FROM elections WHERE status = 'scheduled' AND starts_at <= now()";

/// A large election takes seconds to open or count. Requests wait for it at these mutexes, because
/// waiting for its advisory lock would hold every pooled connection.
#[derive(Default)]
pub struct TransitionMutexes {
    pub(super) status: Mutex<()>,
    count: Mutex<()>,
}

#[derive(QueryableByName)]
pub struct ElectionId {
    #[diesel(sql_type = sql_types::Uuid)]
    pub id: Uuid,
}

/// Runs `operation` outside a transaction, after opening or closing the election if that is due.
pub async fn run_with_election<T, F>(state: &SharedState, id: Uuid, operation: F) -> ApiResult<T>
where
    T: Send + 'static,
    F: FnOnce(&mut PgConnection, &AppState, ElectionRecord) -> ApiResult<T>
        + Clone
        + Send
        + 'static,
{
    loop {
        let operation = operation.clone();
        let output = state.run_query(move |connection, state| {
            let election = load_election(connection, id)?;
            if is_transition_due(&election) {
                return Ok(None);
            }
            operation(connection, state, election).map(Some)
        });
        match output.await? {
            Some(output) => return Ok(output),
            None => run_transitions(state, id).await?,
        }
    }
}

/// Like [`run_with_election`], and a closed election has its final result.
pub async fn run_with_counted_election<T, F>(
    state: &SharedState,
    id: Uuid,
    operation: F,
) -> ApiResult<T>
where
    T: Send + 'static,
    F: FnOnce(&mut PgConnection, &AppState, ElectionRecord) -> ApiResult<T>
        + Clone
        + Send
        + 'static,
{
    loop {
        let operation = operation.clone();
        let output = run_with_election(state, id, move |connection, state, election| {
            if election.status == ElectionStatus::Closed && election.counted_at.is_none() {
                return Ok(None);
            }
            operation(connection, state, election).map(Some)
        });
        match output.await? {
            Some(output) => return Ok(output),
            None => run_final_count(state, id).await?,
        }
    }
}

/// Opens and closes every election for which that is due.
pub async fn run_due_transitions(state: &SharedState) -> ApiResult<()> {
    for id in find_due_elections(state).await? {
        run_transitions(state, id).await?;
    }
    Ok(())
}

pub(super) async fn find_due_elections(state: &SharedState) -> ApiResult<Vec<Uuid>> {
    state
        .run_query(|connection, _| Ok(load_due_election_ids(connection)?))
        .await
}

pub fn load_due_election_ids(connection: &mut PgConnection) -> QueryResult<Vec<Uuid>> {
    let rows: Vec<ElectionId> = Statement::new(DUE_ELECTIONS_SQL).load(connection)?;
    Ok(rows.into_iter().map(|row| row.id).collect())
}

pub async fn run_transitions(state: &SharedState, id: Uuid) -> ApiResult<()> {
    let _guard = state.transition_mutexes.status.lock().await;
    state
        .run_query(move |connection, state| apply_due_transitions(connection, state, id))
        .await
}

pub(super) async fn run_final_count(state: &SharedState, id: Uuid) -> ApiResult<()> {
    let _guard = state.transition_mutexes.count.lock().await;
    state
        .run_transaction(move |connection, state| count_closed_election(connection, state, id))
        .await
}
