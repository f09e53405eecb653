import { endpoints, type Booking, type OwnOffice, type Page } from "@meumocho/contracts";

import { callEndpoint, sendRequest } from "../../../server/seed/seedClient";
import { TEST_LOGINS } from "../../../server/testLogins";
import type { Scene } from "../scene";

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
    async run({ apiUrl, page, t, pressControl, saveScreenshot }) {
      const offices = await listOwnerItems<OwnOffice>(apiUrl, endpoints.listOwnOffices.path);
      const officeId = offices.find(({ ratingCount }) => ratingCount > 0)?.id;

      await page.getByText(t("clinic:occupancy.past")).first().scrollIntoViewIfNeeded();
      await saveScreenshot("offices");
      await page.goto(new URL(`/editor/${officeId}/prices`, page.url()).href);
      await page.getByRole("textbox").first().waitFor();
      await saveScreenshot("prices");
      await page.goto(new URL(`/editor/${officeId}`, page.url()).href);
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
