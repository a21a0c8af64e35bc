//! What the request handlers and jobs of one instance share.

use std::sync::Arc;
use std::time::Duration;

use diesel::prelude::*;
use tokio::sync::Semaphore;

use crate::auth::passkeys::relying_party::RelyingParty;
use crate::auth::session::SessionKeys;
use crate::config::Config;
use crate::db::Database;
use crate::elections::content_cache::ContentCache;
use crate::elections::current::TransitionMutexes;
use crate::error::{ApiError, ApiResult};
use crate::keys::{BallotKeys, KeyedHasher};
use crate::live::Hub;
use crate::mail::Mailer;
use crate::notifications::gateway::PushGateway;
use crate::results::{LiveBallotCache, TurnoutBreakdownCache};

const ROLL_SLOT_TIMEOUT: Duration = Duration::from_secs(10);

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
    pub transition_mutexes: TransitionMutexes,
    database: Database,
    roll_slots: Arc<Semaphore>,
}

impl AppState {
    pub fn new(config: Config, push_gateway: Arc<dyn PushGateway>) -> anyhow::Result<Self> {
        let roll_slot_count = (config.database_pool_size as usize / 4).max(1);
        Ok(Self {
            ballot_keys: BallotKeys::derive(&config.ballot_key),
            session_keys: SessionKeys::derive(&config.session_key)?,
            code_hasher: KeyedHasher::derive(&config.session_key, "email code"),
            mailer: Mailer::start(&config.smtp_url)?,
            relying_party: RelyingParty::new(&config)?,
            push_gateway,
            live: Hub::default(),
            content_cache: ContentCache::new()?,
            live_ballot_cache: LiveBallotCache::default(),
            turnout_breakdown_cache: TurnoutBreakdownCache::default(),
            transition_mutexes: TransitionMutexes::default(),
            database: Database::new(&config.database_url, config.database_pool_size),
            roll_slots: Arc::new(Semaphore::new(roll_slot_count)),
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

    /// [`Self::run_query`] for an operation that takes `Lock::VoterRolls`. An opening or an import
    /// holds that lock for seconds, so these operations get a quarter of the pool and ballots keep the
    /// rest.
    pub async fn run_roll_query<T, F>(self: &Arc<Self>, operation: F) -> ApiResult<T>
    where
        T: Send + 'static,
        F: FnOnce(&mut PgConnection, &Self) -> ApiResult<T> + Send + 'static,
    {
        let slot = tokio::time::timeout(ROLL_SLOT_TIMEOUT, self.roll_slots.clone().acquire_owned())
            .await
            .map_err(|_| ApiError::unavailable("timeout in the queue for Lock::VoterRolls"))?
            .map_err(ApiError::internal)?;
        self.run_query(move |connection, state| {
            let _slot = slot;
            operation(connection, state)
        })
        .await
    }

    /// [`Self::run_roll_query`] in a transaction.
    pub async fn run_roll_transaction<T, F>(self: &Arc<Self>, operation: F) -> ApiResult<T>
    where
        T: Send + 'static,
        F: FnOnce(&mut PgConnection, &Self) -> ApiResult<T> + Send + 'static,
    {
        self.run_roll_query(|connection, state| {
            connection.transaction(|connection| operation(connection, state))
        })
        .await
    }
}
