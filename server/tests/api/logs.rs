//! What the binary logs at its most detailed level.

use serde_json::json;

use crate::support::{InboxMode, ServerProcess, TestServer};

const EMAIL: &str = "quentin@example.edu";

/// A second instance on the database and the inbox of `server`.
async fn start_logged_instance(server: &TestServer) -> ServerProcess {
    let smtp_url = server.inbox.get_url();
    let overrides = [("SMTP_URL", smtp_url.as_str()), ("RUST_LOG", "trace")];
    ServerProcess::start_with(&server.database, &overrides).await
}

#[actix_web::test]
async fn logs_no_code_token_or_address() {
    let server = TestServer::start().await;
    let process = start_logged_instance(&server).await;
    let client = &process.anonymous;

    client
        .post("/auth/code", json!({ "email": EMAIL }))
        .await
        .expect_success();
    let code = server.inbox.get_latest_code(EMAIL);
    let session = client
        .post("/auth/verify", json!({ "email": EMAIL, "code": code }))
        .await
        .expect_success();
    let token = session["token"].as_str().unwrap();
    client
        .with_session(token.to_owned(), client.user_id, EMAIL)
        .get("/me")
        .await
        .expect_success();

    let log = process.read_log();
    assert!(log.contains("/auth/verify"));
    // A timestamp has six digits of microseconds, which could equal the code.
    let log = log.replace(&format!(".{code}Z"), "");
    for secret in [&code, token, "quentin"] {
        assert!(!log.contains(secret), "{secret}");
    }
}

#[actix_web::test]
async fn logs_a_refused_mail_without_its_recipient() {
    let server = TestServer::start().await;
    let process = start_logged_instance(&server).await;
    server.inbox.set_mode(InboxMode::Refuse);

    process
        .anonymous
        .post("/auth/code", json!({ "email": EMAIL }))
        .await;

    let log = process.read_log();
    assert!(log.contains("status 550") && !log.contains("quentin"));
}

#[actix_web::test]
async fn logs_no_choice_of_an_accepted_refused_or_failed_ballot() {
    let server = TestServer::start().await;
    let process = start_logged_instance(&server).await;
    let students = server.create_students(2).await;
    let [first, second] = [0, 1].map(|index| process.connect_as(&students[index]));
    let election = server.create_open_election(json!({})).await;
    let choice = election.get_candidate_id("B");

    let statuses = [
        election
            .submit(&first, json!({ "answers": choice }))
            .await
            .status,
        election.vote(&first, &["B", "B"]).await.status,
        election.vote(&first, &["B"]).await.status,
    ];
    server
        .database
        .execute("ALTER TABLE pending_ballots ADD CHECK (false) NOT VALID");
    let failure = election.vote(&second, &["B"]).await;

    assert_eq!((statuses, failure.status), ([422, 422, 201], 500));
    let log = process.read_log();
    assert!(log.contains("request failed"));
    assert!(!log.contains(choice.as_str().unwrap()));
}
