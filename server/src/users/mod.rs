//! Accounts and profiles.

pub mod email;
pub mod model;
pub mod student_id;
