use std::net::TcpListener;
use std::os::unix::fs::MetadataExt;
use std::path::PathBuf;
use std::process::Command;

use diesel::PgConnection;
use diesel::connection::SimpleConnection;
use tempfile::TempDir;

use super::wait_for_row;
use crate::support::TestDatabase;

/// Returns the command's standard output, and panics if it fails.
pub fn run_command(command: &mut Command) -> String {
    let output = command
        .output()
        .unwrap_or_else(|error| panic!("{command:?}: {error}"));
    let stderr = String::from_utf8_lossy(&output.stderr);
    assert!(output.status.success(), "{command:?}: {stderr}");
    String::from_utf8(output.stdout).unwrap()
}

/// Debian keeps PostgreSQL's server programs off `PATH`.
pub fn create_postgres_command(program: &str) -> Command {
    let directory = run_command(Command::new("pg_config").arg("--bindir"));
    Command::new(PathBuf::from(directory.trim()).join(program))
}

/// A PostgreSQL server in a temporary directory, which a test may stop and start.
pub struct PostgresCluster {
    directory: TempDir,
    port: u16,
    is_root: bool,
}

impl PostgresCluster {
    pub fn create() -> Self {
        let directory = TempDir::new().unwrap();
        let is_root = directory.path().metadata().unwrap().uid() == 0;
        if is_root {
            run_command(Command::new("chown").arg("postgres").arg(directory.path()));
        }
        let mut cluster = Self {
            directory,
            port: 0,
            is_root,
        };
        let options = [
            "--auth=trust",
            "--username=postgres",
            "--encoding=UTF8",
            "--no-sync",
        ];
        run_command(cluster.create_command("initdb").args(options));
        cluster.port = find_free_port();
        cluster.start();
        cluster
    }

    pub fn create_database(&self) -> TestDatabase {
        TestDatabase::create_on(&format!("postgres://postgres@127.0.0.1:{}", self.port))
    }

    pub fn start(&self) {
        // The tests crash PostgreSQL, never the kernel, so its writes survive without fsync.
        let options = format!("-h 127.0.0.1 -p {} -k '' -c fsync=off", self.port);
        run_command(self.create_command("pg_ctl").args([
            "start",
            "--log=server.log",
            "-o",
            &options,
        ]));
    }

    /// Stops without a checkpoint, so that the next start recovers from the WAL.
    pub fn crash(&self) {
        run_command(&mut self.create_stop_command());
    }

    fn create_stop_command(&self) -> Command {
        let mut command = self.create_command("pg_ctl");
        command.args(["stop", "--mode=immediate"]);
        command
    }

    /// PostgreSQL refuses to run as root.
    fn create_command(&self, program: &str) -> Command {
        let mut command = create_postgres_command(program);
        if self.is_root {
            let program_path = command.get_program().to_owned();
            command = Command::new("runuser");
            command.args(["--user", "postgres", "--"]).arg(program_path);
        }
        command
            .current_dir(self.directory.path())
            .env("PGDATA", self.directory.path().join("data"));
        command
    }
}

impl Drop for PostgresCluster {
    fn drop(&mut self) {
        // The exit status is ignored, because a failed test may have left the server stopped.
        self.create_stop_command().output().unwrap();
    }
}

/// Searches below the ephemeral range, so that no other socket takes the port during an outage.
fn find_free_port() -> u16 {
    std::iter::repeat_with(|| rand::random_range(21400..21500))
        .take(100)
        .find(|&port| TcpListener::bind(("127.0.0.1", port)).is_ok())
        .unwrap()
}

/// Blocks every write to a table until it is dropped.
pub struct TableLock<'a> {
    database: &'a TestDatabase,
    table: &'a str,
    _connection: PgConnection,
}

impl<'a> TableLock<'a> {
    pub fn acquire(database: &'a TestDatabase, table: &'a str) -> Self {
        let mut connection = database.connect();
        let sql = format!("BEGIN; LOCK TABLE {table} IN SHARE MODE");
        connection.batch_execute(&sql).unwrap();
        Self {
            database,
            table,
            _connection: connection,
        }
    }

    pub async fn wait_for_blocked_write(&self) {
        let table = self.table;
        let blocked_writes = format!(
            "pg_locks l JOIN pg_database d ON d.oid = l.database
             WHERE d.datname = current_database() AND relation = '{table}'::regclass
               AND mode = 'RowExclusiveLock' AND NOT granted"
        );
        wait_for_row(self.database, &blocked_writes).await;
    }
}
