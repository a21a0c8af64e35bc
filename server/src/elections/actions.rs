//! The actions of an officer on a published election, and publishing itself.

use actix_web::web::{Json, Path};
use actix_web::{HttpResponse, post};
use diesel::prelude::*;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::access::{ElectionAction, require_manager};
use super::current::{run_final_count, run_with_counted_election};
use super::detail::{Election, fetch_election};
use super::model::{ElectionRecord, ElectionStatus, ElectionUpdate, load_election};
use super::publish_problems::find_publish_problems;
use super::transitions;
use crate::audit::{AuditAction, NewAuditEvent};
use crate::auth::current_user::{CurrentUser, Officer};
use crate::db::locks::{Lock, lock_exclusive};
use crate::error::{ApiError, ApiResult};
use crate::limits::LIMITS;
use crate::notifications::send_update_alert;
use crate::results::certify_results;
use crate::schema::{election_updates, elections};
use crate::state::{AppState, SharedState};
use crate::validation::FieldErrors;

/// Runs `change` in a transaction, if `user` manages the election and its status allows `action`.
pub(super) async fn perform_action<T, F>(
    state: &SharedState,
    user: CurrentUser,
    id: Uuid,
    action: ElectionAction,
    change: F,
) -> ApiResult<T>
where
    T: Send + 'static,
    F: FnOnce(&mut PgConnection, &AppState, ElectionRecord) -> ApiResult<T> + Send + 'static,
{
    run_with_counted_election(state, id, move |connection, _, election| {
        require_manager(connection, &user, &election)?;
        action.require_status(election.status)
    })
    .await?;

    let is_transition = matches!(action, ElectionAction::Open | ElectionAction::Close);
    let _guard = match is_transition {
        true => Some(state.transition_mutexes.status.lock().await),
        false => None,
    };
    state
        .run_transaction(move |connection, state| {
            match action {
                _ if is_transition => transitions::lock_for_transition(connection, id)?,
                // These leave a published election as it is, so voting need not pause for them.
                ElectionAction::PostUpdate
                | ElectionAction::Duplicate
                | ElectionAction::ManageOfficers => {}
                _ => lock_exclusive(connection, Lock::Election(id))?,
            }
            let election = load_election(connection, id)?;
            action.require_status(election.status)?;
            change(connection, state, election)
        })
        .await
}

fn set_status(
    connection: &mut PgConnection,
    election: &ElectionRecord,
    status: ElectionStatus,
    event: NewAuditEvent,
) -> ApiResult<()> {
    diesel::update(elections::table.find(election.id))
        .set((
            elections::status.eq(status),
            elections::updated_at.eq(election.loaded_at),
        ))
        .execute(connection)?;
    event.with_election(election.id).insert(connection)?;
    Ok(())
}

/// Schedules a draft. If its start has passed, it opens now.
#[utoipa::path(responses((status = 200, body = Election)))]
#[post("/elections/{id}/publish")]
pub(super) async fn publish_election(
    state: SharedState,
    Officer(user): Officer,
    id: Path<Uuid>,
) -> ApiResult<Json<Election>> {
    perform_action(
        &state,
        user,
        *id,
        ElectionAction::Publish,
        move |connection, state, election| {
            let content = state
                .content_cache
                .load(connection, election.id, election.version)?;
            let problems = find_publish_problems(&election, &content);
            if let Some(first) = problems.first() {
                let error = ApiError::invalid("not_publishable", &first.message);
                return Err(error.with_problems(problems));
            }
            diesel::update(elections::table.find(election.id))
                .set(elections::starts_at.eq(election.starts_at.max(election.loaded_at)))
                .execute(connection)?;
            let event = NewAuditEvent::new(AuditAction::ElectionPublished, user.id);
            set_status(connection, &election, ElectionStatus::Scheduled, event)
        },
    )
    .await?;
    fetch_election(&state, user, *id).await
}

/// Returns a scheduled election to draft.
#[utoipa::path(responses((status = 200, body = Election)))]
#[post("/elections/{id}/unpublish")]
pub(super) async fn unpublish_election(
    state: SharedState,
    Officer(user): Officer,
    id: Path<Uuid>,
) -> ApiResult<Json<Election>> {
    perform_action(
        &state,
        user,
        *id,
        ElectionAction::Unpublish,
        move |connection, _, election| {
            let event = NewAuditEvent::new(AuditAction::ElectionUnpublished, user.id);
            set_status(connection, &election, ElectionStatus::Draft, event)
        },
    )
    .await?;
    fetch_election(&state, user, *id).await
}

/// Starts a scheduled election now.
#[utoipa::path(responses((status = 200, body = Election)))]
#[post("/elections/{id}/open")]
pub(super) async fn open_election(
    state: SharedState,
    Officer(user): Officer,
    id: Path<Uuid>,
) -> ApiResult<Json<Election>> {
    perform_action(
        &state,
        user,
        *id,
        ElectionAction::Open,
        move |connection, state, election| {
            transitions::open(connection, state, &election, Some(user.id))
        },
    )
    .await?;
    fetch_election(&state, user, *id).await
}

/// Ends an open election now, and counts it.
#[utoipa::path(responses((status = 200, body = Election)))]
#[post("/elections/{id}/close")]
pub(super) async fn close_election(
    state: SharedState,
    Officer(user): Officer,
    id: Path<Uuid>,
) -> ApiResult<Json<Election>> {
    perform_action(
        &state,
        user,
        *id,
        ElectionAction::Close,
        move |connection, _, election| transitions::close(connection, &election, Some(user.id)),
    )
    .await?;
    run_final_count(&state, *id).await?;
    fetch_election(&state, user, *id).await
}

/// Recounts the stored ballots, and certifies the result if everything agrees.
#[utoipa::path(responses((status = 200, body = Election)))]
#[post("/elections/{id}/certify")]
pub(super) async fn certify_election(
    state: SharedState,
    Officer(user): Officer,
    id: Path<Uuid>,
) -> ApiResult<Json<Election>> {
    perform_action(
        &state,
        user,
        *id,
        ElectionAction::Certify,
        move |connection, state, election| {
            certify_results(connection, state, &election, user.id)?;
            let event = NewAuditEvent::new(AuditAction::ElectionCertified, user.id);
            set_status(connection, &election, ElectionStatus::Certified, event)
        },
    )
    .await?;
    fetch_election(&state, user, *id).await
}

#[derive(Deserialize, ToSchema)]
struct UpdateInput {
    body: String,
}

#[utoipa::path(responses((status = 201, body = ElectionUpdate)))]
#[post("/elections/{id}/updates")]
pub(super) async fn post_update(
    state: SharedState,
    Officer(user): Officer,
    id: Path<Uuid>,
    input: Json<UpdateInput>,
) -> ApiResult<HttpResponse> {
    let update = perform_action(
        &state,
        user,
        *id,
        ElectionAction::PostUpdate,
        move |connection, state, election| {
            let mut errors = FieldErrors::default();
            let body = errors.require_text("body", &input.body, LIMITS.update_body);
            errors.into_result()?;
            let update = diesel::insert_into(election_updates::table)
                .values((
                    election_updates::election_id.eq(election.id),
                    election_updates::body.eq(body),
                ))
                .returning(ElectionUpdate::as_returning())
                .get_result(connection)?;
            NewAuditEvent::new(AuditAction::UpdatePosted, user.id)
                .with_election(election.id)
                .insert(connection)?;
            send_update_alert(connection, state, &election, &update)?;
            Ok(update)
        },
    )
    .await?;
    Ok(HttpResponse::Created().json(update))
}
