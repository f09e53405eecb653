import { Platform } from "react-native";

import { mediaPicker } from "@/services/mediaPicker";

jest.mock("expo-file-system", () => ({ File: jest.fn(() => ({ size: 4096 })) }));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock("expo-image-picker", () => ({
  VideoExportPreset: { H264_1280x720: 6 },
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true })),
}));
const ImagePicker = jest.requireMock("expo-image-picker");
const { ImageManipulator } = jest.requireMock("expo-image-manipulator");

function mockPickedPhoto(width: number, height: number) {
  const saveAsync = async ({ format }: { format: string }) => ({ uri: `file:///saved.${format}` });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValueOnce(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [{ type: "image", uri: "file:///room.heic", mimeType: "image/heic" }],
  });
  return context;
}

describe("pickFromLibrary", () => {
  it("converts a HEIC photo to JPEG", async () => {
    mockPickedPhoto(1600, 1200);

    expect(await mediaPicker.pickFromLibrary(5)).toEqual({
      status: "picked",
      items: [
        {
          kind: "photo",
          uri: "file:///saved.jpeg",
          mimeType: "image/jpeg",
          sizeBytes: 4096,
          durationSec: null,
        },
      ],
    });
  });

  it.each([
    [4032, 3024, { width: 2000 }],
    [3024, 4032, { height: 2000 }],
  ])("resizes a %i by %i photo to %j", async (width, height, expectedSize) => {
    const context = mockPickedPhoto(width, height);

    await mediaPicker.pickFromLibrary(5);

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it("does not enlarge an 800 by 600 photo", async () => {
    const context = mockPickedPhoto(800, 600);

    await mediaPicker.pickFromLibrary(5);

    expect(context.resize).not.toHaveBeenCalled();
  });

  it("reports a video of 60,500 ms as 60.5 seconds", async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
      assets: [{ type: "video", uri: "file:///tour.mp4", duration: 60_500 }],
    });

    expect(await mediaPicker.pickFromLibrary(5)).toMatchObject({
      items: [{ kind: "video", uri: "file:///tour.mp4", durationSec: 60.5 }],
    });
  });

  it.each([
    [1, false],
    [7, true],
  ])(
    "passes selectionLimit %i with allowsMultipleSelection %s",
    async (selectionLimit, allowsMultipleSelection) => {
      await mediaPicker.pickFromLibrary(selectionLimit);

      expect(ImagePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
        expect.objectContaining({ selectionLimit, allowsMultipleSelection }),
      );
    },
  );

  it("reports a dismissed picker as cancelled", async () => {
    expect(await mediaPicker.pickFromLibrary(5)).toEqual({ status: "cancelled" });
  });
});

describe("captureWithCamera", () => {
  it.each([
    ["ios", 59],
    ["android", 40],
  ])("stops a recording on %s at %i seconds", async (system, videoMaxDuration) => {
    const platform = jest.replaceProperty(Platform, "OS", system);
    ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true });

    await mediaPicker.captureWithCamera("video").finally(platform.restore);

    expect(ImagePicker.launchCameraAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ mediaTypes: "videos", videoMaxDuration }),
    );
  });

  it("reports a denied camera permission as a result", async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

    expect(await mediaPicker.captureWithCamera("photo")).toEqual({ status: "permission_denied" });
  });

  it("reports a storage permission denied on Android 9 as a result", async () => {
    const error = Object.assign(new Error("Rejected"), { code: "ERR_USER_REJECTED_PERMISSIONS" });
    ImagePicker.launchCameraAsync.mockRejectedValueOnce(error);

    expect(await mediaPicker.captureWithCamera("photo")).toEqual({ status: "permission_denied" });
  });
});

describe("takeInterruptedResult", () => {
  it("returns the capture that Android kept", async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValueOnce({
      assets: [{ type: "video", uri: "file:///tour.mp4", duration: 5000 }],
    });

    expect(await mediaPicker.takeInterruptedResult()).toMatchObject({
      items: [{ kind: "video", durationSec: 5 }],
    });
  });

  it("reports no pending result as cancelled", async () => {
    expect(await mediaPicker.takeInterruptedResult()).toEqual({ status: "cancelled" });
  });
});
