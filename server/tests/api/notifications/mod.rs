mod alerts;
mod inbox;
mod schedule;
