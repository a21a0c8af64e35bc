//! Starts and stops the parts of one server instance.

use std::net::SocketAddr;

use actix_web::dev::Server;

use crate::ballots::key_fingerprint::register_ballot_key;
use crate::config::Config;
use crate::state::{AppState, SharedState};
use crate::{db, http};

/// An instance without its scheduled jobs. It serves requests while `server` is polled.
pub struct Instance {
    pub state: SharedState,
    pub server: Server,
    pub address: SocketAddr,
}

pub fn start_instance(config: Config) -> anyhow::Result<Instance> {
    let mut connection = db::connect_and_migrate(&config.database_url)?;
    let state = SharedState::new(AppState::new(config)?);
    register_ballot_key(&mut connection, &state.ballot_keys)?;
    let (server, address) = http::bind_server(state.clone())?;
    Ok(Instance {
        state,
        server,
        address,
    })
}

/// Serves until SIGINT or SIGTERM.
pub async fn serve(config: Config) -> anyhow::Result<()> {
    let instance = start_instance(config)?;
    tracing::info!(address = %instance.address, "listening");
    instance.server.await?;
    tracing::info!("stopped");
    Ok(())
}
