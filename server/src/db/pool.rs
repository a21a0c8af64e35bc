use std::sync::Arc;
use std::time::{Duration, Instant};

use diesel::connection::SimpleConnection;
use diesel::prelude::*;
use diesel::r2d2::{self, ConnectionManager, ManageConnection, Pool, R2D2Connection};
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

/// Operations beyond this many waiting ones are refused at once, which bounds memory in overload.
const MAX_QUEUE_LENGTH: usize = 1024;
const QUEUE_TIMEOUT: Duration = Duration::from_secs(5);
const CHECKOUT_TIMEOUT: Duration = Duration::from_secs(2);
/// A connection used more recently than this is not tested on checkout, which saves a round trip.
const IDLE_TIME_BEFORE_TEST: Duration = Duration::from_millis(250);

/// The connection pool, with a bounded queue in front of it.
pub struct Database {
    pool: Pool<Manager>,
    queue_slots: Semaphore,
    connection_slots: Arc<Semaphore>,
}

impl Database {
    pub fn new(database_url: &str, pool_size: u32) -> Self {
        let pool = Pool::builder()
            .max_size(pool_size)
            .min_idle(Some(1))
            .connection_timeout(CHECKOUT_TIMEOUT)
            .build_unchecked(Manager(ConnectionManager::new(database_url)));
        Self {
            pool,
            queue_slots: Semaphore::new(MAX_QUEUE_LENGTH),
            connection_slots: Arc::new(Semaphore::new(pool_size as usize)),
        }
    }

    /// Runs `operation` on a blocking thread. It runs to its end even if the caller is dropped.
    pub async fn run<T, F>(&self, operation: F) -> ApiResult<T>
    where
        T: Send + 'static,
        F: FnOnce(&mut PgConnection) -> ApiResult<T> + Send + 'static,
    {
        let queue_slot = self
            .queue_slots
            .try_acquire()
            .map_err(|_| ApiError::unavailable("the database queue is full"))?;
        let connection_slot =
            tokio::time::timeout(QUEUE_TIMEOUT, self.connection_slots.clone().acquire_owned())
                .await
                .map_err(|_| ApiError::unavailable("timeout in the database queue"))?
                .map_err(ApiError::internal)?;
        drop(queue_slot);

        let pool = self.pool.clone();
        tokio::task::spawn_blocking(move || {
            let _connection_slot = connection_slot;
            let mut pooled = pool.get().map_err(ApiError::unavailable)?;
            operation(&mut pooled.connection).map_err(|error| {
                let is_connection_lost =
                    error.status.is_server_error() && pooled.connection.ping().is_err();
                if is_connection_lost {
                    ApiError::unavailable(error)
                } else {
                    error
                }
            })
        })
        .await
        .map_err(ApiError::internal)?
    }
}

struct TimedConnection {
    connection: PgConnection,
    returned_at: Instant,
}

/// Diesel's manager, changed to test only idle connections and to discard lost ones.
struct Manager(ConnectionManager<PgConnection>);

impl ManageConnection for Manager {
    type Connection = TimedConnection;
    type Error = r2d2::Error;

    fn connect(&self) -> Result<TimedConnection, r2d2::Error> {
        let mut connection = self.0.connect()?;
        // Compiling a query takes longer than any of this server's queries gains from it.
        connection
            .batch_execute("SET jit = off")
            .map_err(r2d2::Error::QueryError)?;
        Ok(TimedConnection {
            connection,
            returned_at: Instant::now(),
        })
    }

    fn is_valid(&self, timed: &mut TimedConnection) -> Result<(), r2d2::Error> {
        if timed.returned_at.elapsed() < IDLE_TIME_BEFORE_TEST {
            return Ok(());
        }
        self.0.is_valid(&mut timed.connection)
    }

    fn has_broken(&self, timed: &mut TimedConnection) -> bool {
        timed.returned_at = Instant::now();
        // `version` needs no round trip, and fails once libpq has seen the connection close.
        self.0.has_broken(&mut timed.connection) || timed.connection.version().is_err()
    }
}
