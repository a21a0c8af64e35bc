use actix_web::web::{Json, Path};
use actix_web::{HttpResponse, delete, get, post, put};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::{OptionKind, ProfileOption, load_options};
use super::resolver::store_former_value;
use super::usage::{is_option_in_use, replace_option_value};
use crate::audit::{AuditAction, NewAuditEvent};
use crate::auth::current_user::{CurrentUser, Officer};
use crate::db::is_unique_violation;
use crate::db::locks::{Lock, lock_exclusive};
use crate::error::{ApiError, ApiResult};
use crate::http::Routes;
use crate::schema::profile_options;
use crate::state::SharedState;

pub fn configure_routes(routes: &mut Routes) {
    routes
        .service(list_profile_options)
        .service(add_profile_option)
        .service(change_profile_option)
        .service(remove_profile_option);
}

#[derive(Serialize, ToSchema)]
struct ProfileOptionList {
    items: Vec<ProfileOption>,
}

/// Every option, archived ones included.
#[utoipa::path(responses((status = 200, body = ProfileOptionList)))]
#[get("/profile-options")]
async fn list_profile_options(
    state: SharedState,
    _user: CurrentUser,
) -> ApiResult<Json<ProfileOptionList>> {
    let items = state
        .run_query(|connection, _| Ok(load_options(connection)?))
        .await?;
    Ok(Json(ProfileOptionList { items }))
}

#[derive(Deserialize, ToSchema)]
struct ProfileOptionInput {
    kind: OptionKind,
    value: String,
}

/// Adds a class year, a department or a hall.
#[utoipa::path(responses((status = 201, body = ProfileOption)))]
#[post("/profile-options")]
async fn add_profile_option(
    state: SharedState,
    Officer(officer): Officer,
    input: Json<ProfileOptionInput>,
) -> ApiResult<HttpResponse> {
    let value = input.kind.parse_value(&input.value)?;
    let option = state
        .run_transaction(move |connection, _| {
            let option = diesel::insert_into(profile_options::table)
                .values((
                    profile_options::kind.eq(input.kind),
                    profile_options::value.eq(&value),
                ))
                .returning(ProfileOption::as_returning())
                .get_result(connection)
                .map_err(convert_write_error)?;
            NewAuditEvent::new(AuditAction::OptionAdded, officer.id)
                .with_detail(value)
                .insert(connection)?;
            Ok(option)
        })
        .await?;
    Ok(HttpResponse::Created().json(option))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProfileOptionChange {
    value: String,
    is_archived: bool,
}

/// Renames, archives or restores an option. Profiles and filters follow a new name.
#[utoipa::path(responses((status = 200, body = ProfileOption)))]
#[put("/profile-options/{id}")]
async fn change_profile_option(
    state: SharedState,
    Officer(officer): Officer,
    id: Path<Uuid>,
    change: Json<ProfileOptionChange>,
) -> ApiResult<Json<ProfileOption>> {
    state
        .run_roll_transaction(move |connection, _| {
            let option = lock_option(connection, *id)?;
            let value = option.kind.parse_value(&change.value)?;
            let changed_option = diesel::update(profile_options::table.find(option.id))
                .set((
                    profile_options::value.eq(&value),
                    profile_options::is_archived.eq(change.is_archived),
                ))
                .returning(ProfileOption::as_returning())
                .get_result(connection)
                .map_err(convert_write_error)?;
            if value != option.value {
                store_former_value(connection, &option)?;
                replace_option_value(connection, &option, &value)?;
            }
            NewAuditEvent::new(AuditAction::OptionChanged, officer.id)
                .with_detail(describe_change(&option, &changed_option))
                .insert(connection)?;
            Ok(changed_option)
        })
        .await
        .map(Json)
}

fn describe_change(before: &ProfileOption, after: &ProfileOption) -> String {
    let suffix = match (before.is_archived, after.is_archived) {
        (false, true) => " (archived)",
        (true, false) => " (restored)",
        _ => "",
    };
    if before.value == after.value {
        format!("{}{suffix}", after.value)
    } else {
        format!("{} → {}{suffix}", before.value, after.value)
    }
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ProfileOptionRemoval {
    is_archived: bool,
}

/// Deletes an option, or archives it if a profile or a filter has it.
#[utoipa::path(responses((status = 200, body = ProfileOptionRemoval)))]
#[delete("/profile-options/{id}")]
async fn remove_profile_option(
    state: SharedState,
    Officer(officer): Officer,
    id: Path<Uuid>,
) -> ApiResult<Json<ProfileOptionRemoval>> {
    state
        .run_roll_transaction(move |connection, _| {
            let option = lock_option(connection, *id)?;
            let row = profile_options::table.find(option.id);
            let is_archived = is_option_in_use(connection, &option)?;
            if is_archived {
                diesel::update(row)
                    .set(profile_options::is_archived.eq(true))
                    .execute(connection)?;
            } else {
                diesel::delete(row).execute(connection)?;
            }
            NewAuditEvent::new(AuditAction::OptionRemoved, officer.id)
                .with_detail(option.value)
                .insert(connection)?;
            Ok(ProfileOptionRemoval { is_archived })
        })
        .await
        .map(Json)
}

/// Loads the option and blocks profile saves, which could otherwise store its old value.
fn lock_option(connection: &mut PgConnection, id: Uuid) -> QueryResult<ProfileOption> {
    lock_exclusive(connection, Lock::VoterRolls)?;
    profile_options::table
        .find(id)
        .select(ProfileOption::as_select())
        .get_result(connection)
}

fn convert_write_error(error: diesel::result::Error) -> ApiError {
    if !is_unique_violation(&error, "profile_options_value_key") {
        return error.into();
    }
    let message = "That's already on the list. If it's archived, restore it.";
    ApiError::conflict("option_exists", message).with_field("value")
}
