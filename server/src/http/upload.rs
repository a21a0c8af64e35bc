use std::future::{Ready, ready};

use actix_multipart::Multipart;
use actix_web::dev::Payload;
use actix_web::http::header::ContentLength;
use actix_web::web::Bytes;
use actix_web::{FromRequest, HttpMessage, HttpRequest};
use futures_util::TryStreamExt;
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

/// Room for the boundaries and part headers around the file.
const MULTIPART_OVERHEAD_BYTES: usize = 16 * 1024;

/// Describes a body or a form field that holds a file.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct BinaryFile(pub Vec<u8>);

/// A multipart form with the field `file`. Extracting it reads nothing, so a request without the
/// required role is refused before its body is buffered.
#[derive(ToSchema)]
pub struct FileUpload {
    #[schema(rename = "file", value_type = String, format = Binary)]
    multipart: Multipart,
    #[schema(ignore)]
    content_length: Option<usize>,
}

impl FromRequest for FileUpload {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        ready(Ok(Self {
            multipart: Multipart::new(request.headers(), payload.take()),
            content_length: request.get_header::<ContentLength>().map(usize::from),
        }))
    }
}

impl FileUpload {
    pub async fn read_file(mut self, limit_bytes: usize) -> ApiResult<Bytes> {
        let create_size_error = || {
            let limit_megabytes = limit_bytes / (1024 * 1024);
            ApiError::too_large(format!("Choose a file of {limit_megabytes} MB or less."))
        };
        let create_form_error =
            || ApiError::invalid_field("file", "The file didn't arrive. Try again.");
        if self.content_length > Some(limit_bytes + MULTIPART_OVERHEAD_BYTES) {
            return Err(create_size_error());
        }
        while let Ok(Some(mut field)) = self.multipart.try_next().await {
            if field.name() == Some("file") {
                let result = field.bytes(limit_bytes).await;
                return result
                    .map_err(|_| create_size_error())?
                    .map_err(|_| create_form_error());
            }
        }
        Err(create_form_error())
    }
}
