//! Extractors for the signed-in user, with or without a required role.

use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::{FromRequest, HttpRequest};
use diesel::{QueryableByName, sql_types};
use futures_util::future::{FutureExt, LocalBoxFuture, TryFutureExt};
use uuid::Uuid;

use super::session::SignedToken;
use crate::error::{ApiError, ApiResult};
use crate::state::SharedState;
use crate::users::model::Role;

#[derive(Clone, Copy, QueryableByName)]
pub struct CurrentUser {
    #[diesel(sql_type = sql_types::Uuid)]
    pub id: Uuid,
    #[diesel(sql_type = sql_types::Uuid)]
    pub session_id: Uuid,
    #[diesel(sql_type = sql_types::Text)]
    pub role: Role,
}

/// An officer or an administrator.
pub struct Officer(pub CurrentUser);

pub struct Admin(pub CurrentUser);

fn get_state(request: &HttpRequest) -> ApiResult<&SharedState> {
    request
        .app_data()
        .ok_or_else(|| ApiError::internal("SharedState is missing from app_data"))
}

fn parse_bearer_token(request: &HttpRequest) -> ApiResult<SignedToken> {
    let token = request
        .headers()
        .get(header::AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
        .ok_or_else(ApiError::unauthorized)?;
    SignedToken::parse(&get_state(request)?.session_keys, token)
}

async fn authorize_request(request: HttpRequest, minimum_role: Role) -> ApiResult<CurrentUser> {
    let user = parse_bearer_token(&request)?
        .authenticate(get_state(&request)?)
        .await?;
    if user.role < minimum_role {
        return Err(ApiError::forbidden());
    }
    Ok(user)
}

impl FromRequest for SignedToken {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(parse_bearer_token(request))
    }
}

impl FromRequest for CurrentUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        authorize_request(request.clone(), Role::Student).boxed_local()
    }
}

impl FromRequest for Officer {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let user = authorize_request(request.clone(), Role::Officer);
        user.map_ok(Self).boxed_local()
    }
}

impl FromRequest for Admin {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let user = authorize_request(request.clone(), Role::Admin);
        user.map_ok(Self).boxed_local()
    }
}
