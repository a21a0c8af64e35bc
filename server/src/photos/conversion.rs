use std::io::Cursor;

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageError, ImageReader, Rgba, RgbaImage, imageops};

use crate::error::{ApiError, ApiResult};

const MAX_MEGAPIXELS: u64 = 40;
const MAX_SIDE_PIXELS: u32 = 800;
const JPEG_QUALITY: u8 = 85;
const BACKGROUND: Rgba<u8> = Rgba([255; 4]);

/// Returns the image as an upright JPEG of at most 800 pixels a side. Only the pixels are encoded,
/// so no metadata, such as the location, remains.
pub fn convert_photo(bytes: &[u8]) -> ApiResult<Vec<u8>> {
    let image = decode_image(bytes)?;
    let mut canvas = RgbaImage::from_pixel(image.width(), image.height(), BACKGROUND);
    imageops::overlay(&mut canvas, &image, 0, 0);
    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY)
        .encode_image(&canvas)
        .map_err(ApiError::internal)?;
    Ok(jpeg)
}

fn decode_image(bytes: &[u8]) -> ApiResult<DynamicImage> {
    let mut decoder = ImageReader::new(Cursor::new(bytes))
        .with_guessed_format()
        .map_err(ApiError::internal)?
        .into_decoder()
        .map_err(convert_decoding_error)?;
    // The header gives the size, so an oversized image is refused before any pixel is decoded.
    let (width, height) = decoder.dimensions();
    if u64::from(width) * u64::from(height) > MAX_MEGAPIXELS * 1_000_000 {
        return Err(create_pixel_limit_error());
    }
    let orientation = decoder.orientation().map_err(convert_decoding_error)?;
    let mut image = DynamicImage::from_decoder(decoder).map_err(convert_decoding_error)?;
    if width.max(height) > MAX_SIDE_PIXELS {
        image = image.thumbnail(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS);
    }
    image.apply_orientation(orientation);
    Ok(image)
}

fn convert_decoding_error(error: ImageError) -> ApiError {
    match error {
        ImageError::Limits(_) => create_pixel_limit_error(),
        _ => ApiError::invalid_field("file", "Choose a photo in JPEG, PNG or WebP format."),
    }
}

fn create_pixel_limit_error() -> ApiError {
    ApiError::too_large(format!(
        "Choose a photo of {MAX_MEGAPIXELS} megapixels or less."
    ))
}
