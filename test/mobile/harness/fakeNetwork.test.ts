import { once } from "node:events";
import type { Server } from "node:http";
import type { AddressInfo } from "node:net";

import express from "express";

import { createFakeDevice } from "../../support/app/fakes/createFakeDevice";

let listener: Server;
let url: string;
const handleDownload = jest.fn((_request, response) => response.send("a;b"));

beforeAll(async () => {
  listener = express().get("/file", handleDownload).listen(0, "127.0.0.1");
  await once(listener, "listening");
  url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}/file`;
});
afterAll(() => once(listener.close(), "close"));

function setUpDevice() {
  const device = createFakeDevice(url, {});
  const request = { url, headers: {}, fileName: "statement.csv", mimeType: "text/csv" };
  return { ...device, shareStatement: () => device.services.shareRemoteFile(request) };
}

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
