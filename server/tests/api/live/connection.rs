use futures_util::SinkExt;
use serde_json::json;
use tokio_tungstenite::tungstenite::Message;

use crate::support::{Socket, TestElection, TestServer};

#[actix_web::test]
async fn answers_a_plain_request_with_a_json_error() {
    let server = TestServer::start().await;

    let response = server.anonymous.get("/live").await;

    assert_eq!(response.get_error(), (400, "invalid_input"));
}

#[actix_web::test]
async fn closes_a_socket_with_an_invalid_token() {
    let server = TestServer::start().await;
    let mut socket = Socket::open(&server.anonymous).await;

    socket
        .send(json!({"type": "authenticate", "token": "invalid"}))
        .await;

    assert_eq!(socket.wait_for_close().await, Some(4401));
}

#[actix_web::test]
async fn closes_a_socket_that_joins_before_authenticating() {
    let server = TestServer::start().await;
    let election = server.create_open_election(json!({})).await;
    let mut socket = Socket::open(&server.anonymous).await;

    socket.send_room_message("join", &election.id).await;

    assert_eq!(socket.wait_for_close().await, Some(4401));
    assert!(socket.events.is_empty());
}

#[actix_web::test]
async fn closes_a_socket_that_never_authenticates() {
    let server = TestServer::start().await;

    let mut socket = Socket::open(&server.anonymous).await;

    assert_eq!(socket.wait_for_close().await, Some(4408));
}

#[actix_web::test]
async fn closes_only_the_socket_of_the_session_that_signs_out() {
    let server = TestServer::start().await;
    let phone = server.create_student().await;
    let tablet = server.create_account(&phone.email).await;
    let mut phone_socket = Socket::authenticate(&phone).await;
    let mut tablet_socket = Socket::authenticate(&tablet).await;

    phone
        .post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    assert_eq!(phone_socket.wait_for_close().await, Some(4401));
    server.create_open_election(json!({})).await;
    tablet_socket.receive_event("notification").await;
}

#[actix_web::test]
async fn closes_the_socket_of_a_deleted_account() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let mut socket = Socket::authenticate(&student).await;

    student.delete("/me").await.expect_success();

    assert_eq!(socket.wait_for_close().await, Some(4401));
}

#[actix_web::test]
async fn closes_the_socket_of_an_expired_session() {
    let server = TestServer::start().await;
    let mut socket = Socket::authenticate(&server.create_student().await).await;

    server
        .database
        .execute("UPDATE sessions SET expires_at = now() + interval '1 second'");

    assert_eq!(socket.wait_for_close().await, Some(4401));
}

#[actix_web::test]
async fn hides_the_room_of_a_draft_from_other_officers() {
    let server = TestServer::start().await;
    let draft = server.create_draft(json!({})).await;
    let mut socket = Socket::authenticate(&server.create_officer().await).await;

    socket.send_room_message("join", &draft.id).await;

    assert_eq!(socket.receive_until(|_| true).await["code"], "not_found");
}

#[actix_web::test]
async fn lets_a_manager_join_the_room_of_a_draft() {
    let server = TestServer::start().await;
    let draft = server.create_draft(json!({})).await;
    let mut socket = Socket::authenticate(&draft.officer).await;

    socket.send_room_message("join", &draft.id).await;

    assert_eq!(socket.receive_until(|_| true).await["type"], "turnout");
}

#[actix_web::test]
async fn applies_a_role_change_to_the_next_join() {
    let server = TestServer::start().await;
    let draft = server.create_draft(json!({})).await;
    let mut socket = Socket::authenticate(&draft.officer).await;
    server.database.execute("UPDATE users SET role = 'student'");

    socket.send_room_message("join", &draft.id).await;

    assert_eq!(socket.receive_until(|_| true).await["code"], "not_found");
}

#[actix_web::test]
async fn refuses_a_17th_room() {
    let server = TestServer::start().await;
    let officer = server.create_officer().await;
    let mut socket = Socket::authenticate(&officer).await;

    for _ in 0..17 {
        let draft = TestElection::create(officer.clone(), json!({})).await;
        socket.send_room_message("join", &draft.id).await;
    }

    assert_eq!(
        socket.receive_event("error").await["code"],
        "too_many_rooms"
    );
    assert_eq!(socket.count_events("turnout"), 16);
}

#[actix_web::test]
async fn stays_open_after_a_malformed_message() {
    let server = TestServer::start().await;
    let mut socket = Socket::authenticate(&server.create_student().await).await;

    socket.stream.send(Message::text("{")).await.unwrap();
    socket.send(json!({"type": "join", "room": "lobby"})).await;

    assert_eq!(socket.receive_event("error").await["code"], "invalid_input");
    assert_eq!(socket.receive_event("error").await["code"], "not_found");
}

#[actix_web::test]
async fn closes_a_socket_after_an_oversized_frame() {
    let server = TestServer::start().await;
    let mut socket = Socket::authenticate(&server.create_student().await).await;

    socket
        .send(json!({"type": "join", "room": "a".repeat(2048)}))
        .await;

    assert_eq!(socket.wait_for_close().await, Some(1009));
}
