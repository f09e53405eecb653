import { waitFor } from "@testing-library/react-native";

import { renderApp, setUpAppTests } from "../../support/app";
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
