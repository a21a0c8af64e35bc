//! Casting ballots, and keeping them apart from their voters.
//!
//! No type in this module that holds a choice implements `Debug`, so that a voter's choices cannot be
//! logged by accident. The types of `tally` and `blt` do, and hold only shuffled ballots.

mod answers;
mod cast;
pub mod key_fingerprint;
mod pending;
pub mod shuffle;

use crate::http::Routes;

pub fn configure_routes(routes: &mut Routes) {
    routes.service(cast::cast_ballot);
}
