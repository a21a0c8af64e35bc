use sha2::{Digest, Sha256};

/// Draws one of `candidates`: the one with the lowest SHA-256 digest of the text
/// `SEED:ROUND:CANDIDATE`, where rounds and candidates are numbered from 1.
///
/// The seed is chosen after the candidate list is fixed, so every position has the same chance.
/// Published results depend on this procedure. It must never change, which is why it uses no
/// random number generator.
pub(super) fn draw_lot(seed: &str, round_number: usize, candidates: &[usize]) -> Option<usize> {
    candidates.iter().copied().min_by_key(|candidate| {
        <[u8; 32]>::from(Sha256::digest(format!(
            "{seed}:{round_number}:{}",
            candidate + 1
        )))
    })
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn matches_the_documented_procedure() {
        // Expected values are from `printf 'SEED:3:NUMBER' | sha256sum`.
        let drawn = ["00", "01", "02", "03", "04", "05"].map(|seed| draw_lot(seed, 3, &[0, 1, 2]));

        assert_eq!(drawn, [0, 0, 0, 2, 1, 0].map(Some));
    }

    #[test]
    fn favors_no_position() {
        let mut draw_counts = [0; 3];

        for seed in 0..3000 {
            draw_counts[draw_lot(&seed.to_string(), 1, &[0, 1, 2]).unwrap()] += 1;
        }

        assert!(
            draw_counts.iter().all(|count| (900..1100).contains(count)),
            "{draw_counts:?}"
        );
    }
}
