//! Passkeys: sign-in without typing, by WebAuthn.

pub mod challenge;
mod management;
pub mod relying_party;
mod sign_in;

use std::fmt::Display;

use crate::error::ApiError;
use crate::http::Routes;

pub fn configure_routes(routes: &mut Routes) {
    sign_in::configure_routes(routes);
    management::configure_routes(routes);
}

fn create_rejection(cause: impl Display) -> ApiError {
    tracing::debug!(%cause, "passkey rejected");
    let message = "That passkey didn't work. Try again, or use an e-mailed code.";
    ApiError::invalid("passkey_rejected", message)
}
