//! Starts and stops the parts of one server instance.

use std::net::SocketAddr;
use std::sync::Arc;

use actix_web::dev::Server;

use crate::ballots::key_fingerprint::register_ballot_key;
use crate::config::Config;
use crate::live::Broadcaster;
use crate::notifications::gateway::{PushGateway, WebSocketGateway};
use crate::state::{AppState, SharedState};
use crate::{db, http, jobs};

/// An instance without its scheduled jobs. It serves requests while `server` is polled.
pub struct Instance {
    pub state: SharedState,
    pub server: Server,
    pub address: SocketAddr,
    pub broadcaster: Broadcaster,
}

pub fn start_instance(
    config: Config,
    push_gateway: Arc<dyn PushGateway>,
) -> anyhow::Result<Instance> {
    let mut connection = db::connect_and_migrate(&config.database_url)?;
    let state = SharedState::new(AppState::new(config, push_gateway)?);
    register_ballot_key(&mut connection, &state.ballot_keys)?;
    let (server, address) = http::bind_server(state.clone())?;
    Ok(Instance {
        broadcaster: Broadcaster::start(state.clone())?,
        state,
        server,
        address,
    })
}

/// Serves until SIGINT or SIGTERM.
pub async fn serve(config: Config) -> anyhow::Result<()> {
    // Each WebSocket takes a file descriptor, and the usual soft limit is 1,024.
    rlimit::increase_nofile_limit(u64::MAX)?;
    let instance = start_instance(config, Arc::new(WebSocketGateway))?;
    let mut scheduler = jobs::start_scheduler(&instance.state).await?;
    #[cfg(unix)]
    close_sockets_on_sigterm(&instance)?;
    tracing::info!(address = %instance.address, "listening");
    instance.server.await?;
    scheduler.shutdown().await?;
    tracing::info!("stopped");
    Ok(())
}

/// On SIGTERM Actix waits for its connections to end, which a WebSocket does not do by itself.
#[cfg(unix)]
fn close_sockets_on_sigterm(instance: &Instance) -> std::io::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};

    let (state, server) = (instance.state.clone(), instance.server.handle());
    let mut signals = signal(SignalKind::terminate())?;
    tokio::spawn(async move {
        signals.recv().await;
        state.live.shut_down();
        // Actix misses a signal that arrives before its own handler is installed.
        server.stop(true).await;
    });
    Ok(())
}
