use anyhow::{Context, anyhow};
use diesel::prelude::*;
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};

use super::locks::{Lock, lock_exclusive};

const MIGRATIONS: EmbeddedMigrations = embed_migrations!();

/// Opens a connection outside the pool and applies the pending migrations in one transaction.
pub fn connect_and_migrate(database_url: &str) -> anyhow::Result<PgConnection> {
    let mut connection = PgConnection::establish(database_url)
        .context("cannot connect to the database at DATABASE_URL")?;
    connection.transaction(|connection| {
        lock_exclusive(connection, Lock::Migrations)?;
        connection
            .run_pending_migrations(MIGRATIONS)
            .map(drop)
            .map_err(|error| anyhow!("cannot apply migrations: {error}"))
    })?;
    Ok(connection)
}
