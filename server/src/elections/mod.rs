//! Elections: their content, lifecycle and voter rolls.

pub mod access;
mod actions;
mod candidate_order;
mod co_officers;
pub mod content;
pub mod content_cache;
pub mod current;
mod detail;
mod draft;
pub mod eligibility;
pub mod jobs;
mod lists;
mod management;
pub mod model;
mod publish_problems;
pub mod roll;
mod summary;
mod transitions;
pub mod turnout;
pub mod voter;

use crate::http::Routes;

pub fn configure_routes(routes: &mut Routes) {
    routes
        .service(lists::list_elections)
        .service(lists::list_managed_elections)
        .service(detail::get_election)
        .service(draft::create_election)
        .service(draft::update_election)
        .service(draft::duplicate_election)
        .service(draft::delete_election)
        .service(actions::publish_election)
        .service(actions::unpublish_election)
        .service(actions::open_election)
        .service(actions::close_election)
        .service(actions::certify_election)
        .service(actions::post_update)
        .service(management::get_management)
        .service(co_officers::add_officer)
        .service(co_officers::remove_officer)
        .service(eligibility::count_eligible_students);
}
