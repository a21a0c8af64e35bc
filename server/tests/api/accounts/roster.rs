//! What a roster changes about accounts.

use reqwest::Method;
use serde_json::json;

use crate::support::{Authenticator, Client, TestServer};

const ROSTER: &str = "email,student id,name,department\nana@example.edu,A00001,Ana Díaz,Biology\n";

async fn import_roster(server: &TestServer, csv: &str) -> Client {
    let admin = server.create_admin().await;
    admin
        .upload(Method::PUT, "/admin/roster", csv.into())
        .await
        .expect_success();
    admin
}

#[actix_web::test]
async fn sends_no_code_to_an_unlisted_address() {
    let server = TestServer::start().await;
    import_roster(&server, ROSTER).await;

    let response = server.request_code("ben@example.edu").await;

    assert_eq!(response.get_error(), (403, "not_on_roster"));
    assert!(server.inbox.get_mails().is_empty());
}

#[actix_web::test]
async fn refuses_an_unlisted_address_whose_code_was_sent_before_the_import() {
    let server = TestServer::start().await;
    let code = server.receive_code("ben@example.edu").await;
    import_roster(&server, ROSTER).await;

    let response = server.verify_code("ben@example.edu", &code).await;

    assert_eq!(response.get_error(), (403, "not_on_roster"));
}

#[actix_web::test]
async fn refuses_the_passkey_of_an_unlisted_student() {
    let server = TestServer::start().await;
    let mut authenticator = Authenticator::new("https://vote.example.edu");
    authenticator
        .register(&server.create_student().await)
        .await
        .expect_success();
    import_roster(&server, ROSTER).await;

    let response = authenticator.sign_in(&server.anonymous).await;

    assert_eq!(response.get_error(), (403, "not_on_roster"));
}

#[actix_web::test]
async fn continues_the_session_of_an_unlisted_student() {
    let server = TestServer::start().await;
    let student = server.create_student().await;

    import_roster(&server, ROSTER).await;

    assert_eq!(student.get("/me").await.status, 200);
}

#[actix_web::test]
async fn signs_in_an_unlisted_administrator() {
    let server = TestServer::start().await;
    let admin = import_roster(&server, ROSTER).await;

    assert_eq!(server.sign_in(&admin.email).await.user_id, admin.user_id);
}

#[actix_web::test]
async fn signs_in_two_listed_students_with_one_local_part() {
    let server = TestServer::start().await;
    import_roster(
        &server,
        &format!("{ROSTER}ana@student.example.edu,A00002,Ana Lee,History\n"),
    )
    .await;

    let first = server.sign_in("ana@example.edu").await;
    let second = server.sign_in("ana@student.example.edu").await;

    assert_ne!(first.user_id, second.user_id);
}

#[actix_web::test]
async fn signs_in_a_listed_address_despite_an_unlisted_account_on_the_other_domain() {
    let server = TestServer::start().await;
    server.sign_in("ana@student.example.edu").await;
    import_roster(&server, ROSTER).await;

    let student = server.sign_in("ana@example.edu").await;

    assert_eq!(student.get("/me").await.json["studentId"], "A00001");
}

#[actix_web::test]
async fn saves_only_the_fields_that_the_roster_does_not_supply() {
    let server = TestServer::start().await;
    import_roster(&server, ROSTER).await;
    let student = server.sign_in("ana@example.edu").await;
    let profile = json!({
        "displayName": "Someone Else",
        "studentId": "Z99999",
        "department": "History",
        "residenceHall": "Alder",
    });

    let user = student.put("/me", profile).await.expect_success();

    let values =
        ["displayName", "studentId", "department", "residenceHall"].map(|field| &user[field]);
    assert_eq!(values, ["Ana Díaz", "A00001", "Biology", "Alder"]);
}

#[actix_web::test]
async fn keeps_only_the_roster_values_of_a_deleted_student() {
    let server = TestServer::start().await;
    import_roster(&server, ROSTER).await;
    let student = server.sign_in("ana@example.edu").await;
    let profile = json!({ "displayName": "Ana", "studentId": "A00001", "residenceHall": "Alder" });
    student.put("/me", profile).await.expect_success();

    student.delete("/me").await.expect_success();

    let user = server
        .sign_in("ana@example.edu")
        .await
        .get("/me")
        .await
        .expect_success();
    assert_eq!(
        json!([user["studentId"], user["department"], user["residenceHall"]]),
        json!(["A00001", "Biology", null])
    );
}

#[actix_web::test]
async fn gives_a_listed_student_no_second_vote_after_deletion() {
    let server = TestServer::start().await;
    import_roster(&server, ROSTER).await;
    let election = server.create_open_election(json!({})).await;
    let profile = json!({ "email": "ana@example.edu" });
    let student = server.create_student_with(profile.clone()).await;
    election.vote(&student, &["A"]).await.expect_success();
    student.delete("/me").await.expect_success();

    let response = election
        .vote(&server.create_student_with(profile).await, &["A"])
        .await;

    assert_eq!(response.get_error(), (409, "already_voted"));
}
