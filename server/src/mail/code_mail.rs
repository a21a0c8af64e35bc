use lettre::Message;
use lettre::message::{Mailbox, MultiPart};
use uuid::Uuid;

use crate::auth::code::{CODE_LIFETIME, CodePurpose};
use crate::config::Config;
use crate::users::email::EmailAddress;

struct Wording {
    code_name: &'static str,
    instruction: &'static str,
    warning: &'static str,
}

fn get_wording(purpose: CodePurpose) -> Wording {
    match purpose {
        CodePurpose::SignIn => Wording {
            code_name: "sign-in code",
            instruction: "Enter this code in Hustings to sign in.",
            warning: "If you didn't ask for it, you can ignore this e-mail.",
        },
        CodePurpose::Confirmation => Wording {
            code_name: "confirmation code",
            instruction: "Enter this code in Hustings to confirm your ballot.",
            warning: "If you aren't voting right now, someone else may be using your account. \
                      Tell your election officers.",
        },
    }
}

/// The subject starts with the code, so that it shows in a phone's notification.
pub fn build_code_mail(
    config: &Config,
    recipient: &EmailAddress,
    purpose: CodePurpose,
    code: &str,
) -> anyhow::Result<Message> {
    let wording = get_wording(purpose);
    let lifetime_minutes = CODE_LIFETIME.num_minutes();
    let text = format!(
        include_str!("code_mail.txt"),
        university_name = config.university_name,
        instruction = wording.instruction,
        code = code,
        lifetime_minutes = lifetime_minutes,
        warning = wording.warning,
    );
    let html = format!(
        include_str!("code_mail.html"),
        university_name = html_escape::encode_text(&config.university_name),
        code_name = wording.code_name,
        instruction = wording.instruction,
        code = code,
        lifetime_minutes = lifetime_minutes,
        warning = wording.warning,
    );
    // Some providers refuse mail without a Message-ID, and lettre's default reveals the host name.
    let message_id = format!("<{}@{}>", Uuid::new_v4(), config.mail_from.email.domain());
    Ok(Message::builder()
        .message_id(Some(message_id))
        .from(config.mail_from.clone())
        .to(Mailbox::new(None, recipient.as_str().parse()?))
        .subject(format!("{code} is your Hustings {}", wording.code_name))
        .multipart(MultiPart::alternative_plain_html(text, html))?)
}
