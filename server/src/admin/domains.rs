use actix_web::web::{Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use diesel::prelude::*;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::audit::{AuditAction, NewAuditEvent};
use crate::auth::current_user::Admin;
use crate::db::locks::{Lock, lock_exclusive};
use crate::elections::current::run_due_transitions;
use crate::elections::roll::record_tombstones;
use crate::error::{ApiError, ApiResult};
use crate::http::Routes;
use crate::schema::{allowed_domains, users};
use crate::state::SharedState;
use crate::users::email::EmailAddress;

pub fn configure_routes(routes: &mut Routes) {
    routes
        .service(list_domains)
        .service(add_domain)
        .service(remove_domain);
}

/// Returns the domain in lower case if an address can have it. A leading `@` is dropped.
pub fn parse_domain(text: &str) -> Option<String> {
    let domain = text.trim().trim_start_matches('@');
    let address = EmailAddress::parse(&format!("student@{domain}")).ok()?;
    Some(address.get_domain().to_owned())
}

pub fn load_domains(connection: &mut PgConnection) -> QueryResult<Vec<String>> {
    allowed_domains::table
        .select(allowed_domains::domain)
        .order(allowed_domains::domain)
        .load(connection)
}

/// Does nothing if the domain is already allowed.
pub fn insert_domain(
    connection: &mut PgConnection,
    domain: &str,
    actor_id: Option<Uuid>,
) -> QueryResult<()> {
    let row_count = diesel::insert_into(allowed_domains::table)
        .values(allowed_domains::domain.eq(domain))
        .on_conflict_do_nothing()
        .execute(connection)?;
    if row_count == 0 {
        return Ok(());
    }
    NewAuditEvent::new(AuditAction::DomainAdded, actor_id)
        .with_detail(domain)
        .insert(connection)
}

#[derive(Serialize, Deserialize, ToSchema)]
struct AllowedDomain {
    domain: String,
}

#[derive(Serialize, ToSchema)]
struct DomainList {
    items: Vec<AllowedDomain>,
}

/// The domains whose addresses can sign in.
#[utoipa::path(responses((status = 200, body = DomainList)))]
#[get("/admin/domains")]
async fn list_domains(state: SharedState, _admin: Admin) -> ApiResult<Json<DomainList>> {
    let domains = state
        .run_query(|connection, _| Ok(load_domains(connection)?))
        .await?;
    let items = domains.into_iter().map(|domain| AllowedDomain { domain });
    Ok(Json(DomainList {
        items: items.collect(),
    }))
}

/// Allows a domain. Its subdomains are not included.
#[utoipa::path(responses((status = 201, body = AllowedDomain)))]
#[post("/admin/domains")]
async fn add_domain(
    state: SharedState,
    Admin(admin): Admin,
    input: Json<AllowedDomain>,
) -> ApiResult<HttpResponse> {
    let domain = parse_domain(&input.domain)
        .ok_or_else(|| ApiError::invalid_field("domain", "Enter a domain, such as example.edu."))?;
    let added = state
        .run_transaction(move |connection, _| {
            insert_domain(connection, &domain, Some(admin.id))?;
            Ok(AllowedDomain { domain })
        })
        .await?;
    Ok(HttpResponse::Created().json(added))
}

/// Stops sign-ins from a domain. Existing sessions continue.
#[utoipa::path(responses((status = 204)))]
#[delete("/admin/domains/{domain}")]
async fn remove_domain(
    state: SharedState,
    Admin(admin): Admin,
    domain: Path<String>,
) -> ApiResult<HttpResponse> {
    let domain = parse_domain(&domain).ok_or_else(ApiError::not_found)?;
    run_due_transitions(&state).await?;
    state
        .run_roll_transaction(move |connection, state| {
            lock_exclusive(connection, Lock::VoterRolls)?;
            lock_exclusive(connection, Lock::Administration)?;
            let domains = load_domains(connection)?;
            if !domains.contains(&domain) {
                return Err(ApiError::not_found());
            }
            if domains.len() == 1 {
                let message = "This is the only domain. Add another before you remove it.";
                return Err(ApiError::conflict("last_domain", message));
            }
            // The local parts and student IDs of this domain become free to register on the others.
            let user_ids = users::table
                .filter(users::email.like(format!("%@{domain}")))
                .select(users::id)
                .load(connection)?;
            record_tombstones(connection, &state.ballot_keys, &user_ids)?;
            diesel::delete(allowed_domains::table.find(&domain)).execute(connection)?;
            Ok(NewAuditEvent::new(AuditAction::DomainRemoved, admin.id)
                .with_detail(domain)
                .insert(connection)?)
        })
        .await?;
    Ok(HttpResponse::NoContent().finish())
}
