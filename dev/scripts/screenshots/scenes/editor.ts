import { readFile } from "node:fs/promises";

import { loadSeedData } from "../../../server/seed/data/loadSeedData";
import { renderRoomPicture } from "../../../server/seed/pictures/renderRoomPicture";
import { TEST_LOGINS } from "../../../server/testLogins";
import { pickMediaFiles, signIn } from "../../previewDriver";
import type { Scene, SceneContext } from "../scene";

const UPLOAD_URL_PATTERN = "**/offices/*/media";
const VIDEO_URL = new URL("../../../server/seed/pictures/tour.mp4", import.meta.url);

async function signUpAsAdvertiser({ t, fillField, pressControl }: SceneContext): Promise<void> {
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
  const photos = await Promise.all(rooms.map((room) => renderRoomPicture({ room, styleIndex: 2 })));

  await saveScreenshot("media-empty");
  await pickMediaFiles(context, "image/jpeg", photos.slice(0, 2));
  await pickMediaFiles(context, "video/mp4", [await readFile(VIDEO_URL)]);
  await pressControl(t("editor:media.position.photo", { number: 2, total: 3 }));
  await saveScreenshot("media-actions");
  await pressControl(t("actions.close"));

  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
  await pickMediaFiles(context, "image/jpeg", photos.slice(2));
  await page.getByRole("button", { name: t("actions.retry") }).scrollIntoViewIfNeeded();
  await saveScreenshot("media");
  await pressControl(t("actions.continue"));
}

export const editorScenes: Scene[] = [
  {
    name: "editor-wizard",
    async run(context) {
      const { t, fillField, pressControl, saveScreenshot } = context;
      await signUpAsAdvertiser(context);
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
      await pressControl(t("actions.back"));
      await saveScreenshot("draft-list");
    },
  },
  {
    name: "editor-listing",
    async run(context) {
      const { page, t, pressControl, saveScreenshot } = context;
      // Not the test owner: the duplicate that this scene publishes would appear in other scenes.
      await signIn(context, { ...TEST_LOGINS.owner, ...loadSeedData().owners[0] });
      await saveScreenshot("list");
      await page.getByText(t("officeStatuses.published")).first().click();
      await saveScreenshot("overview");
      await pressControl(t("editor:steps.address.name"));
      await saveScreenshot("address");
      await pressControl(t("actions.back"));
      await pressControl(t("editor:duplicate.action"));
      await saveScreenshot("duplicate");
      await pressControl(t("editor:duplicate.submit"));
      await pressControl(t("editor:publish.action"));
      await saveScreenshot("published");
      await pressControl(t("editor:published.dismiss"));
      await pressControl(t("editor:pause.action"));
      await saveScreenshot("pause");
      await pressControl(t("editor:pause.confirm"));
      await saveScreenshot("paused");
    },
  },
];
