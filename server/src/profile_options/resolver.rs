//! Finds the option that a value from a roster or an eligibility filter means.

use std::collections::HashMap;
use std::fmt::Display;
use std::str::FromStr;

use diesel::prelude::*;

use super::model::{OptionKind, ProfileOption};
use crate::schema::{former_option_values, profile_options};

/// Maps current and former values, in lower case, to current values.
pub struct OptionResolver(HashMap<(OptionKind, String), String>);

impl OptionResolver {
    /// A rename waits for the caller's transaction, so that it also renames what the caller stores.
    pub fn load(connection: &mut PgConnection) -> QueryResult<Self> {
        let options: Vec<(OptionKind, String)> = profile_options::table
            .select((profile_options::kind, profile_options::value))
            .for_share()
            .load(connection)?;
        let former_values = former_option_values::table
            .inner_join(profile_options::table)
            .select((
                (
                    former_option_values::kind,
                    former_option_values::lowercase_value,
                ),
                profile_options::value,
            ))
            .load(connection)?;
        let mut resolver = Self(former_values.into_iter().collect());
        // Inserted last, so that a current value overrides an equal former one.
        for (kind, value) in options {
            resolver.insert(kind, value);
        }
        Ok(resolver)
    }

    pub fn insert(&mut self, kind: OptionKind, value: String) {
        self.0.insert((kind, value.to_lowercase()), value);
    }

    /// Replaces `value` with its option's current value. Returns false, and leaves `value` unchanged,
    /// if it has no option.
    pub fn normalize_value<T: Display + FromStr>(&self, kind: OptionKind, value: &mut T) -> bool {
        let current_value = self.0.get(&(kind, value.to_string().to_lowercase()));
        let Some(current_value) = current_value.and_then(|text| text.parse().ok()) else {
            return false;
        };
        *value = current_value;
        true
    }
}

/// Keeps the value of an option that is being renamed. It resolves to the last option that had it.
pub(super) fn store_former_value(
    connection: &mut PgConnection,
    option: &ProfileOption,
) -> QueryResult<()> {
    use former_option_values::{kind, lowercase_value, option_id};
    diesel::insert_into(former_option_values::table)
        .values((
            kind.eq(option.kind),
            lowercase_value.eq(option.value.to_lowercase()),
            option_id.eq(option.id),
        ))
        .on_conflict((kind, lowercase_value))
        .do_update()
        .set(option_id.eq(option.id))
        .execute(connection)
        .map(drop)
}
