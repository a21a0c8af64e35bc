//! Who may sign in, and which addresses may have an account.

use actix_web::http::StatusCode;
use diesel::dsl::{exists, now};
use diesel::prelude::*;
use uuid::Uuid;

use crate::db::locks::{Lock, lock_exclusive, lock_shared};
use crate::error::{ApiError, ApiResult};
use crate::schema::{allowed_domains, roster, users};
use crate::users::email::{EmailAddress, get_local_part};
use crate::users::model::Role;

/// Requires an allowed domain and, once there is a roster, a listed student or an administrator.
pub fn require_admission(connection: &mut PgConnection, email: &EmailAddress) -> ApiResult<()> {
    let listed_or_admin = users::table
        .filter(users::email.eq(email.as_str()))
        .filter(users::is_listed.or(users::role.eq(Role::Admin)));
    let (is_domain_allowed, has_roster, is_listed_or_admin): (bool, bool, bool) = diesel::select((
        exists(allowed_domains::table.find(email.get_domain())),
        exists(roster::table.select(roster::id)),
        exists(listed_or_admin),
    ))
    .get_result(connection)?;
    if !is_domain_allowed {
        let message = "Use your university e-mail address.";
        return Err(ApiError::invalid("domain_not_allowed", message).with_field("email"));
    }
    if has_roster && !is_listed_or_admin {
        let message = "This address isn't on the university's list of students. \
                       Try the address that the registrar has, or ask your election officers.";
        let error = ApiError::new(StatusCode::FORBIDDEN, "not_on_roster", message);
        return Err(error.with_field("email"));
    }
    Ok(())
}

/// Returns the user of an address whose owner has just proved control of it. Call it first in a
/// transaction.
pub fn admit_user(connection: &mut PgConnection, email: &EmailAddress) -> ApiResult<Uuid> {
    lock_shared(connection, Lock::VoterRolls)?;
    require_admission(connection, email)?;
    let user_id = find_or_create_user(connection, email)?;
    diesel::update(users::table.find(user_id))
        .filter(users::email_verified_at.is_null())
        .set(users::email_verified_at.eq(now))
        .execute(connection)?;
    Ok(user_id)
}

/// Refuses to create a second account for one local part. The roster creates its rows itself, so it
/// can list both addresses. The caller holds [`Lock::VoterRolls`].
pub fn find_or_create_user(connection: &mut PgConnection, email: &EmailAddress) -> ApiResult<Uuid> {
    let local_part = get_local_part(email.as_str());
    lock_exclusive(connection, Lock::for_local_part(local_part))?;
    let existing_id = users::table
        .filter(users::email.eq(email.as_str()))
        .select(users::id)
        .for_no_key_update()
        .get_result(connection)
        .optional()?;
    if let Some(user_id) = existing_id {
        return Ok(user_id);
    }
    if let Some(other_address) = find_registered_address(connection, local_part)? {
        let message = format!(
            "There's already an account for {other_address}. Sign in with that address instead."
        );
        return Err(ApiError::conflict("other_address_registered", message));
    }
    Ok(diesel::insert_into(users::table)
        .values(users::email.eq(email.as_str()))
        .returning(users::id)
        .get_result(connection)?)
}

fn find_registered_address(
    connection: &mut PgConnection,
    local_part: &str,
) -> QueryResult<Option<String>> {
    let domains: Vec<String> = allowed_domains::table
        .select(allowed_domains::domain)
        .load(connection)?;
    let addresses = domains
        .iter()
        .map(|domain| format!("{local_part}@{domain}"));
    users::table
        .filter(users::email.eq_any(addresses))
        .select(users::email.assume_not_null())
        .first(connection)
        .optional()
}
