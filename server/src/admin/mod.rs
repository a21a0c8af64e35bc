//! Roles and allowed domains.

pub mod commands;
pub mod domains;
pub mod roles;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(routes: &mut ServiceConfig) {
    roles::configure_routes(routes);
    domains::configure_routes(routes);
}
