import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";

import type { FilePicker, FileSharing } from "../types";

const PHOTO_WIDTH = 800;
const PHOTO_QUALITY = 0.85;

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
    return { name: "photo.jpg", uri, blob: new File(uri) };
  },

  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    // Expo's fetch uploads a File, and rejects React Native's `{ uri }` form part.
    return asset ? { name: asset.name, uri: asset.uri, blob: new File(asset.uri) } : null;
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
