//! Roles and allowed domains.

pub mod commands;
pub mod domains;
pub mod roles;

use crate::http::Routes;

pub fn configure_routes(routes: &mut Routes) {
    roles::configure_routes(routes);
    domains::configure_routes(routes);
}
