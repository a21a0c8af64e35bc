use futures_util::future::join_all;
use hustings_server::cleanup::delete_expired_rows;
use serde_json::json;

use crate::support::TestServer;

const EMAIL: &str = "ana@example.edu";

fn get_wrong_code(code: &str) -> &'static str {
    if code == "000000" { "111111" } else { "000000" }
}

async fn guess_wrong(server: &TestServer, code: &str, attempt_count: usize) {
    for _ in 0..attempt_count {
        let response = server.verify_code(EMAIL, get_wrong_code(code)).await;
        assert_eq!(response.get_error(), (422, "wrong_code"));
    }
}

async fn cause_lockout(server: &TestServer) {
    for _ in 0..2 {
        server.age_codes("1 minute");
        guess_wrong(server, &server.receive_code(EMAIL).await, 5).await;
    }
}

#[actix_web::test]
async fn creates_a_student_without_a_profile_at_the_first_sign_in() {
    let server = TestServer::start().await;

    let user = server
        .sign_in(EMAIL)
        .await
        .get("/me")
        .await
        .expect_success();

    assert_eq!(user["role"], "student");
    assert_eq!(user["isProfileComplete"], false);
    assert!(user["emailVerifiedAt"].is_string());
}

#[actix_web::test]
async fn accepts_a_code_pasted_with_spaces() {
    let server = TestServer::start().await;
    let code = server.receive_code(EMAIL).await;

    let response = server
        .verify_code(EMAIL, &format!(" {} {}\n", &code[..3], &code[3..]))
        .await;

    assert_eq!(response.status, 200);
}

#[actix_web::test]
async fn accepts_a_code_once_among_simultaneous_attempts() {
    let server = TestServer::start().await;
    let code = server.receive_code(EMAIL).await;

    let responses = join_all((0..10).map(|_| server.verify_code(EMAIL, &code))).await;

    assert_eq!(
        responses
            .iter()
            .filter(|response| response.status == 200)
            .count(),
        1
    );
}

#[actix_web::test]
async fn refuses_a_code_after_ten_minutes() {
    let server = TestServer::start().await;
    let code = server.receive_code(EMAIL).await;
    server.age_codes("10 minutes");

    let response = server.verify_code(EMAIL, &code).await;

    assert_eq!(response.get_error(), (422, "code_expired"));
}

#[actix_web::test]
async fn refuses_the_code_of_another_address() {
    let server = TestServer::start().await;
    let code = server.receive_code("ben@example.edu").await;

    let response = server.verify_code(EMAIL, &code).await;

    assert_eq!(response.get_error(), (422, "code_expired"));
}

#[actix_web::test]
async fn stores_no_readable_code() {
    let server = TestServer::start().await;
    let code = server.receive_code(EMAIL).await;

    let rows = server
        .database
        .query("SELECT encode(code_hash, 'escape') AS hash FROM email_codes");

    assert!(!rows[0]["hash"].as_str().unwrap().contains(&code));
}

#[actix_web::test]
async fn accepts_a_code_after_four_wrong_attempts() {
    let server = TestServer::start().await;
    let code = server.receive_code(EMAIL).await;
    guess_wrong(&server, &code, 4).await;

    assert_eq!(server.verify_code(EMAIL, &code).await.status, 200);
}

#[actix_web::test]
async fn voids_a_code_after_five_wrong_attempts() {
    let server = TestServer::start().await;
    let code = server.receive_code(EMAIL).await;
    guess_wrong(&server, &code, 5).await;

    let response = server.verify_code(EMAIL, &code).await;

    assert_eq!(response.get_error(), (422, "code_expired"));
}

#[actix_web::test]
async fn checks_only_five_of_many_simultaneous_guesses() {
    let server = TestServer::start().await;
    let wrong_code = get_wrong_code(&server.receive_code(EMAIL).await);

    let responses = join_all((0..30).map(|_| server.verify_code(EMAIL, wrong_code))).await;

    let checked = responses
        .iter()
        .filter(|response| response.get_error().1 == "wrong_code");
    assert_eq!(checked.count(), 5);
}

#[actix_web::test]
async fn refuses_a_second_request_during_the_cooldown() {
    let server = TestServer::start().await;
    server.receive_code(EMAIL).await;

    let response = server.request_code("Ana+again@example.edu").await;

    assert_eq!(response.get_error(), (429, "rate_limited"));
    let seconds: u32 = response.headers["retry-after"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap();
    assert!((1..=30).contains(&seconds));
}

#[actix_web::test]
async fn sends_one_mail_for_simultaneous_requests() {
    let server = TestServer::start().await;

    join_all((0..10).map(|_| server.request_code(EMAIL))).await;

    assert_eq!(server.inbox.get_mails().len(), 1);
}

#[actix_web::test]
async fn replaces_the_code_on_a_request_after_the_cooldown() {
    let server = TestServer::start().await;
    let first_code = server.receive_code(EMAIL).await;
    server.age_codes("30 seconds");

    let second_code = server.receive_code(EMAIL).await;

    assert_eq!(server.verify_code(EMAIL, &first_code).await.status, 422);
    assert_eq!(server.verify_code(EMAIL, &second_code).await.status, 200);
}

#[actix_web::test]
async fn locks_out_an_address_after_ten_wrong_attempts() {
    let server = TestServer::start().await;
    cause_lockout(&server).await;
    server.age_codes("14 minutes");

    let response = server.request_code(EMAIL).await;

    assert_eq!(response.get_error(), (429, "rate_limited"));
}

#[actix_web::test]
async fn ends_a_lockout_fifteen_minutes_after_the_last_wrong_attempt() {
    let server = TestServer::start().await;
    cause_lockout(&server).await;
    server.age_codes("14 minutes");
    server.verify_code(EMAIL, "000000").await;
    server.age_codes("1 minute");

    let code = server.receive_code(EMAIL).await;

    assert_eq!(server.verify_code(EMAIL, &code).await.status, 200);
}

#[actix_web::test]
async fn locks_out_again_after_one_more_wrong_attempt() {
    let server = TestServer::start().await;
    cause_lockout(&server).await;
    server.age_codes("15 minutes");
    let code = server.receive_code(EMAIL).await;
    guess_wrong(&server, &code, 1).await;

    let response = server.verify_code(EMAIL, &code).await;

    assert_eq!(response.get_error(), (429, "rate_limited"));
}

#[actix_web::test]
async fn confirms_a_ballot_during_a_sign_in_lockout() {
    let server = TestServer::start().await;
    let student = server.sign_in(EMAIL).await;
    cause_lockout(&server).await;

    student
        .post("/confirmation/code", json!({}))
        .await
        .expect_success();
    let code = server.inbox.get_latest_code(EMAIL);
    let response = student
        .post("/confirmation/verify", json!({ "code": code }))
        .await;

    assert_eq!(response.status, 204);
}

#[actix_web::test]
async fn refuses_a_wrong_confirmation_code_without_ending_the_session() {
    let server = TestServer::start().await;
    let student = server.sign_in(EMAIL).await;
    student
        .post("/confirmation/code", json!({}))
        .await
        .expect_success();
    let wrong_code = get_wrong_code(&server.inbox.get_latest_code(EMAIL));

    let response = student
        .post("/confirmation/verify", json!({ "code": wrong_code }))
        .await;

    assert_eq!(response.get_error(), (422, "wrong_code"));
    assert_eq!(student.get("/me").await.status, 200);
}

#[actix_web::test]
async fn refuses_a_confirmation_code_for_sign_in() {
    let server = TestServer::start().await;
    let student = server.sign_in(EMAIL).await;
    student
        .post("/confirmation/code", json!({}))
        .await
        .expect_success();

    let response = server
        .verify_code(EMAIL, &server.inbox.get_latest_code(EMAIL))
        .await;

    assert_eq!(response.get_error(), (422, "code_expired"));
}

#[actix_web::test]
async fn keeps_a_lockout_through_the_cleanup() {
    let server = TestServer::start().await;
    cause_lockout(&server).await;
    server.age_codes("11 minutes");

    delete_expired_rows(&server.state).await.unwrap();

    assert_eq!(server.request_code(EMAIL).await.status, 429);
}

#[actix_web::test]
async fn deletes_the_address_of_an_unused_code_once_it_expires() {
    let server = TestServer::start().await;
    server.receive_code(EMAIL).await;
    server.age_codes("11 minutes");

    delete_expired_rows(&server.state).await.unwrap();

    assert_eq!(server.database.count_rows("email_codes"), 0);
}
