//! Ceremony state. webauthn-rs enforces neither its expiry nor its single use, so this module does.

use diesel::dsl::now;
use diesel::prelude::*;
use serde::Serialize;
use serde::de::DeserializeOwned;
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;
use webauthn_rs::DEFAULT_AUTHENTICATOR_TIMEOUT;

use crate::db::get_database_time;
use crate::error::{ApiError, ApiResult};
use crate::schema::passkey_challenges;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PasskeyChallenge {
    challenge_id: Uuid,
    /// WebAuthn's creation or request options as JSON, without a `publicKey` wrapper.
    #[schema(value_type = HashMap<String, Value>)]
    options: Value,
}

/// `user_id` is the user who registers a passkey, or `None` for a sign-in.
pub fn store_challenge(
    connection: &mut PgConnection,
    user_id: Option<Uuid>,
    options: impl Serialize,
    ceremony: impl Serialize,
) -> ApiResult<PasskeyChallenge> {
    let ceremony = serde_json::to_value(ceremony).map_err(ApiError::internal)?;
    let expires_at = get_database_time(connection)? + DEFAULT_AUTHENTICATOR_TIMEOUT;
    let challenge_id = diesel::insert_into(passkey_challenges::table)
        .values((
            passkey_challenges::user_id.eq(user_id),
            passkey_challenges::ceremony.eq(ceremony),
            passkey_challenges::expires_at.eq(expires_at),
        ))
        .returning(passkey_challenges::id)
        .get_result(connection)?;
    Ok(PasskeyChallenge {
        challenge_id,
        options: serde_json::to_value(options).map_err(ApiError::internal)?,
    })
}

/// Deletes the challenge and returns its state. Call it outside a transaction, so that a rejected
/// response also uses up its challenge.
pub fn consume_challenge<Ceremony: DeserializeOwned>(
    connection: &mut PgConnection,
    user_id: Option<Uuid>,
    challenge_id: Uuid,
) -> ApiResult<Ceremony> {
    let ceremony = diesel::delete(passkey_challenges::table.find(challenge_id))
        .filter(passkey_challenges::user_id.is_not_distinct_from(user_id))
        .filter(passkey_challenges::expires_at.gt(now))
        .returning(passkey_challenges::ceremony)
        .get_result(connection)
        .optional()?
        .ok_or_else(|| ApiError::invalid("challenge_expired", "That took too long. Try again."))?;
    serde_json::from_value(ceremony).map_err(ApiError::internal)
}

pub fn delete_expired_challenges(connection: &mut PgConnection) -> QueryResult<usize> {
    diesel::delete(passkey_challenges::table.filter(passkey_challenges::expires_at.lt(now)))
        .execute(connection)
}
