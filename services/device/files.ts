import { getDocumentAsync } from "expo-document-picker";
import { File, Paths, UploadType } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";

import type { FilePicker, FileSharing, PickedFile } from "../types";

const PHOTO_WIDTH = 800;
const PHOTO_QUALITY = 0.85;

function createPickedFile(name: string, uri: string): PickedFile {
  const file = new File(uri);
  return {
    name,
    uri,
    byteCount: file.size,
    upload: ({ url, method, headers, onProgress, timeoutMs }) =>
      file.upload(url, {
        httpMethod: method,
        headers,
        uploadType: UploadType.MULTIPART,
        fieldName: "file",
        // An iOS background session waits for a connection, and would hide a failure.
        sessionType: "foreground",
        signal: AbortSignal.timeout(timeoutMs),
        onProgress: ({ bytesSent, totalBytes }) => {
          if (totalBytes > 0) onProgress((100 * bytesSent) / totalBytes);
        },
      }),
  };
}

export const filePicker: FilePicker = {
  // The system's photo picker runs outside the app, so it needs no permission.
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsEditing: true,
      aspect: [1, 1],
    });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    // The server reads no HEIC. Encoding again also drops the photo's location.
    const image = await ImageManipulator.manipulate(asset.uri)
      .resize({ width: Math.min(asset.width || PHOTO_WIDTH, PHOTO_WIDTH) })
      .renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
    return createPickedFile("photo.jpg", uri);
  },

  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? createPickedFile(asset.name, asset.uri) : null;
  },
};

export const fileSharing: FileSharing = {
  async shareFile({ name, mimeType, content }) {
    // `name` may come from an election's title, which can hold path separators.
    const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]/g, "-"));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
