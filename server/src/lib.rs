pub mod blt;
pub mod recount;
pub mod tally;
pub mod text_file;
