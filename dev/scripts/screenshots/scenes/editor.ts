import type { Office } from "@meumocho/contracts";
import type { Page } from "playwright-core";

import { loadSeedData } from "../../../server/seed/data/loadSeedData";
import { readSeedPhoto, readSeedVideo } from "../../../server/seed/media/readSeedMedia";
import { TEST_LOGINS } from "../../../server/testLogins";
import { throttleUploads } from "../../chromium";
import { pickMediaFiles, signIn } from "../../previewDriver";
import type { Scene, SceneContext } from "../scene";

const UPLOAD_URL_PATTERN = "**/offices/*/media";
const UPLOAD_BYTES_PER_SECOND = 20_000;

async function signUpAsOwner({ t, fillField, pressControl }: SceneContext): Promise<void> {
  await pressControl(t("auth:signIn.signUp"));
  await fillField(t("auth:fields.fullName"), "Helena Prado");
  await fillField(t("auth:fields.email"), `helena.${Date.now()}@example.com`);
  await fillField(t("auth:fields.phone"), "(11) 98765-4321");
  await fillField(t("auth:fields.password"), "cadeira-verde-27");
  await pressControl(t("auth:signUp.submit"));
  await pressControl(t("roles.advertiser"));
}

async function fillAddressStep({
  t,
  fillField,
  pressControl,
  saveScreenshot,
}: SceneContext): Promise<void> {
  await pressControl(t("editor:address.city"));
  await fillField(t("editor:address.cityQuery"), "sao pa");
  await saveScreenshot("city");
  await pressControl("São Paulo - SP");
  await pressControl(t("editor:address.street"));
  await fillField(t("editor:address.streetQuery"), "Av. Paulista");
  await saveScreenshot("street");
  await pressControl("Avenida Paulista");
  await fillField(t("editor:address.number"), "1578");
  await saveScreenshot("address");
  await pressControl(t("editor:address.openMap"));
  await saveScreenshot("pin");
  await pressControl(t("editor:pin.confirm"));
}

async function fillMediaStep(context: SceneContext): Promise<void> {
  const { page, t, pressControl, saveScreenshot } = context;
  const rooms = ["treatment", "reception", "sterilisation"] as const;
  const photos = await Promise.all(rooms.map((room) => readSeedPhoto(room, 2)));

  await saveScreenshot("media-empty");
  await pickMediaFiles(context, "image/jpeg", photos.slice(0, 2));
  await pickMediaFiles(context, "video/mp4", [await readSeedVideo()]);
  await pressControl(t("editor:media.position.photo", { number: 2, total: 3 }));
  await saveScreenshot("media-actions");
  await pressControl(t("actions.close"));

  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort(), { times: 1 });
  await pickMediaFiles(context, "image/jpeg", photos.slice(2));
  await saveScreenshot("media-failed", page.getByRole("button", { name: t("actions.retry") }));

  await throttleUploads(page, UPLOAD_BYTES_PER_SECOND);
  await pressControl(t("actions.retry"));
  await saveScreenshot("media-uploading");
  await pressControl(t("actions.continue"));
}

/** Overrides `fields` in the office's response, for a state that is slow to set up. */
async function reloadWithOfficeFields(page: Page, fields: Partial<Office>): Promise<void> {
  await page.route("**/offices/*", async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
  await page.reload();
}

export const editorScenes: Scene[] = [
  {
    name: "editor-wizard",
    async run(context) {
      const { t, fillField, pressControl, saveScreenshot } = context;
      await signUpAsOwner(context);
      await saveScreenshot("empty");

      await pressControl(t("editor:empty.action"));
      await fillField(
        t("editor:basics.title"),
        "Sala com microscópio e sensor digital a dois minutos do metrô Trianon-Masp, 4º a",
      );
      await saveScreenshot("basics");
      await pressControl(t("editor:wizard.submit"));
      await fillAddressStep(context);

      await pressControl(t("equipment.vacuum_pump"), "checkbox");
      await pressControl(t("equipment.curing_light"), "checkbox");
      await saveScreenshot("equipment");
      await pressControl(t("editor:wizard.submit"));
      await saveScreenshot("rules");
      await pressControl(t("editor:wizard.submit"));
      await fillMediaStep(context);

      await fillField(`${t("periods.morning")} · 07:00–12:00`, "199,9");
      await fillField(`${t("periods.afternoon")} · 13:00–18:00`, "220");
      await saveScreenshot("prices");
      await pressControl(t("editor:wizard.submit"));
      await saveScreenshot("overview");
      await pressControl(t("editor:publish.action"));
      await saveScreenshot("blocked");
      await pressControl(t("actions.close"));
      await pressControl(t("editor:deletion.action"));
      await saveScreenshot("deletion");
      await pressControl(t("actions.cancel"));
      await pressControl(t("actions.back"));
      await saveScreenshot("draft-list");
    },
  },
  {
    name: "editor-published",
    async run(context) {
      const { page, t, fillField, pressControl, saveScreenshot } = context;
      // Not the test owner: the duplicate that this scene publishes would appear in other scenes.
      await signIn(context, { ...TEST_LOGINS.owner, ...loadSeedData().owners[0] });
      await saveScreenshot("list");
      await page.getByText(t("officeStatuses.published")).first().click();
      await saveScreenshot("overview");
      await pressControl(t("editor:duplicate.action"));
      await saveScreenshot("duplicate");
      await pressControl(t("editor:duplicate.submit"));
      await saveScreenshot("duplicated");
      await pressControl(t("editor:steps.prices.name"));
      await fillField(`${t("periods.morning")} · 07:00–12:00`, "333");
      await pressControl(t("actions.back"));
      await pressControl(t("editor:publish.action"));
      await saveScreenshot("unsaved");
      await pressControl(t("editor:publish.unsaved.confirm"));
      await saveScreenshot("published");
      await pressControl(t("actions.close"));
      await pressControl(t("editor:pause.action"));
      await saveScreenshot("pause");
      await pressControl(t("editor:pause.confirm"));
      await saveScreenshot("paused");
      await pressControl(t("editor:steps.address.name"));
      await saveScreenshot("address");
    },
  },
  {
    name: "editor-states",
    login: "owner",
    async run({ page, t, pressControl, saveScreenshot }) {
      await page.getByText(t("officeStatuses.published")).first().click();
      await pressControl(t("editor:steps.address.name"));
      await saveScreenshot("address-locked");

      await reloadWithOfficeFields(page, { isAddressLocked: false, lat: -22.9, lng: -43.2 });
      await pressControl(t("editor:address.adjustPin"));
      await saveScreenshot("distant-pin");

      await page.goBack();
      await reloadWithOfficeFields(page, {
        isBookable: false,
        schedule: { weekdays: [], closedOnHolidays: false },
      });
      await page.getByText(t("editor:notices.noBookablePeriod")).waitFor();
      await saveScreenshot("no-bookable-period");
      await pressControl(t("editor:steps.prices.name"));
      await saveScreenshot(
        "unbookable-prices",
        page.getByText(t("editor:prices.noBookablePeriod")),
      );

      await page.goBack();
      await reloadWithOfficeFields(page, { status: "paused", isSuspended: true });
      await page.getByText(t("editor:notices.suspended")).waitFor();
      await saveScreenshot("suspended");
    },
  },
];
