use serde_json::json;

use crate::support::TestServer;

#[actix_web::test]
async fn reports_health_without_a_session() {
    let server = TestServer::start().await;

    let health = server.anonymous.get("/health").await.expect_success();

    assert_eq!(health["status"], "ok");
}

#[actix_web::test]
async fn lists_the_allowed_domains_without_a_session() {
    let server = TestServer::start().await;

    let config = server.anonymous.get("/config").await.expect_success();

    assert_eq!(
        config["allowedDomains"],
        json!(["example.edu", "student.example.edu"])
    );
}

#[actix_web::test]
async fn answers_an_unknown_route_with_a_json_error() {
    let server = TestServer::start().await;

    let response = server.anonymous.get("/unknown").await;

    assert_eq!(response.get_error(), (404, "not_found"));
}
