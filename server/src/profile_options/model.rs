use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::db::impl_text_enum;
use crate::error::ApiResult;
use crate::limits::{CLASS_YEARS, LIMITS};
use crate::schema::profile_options;
use crate::validation::FieldErrors;

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    AsExpression,
    FromSqlRow,
)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text)]
pub enum OptionKind {
    ClassYear,
    Department,
    ResidenceHall,
}
impl_text_enum!(OptionKind);

impl OptionKind {
    /// Returns the value as it is stored: trimmed, and a class year without sign or leading zeros.
    pub fn parse_value(self, text: &str) -> ApiResult<String> {
        let mut errors = FieldErrors::default();
        let mut value = errors.require_text("value", text, LIMITS.option_value);
        if self == Self::ClassYear {
            match value.parse().ok().filter(|year| CLASS_YEARS.contains(year)) {
                Some(year) => value = i32::to_string(&year),
                None => errors.add("value", "Enter a year, such as 2030."),
            }
        }
        errors.into_result().map(|()| value)
    }
}

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
pub struct ProfileOption {
    pub id: Uuid,
    pub kind: OptionKind,
    pub value: String,
    /// An archived option stays on the profiles and filters that have it, and is offered to no other.
    pub is_archived: bool,
}

impl ProfileOption {
    pub fn offers(&self, kind: OptionKind, value: &str) -> bool {
        !self.is_archived && self.kind == kind && self.value == value
    }
}

diesel::define_sql_function!(fn lower(text: Text) -> Text);

/// Includes archived options.
pub fn load_options(connection: &mut PgConnection) -> QueryResult<Vec<ProfileOption>> {
    profile_options::table
        .select(ProfileOption::as_select())
        .order((profile_options::kind, lower(profile_options::value)))
        .load(connection)
}
