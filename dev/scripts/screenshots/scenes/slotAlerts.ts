import { addDays, endpoints } from "@meumocho/contracts";

import { callEndpoint, sendRequest } from "../../../server/seed/seedClient";
import type { Scene } from "../scene";
import { createParties, openBookingsTab, openItem, pauseOffice } from "./bookingsFixture";

export const slotAlertScenes: Scene[] = [
  {
    name: "slot-alerts",
    async run(context) {
      const { apiUrl, page, t, pressControl, saveScreenshot } = context;
      const parties = await createParties(apiUrl);
      const { logins, owner, office, firstDate } = parties;
      const date = addDays(firstDate, 3);
      await callEndpoint(owner, endpoints.replaceBlocks, {
        params: office,
        body: { days: [{ date, periods: ["full_day"] }] },
      });
      await openBookingsTab(context, logins.dentist);
      await page.goto("/slot-alerts");
      await page.getByText(t("slotAlerts:empty.title")).waitFor();
      await saveScreenshot("empty");

      await page.goto(`/offices/${office.id}?date=${date}`);
      await saveScreenshot("row", page.getByText(t("slotAlerts:action")));
      await pressControl(t("slotAlerts:action"));
      await pressControl(t("periods.afternoon"), "switch");
      await saveScreenshot("periods");
      await pressControl(t("slotAlerts:date"));
      await saveScreenshot("calendar");
      await page.goto("/slot-alerts");
      await page.getByText("microscópio").waitFor();
      await saveScreenshot("list");

      await callEndpoint(owner, endpoints.replaceBlocks, {
        params: office,
        body: { days: [{ date, periods: [] }] },
      });
      await sendRequest(owner, "post", "/dev/clock", { advanceMinutes: 0 });
      await page.goto("/dentist/notifications");
      await openItem(context, "microscópio");
      await saveScreenshot("opened");
      await pauseOffice(parties);
    },
  },
];
