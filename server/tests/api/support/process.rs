use std::collections::HashMap;
use std::fs;
use std::process::{Child, Command, ExitStatus};
use std::time::{Duration, Instant};

use serde_json::Value;
use tempfile::NamedTempFile;

use super::{Client, TestDatabase};

const TIMEOUT: Duration = Duration::from_secs(60);
const POLL_INTERVAL: Duration = Duration::from_millis(20);

/// The server's binary, with none of its variables inherited. libpq's own variables remain.
pub fn create_command(arguments: &[&str], variables: &HashMap<String, String>) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_hustings-server"));
    for name in super::create_variables("").keys() {
        command.env_remove(name);
    }
    command.args(arguments).envs(variables);
    command
}

/// `hustings-server serve` as a child process, with its scheduler. Dropping it sends SIGKILL.
pub struct ServerProcess {
    pub anonymous: Client,
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    pub async fn start(database: &TestDatabase) -> Self {
        Self::start_with(database, &[]).await
    }

    /// `overrides` are environment variables by name. An empty value unsets one.
    pub async fn start_with(database: &TestDatabase, overrides: &[(&str, &str)]) -> Self {
        let mut process = Self::spawn(database, overrides);
        process.anonymous.base_url = format!("http://{}", process.wait_for_address().await);
        process
    }

    /// Does not wait for the server to listen.
    pub fn spawn(database: &TestDatabase, overrides: &[(&str, &str)]) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let child = create_command(&["serve"], &super::create_variables(&database.url))
            .env_remove("RUST_LOG")
            .envs(overrides.iter().copied())
            .stdout(log_file.as_file().try_clone().unwrap())
            .stderr(log_file.as_file().try_clone().unwrap())
            .spawn()
            .unwrap();
        Self {
            anonymous: Client::new(String::new()),
            child,
            log_file,
        }
    }

    /// Standard output and standard error so far.
    pub fn read_log(&self) -> String {
        fs::read_to_string(self.log_file.path()).unwrap()
    }

    /// Returns a client with the same session that sends its requests to this process.
    pub fn connect_as(&self, client: &Client) -> Client {
        let mut client = client.clone();
        client.base_url.clone_from(&self.anonymous.base_url);
        client
    }

    pub fn kill(self) {
        drop(self);
    }

    pub fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.child.id());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .unwrap()
                .success()
        );
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        let deadline = Instant::now() + TIMEOUT;
        loop {
            if let Some(status) = self.child.try_wait().unwrap() {
                return status;
            }
            assert!(Instant::now() < deadline, "the server kept running");
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    }

    /// Works on Linux only.
    pub fn read_peak_memory_mib(&self) -> f64 {
        let status = fs::read_to_string(format!("/proc/{}/status", self.child.id())).unwrap();
        let text = status
            .lines()
            .find_map(|line| line.strip_prefix("VmHWM:"))
            .unwrap();
        let kib: f64 = text.trim().trim_end_matches(" kB").parse().unwrap();
        kib / 1024.0
    }

    async fn wait_for_address(&self) -> String {
        let deadline = Instant::now() + TIMEOUT;
        loop {
            let log = self.read_log();
            let mut entries = log
                .lines()
                .filter_map(|line| serde_json::from_str::<Value>(line).ok());
            if let Some(entry) = entries.find(|entry| entry["message"] == "listening") {
                return entry["address"].as_str().unwrap().to_owned();
            }
            assert!(Instant::now() < deadline, "the server did not start: {log}");
            tokio::time::sleep(POLL_INTERVAL).await;
        }
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}
