import { getDocumentAsync } from "expo-document-picker";
import { File, UploadType } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { shareAsync } from "expo-sharing";

import { filePicker, fileSharing } from "./files";

const mockSaveImage = jest.fn(async () => ({ uri: "file:///cache/converted.jpg" }));

jest.mock("expo-document-picker");
jest.mock("expo-image-picker");
jest.mock("expo-sharing");
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: () => ({
      resize: () => ({ renderAsync: async () => ({ saveAsync: mockSaveImage }) }),
    }),
  },
}));

it("converts a HEIC photo to JPEG", async () => {
  const asset = { uri: "file:///cache/original.heic", width: 3000, height: 3000 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const photo = await filePicker.pickPhoto();

  expect(mockSaveImage).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
  expect(photo?.uri).toBe("file:///cache/converted.jpg");
});

it("returns null when the photo picker is cancelled", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickPhoto()).toBeNull();
});

it("returns null when the document picker is cancelled", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickDocument(["text/csv"])).toBeNull();
});

it("uploads a picked file as the multipart field `file`, with progress in percent", async () => {
  const asset = { name: "roster.csv", uri: "file:///cache/roster.csv", lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const upload = jest.spyOn(File.prototype, "upload").mockImplementation(async (_url, options) => {
    options?.onProgress?.({ bytesSent: 25, totalBytes: 200 });
    return { status: 200, body: "{}", headers: {} };
  });
  const url = "https://vote.example.edu/admin/roster";
  const onProgress = jest.fn();

  const file = await filePicker.pickDocument(["text/csv"]);
  await file?.upload({ url, method: "PUT", headers: {}, onProgress, timeoutMs: 1000 });

  const options = { httpMethod: "PUT", uploadType: UploadType.MULTIPART, fieldName: "file" };
  expect(upload).toHaveBeenCalledWith(url, expect.objectContaining(options));
  expect(onProgress).toHaveBeenCalledWith(12.5);
});

it("shares a file whose name has a path separator", async () => {
  await fileSharing.shareFile({ name: "2027/28.csv", mimeType: "text/csv", content: "a,b" });

  const sharedFile = new File(jest.mocked(shareAsync).mock.lastCall![0]);
  expect(sharedFile.name).toBe("2027-28.csv");
  expect(await sharedFile.text()).toBe("a,b");
});
