//! The thread that turns changes in the database into events for this instance's sockets.
//!
//! It has a connection of its own, so events keep flowing while requests fill the pool.

use std::collections::{HashMap, HashSet};
use std::sync::mpsc::{self, RecvTimeoutError};
use std::thread::{self, JoinHandle};
use std::time::{Duration, Instant};

use chrono::TimeDelta;
use diesel::prelude::*;
use uuid::Uuid;

use super::channel::{Channel, listen_to_channels, notify_instances, receive_changes};
use super::protocol::ServerEvent;
use super::room::load_changes;
use crate::db::get_database_time;
use crate::notifications::model::load_unread_notification;
use crate::schema::{alerts, notifications, sessions};
use crate::state::SharedState;

/// Diesel cannot block on a notification, so the connection is polled.
const POLL_INTERVAL: Duration = Duration::from_millis(50);
const RECONNECT_INTERVAL: Duration = Duration::from_millis(500);
/// The minimum time between an instance's NOTIFYs of changed turnouts.
const TURNOUT_NOTIFY_INTERVAL: Duration = Duration::from_millis(200);
/// The minimum time between broadcasts to one room, and between `electionsChanged` events.
const BROADCAST_INTERVAL: Duration = Duration::from_secs(1);
/// No NOTIFY announces an expired session, or the last ballots of an instance that crashed.
const RESYNC_INTERVAL: Duration = Duration::from_secs(15);
/// An alert that is older when the connection returns is left to the client's next fetch.
const MAX_ALERT_AGE: TimeDelta = TimeDelta::minutes(10);

/// The thread runs until this value is dropped.
pub struct Broadcaster {
    stop_sender: mpsc::Sender<()>,
    thread: Option<JoinHandle<()>>,
}

impl Broadcaster {
    pub fn start(state: SharedState) -> std::io::Result<Self> {
        let (stop_sender, stop_receiver) = mpsc::channel();
        let worker = Worker::new(state, stop_receiver);
        let thread = thread::Builder::new()
            .name("broadcaster".to_owned())
            .spawn(|| worker.run())?;
        Ok(Self {
            stop_sender,
            thread: Some(thread),
        })
    }
}

impl Drop for Broadcaster {
    fn drop(&mut self) {
        // Both fail only if the thread has panicked, which the panic hook has reported.
        let _ = self.stop_sender.send(());
        let _ = self.thread.take().map(JoinHandle::join);
    }
}

/// Allows an action at most once per interval.
struct Throttle {
    interval: Duration,
    next_allowed_at: Instant,
}

impl Throttle {
    fn new(interval: Duration) -> Self {
        Self {
            interval,
            next_allowed_at: Instant::now(),
        }
    }

    fn try_acquire(&mut self) -> bool {
        let now = Instant::now();
        let is_allowed = now >= self.next_allowed_at;
        if is_allowed {
            self.next_allowed_at = now + self.interval;
        }
        is_allowed
    }
}

struct Worker {
    state: SharedState,
    stop_receiver: mpsc::Receiver<()>,
    stale_rooms: HashSet<Uuid>,
    room_broadcast_times: HashMap<Uuid, Instant>,
    unchecked_sessions: HashSet<Uuid>,
    has_new_alerts: bool,
    delivered_alert_ids: HashSet<Uuid>,
    has_status_changed: bool,
    status_throttle: Throttle,
    turnout_throttle: Throttle,
}

impl Worker {
    fn new(state: SharedState, stop_receiver: mpsc::Receiver<()>) -> Self {
        Self {
            state,
            stop_receiver,
            stale_rooms: HashSet::new(),
            room_broadcast_times: HashMap::new(),
            unchecked_sessions: HashSet::new(),
            has_new_alerts: false,
            delivered_alert_ids: HashSet::new(),
            has_status_changed: false,
            status_throttle: Throttle::new(BROADCAST_INTERVAL),
            turnout_throttle: Throttle::new(TURNOUT_NOTIFY_INTERVAL),
        }
    }

    fn run(mut self) {
        while let Err(error) = self.listen_until_stopped() {
            tracing::error!(%error, "live events are paused until the database answers");
            // A status may change while nothing listens.
            self.has_status_changed = true;
            if self.wait_for_stop(RECONNECT_INTERVAL) {
                return;
            }
        }
    }

    fn wait_for_stop(&self, timeout: Duration) -> bool {
        self.stop_receiver.recv_timeout(timeout) != Err(RecvTimeoutError::Timeout)
    }

    fn listen_until_stopped(&mut self) -> anyhow::Result<()> {
        let connection = &mut PgConnection::establish(&self.state.config.database_url)?;
        listen_to_channels(connection)?;
        let mut resync_throttle = Throttle::new(RESYNC_INTERVAL);
        loop {
            if resync_throttle.try_acquire() {
                self.mark_everything_stale();
            }
            self.notify_changed_turnouts(connection)?;
            self.collect_changes(connection)?;
            self.close_ended_sessions(connection)?;
            self.refresh_rooms(connection);
            self.deliver_alerts(connection)?;
            self.announce_status_change();
            if self.wait_for_stop(POLL_INTERVAL) {
                return Ok(());
            }
        }
    }

    fn mark_everything_stale(&mut self) {
        let hub = &self.state.live;
        self.stale_rooms.extend(hub.list_rooms());
        self.unchecked_sessions
            .extend(hub.list_users().iter().map(|user| user.session_id));
        self.has_new_alerts = true;
    }

    fn notify_changed_turnouts(&mut self, connection: &mut PgConnection) -> QueryResult<()> {
        if self.turnout_throttle.try_acquire() {
            for election_id in self.state.live.take_changed_turnouts() {
                notify_instances(connection, Channel::RoomChanged, election_id)?;
            }
        }
        Ok(())
    }

    fn collect_changes(&mut self, connection: &mut PgConnection) -> QueryResult<()> {
        for (channel, id) in receive_changes(connection)? {
            match channel {
                Channel::RoomChanged => {
                    self.stale_rooms.insert(id);
                }
                Channel::StatusChanged => {
                    self.stale_rooms.insert(id);
                    self.has_status_changed = true;
                }
                Channel::SessionRevoked => {
                    self.unchecked_sessions.insert(id);
                }
                Channel::AlertSent => self.has_new_alerts = true,
            }
        }
        let additions = self.state.live.take_additions();
        self.stale_rooms.extend(additions.election_ids);
        self.unchecked_sessions.extend(additions.session_ids);
        Ok(())
    }

    fn close_ended_sessions(&mut self, connection: &mut PgConnection) -> QueryResult<()> {
        if self.unchecked_sessions.is_empty() {
            return Ok(());
        }
        let session_ids = std::mem::take(&mut self.unchecked_sessions);
        let valid_ids = sessions::table
            .filter(sessions::id.eq_any(&session_ids))
            .filter(sessions::expires_at.gt(diesel::dsl::now))
            .select(sessions::id)
            .load::<Uuid>(connection)?;
        let ended_ids = &session_ids - &HashSet::from_iter(valid_ids);
        self.state.live.close_sessions(&ended_ids);
        Ok(())
    }

    /// A room that had a broadcast in the last interval stays stale until that interval ends.
    fn refresh_rooms(&mut self, connection: &mut PgConnection) {
        self.room_broadcast_times
            .retain(|_, time| time.elapsed() < BROADCAST_INTERVAL);
        let due_ids: Vec<Uuid> = self
            .stale_rooms
            .extract_if(|id| !self.room_broadcast_times.contains_key(id))
            .collect();
        for election_id in due_ids {
            let Some(previous) = self.state.live.get_snapshot(election_id) else {
                continue;
            };
            match load_changes(connection, election_id, &previous) {
                Ok((snapshot, events)) => {
                    if !events.is_empty() {
                        self.room_broadcast_times
                            .insert(election_id, Instant::now());
                    }
                    self.state.live.send_to_room(election_id, snapshot, &events);
                }
                // The next resync retries. A lost connection also fails the next poll.
                Err(error) if error.status.is_server_error() => {
                    tracing::error!(%election_id, %error, "cannot refresh the room");
                }
                // The election was a draft and has been deleted.
                Err(_) => {}
            }
        }
    }

    fn deliver_alerts(&mut self, connection: &mut PgConnection) -> QueryResult<()> {
        if !std::mem::take(&mut self.has_new_alerts) {
            return Ok(());
        }
        let oldest_time = get_database_time(connection)? - MAX_ALERT_AGE;
        let recent_ids: Vec<Uuid> = alerts::table
            .filter(alerts::created_at.gt(oldest_time))
            .order(alerts::id)
            .select(alerts::id)
            .load(connection)?;
        for &alert_id in &recent_ids {
            if !self.delivered_alert_ids.contains(&alert_id) {
                self.deliver_alert(connection, alert_id)?;
                self.delivered_alert_ids.insert(alert_id);
            }
        }
        self.delivered_alert_ids = HashSet::from_iter(recent_ids);
        Ok(())
    }

    fn deliver_alert(&self, connection: &mut PgConnection, alert_id: Uuid) -> QueryResult<()> {
        let hub = &self.state.live;
        let connected_ids = hub.list_users().into_iter().map(|user| user.id);
        let recipient_ids: Vec<Uuid> = notifications::table
            .filter(notifications::user_id.eq_any(connected_ids))
            .filter(notifications::alert_id.eq(alert_id))
            .filter(notifications::read_at.is_null())
            .select(notifications::user_id)
            .load(connection)?;
        if recipient_ids.is_empty() {
            return Ok(());
        }
        let notification = load_unread_notification(connection, alert_id)?;
        let recipient_ids: HashSet<Uuid> = HashSet::from_iter(recipient_ids);
        hub.send_to_users(&ServerEvent::Notification { notification }, |user_id| {
            recipient_ids.contains(&user_id)
        });
        Ok(())
    }

    fn announce_status_change(&mut self) {
        if self.has_status_changed && self.status_throttle.try_acquire() {
            self.has_status_changed = false;
            let event = ServerEvent::ElectionsChanged;
            self.state.live.send_to_users(&event, |_| true);
        }
    }
}
