//! The commands that prepare a new deployment. Each returns the text to print.

use anyhow::Context;
use diesel::prelude::*;

use super::domains::{insert_domain, load_domains, parse_domain};
use super::roles::set_role;
use crate::auth::admission::find_or_create_user;
use crate::db::connect_and_migrate;
use crate::db::locks::{Lock, lock_shared};
use crate::users::email::EmailAddress;
use crate::users::model::Role;

pub fn add_domain(database_url: &str, text: &str) -> anyhow::Result<String> {
    let domain = parse_domain(text)
        .with_context(|| format!("DOMAIN {text:?} is invalid: expected a name like example.edu"))?;
    connect_and_migrate(database_url)?
        .transaction(|connection| insert_domain(connection, &domain, None))?;
    Ok(format!("{domain} is an allowed domain."))
}

pub fn grant_admin(database_url: &str, text: &str) -> anyhow::Result<String> {
    let email = EmailAddress::parse(text).ok().with_context(|| {
        format!("EMAIL {text:?} is invalid: expected an address like ana@example.edu")
    })?;
    let mut connection = connect_and_migrate(database_url)?;
    connection
        .transaction(|connection| {
            lock_shared(connection, Lock::VoterRolls)?;
            let user_id = find_or_create_user(connection, &email)?;
            set_role(connection, user_id, Role::Admin, None)
        })
        .with_context(|| format!("cannot make {email} an administrator"))?;

    let domain = email.get_domain().to_owned();
    let mut output = format!("{email} is an administrator.");
    if !load_domains(&mut connection)?.contains(&domain) {
        output += &format!(" Run `add-domain {domain}` so that this address can sign in.");
    }
    Ok(output)
}
