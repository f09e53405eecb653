import { describe, expect, it, vi } from "vitest";

import { advanceClock, runDueJobs } from "../../support/factories/clock";
import {
  createDraftOffice,
  createPublishedOffice,
  uploadPhotos,
} from "../../support/factories/offices";
import { setUpTestServer } from "../../support/server/testServer";
import { createUploadTarget, listStoredFiles } from "./mediaFiles";

const server = setUpTestServer();

async function createDraftWithPhotos(photoCount) {
  const { owner, office, listMedia } = await createUploadTarget(server);
  const photos = await uploadPhotos(owner, office.id, photoCount);
  return { owner, photos, listMedia, mediaPath: `/offices/${office.id}/media` };
}

function buildOrderBody(photos, indexes) {
  return { mediaIds: indexes.map((index) => photos[index].id) };
}

describe("reordering media", () => {
  it("stores the new order", async () => {
    const { owner, photos, listMedia, mediaPath } = await createDraftWithPhotos(3);
    const body = buildOrderBody(photos, [2, 0, 1]);

    await owner.put(`${mediaPath}/order`, body);

    expect((await listMedia()).map((media) => media.id)).toEqual(body.mediaIds);
  });

  it("makes the new first photo the cover", async () => {
    const { owner, photos, mediaPath } = await createDraftWithPhotos(2);

    await owner.put(`${mediaPath}/order`, buildOrderBody(photos, [1, 0]));

    expect((await owner.get("/me/offices")).body.items[0].coverUrl).toBe(photos[1].thumbnailUrl);
  });

  it.each([[[0]], [[0, 0]], [[0, 1, 1]]])("refuses the indexes %j of 2 photos", async (indexes) => {
    const { owner, photos, mediaPath } = await createDraftWithPhotos(2);

    const response = await owner.put(`${mediaPath}/order`, buildOrderBody(photos, indexes));

    expect(response.body.errors).toEqual([{ field: "mediaIds", code: "invalid" }]);
  });
});

describe("deleting media", () => {
  it("renumbers the remaining positions from 0", async () => {
    const { owner, photos, listMedia, mediaPath } = await createDraftWithPhotos(3);

    await owner.delete(`${mediaPath}/${photos[0].id}`);

    expect(await listMedia()).toMatchObject([
      { id: photos[1].id, position: 0 },
      { id: photos[2].id, position: 1 },
    ]);
  });

  it("deletes the files", async () => {
    const { owner, photos, mediaPath } = await createDraftWithPhotos(1);

    await owner.delete(`${mediaPath}/${photos[0].id}`);
    await runDueJobs(server);

    expect(await listStoredFiles(server)).toEqual([]);
  });

  it("retries deleting the files after a storage failure", async () => {
    const { owner, photos, mediaPath } = await createDraftWithPhotos(1);
    vi.spyOn(server.dependencies.mediaStorage, "deleteFile").mockRejectedValueOnce(
      new Error("EIO"),
    );
    await owner.delete(`${mediaPath}/${photos[0].id}`);
    await runDueJobs(server);

    await advanceClock(server, { minutes: 1 });

    expect(await listStoredFiles(server)).toEqual([]);
  });

  it("refuses to leave a published office with 2 photos", async () => {
    const { owner, office } = await createPublishedOffice(server);

    const response = await owner.delete(`/offices/${office.id}/media/${office.media[0].id}`);

    expect(response.body).toMatchObject({
      code: "publish_blocked",
      errors: [{ code: "photos_required" }],
    });
  });

  it("deletes one of a published office's 4 photos", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await uploadPhotos(owner, office.id, 1);

    const response = await owner.delete(`/offices/${office.id}/media/${office.media[0].id}`);

    expect(response.status).toBe(204);
  });

  it("returns 404 for a photo of another office than the path's", async () => {
    const { photos } = await createDraftWithPhotos(1);
    const { owner, office } = await createDraftOffice(server);

    const response = await owner.delete(`/offices/${office.id}/media/${photos[0].id}`);

    expect(response.status).toBe(404);
  });
});
