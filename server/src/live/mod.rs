//! Live events over WebSocket.
//!
//! A change is announced to all instances by NOTIFY. On each, the [`Broadcaster`] reads what changed
//! and queues events in the [`Hub`], from which one task per socket writes them.

mod broadcaster;
mod channel;
mod hub;
mod protocol;
mod room;
mod socket;

pub use broadcaster::Broadcaster;
pub use channel::{Channel, notify_instances};
pub use hub::Hub;
pub use protocol::{ClientMessage, ServerEvent};

use crate::http::Routes;

pub fn configure_routes(routes: &mut Routes) {
    routes.service(socket::open_socket);
}
