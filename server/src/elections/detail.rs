use actix_web::get;
use actix_web::web::{Json, Path};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::access::{can_manage, require_visible};
use super::candidate_order::sort_candidates_for_voter;
use super::content::Question;
use super::current::run_with_election;
use super::model::{ElectionRecord, ElectionStatus, ElectionUpdate, PassThreshold};
use super::summary::{ElectionSummary, load_summary_row};
use crate::auth::current_user::CurrentUser;
use crate::error::ApiResult;
use crate::schema::election_updates;
use crate::state::{AppState, SharedState};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct Eligibility {
    class_years: Vec<i32>,
    departments: Vec<String>,
    halls: Vec<String>,
    has_member_list: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Election {
    #[serde(flatten)]
    summary: ElectionSummary,
    description: String,
    /// Markdown.
    rules: String,
    eligibility: Eligibility,
    eligible_count: i32,
    #[schema(required)]
    pass_threshold: Option<PassThreshold>,
    #[schema(required)]
    minimum_turnout_percent: Option<i32>,
    /// Candidates are in the caller's own order while the election is scheduled or open.
    questions: Vec<Question>,
    /// Newest first.
    updates: Vec<ElectionUpdate>,
    #[schema(required)]
    receipt_code: Option<String>,
    can_manage: bool,
    version: i32,
    created_by: Uuid,
    updated_at: DateTime<Utc>,
}

#[utoipa::path(responses((status = 200, body = Election)))]
#[get("/elections/{id}")]
pub(super) async fn get_election(
    state: SharedState,
    user: CurrentUser,
    id: Path<Uuid>,
) -> ApiResult<Json<Election>> {
    fetch_election(&state, user, *id).await
}

pub(super) async fn fetch_election(
    state: &SharedState,
    user: CurrentUser,
    id: Uuid,
) -> ApiResult<Json<Election>> {
    run_with_election(state, id, move |connection, state, election| {
        require_visible(connection, &user, &election)?;
        load_detail(connection, state, &user, election).map(Json)
    })
    .await
}

fn load_detail(
    connection: &mut PgConnection,
    state: &AppState,
    user: &CurrentUser,
    election: ElectionRecord,
) -> ApiResult<Election> {
    let content = state
        .content_cache
        .load(connection, election.id, election.version)?;
    let mut questions = content.questions.clone();
    if let Some(salt) = election.order_salt
        && election.status != ElectionStatus::Draft
    {
        for question in &mut questions {
            sort_candidates_for_voter(question, &state.ballot_keys, salt, user.id);
        }
    }
    let summary = load_summary_row(connection, user.id, election.id)?;
    let updates = election_updates::table
        .filter(election_updates::election_id.eq(election.id))
        .order(election_updates::posted_at.desc())
        .select(ElectionUpdate::as_select())
        .load(connection)?;

    Ok(Election {
        can_manage: can_manage(connection, user, &election)?,
        receipt_code: summary.receipt_code.clone(),
        summary: summary.into(),
        description: content.description.clone(),
        rules: content.rules.clone(),
        eligibility: Eligibility {
            class_years: election.class_years,
            departments: election.departments,
            halls: election.halls,
            has_member_list: election.has_member_list,
        },
        eligible_count: election.eligible_count,
        pass_threshold: election.pass_threshold,
        minimum_turnout_percent: election.minimum_turnout_percent,
        questions,
        updates,
        version: election.version,
        created_by: election.created_by,
        updated_at: election.updated_at,
    })
}
