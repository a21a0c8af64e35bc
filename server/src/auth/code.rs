//! One-time codes sent by mail, and their rate limits.
//!
//! The limits are per address and purpose. Anyone can request and guess sign-in codes for an address,
//! so these must not stop its owner from confirming a ballot.

use actix_web::http::StatusCode;
use chrono::{DateTime, TimeDelta, Utc};
use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};

use crate::db::{get_database_time, impl_text_enum};
use crate::error::{ApiError, ApiResult};
use crate::keys::KeyedHasher;
use crate::mail::build_code_mail;
use crate::schema::email_codes;
use crate::state::SharedState;
use crate::users::email::EmailAddress;

pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
pub const RESEND_COOLDOWN: TimeDelta = TimeDelta::seconds(30);
const MAX_FAILURES_PER_CODE: i32 = 5;
/// From this many wrong attempts on, each one starts a lockout.
const LOCKOUT_FAILURE_COUNT: i32 = 10;
const LOCKOUT_DURATION: TimeDelta = TimeDelta::minutes(15);
/// The count of wrong attempts restarts after a correct code, or after this long without one.
const FAILURE_RETENTION: TimeDelta = TimeDelta::days(1);

#[derive(Clone, Copy, Debug, Serialize, Deserialize, AsExpression, FromSqlRow)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text)]
pub enum CodePurpose {
    SignIn,
    Confirmation,
}
impl_text_enum!(CodePurpose);

/// Identifies a row of `email_codes`.
#[derive(Clone)]
pub struct CodeKey {
    pub email: EmailAddress,
    pub purpose: CodePurpose,
}

impl CodeKey {
    fn get_primary_key(&self) -> (&str, CodePurpose) {
        (self.email.as_str(), self.purpose)
    }

    fn hash_code(&self, hasher: &KeyedHasher, code: &str) -> Vec<u8> {
        let purpose = self.purpose.to_string();
        let parts = [self.email.as_str(), &purpose, code].map(str::as_bytes);
        hasher.hash_parts(&parts).to_vec()
    }
}

#[derive(Queryable, Selectable, AsChangeset)]
#[diesel(table_name = email_codes, treat_none_as_null = true)]
struct CodeState {
    code_hash: Option<Vec<u8>>,
    code_expires_at: Option<DateTime<Utc>>,
    pending_code_hash: Option<Vec<u8>>,
    pending_code_expires_at: Option<DateTime<Utc>>,
    code_failure_count: i32,
    requested_at: Option<DateTime<Utc>>,
    failure_count: i32,
    failed_at: Option<DateTime<Utc>>,
}

impl CodeState {
    fn require_no_lockout(&self, now: DateTime<Utc>) -> ApiResult<()> {
        let wait = get_remaining_time(self.failed_at, LOCKOUT_DURATION, now);
        match wait.filter(|_| self.failure_count >= LOCKOUT_FAILURE_COUNT) {
            Some(wait) => Err(create_rate_limit_error("Too many wrong codes.", wait)),
            None => Ok(()),
        }
    }

    fn require_no_cooldown(&self, now: DateTime<Utc>) -> ApiResult<()> {
        match get_remaining_time(self.requested_at, RESEND_COOLDOWN, now) {
            Some(wait) => Err(create_rate_limit_error("We just sent you a code.", wait)),
            None => Ok(()),
        }
    }

    fn get_valid_hashes(&self, now: DateTime<Utc>) -> Vec<&Vec<u8>> {
        if self.code_failure_count >= MAX_FAILURES_PER_CODE {
            return Vec::new();
        }
        [
            (&self.code_hash, self.code_expires_at),
            (&self.pending_code_hash, self.pending_code_expires_at),
        ]
        .into_iter()
        .filter(|(_, expires_at)| expires_at.is_some_and(|time| time > now))
        .filter_map(|(hash, _)| hash.as_ref())
        .collect()
    }

    fn record_request(&mut self, code_hash: Vec<u8>, now: DateTime<Utc>) {
        if self.get_valid_hashes(now).is_empty() {
            self.code_hash = None;
            self.code_failure_count = 0;
        }
        self.pending_code_hash = Some(code_hash);
        self.pending_code_expires_at = Some(now + CODE_LIFETIME);
        self.requested_at = Some(now);
    }

    fn record_failure(&mut self, now: DateTime<Utc>) {
        if get_remaining_time(self.failed_at, FAILURE_RETENTION, now).is_none() {
            self.failure_count = 0;
        }
        self.failure_count += 1;
        self.code_failure_count += 1;
        self.failed_at = Some(now);
    }
}

fn get_remaining_time(
    started_at: Option<DateTime<Utc>>,
    duration: TimeDelta,
    now: DateTime<Utc>,
) -> Option<TimeDelta> {
    Some(started_at? + duration - now).filter(|remaining| *remaining > TimeDelta::zero())
}

fn create_rate_limit_error(reason: &str, wait: TimeDelta) -> ApiError {
    let seconds = wait.as_seconds_f64().ceil() as u32;
    let duration = match seconds {
        0..=1 => "a second".to_owned(),
        2..=60 => format!("{seconds} seconds"),
        _ => format!("{} minutes", seconds.div_ceil(60)),
    };
    let message = format!("{reason} Try again in {duration}.");
    ApiError::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", message).with_retry_after(seconds)
}

fn create_expired_error() -> ApiError {
    ApiError::invalid("code_expired", "That code has expired. Ask for a new one.")
        .with_field("code")
}

/// Mails a new code to the key that `load_key` returns, and returns its address.
///
/// The code is stored first, so that it works whatever fails after the mail has left. It replaces the
/// previous code only once the mail is sent. No database connection is held while sending.
pub async fn send_code(
    state: &SharedState,
    load_key: impl FnOnce(&mut PgConnection) -> ApiResult<CodeKey> + Send + 'static,
) -> ApiResult<EmailAddress> {
    let (key, code_hash, message) = state
        .run_transaction(|connection, state| {
            let key = load_key(connection)?;
            let code = format!("{:06}", rand::random_range(0..1_000_000));
            let code_hash = key.hash_code(&state.code_hasher, &code);
            store_pending_code(connection, &key, code_hash.clone())?;
            let message = build_code_mail(&state.config, &key.email, key.purpose, &code)
                .map_err(ApiError::internal)?;
            Ok((key, code_hash, message))
        })
        .await?;
    let email = key.email.clone();

    let delivery = state.mailer.send_message(message).await;
    let is_sent = delivery.is_ok();
    let update = state.run_query(move |connection, _| {
        if is_sent {
            promote_pending_code(connection, &key, &code_hash)
        } else {
            cancel_cooldown(connection, &key)
        }
    });
    if let Err(error) = update.await {
        tracing::error!(is_sent, %error, "cannot update email_codes after a delivery");
    }
    delivery.map(|()| email)
}

/// Starts a cooldown. Refuses a request during a cooldown or a lockout.
fn store_pending_code(
    connection: &mut PgConnection,
    key: &CodeKey,
    code_hash: Vec<u8>,
) -> ApiResult<()> {
    let mut code_state: CodeState = diesel::insert_into(email_codes::table)
        .values((
            email_codes::email.eq(key.email.as_str()),
            email_codes::purpose.eq(key.purpose),
        ))
        .on_conflict((email_codes::email, email_codes::purpose))
        // The update changes nothing. It locks and returns an existing row.
        .do_update()
        .set(email_codes::purpose.eq(key.purpose))
        .returning(CodeState::as_returning())
        .get_result(connection)?;
    let now = get_database_time(connection)?;
    code_state.require_no_lockout(now)?;
    code_state.require_no_cooldown(now)?;
    code_state.record_request(code_hash, now);
    diesel::update(email_codes::table.find(key.get_primary_key()))
        .set(&code_state)
        .execute(connection)?;
    Ok(())
}

fn promote_pending_code(
    connection: &mut PgConnection,
    key: &CodeKey,
    code_hash: &[u8],
) -> ApiResult<()> {
    diesel::update(email_codes::table.find(key.get_primary_key()))
        .filter(email_codes::pending_code_hash.eq(code_hash))
        .set((
            email_codes::code_hash.eq(email_codes::pending_code_hash),
            email_codes::code_expires_at.eq(email_codes::pending_code_expires_at),
            email_codes::pending_code_hash.eq(None::<Vec<u8>>),
            email_codes::pending_code_expires_at.eq(None::<DateTime<Utc>>),
            email_codes::code_failure_count.eq(0),
        ))
        .execute(connection)?;
    Ok(())
}

fn cancel_cooldown(connection: &mut PgConnection, key: &CodeKey) -> ApiResult<()> {
    diesel::update(email_codes::table.find(key.get_primary_key()))
        .set(email_codes::requested_at.eq(None::<DateTime<Utc>>))
        .execute(connection)?;
    Ok(())
}

/// Uses up the code if it is correct. Call it outside a transaction, because a rollback would undo
/// the count of a wrong attempt.
pub fn consume_code(
    connection: &mut PgConnection,
    hasher: &KeyedHasher,
    key: &CodeKey,
    typed_code: &str,
) -> ApiResult<()> {
    let code: String = typed_code.split_whitespace().collect();
    let code_hash = key.hash_code(hasher, &code);
    let is_correct = connection.transaction(|connection| {
        let row = email_codes::table.find(key.get_primary_key());
        let mut code_state = row
            .select(CodeState::as_select())
            .for_update()
            .get_result(connection)
            .optional()?
            .ok_or_else(create_expired_error)?;
        let now = get_database_time(connection)?;
        code_state.require_no_lockout(now)?;
        let valid_hashes = code_state.get_valid_hashes(now);
        if valid_hashes.is_empty() {
            return Err(create_expired_error());
        }
        if valid_hashes.contains(&&code_hash) {
            diesel::delete(row).execute(connection)?;
            return Ok(true);
        }
        code_state.record_failure(now);
        diesel::update(row).set(&code_state).execute(connection)?;
        Ok(false)
    })?;
    if !is_correct {
        let message = "That code isn't right. Check it and try again.";
        return Err(ApiError::invalid("wrong_code", message).with_field("code"));
    }
    Ok(())
}

/// Deletes the rows that hold neither a valid code nor a limit that still applies.
pub fn delete_expired_codes(connection: &mut PgConnection) -> QueryResult<usize> {
    use email_codes::{code_expires_at, failed_at, pending_code_expires_at, requested_at};
    let now = get_database_time(connection)?;
    let expired_rows = email_codes::table
        .filter(code_expires_at.is_null().or(code_expires_at.lt(now)))
        .filter(
            pending_code_expires_at
                .is_null()
                .or(pending_code_expires_at.lt(now)),
        )
        .filter(
            requested_at
                .is_null()
                .or(requested_at.lt(now - CODE_LIFETIME)),
        )
        .filter(
            failed_at
                .is_null()
                .or(failed_at.lt(now - FAILURE_RETENTION)),
        );
    diesel::delete(expired_rows).execute(connection)
}
