// expo-file-system runs on the in-memory mock that it ships for jest-expo.
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { clearCachedFiles, shareRemoteFile, uploadFile } from "@/services/files";

jest.mock("expo/fetch", () => ({ fetch: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
const { fetch } = jest.requireMock("expo/fetch");

const REQUEST = { url: "http://localhost/file", headers: { Authorization: "Bearer token" } };
const UPLOAD = { ...REQUEST, fileUri: "file:///room.jpg", mimeType: "image/jpeg" };
const STATEMENT = { ...REQUEST, fileName: "statement.csv", mimeType: "text/csv" };

async function shareStatement(content: string) {
  fetch.mockResolvedValue({
    status: 200,
    bytes: async () => Uint8Array.from(Buffer.from(content)),
  });
  await shareRemoteFile(STATEMENT);
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

describe("uploadFile", () => {
  it.each([
    { totalBytes: 1000, expectedFractions: [0.25] },
    { totalBytes: -1, expectedFractions: [] },
  ])(
    "reports $expectedFractions for 250 bytes sent when totalBytes is $totalBytes",
    async ({ totalBytes, expectedFractions }) => {
      const fractions: number[] = [];
      jest.spyOn(File.prototype, "upload").mockImplementationOnce(async (_url, options) => {
        options?.onProgress?.({ bytesSent: 250, totalBytes });
        return { status: 201, body: "{}", headers: {} };
      });

      await uploadFile({ ...UPLOAD, onProgress: (fraction) => fractions.push(fraction) });

      expect(fractions).toEqual(expectedFractions);
    },
  );
});

describe("shareRemoteFile", () => {
  it("shares the download under the given file name", async () => {
    const sharedFile = await shareStatement("a;b");

    expect([sharedFile.name, await sharedFile.text()]).toEqual(["statement.csv", "a;b"]);
  });

  it("replaces an earlier download of the same name", async () => {
    await shareStatement("first version");

    const sharedFile = await shareStatement("second");

    expect(await sharedFile.text()).toBe("second");
  });

  it("returns a 401 without opening the share sheet", async () => {
    fetch.mockResolvedValue({ status: 401, text: async () => "{}" });

    expect(await shareRemoteFile(STATEMENT)).toEqual({ status: 401, body: "{}" });
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe("clearCachedFiles", () => {
  it("deletes a shared download", async () => {
    const sharedFile = await shareStatement("a;b");

    clearCachedFiles();

    expect(sharedFile.exists).toBe(false);
  });

  it.each(["ImagePicker", "ImageManipulator"])("deletes the photos in %s", (directoryName) => {
    const photo = new File(Paths.cache, directoryName, "room.jpg");
    photo.create({ intermediates: true });

    clearCachedFiles();

    expect(photo.exists).toBe(false);
  });
});
