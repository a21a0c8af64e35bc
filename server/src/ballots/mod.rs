//! Casting ballots, and keeping them apart from their voters.
//!
//! No type that holds a choice implements `Debug`, so that none can reach a log.

mod answers;
mod cast;
pub mod key_fingerprint;
mod pending;
pub mod shuffle;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(cast::cast_ballot);
}
