import { endpoints, type Booking, type Page } from "@meumocho/contracts";

import { callEndpoint, sendRequest } from "../../../server/seed/seedClient";
import { TEST_LOGINS } from "../../../server/testLogins";
import type { Scene } from "../scene";

export const clinicScenes: Scene[] = [
  {
    name: "clinic-dentists",
    login: "owner",
    async run({ apiUrl, page, t, pressControl, saveScreenshot }) {
      const client = { serverUrl: apiUrl };
      const { accessToken } = await callEndpoint(client, endpoints.logIn, {
        body: TEST_LOGINS.owner,
      });
      const { items } = (await sendRequest(
        { ...client, accessToken },
        "get",
        "/bookings?role=advertiser&segment=confirmed",
      )) as Page<Booking>;

      await pressControl(t("tabs.bookings"), "tab");
      await saveScreenshot("request");
      await page.goto(new URL(`/bookings/${items[0]?.id}`, page.url()).href);
      await page.getByRole("switch", { name: t("clinic:trust.label") }).click();
      await saveScreenshot("booking");
      await pressControl(t("clinic:block.action"));
      await saveScreenshot("block");
      await page.goto(new URL("/account/dentists", page.url()).href);
      await page.getByText(t("clinic:trust.rules")).waitFor();
      await saveScreenshot("list");
    },
  },
  {
    name: "clinic-reviews",
    login: "owner",
    async run({ page, t, pressControl, saveScreenshot }) {
      const rating = page.getByText(/^\d[.,]\d · /).first();
      await rating.scrollIntoViewIfNeeded();
      await saveScreenshot("offices");
      await rating.click();
      await page.getByText(t("clinic:reviews.open")).scrollIntoViewIfNeeded();
      await saveScreenshot("overview");
      await pressControl(t("clinic:reviews.open"));
      await page.getByText(t("clinic:reply.action.create"), { exact: true }).first().click();
      await page.getByLabel(t("clinic:reply.label")).fill("Obrigado pela visita. Volte sempre!");
      await saveScreenshot("form");
      await pressControl(t("clinic:reply.submit"));
      await saveScreenshot("replied");
    },
  },
  {
    name: "clinic-earnings",
    login: "owner",
    async run({ page, t, saveScreenshot }) {
      await page.goto(new URL("/earnings", page.url()).href);
      await page.getByText(t("earnings:rows.title")).scrollIntoViewIfNeeded();
      await saveScreenshot("offices");
    },
  },
  {
    name: "clinic-feed",
    login: "owner",
    async run({ t, pressControl, saveScreenshot }) {
      await pressControl(t("tabs.profile"), "tab");
      await pressControl(t("clinic:feed.title"));
      await saveScreenshot("empty");
      await pressControl(t("clinic:feed.create"));
      await saveScreenshot("link");
      await pressControl(t("clinic:feed.revoke.action"));
      await pressControl(t("clinic:feed.revoke.confirm"));
      await saveScreenshot("revoked");
    },
  },
];
