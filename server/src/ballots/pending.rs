//! The format of a pending ballot.
//!
//! PostgreSQL shows which rows one transaction wrote, so the ballot written with a participation is
//! encrypted. The stored value is a 24-byte nonce and the XChaCha20-Poly1305 ciphertext, with the
//! election id as associated data. The plaintext has `max_selections` bytes for each question, so that
//! all ballots of an election have one length. A byte is a candidate's index, or `PADDING`.

use chacha20poly1305::XNonce;
use chacha20poly1305::aead::{Aead, Payload};
use uuid::Uuid;

use super::answers::ValidAnswers;
use crate::elections::content::ElectionContent;
use crate::error::{ApiError, ApiResult};
use crate::keys::BallotKeys;
use crate::limits::LIMITS;

const NONCE_LENGTH: usize = 24;
const PADDING: u8 = u8::MAX;
const _: () = assert!(LIMITS.candidate_count <= PADDING as usize);

pub fn encrypt_ballot(
    keys: &BallotKeys,
    election_id: Uuid,
    content: &ElectionContent,
    answers: &ValidAnswers,
) -> ApiResult<Vec<u8>> {
    let mut plaintext = Vec::new();
    for (question, indexes) in content.questions.iter().zip(&answers.0) {
        let padded_length = plaintext.len() + question.max_selections as usize;
        plaintext.extend(indexes.iter().map(|&index| index as u8));
        plaintext.resize(padded_length, PADDING);
    }
    let nonce: [u8; NONCE_LENGTH] = rand::random();
    let payload = Payload {
        msg: &plaintext,
        aad: election_id.as_bytes(),
    };
    let ciphertext = keys
        .cipher
        .encrypt(&XNonce::from(nonce), payload)
        .map_err(|_| ApiError::internal("cannot encrypt a pending ballot"))?;
    Ok([&nonce[..], &ciphertext].concat())
}

/// Returns the ids of the chosen candidates, as `ballots.choices` stores them.
pub fn decrypt_ballot(
    keys: &BallotKeys,
    election_id: Uuid,
    content: &ElectionContent,
    stored: &[u8],
) -> ApiResult<Vec<Uuid>> {
    let create_error = || ApiError::internal("cannot decrypt a pending ballot with BALLOT_KEY");
    let (nonce, ciphertext) = stored
        .split_first_chunk::<NONCE_LENGTH>()
        .ok_or_else(create_error)?;
    let payload = Payload {
        msg: ciphertext,
        aad: election_id.as_bytes(),
    };
    let plaintext = keys
        .cipher
        .decrypt(&XNonce::from(*nonce), payload)
        .map_err(|_| create_error())?;

    let mut bytes = plaintext.into_iter();
    let mut choices = Vec::new();
    for question in &content.questions {
        let question_bytes = bytes.by_ref().take(question.max_selections as usize);
        for index in question_bytes.filter(|&byte| byte != PADDING) {
            let candidate = question.candidates.get(usize::from(index));
            choices.push(candidate.ok_or_else(create_error)?.id);
        }
    }
    Ok(choices)
}
