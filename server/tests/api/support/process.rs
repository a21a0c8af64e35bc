use std::collections::HashMap;
use std::fs;
use std::process::{Child, Command};
use std::time::{Duration, Instant};

use serde_json::Value;
use tempfile::NamedTempFile;

use super::Client;

const START_TIMEOUT: Duration = Duration::from_secs(30);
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

/// `hustings-server serve` as a child process, killed with this value.
pub struct ServerProcess {
    pub anonymous: Client,
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    pub async fn start(variables: &HashMap<String, String>) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let child = create_command(&["serve"], variables)
            .stdout(log_file.as_file().try_clone().unwrap())
            .stderr(log_file.as_file().try_clone().unwrap())
            .spawn()
            .unwrap();
        let mut process = Self {
            anonymous: Client::new(String::new()),
            child,
            log_file,
        };
        process.anonymous.base_url = format!("http://{}", process.wait_for_address().await);
        process
    }

    /// Standard output and standard error so far.
    pub fn read_log(&self) -> String {
        fs::read_to_string(self.log_file.path()).unwrap()
    }

    async fn wait_for_address(&self) -> String {
        let deadline = Instant::now() + START_TIMEOUT;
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
