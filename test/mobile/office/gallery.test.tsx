import { readFileSync } from "node:fs";

import { fireEventAsync, screen } from "@testing-library/react-native";
import { Gallery } from "react-native-zoom-toolkit";

import { pressControl, renderApp, setUpAppTests } from "../../support/app";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();

/** Opens the full-screen view on the first photo of an office whose second item is a video. */
async function openViewer() {
  const { office, owner } = await createPublishedOffice(server);
  const file = readFileSync("dev/server/seed/media/tour.mp4");
  const { body: video } = await owner.upload(`/offices/${office.id}/media`, file, "tour.mp4");
  const [coverId, ...otherIds] = office.media.map((media) => media.id);
  await owner.put(`/offices/${office.id}/media/order`, {
    mediaIds: [coverId, video.id, ...otherIds],
  });
  await renderApp(server, {
    signedInAs: await createDentist(server),
    route: `/offices/${office.id}`,
  });
  await pressControl("Photo 1 of 4");
  return video;
}

/** Reanimated's mock runs no reaction, so a swipe would not report its index. */
function swipeToPage(index: number) {
  return fireEventAsync(screen.UNSAFE_getByType(Gallery), "indexChange", index);
}

function findPlayer() {
  return screen.getAllByLabelText("Video 2 of 4").find((view) => view.props.player)?.props.player;
}

it("plays a video only once the full-screen view is swiped to it", async () => {
  const video = await openViewer();
  expect(findPlayer()).toBeUndefined();

  await swipeToPage(1);

  expect(findPlayer()).toMatchObject({ source: video.url, playing: true });
});

it("pauses a video with its button", async () => {
  await openViewer();
  await swipeToPage(1);

  await pressControl("Pause video");

  expect(findPlayer().playing).toBe(false);
});
