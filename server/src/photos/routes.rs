use actix_web::http::header::{self, ContentType};
use actix_web::web::{self, Path};
use actix_web::{HttpResponse, get, post};
use diesel::prelude::*;
use serde::Serialize;
use tokio::sync::Semaphore;
use utoipa::ToSchema;
use uuid::Uuid;

use super::conversion::convert_photo;
use super::format_photo_url;
use crate::audit::{AuditAction, NewAuditEvent};
use crate::auth::current_user::{CurrentUser, Officer};
use crate::error::{ApiError, ApiResult};
use crate::http::{BinaryFile, FileUpload, Routes};
use crate::limits::LIMITS;
use crate::schema::photos;
use crate::state::SharedState;

/// A decoded photo takes up to 320 MB, so conversions run one at a time.
static CONVERSION_SLOTS: Semaphore = Semaphore::const_new(1);

pub fn configure_routes(routes: &mut Routes) {
    routes.service(upload_photo).service(get_photo);
}

#[derive(Serialize, ToSchema)]
struct Photo {
    id: Uuid,
    /// A path on this server.
    url: String,
}

/// Stores a JPEG, PNG or WebP image of at most 10 MB and 40 megapixels as a candidate photo.
#[utoipa::path(
    request_body(content = FileUpload, content_type = "multipart/form-data"),
    responses((status = 201, body = Photo))
)]
#[post("/photos")]
async fn upload_photo(
    state: SharedState,
    Officer(officer): Officer,
    upload: FileUpload,
) -> ApiResult<HttpResponse> {
    let bytes = upload.read_file(LIMITS.photo_bytes).await?;
    let slot = CONVERSION_SLOTS
        .acquire()
        .await
        .map_err(ApiError::internal)?;
    let jpeg = web::block(move || {
        let _slot = slot;
        convert_photo(&bytes)
    })
    .await
    .map_err(ApiError::internal)??;
    let id = state
        .run_transaction(move |connection, _| {
            let id = diesel::insert_into(photos::table)
                .values(photos::jpeg.eq(jpeg))
                .returning(photos::id)
                .get_result(connection)?;
            NewAuditEvent::new(AuditAction::PhotoUploaded, officer.id).insert(connection)?;
            Ok(id)
        })
        .await?;
    let url = format_photo_url(id);
    Ok(HttpResponse::Created().json(Photo { id, url }))
}

/// A photo never changes, so a phone may cache it.
#[utoipa::path(responses((status = 200, body = BinaryFile, content_type = "image/jpeg")))]
#[get("/photos/{id}")]
async fn get_photo(
    state: SharedState,
    _user: CurrentUser,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let jpeg: Vec<u8> = state
        .run_query(move |connection, _| {
            let photo = photos::table.find(*id);
            Ok(photo.select(photos::jpeg).get_result(connection)?)
        })
        .await?;
    Ok(HttpResponse::Ok()
        .insert_header(ContentType::jpeg())
        .insert_header((
            header::CACHE_CONTROL,
            "private, max-age=31536000, immutable",
        ))
        .body(jpeg))
}
