import { extractVideoFrame } from "@/services/videoFrame";

jest.mock("expo-video", () => ({ createVideoPlayer: jest.fn() }));
jest.mock("expo-image-manipulator", () => {
  const image = { saveAsync: async () => ({ uri: "file:///frame.jpg" }), release() {} };
  const context = { renderAsync: async () => image, release() {} };
  return { SaveFormat: { JPEG: "jpeg" }, ImageManipulator: { manipulate: () => context } };
});
const { createVideoPlayer } = jest.requireMock("expo-video");

/** As on iOS, the player reaches `status` asynchronously, and generates no thumbnail before. */
function mockPlayer(status: string) {
  let isLoaded = false;
  const player = {
    addListener: (_eventName, listener) =>
      setTimeout(() => {
        isLoaded = true;
        listener({ status });
      }),
    generateThumbnailsAsync: async () => (isLoaded ? [{ release() {} }] : []),
    release: jest.fn(),
  };
  createVideoPlayer.mockReturnValueOnce(player);
  return player;
}

it("saves a frame once the player is ready", async () => {
  mockPlayer("readyToPlay");

  expect(await extractVideoFrame("https://example.com/tour.mp4")).toBe("file:///frame.jpg");
});

it("releases the player of a video that fails to load", async () => {
  const player = mockPlayer("error");

  await expect(extractVideoFrame("https://example.com/tour.mp4")).rejects.toThrow("failed to load");

  expect(player.release).toHaveBeenCalledTimes(1);
});
