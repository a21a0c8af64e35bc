use diesel::connection::SimpleConnection;
use futures_util::future::join;
use serde_json::{Value, json};

use crate::support::{Client, Response, TestServer};

async fn set_role(admin: &Client, user: &Client, role: &str) -> Response {
    let path = format!("/admin/users/{}/role", user.user_id);
    admin.put(&path, json!({ "role": role })).await
}

async fn list_values(admin: &Client, path: &str, field: &str) -> Vec<Value> {
    let list = admin.get(path).await.expect_success();
    let items = list["items"].as_array().unwrap();
    items.iter().map(|item| item[field].clone()).collect()
}

#[actix_web::test]
async fn applies_a_role_change_on_the_next_request() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    let student = server.create_student().await;
    let option = |value| json!({ "kind": "department", "value": value });

    set_role(&admin, &student, "officer").await.expect_success();
    let as_officer = student.post("/profile-options", option("Art")).await;
    set_role(&admin, &student, "student").await.expect_success();
    let as_student = student.post("/profile-options", option("Law")).await;

    assert_eq!((as_officer.status, as_student.status), (201, 403));
}

#[actix_web::test]
async fn refuses_to_demote_the_last_administrator() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;

    let response = set_role(&admin, &admin, "officer").await;

    assert_eq!(response.get_error(), (409, "last_admin"));
}

#[actix_web::test]
async fn refuses_to_delete_the_last_administrator_who_has_signed_in() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    server
        .database
        .execute("INSERT INTO users (email, role) VALUES ('typo@example.edu', 'admin')");

    let response = admin.delete("/me").await;

    assert_eq!(response.get_error(), (409, "last_admin"));
}

#[actix_web::test]
async fn keeps_one_administrator_when_two_leave_at_once() {
    let server = TestServer::start().await;
    let first = server.create_admin().await;
    let second = server.create_admin().await;

    join(first.delete("/me"), set_role(&second, &second, "student")).await;

    assert_eq!(server.database.count_rows("users WHERE role = 'admin'"), 1);
}

#[actix_web::test]
async fn finds_users_by_part_of_the_address_with_prefixes_first() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    for email in [
        "diana@example.edu",
        "ana@example.edu",
        "ben@example.edu",
        "adana@example.edu",
    ] {
        server.create_account(email).await;
    }

    let emails = list_values(&admin, "/admin/users?email=%20ANA", "email").await;

    assert_eq!(
        emails,
        ["ana@example.edu", "adana@example.edu", "diana@example.edu"]
    );
}

#[actix_web::test]
async fn treats_sql_wildcards_in_a_search_as_text() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    server.create_account("ana_diaz@example.edu").await;

    let emails = list_values(&admin, "/admin/users?email=_", "email").await;

    assert_eq!(emails, ["ana_diaz@example.edu"]);
}

#[actix_web::test]
async fn lists_officers_and_administrators_without_a_search() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    server.create_officer().await;
    server.create_student().await;

    assert_eq!(
        list_values(&admin, "/admin/users", "role").await,
        ["admin", "officer"]
    );
}

#[actix_web::test]
async fn allows_sign_in_from_an_added_domain() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;

    admin
        .post("/admin/domains", json!({ "domain": " @Law.Example.edu " }))
        .await
        .expect_success();

    assert_eq!(server.request_code("ana@law.example.edu").await.status, 200);
}

#[actix_web::test]
async fn refuses_text_that_is_no_domain() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;

    for domain in [
        "",
        "edu",
        "*.example.edu",
        "https://example.edu",
        "ana@example.edu",
        "example..edu",
    ] {
        let response = admin
            .post("/admin/domains", json!({ "domain": domain }))
            .await;

        assert_eq!(response.get_error(), (422, "invalid_input"), "{domain}");
    }
}

#[actix_web::test]
async fn keeps_one_domain_when_both_are_removed_at_once() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;

    let (first, second) = join(
        admin.delete("/admin/domains/example.edu"),
        admin.delete("/admin/domains/student.example.edu"),
    )
    .await;

    assert!([first.get_error(), second.get_error()].contains(&(409, "last_domain")));
    assert_eq!(
        list_values(&admin, "/admin/domains", "domain").await.len(),
        1
    );
}

#[actix_web::test]
async fn logs_role_and_domain_changes_newest_first() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    let student = server
        .create_student_with(json!({ "displayName": "Ana" }))
        .await;
    set_role(&admin, &student, "officer").await.expect_success();
    admin
        .post("/admin/domains", json!({ "domain": "law.example.edu" }))
        .await
        .expect_success();
    admin
        .delete("/admin/domains/law.example.edu")
        .await
        .expect_success();

    let page = admin.get("/admin/audit-events").await.expect_success();

    let events: Vec<_> = page["items"]
        .as_array()
        .unwrap()
        .iter()
        .map(|event| {
            json!([
                event["action"],
                event["actorName"],
                event["subjectName"],
                event["detail"]
            ])
        })
        .collect();
    let expected = [
        json!(["domainRemoved", admin.email, null, "law.example.edu"]),
        json!(["domainAdded", admin.email, null, "law.example.edu"]),
        json!(["roleChanged", admin.email, "Ana", "officer"]),
    ];
    assert_eq!(events, expected);
}

#[actix_web::test]
async fn logs_no_refused_action() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;

    set_role(&admin, &admin, "student").await;

    assert_eq!(server.database.count_rows("audit_events"), 0);
}

#[actix_web::test]
async fn names_no_deleted_user_in_the_log() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    let student = server.create_student().await;
    set_role(&admin, &student, "officer").await.expect_success();

    student.delete("/me").await.expect_success();

    let names = list_values(&admin, "/admin/audit-events", "subjectName").await;
    assert_eq!(names, ["Deleted account"]);
}

#[actix_web::test]
async fn pages_through_events_that_share_a_timestamp() {
    let server = TestServer::start().await;
    let admin = server.create_admin().await;
    server.database.execute(
        "INSERT INTO audit_events (id, action, created_at)
         SELECT gen_random_uuid(), 'domainAdded', now() FROM generate_series(1, 25)",
    );

    let first_page = admin.get("/admin/audit-events").await.expect_success();
    let path = format!(
        "/admin/audit-events?cursor={}",
        first_page["nextCursor"].as_str().unwrap()
    );
    let second_page = admin.get(&path).await.expect_success();

    let first_items = first_page["items"].as_array().unwrap();
    let second_items = second_page["items"].as_array().unwrap();
    assert_eq!((first_items.len(), second_items.len()), (20, 5));
    assert!(second_items.iter().all(|item| !first_items.contains(item)));
    assert_eq!(second_page["nextCursor"], Value::Null);
}

#[actix_web::test]
async fn refuses_changes_to_audit_events_in_the_database() {
    let server = TestServer::start().await;

    for sql in [
        "UPDATE audit_events SET detail = ''",
        "DELETE FROM audit_events",
        "TRUNCATE audit_events",
    ] {
        assert!(
            server.database.connect().batch_execute(sql).is_err(),
            "{sql}"
        );
    }
}
