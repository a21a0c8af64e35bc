use rand::prelude::*;

use super::document::Document;
use super::generator::generate_requests;
use super::routes::ROUTES;
use super::samples::{Body, Sample, arrange_sample, create_user, ends_session};
use crate::support::{Client, TestServer};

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

/// Returns a description of the first response that is a 5xx or outside the schema.
async fn check_request(
    document: &mut Document,
    request: &Sample,
    caller: &Client,
) -> Result<(), String> {
    let response = request.send(caller).await;
    document.check_response(request.route, &response)?;
    if request.route == "POST /elections" && response.status == 201 {
        for follow_up in list_follow_ups(response.json["id"].as_str().unwrap()) {
            let response = follow_up.send(caller).await;
            let result = document.check_response(follow_up.route, &response);
            result.map_err(|error| format!("{error} from {}", follow_up.route))?;
        }
    }
    Ok(())
}

#[actix_web::test]
async fn answers_generated_requests_within_the_schema_and_without_a_server_error() {
    let server = TestServer::start().await;
    let mut document = Document::load();
    let mut rng = StdRng::seed_from_u64(SEED);
    let mut violations = Vec::new();

    for &(route, _) in ROUTES.iter().filter(|(route, _)| !ends_session(route)) {
        let admin = create_user(&server, "admin").await;
        let sample = arrange_sample(&server, route, &admin, &admin).await;
        for request in generate_requests(&document, &sample, &mut rng) {
            if let Err(error) = check_request(&mut document, &request, &admin).await {
                violations.push(format!(
                    "{:.MAX_REPORT_LENGTH$}",
                    format!("{error}: {request:?}")
                ));
            }
        }
    }

    assert!(violations.is_empty(), "{}", violations.join("\n"));
}
