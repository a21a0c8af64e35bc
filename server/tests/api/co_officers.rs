use serde_json::json;

use crate::support::{Client, TestElection, TestServer};

async fn add_co_officer(server: &TestServer, election: &TestElection) -> Client {
    let co_officer = server.create_officer().await;
    let path = format!("{}/officers", election.path);
    election
        .officer
        .post(&path, json!({ "email": co_officer.email }))
        .await
        .expect_success();
    co_officer
}

#[actix_web::test]
async fn lets_a_co_officer_manage_the_election() {
    let server = TestServer::start().await;
    let election = server.create_draft(json!({})).await;

    let co_officer = add_co_officer(&server, &election).await;

    assert_eq!(
        co_officer
            .post(&format!("{}/publish", election.path), json!({}))
            .await
            .status,
        200
    );
}

#[actix_web::test]
async fn hides_a_draft_from_a_removed_co_officer() {
    let server = TestServer::start().await;
    let election = server.create_draft(json!({})).await;
    let co_officer = add_co_officer(&server, &election).await;

    let path = format!("{}/officers/{}", election.path, co_officer.user_id);
    election.officer.delete(&path).await.expect_success();

    assert_eq!(co_officer.get(&election.path).await.status, 404);
}

#[actix_web::test]
async fn refuses_to_remove_the_owner() {
    let server = TestServer::start().await;
    let election = server.create_draft(json!({})).await;
    let co_officer = add_co_officer(&server, &election).await;

    let response = co_officer
        .delete(&format!(
            "{}/officers/{}",
            election.path, election.officer.user_id
        ))
        .await;

    assert_eq!(response.get_error(), (409, "owner_not_removable"));
}

#[actix_web::test]
async fn refuses_a_student_as_co_officer() {
    let server = TestServer::start().await;
    let election = server.create_draft(json!({})).await;
    let student = server.create_student().await;

    let path = format!("{}/officers", election.path);
    let response = election
        .officer
        .post(&path, json!({ "email": student.email }))
        .await;

    assert_eq!(response.get_error(), (422, "invalid_input"));
}

#[actix_web::test]
async fn audits_the_added_co_officer_by_id() {
    let server = TestServer::start().await;
    let election = server.create_draft(json!({})).await;

    let co_officer = add_co_officer(&server, &election).await;

    let events = server
        .database
        .query("SELECT subject_id FROM audit_events WHERE action = 'officerAdded'");
    assert_eq!(events, [json!({ "subject_id": co_officer.user_id })]);
}
