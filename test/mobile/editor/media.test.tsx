import { MEGABYTE } from "@meumocho/contracts";
import { fireEventAsync, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";

import { pressControl, restartApp, setUpAppTests, waitUntilIdle } from "../../support/app";
import {
  createDraftOffice,
  createPublishedOffice,
  uploadPhotos,
} from "../../support/factories/offices";
import { openEditor } from "./openEditor";

const server = setUpAppTests();

const UPLOAD_REQUEST = /^POST .*\/media$/;

async function openMediaStep(photoCount = 0) {
  const draft = await createDraftOffice(server);
  const photos = await uploadPhotos(draft.owner, draft.office.id, photoCount);
  const { device, office, fetchOffice } = await openEditor(server, draft, "media");

  /** The server's media, each as its index in `photos`. */
  async function fetchPhotoIndexes() {
    await waitUntilIdle();
    const { media } = await fetchOffice();
    return media.map((item: { id: string }) => photos.findIndex(({ id }) => id === item.id));
  }
  return { device, office, fetchOffice, fetchPhotoIndexes };
}

describe("uploads", () => {
  it("shows each item's progress, and finishes after the step is closed", async () => {
    const { device } = await openMediaStep();
    const resumeUploads = device.network.pauseRequests(UPLOAD_REQUEST);
    device.queuePickedMedia([{}, {}]);

    await pressControl("Library");
    expect(await screen.findByRole("progressbar", { name: "Uploading: 50%" })).toBeOnTheScreen();
    expect(screen.getByRole("progressbar", { name: "Waiting" })).toBeOnTheScreen();
    await pressControl("Done");
    await screen.findByText("No photos · uploading 2");
    resumeUploads();

    expect(await screen.findByText("2 photos")).toBeOnTheScreen();
  });

  it("stores one photo when Retry follows a lost response", async () => {
    const { device, fetchOffice } = await openMediaStep();
    const restoreUploads = device.network.failRequests(UPLOAD_REQUEST, "lost_response");
    device.queuePickedMedia([{}]);
    await pressControl("Take photo");
    await screen.findByText("Upload failed");

    restoreUploads();
    await pressControl("Retry");

    await screen.findByRole("button", { name: "Photo 1 of 1 · Cover" });
    expect((await fetchOffice()).media).toHaveLength(1);
  });

  it("retries a failed upload after a restart", async () => {
    const { device, office } = await openMediaStep();
    const restoreUploads = device.network.failRequests(UPLOAD_REQUEST, "network");
    device.queuePickedMedia([{}]);
    await pressControl("Library");
    await screen.findByText("Upload failed");
    restoreUploads();

    await restartApp(device, { route: `/editor/${office.id}/media` });
    await pressControl("Retry");

    expect(await screen.findByRole("button", { name: "Photo 1 of 1 · Cover" })).toBeOnTheScreen();
  });

  it("does not send a queued upload that was cancelled", async () => {
    const { device, fetchOffice } = await openMediaStep();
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
    const { device } = await openMediaStep();
    device.queuePickedMedia([{ kind: "video", durationSec: 10, ...video }]);

    await pressControl("Library");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(device.network.requests).not.toContainEqual(expect.stringMatching(UPLOAD_REQUEST));
  });

  it("uploads the 20th item and refuses the 21st", async () => {
    const { device } = await openMediaStep(19);
    device.queuePickedMedia([{}, {}]);

    await pressControl("Library");

    expect(await screen.findByRole("button", { name: "Photo 20 of 20" })).toBeOnTheScreen();
    expect(screen.getByRole("alert")).toHaveTextContent(
      "1 file was not added: the limit is 20 photos and videos.",
    );
  });

  it("leads to Settings after the camera permission is denied", async () => {
    const { device } = await openMediaStep();
    device.queuePickerDenial();

    await pressControl("Take photo");
    await pressControl("Open Settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe("editing", () => {
  it.each([
    ["Make cover", [2, 0, 1, 3]],
    ["Move earlier", [0, 2, 1, 3]],
    ["Move later", [0, 1, 3, 2]],
  ])("%s on the third of 4 photos gives the order %j", async (action, expectedIndexes) => {
    const { fetchPhotoIndexes } = await openMediaStep(4);

    await pressControl("Photo 3 of 4");
    await pressControl(action);

    expect(await fetchPhotoIndexes()).toEqual(expectedIndexes);
  });

  it("deletes a photo after a confirmation", async () => {
    const { fetchPhotoIndexes } = await openMediaStep(3);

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
