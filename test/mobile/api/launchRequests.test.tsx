import { waitFor } from "@testing-library/react-native";

import {
  renderApp,
  renderIdleApp,
  restartApp,
  setUpAppTests,
  waitUntilIdle,
} from "../../support/app";
import { createFakeNetwork } from "../../support/app/fakes/createFakeNetwork";
import { createConfirmedBooking } from "../../support/factories/bookings";

const server = setUpAppTests();

it.each([
  { party: "dentist", route: "/dentist/search", paths: ["/offices"] },
  { party: "dentist", route: "/dentist/notifications", paths: ["/notifications", "/me/badges"] },
  { party: "dentist", route: "/bookings/:bookingId", paths: ["/bookings/:bookingId"] },
  {
    party: "dentist",
    route: "/offices/:officeId",
    paths: ["/offices/:officeId", "/offices/:officeId/availability", "/offices/:officeId/reviews"],
  },
  { party: "owner", route: "/advertiser/offices", paths: ["/me/offices", "/bookings"] },
])("requests all that $route shows before any read returns", async ({ party, route, paths }) => {
  const fixture = await createConfirmedBooking(server);
  const insertIds = (path: string) =>
    path.replace(":bookingId", fixture.booking.id).replace(":officeId", fixture.office.id);
  const { httpAdapter, pauseRequests, requests } = createFakeNetwork();
  pauseRequests(/^GET /);

  await renderApp(server, {
    signedInAs: fixture[party],
    route: insertIds(route),
    services: { httpAdapter },
  });

  const expectedRequests = paths.map((path) => `GET ${insertIds(path)}`);
  await waitFor(() => expect(requests).toEqual(expect.arrayContaining(expectedRequests)));
});

it("downloads only the session and the badges at an owner's cold start without changes", async () => {
  const { owner } = await createConfirmedBooking(server);
  const device = await renderIdleApp(server, { signedInAs: owner });
  const httpAdapter = jest.spyOn(device.services, "httpAdapter");

  await restartApp(device);
  await waitUntilIdle();

  const responses = await Promise.all(httpAdapter.mock.results.map(({ value }) => value));
  expect(
    responses.map(({ status, config }) => `${status} ${new URL(config.url).pathname}`).sort(),
  ).toEqual([
    "200 /auth/refresh",
    "200 /me/badges",
    "304 /bookings",
    "304 /bookings",
    "304 /me/agenda",
    "304 /me/offices",
    "304 /me/statistics",
  ]);
});

it("reads the agenda once at a launch that finds a new notification", async () => {
  const { owner } = await createConfirmedBooking(server);
  const device = await renderApp(server, { signedInAs: owner });
  await waitUntilIdle();
  await createConfirmedBooking(server, { owner });
  const { requests, pauseRequests, getPendingCount } = device.network;
  const resumeBadges = pauseRequests("GET /me/badges");
  requests.length = 0;
  await restartApp(device);
  await waitFor(() => expect(requests).toContain("GET /me/agenda"));
  await waitFor(() => expect(getPendingCount()).toBe(1));

  resumeBadges();
  await waitUntilIdle();

  expect(requests.filter((request) => request === "GET /me/agenda")).toHaveLength(1);
});
