use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use hustings_server::cleanup::delete_expired_rows;
use serde_json::json;
use sha2::{Digest, Sha256};

use crate::support::{Authenticator, Client, TestServer};

const ORIGIN: &str = "https://vote.example.edu";
const VERIFY_PATH: &str = "/auth/passkey/verify";
const FINGERPRINT: &str = "14:6D:E9:83:C5:73:06:50:D8:EE:B9:95:2F:34:FC:64:16:A0:83:42:E6:1D:BE:A8:8A:04:96:B2:3F:CF:44:E5";
const ANDROID_ORIGIN: &str = "android:apk-key-hash:FG3pg8VzBlDY7rmVLzT8ZBagg0LmHb6oigSWsj_PROU";

async fn create_student_with_passkey(server: &TestServer) -> (Client, Authenticator) {
    let student = server.create_student().await;
    let mut authenticator = Authenticator::new(ORIGIN);
    authenticator.register(&student).await.expect_success();
    (student, authenticator)
}

#[actix_web::test]
async fn signs_in_without_an_address() {
    let server = TestServer::start().await;
    let (mut student, mut authenticator) = create_student_with_passkey(&server).await;

    let session = authenticator
        .sign_in(&server.anonymous)
        .await
        .expect_success();

    student.token = session["token"].as_str().map(str::to_owned);
    assert_eq!(student.get("/me").await.json["email"], student.email);
}

#[actix_web::test]
async fn requires_a_discoverable_credential_with_user_verification() {
    let server = TestServer::start().await;
    let student = server.create_student().await;

    let challenge = student
        .post("/me/passkeys/challenge", json!({}))
        .await
        .expect_success();

    let selection = &challenge["options"]["authenticatorSelection"];
    assert_eq!(selection["residentKey"], "required");
    assert_eq!(selection["userVerification"], "required");
}

#[actix_web::test]
async fn lists_a_passkey_with_its_last_use() {
    let server = TestServer::start().await;
    let (student, mut authenticator) = create_student_with_passkey(&server).await;
    authenticator
        .sign_in(&server.anonymous)
        .await
        .expect_success();

    let list = student.get("/me/passkeys").await.expect_success();

    assert_eq!(list["items"][0]["name"], "Phone");
    assert!(list["items"][0]["lastUsedAt"].is_string());
}

#[actix_web::test]
async fn refuses_a_replayed_assertion() {
    let server = TestServer::start().await;
    let (_, mut authenticator) = create_student_with_passkey(&server).await;
    let assertion = authenticator.create_assertion(&server.anonymous).await;
    server
        .anonymous
        .post(VERIFY_PATH, assertion.clone())
        .await
        .expect_success();

    let response = server.anonymous.post(VERIFY_PATH, assertion).await;

    assert_eq!(response.get_error(), (422, "challenge_expired"));
}

#[actix_web::test]
async fn refuses_an_assertion_for_another_challenge() {
    let server = TestServer::start().await;
    let (_, mut authenticator) = create_student_with_passkey(&server).await;
    let mut assertion = authenticator.create_assertion(&server.anonymous).await;
    let other_assertion = authenticator.create_assertion(&server.anonymous).await;
    assertion["challengeId"] = other_assertion["challengeId"].clone();

    let response = server.anonymous.post(VERIFY_PATH, assertion).await;

    assert_eq!(response.get_error(), (422, "passkey_rejected"));
}

#[actix_web::test]
async fn refuses_an_expired_challenge() {
    let server = TestServer::start().await;
    let (_, mut authenticator) = create_student_with_passkey(&server).await;
    let assertion = authenticator.create_assertion(&server.anonymous).await;
    server
        .database
        .execute("UPDATE passkey_challenges SET expires_at = expires_at - interval '5 minutes'");

    let response = server.anonymous.post(VERIFY_PATH, assertion).await;

    assert_eq!(response.get_error(), (422, "challenge_expired"));
}

#[actix_web::test]
async fn refuses_a_signature_counter_that_went_back() {
    let server = TestServer::start().await;
    let (_, mut authenticator) = create_student_with_passkey(&server).await;
    let earlier_assertion = authenticator.create_assertion(&server.anonymous).await;
    authenticator
        .sign_in(&server.anonymous)
        .await
        .expect_success();

    let response = server.anonymous.post(VERIFY_PATH, earlier_assertion).await;

    assert_eq!(response.get_error(), (422, "passkey_rejected"));
}

#[actix_web::test]
async fn refuses_the_user_handle_of_another_account() {
    let server = TestServer::start().await;
    let (_, mut authenticator) = create_student_with_passkey(&server).await;
    let (_, other_authenticator) = create_student_with_passkey(&server).await;
    authenticator.user_handle = other_authenticator.user_handle;

    let response = authenticator.sign_in(&server.anonymous).await;

    assert_eq!(response.get_error(), (422, "passkey_rejected"));
}

#[actix_web::test]
async fn refuses_another_origin() {
    let server = TestServer::start().await;
    let (_, mut authenticator) = create_student_with_passkey(&server).await;

    for origin in ["https://other.vote.example.edu", ANDROID_ORIGIN] {
        authenticator.origin = origin.parse().unwrap();
        let response = authenticator.sign_in(&server.anonymous).await;

        assert_eq!(response.get_error(), (422, "passkey_rejected"), "{origin}");
    }
}

#[actix_web::test]
async fn accepts_the_android_app_with_a_configured_certificate() {
    let fingerprints = format!("{}, {FINGERPRINT}", "00".repeat(32));
    let server = TestServer::start_with(&[("ANDROID_CERT_FINGERPRINTS", &fingerprints)]).await;
    let mut authenticator = Authenticator::new(ANDROID_ORIGIN);

    authenticator
        .register(&server.create_student().await)
        .await
        .expect_success();

    assert_eq!(authenticator.sign_in(&server.anonymous).await.status, 200);
}

#[actix_web::test]
async fn refuses_the_registration_challenge_of_another_user() {
    let server = TestServer::start().await;
    let students = server.create_students(2).await;
    let registration = Authenticator::new(ORIGIN)
        .create_registration(&students[0])
        .await;

    let response = students[1].post("/me/passkeys", registration).await;

    assert_eq!(response.get_error(), (422, "challenge_expired"));
}

#[actix_web::test]
async fn refuses_a_removed_passkey() {
    let server = TestServer::start().await;
    let (student, mut authenticator) = create_student_with_passkey(&server).await;
    let list = student.get("/me/passkeys").await.expect_success();
    let path = format!("/me/passkeys/{}", list["items"][0]["id"].as_str().unwrap());
    student.delete(&path).await.expect_success();

    let response = authenticator.sign_in(&server.anonymous).await;

    assert_eq!(response.get_error(), (422, "passkey_rejected"));
}

#[actix_web::test]
async fn refuses_the_passkey_of_a_deleted_account() {
    let server = TestServer::start().await;
    let (student, mut authenticator) = create_student_with_passkey(&server).await;
    student.delete("/me").await.expect_success();

    let response = authenticator.sign_in(&server.anonymous).await;

    assert_eq!(response.get_error(), (422, "passkey_rejected"));
}

#[actix_web::test]
async fn signs_in_during_a_code_lockout() {
    let server = TestServer::start().await;
    let (student, mut authenticator) = create_student_with_passkey(&server).await;
    server.receive_code(&student.email).await;
    server
        .database
        .execute("UPDATE email_codes SET failure_count = 10, failed_at = now()");

    assert_eq!(authenticator.sign_in(&server.anonymous).await.status, 200);
}

#[actix_web::test]
async fn deletes_only_expired_challenges() {
    let server = TestServer::start().await;
    let (_, mut authenticator) = create_student_with_passkey(&server).await;
    authenticator.create_assertion(&server.anonymous).await;
    server
        .database
        .execute("UPDATE passkey_challenges SET expires_at = now()");
    authenticator.create_assertion(&server.anonymous).await;

    delete_expired_rows(&server.state).await.unwrap();

    assert_eq!(server.database.count_rows("passkey_challenges"), 1);
}

#[actix_web::test]
async fn declines_passkeys_when_the_public_url_has_an_ip_address() {
    let server = TestServer::start_with(&[("PUBLIC_URL", "http://127.0.0.1:8080")]).await;

    let response = server
        .anonymous
        .post("/auth/passkey/challenge", json!({}))
        .await;

    assert_eq!(response.get_error(), (409, "passkeys_unavailable"));
}

#[actix_web::test]
async fn associates_the_ios_app_with_passkeys_and_election_links() {
    let app_id = "ABCDE12345.edu.example.hustings";
    let server = TestServer::start_with(&[("IOS_APP_ID", app_id)]).await;

    let response = server
        .anonymous
        .get("/.well-known/apple-app-site-association")
        .await;

    let expected = json!({
        "webcredentials": { "apps": [app_id] },
        "applinks": { "details": [{ "appIDs": [app_id], "components": [{ "/": "/elections/*" }] }] },
    });
    assert_eq!(response.json, expected);
}

#[actix_web::test]
async fn associates_the_android_app_by_its_certificate() {
    let server = TestServer::start_with(&[
        ("ANDROID_PACKAGE", "edu.example.hustings"),
        ("ANDROID_CERT_FINGERPRINTS", &FINGERPRINT.to_lowercase()),
    ])
    .await;

    let response = server.anonymous.get("/.well-known/assetlinks.json").await;

    let expected = json!({
        "namespace": "android_app",
        "package_name": "edu.example.hustings",
        "sha256_cert_fingerprints": [FINGERPRINT],
    });
    assert_eq!(response.json[0]["target"], expected);
}

/// A CBOR attestation object of the format `none`. Its public key is the generator of P-256.
fn build_attestation_object(credential_id: &[u8]) -> Vec<u8> {
    const FLAGS: u8 = 0x45; // User present, user verified, credential included.
    const COSE_KEY: &str = "a5010203262001\
        2158206b17d1f2e12c4247f8bce6e563a440f277037d812deb33a0f4a13945d898c296\
        2258204fe342e2fe1a7f9b8ee7eb4a7c0f9e162bce33576b315ececbb6406837bf51f5";
    let prefix_length = |bytes: &[u8]| [&(bytes.len() as u16).to_be_bytes(), bytes].concat();
    let counter_and_aaguid = [0; 20];
    let authenticator_data = [
        Sha256::digest("vote.example.edu").as_slice(),
        &[FLAGS],
        &counter_and_aaguid,
        &prefix_length(credential_id),
        &hex::decode(COSE_KEY).unwrap(),
    ]
    .concat();
    let header = b"\xa3\x63fmt\x64none\x67attStmt\xa0\x68authData\x59";
    [header.to_vec(), prefix_length(&authenticator_data)].concat()
}

#[actix_web::test]
async fn accepts_a_credential_id_of_up_to_1023_bytes() {
    let server = TestServer::start().await;
    let student = server.create_student().await;

    for (length, expected_status) in [(1023, 201), (1024, 422)] {
        let mut registration = Authenticator::new(ORIGIN)
            .create_registration(&student)
            .await;
        registration["credential"]["response"]["attestationObject"] = BASE64_URL_SAFE_NO_PAD
            .encode(build_attestation_object(&vec![7; length]))
            .into();

        let response = student.post("/me/passkeys", registration).await;

        assert_eq!(response.status, expected_status, "{length}");
    }
}
