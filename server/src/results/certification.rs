use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::Serialize;
use sha2::{Digest, Sha256};
use utoipa::ToSchema;
use uuid::Uuid;

use super::final_result::count_election;
use super::question_result::QuestionResult;
use crate::elections::model::ElectionRecord;
use crate::elections::turnout::load_turnout;
use crate::error::{ApiError, ApiResult};
use crate::schema::{
    ballot_exports, certifications, final_results, participations, questions, users,
};
use crate::state::AppState;

#[derive(Serialize, ToSchema, Queryable)]
#[serde(rename_all = "camelCase")]
pub struct Certification {
    /// Null if that account has no name or was deleted.
    #[schema(required)]
    certified_by_name: Option<String>,
    certified_at: DateTime<Utc>,
    participation_count: i32,
    ballot_count: i32,
    /// The hexadecimal SHA-256 of each question's BLT export, in order, followed by the CSV export.
    digest: String,
}

/// Recounts a counted election and records the evidence, or fails with `reconciliation_failed`.
/// The caller sets the status in the same transaction.
pub fn certify_results(
    connection: &mut PgConnection,
    state: &AppState,
    election: &ElectionRecord,
    certified_by: Uuid,
) -> ApiResult<()> {
    let (stored_questions, lot_seed, csv): (_, Option<String>, String) = final_results::table
        .find(election.id)
        .select((
            final_results::questions,
            final_results::lot_seed,
            final_results::csv,
        ))
        .get_result(connection)?;
    let stored_questions: Vec<QuestionResult> = serde_json::from_value(stored_questions)?;
    let stored_blt_files: Vec<String> = ballot_exports::table
        .inner_join(questions::table)
        .filter(questions::election_id.eq(election.id))
        .order(questions::position)
        .select(ballot_exports::blt)
        .load(connection)?;
    let participation_count: i64 = participations::table
        .filter(participations::election_id.eq(election.id))
        .count()
        .get_result(connection)?;

    let content = state
        .content_cache
        .load(connection, election.id, election.version)?;
    let turnout = load_turnout(connection, election)?;
    let recount = count_election(
        connection,
        election,
        &content,
        &turnout,
        lot_seed.as_deref(),
    )?;

    if i64::from(recount.ballot_count) != participation_count {
        return Err(create_reconciliation_error(&format!(
            "The number of stored ballots ({}) isn't the number of students who voted ({participation_count}).",
            recount.ballot_count
        )));
    }
    if recount.questions != stored_questions || recount.blt_files != stored_blt_files {
        return Err(create_reconciliation_error(
            "A recount of the stored ballots doesn't match the count made at close.",
        ));
    }

    let digest = Sha256::new()
        .chain_update(stored_blt_files.concat())
        .chain_update(csv)
        .finalize();
    diesel::insert_into(certifications::table)
        .values((
            certifications::election_id.eq(election.id),
            certifications::certified_by.eq(certified_by),
            certifications::participation_count.eq(participation_count as i32),
            certifications::ballot_count.eq(recount.ballot_count),
            certifications::digest.eq(hex::encode(digest)),
        ))
        .execute(connection)?;
    Ok(())
}

fn create_reconciliation_error(reason: &str) -> ApiError {
    let message = format!("These results can't be certified. {reason} Contact an administrator.");
    ApiError::conflict("reconciliation_failed", message)
}

pub(super) fn load_certification(
    connection: &mut PgConnection,
    election_id: Uuid,
) -> QueryResult<Certification> {
    certifications::table
        .find(election_id)
        .inner_join(users::table)
        .select((
            users::display_name,
            certifications::certified_at,
            certifications::participation_count,
            certifications::ballot_count,
            certifications::digest,
        ))
        .get_result(connection)
}
