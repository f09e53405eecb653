import { describe, expect, it } from "vitest";

import { runDueJobs } from "../../support/factories/clock";
import { TINY_PHOTO, uploadPhotos } from "../../support/factories/offices";
import { setCttsEntryCount } from "../../support/oversizedMedia";
import { setUpTestServer } from "../../support/server/testServer";
import {
  createImage,
  createUploadTarget,
  listStoredFiles,
  readFixture,
  uploadToNewOffice,
} from "./mediaFiles";

// Each upload here starts a child process. `videoRemux.test.ts` covers the formats without one.

const server = setUpTestServer();

async function createOfficeWithVideo() {
  const target = await createUploadTarget(server);
  const { body: video } = await target.uploadFile(readFixture("h264-5s-of-20s.mov"));
  const videoPath = `/offices/${target.office.id}/media/${video.id}`;
  const uploadThumbnail = (content) =>
    target.owner.upload(`${videoPath}/thumbnail`, content, "still.jpg");
  return { ...target, video, videoPath, uploadThumbnail };
}

describe("an accepted video", () => {
  it("has its trimmed duration, its size and no thumbnail", async () => {
    const { video } = await createOfficeWithVideo();

    expect(video).toMatchObject({
      kind: "video",
      durationSec: 5,
      width: 64,
      height: 36,
      thumbnailUrl: null,
    });
  });

  it("does not count as one of the 3 required photos", async () => {
    const { owner, office } = await createOfficeWithVideo();

    await uploadPhotos(owner, office.id, 2);

    const response = await owner.get(`/offices/${office.id}`);
    expect(response.body.unmetPublishChecks).toContain("photos_required");
  });

  it("is not the cover when it comes before the first photo", async () => {
    const { owner, office, uploadThumbnail } = await createOfficeWithVideo();
    await uploadThumbnail(TINY_PHOTO);

    const [photo] = await uploadPhotos(owner, office.id, 1);

    expect((await owner.get("/me/offices")).body.items[0].coverUrl).toBe(photo.thumbnailUrl);
  });
});

describe("a video's still image", () => {
  it("is served as WebP at thumbnailUrl", async () => {
    const { uploadThumbnail, listMedia } = await createOfficeWithVideo();

    await uploadThumbnail(TINY_PHOTO);

    const [{ thumbnailUrl }] = await listMedia();
    expect((await fetch(thumbnailUrl)).headers.get("content-type")).toBe("image/webp");
  });

  it("is not replaced by a second one", async () => {
    const { uploadThumbnail } = await createOfficeWithVideo();
    const firstResponse = await uploadThumbnail(TINY_PHOTO);

    const secondResponse = await uploadThumbnail(await createImage(40, 30, "red").png().toBuffer());

    expect(secondResponse.body).toEqual(firstResponse.body);
  });

  it("is deleted with the video", async () => {
    const { owner, videoPath, uploadThumbnail } = await createOfficeWithVideo();
    await uploadThumbnail(TINY_PHOTO);

    await owner.delete(videoPath);
    await runDueJobs(server);

    expect(await listStoredFiles(server)).toEqual([]);
  });
});

describe("a refused video", () => {
  it("gets 413 if it lasts 61 s", async () => {
    const problem = await uploadToNewOffice(server, readFixture("h264-61s.mp4"));

    expect(problem).toMatchObject({
      status: 413,
      code: "video_too_long",
      detail: "The file exceeds the limit of 60 seconds",
    });
  });

  it("gets 413 at one byte over 100 MB", async () => {
    const video = Buffer.concat([readFixture("h264-60s.mp4")], 104_857_601);

    const problem = await uploadToNewOffice(server, video);

    expect(problem).toMatchObject({
      status: 413,
      code: "file_too_large",
      detail: "The file exceeds the limit of 100 MB",
    });
  });

  it("gets a 422 that names the codec as the cause", async () => {
    const problem = await uploadToNewOffice(server, readFixture("mpeg4-part2.mp4"));

    expect(problem).toMatchObject({
      status: 422,
      errors: [{ field: "file", code: "video_codec_unsupported" }],
    });
  });

  it("gets 422 if its 2 million ctts entries exceed the converter's heap", async () => {
    const video = setCttsEntryCount(readFixture("h264-60s.mp4"), 2_000_000);

    const problem = await uploadToNewOffice(server, video);

    expect(problem).toMatchObject({
      status: 422,
      errors: [{ field: "file", code: "file_unsupported" }],
    });
  });
});
