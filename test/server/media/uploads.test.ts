import { describe, expect, it } from "vitest";

import { runDueJobs } from "../../support/factories/clock";
import { createPublishedOffice, TINY_PHOTO, uploadPhotos } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";
import { createUploadTarget, listStoredFiles } from "./mediaFiles";

const server = setUpTestServer();

const RETRY_HEADERS = { "Idempotency-Key": "upload-1" };

describe("the limit of 20 media items", () => {
  async function uploadConcurrently(uploadCount) {
    const { uploadFile } = await createUploadTarget(server);
    return Promise.all(Array.from({ length: uploadCount }, () => uploadFile(TINY_PHOTO)));
  }

  it("refuses 3 of 23 concurrent uploads", async () => {
    const responses = await uploadConcurrently(23);

    const refusals = responses.filter((response) => response.status !== 201);
    expect(refusals.map((response) => response.body.code)).toEqual(
      Array(3).fill("media_limit_reached"),
    );
  });

  it("keeps only the 40 files of the 20 accepted photos", async () => {
    await uploadConcurrently(23);

    await runDueJobs(server);

    expect(await listStoredFiles(server)).toHaveLength(40);
  });
});

describe("an upload that repeats an Idempotency-Key", () => {
  it("answers 422 if the file differs", async () => {
    const { uploadFile } = await createUploadTarget(server);
    await uploadFile(TINY_PHOTO, RETRY_HEADERS);

    const response = await uploadFile(Buffer.concat([TINY_PHOTO, Buffer.of(0)]), RETRY_HEADERS);

    expect(response.body).toMatchObject({ status: 422, code: "idempotency_key_reused" });
  });

  it("returns the first record, also when that was the 20th", async () => {
    const { owner, office, uploadFile } = await createUploadTarget(server);
    await uploadPhotos(owner, office.id, 19);
    const firstResponse = await uploadFile(TINY_PHOTO, RETRY_HEADERS);

    const secondResponse = await uploadFile(TINY_PHOTO, RETRY_HEADERS);

    expect(secondResponse).toMatchObject({ status: 201, body: firstResponse.body });
  });

  it("adds no second record while the first attempt is in flight", async () => {
    const { uploadFile, listMedia } = await createUploadTarget(server);

    await Promise.all([
      uploadFile(TINY_PHOTO, RETRY_HEADERS),
      uploadFile(TINY_PHOTO, RETRY_HEADERS),
    ]);

    expect(await listMedia()).toHaveLength(1);
  });
});

describe("an upload's Idempotency-Key", () => {
  it.each([
    ["owner", "upload-1"],
    ["dentist", undefined],
  ])("is listed to the %s as %s", async (viewerName, expectedKey) => {
    const { owner, office } = await createPublishedOffice(server);
    await owner.upload(`/offices/${office.id}/media`, TINY_PHOTO, "photo.png", RETRY_HEADERS);
    const viewer = viewerName === "owner" ? owner : await createDentist(server);

    const response = await viewer.get(`/offices/${office.id}`);

    expect(response.body.media[3].idempotencyKey).toBe(expectedKey);
  });
});

describe("an upload without a file", () => {
  it("gets 422 for a JSON body", async () => {
    const { owner, office } = await createUploadTarget(server);

    const response = await owner.post(`/offices/${office.id}/media`, { file: "photo.jpg" });

    expect(response.body.errors).toEqual([{ field: "file", code: "required" }]);
  });

  it("gets 400 for a multipart body without a boundary", async () => {
    const { owner, office } = await createUploadTarget(server);

    const response = await owner.post(`/offices/${office.id}/media`, "file", {
      "content-type": "multipart/form-data",
    });

    expect(response.body).toMatchObject({ status: 400, code: "malformed_request" });
  });
});
