//! The append-only record of what officers and administrators do.

mod event;

pub use event::{AuditAction, NewAuditEvent};
