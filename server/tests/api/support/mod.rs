mod client;
mod database;
mod election;
mod server;

pub use client::Client;
pub use database::TestDatabase;
pub use election::{TestElection, build_election_input, build_question};
pub use server::{TestServer, merge_json};
