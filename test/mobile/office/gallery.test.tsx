import { readFileSync } from "node:fs";

import Slider from "@react-native-community/slider";
import { act, fireEventAsync, screen, within } from "@testing-library/react-native";
import { Image } from "expo-image";
import { Gallery } from "react-native-zoom-toolkit";

import { pressControl, renderApp, setUpAppTests } from "../../support/app";
import { openSearch } from "../../support/app/search";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";

const server = setUpAppTests();

async function openOffice(office) {
  await renderApp(server, {
    signedInAs: await createDentist(server),
    route: `/offices/${office.id}`,
  });
  await screen.findByRole("button", { name: /^Photo 1 of/ });
}

/** Opens the full-screen view on the first photo of an office whose second item is a video. */
async function openViewer() {
  const { office, owner } = await createPublishedOffice(server);
  const file = readFileSync("dev/server/seed/media/tour.mp4");
  const { body: video } = await owner.upload(`/offices/${office.id}/media`, file, "tour.mp4");
  const [coverId, ...otherIds] = office.media.map((media) => media.id);
  await owner.put(`/offices/${office.id}/media/order`, {
    mediaIds: [coverId, video.id, ...otherIds],
  });
  await openOffice(office);
  await pressControl("Photo 1 of 4");
  return video;
}

function listGalleryImageUrls() {
  const images = within(screen.getByLabelText("Photos and videos")).UNSAFE_getAllByType(Image);
  return images.map((image) => image.props.source.uri);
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

it("counts a tap that immediately follows one on Next", async () => {
  await openViewer();
  const event = { nativeEvent: { pageX: 300, pageY: 700 } };
  await fireEventAsync.press(screen.getByRole("button", { name: "Next" }), event);

  await fireEventAsync.press(screen.getByRole("button", { name: "Close" }), event);

  expect(screen.queryByRole("button", { name: "Next" })).toBeNull();
});

it("pauses a video with its button", async () => {
  await openViewer();
  await swipeToPage(1);

  await pressControl("Pause video");

  expect(findPlayer().playing).toBe(false);
});

it("seeks to the scrubber's value", async () => {
  await openViewer();
  await swipeToPage(1);

  await fireEventAsync(screen.UNSAFE_getByType(Slider), "valueChange", 3);

  expect(findPlayer().currentTime).toBe(3);
});

it("reloads a video that failed to load when Retry is pressed", async () => {
  await openViewer();
  await swipeToPage(1);
  await act(async () => findPlayer().emit("statusChange", { status: "error" }));
  await screen.findByText("The video did not load");

  await pressControl("Retry");

  expect(screen.queryByText("The video did not load")).toBeNull();
});

it("loads only the cover's thumbnail before a swipe", async () => {
  const { office } = await createPublishedOffice(server);

  await openOffice(office);

  expect(listGalleryImageUrls()).toEqual([office.media[0].thumbnailUrl]);
});

it("shows the card's title and cover before the office has loaded", async () => {
  const { office } = await createPublishedOffice(server);
  const { device } = await openSearch(server);
  device.network.pauseRequests(`GET /offices/${office.id}`);

  await fireEventAsync.press(screen.getByText(office.title));

  expect(await screen.findByRole("heading", { name: office.title })).toBeOnTheScreen();
  expect(listGalleryImageUrls()).toEqual([office.media[0].thumbnailUrl]);
});
