//! Sign-in and sessions.

pub mod admission;
pub mod code;
mod code_routes;
pub mod current_user;
pub mod passkeys;
pub mod session;

use crate::http::Routes;

pub fn configure_routes(routes: &mut Routes) {
    code_routes::configure_routes(routes);
    passkeys::configure_routes(routes);
}
