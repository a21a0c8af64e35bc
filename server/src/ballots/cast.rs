use std::sync::Arc;

use actix_web::http::StatusCode;
use actix_web::web::{Json, Path};
use actix_web::{HttpResponse, post};
use diesel::prelude::*;
use diesel::sql_types::{self, Bool, Bytea, Integer, Nullable, Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::answers::{Answer, validate_answers};
use super::pending::encrypt_ballot;
use crate::auth::session::SignedToken;
use crate::db::Statement;
use crate::db::locks::Lock;
use crate::elections::current::run_transitions;
use crate::elections::model::ElectionStatus;
use crate::elections::turnout::SHARD_SQL;
use crate::elections::voter::{VOTER_JOINS_SQL, VotingState, get_voting_state};
use crate::error::{ApiError, ApiResult};
use crate::state::{AppState, SharedState};

/// Without 0, O, 1, I and L.
const RECEIPT_ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const RECEIPT_LENGTH: usize = 8;

#[derive(Deserialize, ToSchema)]
struct BallotInput {
    /// Exactly one for each question.
    answers: Vec<Answer>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Receipt {
    /// Shows that the student voted, never how.
    receipt_code: String,
}

enum Attempt {
    Stored(Receipt),
    TransitionDue,
    /// A concurrent submission of the same voter was stored first, or the receipt code is taken.
    Conflict,
}

#[derive(QueryableByName)]
struct VoterStatus {
    #[diesel(sql_type = Text)]
    status: ElectionStatus,
    #[diesel(sql_type = Bool)]
    is_transition_due: bool,
    #[diesel(sql_type = Integer)]
    version: i32,
    #[diesel(sql_type = Bool)]
    is_eligible: bool,
    #[diesel(sql_type = sql_types::Uuid)]
    voter_id: Uuid,
    #[diesel(sql_type = Nullable<Text>)]
    receipt_code: Option<String>,
    #[diesel(sql_type = Bytea)]
    key_fingerprint: Vec<u8>,
}

/// A replay gets 409 `already_voted` with the caller's `receiptCode`, also after the election closes.
#[utoipa::path(responses((status = 201, body = Receipt)))]
#[post("/elections/{id}/ballot")]
pub(super) async fn cast_ballot(
    state: SharedState,
    token: SignedToken,
    id: Path<Uuid>,
    input: Json<BallotInput>,
) -> ApiResult<HttpResponse> {
    let election_id = *id;
    let answers = Arc::new(input.into_inner().answers);
    loop {
        let answers = Arc::clone(&answers);
        let attempt = state.run_transaction(move |connection, state| {
            store_ballot(connection, state, election_id, token, &answers)
        });
        match attempt.await? {
            Attempt::Stored(receipt) => {
                state.live.mark_turnout_changed(election_id);
                return Ok(HttpResponse::Created().json(receipt));
            }
            Attempt::TransitionDue => run_transitions(&state, election_id).await?,
            Attempt::Conflict => {}
        }
    }
}

fn store_ballot(
    connection: &mut PgConnection,
    state: &AppState,
    election_id: Uuid,
    token: SignedToken,
    answers: &[Answer],
) -> ApiResult<Attempt> {
    // Closing waits for this lock. The status is read in a later statement, whose snapshot includes
    // any close that this one waited for.
    let user_id = token
        .authenticate_and_lock(connection, Lock::Election(election_id))?
        .id;
    let voter = load_voter_status(connection, election_id, user_id)?;
    if voter.is_transition_due {
        return Ok(Attempt::TransitionDue);
    }
    require_can_vote(&voter)?;
    if voter.key_fingerprint != state.ballot_keys.fingerprint {
        return Err(ApiError::unavailable(
            "another instance has replaced BALLOT_KEY",
        ));
    }

    let content = state
        .content_cache
        .load(connection, election_id, voter.version)?;
    let answers = validate_answers(&content, answers)?;
    let ciphertext = encrypt_ballot(&state.ballot_keys, election_id, &content, &answers)?;
    let receipt_code = generate_receipt_code();
    let inserted_count = Statement::new(format!(
        "WITH participation AS (
             INSERT INTO participations (election_id, user_id, receipt_code, successor_id)
             VALUES ($1, $2, $3, nullif($5, $2))
             ON CONFLICT DO NOTHING RETURNING election_id
         ), pending_ballot AS (
             INSERT INTO pending_ballots (election_id, ciphertext) SELECT election_id, $4 FROM participation
         )
         INSERT INTO turnout_shards AS s (election_id, shard, ballot_count)
         SELECT election_id, {SHARD_SQL}, 1 FROM participation
         ON CONFLICT (election_id, shard) DO UPDATE SET ballot_count = s.ballot_count + 1"
    ))
    .bind::<sql_types::Uuid, _>(election_id)
    .bind::<sql_types::Uuid, _>(voter.voter_id)
    .bind::<Text, _>(&receipt_code)
    .bind::<Bytea, _>(ciphertext)
    .bind::<sql_types::Uuid, _>(user_id)
    .execute(connection)?;
    Ok(match inserted_count {
        0 => Attempt::Conflict,
        _ => Attempt::Stored(Receipt { receipt_code }),
    })
}

fn load_voter_status(
    connection: &mut PgConnection,
    election_id: Uuid,
    user_id: Uuid,
) -> QueryResult<VoterStatus> {
    Statement::new(format!(
        "SELECT e.status, e.version, r.is_eligible IS TRUE AS is_eligible,
                coalesce(r.voter_id, $1) AS voter_id, p.receipt_code,
                clock_timestamp() >= CASE e.status WHEN 'scheduled' THEN e.starts_at
                                                   WHEN 'open' THEN e.ends_at
                                                   ELSE 'infinity' END AS is_transition_due,
                (SELECT fingerprint FROM ballot_key) AS key_fingerprint
         FROM elections e {VOTER_JOINS_SQL}
         WHERE e.id = $2 AND e.status <> 'draft'"
    ))
    .bind::<sql_types::Uuid, _>(user_id)
    .bind::<sql_types::Uuid, _>(election_id)
    .get_result(connection)
}

fn require_can_vote(voter: &VoterStatus) -> ApiResult<()> {
    // A scheduled election has no roll yet, so nobody is refused as not eligible.
    let is_eligible = voter.is_eligible || voter.status == ElectionStatus::Scheduled;
    Err(
        match get_voting_state(voter.status, is_eligible, voter.receipt_code.is_some()) {
            VotingState::CanVote => return Ok(()),
            VotingState::AlreadyVoted => {
                let mut error = ApiError::conflict("already_voted", "Already voted");
                error.body.receipt_code = voter.receipt_code.clone();
                error
            }
            VotingState::NotEligible => {
                ApiError::new(StatusCode::FORBIDDEN, "not_eligible", "Not eligible")
            }
            VotingState::NotOpenYet => {
                ApiError::conflict("election_not_open", "Voting hasn't opened yet.")
            }
            VotingState::Closed => ApiError::conflict("election_closed", "Voting has closed."),
        },
    )
}

fn generate_receipt_code() -> String {
    (0..RECEIPT_LENGTH)
        .map(|_| char::from(RECEIPT_ALPHABET[rand::random_range(0..RECEIPT_ALPHABET.len())]))
        .collect()
}
