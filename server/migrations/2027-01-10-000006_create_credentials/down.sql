DROP TABLE passkey_challenges, passkeys, email_codes;
