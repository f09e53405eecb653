import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

import express from "express";
import multer from "multer";

import { createFakeDevice } from "../../support/app/fakes/createFakeDevice";

let listener: Server;
let url: string;
const handleDownload = jest.fn((_request, response) => response.send("a;b"));

beforeAll(async () => {
  listener = express()
    .get("/file", handleDownload)
    .post("/file", multer().single("file"), (request, response) => {
      response.status(201).send(request.file?.buffer.toString());
    })
    .listen(0, "127.0.0.1");
  await once(listener, "listening");
  url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}/file`;
});
afterAll(() => once(listener.close(), "close"));

function setUpDevice() {
  const device = createFakeDevice(url, {});
  const request = { url, headers: {}, fileName: "statement.csv", mimeType: "text/csv" };
  return { ...device, shareStatement: () => device.services.shareRemoteFile(request) };
}

it("uploads picked content as the multipart field `file`", async () => {
  const { services, queuePickedMedia } = setUpDevice();
  queuePickedMedia([{ content: Buffer.from("photo bytes") }]);
  const result = await services.mediaPicker.pickFromLibrary(1);
  const fileUri = result.status === "picked" ? result.items[0]!.uri : "";

  const response = await services.uploadFile({ url, headers: {}, fileUri, mimeType: "image/jpeg" });

  expect(response).toEqual({ status: 201, body: "photo bytes" });
});

it("records the content of a shared file", async () => {
  const { shareStatement, sharedFiles } = setUpDevice();

  await shareStatement();

  expect(sharedFiles[0]?.content.toString()).toBe("a;b");
});

it("answers 503 until the failure is removed", async () => {
  const { shareStatement, network } = setUpDevice();

  const removeFailure = network.failRequests("GET /file", 503);
  const failedResponse = await shareStatement();
  removeFailure();
  const retriedResponse = await shareStatement();

  expect([failedResponse.status, retriedResponse.status]).toEqual([503, 200]);
});

it.each([
  ["network", "ERR_NETWORK", 0],
  ["timeout", "ETIMEDOUT", 0],
  ["lost_response", "ETIMEDOUT", 1],
] as const)(
  "rejects failure %s with %s after %i server calls",
  async (failure, code, callCount) => {
    const { shareStatement, network } = setUpDevice();

    network.failRequests(/file/, failure);

    await expect(shareStatement()).rejects.toMatchObject({ code });
    expect(handleDownload).toHaveBeenCalledTimes(callCount);
  },
);

it("keeps a paused request pending until it is resumed", async () => {
  const { shareStatement, network } = setUpDevice();
  const resumeRequests = network.pauseRequests("GET /file");
  const pausedResponse = shareStatement();
  await setUpDevice().shareStatement();
  expect(network.getPendingCount()).toBe(1);

  resumeRequests();

  expect((await pausedResponse).status).toBe(200);
});
