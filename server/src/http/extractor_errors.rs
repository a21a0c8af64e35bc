//! Turns the errors of Actix's extractors, plain text by default, into [`ApiError`]s.

use actix_web::error::JsonPayloadError;
use actix_web::http::StatusCode;
use actix_web::web::{JsonConfig, PathConfig, QueryConfig, ServiceConfig};
use serde_json::error::Category;

use crate::error::ApiError;

/// Holds a ballot that ranks every candidate of the largest election.
const JSON_LIMIT_BYTES: usize = 1024 * 1024;

pub fn configure_extractors(config: &mut ServiceConfig) {
    config
        .app_data(create_json_config())
        .app_data(PathConfig::default().error_handler(|_, _| ApiError::not_found().into()))
        .app_data(QueryConfig::default().error_handler(|error, _| {
            ApiError::invalid("invalid_input", format!("The address isn't valid: {error}")).into()
        }));
}

fn create_json_config() -> JsonConfig {
    JsonConfig::default()
        .limit(JSON_LIMIT_BYTES)
        .error_handler(|error, _| convert_json_error(&error).into())
}

fn convert_json_error(error: &JsonPayloadError) -> ApiError {
    match error {
        JsonPayloadError::Overflow { .. } | JsonPayloadError::OverflowKnownLength { .. } => {
            ApiError::too_large("That's too much to send at once.")
        }
        // Serde's message can quote the input, which may be a choice, so only the position is sent.
        JsonPayloadError::Deserialize(error) if error.classify() == Category::Data => {
            let (line, column) = (error.line(), error.column());
            let message = format!("A value is missing or invalid at line {line}, column {column}.");
            ApiError::invalid("invalid_input", message)
        }
        _ => ApiError::new(
            StatusCode::BAD_REQUEST,
            "invalid_input",
            "The request must be valid JSON, sent as application/json.",
        ),
    }
}
