use futures_util::future::{Either, join_all, select};

use crate::support::{InboxMode, TestServer};

const EMAIL: &str = "ana@example.edu";

#[actix_web::test]
async fn puts_the_code_in_the_subject_the_text_and_the_html() {
    let server = TestServer::start().await;

    let code = server.receive_code(EMAIL).await;

    let mail = &server.inbox.get_mails()[0];
    assert!(code.bytes().all(|byte| byte.is_ascii_digit()));
    assert_eq!(
        mail.subject,
        format!("{code} is your Hustings sign-in code")
    );
    assert!(mail.text.contains(&code) && mail.html.contains(&code));
}

#[actix_web::test]
async fn sets_a_message_id_on_the_domain_of_the_sender() {
    let server = TestServer::start().await;

    server.receive_code(EMAIL).await;

    let message_id = server.inbox.get_mails().remove(0).message_id.unwrap();
    assert!(message_id.ends_with("@example.edu"));
}

#[actix_web::test]
async fn keeps_the_university_name_as_text() {
    let server = TestServer::start_with(&[("UNIVERSITY_NAME", "École <b>A&M</b>")]).await;

    server.receive_code(EMAIL).await;

    let mail = &server.inbox.get_mails()[0];
    assert!(mail.html.contains("École &lt;b&gt;A&amp;M&lt;/b&gt;"));
    assert!(mail.text.contains("École <b>A&M</b>"));
}

#[actix_web::test]
async fn starts_no_cooldown_when_the_mail_is_refused() {
    let server = TestServer::start().await;
    server.inbox.set_mode(InboxMode::Refuse);
    let refused = server.request_code(EMAIL).await;
    server.inbox.set_mode(InboxMode::Accept);

    let retried = server.request_code(EMAIL).await;

    assert_eq!(refused.get_error(), (503, "mail_unavailable"));
    assert_eq!(retried.status, 200);
}

#[actix_web::test]
async fn keeps_the_previous_code_when_a_resend_fails() {
    let server = TestServer::start().await;
    let code = server.receive_code(EMAIL).await;
    server.age_codes("1 minute");
    server.inbox.set_mode(InboxMode::Refuse);

    server.request_code(EMAIL).await;

    assert_eq!(server.verify_code(EMAIL, &code).await.status, 200);
}

#[actix_web::test]
async fn accepts_a_mailed_code_when_the_write_after_the_mail_fails() {
    let server = TestServer::start().await;
    server
        .database
        .execute("ALTER TABLE email_codes ADD CHECK (code_hash IS NULL)");

    let code = server.receive_code(EMAIL).await;

    assert_eq!(server.verify_code(EMAIL, &code).await.status, 200);
}

#[actix_web::test]
async fn reports_a_hanging_mail_server_to_every_waiting_request() {
    let server = TestServer::start().await;
    server.inbox.set_mode(InboxMode::Hang);
    let emails: Vec<_> = (0..40)
        .map(|number| format!("ana{number}@example.edu"))
        .collect();

    let responses = join_all(emails.iter().map(|email| server.request_code(email))).await;

    for response in responses {
        assert_eq!(response.get_error(), (503, "mail_unavailable"));
    }
}

#[actix_web::test]
async fn holds_no_database_connection_while_the_mail_server_hangs() {
    let server = TestServer::start_with(&[("DATABASE_POOL_SIZE", "1")]).await;
    let student = server.create_student().await;
    server.inbox.set_mode(InboxMode::Hang);
    let read_during_send = async {
        while server.inbox.get_connection_count() == 0 {
            student.get("/me").await;
        }
        student.get("/me").await
    };

    let first = select(
        Box::pin(server.request_code(EMAIL)),
        Box::pin(read_during_send),
    )
    .await;

    assert!(matches!(first, Either::Right((response, _)) if response.status == 200));
}

#[actix_web::test]
async fn signs_in_a_crowd_from_one_ip_address_over_few_connections() {
    let server = TestServer::start().await;
    let emails: Vec<_> = (0..120)
        .map(|number| format!("ana{number}@example.edu"))
        .collect();

    join_all(emails.iter().map(|email| server.sign_in(email))).await;

    assert_eq!(server.database.count_rows("sessions"), 120);
    let connection_count = server.inbox.get_connection_count();
    assert!(connection_count <= 16, "{connection_count}");
}
