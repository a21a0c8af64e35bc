use actix_web::App;
use utoipa::OpenApi;
use utoipa::openapi::security::{HttpAuthScheme, HttpBuilder, SecurityScheme};
use utoipa::openapi::{Content, Ref, ResponseBuilder};
use utoipa_actix_web::AppExt;

use super::routes::{Routes, configure_routes};
use crate::error::ErrorBody;
use crate::live::{ClientMessage, ServerEvent};

#[derive(OpenApi)]
#[openapi(
    info(title = "Hustings"),
    security(("session" = [])),
    components(schemas(ClientMessage, ServerEvent, ErrorBody))
)]
struct BaseDocument;

/// Returns the OpenAPI document of every route as JSON.
pub fn export_openapi() -> serde_json::Result<String> {
    let (_, mut document) = App::new()
        .into_utoipa_app()
        .openapi(BaseDocument::openapi())
        .configure(|config| configure_routes(&mut Routes::Document(config)))
        .split_for_parts();
    document.info.license = None;

    let bearer_scheme = HttpBuilder::new()
        .scheme(HttpAuthScheme::Bearer)
        .bearer_format("JWT");
    document
        .components
        .get_or_insert_default()
        .add_security_scheme("session", SecurityScheme::Http(bearer_scheme.build()));

    let error_content = Content::new(Some(Ref::from_schema_name("ErrorBody")));
    let error_response = ResponseBuilder::new()
        .description("The request was refused or failed.")
        .content("application/json", error_content)
        .build();
    for path in document.paths.paths.values_mut() {
        let operations = [
            &mut path.get,
            &mut path.put,
            &mut path.post,
            &mut path.delete,
        ];
        for operation in operations.into_iter().flatten() {
            let responses = &mut operation.responses.responses;
            responses.insert("default".to_owned(), error_response.clone().into());
        }
    }
    document.to_pretty_json()
}
