use chrono::{DateTime, Utc};
use diesel::deserialize::FromSqlRow;
use diesel::expression::AsExpression;
use diesel::prelude::*;
use diesel::sql_types::Text;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::db::impl_text_enum;
use crate::schema::users;

/// Each role includes the rights of the ones before it.
#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Serialize,
    Deserialize,
    ToSchema,
    AsExpression,
    FromSqlRow,
)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text)]
pub enum Role {
    Student,
    Officer,
    Admin,
}
impl_text_enum!(Role);

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow,
)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text)]
pub enum ProfileField {
    DisplayName,
    StudentId,
    ClassYear,
    Department,
    ResidenceHall,
}
impl_text_enum!(ProfileField);

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, AsExpression, FromSqlRow,
)]
#[serde(rename_all = "camelCase")]
#[diesel(sql_type = Text)]
pub enum NotificationKind {
    NewElection,
    Deadline,
    Update,
    Results,
}
impl_text_enum!(NotificationKind);

/// A user that has not been deleted.
#[derive(Clone, Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: Uuid,
    #[diesel(select_expression = users::email.assume_not_null())]
    pub email: String,
    #[schema(required)]
    pub display_name: Option<String>,
    #[schema(required)]
    pub student_id: Option<String>,
    #[schema(required)]
    pub class_year: Option<i32>,
    #[schema(required)]
    pub department: Option<String>,
    #[schema(required)]
    pub residence_hall: Option<String>,
    pub role: Role,
    #[diesel(select_expression = users::profile_completed_at.is_not_null())]
    pub is_profile_complete: bool,
    /// The fields that the roster supplies, which the user cannot edit.
    pub roster_fields: Vec<ProfileField>,
    pub muted_kinds: Vec<NotificationKind>,
    #[schema(required)]
    pub email_verified_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
}

impl User {
    pub fn is_listed(&self) -> bool {
        !self.roster_fields.is_empty()
    }
}

pub fn load_user(connection: &mut PgConnection, user_id: Uuid) -> QueryResult<User> {
    users::table
        .find(user_id)
        .filter(users::deleted_at.is_null())
        .select(User::as_select())
        .get_result(connection)
}

/// Loads the user and blocks other changes to it until the transaction ends.
pub fn lock_user(connection: &mut PgConnection, user_id: Uuid) -> QueryResult<User> {
    users::table
        .find(user_id)
        .filter(users::deleted_at.is_null())
        .select(User::as_select())
        .for_no_key_update()
        .get_result(connection)
}
