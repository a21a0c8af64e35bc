//! Results: tallies are stored when ballots are shuffled, and requests only read them.

mod ballot_box;
mod certification;
mod final_result;
mod live_tally;
mod question_result;
mod results_csv;
mod routes;
mod turnout_breakdown;
mod view;

pub use certification::certify_results;
pub use final_result::record_final_result;
pub use live_tally::{LiveBallotCache, record_live_tally};
pub use routes::configure_routes;
pub use turnout_breakdown::TurnoutBreakdownCache;
pub use view::{Results, load_results};
