import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { createVideoPlayer, type VideoPlayer } from "expo-video";

const MAX_SIDE_PIXELS = 1440;
const JPEG_QUALITY = 0.7;

/** iOS loads a source asynchronously, and generates no thumbnail before it is ready. */
function waitUntilReady(player: VideoPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener("statusChange", ({ status, error }) => {
      if (status === "readyToPlay") resolve();
      if (status === "error") reject(new Error(`The video failed to load: ${error?.message}`));
    });
  });
}

export async function extractVideoFrame(videoUrl: string): Promise<string> {
  const player = createVideoPlayer(videoUrl);
  try {
    await waitUntilReady(player);
    const options = { maxWidth: MAX_SIDE_PIXELS, maxHeight: MAX_SIDE_PIXELS };
    const [frame] = await player.generateThumbnailsAsync([0], options);
    if (!frame) throw new Error("generateThumbnailsAsync returned no frame for time 0");

    const context = ImageManipulator.manipulate(frame);
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    for (const nativeObject of [frame, context, image]) nativeObject.release();
    return uri;
  } finally {
    player.release();
  }
}
