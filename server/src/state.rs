//! What the request handlers and jobs of one instance share.

use std::sync::Arc;

use diesel::prelude::*;

use crate::auth::passkeys::relying_party::RelyingParty;
use crate::auth::session::SessionKeys;
use crate::config::Config;
use crate::db::Database;
use crate::elections::content::ContentCache;
use crate::elections::current::TransitionGates;
use crate::error::ApiResult;
use crate::keys::{BallotKeys, KeyedHasher};
use crate::live::Hub;
use crate::mail::Mailer;
use crate::notifications::gateway::PushGateway;
use crate::results::{LiveBallotCache, TurnoutBreakdownCache};

pub type SharedState = actix_web::web::Data<AppState>;

pub struct AppState {
    pub config: Config,
    pub ballot_keys: BallotKeys,
    pub session_keys: SessionKeys,
    pub code_hasher: KeyedHasher,
    pub mailer: Mailer,
    pub relying_party: RelyingParty,
    pub push_gateway: Arc<dyn PushGateway>,
    pub live: Hub,
    pub content_cache: ContentCache,
    pub live_ballot_cache: LiveBallotCache,
    pub turnout_breakdown_cache: TurnoutBreakdownCache,
    pub transition_gates: TransitionGates,
    database: Database,
}

impl AppState {
    pub fn new(config: Config, push_gateway: Arc<dyn PushGateway>) -> anyhow::Result<Self> {
        Ok(Self {
            ballot_keys: BallotKeys::derive(&config.ballot_key),
            session_keys: SessionKeys::derive(&config.session_key)?,
            code_hasher: KeyedHasher::derive(&config.session_key, "email code"),
            mailer: Mailer::start(&config.smtp_url)?,
            relying_party: RelyingParty::new(&config)?,
            push_gateway,
            live: Hub::default(),
            content_cache: ContentCache::default(),
            live_ballot_cache: LiveBallotCache::default(),
            turnout_breakdown_cache: TurnoutBreakdownCache::default(),
            transition_gates: TransitionGates::default(),
            database: Database::new(&config.database_url, config.database_pool_size),
            config,
        })
    }

    /// Runs `operation` with a pooled connection, outside a transaction.
    pub async fn run_query<T, F>(self: &Arc<Self>, operation: F) -> ApiResult<T>
    where
        T: Send + 'static,
        F: FnOnce(&mut PgConnection, &Self) -> ApiResult<T> + Send + 'static,
    {
        let state = Arc::clone(self);
        self.database
            .run(move |connection| operation(connection, &state))
            .await
    }

    /// Runs `operation` in a transaction, which rolls back if it returns an error.
    pub async fn run_transaction<T, F>(self: &Arc<Self>, operation: F) -> ApiResult<T>
    where
        T: Send + 'static,
        F: FnOnce(&mut PgConnection, &Self) -> ApiResult<T> + Send + 'static,
    {
        self.run_query(|connection, state| {
            connection.transaction(|connection| operation(connection, state))
        })
        .await
    }
}
