//! Derives a room's events from the difference between two snapshots of its election. A lost or
//! repeated NOTIFY therefore never loses or repeats an event.

use diesel::prelude::*;
use uuid::Uuid;

use super::protocol::{ServerEvent, format_room};
use crate::elections::model::{ElectionRecord, ElectionStatus, ElectionUpdate, load_election};
use crate::elections::turnout::Turnout;
use crate::error::ApiResult;
use crate::results::{Results, load_results};
use crate::schema::election_updates;

#[derive(Clone)]
pub struct Snapshot {
    pub turnout: Turnout,
    status: ElectionStatus,
    counted_ballot_count: i32,
    is_final: bool,
    update_ids: Vec<Uuid>,
}

pub fn load_snapshot(
    connection: &mut PgConnection,
    election: &ElectionRecord,
) -> ApiResult<(Snapshot, Results)> {
    let results = load_results(connection, election)?;
    let snapshot = Snapshot {
        turnout: results.turnout,
        status: results.status,
        counted_ballot_count: results.counted_ballot_count,
        is_final: results.is_final,
        update_ids: election_updates::table
            .filter(election_updates::election_id.eq(election.id))
            .select(election_updates::id)
            .load(connection)?,
    };
    Ok((snapshot, results))
}

/// Returns the current snapshot and the events that lead to it from `previous`.
pub fn load_changes(
    connection: &mut PgConnection,
    election_id: Uuid,
    previous: &Snapshot,
) -> ApiResult<(Snapshot, Vec<ServerEvent>)> {
    let election = load_election(connection, election_id)?;
    let (current, results) = load_snapshot(connection, &election)?;
    let room = format_room(election_id);
    let mut events = Vec::new();
    if current.status != previous.status {
        events.push(ServerEvent::Status {
            room: room.clone(),
            status: current.status,
        });
    }
    if current.turnout != previous.turnout {
        events.push(ServerEvent::Turnout {
            room: room.clone(),
            turnout: current.turnout,
        });
    }
    if results.questions.is_some()
        && current.get_results_version() != previous.get_results_version()
    {
        let room = room.clone();
        events.push(ServerEvent::Results { room, results });
    }
    if current.update_ids.len() != previous.update_ids.len() {
        let updates = election_updates::table
            .filter(election_updates::id.eq_any(&current.update_ids))
            .filter(election_updates::id.ne_all(&previous.update_ids))
            .order(election_updates::posted_at)
            .select(ElectionUpdate::as_select())
            .load(connection)?;
        events.extend(updates.into_iter().map(|update| ServerEvent::Update {
            room: room.clone(),
            update,
        }));
    }
    Ok((current, events))
}

impl Snapshot {
    /// Changes with everything in the results but the turnout, which has its own, smaller event.
    fn get_results_version(&self) -> (ElectionStatus, i32, bool) {
        (self.status, self.counted_ballot_count, self.is_final)
    }
}
