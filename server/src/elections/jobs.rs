//! The scheduled work on elections. A failure in one election does not hold up the others.

use diesel::prelude::*;
use uuid::Uuid;

use super::current::{ElectionId, find_due_elections, run_final_count, run_transitions};
use crate::ballots::shuffle::{LIVE_BATCH_THRESHOLD, shuffle_live_batch};
use crate::db::Statement;
use crate::error::ApiResult;
use crate::state::SharedState;

/// Opens and closes what is due, counts closed elections, and shuffles the batches of live ones.
pub async fn advance_elections(state: &SharedState) -> ApiResult<()> {
    for id in find_due_elections(state).await? {
        log_failure("transition", id, run_transitions(state, id).await);
    }
    for id in find_elections(state, "status = 'closed' AND counted_at IS NULL".to_owned()).await? {
        log_failure("final count", id, run_final_count(state, id).await);
    }
    let has_full_batch = format!(
        "status = 'open' AND results_visibility = 'live' AND {LIVE_BATCH_THRESHOLD} = (
             SELECT count(*) FROM (
                 SELECT FROM pending_ballots WHERE election_id = e.id LIMIT {LIVE_BATCH_THRESHOLD}
             ) batch
         )"
    );
    for id in find_elections(state, has_full_batch).await? {
        let shuffle = state
            .run_transaction(move |connection, state| shuffle_live_batch(connection, state, id));
        log_failure("shuffle", id, shuffle.await);
    }
    Ok(())
}

async fn find_elections(state: &SharedState, condition_sql: String) -> ApiResult<Vec<Uuid>> {
    let sql = format!("SELECT id FROM elections e WHERE {condition_sql}");
    let rows: Vec<ElectionId> = state
        .run_query(|connection, _| Ok(Statement::new(sql).load(connection)?))
        .await?;
    Ok(rows.into_iter().map(|row| row.id).collect())
}

fn log_failure(step: &str, election_id: Uuid, result: ApiResult<()>) {
    if let Err(error) = result {
        tracing::error!(step, %election_id, %error, "election job failed");
    }
}
