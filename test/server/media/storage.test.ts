import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { buffer } from "node:stream/consumers";

import { S3 } from "@aws-sdk/client-s3";
import {
  createMediaStorage,
  mediaStorageSchema,
} from "@meumocho/server/adapters/mediaStorageSettings";
import { createS3MediaStorage } from "@meumocho/server/adapters/s3MediaStorage";
import { readSettings } from "@meumocho/server/config";
import { afterEach, beforeAll, describe, expect, it, vi } from "vitest";

import { readFixture } from "./mediaFiles";

// The SDK is pinned at a version that supports Node.js 20, and warns that later ones do not.
vi.stubEnv("AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED", "true");

const { TEST_S3_ENDPOINT } = process.env;
const CREDENTIALS = { accessKeyId: "meumocho", secretAccessKey: "meumocho-test" };

const KEY = "video.mp4";
const SOURCE_PATH = path.join(import.meta.dirname, "fixtures/h264-60s.mp4");

async function openDiskBackend() {
  const directory = await mkdtemp(path.join(tmpdir(), "meumocho-storage-"));
  return {
    settings: { MEDIA_DIRECTORY: path.join(directory, ".media") },
    close: () => rm(directory, { recursive: true }),
  };
}

async function openS3Backend() {
  const client = new S3({
    endpoint: TEST_S3_ENDPOINT,
    region: "us-east-1",
    credentials: CREDENTIALS,
    forcePathStyle: true,
  });
  const bucket = `meumocho-test-${randomUUID()}`;
  await client.createBucket({ Bucket: bucket });
  return {
    settings: {
      MEDIA_STORAGE: "s3",
      S3_ENDPOINT: TEST_S3_ENDPOINT,
      S3_BUCKET: bucket,
      S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
      S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
    },
    close: () => client.deleteBucket({ Bucket: bucket }),
  };
}

function defineContractTests(openBackend) {
  let storage;

  beforeAll(async () => {
    const { settings, close } = await openBackend();
    storage = createMediaStorage(readSettings(mediaStorageSchema, settings));
    return close;
  });

  afterEach(() => storage.deleteFile(KEY));

  it("returns the bytes that were stored", async () => {
    await storage.putFile(KEY, SOURCE_PATH);

    expect(await buffer(await storage.openFile(KEY))).toEqual(readFixture("h264-60s.mp4"));
  });

  it("returns bytes 4 to 7, both included", async () => {
    await storage.putFile(KEY, SOURCE_PATH);

    const content = await storage.openFile(KEY, { start: 4, end: 7 });

    expect((await buffer(content)).toString()).toBe("ftyp");
  });

  it("returns the size of a stored file", async () => {
    await storage.putFile(KEY, SOURCE_PATH);

    expect(await storage.getFileSize(KEY)).toBe(4756);
  });

  it("returns a null size for a deleted file", async () => {
    await storage.putFile(KEY, SOURCE_PATH);

    await storage.deleteFile(KEY);

    expect(await storage.getFileSize(KEY)).toBeNull();
  });

  it("rejects opening a missing file", async () => {
    await expect(storage.openFile("missing.mp4")).rejects.toThrow();
  });

  it("accepts deleting a missing file", async () => {
    await expect(storage.deleteFile("missing.mp4")).resolves.toBeUndefined();
  });
}

describe("disk storage", () => defineContractTests(openDiskBackend));

describe.runIf(TEST_S3_ENDPOINT)("S3 storage at TEST_S3_ENDPOINT", () =>
  defineContractTests(openS3Backend),
);

describe("S3 storage whose server never responds", () => {
  let storage;

  beforeAll(async () => {
    const httpServer = createServer(() => {}).listen(0, "127.0.0.1");
    await once(httpServer, "listening");
    storage = createS3MediaStorage({
      ...CREDENTIALS,
      endpoint: `http://127.0.0.1:${httpServer.address().port}`,
      region: "us-east-1",
      bucket: "media",
      timeoutMs: 50,
    });
    return () => httpServer.close();
  });

  it.each([
    ["putFile", [KEY, SOURCE_PATH]],
    ["getFileSize", [KEY]],
    ["openFile", [KEY]],
    ["deleteFile", [KEY]],
  ])("times out in %s", async (method, parameters) => {
    await expect(storage[method](...parameters)).rejects.toMatchObject({ name: "TimeoutError" });
  });
});

describe("media storage settings", () => {
  it("reports every missing S3 variable at once", () => {
    expect(() => readSettings(mediaStorageSchema, { MEDIA_STORAGE: "s3" })).toThrow(
      /S3_ENDPOINT.*S3_BUCKET.*S3_ACCESS_KEY_ID.*S3_SECRET_ACCESS_KEY/s,
    );
  });
});
