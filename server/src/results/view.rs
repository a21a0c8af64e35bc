//! What a reader may see of an election's results. HTTP and WebSocket both go through
//! [`load_results`], which takes no user: no role sees a tally earlier than another.

use diesel::prelude::*;
use serde::Serialize;
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;

use super::certification::{Certification, load_certification};
use super::question_result::QuestionResult;
use crate::elections::model::{ElectionRecord, ElectionStatus, ResultsVisibility};
use crate::elections::turnout::{Turnout, load_turnout};
use crate::error::ApiResult;
use crate::schema::{final_results, live_results};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Results {
    pub election_id: Uuid,
    pub status: ElectionStatus,
    pub turnout: Turnout,
    /// The ballots in `questions`. A live tally trails the turnout.
    pub counted_ballot_count: i32,
    pub is_final: bool,
    #[schema(required)]
    pub hidden_reason: Option<HiddenReason>,
    /// Null exactly when `hiddenReason` is set.
    #[schema(required, value_type = Option<Vec<QuestionResult>>)]
    pub questions: Option<Value>,
    /// Decides the lots of a final STV count.
    #[schema(required)]
    pub lot_seed: Option<String>,
    #[schema(required)]
    pub certification: Option<Certification>,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum HiddenReason {
    NotOpenYet,
    UntilClose,
    /// A live tally starts once enough ballots can be shuffled together.
    AwaitingFirstBatch,
}

pub fn load_results(
    connection: &mut PgConnection,
    election: &ElectionRecord,
) -> ApiResult<Results> {
    let mut results = Results {
        election_id: election.id,
        status: election.status,
        turnout: load_turnout(connection, election)?,
        counted_ballot_count: 0,
        is_final: election.counted_at.is_some(),
        hidden_reason: None,
        questions: None,
        lot_seed: None,
        certification: None,
    };

    if results.is_final {
        (
            results.counted_ballot_count,
            results.questions,
            results.lot_seed,
        ) = final_results::table
            .find(election.id)
            .select((
                final_results::ballot_count,
                final_results::questions.nullable(),
                final_results::lot_seed,
            ))
            .get_result(connection)?;
    } else if election.status < ElectionStatus::Open {
        results.hidden_reason = Some(HiddenReason::NotOpenYet);
    } else if election.results_visibility == ResultsVisibility::AfterClose {
        results.hidden_reason = Some(HiddenReason::UntilClose);
    } else if let Some((ballot_count, questions)) = load_live_tally(connection, election.id)? {
        results.counted_ballot_count = ballot_count;
        results.questions = Some(questions);
    } else {
        results.hidden_reason = Some(HiddenReason::AwaitingFirstBatch);
    }

    if election.status == ElectionStatus::Certified {
        results.certification = Some(load_certification(connection, election.id)?);
    }
    Ok(results)
}

fn load_live_tally(
    connection: &mut PgConnection,
    election_id: Uuid,
) -> QueryResult<Option<(i32, Value)>> {
    live_results::table
        .find(election_id)
        .select((live_results::ballot_count, live_results::questions))
        .get_result(connection)
        .optional()
}
