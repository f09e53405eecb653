import { endpoints } from "@meumocho/contracts";

import { callEndpoint, type SeedClient } from "../../../server/seed/seedClient";
import { TEST_LOGINS } from "../../../server/testLogins";
import type { Scene } from "../scene";

const AVENIDA_PAULISTA = { latitude: -23.5614, longitude: -46.6559 };

async function logIn(serverUrl: string, login: keyof typeof TEST_LOGINS): Promise<SeedClient> {
  const body = TEST_LOGINS[login];
  const { accessToken } = await callEndpoint({ serverUrl }, endpoints.logIn, { body });
  return { serverUrl, accessToken };
}

export const searchScenes: Scene[] = [
  {
    name: "search-filters",
    login: "dentist",
    async run({ page, t, fillField, pressControl, saveScreenshot }) {
      await saveScreenshot("list");
      await pressControl(t("search:bar.label"));
      await fillField(t("search:filters.location"), "sao p");
      await page.getByRole("button", { name: "São Paulo - SP", exact: true }).waitFor();
      await saveScreenshot("cities");
      await pressControl("São Paulo - SP");
      await pressControl(t("search:filters.dates"));
      await pressControl(t("actions.nextMonth"));
      await pressControl(/ 15\b.* \d{4}$/);
      await pressControl(/ 19\b.* \d{4}$/);
      await saveScreenshot("dates");
      await pressControl(t("common:actions.done"));
      await pressControl(t("periods.afternoon"), "radio");
      await saveScreenshot("sheet");
      await pressControl(t("search:filters.apply"));
      await saveScreenshot("results");
      await page.context().setOffline(true);
      await saveScreenshot("offline");
      await page.context().setOffline(false);
      await pressControl(t("search:bar.label"));
      await fillField(t("search:filters.location"), "Borá");
      await pressControl(t("search:filters.apply"));
      await saveScreenshot("empty");
    },
  },
  {
    name: "search-sort",
    login: "dentist",
    async run({ page, t, fillField, pressControl, saveScreenshot }) {
      await pressControl(t("search:bar.label"));
      await fillField(t("search:filters.location"), "Vila Mariana");
      await page
        .getByRole("button", { name: "Vila Mariana, São Paulo - SP", exact: true })
        .waitFor();
      await saveScreenshot("neighbourhoods");
      await pressControl(t("search:filters.apply"));
      await saveScreenshot("unknown-city");
      await pressControl("Vila Mariana, São Paulo - SP");
      await pressControl(t("search:bar.label"));
      await pressControl(t("search:filters.clearLocation"));
      await pressControl(/R\$\s?200$/, "radio");
      await saveScreenshot("recent");
      await pressControl(t("search:filters.apply"));
      await pressControl(t("search:sort.current", { option: t("search:sort.options.rating") }));
      await saveScreenshot("options");
      await pressControl(t("search:sort.options.price"), "radio");
      await saveScreenshot("by-price");
    },
  },
  {
    name: "search-map",
    login: "dentist",
    async run({ page, t, pressControl, saveScreenshot }) {
      await page.context().grantPermissions(["geolocation"]);
      await page.context().setGeolocation(AVENIDA_PAULISTA);
      await pressControl(t("search:nearMe.label"), "checkbox");
      await saveScreenshot("near-me");
      await pressControl(t("search:map.show"));
      await page
        .getByRole("button", { name: /, (from|a partir de) R\$/ })
        .first()
        .click();
      await saveScreenshot("selected");
      await pressControl(t("search:nearMe.label"), "checkbox");
      await page
        .getByRole("button", { name: /^\d+ (offices|consultórios)/ })
        .first()
        .click();
      await page.mouse.move(20, 300);
      await page.mouse.down();
      await page.mouse.move(20, 250, { steps: 5 });
      await page.mouse.up();
      await saveScreenshot("cluster");
    },
  },
  {
    name: "search-favourites",
    login: "dentist",
    async run({ apiUrl, t, pressControl, saveScreenshot }) {
      const owner = await logIn(apiUrl, "owner");
      const { items } = await callEndpoint(owner, endpoints.listOwnOffices, {});
      const params = { id: String(items.find((office) => office.isBookable)?.id) };
      await callEndpoint(await logIn(apiUrl, "dentist"), endpoints.addFavourite, { params });
      await callEndpoint(owner, endpoints.updateOffice, { params, body: { status: "paused" } });
      await pressControl(t("search:favourites.title"));
      await saveScreenshot("paused");
      await callEndpoint(owner, endpoints.updateOffice, { params, body: { status: "published" } });
    },
  },
  {
    name: "search-equipment",
    login: "dentist",
    async run({ page, t, pressControl, saveScreenshot }) {
      await pressControl(t("search:bar.label"));
      await pressControl(t("equipment.curing_light"), "checkbox");
      await pressControl(t("equipment.operating_microscope"), "checkbox");
      await saveScreenshot("sheet", page.getByText(t("search:filters.equipment"), { exact: true }));
      await pressControl(t("search:filters.apply"));
      await saveScreenshot("results");
      // A favourite can lack a searched item.
      await pressControl(t("search:favourites.title"));
      await pressControl(/^Sala cirúrgica/);
      await saveScreenshot("office", page.getByText(t("office:searchedEquipment.present")));
    },
  },
  {
    name: "search-location-failure",
    login: "dentist",
    async run({ page, t, pressControl, saveScreenshot }) {
      await page.context().grantPermissions(["geolocation"]);
      // Null emulates an unavailable position.
      await page.context().setGeolocation(null);
      await pressControl(t("search:nearMe.label"), "checkbox");
      await saveScreenshot("dialog", page.getByText(t("search:nearMe.failedTitle")));
    },
  },
  {
    name: "search-failures",
    login: "dentist",
    async run({ page, t, pressControl, saveScreenshot }) {
      await page.context().grantPermissions([]);
      await pressControl(t("search:nearMe.label"), "checkbox");
      await saveScreenshot("location-denied");
      await pressControl(t("common:actions.notNow"));
      await page.route("**/favourites/*", (route) => route.abort());
      await page.getByRole("checkbox", { name: "Consultório completo com vista" }).click();
      await saveScreenshot("favourite", page.getByText(t("search:favourites.saveFailed")));
    },
  },
];
