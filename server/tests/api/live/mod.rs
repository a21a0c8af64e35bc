mod connection;
mod events;
