//! Sign-in, sign-out and ballot confirmation with codes sent by mail.

use actix_web::web::Json;
use actix_web::{HttpResponse, post};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::admission::{admit_user, require_admission};
use super::code::{CODE_LIFETIME, CodeKey, CodePurpose, RESEND_COOLDOWN, consume_code, send_code};
use super::current_user::CurrentUser;
use super::session::{Session, delete_session, start_session};
use crate::error::{ApiError, ApiResult};
use crate::http::Routes;
use crate::state::SharedState;
use crate::users::email::EmailAddress;
use crate::users::model::load_user;

pub fn configure_routes(routes: &mut Routes) {
    routes
        .service(request_sign_in_code)
        .service(verify_sign_in_code)
        .service(sign_out)
        .service(request_confirmation_code)
        .service(verify_confirmation_code);
}

#[derive(Deserialize, ToSchema)]
struct CodeRequest {
    email: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CodeSent {
    /// The normalized address.
    email: String,
    resend_after_seconds: i64,
    expires_in_seconds: i64,
}

impl CodeSent {
    fn new(email: &EmailAddress) -> Self {
        Self {
            email: email.to_string(),
            resend_after_seconds: RESEND_COOLDOWN.num_seconds(),
            expires_in_seconds: CODE_LIFETIME.num_seconds(),
        }
    }
}

fn parse_sign_in_key(email: &str) -> ApiResult<CodeKey> {
    let email = EmailAddress::parse(email)
        .map_err(|error| ApiError::invalid_field("email", error.to_string()))?;
    Ok(CodeKey {
        email,
        purpose: CodePurpose::SignIn,
    })
}

/// Mails a sign-in code.
#[utoipa::path(security(()), responses((status = 200, body = CodeSent)))]
#[post("/auth/code")]
async fn request_sign_in_code(
    state: SharedState,
    request: Json<CodeRequest>,
) -> ApiResult<Json<CodeSent>> {
    let key = parse_sign_in_key(&request.email)?;
    let email = send_code(&state, move |connection| {
        require_admission(connection, &key.email)?;
        Ok(key)
    })
    .await?;
    Ok(Json(CodeSent::new(&email)))
}

#[derive(Deserialize, ToSchema)]
struct CodeVerification {
    email: String,
    code: String,
}

/// Exchanges a sign-in code for a session. The first one creates the account.
#[utoipa::path(security(()), responses((status = 200, body = Session)))]
#[post("/auth/verify")]
async fn verify_sign_in_code(
    state: SharedState,
    request: Json<CodeVerification>,
) -> ApiResult<Json<Session>> {
    let key = parse_sign_in_key(&request.email)?;
    state
        .run_roll_query(move |connection, state| {
            consume_code(connection, &state.code_hasher, &key, &request.code)?;
            connection.transaction(|connection| {
                let user_id = admit_user(connection, &key.email)?;
                start_session(connection, &state.session_keys, user_id)
            })
        })
        .await
        .map(Json)
}

/// Ends the caller's session.
#[utoipa::path(responses((status = 204)))]
#[post("/auth/sign-out")]
async fn sign_out(state: SharedState, user: CurrentUser) -> ApiResult<HttpResponse> {
    state
        .run_query(move |connection, _| Ok(delete_session(connection, user.session_id)?))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

fn load_confirmation_key(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<CodeKey> {
    let user = load_user(connection, user_id)?;
    Ok(CodeKey {
        email: EmailAddress::parse(&user.email).map_err(ApiError::internal)?,
        purpose: CodePurpose::Confirmation,
    })
}

/// Mails the caller a code that confirms a ballot.
#[utoipa::path(responses((status = 200, body = CodeSent)))]
#[post("/confirmation/code")]
async fn request_confirmation_code(
    state: SharedState,
    user: CurrentUser,
) -> ApiResult<Json<CodeSent>> {
    let email = send_code(&state, move |connection| {
        load_confirmation_key(connection, user.id)
    })
    .await?;
    Ok(Json(CodeSent::new(&email)))
}

#[derive(Deserialize, ToSchema)]
struct Confirmation {
    code: String,
}

/// Checks and uses up a confirmation code.
#[utoipa::path(responses((status = 204)))]
#[post("/confirmation/verify")]
async fn verify_confirmation_code(
    state: SharedState,
    user: CurrentUser,
    request: Json<Confirmation>,
) -> ApiResult<HttpResponse> {
    state
        .run_query(move |connection, state| {
            let key = load_confirmation_key(connection, user.id)?;
            consume_code(connection, &state.code_hasher, &key, &request.code)
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
