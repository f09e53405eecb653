import { APP_VERSION_HEADER } from "@meumocho/contracts";

import { TEST_LOGINS } from "../../../server/testLogins";
import type { Scene } from "../scene";

export const profileScenes: Scene[] = [
  {
    name: "profile",
    login: "owner",
    async run({ page, t, pressControl, saveScreenshot }) {
      await pressControl(t("tabs.profile"), "tab");
      await saveScreenshot("overview");
      await pressControl(t("profile:preferences.theme"));
      await saveScreenshot("theme");
      await pressControl(t("actions.close"));
      await page.context().setOffline(true);
      await saveScreenshot("offline");
      await pressControl(t("auth:signOut.action"));
      await saveScreenshot("sign-out");
    },
  },
  {
    name: "profile-pages",
    login: "dentist",
    async run({ t, pressControl, saveScreenshot }) {
      const labelByName = {
        "personal-data": t("account:personalData.title"),
        passkeys: t("account:passkeys.title"),
        support: t("account:support.title"),
        terms: t("profile:about.terms"),
        credits: t("account:credits.title"),
      };
      await pressControl(t("tabs.profile"), "tab");
      for (const [name, label] of Object.entries(labelByName)) {
        await pressControl(label);
        await saveScreenshot(name);
        await pressControl(t("actions.back"));
      }
    },
  },
  {
    name: "profile-password",
    login: "dentist",
    async run({ page, apiUrl, t, fillField, pressControl, saveScreenshot }) {
      await pressControl(t("tabs.profile"), "tab");
      await pressControl(t("account:password.change.title"));
      await fillField(t("auth:fields.newPassword"), TEST_LOGINS.dentist.password);
      await saveScreenshot("form");
      await page.request.post(`${apiUrl}/dev/clock`, { data: { advanceMinutes: 11 } });
      await pressControl(t("account:password.submit"));
      await saveScreenshot("reauthentication");
      await pressControl(t("auth:reset.open"));
      await saveScreenshot("recovery");
      await pressControl(t("actions.back"));
      await pressControl(t("account:password.submit"));
      await fillField(t("auth:fields.password"), TEST_LOGINS.dentist.password);
      await pressControl(t("actions.confirm"));
      await saveScreenshot("saved");
    },
  },
  {
    // The seeded dentist has confirmed bookings, so the server refuses the deletion.
    name: "profile-deletion",
    login: "dentist",
    async run({ t, pressControl, saveScreenshot }) {
      await pressControl(t("tabs.profile"), "tab");
      await pressControl(t("account:deletion.title"));
      await saveScreenshot("consequences");
      await pressControl(t("account:deletion.submit"));
      await saveScreenshot("dialog");
      await pressControl(t("account:deletion.confirm"));
      await saveScreenshot("refusal");
    },
  },
  {
    name: "profile-email-change",
    login: "dentist",
    async run({ t, fillField, pressControl, saveScreenshot }) {
      await pressControl(t("tabs.profile"), "tab");
      await pressControl(t("account:personalData.title"));
      await fillField(t("auth:fields.email"), "consultorio@example.com");
      await pressControl(t("actions.save"));
      await saveScreenshot("code");
      await pressControl(t("actions.close"));
      await saveScreenshot("pending");
      await pressControl(t("account:emailConfirmation.open"));
      await pressControl(t("account:emailChange.cancel"));
      await saveScreenshot("cancelled");
    },
  },
  {
    name: "profile-role-removal",
    login: "dentist",
    async run({ t, pressControl, saveScreenshot }) {
      for (const role of ["advertiser", "dentist"] as const) {
        await pressControl(t("tabs.profile"), "tab");
        await pressControl(t(`profile:role.switchTo.${role}`));
        await saveScreenshot(role);
      }
      await pressControl(t("tabs.profile"), "tab");
      await saveScreenshot("row");
      await pressControl(t("profile:role.removal.advertiser.action"));
      await saveScreenshot("dialog");
      await pressControl(t("profile:role.removal.confirm"));
      await saveScreenshot("removed");
    },
  },
  {
    name: "profile-update-required",
    login: "dentist",
    async run({ page, apiUrl, t, pressControl, saveScreenshot }) {
      await pressControl(t("tabs.bookings"), "tab");
      await saveScreenshot("before");
      // "0" is below the default MIN_APP_VERSION, 0.0.0.
      await page.route(`${apiUrl}/**`, (route, request) =>
        route.continue({ headers: { ...request.headers(), [APP_VERSION_HEADER]: "0" } }),
      );
      await pressControl(new RegExp(`^${t("tabs.notifications")}`), "tab");
      await saveScreenshot("screen");
      await pressControl(t("account:update.savedBookings"));
      await saveScreenshot("bookings");
    },
  },
  {
    name: "profile-crash",
    login: "dentist",
    async run({ page, apiUrl, t, pressControl, saveScreenshot }) {
      await page.route(`${apiUrl}/legal*`, async (route) =>
        route.fulfill({ response: await route.fetch(), json: {} }),
      );
      await pressControl(t("tabs.profile"), "tab");
      await pressControl(t("account:credits.title"));
      await saveScreenshot("boundary");
    },
  },
];
