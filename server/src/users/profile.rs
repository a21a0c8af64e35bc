//! Validates and saves a profile.

use chrono::{DateTime, Utc};
use diesel::dsl::{exists, not, now};
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{ProfileField, User, load_user, lock_user};
use super::student_id::StudentId;
use crate::db::locks::{Lock, lock_shared};
use crate::db::{is_unique_violation, upper};
use crate::elections::roll::{record_tombstones, register_students};
use crate::error::{ApiError, ApiResult};
use crate::keys::BallotKeys;
use crate::limits::LIMITS;
use crate::profile_options::model::{OptionKind, ProfileOption, load_options};
use crate::schema::{allowed_domains, users};
use crate::validation::FieldErrors;

#[derive(Deserialize, ToSchema, AsChangeset)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = users, treat_none_as_null = true)]
pub struct ProfileInput {
    display_name: String,
    student_id: String,
    class_year: Option<i32>,
    department: Option<String>,
    residence_hall: Option<String>,
}

impl ProfileInput {
    fn restore_roster_values(&mut self, user: &User) {
        let user = user.clone();
        let is_supplied = |field| user.roster_fields.contains(&field);
        if let Some(name) = user
            .display_name
            .filter(|_| is_supplied(ProfileField::DisplayName))
        {
            self.display_name = name;
        }
        if let Some(id) = user
            .student_id
            .filter(|_| is_supplied(ProfileField::StudentId))
        {
            self.student_id = id;
        }
        if is_supplied(ProfileField::ClassYear) {
            self.class_year = user.class_year;
        }
        if is_supplied(ProfileField::Department) {
            self.department = user.department;
        }
        if is_supplied(ProfileField::ResidenceHall) {
            self.residence_hall = user.residence_hall;
        }
    }

    /// Returns the profile with its text trimmed.
    fn validate(self, user: &User, options: &[ProfileOption]) -> ApiResult<Self> {
        let mut errors = FieldErrors::default();
        let trim_value = |value: Option<String>| {
            Some(value?.trim().to_owned()).filter(|value| !value.is_empty())
        };
        let profile = Self {
            display_name: errors.require_text(
                "displayName",
                &self.display_name,
                LIMITS.display_name,
            ),
            student_id: self.student_id.trim().to_owned(),
            class_year: self.class_year,
            department: trim_value(self.department),
            residence_hall: trim_value(self.residence_hall),
        };
        if let Err(error) = StudentId::parse(&profile.student_id) {
            errors.add("studentId", error);
        }

        // A value that the user already has stays valid after its option is archived.
        let mut check_option = |kind: OptionKind, value: Option<String>, saved: Option<String>| {
            let is_offered =
                |value: &String| options.iter().any(|option| option.offers(kind, value));
            if value != saved && !value.as_ref().is_none_or(is_offered) {
                errors.add(&kind.to_string(), "Choose one from the list.");
            }
        };
        check_option(
            OptionKind::ClassYear,
            profile.class_year.map(|year| year.to_string()),
            user.class_year.map(|year| year.to_string()),
        );
        check_option(
            OptionKind::Department,
            profile.department.clone(),
            user.department.clone(),
        );
        check_option(
            OptionKind::ResidenceHall,
            profile.residence_hall.clone(),
            user.residence_hall.clone(),
        );
        errors.into_result().map(|()| profile)
    }
}

/// Call it first in a transaction.
pub fn save_profile(
    connection: &mut PgConnection,
    ballot_keys: &BallotKeys,
    user_id: Uuid,
    mut input: ProfileInput,
) -> ApiResult<User> {
    lock_shared(connection, Lock::VoterRolls)?;
    let user = lock_user(connection, user_id)?;
    input.restore_roster_values(&user);
    let profile = input.validate(&user, &load_options(connection)?)?;

    let is_same_id = |saved_id: &String| saved_id.eq_ignore_ascii_case(&profile.student_id);
    if !user.student_id.as_ref().is_none_or(is_same_id) {
        record_tombstones(connection, ballot_keys, &[user_id])?;
    }
    if !user.student_id.as_ref().is_some_and(is_same_id) {
        release_student_id(connection, &profile.student_id)?;
    }
    diesel::update(users::table.find(user_id))
        .set(&profile)
        .execute(connection)
        .map_err(convert_update_error)?;
    if !user.is_profile_complete {
        diesel::update(users::table.find(user_id))
            .set(users::profile_completed_at.eq(now))
            .execute(connection)?;
        register_students(connection, ballot_keys, &[user_id])?;
    }
    Ok(load_user(connection, user_id)?)
}

/// Takes `student_id` from an unlisted account whose domain is no longer allowed. The removal of the
/// domain recorded its tombstones.
fn release_student_id(connection: &mut PgConnection, student_id: &str) -> QueryResult<()> {
    let allowed_domain = allowed_domains::table.filter(
        users::email
            .assume_not_null()
            .like("%@".into_sql::<Text>().concat(allowed_domains::domain)),
    );
    diesel::update(users::table)
        .filter(upper(users::student_id).eq(student_id.to_uppercase()))
        .filter(not(users::is_listed).and(not(exists(allowed_domain))))
        .set((
            users::student_id.eq(None::<String>),
            users::profile_completed_at.eq(None::<DateTime<Utc>>),
        ))
        .execute(connection)
        .map(drop)
}

fn convert_update_error(error: diesel::result::Error) -> ApiError {
    if !is_unique_violation(&error, "users_student_id_key") {
        return error.into();
    }
    let message = "Another account has this student ID. Check it, or ask your election officers.";
    ApiError::conflict("student_id_taken", message).with_field("studentId")
}
