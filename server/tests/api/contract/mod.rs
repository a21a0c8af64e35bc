//! Tests over every route of the OpenAPI document.

mod authorization;
mod document;
mod generated_requests;
mod generator;
mod routes;
mod samples;
