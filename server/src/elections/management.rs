//! What only an election's managers see of it.

use actix_web::get;
use actix_web::web::{Json, Path};
use serde::Serialize;
use strum::VariantArray;
use utoipa::ToSchema;
use uuid::Uuid;

use super::access::{ElectionAction, require_manager};
use super::co_officers::{ElectionOfficer, load_officers};
use super::current::run_with_election;
use super::draft::load_member_emails;
use super::model::ElectionStatus;
use super::publish_problems::find_publish_problems;
use crate::auth::current_user::Officer;
use crate::error::{ApiResult, Problem};
use crate::state::SharedState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ElectionManagement {
    /// The actions that the election's status allows.
    actions: Vec<ElectionAction>,
    /// Empty unless the election is a draft.
    publish_problems: Vec<Problem>,
    officers: Vec<ElectionOfficer>,
    member_emails: Vec<String>,
}

#[utoipa::path(responses((status = 200, body = ElectionManagement)))]
#[get("/elections/{id}/management")]
pub(super) async fn get_management(
    state: SharedState,
    Officer(user): Officer,
    id: Path<Uuid>,
) -> ApiResult<Json<ElectionManagement>> {
    run_with_election(&state, *id, move |connection, state, election| {
        require_manager(connection, &user, &election)?;
        let mut publish_problems = Vec::new();
        if election.status == ElectionStatus::Draft {
            let content = state
                .content_cache
                .load(connection, election.id, election.version)?;
            publish_problems = find_publish_problems(&election, &content);
        }
        let actions = ElectionAction::VARIANTS.iter().copied();
        Ok(Json(ElectionManagement {
            actions: actions
                .filter(|action| action.is_allowed_in(election.status))
                .collect(),
            publish_problems,
            officers: load_officers(connection, &election)?,
            member_emails: load_member_emails(connection, election.id)?,
        }))
    })
    .await
}
