import { MAX_VIDEO_SECONDS } from "@meumocho/contracts";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";

import type { MediaPicker, MediaPickResult, PickedMedia } from "./types";

const MAX_PHOTO_SIDE_PIXELS = 2000;
const JPEG_QUALITY = 0.8;
// iPhones record HEVC, which many Android phones cannot play.
const VIDEO_EXPORT_PRESET = ImagePicker.VideoExportPreset.H264_1280x720;
/** Android's camera intent gets no size limit. At 17 to 20 Mbit/s, 40 s fit `MAX_VIDEO_BYTES`. */
const MAX_ANDROID_RECORDING_SECONDS = 40;

async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a width and height of 0, so measure the decoded image.
  const original = await context.renderAsync();
  const longSide = original.width >= original.height ? "width" : "height";
  if (original[longSide] > MAX_PHOTO_SIDE_PIXELS) {
    context.resize({ [longSide]: MAX_PHOTO_SIDE_PIXELS });
  }
  const resized = await context.renderAsync();
  const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [context, original, resized]) nativeObject.release();
  return saved.uri;
}

async function prepareAsset(asset: ImagePicker.ImagePickerAsset): Promise<PickedMedia> {
  if (asset.type === "video") {
    return {
      kind: "video",
      uri: asset.uri,
      mimeType: asset.mimeType ?? "video/mp4",
      sizeBytes: new File(asset.uri).size,
      durationSec: (asset.duration ?? 0) / 1000,
    };
  }
  const uri = await compressPhoto(asset.uri);
  const sizeBytes = new File(uri).size;
  return { kind: "photo", uri, mimeType: "image/jpeg", sizeBytes, durationSec: null };
}

async function prepareResult(result: ImagePicker.ImagePickerResult): Promise<MediaPickResult> {
  if (result.canceled) return { status: "cancelled" };
  const items: PickedMedia[] = [];
  // Sequential, because a decoded 48-megapixel photo takes about 200 MB.
  for (const asset of result.assets) items.push(await prepareAsset(asset));
  return { status: "picked", items };
}

function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && "code" in error && error.code === "ERR_USER_REJECTED_PERMISSIONS"
  );
}

async function captureWithCamera(kind: PickedMedia["kind"]): Promise<MediaPickResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return { status: "permission_denied" };
  try {
    const result = await ImagePicker.launchCameraAsync({
      mediaTypes: kind === "photo" ? "images" : "videos",
      // A recording that the camera stops runs a few frames over its limit.
      videoMaxDuration:
        Platform.OS === "android" ? MAX_ANDROID_RECORDING_SECONDS : MAX_VIDEO_SECONDS - 1,
      videoExportPreset: VIDEO_EXPORT_PRESET,
    });
    return await prepareResult(result);
  } catch (error) {
    // Before Android 10, launching the camera also asks for storage access.
    if (isPermissionError(error)) return { status: "permission_denied" };
    throw error;
  }
}

/** The system picker runs outside the app, so it needs no permission. */
async function pickFromLibrary(selectionLimit: number): Promise<MediaPickResult> {
  const result = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ["images", "videos"],
    allowsMultipleSelection: selectionLimit > 1,
    selectionLimit,
    orderedSelection: true,
    videoExportPreset: VIDEO_EXPORT_PRESET,
    shouldDownloadFromNetwork: true,
  });
  return prepareResult(result);
}

async function takeInterruptedResult(): Promise<MediaPickResult> {
  const result = await ImagePicker.getPendingResultAsync();
  if (result === null) return { status: "cancelled" };
  if ("code" in result) throw new Error(`The interrupted pick failed with code ${result.code}`);
  return prepareResult(result);
}

export const mediaPicker: MediaPicker = {
  captureWithCamera,
  pickFromLibrary,
  takeInterruptedResult,
};
