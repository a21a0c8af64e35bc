use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use url::Url;
use webauthn_rs::{Webauthn, WebauthnBuilder};

use crate::config::Config;
use crate::error::{ApiError, ApiResult};

/// Passkeys belong to the domain of `PUBLIC_URL`. Holds `None` if that URL has an IP address, which
/// WebAuthn does not allow.
pub struct RelyingParty(Option<Webauthn>);

impl RelyingParty {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let Some(domain) = config.public_url.0.domain() else {
            return Ok(Self(None));
        };
        // iOS reports the domain as the origin. Android reports the app's signing certificate.
        let mut origins = vec![format!("https://{domain}")];
        origins.extend(config.android_fingerprints.iter().map(|fingerprint| {
            let hash = BASE64_URL_SAFE_NO_PAD.encode(fingerprint.0);
            format!("android:apk-key-hash:{hash}")
        }));
        origins.extend(config.cors_origin.as_ref().map(|url| url.get_origin()));

        let public_origin = Url::parse(&config.public_url.get_origin())?;
        let mut builder = WebauthnBuilder::new(domain, &public_origin)?.rp_name("Hustings");
        for origin in origins {
            builder = builder.append_allowed_origin(&Url::parse(&origin)?);
        }
        Ok(Self(Some(builder.build()?)))
    }

    pub fn require_webauthn(&self) -> ApiResult<&Webauthn> {
        self.0.as_ref().ok_or_else(|| {
            let message = "Passkeys aren't set up on this server. Use an e-mailed code.";
            ApiError::conflict("passkeys_unavailable", message)
        })
    }
}
