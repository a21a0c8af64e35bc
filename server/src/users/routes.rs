use actix_web::web::Json;
use actix_web::{HttpResponse, delete, get, put};

use super::deletion::delete_account;
use super::model::{User, load_user};
use super::profile::{ProfileInput, save_profile};
use crate::auth::current_user::CurrentUser;
use crate::elections::current::run_due_transitions;
use crate::error::ApiResult;
use crate::http::Routes;
use crate::state::SharedState;

pub fn configure_routes(routes: &mut Routes) {
    routes.service(get_me).service(update_me).service(delete_me);
}

/// The caller's account and profile.
#[utoipa::path(responses((status = 200, body = User)))]
#[get("/me")]
async fn get_me(state: SharedState, user: CurrentUser) -> ApiResult<Json<User>> {
    state
        .run_query(move |connection, _| Ok(load_user(connection, user.id)?))
        .await
        .map(Json)
}

/// Saves the caller's profile. The fields in `rosterFields` keep the roster's values.
#[utoipa::path(responses((status = 200, body = User)))]
#[put("/me")]
async fn update_me(
    state: SharedState,
    user: CurrentUser,
    input: Json<ProfileInput>,
) -> ApiResult<Json<User>> {
    run_due_transitions(&state).await?;
    state
        .run_roll_transaction(move |connection, state| {
            save_profile(connection, &state.ballot_keys, user.id, input.into_inner())
        })
        .await
        .map(Json)
}

/// Deletes the caller's account. Turnout and ballots are unchanged.
#[utoipa::path(responses((status = 204)))]
#[delete("/me")]
async fn delete_me(state: SharedState, user: CurrentUser) -> ApiResult<HttpResponse> {
    run_due_transitions(&state).await?;
    state
        .run_roll_transaction(move |connection, state| {
            delete_account(connection, &state.ballot_keys, user.id)
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
