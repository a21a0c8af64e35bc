mod authenticator;
mod client;
mod database;
mod election;
mod inbox;
#[allow(dead_code, reason = "the fault tests and the benchmark use the rest")]
mod process;
mod push_gateway;
mod server;
mod sign_in;
mod socket;

pub use authenticator::Authenticator;
pub use client::{Client, Response};
pub use database::TestDatabase;
pub use election::{TestElection, build_election_input, build_question};
pub use inbox::{Inbox, InboxMode};
pub use process::{ServerProcess, create_command};
pub use push_gateway::RecordingGateway;
pub use server::{TestServer, create_variables, merge_json};
pub use socket::Socket;
