//! Fault tests. Each runs the real binary against its own database, breaks something, and checks
//! that no acknowledged ballot is lost or counted twice.

#![cfg(unix)]
// `allow-unwrap-in-tests` does not cover helper functions.
#![allow(clippy::unwrap_used)]

#[allow(dead_code, unused_imports, reason = "the API tests use the rest")]
#[path = "../api/support/mod.rs"]
mod support;

mod harness;

mod backup;
mod crashes;
mod database_outages;
mod downtime;
mod instances;
mod mail_outages;
mod overload;
