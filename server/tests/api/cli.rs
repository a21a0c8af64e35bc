//! The commands and the configuration, through the binary.

use std::collections::HashMap;

use serde_json::{Value, json};

use crate::support::{ServerProcess, TestDatabase, TestServer, create_command, create_variables};

type Variables = HashMap<String, String>;

/// A socket directory that does not exist, for starts that must fail before they connect.
const UNREACHABLE_DATABASE_URL: &str = "postgres:///hustings?host=/nonexistent";

/// Returns standard output on success, and standard error on failure.
fn run_command(arguments: &[&str], variables: &Variables) -> Result<String, String> {
    let output = create_command(arguments, variables).output().unwrap();
    if output.status.success() {
        Ok(String::from_utf8(output.stdout).unwrap())
    } else {
        Err(String::from_utf8(output.stderr).unwrap())
    }
}

fn run_with_database(arguments: &[&str], database: &TestDatabase) -> Result<String, String> {
    let variables = [("DATABASE_URL".to_owned(), database.url.clone())];
    run_command(arguments, &variables.into())
}

#[test]
fn names_each_missing_variable() {
    for name in [
        "DATABASE_URL",
        "SESSION_KEY",
        "BALLOT_KEY",
        "SMTP_URL",
        "MAIL_FROM",
        "PUBLIC_URL",
        "UNIVERSITY_NAME",
        "CAMPUS_TIME_ZONE",
    ] {
        let mut variables = create_variables(UNREACHABLE_DATABASE_URL);
        variables.remove(name);

        let error = run_command(&["serve"], &variables).unwrap_err();

        assert_eq!(error, format!("error: {name} is not set\n"));
    }
}

#[test]
fn names_each_invalid_variable() {
    for (name, value) in [
        ("DATABASE_POOL_SIZE", "0"),
        ("SESSION_KEY", "abcd"),
        ("BALLOT_KEY", &"zz".repeat(32)),
        ("SMTP_URL", "smtp://mail.example.edu"),
        ("MAIL_FROM", "elections"),
        ("PUBLIC_URL", "vote.example.edu"),
        ("CAMPUS_TIME_ZONE", "Central"),
        ("BIND_ADDRESS", "8080"),
        ("CORS_ORIGIN", "*"),
        ("IOS_APP_ID", "edu.example.hustings"),
        ("ANDROID_CERT_FINGERPRINTS", "14:6D"),
    ] {
        let mut variables = create_variables(UNREACHABLE_DATABASE_URL);
        variables.insert(name.to_owned(), value.to_owned());

        let error = run_command(&["serve"], &variables).unwrap_err();

        assert!(
            error.starts_with(&format!("error: {name} is invalid: ")),
            "{name}: {error}"
        );
    }
}

#[test]
fn names_an_unreachable_database() {
    let error = run_command(&["serve"], &create_variables(UNREACHABLE_DATABASE_URL)).unwrap_err();

    assert!(error.contains("DATABASE_URL"), "{error}");
}

#[test]
fn prints_no_password_from_an_invalid_smtp_url() {
    let database = TestDatabase::create();
    let mut variables = create_variables(&database.url);
    variables.insert(
        "SMTP_URL".into(),
        "smtp://user:hunter2@localhost?ssl=1".into(),
    );

    let error = run_command(&["serve"], &variables).unwrap_err();

    assert!(
        error.contains("SMTP_URL is invalid") && !error.contains("hunter2"),
        "{error}"
    );
}

#[test]
fn exports_the_openapi_document_without_configuration() {
    let output = run_command(&["export-openapi"], &Variables::new()).unwrap();

    let document: Value = serde_json::from_str(&output).unwrap();
    assert_eq!(document["info"]["title"], "Hustings");
}

#[actix_web::test]
async fn migrates_an_empty_database_and_serves() {
    let database = TestDatabase::create();

    let process = ServerProcess::start(&database).await;

    let config = process.anonymous.get("/config").await.expect_success();
    assert_eq!(config["allowedDomains"], json!([]));
}

#[test]
fn adds_a_domain_to_an_empty_database_once() {
    let database = TestDatabase::create();

    run_with_database(&["add-domain", "Example.EDU"], &database).unwrap();
    run_with_database(&["add-domain", "example.edu"], &database).unwrap();

    assert_eq!(
        database.query("TABLE allowed_domains"),
        [json!({ "domain": "example.edu" })]
    );
    assert_eq!(
        database.count_rows("audit_events WHERE actor_id IS NULL"),
        1
    );
}

#[test]
fn names_an_invalid_argument() {
    let database = TestDatabase::create();

    for (command, name) in [("add-domain", "DOMAIN"), ("grant-admin", "EMAIL")] {
        let error = run_with_database(&[command, "ana"], &database).unwrap_err();

        assert!(
            error.contains(&format!("{name} \"ana\" is invalid")),
            "{error}"
        );
    }
}

#[actix_web::test]
async fn grants_admin_before_the_first_sign_in() {
    let server = TestServer::start().await;

    run_with_database(&["grant-admin", "Dean@Example.edu"], &server.database).unwrap();

    let dean = server.sign_in("dean@example.edu").await;
    assert_eq!(dean.get("/me").await.json["role"], "admin");
}

#[actix_web::test]
async fn grants_admin_to_a_signed_in_student() {
    let server = TestServer::start().await;
    let student = server.create_student().await;

    run_with_database(&["grant-admin", &student.email], &server.database).unwrap();

    assert_eq!(student.get("/me").await.json["role"], "admin");
}

#[test]
fn says_that_an_administrator_needs_an_allowed_domain() {
    let database = TestDatabase::create();

    let output = run_with_database(&["grant-admin", "dean@example.edu"], &database).unwrap();

    assert!(output.contains("add-domain example.edu"), "{output}");
}

#[actix_web::test]
async fn refuses_an_administrator_whose_account_is_on_the_other_domain() {
    let server = TestServer::start().await;
    server.sign_in("dean@student.example.edu").await;

    let error =
        run_with_database(&["grant-admin", "dean@example.edu"], &server.database).unwrap_err();

    assert!(error.contains("dean@student.example.edu"), "{error}");
}
