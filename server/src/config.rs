//! Configuration from environment variables.

use std::fmt::{self, Display};
use std::net::{IpAddr, SocketAddr};
use std::num::NonZeroU32;
use std::str::FromStr;

use anyhow::{anyhow, ensure};
use chrono_tz::Tz;
use lettre::message::Mailbox;
use url::{Host, Url};

const DEFAULT_BIND_ADDRESS: ([u8; 4], u16) = ([127, 0, 0, 1], 8080);
const DEFAULT_DATABASE_POOL_SIZE: u32 = 16;

/// Does not implement `Debug`, because the URLs can hold passwords.
#[derive(Clone)]
pub struct Config {
    pub database_url: String,
    pub database_pool_size: u32,
    pub session_key: SecretKey,
    pub ballot_key: SecretKey,
    pub smtp_url: SmtpUrl,
    pub mail_from: Mailbox,
    pub public_url: HttpUrl,
    pub university_name: String,
    pub campus_time_zone: Tz,
    pub bind_address: SocketAddr,
    pub cors_origin: Option<HttpUrl>,
    pub ios_app_id: Option<IosAppId>,
    pub android_package: Option<String>,
    pub android_fingerprints: Vec<CertificateFingerprint>,
}

impl Config {
    pub fn read(variables: &Variables) -> anyhow::Result<Self> {
        Ok(Self {
            database_url: variables.require("DATABASE_URL")?,
            database_pool_size: variables
                .get("DATABASE_POOL_SIZE")?
                .map_or(DEFAULT_DATABASE_POOL_SIZE, NonZeroU32::get),
            session_key: variables.require("SESSION_KEY")?,
            ballot_key: variables.require("BALLOT_KEY")?,
            smtp_url: variables.require("SMTP_URL")?,
            mail_from: variables.require("MAIL_FROM")?,
            public_url: variables.require("PUBLIC_URL")?,
            university_name: variables.require("UNIVERSITY_NAME")?,
            campus_time_zone: variables.require("CAMPUS_TIME_ZONE")?,
            bind_address: variables
                .get("BIND_ADDRESS")?
                .unwrap_or(DEFAULT_BIND_ADDRESS.into()),
            cors_origin: variables.get("CORS_ORIGIN")?,
            ios_app_id: variables.get("IOS_APP_ID")?,
            android_package: variables.get("ANDROID_PACKAGE")?,
            android_fingerprints: variables.get_list("ANDROID_CERT_FINGERPRINTS")?,
        })
    }
}

/// Named values, from the process environment or from a test. An empty value counts as unset.
pub struct Variables(std::collections::HashMap<String, String>);

impl Variables {
    pub fn from_environment() -> Self {
        std::env::vars_os()
            .filter_map(|(name, value)| Some((name.into_string().ok()?, value.into_string().ok()?)))
            .collect()
    }

    pub fn get<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Option<T>> {
        self.0
            .get(name)
            .map(|value| value.trim())
            .filter(|value| !value.is_empty())
            .map(T::from_str)
            .transpose()
            .map_err(|error| anyhow!("{name} is invalid: {error}"))
    }

    /// Parses a comma-separated list.
    pub fn get_list<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Vec<T>> {
        let text: String = self.get(name)?.unwrap_or_default();
        text.split_terminator(',')
            .map(|item| item.trim().parse())
            .collect::<Result<_, _>>()
            .map_err(|error| anyhow!("{name} is invalid: {error}"))
    }

    pub fn require<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<T> {
        self.get(name)?.ok_or_else(|| anyhow!("{name} is not set"))
    }
}

impl FromIterator<(String, String)> for Variables {
    fn from_iter<I: IntoIterator<Item = (String, String)>>(pairs: I) -> Self {
        Self(pairs.into_iter().collect())
    }
}

#[derive(Clone)]
pub struct SecretKey(pub [u8; 32]);

impl FromStr for SecretKey {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        hex::FromHex::from_hex(text)
            .map(Self)
            .map_err(|_| anyhow!("expected 64 hex digits"))
    }
}

impl fmt::Debug for SecretKey {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str("SecretKey(redacted)")
    }
}

/// An Apple team ID and a bundle identifier, joined by a dot.
#[derive(Clone, serde::Serialize)]
pub struct IosAppId(String);

impl FromStr for IosAppId {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let team_id = text.split_once('.').map_or("", |(team_id, _)| team_id);
        ensure!(
            team_id.len() == 10 && !team_id.contains(char::is_lowercase),
            "expected TEAM_ID.BUNDLE_ID, like ABCDE12345.edu.example.hustings"
        );
        Ok(Self(text.to_owned()))
    }
}

/// The SHA-256 digest of an Android signing certificate, written as `keytool` prints it.
#[derive(Clone)]
pub struct CertificateFingerprint(pub [u8; 32]);

impl FromStr for CertificateFingerprint {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        hex::FromHex::from_hex(text.replace(':', ""))
            .map(Self)
            .map_err(|_| anyhow!("expected SHA-256 fingerprints of 32 hex bytes, like 14:6D:E9:…"))
    }
}

impl Display for CertificateFingerprint {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(&self.0.map(|byte| format!("{byte:02X}")).join(":"))
    }
}

#[derive(Clone)]
pub struct HttpUrl(pub Url);

impl HttpUrl {
    /// The scheme, host and port, without a trailing slash.
    pub fn get_origin(&self) -> String {
        self.0.origin().ascii_serialization()
    }
}

impl FromStr for HttpUrl {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let url = Url::parse(text)?;
        ensure!(
            matches!(url.scheme(), "http" | "https"),
            "expected an http:// or https:// URL"
        );
        Ok(Self(url))
    }
}

/// An SMTP server that is reached over TLS or on a loopback host.
#[derive(Clone)]
pub struct SmtpUrl(pub Url);

impl FromStr for SmtpUrl {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let url = Url::parse(text)?;
        ensure!(
            matches!(url.scheme(), "smtp" | "smtps"),
            "expected an smtps:// or smtp:// URL"
        );
        // lettre passes the bracketed address to the resolver, so every send would fail.
        ensure!(
            !matches!(url.host(), Some(Host::Ipv6(_))),
            "expected a host name or an IPv4 address"
        );
        let requires_tls = url.scheme() == "smtps" || url.query() == Some("tls=required");
        ensure!(
            requires_tls || url.host_str().is_some_and(is_loopback_host),
            "plaintext smtp:// is allowed only to a loopback host; use smtps:// or append ?tls=required"
        );
        Ok(Self(url))
    }
}

fn is_loopback_host(host: &str) -> bool {
    let address = host.parse::<IpAddr>();
    host == "localhost" || address.is_ok_and(|address| address.is_loopback())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn refuses_plaintext_smtp_to_a_remote_host() {
        assert!("smtp://mail.example.edu".parse::<SmtpUrl>().is_err());
    }

    #[test]
    fn refuses_opportunistic_starttls_to_a_remote_host() {
        let url = "smtp://mail.example.edu?tls=opportunistic";
        assert!(url.parse::<SmtpUrl>().is_err());
    }

    #[test]
    fn refuses_an_ipv6_address_as_the_smtp_host() {
        assert!("smtps://[::1]".parse::<SmtpUrl>().is_err());
    }

    #[test]
    fn accepts_smtp_over_tls_or_to_a_loopback_host() {
        for url in [
            "smtps://user:password@mail.example.edu",
            "smtp://mail.example.edu:587?tls=required",
            "smtp://localhost:1025",
            "smtp://127.0.0.1:1025",
        ] {
            assert!(url.parse::<SmtpUrl>().is_ok(), "{url}");
        }
    }
}
