use std::borrow::Cow;

use diesel::expression::{AsExpression, TypedExpressionType};
use diesel::pg::Pg;
use diesel::prelude::*;
use diesel::query_builder::{AstPass, Query, QueryFragment, QueryId};
use diesel::result::Error;
use diesel::sql_types::{SqlType, Untyped};

/// SQL text with the parameters `$1` to `$9`, prepared once per connection.
///
/// `diesel::sql_query` has PostgreSQL parse and plan its text on each call. Use this type instead
/// for a frequent query that Diesel's query builder cannot express. The text must never contain
/// request data.
pub struct Statement<'a> {
    sql: Cow<'static, str>,
    parameters: Vec<Box<dyn QueryFragment<Pg> + 'a>>,
}

impl<'a> Statement<'a> {
    pub fn new(sql: impl Into<Cow<'static, str>>) -> Self {
        Self {
            sql: sql.into(),
            parameters: Vec::new(),
        }
    }

    pub fn bind<ST, Value>(mut self, value: Value) -> Self
    where
        ST: SqlType + TypedExpressionType,
        Value: AsExpression<ST, Expression: QueryFragment<Pg> + 'a>,
    {
        self.parameters.push(Box::new(value.as_expression()));
        self
    }

    fn find_parameter(&self, number: &str) -> Option<&(dyn QueryFragment<Pg> + 'a)> {
        let index = number.parse::<usize>().ok()?.checked_sub(1)?;
        self.parameters.get(index).map(Box::as_ref)
    }
}

impl QueryFragment<Pg> for Statement<'_> {
    fn walk_ast<'b>(&'b self, mut pass: AstPass<'_, 'b, Pg>) -> QueryResult<()> {
        let mut segments = self.sql.split('$');
        pass.push_sql(segments.next().unwrap_or_default());
        for segment in segments {
            let (number, sql) = segment.split_at_checked(1).unwrap_or_default();
            let parameter = self.find_parameter(number).ok_or_else(|| {
                Error::QueryBuilderError(format!("parameter ${number} is not bound").into())
            })?;
            parameter.walk_ast(pass.reborrow())?;
            pass.push_sql(sql);
        }
        Ok(())
    }
}

impl QueryId for Statement<'_> {
    type QueryId = ();
    // Diesel then keys its statement cache by the SQL text.
    const HAS_STATIC_QUERY_ID: bool = false;
}

impl Query for Statement<'_> {
    type SqlType = Untyped;
}

impl RunQueryDsl<PgConnection> for Statement<'_> {}
