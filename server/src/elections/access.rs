//! Who may see an election, who may manage it, and what they may do in each status.

use diesel::dsl::exists;
use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;

use super::model::{ElectionRecord, ElectionStatus};
use crate::auth::current_user::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::schema::election_officers;
use crate::users::model::Role;

pub fn can_manage(
    connection: &mut PgConnection,
    user: &CurrentUser,
    election: &ElectionRecord,
) -> QueryResult<bool> {
    match user.role {
        Role::Student => Ok(false),
        Role::Officer => diesel::select(exists(
            election_officers::table.find((election.id, user.id)),
        ))
        .get_result(connection),
        Role::Admin => Ok(true),
    }
}

/// A draft does not exist for anyone but its managers.
pub fn require_visible(
    connection: &mut PgConnection,
    user: &CurrentUser,
    election: &ElectionRecord,
) -> ApiResult<()> {
    if election.status == ElectionStatus::Draft && !can_manage(connection, user, election)? {
        return Err(ApiError::not_found());
    }
    Ok(())
}

pub fn require_manager(
    connection: &mut PgConnection,
    user: &CurrentUser,
    election: &ElectionRecord,
) -> ApiResult<()> {
    if can_manage(connection, user, election)? {
        return Ok(());
    }
    Err(match election.status {
        ElectionStatus::Draft => ApiError::not_found(),
        _ => ApiError::forbidden(),
    })
}

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema, strum::VariantArray)]
#[serde(rename_all = "camelCase")]
pub enum ElectionAction {
    Edit,
    Publish,
    Unpublish,
    Open,
    Close,
    PostUpdate,
    Certify,
    Delete,
    Duplicate,
    ManageOfficers,
}

impl ElectionAction {
    pub fn is_allowed_in(self, status: ElectionStatus) -> bool {
        match self {
            Self::Edit | Self::Publish | Self::Delete => status == ElectionStatus::Draft,
            Self::Unpublish | Self::Open => status == ElectionStatus::Scheduled,
            Self::Close => status == ElectionStatus::Open,
            Self::Certify => status == ElectionStatus::Closed,
            Self::PostUpdate => status != ElectionStatus::Draft,
            Self::Duplicate | Self::ManageOfficers => true,
        }
    }

    pub fn require_status(self, status: ElectionStatus) -> ApiResult<()> {
        if self.is_allowed_in(status) {
            return Ok(());
        }
        let state = match status {
            ElectionStatus::Draft => "is a draft",
            ElectionStatus::Scheduled => "is scheduled",
            ElectionStatus::Open => "is open",
            ElectionStatus::Closed => "has closed",
            ElectionStatus::Certified => "is certified",
        };
        let message = format!("You can't do that, because this election {state}.");
        Err(ApiError::conflict("wrong_status", message))
    }
}
