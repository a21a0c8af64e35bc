use serde_json::json;
use uuid::Uuid;

use super::document::Document;
use super::routes::{Access, ROUTES};
use super::samples::{arrange_sample, create_user};
use crate::support::TestServer;

#[derive(Clone, Copy, PartialEq)]
enum Caller {
    SignedOut,
    Student,
    OtherOfficer,
    OwningOfficer,
    Administrator,
}

impl Caller {
    fn get_role(self) -> &'static str {
        match self {
            Self::SignedOut | Self::Student => "student",
            Self::OtherOfficer | Self::OwningOfficer => "officer",
            Self::Administrator => "admin",
        }
    }

    fn is_allowed(self, access: Access) -> bool {
        match access {
            Access::Public => true,
            Access::SignedIn => self != Self::SignedOut,
            Access::Officer => self.get_role() != "student",
            Access::Manager => matches!(self, Self::OwningOfficer | Self::Administrator),
            Access::Admin => self == Self::Administrator,
        }
    }

    fn accepts_status(self, access: Access, status: u16) -> bool {
        match self {
            _ if self.is_allowed(access) => status < 300,
            Self::SignedOut => status == 401,
            // A draft is not found.
            _ => status == 403 || (status == 404 && access == Access::Manager),
        }
    }
}

/// Sends each route's sample as `caller`, and returns the routes with an unexpected response.
async fn find_violations(caller: Caller) -> Vec<String> {
    let server = TestServer::start().await;
    let mut document = Document::load();
    let other_owner = server.create_officer().await;
    // Lets the calling administrator delete their account.
    server.create_admin().await;
    let mut user = create_user(&server, caller.get_role()).await;
    let mut violations = Vec::new();
    for &(route, access) in ROUTES {
        let owner = if caller == Caller::OwningOfficer {
            &user
        } else {
            &other_owner
        };
        let client = if caller == Caller::SignedOut {
            &server.anonymous
        } else {
            &user
        };
        let response = arrange_sample(&server, route, &user, owner)
            .await
            .send(client)
            .await;
        if !caller.accepts_status(access, response.status) {
            violations.push(format!("{route}: {} {}", response.status, response.json));
        }
        if let Err(error) = document.check_response(route, &response) {
            violations.push(format!("{route}: {error}"));
        }
        if matches!(route, "POST /auth/sign-out" | "DELETE /me") {
            user = create_user(&server, caller.get_role()).await;
        }
    }
    violations
}

#[actix_web::test]
async fn authorizes_every_route_when_signed_out() {
    assert_eq!(find_violations(Caller::SignedOut).await, [""; 0]);
}

#[actix_web::test]
async fn authorizes_every_route_for_a_student() {
    assert_eq!(find_violations(Caller::Student).await, [""; 0]);
}

#[actix_web::test]
async fn authorizes_every_route_for_another_officer() {
    assert_eq!(find_violations(Caller::OtherOfficer).await, [""; 0]);
}

#[actix_web::test]
async fn authorizes_every_route_for_the_owning_officer() {
    assert_eq!(find_violations(Caller::OwningOfficer).await, [""; 0]);
}

#[actix_web::test]
async fn authorizes_every_route_for_an_administrator() {
    assert_eq!(find_violations(Caller::Administrator).await, [""; 0]);
}

#[actix_web::test]
async fn answers_for_a_draft_of_others_as_for_an_unknown_election() {
    let server = TestServer::start().await;
    let draft = server.create_draft(json!({})).await;
    let student = server.create_student().await;
    let other_officer = server.create_officer().await;

    for &(route, _) in ROUTES
        .iter()
        .filter(|(route, _)| route.contains(" /elections/{id}"))
    {
        let mut sample = arrange_sample(&server, route, &student, &draft.officer).await;
        for caller in [&student, &other_officer] {
            sample.parameters[0] = draft.id.clone();
            let for_draft = sample.send(caller).await;
            sample.parameters[0] = Uuid::new_v4().to_string();
            let for_unknown = sample.send(caller).await;

            assert_eq!(for_draft.get_error(), for_unknown.get_error(), "{route}");
        }
    }
}

#[actix_web::test]
async fn refuses_a_demoted_owner_every_route_for_managers() {
    let server = TestServer::start().await;

    for &(route, _) in ROUTES
        .iter()
        .filter(|(_, access)| *access == Access::Manager)
    {
        let owner = create_user(&server, "officer").await;
        let sample = arrange_sample(&server, route, &owner, &owner).await;
        server.database.execute("UPDATE users SET role = 'student'");

        assert_eq!(sample.send(&owner).await.status, 403, "{route}");
    }
}

#[actix_web::test]
async fn hides_the_passkeys_and_notifications_of_a_student_from_an_administrator() {
    let server = TestServer::start().await;
    let student = server.create_student().await;
    let admin = server.create_admin().await;

    for route in ["DELETE /me/passkeys/{id}", "POST /notifications/{id}/read"] {
        let sample = arrange_sample(&server, route, &student, &admin).await;

        assert_eq!(sample.send(&admin).await.status, 404, "{route}");
    }
}
