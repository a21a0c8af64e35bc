//! Writes a roster plan. The caller holds `Lock::VoterRolls` exclusively.

use chrono::{DateTime, Utc};
use diesel::prelude::*;
use diesel::sql_types::{self, Array, Integer, Nullable, Text};
use uuid::Uuid;

use super::plan::{Listing, RosterPlan, StoredUser};
use crate::elections::roll::{record_tombstones, register_roster_students};
use crate::keys::BallotKeys;
use crate::schema::{sessions, users};
use crate::users::deletion::erase_users;
use crate::users::model::{ProfileField, Role};

pub fn apply_plan(
    connection: &mut PgConnection,
    keys: &BallotKeys,
    plan: &RosterPlan,
) -> QueryResult<()> {
    let changed_users = find_changed_users(plan, |listing, user| {
        let (new, old) = (&listing.values, &user.values);
        has_new_student_id(listing, user)
            || (new.class_year, &new.department, &new.residence_hall)
                != (old.class_year, &old.department, &old.residence_hall)
    });
    let removed_users = find_unlisted_users(plan, |user| plan.was_student(user));
    // This is what stops a student who moves hall from joining a second hall's open election.
    record_tombstones(connection, keys, &[changed_users, removed_users].concat())?;

    remove_unlisted_users(connection, plan)?;
    // Cleared first, because two students can exchange their IDs.
    let renumbered_users = find_changed_users(plan, has_new_student_id);
    diesel::update(users::table.filter(users::id.eq_any(renumbered_users)))
        .set(users::student_id.eq(None::<String>))
        .execute(connection)?;

    let (new_students, known_students): (Vec<_>, Vec<_>) =
        plan.listings.iter().partition(|listing| {
            let stored = listing.stored.as_ref();
            stored.is_none_or(|user| !plan.was_student(user) || has_new_student_id(listing, user))
        });
    upsert_listings(connection, &known_students)?;
    let new_student_ids = upsert_listings(connection, &new_students)?;
    register_roster_students(connection, keys, &new_student_ids)
}

fn has_new_student_id(listing: &Listing, user: &StoredUser) -> bool {
    listing.values.get_student_id_key() != user.values.get_student_id_key()
}

fn find_changed_users(
    plan: &RosterPlan,
    is_changed: impl Fn(&Listing, &StoredUser) -> bool,
) -> Vec<Uuid> {
    let find_id = |listing: &Listing| {
        let user = listing.stored.as_ref()?;
        is_changed(listing, user).then_some(user.id)
    };
    plan.listings.iter().filter_map(find_id).collect()
}

fn find_unlisted_users(plan: &RosterPlan, is_match: impl Fn(&StoredUser) -> bool) -> Vec<Uuid> {
    let users = plan.unlisted_users.iter();
    users
        .filter(|user| is_match(user))
        .map(|user| user.id)
        .collect()
}

fn remove_unlisted_users(connection: &mut PgConnection, plan: &RosterPlan) -> QueryResult<()> {
    let is_unused = |user: &StoredUser| !user.has_signed_in && user.role == Role::Student;
    erase_users(connection, &find_unlisted_users(plan, is_unused))?;

    let formerly_listed = find_unlisted_users(plan, |user| user.is_listed && !is_unused(user));
    diesel::update(users::table.filter(users::id.eq_any(formerly_listed)))
        .set(users::roster_fields.eq(Vec::<ProfileField>::new()))
        .execute(connection)?;

    // An account whose student ID the roster gives to another address must not block that address.
    // It is signed out so that it does not cast the ballot that the address inherits, except for an
    // administrator, who may sign in without being listed.
    let is_superseded = |user: &StoredUser| {
        plan.student_id_keys
            .contains(&user.values.get_student_id_key())
    };
    diesel::update(users::table.filter(users::id.eq_any(find_unlisted_users(plan, is_superseded))))
        .set((
            users::student_id.eq(None::<String>),
            users::profile_completed_at.eq(None::<DateTime<Utc>>),
        ))
        .execute(connection)?;
    let signed_out_users =
        find_unlisted_users(plan, |user| is_superseded(user) && user.role != Role::Admin);
    diesel::delete(sessions::table.filter(sessions::user_id.eq_any(signed_out_users)))
        .execute(connection)
        .map(drop)
}

#[derive(QueryableByName)]
struct UserId {
    #[diesel(sql_type = sql_types::Uuid)]
    id: Uuid,
}

fn upsert_listings(connection: &mut PgConnection, listings: &[&Listing]) -> QueryResult<Vec<Uuid>> {
    fn collect_column<'a, T>(listings: &[&'a Listing], get_cell: fn(&'a Listing) -> T) -> Vec<T> {
        listings.iter().map(|listing| get_cell(listing)).collect()
    }
    // Joined, because `unnest` would flatten an array of arrays.
    let join_fields = |listing: &Listing| {
        let names: Vec<_> = listing.fields.iter().map(ToString::to_string).collect();
        names.join(",")
    };
    let rows: Vec<UserId> = diesel::sql_query(
        "INSERT INTO users
             (email, student_id, display_name, class_year, department, residence_hall, roster_fields)
         SELECT email, student_id, name, class_year, department, hall, string_to_array(fields, ',')
         FROM unnest($1, $2, $3, $4, $5, $6, $7)
             AS listing (email, student_id, name, class_year, department, hall, fields)
         ON CONFLICT (email) DO UPDATE SET
             student_id = excluded.student_id, display_name = excluded.display_name,
             class_year = excluded.class_year, department = excluded.department,
             residence_hall = excluded.residence_hall, roster_fields = excluded.roster_fields
         RETURNING id",
    )
    .bind::<Array<Text>, _>(collect_column(listings, |listing| &listing.values.email))
    .bind::<Array<Text>, _>(collect_column(listings, |listing| &listing.values.student_id))
    .bind::<Array<Nullable<Text>>, _>(collect_column(listings, |listing| &listing.values.name))
    .bind::<Array<Nullable<Integer>>, _>(collect_column(listings, |listing| listing.values.class_year))
    .bind::<Array<Nullable<Text>>, _>(collect_column(listings, |listing| &listing.values.department))
    .bind::<Array<Nullable<Text>>, _>(collect_column(listings, |listing| &listing.values.residence_hall))
    .bind::<Array<Text>, _>(collect_column(listings, join_fields))
    .load(connection)?;
    Ok(rows.into_iter().map(|row| row.id).collect())
}
