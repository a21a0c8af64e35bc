//! Derives requests from a sample: invalid ones by mutation, valid ones from the schema.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use rand::prelude::*;
use serde_json::{Value, json};
use uuid::Uuid;

use super::document::Document;
use super::samples::{Body, Sample};

const GENERATED_BODY_COUNT: usize = 20;
const CORRUPTED_FILE_COUNT: usize = 30;
const TEXTS: &[&str] = &[
    "",
    " ",
    "\0",
    "a\0b@example.edu",
    "A",
    "Alder",
    "ana@example.edu",
    "=<b>'\"; %_\\ $1 {}",
    "👩‍🎓\u{202e}İß\r\n",
    "-1",
    "99999999999999999999",
];
const TIMES: &[&str] = &[
    "2030-01-01T09:00:00-06:00",
    "2030-01-02T09:00:00Z",
    "2030-01-01T09:00:00",
    "2016-12-31T23:59:60Z",
    "0000-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59.999999999-23:59",
    "+262142-12-31T23:59:59Z",
    "-262143-01-01T00:00:00Z",
];
const INTEGERS: &[i64] = &[
    0,
    1,
    2,
    -1,
    2028,
    i32::MAX as i64,
    i32::MIN as i64,
    i64::MAX,
];

/// The values that replace `original`: edge cases of its own type, and one of each other type.
fn list_replacements(original: &Value) -> Vec<Value> {
    let mut values = vec![
        json!(null),
        json!(true),
        json!(1e308),
        json!("\0"),
        json!([]),
        json!({}),
    ];
    match original {
        Value::String(text) if text.parse::<chrono::DateTime<chrono::Utc>>().is_ok() => {
            values.extend(TIMES.iter().map(|time| json!(time)));
        }
        Value::String(_) => {
            values.extend(TEXTS.iter().map(|text| json!(text)));
            values.extend([json!(Uuid::max()), json!("é".repeat(60_000))]);
        }
        Value::Number(_) => values.extend(INTEGERS.iter().map(|number| json!(number))),
        Value::Array(items) => values.push(items.iter().cycle().take(300).cloned().collect()),
        _ => values.extend([json!(Uuid::max()), json!(i32::MAX)]),
    }
    values
}

/// Every copy of `value` in which one node is replaced.
fn mutate_json(value: &Value) -> Vec<Value> {
    let mut mutations = list_replacements(value);
    let pointers: Vec<_> = match value {
        Value::Object(fields) => fields.keys().map(|key| format!("/{key}")).collect(),
        Value::Array(items) if !items.is_empty() => vec!["/0".to_owned()],
        _ => Vec::new(),
    };
    for pointer in pointers {
        for child in mutate_json(value.pointer(&pointer).unwrap()) {
            let mut mutation = value.clone();
            *mutation.pointer_mut(&pointer).unwrap() = child;
            mutations.push(mutation);
        }
    }
    mutations
}

/// A value of the schema's shape. About half of its nodes come from `example`, so that a request gets
/// past the first check.
fn generate_json(document: &Document, schema: &Value, example: &Value, rng: &mut StdRng) -> Value {
    let schema = document.resolve_schema(schema);
    if let Some(properties) = schema["properties"].as_object() {
        let required = schema["required"].as_array().cloned().unwrap_or_default();
        let mut object = json!({});
        for (name, property) in properties {
            if required.contains(&json!(name)) || rng.random_bool(0.7) {
                object[name] = generate_json(document, property, &example[name], rng);
            }
        }
        return object;
    }
    if let Some(alternatives) = schema["oneOf"].as_array() {
        return generate_json(document, alternatives.choose(rng).unwrap(), example, rng);
    }
    if let Some(variants) = schema["enum"].as_array() {
        return variants.choose(rng).unwrap().clone();
    }
    // A nullable type is a list, with "null" last.
    let type_name = schema["type"].as_str().or(schema["type"][0].as_str());
    match (type_name, schema["format"].as_str()) {
        (Some("array"), _) => (0..rng.random_range(0..3))
            .map(|index| generate_json(document, &schema["items"], &example[index], rng))
            .collect(),
        _ if !example.is_null() && rng.random_bool(0.6) => example.clone(),
        (Some("string"), Some("uuid")) => json!(Uuid::from_u128(rng.random())),
        (Some("string"), Some("date-time")) => json!(TIMES.choose(rng)),
        (Some("string"), _) => json!(TEXTS.choose(rng)),
        (Some("integer"), _) => json!(INTEGERS.choose(rng)),
        (Some("boolean"), _) => json!(rng.random_bool(0.5)),
        _ => example.clone(),
    }
}

fn corrupt_file(bytes: &[u8], rng: &mut StdRng) -> Vec<u8> {
    let mut bytes = bytes.to_vec();
    let index = rng.random_range(0..bytes.len());
    match rng.random_range(0..3) {
        0 => bytes.truncate(index),
        1 => bytes[index] = 0,
        _ => bytes[index] = rng.random(),
    }
    bytes
}

fn list_malformed_bodies() -> Vec<Body> {
    let bodies: [(&str, &[u8]); 9] = [
        ("application/json", b""),
        ("application/json", b"{\"a\":"),
        ("application/json", b"\xff\xfe{}"),
        ("application/json", &[b'['; 10_000]),
        ("text/plain", b"{}"),
        ("application/x-www-form-urlencoded", b"email=a"),
        ("multipart/form-data", b""),
        ("multipart/form-data; boundary=x", b"--x--\r\n"),
        (
            "multipart/form-data; boundary=x",
            b"--x\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\nab",
        ),
    ];
    let bodies = bodies.map(|(content_type, bytes)| Body::Raw {
        content_type,
        bytes: bytes.to_vec(),
    });
    [&[Body::None], &bodies[..]].concat()
}

/// Well-formed cursors of each list, with values that no row has.
fn list_cursors() -> Vec<String> {
    let id = Uuid::max();
    let mut keys = vec![json!(id), json!(null), json!([]), json!(["\0", id])];
    for time in TIMES {
        keys.extend([json!([time, id]), json!([1, time, id])]);
    }
    for number in INTEGERS {
        keys.extend([
            json!(number),
            json!([number, id]),
            json!([number, TIMES[0], id]),
        ]);
    }
    keys.iter()
        .map(|key| BASE64_URL_SAFE_NO_PAD.encode(key.to_string()))
        .collect()
}

fn generate_bodies(document: &Document, sample: &Sample, rng: &mut StdRng) -> Vec<Body> {
    let mut bodies = list_malformed_bodies();
    match &sample.body {
        Body::Json(example) => {
            let content = &document.get_operation(sample.route)["requestBody"]["content"];
            let schema = &content["application/json"]["schema"];
            bodies.extend(mutate_json(example).into_iter().map(Body::Json));
            let generated =
                (0..GENERATED_BODY_COUNT).map(|_| generate_json(document, schema, example, rng));
            bodies.extend(generated.map(Body::Json));
        }
        Body::File(bytes) => {
            bodies.extend((0..CORRUPTED_FILE_COUNT).map(|_| Body::File(corrupt_file(bytes, rng))));
        }
        _ => bodies.clear(),
    }
    bodies
}

fn generate_queries(document: &Document, route: &str) -> Vec<Vec<(String, String)>> {
    let mut queries = Vec::new();
    let parameters = document.get_operation(route)["parameters"].as_array();
    for parameter in parameters
        .into_iter()
        .flatten()
        .filter(|parameter| parameter["in"] == "query")
    {
        let name = parameter["name"].as_str().unwrap();
        let mut values: Vec<String> = TEXTS.iter().map(ToString::to_string).collect();
        let variants = document.resolve_schema(&parameter["schema"])["enum"].as_array();
        values.extend(
            variants
                .into_iter()
                .flatten()
                .map(|variant| variant.as_str().unwrap().to_owned()),
        );
        if name == "cursor" {
            values.extend(list_cursors());
        }
        queries.extend(
            values
                .into_iter()
                .map(|value| vec![(name.to_owned(), value)]),
        );
        queries.push(vec![(name.to_owned(), "true".to_owned()); 2]);
    }
    queries
}

pub fn generate_requests(document: &Document, sample: &Sample, rng: &mut StdRng) -> Vec<Sample> {
    let mut requests = Vec::new();
    for index in 0..sample.parameters.len() {
        for value in [
            "0",
            "%00",
            "%ff",
            "a%2Fb",
            "%F0%9F%8E%93",
            &Uuid::max().to_string(),
        ] {
            let mut request = sample.clone();
            request.parameters[index] = value.to_owned();
            requests.push(request);
        }
    }
    for query in generate_queries(document, sample.route) {
        requests.push(Sample {
            query,
            ..sample.clone()
        });
    }
    for body in generate_bodies(document, sample, rng) {
        requests.push(Sample {
            body,
            ..sample.clone()
        });
    }
    requests.push(sample.clone());
    requests
}
