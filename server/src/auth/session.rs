//! Session tokens: JWTs that are valid only while their row in `sessions` exists.

use chrono::{TimeDelta, Utc};
use diesel::prelude::*;
use diesel::sql_types::{self, Integer};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::current_user::CurrentUser;
use crate::config::SecretKey;
use crate::db::Statement;
use crate::db::locks::Lock;
use crate::error::{ApiError, ApiResult};
use crate::keys::derive_key;
use crate::schema::sessions;
use crate::state::SharedState;
use crate::users::model::{User, load_user};

const SESSION_LIFETIME: TimeDelta = TimeDelta::days(90);

#[derive(Serialize, Deserialize)]
struct Claims {
    sid: Uuid,
    exp: i64,
}

pub struct SessionKeys {
    encoding: EncodingKey,
    decoding: DecodingKey,
    validation: Validation,
}

impl SessionKeys {
    pub fn derive(session_key: &SecretKey) -> anyhow::Result<Self> {
        let key = derive_key(session_key, "session token");
        Ok(Self {
            encoding: EncodingKey::from_secret(&key)?,
            decoding: DecodingKey::from_secret(&key)?,
            validation: Validation::new(Algorithm::HS256),
        })
    }
}

/// Stores a session and returns its token.
pub fn create_session(
    connection: &mut PgConnection,
    keys: &SessionKeys,
    user_id: Uuid,
) -> ApiResult<String> {
    let expires_at = Utc::now() + SESSION_LIFETIME;
    let session_id = diesel::insert_into(sessions::table)
        .values((
            sessions::user_id.eq(user_id),
            sessions::expires_at.eq(expires_at),
        ))
        .returning(sessions::id)
        .get_result(connection)?;
    let claims = Claims {
        sid: session_id,
        exp: expires_at.timestamp(),
    };
    jsonwebtoken::encode(&Header::default(), &claims, &keys.encoding).map_err(ApiError::internal)
}

#[derive(Serialize, ToSchema)]
pub struct Session {
    /// Sent as `Authorization: Bearer TOKEN`.
    token: String,
    user: User,
}

/// Stores a session and returns the response to a sign-in.
pub fn start_session(
    connection: &mut PgConnection,
    keys: &SessionKeys,
    user_id: Uuid,
) -> ApiResult<Session> {
    Ok(Session {
        token: create_session(connection, keys, user_id)?,
        user: load_user(connection, user_id)?,
    })
}

/// A token whose signature is valid. Its session may have ended, so it identifies no user until it is
/// authenticated.
#[derive(Clone, Copy)]
pub struct SignedToken {
    session_id: Uuid,
}

impl SignedToken {
    pub fn parse(keys: &SessionKeys, token: &str) -> ApiResult<Self> {
        let data = jsonwebtoken::decode::<Claims>(token, &keys.decoding, &keys.validation)
            .map_err(|_| ApiError::unauthorized())?;
        Ok(Self {
            session_id: data.claims.sid,
        })
    }

    pub async fn authenticate(self, state: &SharedState) -> ApiResult<CurrentUser> {
        state
            .run_query(move |connection, _| load_current_user(connection, self.build_statement("")))
            .await
    }

    /// Takes `lock` shared in the same statement, which saves a ballot one round trip.
    pub fn authenticate_and_lock(
        self,
        connection: &mut PgConnection,
        lock: Lock,
    ) -> ApiResult<CurrentUser> {
        let (class, object) = lock.get_keys();
        let statement = self
            .build_statement(", pg_advisory_xact_lock_shared($2, $3)")
            .bind::<Integer, _>(class)
            .bind::<Integer, _>(object);
        load_current_user(connection, statement)
    }

    fn build_statement(self, extra_columns_sql: &str) -> Statement<'static> {
        Statement::new(format!(
            "SELECT u.id, s.id AS session_id, u.role {extra_columns_sql}
             FROM sessions s JOIN users u ON u.id = s.user_id
             WHERE s.id = $1 AND s.expires_at > now()"
        ))
        .bind::<sql_types::Uuid, _>(self.session_id)
    }
}

fn load_current_user(
    connection: &mut PgConnection,
    statement: Statement,
) -> ApiResult<CurrentUser> {
    statement
        .get_result(connection)
        .optional()?
        .ok_or_else(ApiError::unauthorized)
}

pub async fn authenticate_token(state: &SharedState, token: &str) -> ApiResult<CurrentUser> {
    SignedToken::parse(&state.session_keys, token)?
        .authenticate(state)
        .await
}

pub fn delete_session(connection: &mut PgConnection, session_id: Uuid) -> QueryResult<()> {
    diesel::delete(sessions::table.find(session_id))
        .execute(connection)
        .map(drop)
}

pub fn delete_expired_sessions(connection: &mut PgConnection) -> QueryResult<usize> {
    diesel::delete(sessions::table.filter(sessions::expires_at.lt(diesel::dsl::now)))
        .execute(connection)
}
