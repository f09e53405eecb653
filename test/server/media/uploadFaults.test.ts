import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import http from "node:http";

import {
  getTemporaryDirectory,
  insertPendingUpload,
} from "@meumocho/server/modules/media/pendingUploads";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { advanceClock, runDueJobs } from "../../support/factories/clock";
import { TINY_PHOTO } from "../../support/factories/offices";
import { createUnverifiedOwner } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";
import { createUploadTarget, listStoredFiles, uploadToNewOffice } from "./mediaFiles";

const server = setUpTestServer();

const WAIT_OPTIONS = { timeout: 10_000 };

/** Sends a photo without the multipart terminator, so that the request stays in flight. */
function startUpload({ owner, office }, headers = {}) {
  const request = http.request(`${server.url}/offices/${office.id}/media`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${owner.session.accessToken}`,
      "content-type": "multipart/form-data; boundary=part",
      ...headers,
    },
  });
  // Destroying the request emits ECONNRESET.
  request.on("error", () => {});
  onTestFinished(() => void request.destroy());
  request.write('--part\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\n');
  request.write(TINY_PHOTO);
  return request;
}

function listPendingUploads() {
  return server.dependencies.db.selectFrom("pendingUploads").selectAll().execute();
}

/** Returns the upload's temporary directory, once the server is writing to it. */
function waitForTemporaryFile() {
  return vi.waitFor(async () => {
    const [{ fileId }] = await listPendingUploads();
    expect(readdirSync(getTemporaryDirectory(fileId))).toHaveLength(1);
    return getTemporaryDirectory(fileId);
  }, WAIT_OPTIONS);
}

describe("before the body has arrived", () => {
  it("an upload to another owner's office gets 404", async () => {
    const { office } = await createUploadTarget(server);
    const request = startUpload({ owner: await createUnverifiedOwner(server), office });

    const [response] = await once(request, "response");

    expect(response.statusCode).toBe(404);
  });

  it("an upload that declares 200 MB gets 413", async () => {
    const request = startUpload(await createUploadTarget(server), {
      "content-length": 200_000_000,
    });

    const [response] = await once(request, "response");

    expect(response.statusCode).toBe(413);
  });
});

describe("an upload that is cut off midway", () => {
  it("leaves no record and no file", async () => {
    const target = await createUploadTarget(server);
    const request = startUpload(target);
    const temporaryDirectory = await waitForTemporaryFile();

    request.destroy();
    await expect.poll(listPendingUploads, WAIT_OPTIONS).toEqual([]);

    expect(await target.listMedia()).toEqual([]);
    expect(await listStoredFiles(server)).toEqual([]);
    expect(existsSync(temporaryDirectory)).toBe(false);
  });
});

describe("when the disk fills between a photo and its thumbnail", () => {
  async function uploadToFullDisk() {
    const target = await createUploadTarget(server);
    const { mediaStorage } = server.dependencies;
    const { putFile } = mediaStorage;
    vi.spyOn(mediaStorage, "putFile")
      .mockImplementationOnce(putFile)
      .mockRejectedValueOnce(new Error("ENOSPC: no space left on device"));
    return { ...target, response: await target.uploadFile(TINY_PHOTO) };
  }

  it("the upload gets 503", async () => {
    const { response } = await uploadToFullDisk();

    expect(response.body).toMatchObject({ status: 503, code: "service_unavailable" });
  });

  it("no record and no file is left", async () => {
    const { listMedia } = await uploadToFullDisk();

    await runDueJobs(server);

    expect(await listMedia()).toEqual([]);
    expect(await listStoredFiles(server)).toEqual([]);
  });
});

describe("the clean-up of files without a record", () => {
  it.each([
    [1, 23],
    [0, 24],
  ])("leaves %i files of a killed upload after %i hours", async (expectedFileCount, hours) => {
    const fileId = await insertPendingUpload(server.dependencies);
    await server.dependencies.mediaStorage.putFile(`${fileId}.jpg`, import.meta.filename);

    await advanceClock(server, { hours });

    expect(await listStoredFiles(server)).toHaveLength(expectedFileCount);
  });

  it("keeps the files of a finished upload", async () => {
    await uploadToNewOffice(server, TINY_PHOTO);

    await advanceClock(server, { days: 2 });

    expect(await listStoredFiles(server)).toHaveLength(2);
  });

  it("lets an upload in flight finish", async () => {
    const request = startUpload(await createUploadTarget(server));
    await waitForTemporaryFile();
    await advanceClock(server, { hours: 1 });

    const [response] = await once(request.end("\r\n--part--\r\n"), "response");

    expect(response.statusCode).toBe(201);
  });
});
