//! The class years, departments and halls that profiles and eligibility filters choose from.

pub mod model;
pub mod resolver;
mod routes;
mod usage;

pub use routes::configure_routes;
