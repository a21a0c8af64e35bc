//! Which students an election's filters admit.

use std::fmt::Display;
use std::str::FromStr;

use actix_web::post;
use actix_web::web::{Json, Payload};
use diesel::prelude::*;
use diesel::sql_types::{Array, BigInt, Integer, Text};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::auth::current_user::Officer;
use crate::error::ApiResult;
use crate::http::read_large_json;
use crate::limits::{CLASS_YEARS, LIMITS};
use crate::profile_options::model::OptionKind;
use crate::profile_options::resolver::OptionResolver;
use crate::roster::load_roster_fields;
use crate::state::SharedState;
use crate::users::email::EmailAddress;
use crate::users::model::ProfileField;
use crate::validation::FieldErrors;

const MAX_FILTER_VALUE_COUNT: usize = 2_000;

/// Whether the user `u` can be on a voter roll: listed on the roster, or without a roster, registered
/// on an allowed domain.
pub const IS_STUDENT_SQL: &str = "(u.student_id IS NOT NULL AND (u.is_listed OR (
    NOT EXISTS (SELECT FROM roster)
    AND split_part(u.email, '@', 2) IN (SELECT domain FROM allowed_domains)
)))";

/// Whether each non-empty filter of the election `e` contains the value of the user `u`. It is null,
/// not false, when a filter meets a missing value.
pub const MATCHES_FILTERS_SQL: &str = "(
    (e.class_years = '{}' OR u.class_year = ANY (e.class_years))
    AND (e.departments = '{}' OR u.department = ANY (e.departments))
    AND (e.halls = '{}' OR u.residence_hall = ANY (e.halls))
    AND (NOT e.has_member_list OR EXISTS (
        SELECT FROM election_members m WHERE m.election_id = e.id AND m.email = u.email
    ))
)";

/// An empty filter admits everyone.
#[derive(Clone, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EligibilityInput {
    #[serde(default)]
    pub class_years: Vec<i32>,
    #[serde(default)]
    pub departments: Vec<String>,
    #[serde(default)]
    pub halls: Vec<String>,
    #[serde(default)]
    pub member_emails: Vec<String>,
}

impl EligibilityInput {
    /// Checks and trims each value, and sorts the member list without its repeated addresses.
    pub fn normalize(&mut self, errors: &mut FieldErrors) {
        for (field, count, max_count) in [
            (
                "eligibility.classYears",
                self.class_years.len(),
                MAX_FILTER_VALUE_COUNT,
            ),
            (
                "eligibility.departments",
                self.departments.len(),
                MAX_FILTER_VALUE_COUNT,
            ),
            (
                "eligibility.halls",
                self.halls.len(),
                MAX_FILTER_VALUE_COUNT,
            ),
            (
                "eligibility.memberEmails",
                self.member_emails.len(),
                LIMITS.member_count,
            ),
        ] {
            if count > max_count {
                return errors.add(field, format!("A list can have up to {max_count} entries."));
            }
        }
        if !self
            .class_years
            .iter()
            .all(|year| CLASS_YEARS.contains(year))
        {
            errors.add(
                "eligibility.classYears",
                "Choose class years from the list.",
            );
        }
        for value in &mut self.departments {
            *value = errors.require_text("eligibility.departments", value, LIMITS.option_value);
        }
        for value in &mut self.halls {
            *value = errors.require_text("eligibility.halls", value, LIMITS.option_value);
        }
        for text in &mut self.member_emails {
            match EmailAddress::parse(text) {
                Ok(address) => *text = address.to_string(),
                Err(_) => errors.add(
                    "eligibility.memberEmails",
                    format!("“{text:.80}” isn't an e-mail address."),
                ),
            }
        }
        sort_distinct(&mut self.member_emails);
    }

    /// Replaces each value that names a profile option, in any case or by a former name, with the
    /// option's value. Then sorts each filter and removes its repeated values.
    pub fn resolve_options(&mut self, connection: &mut PgConnection) -> QueryResult<()> {
        let resolver = OptionResolver::load(connection)?;
        resolve_filter(&resolver, OptionKind::ClassYear, &mut self.class_years);
        resolve_filter(&resolver, OptionKind::Department, &mut self.departments);
        resolve_filter(&resolver, OptionKind::ResidenceHall, &mut self.halls);
        Ok(())
    }
}

fn resolve_filter<T: Display + FromStr + Ord>(
    resolver: &OptionResolver,
    kind: OptionKind,
    values: &mut Vec<T>,
) {
    for value in values.iter_mut() {
        resolver.normalize_value(kind, value);
    }
    sort_distinct(values);
}

fn sort_distinct<T: Ord>(values: &mut Vec<T>) {
    values.sort();
    values.dedup();
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EligibilityCount {
    student_count: i64,
    has_roster: bool,
    /// The profile fields that come from the roster. Students enter the others themselves.
    roster_fields: Vec<ProfileField>,
    /// Addresses in `memberEmails` that belong to no known student.
    unknown_member_count: i64,
}

#[derive(QueryableByName)]
struct Counts {
    #[diesel(sql_type = BigInt)]
    student_count: i64,
    #[diesel(sql_type = BigInt)]
    known_member_count: i64,
}

/// Counts the students that unsaved filters match now.
#[utoipa::path(request_body = EligibilityInput, responses((status = 200, body = EligibilityCount)))]
#[post("/manage/eligibility-count")]
pub(super) async fn count_eligible_students(
    state: SharedState,
    _: Officer,
    payload: Payload,
) -> ApiResult<Json<EligibilityCount>> {
    let mut filters: EligibilityInput = read_large_json(payload).await?;
    let mut errors = FieldErrors::default();
    filters.normalize(&mut errors);
    errors.into_result()?;

    let count = state.run_query(move |connection, _| {
        filters.resolve_options(connection)?;
        let counts = count_matches(connection, &filters)?;
        let roster_fields = load_roster_fields(connection)?;
        Ok(EligibilityCount {
            student_count: counts.student_count,
            has_roster: roster_fields.is_some(),
            roster_fields: roster_fields.unwrap_or_default(),
            unknown_member_count: filters.member_emails.len() as i64 - counts.known_member_count,
        })
    });
    count.await.map(Json)
}

fn count_matches(connection: &mut PgConnection, filters: &EligibilityInput) -> QueryResult<Counts> {
    // The two CTEs stand in for the tables that a saved election's filters are read from.
    diesel::sql_query(format!(
        "WITH e AS (
             SELECT 0 AS id, $1 AS class_years, $2 AS departments, $3 AS halls,
                    cardinality($4) > 0 AS has_member_list
         ), election_members AS (SELECT 0 AS election_id, unnest($4) AS email)
         SELECT
             (SELECT count(*) FROM users u, e WHERE {IS_STUDENT_SQL} AND {MATCHES_FILTERS_SQL})
                 AS student_count,
             (SELECT count(*) FROM users u WHERE {IS_STUDENT_SQL} AND u.email = ANY ($4))
                 AS known_member_count"
    ))
    .bind::<Array<Integer>, _>(&filters.class_years)
    .bind::<Array<Text>, _>(&filters.departments)
    .bind::<Array<Text>, _>(&filters.halls)
    .bind::<Array<Text>, _>(&filters.member_emails)
    .get_result(connection)
}
