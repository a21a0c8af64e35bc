use actix_web::web::{Json, Path, Query};
use actix_web::{get, put};
use diesel::dsl::exists;
use diesel::prelude::*;
use diesel::sql_types::{Nullable, Text};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::audit::{AuditAction, NewAuditEvent};
use crate::auth::current_user::Admin;
use crate::db::locks::{Lock, lock_exclusive};
use crate::error::{ApiError, ApiResult};
use crate::http::Routes;
use crate::schema::users;
use crate::state::SharedState;
use crate::users::model::{Role, lock_user};
use crate::validation::FieldErrors;

const MAX_SEARCH_LENGTH: usize = 254;
const MAX_SEARCH_RESULT_COUNT: i64 = 50;

pub fn configure_routes(routes: &mut Routes) {
    routes.service(search_users).service(change_role);
}

/// An administrator who has never signed in does not count, because the address may be mistyped.
/// The caller holds [`Lock::Administration`].
pub fn require_other_admin(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<()> {
    let other_admins = users::table
        .filter(users::role.eq(Role::Admin))
        .filter(users::email_verified_at.is_not_null())
        .filter(users::id.ne(user_id));
    if diesel::select(exists(other_admins)).get_result(connection)? {
        return Ok(());
    }
    let message = "Hustings needs an administrator. Make someone else who has signed in one first.";
    Err(ApiError::conflict("last_admin", message))
}

/// Audits the change. Does nothing if the user already has the role.
pub fn set_role(
    connection: &mut PgConnection,
    user_id: Uuid,
    role: Role,
    actor_id: Option<Uuid>,
) -> ApiResult<()> {
    let row_count = diesel::update(users::table.find(user_id))
        .filter(users::role.ne(role))
        .set(users::role.eq(role))
        .execute(connection)?;
    if row_count > 0 {
        NewAuditEvent::new(AuditAction::RoleChanged, actor_id)
            .with_subject(user_id)
            .with_detail(role)
            .insert(connection)?;
    }
    Ok(())
}

#[derive(Serialize, ToSchema, Queryable, Selectable)]
#[serde(rename_all = "camelCase")]
#[diesel(table_name = users)]
struct UserSummary {
    id: Uuid,
    #[diesel(select_expression = users::email.assume_not_null())]
    email: String,
    #[schema(required)]
    display_name: Option<String>,
    role: Role,
}

#[derive(Serialize, ToSchema)]
struct UserList {
    items: Vec<UserSummary>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct UserSearch {
    /// Part of an address.
    #[param(nullable = false)]
    email: Option<String>,
}

diesel::define_sql_function!(fn strpos(text: Nullable<Text>, substring: Text) -> Nullable<Integer>);

/// At most 50 users whose address contains `email`. Without it, the officers and administrators.
#[utoipa::path(params(UserSearch), responses((status = 200, body = UserList)))]
#[get("/admin/users")]
async fn search_users(
    state: SharedState,
    _admin: Admin,
    search: Query<UserSearch>,
) -> ApiResult<Json<UserList>> {
    let mut errors = FieldErrors::default();
    let text = search.email.as_deref().unwrap_or_default();
    let text = errors
        .check_text("email", text, MAX_SEARCH_LENGTH)
        .to_lowercase();
    errors.into_result()?;
    let items = state
        .run_query(move |connection, _| {
            let summaries = users::table.select(UserSummary::as_select());
            if text.is_empty() {
                let staff = summaries.filter(users::role.ne(Role::Student));
                return Ok(staff.order(users::email).load(connection)?);
            }
            let match_position = strpos(users::email, &text);
            Ok(summaries
                .filter(match_position.gt(0))
                .order((match_position, users::email))
                .limit(MAX_SEARCH_RESULT_COUNT)
                .load(connection)?)
        })
        .await?;
    Ok(Json(UserList { items }))
}

#[derive(Deserialize, ToSchema)]
struct RoleChange {
    role: Role,
}

/// Sets a user's role. It applies from that user's next request.
#[utoipa::path(responses((status = 200, body = UserSummary)))]
#[put("/admin/users/{id}/role")]
async fn change_role(
    state: SharedState,
    Admin(admin): Admin,
    id: Path<Uuid>,
    change: Json<RoleChange>,
) -> ApiResult<Json<UserSummary>> {
    state
        .run_transaction(move |connection, _| {
            lock_exclusive(connection, Lock::Administration)?;
            let user = lock_user(connection, *id)?;
            if user.role == Role::Admin && change.role != Role::Admin {
                require_other_admin(connection, user.id)?;
            }
            set_role(connection, user.id, change.role, Some(admin.id))?;
            Ok(UserSummary {
                id: user.id,
                email: user.email,
                display_name: user.display_name,
                role: change.role,
            })
        })
        .await
        .map(Json)
}
