use std::io::{BufRead, BufReader};
use std::process::{Child, Command, ExitStatus, Stdio};

use serde_json::Value;
use tokio::sync::oneshot;
use tokio::time::{sleep, timeout};

use super::{POLL_INTERVAL, TIMEOUT, run_command};
use crate::support::{Client, TestDatabase, create_variables};

/// A running `hustings-server serve`, with its scheduler. Dropping it sends SIGKILL.
pub struct ServerProcess {
    child: Child,
    base_url: String,
}

impl ServerProcess {
    pub fn create_command(database: &TestDatabase) -> Command {
        let mut command = Command::new(env!("CARGO_BIN_EXE_hustings-server"));
        command
            .arg("serve")
            .envs(create_variables(&database.url))
            .env("RUST_LOG", "warn,hustings_server::instance=info");
        command
    }

    pub async fn start(database: &TestDatabase) -> Self {
        Self::spawn(&mut Self::create_command(database)).await
    }

    /// Returns once the server has logged the port that it listens on.
    pub async fn spawn(command: &mut Command) -> Self {
        let mut child = command.stdout(Stdio::piped()).spawn().unwrap();
        let log = BufReader::new(child.stdout.take().unwrap());
        let mut process = Self {
            child,
            base_url: String::new(),
        };
        let (address_sender, address_receiver) = oneshot::channel();
        std::thread::spawn(move || {
            let mut lines = log.lines().map_while(Result::ok);
            if let Some(address) = lines.find_map(|line| parse_address(&line)) {
                address_sender.send(address).unwrap();
            }
            // The server would block on a full pipe. The test harness shows this output on failure.
            lines.for_each(|line| println!("{line}"));
        });
        let address = timeout(TIMEOUT, address_receiver).await.unwrap();
        process.base_url = format!(
            "http://{}",
            address.expect("the server exited at its start")
        );
        process
    }

    /// Asserts that the server exits with a failure, and returns its standard error.
    pub async fn read_start_error(command: &mut Command) -> String {
        let mut process = Self {
            child: command.stderr(Stdio::piped()).spawn().unwrap(),
            base_url: String::new(),
        };
        assert!(!process.wait_for_exit().await.success());
        std::io::read_to_string(process.child.stderr.take().unwrap()).unwrap()
    }

    /// Returns a client with the same session that sends its requests to this process.
    pub fn connect_as(&self, client: &Client) -> Client {
        let mut client = client.clone();
        client.base_url = self.base_url.clone();
        client
    }

    pub fn kill(self) {
        drop(self);
    }

    pub fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.child.id());
        run_command(Command::new("sh").args(["-c", &script]));
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        let poll = async {
            while self.child.try_wait().unwrap().is_none() {
                sleep(POLL_INTERVAL).await;
            }
        };
        timeout(TIMEOUT, poll)
            .await
            .expect("the server kept running");
        self.child.wait().unwrap()
    }

    #[cfg(target_os = "linux")]
    pub fn read_peak_memory_mib(&self) -> u64 {
        let status = std::fs::read_to_string(format!("/proc/{}/status", self.child.id())).unwrap();
        let line = status
            .lines()
            .find(|line| line.starts_with("VmHWM:"))
            .unwrap();
        let kib: u64 = line.split_whitespace().nth(1).unwrap().parse().unwrap();
        kib / 1024
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.child.kill().unwrap();
        self.child.wait().unwrap();
    }
}

fn parse_address(log_line: &str) -> Option<String> {
    let entry: Value = serde_json::from_str(log_line).ok()?;
    entry["address"].as_str().map(str::to_owned)
}
