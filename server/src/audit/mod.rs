//! The append-only record of what officers and administrators do.

mod event;
mod routes;

pub use event::{AuditAction, NewAuditEvent};
pub use routes::configure_routes;
