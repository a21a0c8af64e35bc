//! The sockets and rooms of one instance. No method waits for a client.

use std::collections::{HashMap, HashSet};
use std::sync::{Mutex, MutexGuard, PoisonError};

use actix_ws::CloseCode;
use bytestring::ByteString;
use tokio::sync::{mpsc, watch};
use uuid::Uuid;

use super::protocol::{CLOSE_TIMEOUT, CLOSE_UNAUTHORIZED, ServerEvent, format_room};
use super::room::Snapshot;
use crate::auth::current_user::CurrentUser;
use crate::error::{ApiError, ApiResult};

/// A socket with this many unsent events is closed.
const MAX_QUEUE_LENGTH: usize = 256;
const MAX_ROOMS_PER_SOCKET: usize = 16;

pub type SocketId = u64;

#[derive(Default)]
pub struct Hub {
    registry: Mutex<Registry>,
    /// Has its own lock, so that a ballot request never waits for a broadcast.
    changed_turnouts: Mutex<HashSet<Uuid>>,
    is_shutting_down: watch::Sender<bool>,
}

#[derive(Default)]
struct Registry {
    next_socket_id: SocketId,
    sockets: HashMap<SocketId, Socket>,
    rooms: HashMap<Uuid, Room>,
    additions: Additions,
}

/// New sessions and rooms. They were read from the database before they were added, so a NOTIFY in
/// between had no effect on them and they need one more read.
#[derive(Default)]
pub(super) struct Additions {
    pub session_ids: Vec<Uuid>,
    pub election_ids: Vec<Uuid>,
}

struct Socket {
    user: CurrentUser,
    election_ids: HashSet<Uuid>,
    frames: mpsc::Sender<ByteString>,
    close_requests: mpsc::Sender<CloseCode>,
}

struct Room {
    socket_ids: HashSet<SocketId>,
    /// What the members have been told.
    snapshot: Snapshot,
}

/// A socket task's end of its registration, which lasts until this value is dropped.
pub(super) struct Subscription<'hub> {
    hub: &'hub Hub,
    pub socket_id: SocketId,
    pub frames: mpsc::Receiver<ByteString>,
    pub close_requests: mpsc::Receiver<CloseCode>,
}

impl Hub {
    /// Call it after the commit. A NOTIFY in the ballot transaction would serialize all commits.
    pub fn mark_turnout_changed(&self, election_id: Uuid) {
        lock(&self.changed_turnouts).insert(election_id);
    }

    /// Closes every socket, and any that opens later.
    pub fn shut_down(&self) {
        self.is_shutting_down.send_replace(true);
    }

    pub(super) async fn wait_for_shutdown(&self) {
        let mut receiver = self.is_shutting_down.subscribe();
        // It fails only once the sender is dropped, which `self` prevents.
        let _ = receiver
            .wait_for(|is_shutting_down| *is_shutting_down)
            .await;
    }

    pub(super) fn take_changed_turnouts(&self) -> HashSet<Uuid> {
        std::mem::take(&mut lock(&self.changed_turnouts))
    }

    pub(super) fn take_additions(&self) -> Additions {
        std::mem::take(&mut lock(&self.registry).additions)
    }

    pub(super) fn add_socket(&self, user: CurrentUser) -> Subscription<'_> {
        let (frame_sender, frames) = mpsc::channel(MAX_QUEUE_LENGTH);
        let (close_sender, close_requests) = mpsc::channel(1);
        let socket = Socket {
            user,
            election_ids: HashSet::new(),
            frames: frame_sender,
            close_requests: close_sender,
        };
        let mut registry = lock(&self.registry);
        let socket_id = registry.next_socket_id;
        registry.next_socket_id += 1;
        registry.sockets.insert(socket_id, socket);
        registry.additions.session_ids.push(user.session_id);
        Subscription {
            hub: self,
            socket_id,
            frames,
            close_requests,
        }
    }

    /// Adds the socket to the room and queues the room's turnout for it.
    pub(super) fn join_room(
        &self,
        socket_id: SocketId,
        election_id: Uuid,
        snapshot: Snapshot,
    ) -> ApiResult<()> {
        let registry = &mut *lock(&self.registry);
        let Some(socket) = registry.sockets.get_mut(&socket_id) else {
            return Ok(());
        };
        let is_member = socket.election_ids.contains(&election_id);
        if !is_member && socket.election_ids.len() >= MAX_ROOMS_PER_SOCKET {
            let message = format!("You can follow up to {MAX_ROOMS_PER_SOCKET} elections at once.");
            return Err(ApiError::conflict("too_many_rooms", message));
        }
        let loaded_turnout = snapshot.turnout;
        let room = registry.rooms.entry(election_id).or_insert_with(|| {
            registry.additions.election_ids.push(election_id);
            Room {
                socket_ids: HashSet::new(),
                snapshot,
            }
        });
        room.socket_ids.insert(socket_id);
        socket.election_ids.insert(election_id);

        // A broadcast may have overtaken the load. The counts only grow, so the larger is newer.
        let turnout = std::cmp::max_by_key(loaded_turnout, room.snapshot.turnout, |turnout| {
            turnout.eligible_count + turnout.late_registration_count + turnout.ballot_count
        });
        let room = format_room(election_id);
        socket.queue_frame(&ServerEvent::Turnout { room, turnout }.to_frame());
        Ok(())
    }

    pub(super) fn leave_room(&self, socket_id: SocketId, election_id: Uuid) {
        let mut registry = lock(&self.registry);
        if let Some(socket) = registry.sockets.get_mut(&socket_id) {
            socket.election_ids.remove(&election_id);
        }
        registry.remove_member(election_id, socket_id);
    }

    pub(super) fn list_users(&self) -> Vec<CurrentUser> {
        let registry = lock(&self.registry);
        registry
            .sockets
            .values()
            .map(|socket| socket.user)
            .collect()
    }

    pub(super) fn list_rooms(&self) -> Vec<Uuid> {
        lock(&self.registry).rooms.keys().copied().collect()
    }

    /// Returns `None` if the room has no member on this instance.
    pub(super) fn get_snapshot(&self, election_id: Uuid) -> Option<Snapshot> {
        let registry = lock(&self.registry);
        Some(registry.rooms.get(&election_id)?.snapshot.clone())
    }

    pub(super) fn send_to_room(
        &self,
        election_id: Uuid,
        snapshot: Snapshot,
        events: &[ServerEvent],
    ) {
        let frames: Vec<ByteString> = events.iter().map(ServerEvent::to_frame).collect();
        let registry = &mut *lock(&self.registry);
        let Some(room) = registry.rooms.get_mut(&election_id) else {
            return;
        };
        room.snapshot = snapshot;
        for socket in room
            .socket_ids
            .iter()
            .filter_map(|id| registry.sockets.get(id))
        {
            frames.iter().for_each(|frame| socket.queue_frame(frame));
        }
    }

    pub(super) fn send_to_users(&self, event: &ServerEvent, is_recipient: impl Fn(Uuid) -> bool) {
        let frame = event.to_frame();
        for socket in lock(&self.registry).sockets.values() {
            if is_recipient(socket.user.id) {
                socket.queue_frame(&frame);
            }
        }
    }

    pub(super) fn close_sessions(&self, session_ids: &HashSet<Uuid>) {
        for socket in lock(&self.registry).sockets.values() {
            if session_ids.contains(&socket.user.session_id) {
                socket.request_close(CLOSE_UNAUTHORIZED);
            }
        }
    }
}

impl Registry {
    fn remove_member(&mut self, election_id: Uuid, socket_id: SocketId) {
        if let Some(room) = self.rooms.get_mut(&election_id) {
            room.socket_ids.remove(&socket_id);
            if room.socket_ids.is_empty() {
                self.rooms.remove(&election_id);
            }
        }
    }
}

impl Socket {
    fn queue_frame(&self, frame: &ByteString) {
        if self.frames.try_send(frame.clone()).is_err() {
            self.request_close(CLOSE_TIMEOUT);
        }
    }

    fn request_close(&self, code: CloseCode) {
        // It fails only if an earlier request is pending.
        let _ = self.close_requests.try_send(code);
    }
}

impl Drop for Subscription<'_> {
    fn drop(&mut self) {
        let mut registry = lock(&self.hub.registry);
        if let Some(socket) = registry.sockets.remove(&self.socket_id) {
            for election_id in socket.election_ids {
                registry.remove_member(election_id, self.socket_id);
            }
        }
    }
}

/// A panic under the lock can leave at worst a stale room member, so poisoning is ignored.
fn lock<T>(mutex: &Mutex<T>) -> MutexGuard<'_, T> {
    mutex.lock().unwrap_or_else(PoisonError::into_inner)
}
