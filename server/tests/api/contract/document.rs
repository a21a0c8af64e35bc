use std::collections::{BTreeSet, HashMap};
use std::path::Path;

use boon::{Compiler, SchemaIndex, Schemas};
use hustings_server::http::export_openapi;
use serde_json::{Value, json};

use super::routes::{Access, ROUTES};
use crate::support::Response;

/// The OpenAPI document. A route is a method and a path, such as `GET /me`.
pub struct Document {
    json: Value,
    validators: HashMap<Value, (Schemas, SchemaIndex)>,
}

impl Document {
    pub fn load() -> Self {
        Self {
            json: serde_json::from_str(&export_openapi().unwrap()).unwrap(),
            validators: HashMap::new(),
        }
    }

    pub fn get_operation(&self, route: &str) -> &Value {
        let (method, path) = route.split_once(' ').unwrap();
        &self.json["paths"][path][method.to_lowercase()]
    }

    pub fn resolve_schema<'a>(&'a self, schema: &'a Value) -> &'a Value {
        match schema["$ref"].as_str() {
            Some(reference) => self.json.pointer(&reference[1..]).unwrap(),
            None => schema,
        }
    }

    /// Checks the status, the content type and a JSON body against the document.
    pub fn check_response(&mut self, route: &str, response: &Response) -> Result<(), String> {
        let status = response.status;
        let key = if status < 400 {
            status.to_string()
        } else {
            "default".to_owned()
        };
        let description = &self.get_operation(route)["responses"][key];
        if status >= 500 || description.is_null() {
            return Err(format!("status {status}"));
        }
        if description["content"].is_null() && response.bytes.is_empty() {
            return Ok(());
        }
        let header = response.headers.get("content-type");
        let header = header.map_or("", |value| value.to_str().unwrap());
        let media_type = header.split(';').next().unwrap();
        let mut contents = description["content"].as_object().into_iter().flatten();
        let (_, content) = contents
            .find(|(name, _)| name.split(';').next() == Some(media_type))
            .ok_or_else(|| format!("status {status} with content type {header:?}"))?;
        if media_type != "application/json" {
            return Ok(());
        }
        let schema = content["schema"].clone();
        let (schemas, index) = self
            .validators
            .entry(schema)
            .or_insert_with_key(|schema| compile_schema(schema, &self.json["components"]));
        schemas
            .validate(&response.json, *index)
            .map_err(|error| error.to_string())
    }
}

fn compile_schema(schema: &Value, components: &Value) -> (Schemas, SchemaIndex) {
    let location = "urn:hustings:response";
    let root = json!({ "allOf": [schema], "components": components });
    let mut compiler = Compiler::new();
    compiler.enable_format_assertions();
    compiler.add_resource(location, root).unwrap();
    let mut schemas = Schemas::new();
    let index = compiler.compile(location, &mut schemas).unwrap();
    (schemas, index)
}

#[test]
fn has_every_route_in_the_access_table() {
    let document = Document::load();
    let mut documented = BTreeSet::new();
    for (path, operations) in document.json["paths"].as_object().unwrap() {
        for method in operations.as_object().unwrap().keys() {
            documented.insert(format!("{} {path}", method.to_uppercase()));
        }
    }

    let listed = ROUTES.iter().map(|(route, _)| route.to_string()).collect();

    let differences: Vec<_> = documented.symmetric_difference(&listed).collect();
    assert!(
        differences.is_empty(),
        "in only one of ROUTES and the document: {differences:?}"
    );
}

#[test]
fn marks_exactly_the_public_routes_as_needing_no_session() {
    let document = Document::load();

    for &(route, access) in ROUTES {
        let is_marked = document.get_operation(route)["security"] == json!([{}]);

        assert_eq!(is_marked, access == Access::Public, "{route}");
    }
}

#[test]
fn has_a_current_openapi_file() {
    let path = Path::new(env!("CARGO_MANIFEST_DIR")).join("openapi.json");

    let committed: Value = serde_json::from_slice(&std::fs::read(path).unwrap()).unwrap();

    assert!(
        committed == Document::load().json,
        "openapi.json is stale: run `npm run generate:api`"
    );
}
