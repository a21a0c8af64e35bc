//! The HTTP server.

mod extractor_errors;
mod large_json;
mod openapi;
mod request_log;
mod routes;
mod upload;

pub use large_json::read_large_json;
pub use openapi::export_openapi;
pub use routes::Routes;
pub use upload::{BinaryFile, FileUpload};

use std::net::SocketAddr;

use actix_cors::Cors;
use actix_web::dev::Server;
use actix_web::http::header;
use actix_web::middleware::{Condition, DefaultHeaders, from_fn};
use actix_web::{App, HttpResponse, HttpServer, web};
use anyhow::Context;

use crate::config::HttpUrl;
use crate::error::ApiError;
use crate::state::SharedState;

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 10;

/// Binds `BIND_ADDRESS`. The returned server accepts connections once it is polled, and on SIGTERM
/// finishes the requests in flight.
pub fn bind_server(state: SharedState) -> anyhow::Result<(Server, SocketAddr)> {
    let bind_address = state.config.bind_address;
    let server = HttpServer::new(move || {
        let cors_origin = state.config.cors_origin.as_ref();
        App::new()
            .configure(|config| routes::configure_routes(&mut Routes::Server(config)))
            .configure(extractor_errors::configure_extractors)
            .app_data(state.clone())
            .default_service(web::to(|| async {
                HttpResponse::from_error(ApiError::not_found())
            }))
            .wrap(create_default_headers())
            .wrap(Condition::new(
                cors_origin.is_some(),
                cors_origin.map(create_cors).unwrap_or_default(),
            ))
            .wrap(from_fn(request_log::log_request))
    });
    #[cfg(target_os = "linux")]
    let server = server.on_connect(|connection, _| set_write_timeout(connection));
    let server = server
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .bind(bind_address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS {bind_address}"))?;
    let local_address = server.addrs()[0];
    Ok((server.run(), local_address))
}

/// Actix has no write timeout, so it would keep the connection of a client that never reads.
#[cfg(target_os = "linux")]
fn set_write_timeout(connection: &dyn std::any::Any) {
    let timeout = Some(std::time::Duration::from_secs(30));
    if let Some(stream) = connection.downcast_ref::<actix_web::rt::net::TcpStream>()
        && let Err(error) = socket2::SockRef::from(stream).set_tcp_user_timeout(timeout)
    {
        tracing::warn!(%error, "cannot set TCP_USER_TIMEOUT");
    }
}

fn create_default_headers() -> DefaultHeaders {
    DefaultHeaders::new()
        .add((header::CACHE_CONTROL, "no-store"))
        .add((header::X_CONTENT_TYPE_OPTIONS, "nosniff"))
}

fn create_cors(origin: &HttpUrl) -> Cors {
    Cors::default()
        .allowed_origin(&origin.get_origin())
        .allow_any_method()
        .allow_any_header()
        .expose_any_header()
        .max_age(3600)
}
