import { endpoints, type Booking, type OwnOffice, type Page } from "@meumocho/contracts";

import { callEndpoint, sendRequest } from "../../../server/seed/seedClient";
import { TEST_LOGINS } from "../../../server/testLogins";
import type { Scene } from "../scene";
import { createParties, pauseOffice } from "./bookingsFixture";

async function listOwnerItems<Item>(serverUrl: string, path: string): Promise<Item[]> {
  const { accessToken } = await callEndpoint({ serverUrl }, endpoints.logIn, {
    body: TEST_LOGINS.owner,
  });
  const page = (await sendRequest({ serverUrl, accessToken }, "get", path)) as Page<Item>;
  return page.items;
}

export const clinicScenes: Scene[] = [
  {
    name: "clinic-dentists",
    login: "owner",
    async run({ apiUrl, page, t, pressControl, saveScreenshot }) {
      const items = await listOwnerItems<Booking>(
        apiUrl,
        "/bookings?role=advertiser&segment=confirmed",
      );

      await pressControl(t("tabs.bookings"), "tab");
      await saveScreenshot("request");
      await page.goto(`/bookings/${items[0]?.id}`);
      await page.getByRole("switch", { name: t("dentists:trust.label") }).click();
      await saveScreenshot("booking");
      await pressControl(t("dentists:block.action"));
      await saveScreenshot("block");
      await page.goto("/account/dentists");
      await page.getByText(t("dentists:trust.rules")).waitFor();
      await saveScreenshot("list");
    },
  },
  {
    name: "clinic-reviews",
    login: "owner",
    async run({ apiUrl, page, t, pressControl, saveScreenshot }) {
      const offices = await listOwnerItems<OwnOffice>(apiUrl, endpoints.listOwnOffices.path);
      const officeId = offices.find(({ ratingCount }) => ratingCount > 0)?.id;

      await saveScreenshot("offices", page.getByText(t("statistics:occupancy.past")).first());
      await page.goto(`/editor/${officeId}`);
      await saveScreenshot("overview", page.getByText(t("reviews:open")));
      await pressControl(t("reviews:open"));
      await page.getByText(t("reviews:reply.action.create"), { exact: true }).first().click();
      await saveScreenshot("form");
      await page.getByLabel(t("reviews:reply.label")).fill("Obrigado pela visita. Volte sempre!");
      await pressControl(t("reviews:reply.submit"));
      await saveScreenshot("replied");
    },
  },
  {
    name: "clinic-earnings",
    login: "owner",
    async run({ page, t, saveScreenshot }) {
      await page.goto("/earnings");
      await saveScreenshot("offices", page.getByText(t("earnings:rows.title")));
    },
  },
  {
    name: "clinic-feed",
    login: "owner",
    async run({ t, pressControl, saveScreenshot }) {
      await pressControl(t("tabs.profile"), "tab");
      await pressControl(t("calendarFeed:title"));
      await saveScreenshot("empty");
      await pressControl(t("calendarFeed:create"));
      await saveScreenshot("link");
      await pressControl(t("calendarFeed:replace.action"));
      await saveScreenshot("replace");
      await pressControl(t("calendarFeed:replace.confirm"));
      await pressControl(t("calendarFeed:revoke.action"));
      await saveScreenshot("revoke");
      await pressControl(t("calendarFeed:revoke.confirm"));
      await saveScreenshot("revoked");
    },
  },
  {
    name: "clinic-median",
    login: "owner",
    async run({ apiUrl, page, t, pressControl, saveScreenshot }) {
      // A median needs five other owners in the city.
      const otherParties = await Promise.all(
        Array.from({ length: 5 }, () => createParties(apiUrl)),
      );
      await pressControl(/^Paulista/);
      await pressControl(t("editor:steps.prices.name"));
      await page
        .getByText(t("statistics:medianPrice", { price: "" }))
        .first()
        .waitFor();
      await saveScreenshot("prices");
      await Promise.all(otherParties.map(pauseOffice));
    },
  },
];
