//! Accounts and profiles.

pub mod deletion;
pub mod email;
pub mod model;
mod profile;
mod routes;
pub mod student_id;

pub use routes::configure_routes;
