use std::fmt;

const MAX_ADDRESS_LENGTH: usize = 254;

#[derive(Debug, PartialEq, Eq, thiserror::Error)]
#[error("Enter a valid e-mail address.")]
pub struct InvalidEmailAddress;

/// An ASCII address that is trimmed, in lower case and without a `+tag`.
#[derive(Clone, Debug, PartialEq, Eq, Hash, PartialOrd, Ord)]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn parse(text: &str) -> Result<Self, InvalidEmailAddress> {
        let text = text.trim().to_ascii_lowercase();
        let (tagged_local_part, domain) = text.split_once('@').ok_or(InvalidEmailAddress)?;
        let local_part = tagged_local_part.split('+').next().unwrap_or_default();
        // Quotes, comments and routing characters such as % and ! would give one mailbox many names.
        let is_plain = |part: &str, symbols: &str| {
            part.chars()
                .all(|c| c.is_ascii_alphanumeric() || symbols.contains(c))
        };
        let is_valid = text.len() <= MAX_ADDRESS_LENGTH
            && is_plain(tagged_local_part, "._-'+")
            && is_plain(domain, ".-")
            && domain.contains('.')
            && lettre::Address::new(local_part, domain).is_ok();
        if !is_valid {
            return Err(InvalidEmailAddress);
        }
        Ok(Self(format!("{local_part}@{domain}")))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }

    pub fn get_domain(&self) -> &str {
        self.0.split_once('@').map_or("", |(_, domain)| domain)
    }
}

impl fmt::Display for EmailAddress {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0)
    }
}

pub fn get_local_part(address: &str) -> &str {
    address
        .split_once('@')
        .map_or(address, |(local_part, _)| local_part)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn normalizes_whitespace_case_and_tag() {
        for text in [" Ana@Example.EDU ", "ana+2@example.edu", "ana@example.edu"] {
            assert_eq!(
                EmailAddress::parse(text).unwrap().as_str(),
                "ana@example.edu"
            );
        }
    }

    #[test]
    fn refuses_malformed_addresses() {
        for text in [
            "",
            "ana",
            "@example.edu",
            "+2@example.edu",
            "ana@",
            "a@b@example.edu",
            "a\0@example.edu",
        ] {
            assert_eq!(
                EmailAddress::parse(text),
                Err(InvalidEmailAddress),
                "{text:?}"
            );
        }
    }

    #[test]
    fn refuses_other_spellings_of_one_mailbox() {
        for text in [
            "\"ana\"@example.edu",
            "ana%example.edu@example.edu",
            "ana(1)@example.edu",
        ] {
            assert_eq!(
                EmailAddress::parse(text),
                Err(InvalidEmailAddress),
                "{text:?}"
            );
        }
    }
}
