use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use serde_json::{Value, json};
use url::Url;
use webauthn_authenticator_rs::AuthenticatorBackend;
use webauthn_authenticator_rs::softpasskey::SoftPasskey;

use super::{Client, Response};

const TIMEOUT_MS: u32 = 1000;

/// A software authenticator that holds one passkey. `SoftPasskey` cannot store discoverable
/// credentials, so this keeps the credential id and the user handle as a phone would.
pub struct Authenticator {
    pub origin: Url,
    pub user_handle: Value,
    credential_id: Value,
    backend: SoftPasskey,
}

impl Authenticator {
    pub fn new(origin: &str) -> Self {
        Self {
            origin: origin.parse().unwrap(),
            user_handle: Value::Null,
            credential_id: Value::Null,
            backend: SoftPasskey::new(true),
        }
    }

    /// Returns the body for `POST /me/passkeys`.
    pub async fn create_registration(&mut self, user: &Client) -> Value {
        let challenge = user
            .post("/me/passkeys/challenge", json!({}))
            .await
            .expect_success();
        let mut options = challenge["options"].clone();
        options["authenticatorSelection"] =
            json!({ "requireResidentKey": false, "userVerification": "required" });
        self.user_handle = options["user"]["id"].clone();
        let options = serde_json::from_value(options).unwrap();
        let credential = self
            .backend
            .perform_register(self.origin.clone(), options, TIMEOUT_MS)
            .unwrap();
        self.credential_id = BASE64_URL_SAFE_NO_PAD.encode(&credential.raw_id).into();
        json!({ "challengeId": challenge["challengeId"], "credential": credential, "name": "Phone" })
    }

    pub async fn register(&mut self, user: &Client) -> Response {
        user.post("/me/passkeys", self.create_registration(user).await)
            .await
    }

    /// Returns the body for `POST /auth/passkey/verify`.
    pub async fn create_assertion(&mut self, client: &Client) -> Value {
        let challenge = client
            .post("/auth/passkey/challenge", json!({}))
            .await
            .expect_success();
        let mut options = challenge["options"].clone();
        options["allowCredentials"] = json!([{ "type": "public-key", "id": self.credential_id }]);
        let options = serde_json::from_value(options).unwrap();
        let mut credential = json!(
            self.backend
                .perform_auth(self.origin.clone(), options, TIMEOUT_MS)
                .unwrap()
        );
        credential["response"]["userHandle"] = self.user_handle.clone();
        json!({ "challengeId": challenge["challengeId"], "credential": credential })
    }

    pub async fn sign_in(&mut self, client: &Client) -> Response {
        client
            .post("/auth/passkey/verify", self.create_assertion(client).await)
            .await
    }
}
