use actix_web::{HttpResponse, put, web::Json};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::gateway::DeviceToken;
use crate::auth::current_user::CurrentUser;
use crate::error::ApiResult;
use crate::schema::users;
use crate::state::SharedState;
use crate::users::model::NotificationKind;
use crate::validation::FieldErrors;

const MAX_TOKEN_LENGTH: usize = 512;
const MAX_PLATFORM_LENGTH: usize = 32;

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NotificationSettings {
    muted_kinds: Vec<NotificationKind>,
}

/// Replaces the kinds of alert that the caller does not receive.
#[utoipa::path(responses((status = 200, body = NotificationSettings)))]
#[put("/me/notification-settings")]
pub(super) async fn save_notification_settings(
    state: SharedState,
    user: CurrentUser,
    input: Json<NotificationSettings>,
) -> ApiResult<Json<NotificationSettings>> {
    let mut muted_kinds = Vec::new();
    for kind in input.into_inner().muted_kinds {
        if !muted_kinds.contains(&kind) {
            muted_kinds.push(kind);
        }
    }
    state
        .run_query(move |connection, _| {
            diesel::update(users::table.find(user.id))
                .set(users::muted_kinds.eq(&muted_kinds))
                .execute(connection)?;
            Ok(Json(NotificationSettings { muted_kinds }))
        })
        .await
}

#[derive(Deserialize, ToSchema)]
struct DeviceInput {
    /// An installation id that the app generates.
    token: String,
    /// Such as `ios` or `android`.
    platform: String,
}

/// Registers the caller's device with the push gateway.
#[utoipa::path(responses((status = 204)))]
#[put("/devices")]
pub(super) async fn register_device(
    state: SharedState,
    user: CurrentUser,
    input: Json<DeviceInput>,
) -> ApiResult<HttpResponse> {
    let mut errors = FieldErrors::default();
    let device = DeviceToken {
        token: errors.require_text("token", &input.token, MAX_TOKEN_LENGTH),
        user_id: user.id,
        platform: errors.require_text("platform", &input.platform, MAX_PLATFORM_LENGTH),
    };
    errors.into_result()?;
    state
        .run_query(move |connection, state| Ok(state.push_gateway.register(connection, &device)?))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
