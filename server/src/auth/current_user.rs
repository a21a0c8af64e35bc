//! Extractors for the signed-in user, with or without a required role.

use actix_web::dev::Payload;
use actix_web::http::header;
use actix_web::{FromRequest, HttpRequest};
use diesel::Queryable;
use futures_util::future::{FutureExt, LocalBoxFuture, TryFutureExt};
use uuid::Uuid;

use super::session::authenticate_token;
use crate::error::{ApiError, ApiResult};
use crate::state::SharedState;
use crate::users::model::Role;

#[derive(Clone, Copy, Queryable)]
pub struct CurrentUser {
    pub id: Uuid,
    pub session_id: Uuid,
    pub role: Role,
}

/// An officer or an administrator.
pub struct Officer(pub CurrentUser);

pub struct Admin(pub CurrentUser);

async fn authorize_request(request: HttpRequest, minimum_role: Role) -> ApiResult<CurrentUser> {
    let state = request
        .app_data::<SharedState>()
        .ok_or_else(|| ApiError::internal("SharedState is missing from app_data"))?;
    let token = request
        .headers()
        .get(header::AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
        .ok_or_else(ApiError::unauthorized)?;
    let user = authenticate_token(state, token).await?;
    if user.role < minimum_role {
        return Err(ApiError::forbidden());
    }
    Ok(user)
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
