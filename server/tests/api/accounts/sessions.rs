use hustings_server::cleanup::delete_expired_rows;
use serde_json::json;

use crate::support::TestServer;

#[actix_web::test]
async fn ends_only_the_session_that_signs_out() {
    let server = TestServer::start().await;
    let phone = server.sign_in("ana@example.edu").await;
    let tablet = server.sign_in("ana@example.edu").await;

    phone
        .post("/auth/sign-out", json!({}))
        .await
        .expect_success();

    assert_eq!(phone.get("/me").await.get_error(), (401, "unauthorized"));
    assert_eq!(tablet.get("/me").await.status, 200);
}

#[actix_web::test]
async fn refuses_an_expired_session() {
    let server = TestServer::start().await;
    let student = server.create_student().await;

    server
        .database
        .execute("UPDATE sessions SET expires_at = now()");

    assert_eq!(student.get("/me").await.status, 401);
}

#[actix_web::test]
async fn refuses_a_token_with_the_signature_of_another() {
    let server = TestServer::start().await;
    let mut student = server.create_student().await;
    let admin_token = server.create_admin().await.token.unwrap();
    let (admin_claims, _) = admin_token.rsplit_once('.').unwrap();
    let (_, signature) = student.token.as_ref().unwrap().rsplit_once('.').unwrap();

    student.token = Some(format!("{admin_claims}.{signature}"));

    assert_eq!(student.get("/me").await.status, 401);
}

#[actix_web::test]
async fn deletes_only_expired_sessions() {
    let server = TestServer::start().await;
    server.create_student().await;
    server
        .database
        .execute("UPDATE sessions SET expires_at = now()");
    let student = server.create_student().await;

    delete_expired_rows(&server.state).await.unwrap();

    assert_eq!(server.database.count_rows("sessions"), 1);
    assert_eq!(student.get("/me").await.status, 200);
}
