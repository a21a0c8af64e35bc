use std::cell::Cell;
use std::collections::HashMap;
use std::sync::Arc;

use actix_web::dev::ServerHandle;
use diesel::prelude::*;
use hustings_server::auth::session::create_session;
use hustings_server::config::Config;
use hustings_server::instance::start_instance;
use hustings_server::live::Broadcaster;
use hustings_server::notifications::gateway::{PushGateway, WebSocketGateway};
use hustings_server::schema::users;
use hustings_server::state::SharedState;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Client, Inbox, TestDatabase};

const CAMPUS_SQL: &str = "
    INSERT INTO allowed_domains VALUES ('example.edu'), ('student.example.edu');
    INSERT INTO profile_options (kind, value) VALUES
        ('classYear', '2028'), ('classYear', '2029'),
        ('department', 'Biology'), ('department', 'History'),
        ('residenceHall', 'Alder'), ('residenceHall', 'Birch');
";

/// The real server on a free port, with its scheduler stopped.
pub struct TestServer {
    pub anonymous: Client,
    pub state: SharedState,
    /// Declared before `database`, so that it stops before the database is dropped.
    _broadcaster: Broadcaster,
    pub database: TestDatabase,
    pub inbox: Inbox,
    handle: ServerHandle,
    user_count: Cell<u32>,
}

pub fn create_variables(database_url: &str) -> HashMap<String, String> {
    [
        ("DATABASE_URL", database_url),
        ("DATABASE_POOL_SIZE", "4"),
        ("SESSION_KEY", &"11".repeat(32)),
        ("BALLOT_KEY", &"22".repeat(32)),
        ("SMTP_URL", "smtp://127.0.0.1:1025"),
        ("MAIL_FROM", "elections@example.edu"),
        ("PUBLIC_URL", "https://vote.example.edu"),
        ("UNIVERSITY_NAME", "Example University"),
        ("CAMPUS_TIME_ZONE", "America/Chicago"),
        ("BIND_ADDRESS", "127.0.0.1:0"),
    ]
    .map(|(name, value)| (name.to_owned(), value.to_owned()))
    .into()
}

impl TestServer {
    pub async fn start() -> Self {
        Self::start_with(&[]).await
    }

    /// `overrides` are environment variables by name.
    pub async fn start_with(overrides: &[(&str, &str)]) -> Self {
        Self::launch(
            TestDatabase::create(),
            Arc::new(WebSocketGateway),
            overrides,
        )
    }

    pub async fn start_on(database: TestDatabase, push_gateway: Arc<dyn PushGateway>) -> Self {
        Self::launch(database, push_gateway, &[])
    }

    fn launch(
        database: TestDatabase,
        push_gateway: Arc<dyn PushGateway>,
        overrides: &[(&str, &str)],
    ) -> Self {
        let inbox = Inbox::start();
        let mut variables = create_variables(&database.url);
        variables.insert("SMTP_URL".to_owned(), inbox.get_url());
        variables.extend(
            overrides
                .iter()
                .map(|&(name, value)| (name.into(), value.into())),
        );
        let variables = variables.into_iter().collect();
        let instance = start_instance(Config::read(&variables).unwrap(), push_gateway).unwrap();
        let handle = instance.server.handle();
        actix_web::rt::spawn(instance.server);
        database.execute(CAMPUS_SQL);
        Self {
            anonymous: Client::new(format!("http://{}", instance.address)),
            state: instance.state,
            _broadcaster: instance.broadcaster,
            database,
            inbox,
            handle,
            user_count: Cell::new(0),
        }
    }

    /// Returns a session for `email` without the mail round trip, and creates the account if needed.
    pub async fn create_account(&self, email: &str) -> Client {
        let address = email.to_owned();
        let (user_id, token) = self
            .state
            .run_query(move |connection, state| {
                let verified_now = users::email_verified_at.eq(diesel::dsl::now);
                let user_id: Uuid = diesel::insert_into(users::table)
                    .values((users::email.eq(address), verified_now))
                    .on_conflict(users::email)
                    .do_update()
                    .set(verified_now)
                    .returning(users::id)
                    .get_result(connection)?;
                Ok((
                    user_id,
                    create_session(connection, &state.session_keys, user_id)?,
                ))
            })
            .await
            .unwrap();
        self.anonymous.with_session(token, user_id, email)
    }

    /// `fields` overrides the generated `email`, `displayName` and `studentId`, and adds others.
    pub async fn create_student_with(&self, fields: Value) -> Client {
        let number = self.user_count.replace(self.user_count.get() + 1);
        let profile = merge_json(
            json!({
                "email": format!("student{number}@example.edu"),
                "displayName": format!("Student {number}"),
                "studentId": format!("S{number:06}"),
            }),
            fields,
        );
        let student = self
            .create_account(profile["email"].as_str().unwrap())
            .await;
        student.put("/me", profile).await.expect_success();
        student
    }

    pub async fn create_student(&self) -> Client {
        self.create_student_with(json!({})).await
    }

    pub async fn create_students(&self, count: usize) -> Vec<Client> {
        let mut students = Vec::new();
        for _ in 0..count {
            students.push(self.create_student().await);
        }
        students
    }

    /// The officer has no profile, and so is on no voter roll.
    pub async fn create_officer(&self) -> Client {
        self.create_account_with_role("officer").await
    }

    /// The administrator has no profile, and so is on no voter roll.
    pub async fn create_admin(&self) -> Client {
        self.create_account_with_role("admin").await
    }

    async fn create_account_with_role(&self, role: &str) -> Client {
        let number = self.user_count.replace(self.user_count.get() + 1);
        let client = self
            .create_account(&format!("{role}{number}@example.edu"))
            .await;
        let id = client.user_id;
        self.database.execute(&format!(
            "UPDATE users SET role = '{role}' WHERE id = '{id}'"
        ));
        client
    }
}

impl Drop for TestServer {
    fn drop(&mut self) {
        // The stop command is sent at once. The future only reports its completion.
        drop(self.handle.stop(false));
    }
}

/// Overwrites the top-level fields of `base` with those of `overrides`.
pub fn merge_json(mut base: Value, overrides: Value) -> Value {
    for (name, value) in overrides.as_object().unwrap() {
        base[name] = value.clone();
    }
    base
}
