mod postgres;
mod scenario;

pub use postgres::{PostgresCluster, TableLock, create_postgres_command, run_command};
pub use scenario::Scenario;

use tokio::time::{Duration, sleep, timeout};

use crate::support::TestDatabase;

pub const TIMEOUT: Duration = Duration::from_secs(60);
pub const POLL_INTERVAL: Duration = Duration::from_millis(50);

/// `source` is a table, optionally followed by a `WHERE` clause.
pub async fn wait_for_row(database: &TestDatabase, source: &str) {
    let poll = async {
        while database.count_rows(source) == 0 {
            sleep(POLL_INTERVAL).await;
        }
    };
    let result = timeout(TIMEOUT, poll).await;
    result.unwrap_or_else(|_| panic!("timeout while waiting for a row in {source}"));
}
