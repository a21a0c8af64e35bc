//! Sign-in and sessions.

pub mod current_user;
pub mod session;
