use chardetng::{EncodingDetector, Iso2022JpDetection, Utf8Detection};

/// Decodes a text file that a person saved: by its byte order mark, else as UTF-8 if it is valid,
/// else in the legacy encoding that it looks most like.
pub fn decode_text(bytes: &[u8]) -> String {
    let encoding = if str::from_utf8(bytes).is_ok() {
        encoding_rs::UTF_8
    } else {
        let mut detector = EncodingDetector::new(Iso2022JpDetection::Deny);
        detector.feed(bytes, true);
        // The domain hint prefers Windows-1252 when a few accented names are the only evidence.
        detector.guess(Some(b"edu"), Utf8Detection::Deny)
    };
    let (text, _, _) = encoding.decode(bytes);
    text.into_owned()
}
