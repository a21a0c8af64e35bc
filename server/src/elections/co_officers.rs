//! The officers who manage an election with its creator.

use actix_web::web::{Json, Path};
use actix_web::{HttpResponse, delete, post};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::access::ElectionAction;
use super::actions::perform_action;
use super::model::ElectionRecord;
use crate::audit::{AuditAction, NewAuditEvent};
use crate::auth::current_user::Officer;
use crate::error::{ApiError, ApiResult};
use crate::schema::{election_officers, users};
use crate::state::SharedState;
use crate::users::email::EmailAddress;
use crate::users::model::Role;

#[derive(Serialize, ToSchema, Queryable)]
#[serde(rename_all = "camelCase")]
pub(super) struct ElectionOfficer {
    id: Uuid,
    #[schema(required)]
    email: Option<String>,
    #[schema(required)]
    display_name: Option<String>,
    is_owner: bool,
}

pub(super) fn load_officers(
    connection: &mut PgConnection,
    election: &ElectionRecord,
) -> QueryResult<Vec<ElectionOfficer>> {
    let is_owner = users::id.eq(election.created_by);
    election_officers::table
        .inner_join(users::table)
        .filter(election_officers::election_id.eq(election.id))
        .order((is_owner.desc(), users::email))
        .select((users::id, users::email, users::display_name, is_owner))
        .load(connection)
}

#[derive(Deserialize, ToSchema)]
struct OfficerInput {
    email: String,
}

/// Lets another officer manage the election.
#[utoipa::path(responses((status = 201, body = ElectionOfficer)))]
#[post("/elections/{id}/officers")]
pub(super) async fn add_officer(
    state: SharedState,
    Officer(user): Officer,
    id: Path<Uuid>,
    input: Json<OfficerInput>,
) -> ApiResult<HttpResponse> {
    let officer = perform_action(
        &state,
        user,
        *id,
        ElectionAction::ManageOfficers,
        move |connection, _, election| {
            let email = EmailAddress::parse(&input.email)
                .map_err(|error| ApiError::invalid_field("email", error.to_string()))?;
            let officer: ElectionOfficer = users::table
                .filter(users::email.eq(email.as_str()))
                .filter(users::role.ne(Role::Student))
                .select((
                    users::id,
                    users::email,
                    users::display_name,
                    users::id.eq(election.created_by),
                ))
                .get_result(connection)
                .optional()?
                .ok_or_else(|| {
                    let message =
                        "No officer has that address. An administrator can make them an officer.";
                    ApiError::invalid_field("email", message)
                })?;
            let inserted_count = diesel::insert_into(election_officers::table)
                .values((
                    election_officers::election_id.eq(election.id),
                    election_officers::user_id.eq(officer.id),
                ))
                .on_conflict_do_nothing()
                .execute(connection)?;
            if inserted_count == 0 {
                let message = "That officer already manages this election.";
                return Err(ApiError::conflict("already_officer", message).with_field("email"));
            }
            NewAuditEvent::new(AuditAction::OfficerAdded, user.id)
                .with_election(election.id)
                .with_subject(officer.id)
                .insert(connection)?;
            Ok(officer)
        },
    )
    .await?;
    Ok(HttpResponse::Created().json(officer))
}

#[utoipa::path(responses((status = 204)))]
#[delete("/elections/{id}/officers/{userId}")]
pub(super) async fn remove_officer(
    state: SharedState,
    Officer(user): Officer,
    path: Path<(Uuid, Uuid)>,
) -> ApiResult<HttpResponse> {
    let (id, officer_id) = path.into_inner();
    perform_action(
        &state,
        user,
        id,
        ElectionAction::ManageOfficers,
        move |connection, _, election| {
            if officer_id == election.created_by {
                let message = "The officer who created an election can't be removed from it.";
                return Err(ApiError::conflict("owner_not_removable", message));
            }
            if diesel::delete(election_officers::table.find((id, officer_id)))
                .execute(connection)?
                == 0
            {
                return Err(ApiError::not_found());
            }
            NewAuditEvent::new(AuditAction::OfficerRemoved, user.id)
                .with_election(id)
                .with_subject(officer_id)
                .insert(connection)?;
            Ok(())
        },
    )
    .await?;
    Ok(HttpResponse::NoContent().finish())
}
