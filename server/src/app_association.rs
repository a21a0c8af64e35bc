//! The files by which iOS and Android let the app use this domain's passkeys and open its links.

use actix_web::{get, web::Json};
use serde_json::{Value, json};

use crate::http::Routes;
use crate::state::SharedState;

pub fn configure_routes(routes: &mut Routes) {
    routes
        .service(get_apple_association)
        .service(get_android_association);
}

/// Names no app unless `IOS_APP_ID` is set.
#[utoipa::path(security(()), responses((status = 200, body = HashMap<String, Value>)))]
#[get("/.well-known/apple-app-site-association")]
async fn get_apple_association(state: SharedState) -> Json<Value> {
    let app_ids = state.config.ios_app_id.as_slice();
    Json(json!({
        "webcredentials": { "apps": app_ids },
        "applinks": {
            "details": [{ "appIDs": app_ids, "components": [{ "/": "/elections/*" }] }],
        },
    }))
}

/// Names no app unless `ANDROID_PACKAGE` is set.
#[utoipa::path(security(()), responses((status = 200, body = Vec<HashMap<String, Value>>)))]
#[get("/.well-known/assetlinks.json")]
async fn get_android_association(state: SharedState) -> Json<Vec<Value>> {
    let config = &state.config;
    let fingerprints: Vec<_> = config
        .android_fingerprints
        .iter()
        .map(ToString::to_string)
        .collect();
    let statements = config.android_package.iter().map(|package_name| {
        json!({
            "relation": [
                "delegate_permission/common.get_login_creds",
                "delegate_permission/common.handle_all_urls",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": package_name,
                "sha256_cert_fingerprints": fingerprints,
            },
        })
    });
    Json(statements.collect())
}
