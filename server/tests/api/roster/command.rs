use std::process::{Command, Output};

use serde_json::json;

use super::{ANA, BEN, build_csv};
use crate::support::{TestServer, create_variables};

fn run_import(server: &TestServer, rows: &[&str], ballot_key: Option<&str>) -> Output {
    let file = tempfile::NamedTempFile::new().unwrap();
    std::fs::write(&file, build_csv(rows)).unwrap();
    Command::new(env!("CARGO_BIN_EXE_hustings-server"))
        .arg("import-roster")
        .arg(file.path())
        .envs(create_variables(&server.database.url))
        .envs(ballot_key.map(|key| ("BALLOT_KEY", key)))
        .output()
        .unwrap()
}

#[actix_web::test]
async fn imports_a_file_and_prints_the_counts() {
    let server = TestServer::start().await;

    let output = run_import(&server, &[ANA, BEN], None);

    assert_eq!(
        output.stdout,
        b"Roster imported: 2 listed, 2 added, 0 changed, 0 removed.\n"
    );
    assert_eq!(server.database.count_rows("users WHERE is_listed"), 2);
}

#[actix_web::test]
async fn prints_the_rows_at_fault() {
    let server = TestServer::start().await;

    let output = run_import(&server, &[ANA, "ana@example.edu,C33333,Ana,"], None);

    assert!(!output.status.success());
    assert!(
        String::from_utf8(output.stderr)
            .unwrap()
            .contains("row 2 and row 3")
    );
}

#[actix_web::test]
async fn refuses_another_ballot_key_during_an_election() {
    let server = TestServer::start().await;
    server.create_open_election(json!({})).await;

    let output = run_import(&server, &[ANA], Some(&"33".repeat(32)));

    assert!(
        String::from_utf8(output.stderr)
            .unwrap()
            .contains("BALLOT_KEY differs")
    );
}
