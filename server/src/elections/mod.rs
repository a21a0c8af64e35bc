//! Elections: their content, lifecycle and voter rolls.

pub mod content;
pub mod model;
