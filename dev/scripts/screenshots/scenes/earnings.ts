import { endpoints } from "@meumocho/contracts";

import { callEndpoint, sendRequest } from "../../../server/seed/seedClient";
import { TEST_LOGINS } from "../../../server/testLogins";
import type { Scene } from "../scene";

export const earningsScenes: Scene[] = [
  {
    name: "earnings",
    login: "owner",
    async run({ page, t, pressControl, saveScreenshot }) {
      await pressControl(t("tabs.bookings"), "tab");
      await pressControl(t("earnings:title"));
      await saveScreenshot("month");
      await saveScreenshot(
        "rows",
        page.getByText(t("earnings:rows.bookingDate", { date: "" })).first(),
      );
    },
  },
  {
    name: "payout",
    login: "owner",
    async run({ apiUrl, page, t, pressControl, saveScreenshot }) {
      const client = { serverUrl: apiUrl };
      const { user } = await callEndpoint(client, endpoints.logIn, { body: TEST_LOGINS.owner });
      const accountPath = `/dev/payout-accounts/${user.payoutAccountId}`;

      await sendRequest(client, "post", `${accountPath}/restrict`);
      try {
        await page.reload();
        await page.getByText(t("editor:notices.hidden")).waitFor();
        await saveScreenshot("hidden-offices");
        await pressControl(t("editor:notices.openPayout"));
        await page.getByText(t("payout:statuses.restricted.title")).waitFor();
        await saveScreenshot("restricted");
      } finally {
        await sendRequest(client, "post", `${accountPath}/verify`);
      }
      await pressControl(t("payout:refreshStatus"));
      await saveScreenshot("verified");
    },
  },
];
