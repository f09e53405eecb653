import { describe, expect, it } from "vitest";

import { pickMediaFiles } from "../../dev/scripts/previewDriver";
import { getSuccessBody } from "../support/factories/apiClient";
import { payBooking } from "../support/factories/bookings";
import { TINY_PHOTO } from "../support/factories/offices";
import { createDentist, createOwner } from "../support/factories/users";
import { setUpPreview } from "../support/preview";
import { countRows } from "../support/server/databaseScan";
import { setUpTestServer } from "../support/server/testServer";

const TITLE = "Sala com raio-X na Bela Vista";
const STREET = "Rua Itapeva";

const server = setUpTestServer();
const { openPreview } = setUpPreview(server);

async function enterAddress({ page, t, fillField, pressControl }) {
  await pressControl(t("editor:address.city"));
  await fillField(t("editor:address.cityQuery"), "sao paulo");
  await pressControl("São Paulo - SP");
  await pressControl(t("editor:address.street"));
  await fillField(t("editor:address.streetQuery"), STREET);
  await pressControl(t("editor:address.useTypedStreet", { street: STREET }));
  await fillField(t("editor:address.number"), "240");
  await fillField(t("editor:address.neighbourhood"), "Bela Vista");
  await pressControl(t("editor:address.openMap"));
  await page.getByRole("group", { name: t("editor:pin.map") }).click();
  await pressControl(t("editor:pin.confirm"));
}

async function publishOffice(driver) {
  const { page, t, fillField, pressControl } = driver;
  await pressControl(t("editor:empty.action"));
  await fillField(t("editor:basics.title"), TITLE);
  await pressControl(t("editor:wizard.submit"));
  await enterAddress(driver);
  await pressControl(t("equipment.periapical_xray"), "checkbox");
  await pressControl(t("editor:wizard.submit"));
  await page.getByRole("heading", { name: t("editor:steps.rules.title") }).waitFor();
  await pressControl(t("editor:wizard.submit"));
  await pickMediaFiles(driver, "image/png", [TINY_PHOTO, TINY_PHOTO, TINY_PHOTO]);
  await page.getByLabel(t("editor:media.position.photo", { number: 3, total: 3 })).waitFor();
  await pressControl(t("actions.continue"));
  await fillField(`${t("periods.afternoon")} · 13:00–18:00`, "200");
  await pressControl(t("editor:wizard.submit"));
  await pressControl(t("editor:publish.action"));
  await pressControl(t("common:actions.notNow"));
  await pressControl(t("actions.back"));
}

/** Returns the path of the booking, which the app and the API share. */
async function bookAfternoonByPix({ page, t, fillField, pressControl }) {
  await pressControl(t("search:bar.label"));
  await fillField(t("search:filters.location"), "sao paulo");
  await pressControl("São Paulo - SP");
  await pressControl(t("search:filters.apply"));
  await page.getByText(TITLE).click();
  await pressControl(t("periods.afternoon"), "checkbox");
  await pressControl(t("office:bar.book"));
  await pressControl(t("checkout:continue"));
  await pressControl(/pagar R\$\s220,00/i);
  await page.getByRole("img", { name: t("checkout:pix.qrCode") }).waitFor();
  return new URL(page.url()).pathname;
}

async function acceptRequest({ page, t, pressControl }) {
  await pressControl(new RegExp(`^${t("tabs.bookings")}`), "tab");
  const acceptButton = page.getByRole("button", { name: t("bookings:accept.action.booking") });
  await acceptButton.click();
  await acceptButton.waitFor({ state: "detached" });
}

function waitForStatus({ page, t }, status) {
  return page
    .getByText(t(`bookingStatuses.${status}`), { exact: true })
    .first()
    .waitFor();
}

describe("the app in Chromium", { timeout: 600_000 }, () => {
  it("shows the dentist the address of a new office once its owner accepts the booking paid by Pix", async () => {
    const dentist = await createDentist(server);
    const ownerApp = await openPreview(await createOwner(server));
    await publishOffice(ownerApp);

    const dentistApp = await openPreview(dentist);
    const bookingPath = await bookAfternoonByPix(dentistApp);
    await payBooking(server, await getSuccessBody(dentist.get(bookingPath)));
    await waitForStatus(dentistApp, "requested");
    expect(await dentistApp.page.innerText("body")).not.toContain(STREET);

    await acceptRequest(ownerApp);
    // Reloads instead of waiting for the app's next poll.
    await dentistApp.page.reload();
    await waitForStatus(dentistApp, "confirmed");
    expect(await dentistApp.page.innerText("body")).toContain("Rua Itapeva, 240");
  });

  it("ends the server's session on sign-out", async () => {
    const dentist = await createDentist(server);
    const { t, pressControl } = await openPreview(dentist);

    await pressControl(t("tabs.profile"), "tab");
    await pressControl(t("auth:signOut.action"));
    await pressControl(t("auth:signOut.confirm"));

    // The remaining session is the API client's.
    await expect.poll(() => countRows(server, "sessions"), { timeout: 20_000 }).toBe(1);
  });
});
