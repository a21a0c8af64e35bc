/// Stores an enum in a `text` column under the names that it has in JSON.
///
/// The enum derives `Serialize`, `Deserialize`, `AsExpression` and `FromSqlRow`, with
/// `#[diesel(sql_type = Text)]`.
macro_rules! impl_text_enum {
    ($name:ty) => {
        impl diesel::serialize::ToSql<diesel::sql_types::Text, diesel::pg::Pg> for $name {
            fn to_sql<'b>(
                &'b self,
                output: &mut diesel::serialize::Output<'b, '_, diesel::pg::Pg>,
            ) -> diesel::serialize::Result {
                std::io::Write::write_all(output, serde_plain::to_string(self)?.as_bytes())?;
                Ok(diesel::serialize::IsNull::No)
            }
        }

        impl diesel::deserialize::FromSql<diesel::sql_types::Text, diesel::pg::Pg> for $name {
            fn from_sql(value: diesel::pg::PgValue<'_>) -> diesel::deserialize::Result<Self> {
                Ok(serde_plain::from_str(str::from_utf8(value.as_bytes())?)?)
            }
        }

        serde_plain::derive_display_from_serialize!($name);
    };
}

pub(crate) use impl_text_enum;
