//! Outgoing mail.

mod code_mail;
mod mailer;

pub use code_mail::build_code_mail;
pub use mailer::Mailer;
