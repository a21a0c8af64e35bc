//! Black-box tests of the API. Each test has its own server and database.

// `allow-unwrap-in-tests` does not cover helper functions.
#![allow(clippy::unwrap_used)]

mod accounts;
mod campus;
mod results;
mod support;
