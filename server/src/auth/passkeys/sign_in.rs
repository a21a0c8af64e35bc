use actix_web::post;
use actix_web::web::Json;
use diesel::dsl::now;
use diesel::prelude::*;
use serde::Deserialize;
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;
use webauthn_rs::prelude::{DiscoverableAuthentication, Passkey, PublicKeyCredential};

use super::challenge::{PasskeyChallenge, consume_challenge, store_challenge};
use super::create_rejection;
use crate::auth::admission::require_admission;
use crate::auth::session::{Session, start_session};
use crate::error::{ApiError, ApiResult};
use crate::http::Routes;
use crate::schema::passkeys;
use crate::state::{AppState, SharedState};
use crate::users::email::EmailAddress;
use crate::users::model::lock_user;

pub fn configure_routes(routes: &mut Routes) {
    routes
        .service(start_passkey_sign_in)
        .service(finish_passkey_sign_in);
}

/// Starts a sign-in with any passkey that the phone holds for this server.
#[utoipa::path(security(()), responses((status = 200, body = PasskeyChallenge)))]
#[post("/auth/passkey/challenge")]
async fn start_passkey_sign_in(state: SharedState) -> ApiResult<Json<PasskeyChallenge>> {
    let (request, ceremony) = state
        .relying_party
        .require_webauthn()?
        .start_discoverable_authentication()
        .map_err(ApiError::internal)?;
    state
        .run_query(|connection, _| store_challenge(connection, None, request.public_key, ceremony))
        .await
        .map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PasskeyAssertion {
    challenge_id: Uuid,
    /// WebAuthn's `AuthenticationResponseJSON`.
    #[schema(value_type = HashMap<String, Value>)]
    credential: PublicKeyCredential,
}

/// Exchanges a signed challenge for a session.
#[utoipa::path(security(()), responses((status = 200, body = Session)))]
#[post("/auth/passkey/verify")]
async fn finish_passkey_sign_in(
    state: SharedState,
    assertion: Json<PasskeyAssertion>,
) -> ApiResult<Json<Session>> {
    state
        .run_query(move |connection, state| {
            let ceremony = consume_challenge(connection, None, assertion.challenge_id)?;
            connection.transaction(|connection| {
                sign_in_with_passkey(connection, state, &assertion.credential, ceremony)
            })
        })
        .await
        .map(Json)
}

fn sign_in_with_passkey(
    connection: &mut PgConnection,
    state: &AppState,
    credential: &PublicKeyCredential,
    ceremony: DiscoverableAuthentication,
) -> ApiResult<Session> {
    let webauthn = state.relying_party.require_webauthn()?;
    let (user_id, credential_id) = webauthn
        .identify_discoverable_authentication(credential)
        .map_err(create_rejection)?;
    // The row lock orders this sign-in with the account's deletion and with the signature counter.
    let user = lock_user(connection, user_id)
        .optional()?
        .ok_or_else(create_unknown_passkey_error)?;
    let row = passkeys::table
        .filter(passkeys::credential_id.eq(credential_id))
        .filter(passkeys::user_id.eq(user_id));
    let stored_credential: Value = row
        .select(passkeys::credential)
        .get_result(connection)
        .optional()?
        .ok_or_else(create_unknown_passkey_error)?;
    let mut passkey: Passkey =
        serde_json::from_value(stored_credential).map_err(ApiError::internal)?;

    let result = webauthn
        .finish_discoverable_authentication_v2(credential, ceremony, &passkey)
        .map_err(create_rejection)?;
    let email = EmailAddress::parse(&user.email).map_err(ApiError::internal)?;
    require_admission(connection, &email)?;

    passkey.update_credential(&result);
    let updated_credential = serde_json::to_value(passkey).map_err(ApiError::internal)?;
    diesel::update(row)
        .set((
            passkeys::credential.eq(updated_credential),
            passkeys::last_used_at.eq(now),
        ))
        .execute(connection)?;
    start_session(connection, &state.session_keys, user_id)
}

fn create_unknown_passkey_error() -> ApiError {
    let message = "That passkey is no longer on an account. Sign in with an e-mailed code.";
    ApiError::invalid("passkey_rejected", message)
}
