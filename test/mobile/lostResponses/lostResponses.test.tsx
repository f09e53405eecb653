import { endpoints, type Endpoints } from "@meumocho/contracts";
import { screen } from "@testing-library/react-native";

import { setUpAppTests, waitUntilIdle } from "../../support/app";
import { accountChangeCases } from "./cases/accountChanges";
import { bookingCases } from "./cases/bookings";
import { checkoutCases } from "./cases/checkout";
import { clinicCases } from "./cases/clinic";
import { credentialCases } from "./cases/credentials";
import { favouriteCases } from "./cases/favourites";
import { mediaCases } from "./cases/media";
import { moderationCases } from "./cases/moderation";
import { notificationCases } from "./cases/notifications";
import { officeCases } from "./cases/offices";
import { payoutCases } from "./cases/payout";
import { rescheduleCases } from "./cases/reschedules";
import { remedyCases } from "./cases/remedies";
import { sessionCases } from "./cases/sessions";
import { slotAlertCases } from "./cases/slotAlerts";
import type { LostResponseCases } from "./lostResponseCase";

const CASES: LostResponseCases = {
  ...accountChangeCases,
  ...bookingCases,
  ...checkoutCases,
  ...clinicCases,
  ...credentialCases,
  ...favouriteCases,
  ...mediaCases,
  ...moderationCases,
  ...notificationCases,
  ...officeCases,
  ...payoutCases,
  ...rescheduleCases,
  ...remedyCases,
  ...sessionCases,
  ...slotAlertCases,
};

const EXEMPT_ENDPOINTS: (keyof Endpoints)[] = [
  // The app does not call these.
  "receivePaymentWebhook",
  "replaceBlocks",
  "replaceOpenings",
  "replaceSchedule",
  "submitAccountDeletionCode",
  "submitAccountDeletionEmail",
  // These change nothing that a screen shows.
  "createPasskeyLoginOptions",
  "createPasskeyReauthenticationOptions",
  "createPasskeyRegistrationOptions",
  "createPasskeySignUpOptions",
  "quoteCheckout",
  "reportCrash",
  // Sent in the background, with no failure state.
  "uploadVideoThumbnail",
];

const server = setUpAppTests();

it("has a case for every endpoint whose method is not GET", () => {
  const coveredNames: string[] = [...Object.keys(CASES), ...EXEMPT_ENDPOINTS];

  const missingNames = Object.keys(endpoints).filter(
    (name) => endpoints[name].method !== "get" && !coveredNames.includes(name),
  );

  expect(missingNames).toEqual([]);
});

it.each(Object.entries(CASES))(
  "shows the server's state after a lost response to %s and a retry",
  async (endpointName, setUpCase) => {
    const { method, path } = endpoints[endpointName];
    const pattern = new RegExp(`^${method.toUpperCase()} ${path.replace(/:\w+/g, "[^/]+")}$`);
    const {
      device,
      submit,
      retry = submit,
      blockedMutationCount,
      verify,
    } = await setUpCase(server);
    await waitUntilIdle({ blockedMutationCount });

    const outage = device.network.startOutageAfter(pattern);
    await submit();
    await waitUntilIdle({ blockedMutationCount });
    expect(outage.getLostStatus()).toBeLessThan(300);
    outage.end();
    await retry();
    await waitUntilIdle();

    await verify();
    expect(screen.queryAllByRole("alert").map((alert) => alert.props.children)).toEqual([]);
  },
);
