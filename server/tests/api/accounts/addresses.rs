use futures_util::future::join;
use serde_json::json;

use crate::support::TestServer;

#[actix_web::test]
async fn treats_case_whitespace_and_tags_as_one_account() {
    let server = TestServer::start().await;

    let first = server.sign_in(" Ana@Example.EDU ").await;
    let second = server.sign_in("ana+2@example.edu").await;
    let third = server.sign_in("ana@example.edu").await;

    assert_eq!([second.user_id, third.user_id], [first.user_id; 2]);
}

#[actix_web::test]
async fn refuses_a_domain_that_only_resembles_an_allowed_one() {
    let server = TestServer::start().await;

    for email in [
        "ana@notexample.edu",
        "ana@example.edu.example.com",
        "ana@mail.example.edu",
    ] {
        let response = server.request_code(email).await;

        assert_eq!(response.get_error(), (422, "domain_not_allowed"), "{email}");
        assert_eq!(
            response.json["fields"]["email"],
            "Use your university e-mail address."
        );
    }
    assert!(server.inbox.get_mails().is_empty());
}

#[actix_web::test]
async fn refuses_an_address_that_holds_a_header() {
    let server = TestServer::start().await;

    let response = server
        .request_code("ana@example.edu\r\nBcc: ben@example.edu")
        .await;

    assert_eq!(response.get_error(), (422, "invalid_input"));
}

#[actix_web::test]
async fn refuses_a_local_part_that_has_an_account_on_another_domain() {
    let server = TestServer::start().await;
    server.sign_in("ana@example.edu").await;
    let code = server.receive_code("ana@student.example.edu").await;

    let response = server.verify_code("ana@student.example.edu", &code).await;

    assert_eq!(response.get_error(), (409, "other_address_registered"));
    assert!(
        response.json["message"]
            .as_str()
            .unwrap()
            .contains("ana@example.edu")
    );
}

#[actix_web::test]
async fn creates_one_account_when_both_domains_verify_at_once() {
    let server = TestServer::start().await;

    for number in 0..20 {
        let first = format!("ana{number}@example.edu");
        let second = format!("ana{number}@student.example.edu");
        let first_code = server.receive_code(&first).await;
        let second_code = server.receive_code(&second).await;
        join(
            server.verify_code(&first, &first_code),
            server.verify_code(&second, &second_code),
        )
        .await;
    }

    assert_eq!(server.database.count_rows("users"), 20);
}

#[actix_web::test]
async fn refuses_a_code_whose_domain_was_removed_after_it_was_sent() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    let code = server.receive_code("ana@student.example.edu").await;
    admin
        .delete("/admin/domains/student.example.edu")
        .await
        .expect_success();

    let response = server.verify_code("ana@student.example.edu", &code).await;

    assert_eq!(response.get_error(), (422, "domain_not_allowed"));
}

#[actix_web::test]
async fn gives_no_second_vote_when_a_removed_domain_frees_a_local_part() {
    let server = TestServer::start().await;
    let student = server
        .create_student_with(json!({ "email": "ana@student.example.edu" }))
        .await;
    let election = server.create_open_election(json!({})).await;
    election.vote(&student, &["A"]).await.expect_success();
    let admin = server.create_admin().await;
    admin
        .delete("/admin/domains/student.example.edu")
        .await
        .expect_success();
    let second_account = server
        .create_student_with(json!({ "email": "ana@example.edu" }))
        .await;

    let response = election.vote(&second_account, &["A"]).await;

    assert_eq!(response.get_error(), (409, "already_voted"));
}
