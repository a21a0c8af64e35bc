use actix_web::web::{Json, Path, Query};
use actix_web::{HttpResponse, get, post};
use diesel::prelude::*;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::model::Notification;
use crate::auth::current_user::CurrentUser;
use crate::error::ApiResult;
use crate::pagination::{PAGE_QUERY_LIMIT, PageQuery, finish_page};
use crate::schema::{alerts, notifications};
use crate::state::SharedState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NotificationPage {
    items: Vec<Notification>,
    #[schema(required)]
    next_cursor: Option<String>,
    /// Over all pages.
    unread_count: i64,
}

/// The caller's notifications, newest first.
#[utoipa::path(params(PageQuery), responses((status = 200, body = NotificationPage)))]
#[get("/notifications")]
pub(super) async fn list_notifications(
    state: SharedState,
    user: CurrentUser,
    query: Query<PageQuery>,
) -> ApiResult<Json<NotificationPage>> {
    let before_id = query.decode_cursor()?.unwrap_or(Uuid::max());
    state
        .run_query(move |connection, _| {
            let mut items = notifications::table
                .inner_join(alerts::table.on(alerts::id.eq(notifications::alert_id)))
                .filter(notifications::user_id.eq(user.id))
                .filter(notifications::alert_id.lt(before_id))
                .order(notifications::alert_id.desc())
                .limit(PAGE_QUERY_LIMIT)
                .select(Notification::as_select())
                .load(connection)?;
            let next_cursor = finish_page(&mut items, |notification| notification.id);
            let unread_count = filter_unread(user.id).count().get_result(connection)?;
            Ok(Json(NotificationPage {
                items,
                next_cursor,
                unread_count,
            }))
        })
        .await
}

/// Marks one notification as read. A repeated request keeps the first time.
#[utoipa::path(params(("id" = Uuid, Path)), responses((status = 204)))]
#[post("/notifications/{id}/read")]
pub(super) async fn mark_notification_read(
    state: SharedState,
    user: CurrentUser,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let notification = notifications::table.find((user.id, id.into_inner()));
    state
        .run_query(move |connection, _| {
            let is_unread: bool = notification
                .select(notifications::read_at.is_null())
                .get_result(connection)?;
            if is_unread {
                diesel::update(notification)
                    .set(notifications::read_at.eq(diesel::dsl::now))
                    .execute(connection)?;
            }
            Ok(())
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Marks all of the caller's notifications as read.
#[utoipa::path(responses((status = 204)))]
#[post("/notifications/read-all")]
pub(super) async fn mark_all_notifications_read(
    state: SharedState,
    user: CurrentUser,
) -> ApiResult<HttpResponse> {
    state
        .run_query(move |connection, _| {
            Ok(diesel::update(filter_unread(user.id))
                .set(notifications::read_at.eq(diesel::dsl::now))
                .execute(connection)?)
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

#[diesel::dsl::auto_type]
fn filter_unread(user_id: Uuid) -> _ {
    notifications::table
        .filter(notifications::user_id.eq(user_id))
        .filter(notifications::read_at.is_null())
}
