use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::file::{OptionalColumns, RosterRow};
use crate::schema::users;
use crate::users::model::ProfileField;

#[derive(Clone, PartialEq, Serialize, Deserialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = users)]
pub struct RosterStudent {
    #[diesel(select_expression = users::email.assume_not_null())]
    pub email: String,
    /// Empty for a stored user who has none.
    #[diesel(select_expression = coalesce(users::student_id, ""))]
    #[diesel(select_expression_type = coalesce<users::student_id, &'static str>)]
    pub student_id: String,
    #[diesel(column_name = display_name)]
    pub name: Option<String>,
    pub class_year: Option<i32>,
    pub department: Option<String>,
    pub residence_hall: Option<String>,
}

diesel::define_sql_function! {
    fn coalesce(value: diesel::sql_types::Nullable<diesel::sql_types::Text>, fallback: diesel::sql_types::Text) -> diesel::sql_types::Text;
}

impl From<RosterRow> for RosterStudent {
    fn from(row: RosterRow) -> Self {
        Self {
            email: row.email.to_string(),
            student_id: row.student_id.as_str().to_owned(),
            name: row.name,
            class_year: row.class_year,
            department: row.department,
            residence_hall: row.residence_hall,
        }
    }
}

impl RosterStudent {
    /// Student IDs are compared without case.
    pub fn get_student_id_key(&self) -> String {
        self.student_id.to_uppercase()
    }

    pub fn get_value(&self, field: ProfileField) -> Option<String> {
        match field {
            ProfileField::DisplayName => self.name.clone(),
            ProfileField::StudentId => Some(self.student_id.clone()),
            ProfileField::ClassYear => self.class_year.map(|year| year.to_string()),
            ProfileField::Department => self.department.clone(),
            ProfileField::ResidenceHall => self.residence_hall.clone(),
        }
    }

    /// An empty cell is the roster's answer too: a student without a hall cannot pick one. Only a
    /// missing name is left for the student to enter.
    pub fn get_supplied_fields(&self, roster_fields: &[ProfileField]) -> Vec<ProfileField> {
        let is_supplied = |field: &ProfileField| {
            self.get_value(*field).is_some()
                || (*field != ProfileField::DisplayName && roster_fields.contains(field))
        };
        PROFILE_FIELDS.into_iter().filter(is_supplied).collect()
    }
}

pub const PROFILE_FIELDS: [ProfileField; 5] = [
    ProfileField::DisplayName,
    ProfileField::StudentId,
    ProfileField::ClassYear,
    ProfileField::Department,
    ProfileField::ResidenceHall,
];

pub fn get_roster_fields(columns: OptionalColumns) -> Vec<ProfileField> {
    let has_column = |field: &ProfileField| match field {
        ProfileField::DisplayName => columns.name,
        ProfileField::StudentId => true,
        ProfileField::ClassYear => columns.class_year,
        ProfileField::Department => columns.department,
        ProfileField::ResidenceHall => columns.residence_hall,
    };
    PROFILE_FIELDS.into_iter().filter(has_column).collect()
}
