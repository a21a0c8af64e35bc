mod addresses;
mod admin;
mod codes;
mod mail;
mod passkeys;
mod photos;
mod profile;
mod sessions;
