import { endpoints, type Endpoints } from "@meumocho/contracts";

import { CASE_GROUPS } from "./caseGroups";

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

it("has a case for every endpoint whose method is not GET", () => {
  const coveredNames: string[] = [
    ...Object.values(CASE_GROUPS).flatMap(Object.keys),
    ...EXEMPT_ENDPOINTS,
  ];

  const missingNames = Object.keys(endpoints).filter(
    (name) => endpoints[name].method !== "get" && !coveredNames.includes(name),
  );

  expect(missingNames).toEqual([]);
});
