use serde_json::json;

use super::{Client, Response, TestServer};

impl TestServer {
    pub async fn request_code(&self, email: &str) -> Response {
        let body = json!({ "email": email });
        self.anonymous.post("/auth/code", body).await
    }

    /// Requests a sign-in code and reads it from the inbox.
    pub async fn receive_code(&self, email: &str) -> String {
        let sent = self.request_code(email).await.expect_success();
        self.inbox.get_latest_code(sent["email"].as_str().unwrap())
    }

    pub async fn verify_code(&self, email: &str, code: &str) -> Response {
        let body = json!({ "email": email, "code": code });
        self.anonymous.post("/auth/verify", body).await
    }

    /// Signs in with a mailed code.
    pub async fn sign_in(&self, email: &str) -> Client {
        let code = self.receive_code(email).await;
        let session = self.verify_code(email, &code).await.expect_success();
        self.anonymous.with_session(
            session["token"].as_str().unwrap().to_owned(),
            session["user"]["id"].as_str().unwrap().parse().unwrap(),
            session["user"]["email"].as_str().unwrap(),
        )
    }

    /// Moves every code and rate limit into the past by a PostgreSQL interval.
    pub fn age_codes(&self, interval: &str) {
        self.database.execute(&format!(
            "UPDATE email_codes SET
                 code_expires_at = code_expires_at - interval '{interval}',
                 requested_at = requested_at - interval '{interval}',
                 failed_at = failed_at - interval '{interval}'"
        ));
    }
}
