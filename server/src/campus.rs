//! The public routes that describe this deployment.

use actix_web::{get, web::Json};
use serde::Serialize;
use utoipa::ToSchema;

use crate::admin::domains::load_domains;
use crate::db::get_database_time;
use crate::error::ApiResult;
use crate::http::Routes;
use crate::limits::{LIMITS, Limits};
use crate::state::SharedState;

pub fn configure_routes(routes: &mut Routes) {
    routes.service(get_health).service(get_config);
}

#[derive(Serialize, ToSchema)]
struct Health {
    status: &'static str,
}

/// Succeeds once the database answers.
#[utoipa::path(security(()), responses((status = 200, body = Health)))]
#[get("/health")]
async fn get_health(state: SharedState) -> ApiResult<Json<Health>> {
    state
        .run_query(|connection, _| Ok(get_database_time(connection)?))
        .await?;
    Ok(Json(Health { status: "ok" }))
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CampusConfig {
    university_name: String,
    campus_time_zone: &'static str,
    public_url: String,
    allowed_domains: Vec<String>,
    limits: Limits,
}

/// What the app needs before sign-in.
#[utoipa::path(security(()), responses((status = 200, body = CampusConfig)))]
#[get("/config")]
async fn get_config(state: SharedState) -> ApiResult<Json<CampusConfig>> {
    let allowed_domains = state
        .run_query(|connection, _| Ok(load_domains(connection)?))
        .await?;
    Ok(Json(CampusConfig {
        university_name: state.config.university_name.clone(),
        campus_time_zone: state.config.campus_time_zone.name(),
        public_url: state.config.public_url.get_origin(),
        allowed_domains,
        limits: LIMITS,
    }))
}
