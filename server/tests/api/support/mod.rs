mod client;
mod database;
mod server;

pub use client::Client;
pub use database::TestDatabase;
pub use server::TestServer;
