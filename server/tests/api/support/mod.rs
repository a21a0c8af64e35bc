mod authenticator;
mod client;
mod database;
mod election;
mod inbox;
mod server;
mod sign_in;

pub use authenticator::Authenticator;
pub use client::{Client, Response};
pub use database::TestDatabase;
pub use election::{TestElection, build_election_input, build_question};
pub use inbox::{Inbox, InboxMode};
pub use server::{TestServer, create_variables, merge_json};
