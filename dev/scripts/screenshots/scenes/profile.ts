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
