//! Deletes accounts. The row of a deleted user remains, because participations and audit events
//! refer to its id.

use chrono::{DateTime, Utc};
use diesel::dsl::{exists, not, now};
use diesel::prelude::*;
use uuid::Uuid;

use super::model::{NotificationKind, ProfileField, Role, User, lock_user};
use crate::admin::roles::require_other_admin;
use crate::db::locks::{Lock, lock_exclusive, lock_shared};
use crate::elections::roll::{record_tombstones, register_students};
use crate::error::ApiResult;
use crate::keys::BallotKeys;
use crate::notifications::erase_notifications;
use crate::schema::{
    election_officers, elections, email_codes, passkey_challenges, passkeys, sessions, users,
};

/// Call it first in a transaction.
pub fn delete_account(
    connection: &mut PgConnection,
    ballot_keys: &BallotKeys,
    user_id: Uuid,
) -> ApiResult<()> {
    lock_shared(connection, Lock::VoterRolls)?;
    lock_exclusive(connection, Lock::Administration)?;
    let user = lock_user(connection, user_id)?;
    if user.role == Role::Admin {
        require_other_admin(connection, user_id)?;
    }
    record_tombstones(connection, ballot_keys, &[user_id])?;
    erase_users(connection, &[user_id])?;
    if user.is_listed() {
        let new_id = restore_roster_row(connection, user)?;
        register_students(connection, ballot_keys, &[new_id])?;
    }
    Ok(())
}

/// Removes everything that identifies the users or lets them sign in. The caller has recorded their
/// tombstones.
pub fn erase_users(connection: &mut PgConnection, user_ids: &[Uuid]) -> QueryResult<()> {
    let erased_users = users::table.filter(users::id.eq_any(user_ids));
    let addresses = erased_users.clone().select(users::email.assume_not_null());
    diesel::delete(email_codes::table.filter(email_codes::email.eq_any(addresses)))
        .execute(connection)?;
    diesel::update(erased_users)
        .set((
            users::email.eq(None::<String>),
            users::display_name.eq(None::<String>),
            users::student_id.eq(None::<String>),
            users::class_year.eq(None::<i32>),
            users::department.eq(None::<String>),
            users::residence_hall.eq(None::<String>),
            users::role.eq(Role::Student),
            users::roster_fields.eq(Vec::<ProfileField>::new()),
            users::muted_kinds.eq(Vec::<NotificationKind>::new()),
            users::email_verified_at.eq(None::<DateTime<Utc>>),
            users::profile_completed_at.eq(None::<DateTime<Utc>>),
            users::created_at.eq(now),
            users::deleted_at.eq(now),
        ))
        .execute(connection)?;

    diesel::delete(sessions::table.filter(sessions::user_id.eq_any(user_ids)))
        .execute(connection)?;
    diesel::delete(passkeys::table.filter(passkeys::user_id.eq_any(user_ids)))
        .execute(connection)?;
    diesel::delete(passkey_challenges::table.filter(passkey_challenges::user_id.eq_any(user_ids)))
        .execute(connection)?;
    erase_notifications(connection, user_ids)?;
    let own_election = elections::table
        .filter(elections::id.eq(election_officers::election_id))
        .filter(elections::created_by.eq(election_officers::user_id));
    diesel::delete(election_officers::table)
        .filter(election_officers::user_id.eq_any(user_ids))
        .filter(not(exists(own_election)))
        .execute(connection)?;
    Ok(())
}

/// The roster is the university's record, so a listed student remains on it as a new row that has
/// only the roster's values.
fn restore_roster_row(connection: &mut PgConnection, user: User) -> QueryResult<Uuid> {
    let is_supplied = |field| user.roster_fields.contains(&field);
    diesel::insert_into(users::table)
        .values((
            users::email.eq(user.email),
            users::student_id.eq(user.student_id),
            users::display_name.eq(user
                .display_name
                .filter(|_| is_supplied(ProfileField::DisplayName))),
            users::class_year.eq(user
                .class_year
                .filter(|_| is_supplied(ProfileField::ClassYear))),
            users::department.eq(user
                .department
                .filter(|_| is_supplied(ProfileField::Department))),
            users::residence_hall.eq(user
                .residence_hall
                .filter(|_| is_supplied(ProfileField::ResidenceHall))),
            users::roster_fields.eq(&user.roster_fields),
        ))
        .returning(users::id)
        .get_result(connection)
}
