import { readFileSync } from "node:fs";

import { MEGABYTE } from "@meumocho/contracts";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";

import { pressControl, restartApp, setUpAppTests, waitUntilIdle } from "../../support/app";
import { launchApp, terminateApp } from "../../support/app/appProcess";
import { createPublishedOffice } from "../../support/factories/offices";
import { openEditor } from "./openEditor";
import { openMediaStep } from "./openMediaStep";

const server = setUpAppTests();

const UPLOAD_REQUEST = /^POST .*\/media$/;

describe("uploads", () => {
  it("shows the first item's progress while the second waits", async () => {
    const { device } = await openMediaStep(server);
    device.network.pauseRequests(UPLOAD_REQUEST);
    device.queuePickedMedia([{}, {}]);

    await pressControl("Library");

    expect(await screen.findByRole("progressbar", { name: "Uploading: 50%" })).toBeOnTheScreen();
    expect(screen.getByRole("progressbar", { name: "Waiting" })).toBeOnTheScreen();
  });

  it("finishes after the step is closed", async () => {
    const { device } = await openMediaStep(server);
    const resumeUploads = device.network.pauseRequests(UPLOAD_REQUEST);
    device.queuePickedMedia([{}, {}]);
    await pressControl("Library");
    await pressControl("Done");
    await screen.findByText("No photos · uploading 2");

    resumeUploads();

    expect(await screen.findByText("2 photos")).toBeOnTheScreen();
  });

  it("counts a photo once, with no failure, when only its response is lost", async () => {
    const { device } = await openMediaStep(server);
    device.network.failRequests(UPLOAD_REQUEST, "lost_response");
    device.queuePickedMedia([{}]);

    await pressControl("Take photo");

    await screen.findByRole("button", { name: "Photo 1 of 1 · Cover" });
    expect(screen.getByText("1 of 20")).toBeOnTheScreen();
    expect(screen.queryByText("Upload failed")).toBeNull();
  });

  it("names the limit of a video that the server finds too long", async () => {
    const { device } = await openMediaStep(server);
    const content = readFileSync("test/server/media/fixtures/h264-61s.mp4");
    device.queuePickedMedia([{ kind: "video", durationSec: 0, content }]);

    await pressControl("Library");

    expect(await screen.findByText("Videos can be up to 60 seconds long.")).toBeOnTheScreen();
  });

  it("does not send a queued upload that was cancelled", async () => {
    const { device, fetchOffice } = await openMediaStep(server);
    const resumeUploads = device.network.pauseRequests(UPLOAD_REQUEST);
    device.queuePickedMedia([{}, {}]);
    await pressControl("Library");

    const cancelButtons = await screen.findAllByRole("button", { name: "Cancel upload" });
    await fireEventAsync.press(cancelButtons[1]!);
    resumeUploads();
    await waitUntilIdle();

    expect((await fetchOffice()).media).toHaveLength(1);
  });

  it.each([
    [{ durationSec: 61 }, "1 video was not added: it is longer than 60 seconds."],
    [{ sizeBytes: 101 * MEGABYTE }, "1 video was not added: it is larger than 100 MB."],
  ])("refuses a video with %j without a request", async (video, expectedMessage) => {
    const { device } = await openMediaStep(server);
    device.queuePickedMedia([{ kind: "video", durationSec: 10, ...video }]);

    await pressControl("Library");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(device.network.requests).not.toContainEqual(expect.stringMatching(UPLOAD_REQUEST));
  });

  async function pickTwoItemsAfter19() {
    const { device } = await openMediaStep(server, 19);
    device.queuePickedMedia([{}, {}]);
    await pressControl("Library");
  }

  it("uploads the 20th item of a pick that exceeds the limit", async () => {
    await pickTwoItemsAfter19();

    expect(await screen.findByRole("button", { name: "Photo 20 of 20" })).toBeOnTheScreen();
  });

  it("refuses the 21st item", async () => {
    await pickTwoItemsAfter19();

    expect(await screen.findByRole("alert")).toHaveTextContent(
      "1 file was not added: the limit is 20 photos and videos.",
    );
  });

  it("leads to Settings after the camera permission is denied", async () => {
    const { device } = await openMediaStep(server);
    device.queuePickerDenial();

    await pressControl("Take photo");
    await pressControl("Open Settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe("after a restart", () => {
  async function createFailedUpload() {
    const { device, office } = await openMediaStep(server);
    const restoreUploads = device.network.failRequests(UPLOAD_REQUEST, "network");
    device.queuePickedMedia([{}]);
    await pressControl("Library");
    await screen.findByText("Upload failed");
    restoreUploads();
    return { device, route: `/editor/${office.id}/media` };
  }

  it("retries a failed upload", async () => {
    const { device, route } = await createFailedUpload();

    await restartApp(device, { route });
    await pressControl("Retry");

    expect(await screen.findByRole("button", { name: "Photo 1 of 1 · Cover" })).toBeOnTheScreen();
  });

  it("offers no Retry for a picked file that the system has purged", async () => {
    const { device, route } = await createFailedUpload();
    device.services.clearCachedFiles();

    await restartApp(device, { route });

    await screen.findByText("The phone deleted its copy of this file. Add it again.");
    expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
  });

  it("reopens the step and uploads a capture during which the app was killed", async () => {
    const { device } = await openMediaStep(server);
    device.queueInterruptedPick([{}]);
    await pressControl("Take photo");

    await terminateApp();
    await launchApp(device, "/");

    expect(await screen.findByRole("button", { name: "Photo 1 of 1 · Cover" })).toBeOnTheScreen();
  });

  it("does not reopen the step after a pick that was cancelled", async () => {
    const { device } = await openMediaStep(server);
    await pressControl("Take photo");

    await restartApp(device);
    await waitUntilIdle();

    expect(screen.queryByRole("button", { name: "Take photo" })).toBeNull();
  });
});

describe("an uploaded video", () => {
  async function uploadVideo() {
    const { device, fetchOffice } = await openMediaStep(server);
    const content = readFileSync("test/server/media/fixtures/h264-3s-gps.mp4");
    device.queuePickedMedia([{ kind: "video", durationSec: 3, content }]);
    await pressControl("Library");
    await screen.findByRole("button", { name: "Video 1 of 1" });
    await waitUntilIdle();
    return (await fetchOffice()).media[0];
  }

  it("gets a still image", async () => {
    const video = await uploadVideo();

    expect(video.thumbnailUrl).toMatch(/-thumbnail\.webp$/);
  });

  it("plays from its actions", async () => {
    await uploadVideo();

    await pressControl("Video 1 of 1");
    await pressControl("Play");

    expect(await screen.findByRole("button", { name: "Pause video" })).toBeOnTheScreen();
  });
});

describe("editing", () => {
  it.each([
    ["Make cover", [2, 0, 1, 3]],
    ["Move earlier", [0, 2, 1, 3]],
    ["Move later", [0, 1, 3, 2]],
  ])("%s on the third of 4 photos gives the order %j", async (action, expectedIndexes) => {
    const { fetchPhotoIndexes } = await openMediaStep(server, 4);

    await pressControl("Photo 3 of 4");
    await pressControl(action);

    expect(await fetchPhotoIndexes()).toEqual(expectedIndexes);
  });

  it("deletes a photo after a confirmation", async () => {
    const { fetchPhotoIndexes } = await openMediaStep(server, 3);

    await pressControl("Photo 2 of 3");
    await pressControl("Delete");
    await screen.findByText("Delete this photo?");
    await pressControl("Delete");

    expect(await fetchPhotoIndexes()).toEqual([0, 2]);
  });

  it("disables Delete for the last 3 photos of a published office", async () => {
    await openEditor(server, await createPublishedOffice(server), "media");

    await pressControl("Photo 2 of 3");

    expect(await screen.findByRole("button", { name: "Delete" })).toBeDisabled();
  });
});
