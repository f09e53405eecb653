import { endpoints } from "@meumocho/contracts";
import { screen } from "@testing-library/react-native";

import { setUpAppTests, waitUntilIdle } from "../../support/app";
import { accountChangeCases } from "./cases/accountChanges";
import { bookingCases } from "./cases/bookings";
import { credentialCases } from "./cases/credentials";
import { favouriteCases } from "./cases/favourites";
import { moderationCases } from "./cases/moderation";
import { notificationCases } from "./cases/notifications";
import { officeCases } from "./cases/offices";
import { payoutCases } from "./cases/payout";
import { sessionCases } from "./cases/sessions";
import type { LostResponseCases } from "./lostResponseCase";

const CASES: LostResponseCases = {
  ...accountChangeCases,
  ...bookingCases,
  ...credentialCases,
  ...favouriteCases,
  ...moderationCases,
  ...notificationCases,
  ...officeCases,
  ...payoutCases,
  ...sessionCases,
};

const server = setUpAppTests();

it.each(Object.entries(CASES))(
  "shows the server's state after a lost response to %s and a retry",
  async (endpointName, setUpCase) => {
    const { method, path } = endpoints[endpointName];
    const pattern = new RegExp(`^${method.toUpperCase()} ${path.replace(/:\w+/g, "[^/]+")}$`);
    const { device, submit, retry = submit, verify } = await setUpCase(server);
    await waitUntilIdle();

    const outage = device.network.startOutageAfter(pattern);
    await submit();
    await waitUntilIdle();
    expect(outage.getLostStatus()).toBeLessThan(300);
    outage.end();
    await retry();
    await waitUntilIdle();

    await verify();
    expect(screen.queryAllByRole("alert").map((alert) => alert.props.children)).toEqual([]);
  },
);
