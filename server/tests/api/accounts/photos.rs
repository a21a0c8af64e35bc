use std::io::Cursor;

use hustings_server::cleanup::delete_expired_rows;
use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageEncoder, ImageFormat, Rgb, RgbImage};
use reqwest::Method;

use serde_json::json;

use crate::support::{Client, Response, TestServer, build_question};

/// A big-endian TIFF header and one entry: orientation 6, a quarter turn clockwise.
const ROTATED_EXIF: &[u8] = b"MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

fn encode_image(image: &DynamicImage, format: ImageFormat) -> Vec<u8> {
    let mut bytes = Cursor::new(Vec::new());
    image.write_to(&mut bytes, format).unwrap();
    bytes.into_inner()
}

pub fn create_jpeg() -> Vec<u8> {
    encode_image(&DynamicImage::new_rgb8(16, 16), ImageFormat::Jpeg)
}

fn encode_with_exif(image: &RgbImage, exif: &[u8]) -> Vec<u8> {
    let mut jpeg = Vec::new();
    let mut encoder = JpegEncoder::new(&mut jpeg);
    encoder.set_exif_metadata(exif.to_vec()).unwrap();
    encoder.encode_image(image).unwrap();
    jpeg
}

async fn upload_photo(officer: &Client, content: Vec<u8>) -> Response {
    officer.upload(Method::POST, "/photos", content).await
}

async fn upload_and_download(content: Vec<u8>) -> Response {
    let server = TestServer::start().await;
    let officer = server.create_officer().await;
    let photo = upload_photo(&officer, content).await.expect_success();
    let student = server.create_student().await;
    student.get(photo["url"].as_str().unwrap()).await
}

fn decode_jpeg(response: &Response) -> RgbImage {
    image::load_from_memory_with_format(&response.bytes, ImageFormat::Jpeg)
        .unwrap()
        .into_rgb8()
}

#[actix_web::test]
async fn serves_a_photo_with_cache_headers() {
    let response = upload_and_download(create_jpeg()).await;

    assert_eq!(response.headers["content-type"], "image/jpeg");
    assert_eq!(
        response.headers["cache-control"],
        "private, max-age=31536000, immutable"
    );
}

#[actix_web::test]
async fn shrinks_a_large_photo_and_keeps_its_shape() {
    let webp = encode_image(&DynamicImage::new_rgb8(1600, 100), ImageFormat::WebP);

    let response = upload_and_download(webp).await;

    assert_eq!(decode_jpeg(&response).dimensions(), (800, 50));
}

#[actix_web::test]
async fn turns_a_photo_upright() {
    let white_on_left = RgbImage::from_fn(32, 16, |x, _| Rgb([if x < 16 { 255 } else { 0 }; 3]));

    let response = upload_and_download(encode_with_exif(&white_on_left, ROTATED_EXIF)).await;

    let photo = decode_jpeg(&response);
    assert_eq!(photo.dimensions(), (16, 32));
    assert!(photo[(8, 4)][0] > 200 && photo[(8, 28)][0] < 50);
}

#[actix_web::test]
async fn drops_metadata() {
    let exif = [ROTATED_EXIF, b"41.88N 87.63W"].concat();

    let response = upload_and_download(encode_with_exif(&RgbImage::new(16, 16), &exif)).await;

    let content = String::from_utf8_lossy(&response.bytes);
    assert_eq!(response.status, 200);
    assert!(!content.contains("41.88N") && !content.contains("Exif"));
}

#[actix_web::test]
async fn fills_transparency_with_white() {
    let png = encode_image(&DynamicImage::new_rgba8(16, 16), ImageFormat::Png);

    let response = upload_and_download(png).await;

    assert_eq!(decode_jpeg(&response)[(0, 0)], Rgb([255; 3]));
}

#[actix_web::test]
async fn refuses_a_file_that_is_no_image() {
    let server = TestServer::start().await;
    let officer = server.create_officer().await;

    for content in [
        b"".to_vec(),
        b"<svg/>".to_vec(),
        create_jpeg()[..40].to_vec(),
    ] {
        let response = upload_photo(&officer, content).await;

        assert_eq!(response.get_error(), (422, "invalid_input"));
    }
}

#[actix_web::test]
async fn refuses_a_file_over_ten_megabytes() {
    let server = TestServer::start().await;
    let officer = server.create_officer().await;

    let response = upload_photo(&officer, vec![0; 10 * 1024 * 1024 + 1]).await;

    assert_eq!(response.get_error(), (413, "payload_too_large"));
    assert_eq!(response.json["message"], "Choose a file of 10 MB or less.");
}

#[actix_web::test]
async fn refuses_over_forty_megapixels_from_the_header_alone() {
    let server = TestServer::start().await;
    let officer = server.create_officer().await;
    let mut jpeg = create_jpeg();
    let frame_offset = jpeg
        .windows(2)
        .position(|marker| marker == [0xff, 0xc0])
        .unwrap();
    let size = [5001_u16.to_be_bytes(), 8000_u16.to_be_bytes()].concat();
    jpeg[frame_offset + 5..][..4].copy_from_slice(&size);

    let response = upload_photo(&officer, jpeg).await;

    assert_eq!(
        response.json["message"],
        "Choose a photo of 40 megapixels or less."
    );
}

#[actix_web::test]
async fn deletes_an_unused_photo_after_a_week() {
    let server = TestServer::start().await;
    let officer = server.create_officer().await;
    let old_photo = upload_photo(&officer, create_jpeg()).await.expect_success();
    server
        .database
        .execute("UPDATE photos SET created_at = now() - interval '8 days'");
    let new_photo = upload_photo(&officer, create_jpeg()).await.expect_success();

    delete_expired_rows(&server.state).await.unwrap();

    assert_eq!(
        officer.get(old_photo["url"].as_str().unwrap()).await.status,
        404
    );
    assert_eq!(
        officer.get(new_photo["url"].as_str().unwrap()).await.status,
        200
    );
}

#[actix_web::test]
async fn keeps_an_old_photo_that_a_candidate_has() {
    let server = TestServer::start().await;
    let officer = server.create_officer().await;
    let photo = upload_photo(&officer, create_jpeg()).await.expect_success();
    let mut question = build_question("single", &["A", "B"]);
    question["candidates"][0]["photoId"] = photo["id"].clone();
    server
        .create_draft(json!({ "questions": [question] }))
        .await;
    server
        .database
        .execute("UPDATE photos SET created_at = now() - interval '8 days'");

    delete_expired_rows(&server.state).await.unwrap();

    assert_eq!(
        officer.get(photo["url"].as_str().unwrap()).await.status,
        200
    );
}
