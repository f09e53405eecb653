import { describe, expect, it } from "vitest";

import { createDraftOffice, TINY_PHOTO, uploadPhotos } from "../../support/factories/offices";
import { createOwner, createUnverifiedOwner } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";
import { downloadFile } from "./mediaFiles";

const server = setUpTestServer();

/** An office with one photo whose recorded size is `megabytes`. */
async function createOfficeWithStorageUsage(owner, megabytes) {
  const { office } = await createDraftOffice(server, { owner });
  const [photo] = await uploadPhotos(owner, office.id, 1);
  await server.dependencies.db
    .updateTable("media")
    .set({ sizeBytes: megabytes * 1024 * 1024 })
    .where("id", "=", photo.id)
    .execute();
  const uploadPhoto = () => owner.upload(`/offices/${office.id}/media`, TINY_PHOTO, "photo.png");
  return { office, photo, uploadPhoto };
}

describe("the storage quota", () => {
  it("counts a photo and its thumbnail", async () => {
    const { owner, office } = await createDraftOffice(server);

    const [photo] = await uploadPhotos(owner, office.id, 1);

    const files = await Promise.all([photo.url, photo.thumbnailUrl].map(downloadFile));
    const row = await server.dependencies.db
      .selectFrom("media")
      .select("sizeBytes")
      .where("id", "=", photo.id)
      .executeTakeFirst();
    expect(row.sizeBytes).toBe(Buffer.concat(files).length);
  });

  it("refuses an upload at 500 MB without a verified payout account", async () => {
    const { uploadPhoto } = await createOfficeWithStorageUsage(
      await createUnverifiedOwner(server),
      500,
    );

    expect((await uploadPhoto()).body).toMatchObject({
      status: 422,
      code: "storage_quota_reached",
      detail: "The account's media have reached the quota of 500 MB",
    });
  });

  it("accepts an upload at 500 MB with a verified payout account", async () => {
    const { uploadPhoto } = await createOfficeWithStorageUsage(await createOwner(server), 500);

    expect((await uploadPhoto()).status).toBe(201);
  });

  it("refuses an upload at 10 GB across a verified owner's offices", async () => {
    const owner = await createOwner(server);
    const [{ uploadPhoto }] = await Promise.all(
      Array.from({ length: 8 }, () => createOfficeWithStorageUsage(owner, 1280)),
    );

    expect((await uploadPhoto()).body.code).toBe("storage_quota_reached");
  });

  it("counts a file once when a duplicate shares it", async () => {
    const owner = await createUnverifiedOwner(server);
    const { office, uploadPhoto } = await createOfficeWithStorageUsage(owner, 499);

    await owner.post(`/offices/${office.id}/duplicate`);

    expect((await uploadPhoto()).status).toBe(201);
  });

  it("is freed by a deletion", async () => {
    const owner = await createUnverifiedOwner(server);
    const { office, photo, uploadPhoto } = await createOfficeWithStorageUsage(owner, 500);

    await owner.delete(`/offices/${office.id}/media/${photo.id}`);

    expect((await uploadPhoto()).status).toBe(201);
  });
});
