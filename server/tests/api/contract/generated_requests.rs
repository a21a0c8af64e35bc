use rand::prelude::*;

use super::document::Document;
use super::generator::generate_requests;
use super::routes::ROUTES;
use super::samples::{Body, Sample, arrange_sample, create_user};
use crate::support::{Client, Response, TestServer};

const SEED: u64 = 1;
const MAX_REPORT_LENGTH: usize = 600;

/// The requests that read an election which a generated request has stored.
fn list_follow_ups(election_id: &str) -> [Sample; 4] {
    [
        "POST /elections/{id}/publish",
        "GET /elections/{id}/management",
        "GET /elections/{id}/results",
        "POST /elections/{id}/duplicate",
    ]
    .map(|route| Sample {
        route,
        parameters: vec![election_id.to_owned()],
        query: Vec::new(),
        body: Body::None,
    })
}

async fn check_request(
    document: &mut Document,
    request: &Sample,
    caller: &Client,
) -> Result<Response, String> {
    let response = request.send(caller).await;
    document.check_response(request.route, &response)?;
    if request.route == "POST /elections" && response.status == 201 {
        for follow_up in list_follow_ups(response.json["id"].as_str().unwrap()) {
            let response = follow_up.send(caller).await;
            let result = document.check_response(follow_up.route, &response);
            result.map_err(|error| format!("{error} from {}", follow_up.route))?;
        }
    }
    Ok(response)
}

/// After such a response, every later request from the same sample would fail at the first check.
fn uses_up_sample(route: &str, response: &Response) -> bool {
    let is_single_use = route.ends_with("/verify")
        || matches!(route, "POST /me/passkeys" | "POST /elections/{id}/ballot");
    is_single_use && (response.status < 300 || response.get_error().1 == "passkey_rejected")
}

/// Returns a new administrator and the requests for them to send. Each call gives the same mutations
/// in the same order.
async fn arrange_requests(
    server: &TestServer,
    document: &Document,
    route: &'static str,
) -> (Client, Vec<Sample>) {
    let admin = create_user(server, "admin").await;
    let sample = arrange_sample(server, route, &admin, &admin).await;
    let requests = generate_requests(document, &sample, &mut StdRng::seed_from_u64(SEED));
    (admin, requests)
}

#[actix_web::test]
async fn answers_generated_requests_within_the_schema_and_without_a_server_error() {
    let server = TestServer::start().await;
    let mut document = Document::load();
    let mut violations = Vec::new();

    for &(route, _) in ROUTES {
        let (mut admin, mut requests) = arrange_requests(&server, &document, route).await;
        for index in 0..requests.len() {
            let request = &requests[index];
            match check_request(&mut document, request, &admin).await {
                Ok(response) if uses_up_sample(route, &response) => {
                    (admin, requests) = arrange_requests(&server, &document, route).await;
                }
                Ok(_) => {}
                Err(error) => {
                    let report = format!("{error}: {request:?}");
                    violations.push(format!("{report:.MAX_REPORT_LENGTH$}"));
                }
            }
        }
    }

    assert!(violations.is_empty(), "{}", violations.join("\n"));
}
