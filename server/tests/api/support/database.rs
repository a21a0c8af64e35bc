use diesel::connection::SimpleConnection;
use diesel::prelude::*;
use diesel::sql_types::Json;
use serde_json::Value;
use url::Url;
use uuid::Uuid;

/// An empty database on the PostgreSQL server of `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub url: String,
    name: String,
}

impl TestDatabase {
    pub fn create() -> Self {
        Self::create_on(&std::env::var("DATABASE_URL").unwrap_or("postgres://localhost".to_owned()))
    }

    pub fn create_on(server_url: &str) -> Self {
        let name = format!("hustings_test_{}", Uuid::new_v4().simple());
        execute_sql(
            &get_database_url(server_url, "postgres"),
            &format!("CREATE DATABASE {name}"),
        );
        Self {
            url: get_database_url(server_url, &name),
            name,
        }
    }

    pub fn connect(&self) -> PgConnection {
        PgConnection::establish(&self.url).unwrap()
    }

    pub fn execute(&self, sql: &str) {
        execute_sql(&self.url, sql);
    }

    /// Returns the rows of a query as JSON objects.
    pub fn query(&self, sql: &str) -> Vec<Value> {
        #[derive(QueryableByName)]
        struct Row {
            #[diesel(sql_type = Json)]
            object: Value,
        }
        diesel::sql_query(format!(
            "SELECT to_json(result) AS object FROM ({sql}) AS result"
        ))
        .load::<Row>(&mut self.connect())
        .unwrap()
        .into_iter()
        .map(|row| row.object)
        .collect()
    }

    /// `source` is a table, optionally followed by a `WHERE` clause.
    pub fn count_rows(&self, source: &str) -> u64 {
        let rows = self.query(&format!("SELECT count(*) FROM {source}"));
        rows[0]["count"].as_u64().unwrap()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let sql = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        execute_sql(&get_database_url(&self.url, "postgres"), &sql);
    }
}

fn get_database_url(server_url: &str, name: &str) -> String {
    let mut url = Url::parse(server_url).unwrap();
    url.set_path(name);
    url.into()
}

fn execute_sql(url: &str, sql: &str) {
    let mut connection = PgConnection::establish(url).unwrap();
    connection.batch_execute(sql).unwrap();
}
