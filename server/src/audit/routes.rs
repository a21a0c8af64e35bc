use std::collections::HashMap;

use actix_web::get;
use actix_web::web::{Json, Path, Query};
use chrono::{DateTime, Utc};
use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::AuditAction;
use crate::auth::current_user::{Admin, CurrentUser};
use crate::elections::access::require_manager;
use crate::elections::current::run_with_election;
use crate::error::ApiResult;
use crate::http::Routes;
use crate::pagination::{PAGE_QUERY_LIMIT, PageQuery, finish_page};
use crate::schema::{audit_events, users};
use crate::state::SharedState;

const DELETED_USER_NAME: &str = "Deleted account";

pub fn configure_routes(routes: &mut Routes) {
    routes
        .service(list_campus_audit_events)
        .service(list_election_audit_events);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AuditEvent {
    id: Uuid,
    action: AuditAction,
    /// Null for the scheduler and the command line.
    #[schema(required)]
    actor_name: Option<String>,
    /// The user whom the action concerns.
    #[schema(required)]
    subject_name: Option<String>,
    /// The new role, the domain, the option's value or counts.
    #[schema(required)]
    detail: Option<String>,
    created_at: DateTime<Utc>,
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = audit_events)]
struct AuditRecord {
    id: Uuid,
    action: AuditAction,
    actor_id: Option<Uuid>,
    subject_id: Option<Uuid>,
    detail: Option<String>,
    created_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AuditPage {
    items: Vec<AuditEvent>,
    #[schema(required)]
    next_cursor: Option<String>,
}

/// The events that concern no election, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = AuditPage)))]
#[get("/admin/audit-events")]
async fn list_campus_audit_events(
    state: SharedState,
    _admin: Admin,
    page: Query<PageQuery>,
) -> ApiResult<Json<AuditPage>> {
    let cursor = page.decode_cursor()?;
    state
        .run_query(move |connection, _| load_page(connection, None, cursor))
        .await
        .map(Json)
}

/// An election's events, newest first. For its managers.
#[utoipa::path(params(PageQuery), responses((status = 200, body = AuditPage)))]
#[get("/elections/{id}/audit-events")]
async fn list_election_audit_events(
    state: SharedState,
    user: CurrentUser,
    id: Path<Uuid>,
    page: Query<PageQuery>,
) -> ApiResult<Json<AuditPage>> {
    let cursor = page.decode_cursor()?;
    run_with_election(&state, *id, move |connection, _, election| {
        require_manager(connection, &user, &election)?;
        load_page(connection, Some(election.id), cursor)
    })
    .await
    .map(Json)
}

/// `cursor` is the id of the previous page's last event.
fn load_page(
    connection: &mut PgConnection,
    election_id: Option<Uuid>,
    cursor: Option<Uuid>,
) -> ApiResult<AuditPage> {
    use audit_events::{created_at, id};
    let mut query = audit_events::table
        .select(AuditRecord::as_select())
        // With election_id in the order, PostgreSQL uses the index for `IS NULL` too.
        .order((
            audit_events::election_id.desc(),
            created_at.desc(),
            id.desc(),
        ))
        .limit(PAGE_QUERY_LIMIT)
        .into_boxed();
    query = match election_id {
        Some(election_id) => query.filter(audit_events::election_id.eq(election_id)),
        None => query.filter(audit_events::election_id.is_null()),
    };
    if let Some(last_id) = cursor {
        let last_event = audit_events::table.find(last_id);
        let last_time: DateTime<Utc> = last_event.select(created_at).get_result(connection)?;
        query = query
            .filter(created_at.le(last_time))
            .filter(created_at.lt(last_time).or(id.lt(last_id)));
    }
    let mut records = query.load(connection)?;
    let next_cursor = finish_page(&mut records, |record| record.id);

    let user_ids = records
        .iter()
        .flat_map(|record| [record.actor_id, record.subject_id]);
    let names = load_user_names(connection, user_ids.flatten().collect())?;
    let get_name = |user_id: Option<Uuid>| names.get(&user_id?).cloned();
    let items = records.into_iter().map(|record| AuditEvent {
        id: record.id,
        action: record.action,
        actor_name: get_name(record.actor_id),
        subject_name: get_name(record.subject_id),
        detail: record.detail,
        created_at: record.created_at,
    });
    Ok(AuditPage {
        items: items.collect(),
        next_cursor,
    })
}

fn load_user_names(
    connection: &mut PgConnection,
    user_ids: Vec<Uuid>,
) -> QueryResult<HashMap<Uuid, String>> {
    let rows: Vec<(Uuid, Option<String>, Option<String>)> = users::table
        .filter(users::id.eq_any(user_ids))
        .select((users::id, users::display_name, users::email))
        .load(connection)?;
    let names = rows.into_iter().map(|(user_id, display_name, email)| {
        let name = display_name.or(email);
        (
            user_id,
            name.unwrap_or_else(|| DELETED_USER_NAME.to_owned()),
        )
    });
    Ok(names.collect())
}
