//! Black-box tests of the API. Each test has its own server and database.

// `allow-unwrap-in-tests` does not cover helper functions.
#![allow(clippy::unwrap_used)]

mod accounts;
mod ballots;
mod campus;
mod cli;
mod co_officers;
mod contract;
mod drafts;
mod election_lists;
mod history;
mod lifecycle;
mod live;
mod logs;
mod notifications;
mod results;
mod roster;
mod secrecy;
mod support;
mod voter_rolls;
