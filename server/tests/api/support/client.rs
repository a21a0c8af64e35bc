use reqwest::header::HeaderMap;
use reqwest::{Method, RequestBuilder};
use serde_json::Value;
use uuid::Uuid;

/// An HTTP client, signed in as one user unless `token` is `None`.
#[derive(Clone)]
pub struct Client {
    pub base_url: String,
    pub token: Option<String>,
    pub user_id: Uuid,
    pub email: String,
    http: reqwest::Client,
}

impl Client {
    pub fn new(base_url: String) -> Self {
        Self {
            base_url,
            token: None,
            user_id: Uuid::nil(),
            email: String::new(),
            http: reqwest::Client::builder().no_proxy().build().unwrap(),
        }
    }

    pub fn with_session(&self, token: String, user_id: Uuid, email: &str) -> Self {
        Self {
            token: Some(token),
            user_id,
            email: email.to_owned(),
            ..self.clone()
        }
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        match &self.token {
            Some(token) => request.bearer_auth(token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> Response {
        Response::receive(self.build_request(Method::GET, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> Response {
        Response::receive(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> Response {
        Response::receive(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn delete(&self, path: &str) -> Response {
        Response::receive(self.build_request(Method::DELETE, path)).await
    }

    /// The titles on the first page of notifications, newest first.
    pub async fn list_alert_titles(&self) -> Vec<Value> {
        let page = self.get("/notifications").await.expect_success();
        let items = page["items"].as_array().unwrap();
        items.iter().map(|item| item["title"].clone()).collect()
    }

    /// Sends `content` as the multipart field `file`.
    pub async fn upload(&self, method: Method, path: &str, content: Vec<u8>) -> Response {
        let part = reqwest::multipart::Part::bytes(content).file_name("upload");
        let form = reqwest::multipart::Form::new().part("file", part);
        Response::receive(self.build_request(method, path).multipart(form)).await
    }
}

#[derive(Debug)]
pub struct Response {
    pub status: u16,
    pub headers: HeaderMap,
    pub bytes: Vec<u8>,
    /// `Null` unless the body is JSON.
    pub json: Value,
}

impl Response {
    pub async fn receive(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        let status = response.status().as_u16();
        let headers = response.headers().clone();
        let bytes = response.bytes().await.unwrap().to_vec();
        let json = serde_json::from_slice(&bytes).unwrap_or_default();
        Self {
            status,
            headers,
            bytes,
            json,
        }
    }

    #[track_caller]
    pub fn expect_success(self) -> Value {
        assert!(self.status < 300, "status {}: {}", self.status, self.json);
        self.json
    }

    /// Returns the status and the error code.
    pub fn get_error(&self) -> (u16, &str) {
        (self.status, self.json["code"].as_str().unwrap_or_default())
    }
}
