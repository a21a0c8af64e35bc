//! The registrar's roster. Its students are rows of `users`, whether or not they have signed in.

pub mod command;
mod entry;
pub mod file;
mod import;
mod plan;
mod preview;
mod routes;
mod store;

pub use import::load_roster_fields;
pub use routes::configure_routes;
