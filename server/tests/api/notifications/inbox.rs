use hustings_server::notifications::jobs::delete_old_notifications;
use serde_json::{Value, json};

use crate::support::{Client, TestServer};

/// Returns a student who has the opening alert and then `update_count` update alerts.
async fn create_recipient(server: &TestServer, update_count: usize) -> Client {
    let student = server.create_student().await;
    let election = server.create_open_election(json!({})).await;
    for number in 1..=update_count {
        election.post_update(&format!("Update {number}")).await;
    }
    student
}

async fn get_first_page(client: &Client) -> Value {
    client.get("/notifications").await.expect_success()
}

async fn get_read_path(client: &Client) -> String {
    let page = get_first_page(client).await;
    format!(
        "/notifications/{}/read",
        page["items"][0]["id"].as_str().unwrap()
    )
}

async fn register_device(client: &Client, token: &str) {
    let device = json!({"token": token, "platform": "android"});
    client.put("/devices", device).await.expect_success();
}

#[actix_web::test]
async fn pages_notifications_newest_first() {
    let server = TestServer::start().await;
    let student = create_recipient(&server, 21).await;

    let first_page = get_first_page(&student).await;
    let cursor = first_page["nextCursor"].as_str().unwrap();
    let last_page = student
        .get(&format!("/notifications?cursor={cursor}"))
        .await
        .expect_success();

    assert_eq!(
        first_page["items"][0]["body"],
        "Student Government: Update 21"
    );
    assert_eq!(first_page["unreadCount"], 22);
    assert_eq!(
        last_page["items"][0]["body"],
        "Student Government: Update 1"
    );
    assert_eq!(last_page["items"][1]["kind"], "newElection");
    assert_eq!(last_page["nextCursor"], Value::Null);
}

#[actix_web::test]
async fn marks_one_notification_as_read() {
    let server = TestServer::start().await;
    let student = create_recipient(&server, 1).await;

    student
        .post(&get_read_path(&student).await, json!({}))
        .await
        .expect_success();

    let page = get_first_page(&student).await;
    assert!(page["items"][0]["readAt"].is_string());
    assert_eq!(page["unreadCount"], 1);
}

#[actix_web::test]
async fn refuses_to_mark_a_notification_that_the_caller_does_not_have() {
    let server = TestServer::start().await;
    let student = create_recipient(&server, 0).await;
    let outsider = server.create_officer().await;

    let response = outsider
        .post(&get_read_path(&student).await, json!({}))
        .await;

    assert_eq!(response.get_error(), (404, "not_found"));
}

#[actix_web::test]
async fn marks_all_as_read_for_the_caller_only() {
    let server = TestServer::start().await;
    let classmate = server.create_student().await;
    let student = create_recipient(&server, 2).await;

    student
        .post("/notifications/read-all", json!({}))
        .await
        .expect_success();

    assert_eq!(get_first_page(&student).await["unreadCount"], 0);
    assert_eq!(get_first_page(&classmate).await["unreadCount"], 3);
}

#[actix_web::test]
async fn stores_each_muted_kind_once() {
    let server = TestServer::start().await;
    let student = server.create_student().await;

    let settings = json!({"mutedKinds": ["update", "deadline", "update"]});
    student
        .put("/me/notification-settings", settings)
        .await
        .expect_success();

    let user = student.get("/me").await.expect_success();
    assert_eq!(user["mutedKinds"], json!(["update", "deadline"]));
}

#[actix_web::test]
async fn moves_a_device_to_its_latest_user() {
    let server = TestServer::start().await;
    let students = server.create_students(2).await;

    register_device(&students[0], "installation-1").await;
    register_device(&students[1], "installation-1").await;

    let rows = server.database.query("SELECT user_id FROM device_tokens");
    assert_eq!(rows, [json!({"user_id": students[1].user_id})]);
}

#[actix_web::test]
async fn refuses_an_overlong_device_token() {
    let server = TestServer::start().await;
    let student = server.create_student().await;

    let device = json!({"token": "a".repeat(513), "platform": "ios"});
    let response = student.put("/devices", device).await;

    assert_eq!(response.get_error(), (422, "invalid_input"));
}

#[actix_web::test]
async fn deletes_notifications_and_devices_with_the_account() {
    let server = TestServer::start().await;
    let student = create_recipient(&server, 0).await;
    register_device(&student, "installation-1").await;

    student.delete("/me").await.expect_success();

    assert_eq!(server.database.count_rows("notifications"), 0);
    assert_eq!(server.database.count_rows("device_tokens"), 0);
}

#[actix_web::test]
async fn deletes_only_notifications_older_than_a_year() {
    let server = TestServer::start().await;
    let student = create_recipient(&server, 1).await;
    server.database.execute(
        "UPDATE alerts SET created_at = now() - interval '366 days' WHERE kind = 'newElection'",
    );

    delete_old_notifications(&mut server.database.connect()).unwrap();

    assert_eq!(student.list_alert_titles().await, ["Election update"]);
    assert_eq!(get_first_page(&student).await["unreadCount"], 1);
}

#[actix_web::test]
async fn counts_no_unread_notification_of_a_deleted_draft() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let election = server.create_scheduled_election(json!({})).await;
    election.post_update("The date may change.").await;
    election.perform("unpublish").await.expect_success();
    assert_eq!(get_first_page(&student).await["unreadCount"], 1);

    election
        .officer
        .delete(&election.path)
        .await
        .expect_success();

    assert_eq!(get_first_page(&student).await["unreadCount"], 0);
}
