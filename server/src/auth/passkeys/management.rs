//! Adds, lists and removes the caller's passkeys.

use actix_web::web::{Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use webauthn_rs::prelude::RegisterPublicKeyCredential;

use super::challenge::{PasskeyChallenge, consume_challenge, store_challenge};
use super::create_rejection;
use crate::auth::current_user::CurrentUser;
use crate::error::{ApiError, ApiResult};
use crate::http::Routes;
use crate::limits::LIMITS;
use crate::schema::passkeys;
use crate::state::SharedState;
use crate::users::model::{load_user, lock_user};
use crate::validation::FieldErrors;

const MAX_PASSKEY_COUNT: i64 = 20;
/// WebAuthn's limit. webauthn-rs accepts 4,096 bytes, more than an index entry can hold.
const MAX_CREDENTIAL_ID_BYTES: usize = 1023;

pub fn configure_routes(routes: &mut Routes) {
    routes
        .service(start_passkey_registration)
        .service(finish_passkey_registration)
        .service(list_passkeys)
        .service(remove_passkey);
}

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
struct Passkey {
    id: Uuid,
    name: String,
    created_at: DateTime<Utc>,
    #[schema(required)]
    last_used_at: Option<DateTime<Utc>>,
}

fn check_passkey_limit(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let own_passkeys = passkeys::table.filter(passkeys::user_id.eq(user_id));
    if own_passkeys.count().get_result::<i64>(connection)? < MAX_PASSKEY_COUNT {
        return Ok(());
    }
    let message = format!("You have {MAX_PASSKEY_COUNT} passkeys. Remove one to add another.");
    Err(ApiError::conflict("too_many_passkeys", message))
}

/// Starts adding a passkey to the caller's account.
#[utoipa::path(responses((status = 200, body = PasskeyChallenge)))]
#[post("/me/passkeys/challenge")]
async fn start_passkey_registration(
    state: SharedState,
    user: CurrentUser,
) -> ApiResult<Json<PasskeyChallenge>> {
    state
        .run_query(move |connection, state| {
            let user = load_user(connection, user.id)?;
            check_passkey_limit(connection, user.id)?;
            let credential_ids = passkeys::table
                .filter(passkeys::user_id.eq(user.id))
                .select(passkeys::credential_id)
                .load(connection)?;
            // Despite its name, this variant suits every phone. It is the one that requires a
            // discoverable credential, without which signing in needs a typed address.
            let (creation, ceremony) = state
                .relying_party
                .require_webauthn()?
                .start_google_passkey_in_google_password_manager_only_registration(
                    user.id,
                    &user.email,
                    user.display_name.as_ref().unwrap_or(&user.email),
                    Some(credential_ids),
                )
                .map_err(ApiError::internal)?;
            store_challenge(connection, Some(user.id), creation.public_key, ceremony)
        })
        .await
        .map(Json)
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PasskeyRegistration {
    challenge_id: Uuid,
    /// WebAuthn's `RegistrationResponseJSON`.
    #[schema(value_type = HashMap<String, serde_json::Value>)]
    credential: RegisterPublicKeyCredential,
    name: String,
}

/// Stores the passkey that the phone created for a challenge.
#[utoipa::path(responses((status = 201, body = Passkey)))]
#[post("/me/passkeys")]
async fn finish_passkey_registration(
    state: SharedState,
    user: CurrentUser,
    registration: Json<PasskeyRegistration>,
) -> ApiResult<HttpResponse> {
    let mut errors = FieldErrors::default();
    let name = errors.require_text("name", &registration.name, LIMITS.display_name);
    errors.into_result()?;
    let passkey = state
        .run_query(move |connection, state| {
            let ceremony = consume_challenge(connection, Some(user.id), registration.challenge_id)?;
            let credential = state
                .relying_party
                .require_webauthn()?
                .finish_passkey_registration(&registration.credential, &ceremony)
                .map_err(create_rejection)?;
            connection
                .transaction(|connection| insert_passkey(connection, user.id, &name, &credential))
        })
        .await?;
    Ok(HttpResponse::Created().json(passkey))
}

fn insert_passkey(
    connection: &mut PgConnection,
    user_id: Uuid,
    name: &str,
    credential: &webauthn_rs::prelude::Passkey,
) -> ApiResult<Passkey> {
    if credential.cred_id().len() > MAX_CREDENTIAL_ID_BYTES {
        return Err(create_rejection(
            "the credential id exceeds MAX_CREDENTIAL_ID_BYTES",
        ));
    }
    lock_user(connection, user_id)?;
    check_passkey_limit(connection, user_id)?;
    diesel::insert_into(passkeys::table)
        .values((
            passkeys::user_id.eq(user_id),
            passkeys::name.eq(name),
            passkeys::credential_id.eq(credential.cred_id()),
            passkeys::credential.eq(serde_json::to_value(credential).map_err(ApiError::internal)?),
        ))
        .on_conflict_do_nothing()
        .returning(Passkey::as_returning())
        .get_result(connection)
        .optional()?
        .ok_or_else(|| create_rejection("the credential id is already registered"))
}

#[derive(Serialize, ToSchema)]
struct PasskeyList {
    items: Vec<Passkey>,
}

/// The caller's passkeys, oldest first.
#[utoipa::path(responses((status = 200, body = PasskeyList)))]
#[get("/me/passkeys")]
async fn list_passkeys(state: SharedState, user: CurrentUser) -> ApiResult<Json<PasskeyList>> {
    let items = state
        .run_query(move |connection, _| {
            Ok(passkeys::table
                .filter(passkeys::user_id.eq(user.id))
                .order(passkeys::created_at)
                .select(Passkey::as_select())
                .load(connection)?)
        })
        .await?;
    Ok(Json(PasskeyList { items }))
}

/// Removes one of the caller's passkeys.
#[utoipa::path(responses((status = 204)))]
#[delete("/me/passkeys/{id}")]
async fn remove_passkey(
    state: SharedState,
    user: CurrentUser,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let row_count = state
        .run_query(move |connection, _| {
            Ok(diesel::delete(passkeys::table.find(*id))
                .filter(passkeys::user_id.eq(user.id))
                .execute(connection)?)
        })
        .await?;
    if row_count == 0 {
        return Err(ApiError::not_found());
    }
    Ok(HttpResponse::NoContent().finish())
}
