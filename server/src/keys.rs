//! Keys derived from `SESSION_KEY` and `BALLOT_KEY`, one for each purpose.

use chacha20poly1305::XChaCha20Poly1305;
use hkdf::Hkdf;
use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;

use crate::config::SecretKey;

pub type Digest = [u8; 32];

pub fn derive_key(master_key: &SecretKey, purpose: &str) -> [u8; 32] {
    let mut key = [0; 32];
    Hkdf::<Sha256>::new(None, &master_key.0)
        .expand(purpose.as_bytes(), &mut key)
        .expect("32 bytes is a valid HKDF-SHA-256 output length");
    key
}

/// HMAC-SHA-256 under a derived key.
#[derive(Clone)]
pub struct KeyedHasher(Hmac<Sha256>);

impl KeyedHasher {
    pub fn derive(master_key: &SecretKey, purpose: &str) -> Self {
        let key = derive_key(master_key, purpose);
        Self(Hmac::new_from_slice(&key).expect("HMAC accepts a key of any length"))
    }

    /// Each part is prefixed with its length, so different part lists never share an input.
    pub fn hash_parts(&self, parts: &[&[u8]]) -> Digest {
        let mut mac = self.0.clone();
        for part in parts {
            mac.update(&(part.len() as u64).to_be_bytes());
            mac.update(part);
        }
        mac.finalize().into_bytes().into()
    }
}

pub struct BallotKeys {
    pub cipher: XChaCha20Poly1305,
    pub voter_key: KeyedHasher,
    pub candidate_order: KeyedHasher,
    /// Identifies `BALLOT_KEY` without revealing it.
    pub fingerprint: Digest,
}

impl BallotKeys {
    pub fn derive(ballot_key: &SecretKey) -> Self {
        Self {
            cipher: XChaCha20Poly1305::new(&derive_key(ballot_key, "pending ballot").into()),
            voter_key: KeyedHasher::derive(ballot_key, "voter key"),
            candidate_order: KeyedHasher::derive(ballot_key, "candidate order"),
            fingerprint: derive_key(ballot_key, "fingerprint"),
        }
    }
}
