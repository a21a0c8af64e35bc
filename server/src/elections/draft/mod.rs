//! Creating, editing, duplicating and deleting drafts.

mod copy;
mod input;
mod store;

pub(super) use store::load_member_emails;

use actix_web::web::{Json, Path, Payload};
use actix_web::{HttpResponse, delete, post, put};
use diesel::prelude::*;
use uuid::Uuid;

use self::input::ElectionInput;
use super::access::ElectionAction;
use super::actions::perform_action;
use super::detail::{Election, fetch_election};
use crate::audit::{AuditAction, NewAuditEvent};
use crate::auth::current_user::Officer;
use crate::error::{ApiError, ApiResult};
use crate::http::read_large_json;
use crate::notifications::delete_election_alerts;
use crate::schema::elections;
use crate::state::SharedState;

#[utoipa::path(request_body = ElectionInput, responses((status = 201, body = Election)))]
#[post("/elections")]
pub(super) async fn create_election(
    state: SharedState,
    Officer(user): Officer,
    payload: Payload,
) -> ApiResult<HttpResponse> {
    let input = read_large_json::<ElectionInput>(payload)
        .await?
        .validate()?;
    let id = state
        .run_transaction(move |connection, _| {
            let id = store::insert_draft(connection, user.id, input)?;
            NewAuditEvent::new(AuditAction::ElectionCreated, user.id)
                .with_election(id)
                .insert(connection)?;
            Ok(id)
        })
        .await?;
    Ok(HttpResponse::Created().json(fetch_election(&state, user, id).await?))
}

/// Replaces a draft. Its questions and candidates get new ids.
#[utoipa::path(request_body = ElectionInput, responses((status = 200, body = Election)))]
#[put("/elections/{id}")]
pub(super) async fn update_election(
    state: SharedState,
    Officer(user): Officer,
    id: Path<Uuid>,
    payload: Payload,
) -> ApiResult<Json<Election>> {
    let input: ElectionInput = read_large_json(payload).await?;
    perform_action(
        &state,
        user,
        *id,
        ElectionAction::Edit,
        move |connection, _, election| {
            if input
                .version
                .is_some_and(|version| version != election.version)
            {
                let message = "Someone else saved this election while you were editing it.";
                return Err(ApiError::conflict("stale_version", message));
            }
            store::replace_draft(connection, election.id, input.validate()?)?;
            NewAuditEvent::new(AuditAction::ElectionEdited, user.id)
                .with_election(election.id)
                .insert(connection)?;
            Ok(())
        },
    )
    .await?;
    fetch_election(&state, user, *id).await
}

/// Copies an election in any status to a new draft of the caller's.
#[utoipa::path(responses((status = 201, body = Election)))]
#[post("/elections/{id}/duplicate")]
pub(super) async fn duplicate_election(
    state: SharedState,
    Officer(user): Officer,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let copy_id = perform_action(
        &state,
        user,
        *id,
        ElectionAction::Duplicate,
        move |connection, state, election| {
            let source_id = election.id;
            let input = copy::copy_to_input(connection, state, election)?.validate()?;
            let copy_id = store::insert_draft(connection, user.id, input)?;
            for (action, election_id) in [
                (AuditAction::ElectionDuplicated, source_id),
                (AuditAction::ElectionCreated, copy_id),
            ] {
                NewAuditEvent::new(action, user.id)
                    .with_election(election_id)
                    .insert(connection)?;
            }
            Ok(copy_id)
        },
    )
    .await?;
    Ok(HttpResponse::Created().json(fetch_election(&state, user, copy_id).await?))
}

#[utoipa::path(responses((status = 204)))]
#[delete("/elections/{id}")]
pub(super) async fn delete_election(
    state: SharedState,
    Officer(user): Officer,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    perform_action(
        &state,
        user,
        *id,
        ElectionAction::Delete,
        move |connection, _, election| {
            delete_election_alerts(connection, election.id)?;
            diesel::delete(elections::table.find(election.id)).execute(connection)?;
            NewAuditEvent::new(AuditAction::ElectionDeleted, user.id)
                .with_election(election.id)
                .insert(connection)?;
            Ok(())
        },
    )
    .await?;
    Ok(HttpResponse::NoContent().finish())
}
