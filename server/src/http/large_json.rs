use actix_web::http::StatusCode;
use actix_web::web::Payload;
use serde::de::DeserializeOwned;

use crate::error::{ApiError, ApiResult};

const LIMIT_MEGABYTES: usize = 16;

/// Reads an officer's form, which can exceed the limit of the `Json` extractor. Unlike an extractor,
/// it runs after authorization, so nobody else can make the server buffer this much.
pub async fn read_large_json<T: DeserializeOwned>(payload: Payload) -> ApiResult<T> {
    let bytes = payload
        .to_bytes_limited(LIMIT_MEGABYTES * 1024 * 1024)
        .await
        .map_err(|_| {
            ApiError::too_large(format!(
                "An election can hold {LIMIT_MEGABYTES} MB of text."
            ))
        })?
        .map_err(|_| {
            let message = "The request was cut off. Try again.";
            ApiError::new(StatusCode::BAD_REQUEST, "invalid_input", message)
        })?;
    serde_path_to_error::deserialize(&mut serde_json::Deserializer::from_slice(&bytes)).map_err(
        |error| {
            let field = error.path().to_string().replace('[', ".").replace(']', "");
            ApiError::invalid_field(&field, format!("A value is missing or invalid: {error}"))
        },
    )
}
