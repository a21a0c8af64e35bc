use std::time::Instant;

use actix_web::Error;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;

/// Logs server errors, and at debug level every request. An entry holds the route pattern, never the
/// URL, the client's address, a header or a body.
pub async fn log_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let started_at = Instant::now();
    let response = next.call(request).await?;
    let request = response.request();
    let method = request.method().as_str();
    let status = response.status().as_u16();
    if response.status().is_server_error() {
        let cause = response.response().error().map(ToString::to_string);
        tracing::error!(
            method,
            route = request.match_pattern(),
            status,
            cause,
            "request failed"
        );
    } else {
        let duration_ms = started_at.elapsed().as_millis();
        tracing::debug!(
            method,
            route = request.match_pattern(),
            status,
            duration_ms,
            "request"
        );
    }
    Ok(response)
}
