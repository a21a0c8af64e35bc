//! Compares a new roster with the stored users. It reads and writes nothing.

use std::collections::HashMap;

use diesel::prelude::*;
use uuid::Uuid;

use super::entry::RosterStudent;
use crate::schema::users;
use crate::users::model::{ProfileField, Role};

#[derive(Queryable, Selectable)]
#[diesel(table_name = users)]
pub struct StoredUser {
    pub id: Uuid,
    #[diesel(embed)]
    pub values: RosterStudent,
    pub roster_fields: Vec<ProfileField>,
    pub is_listed: bool,
    pub role: Role,
    #[diesel(select_expression = users::email_verified_at.is_not_null())]
    pub has_signed_in: bool,
    #[diesel(select_expression = users::profile_completed_at.is_not_null())]
    pub has_profile: bool,
}

/// A student of the new roster whose row must be written.
pub struct Listing {
    pub values: RosterStudent,
    pub fields: Vec<ProfileField>,
    /// The user who has the same address.
    pub stored: Option<StoredUser>,
}

pub struct RosterPlan {
    pub had_roster: bool,
    pub listings: Vec<Listing>,
    /// The users whom the new roster does not list, by address.
    pub unlisted_users: Vec<StoredUser>,
    /// The new roster's student IDs, in upper case.
    pub student_id_keys: std::collections::HashSet<String>,
}

impl RosterPlan {
    /// Whether the user could be on a voter roll before this import.
    pub fn was_student(&self, user: &StoredUser) -> bool {
        user.is_listed || (!self.had_roster && user.has_profile)
    }
}

pub fn create_plan(
    students: Vec<RosterStudent>,
    roster_fields: &[ProfileField],
    stored_users: Vec<StoredUser>,
    had_roster: bool,
) -> RosterPlan {
    let student_id_keys = students
        .iter()
        .map(RosterStudent::get_student_id_key)
        .collect();
    let mut users_by_email: HashMap<_, _> = stored_users
        .into_iter()
        .map(|user| (user.values.email.clone(), user))
        .collect();

    let mut listings = Vec::new();
    for mut values in students {
        let fields = values.get_supplied_fields(roster_fields);
        let stored = users_by_email.remove(&values.email);
        if let Some(user) = &stored {
            if user.has_profile {
                keep_own_values(&mut values, &fields, &user.values);
            }
            if user.values == values && user.roster_fields == fields {
                continue;
            }
        }
        listings.push(Listing {
            values,
            fields,
            stored,
        });
    }

    let mut unlisted_users: Vec<_> = users_by_email.into_values().collect();
    unlisted_users.sort_by(|a, b| a.values.email.cmp(&b.values.email));
    RosterPlan {
        had_roster,
        listings,
        unlisted_users,
        student_id_keys,
    }
}

/// A field that the roster does not supply keeps the value in the student's profile.
fn keep_own_values(
    values: &mut RosterStudent,
    supplied_fields: &[ProfileField],
    own: &RosterStudent,
) {
    if !supplied_fields.contains(&ProfileField::DisplayName) {
        values.name = own.name.clone();
    }
    if !supplied_fields.contains(&ProfileField::ClassYear) {
        values.class_year = own.class_year;
    }
    if !supplied_fields.contains(&ProfileField::Department) {
        values.department = own.department.clone();
    }
    if !supplied_fields.contains(&ProfileField::ResidenceHall) {
        values.residence_hall = own.residence_hall.clone();
    }
}
