mod command;
mod import;
mod open_elections;
mod separation;

use reqwest::Method;
use serde_json::{Value, json};

use crate::support::{Client, TestElection, TestServer};

const ANA: &str = "ana@example.edu,A11111,Ana Silva,Alder";
const BEN: &str = "ben@example.edu,B22222,Ben Cole,Birch";

fn build_csv(rows: &[&str]) -> Vec<u8> {
    format!("Email,Student ID,Name,Hall\n{}\n", rows.join("\n")).into_bytes()
}

async fn import_rows(admin: &Client, rows: &[&str]) -> Value {
    admin
        .upload(Method::PUT, "/admin/roster", build_csv(rows))
        .await
        .expect_success()
}

struct Campus {
    server: TestServer,
    admin: Client,
    election: TestElection,
}

impl Campus {
    /// Imports `rows` unless they are empty, and then opens an election for `eligibility`.
    async fn start(rows: &[&str], eligibility: Value) -> Self {
        let server = TestServer::start().await;
        let admin = server.create_admin().await;
        if !rows.is_empty() {
            import_rows(&admin, rows).await;
        }
        let election = server
            .create_open_election(json!({ "eligibility": eligibility }))
            .await;
        Self {
            server,
            admin,
            election,
        }
    }
}
