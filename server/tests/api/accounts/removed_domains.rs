use serde_json::json;

use crate::support::{Client, TestServer};

const DOMAIN: &str = "student.example.edu";

async fn create_ana(server: &TestServer, domain: &str) -> Client {
    let fields = json!({ "email": format!("ana@{domain}"), "studentId": "A11111" });
    server.create_student_with(fields).await
}

async fn remove_domain(server: &TestServer) {
    let admin = server.create_admin().await;
    admin
        .delete(&format!("/admin/domains/{DOMAIN}"))
        .await
        .expect_success();
}

#[actix_web::test]
async fn keeps_an_account_of_a_removed_domain_off_a_new_roll() {
    let server = TestServer::start().await;
    let ana = create_ana(&server, DOMAIN).await;
    remove_domain(&server).await;

    let election = server.create_open_election(json!({})).await;

    assert_eq!(
        election.vote(&ana, &["A"]).await.get_error(),
        (403, "not_eligible")
    );
}

#[actix_web::test]
async fn gives_the_student_id_of_a_removed_domains_account_to_a_new_account() {
    let server = TestServer::start().await;
    let old_account = create_ana(&server, DOMAIN).await;
    remove_domain(&server).await;

    let new_account = create_ana(&server, "example.edu").await;

    assert_eq!(new_account.get("/me").await.json["studentId"], "A11111");
    assert!(old_account.get("/me").await.json["studentId"].is_null());
}

#[actix_web::test]
async fn gives_no_second_vote_to_the_account_that_takes_over_a_student_id() {
    let server = TestServer::start().await;
    let old_account = create_ana(&server, DOMAIN).await;
    let election = server.create_open_election(json!({})).await;
    remove_domain(&server).await;
    let fields = json!({ "email": "silva@example.edu", "studentId": "a11111" });
    let new_account = server.create_student_with(fields).await;

    election.vote(&new_account, &["A"]).await.expect_success();

    assert_eq!(election.vote(&old_account, &["A"]).await.status, 409);
}

#[actix_web::test]
async fn restores_an_account_whose_domain_is_added_back() {
    let server = TestServer::start().await;
    let ana = create_ana(&server, DOMAIN).await;
    let profile = ana.get("/me").await.json;
    remove_domain(&server).await;

    let admin = server.create_admin().await;
    admin
        .post("/admin/domains", json!({ "domain": DOMAIN }))
        .await
        .expect_success();

    let election = server.create_open_election(json!({})).await;
    assert_eq!(ana.get("/me").await.json, profile);
    assert_eq!(election.vote(&ana, &["A"]).await.status, 201);
}
