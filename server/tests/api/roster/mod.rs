mod command;
mod import;
mod open_elections;
mod separation;

use reqwest::Method;
use serde_json::Value;

use crate::support::Client;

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
