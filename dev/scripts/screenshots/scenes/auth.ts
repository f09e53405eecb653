import { TEST_LOGINS } from "../../../server/testLogins";
import { addVirtualAuthenticator } from "../../chromium";
import type { Scene } from "../scene";

export const authScenes: Scene[] = [
  {
    name: "auth-sign-in",
    async run({ t, fillField, pressControl, saveScreenshot }) {
      await saveScreenshot("empty");
      await fillField(t("auth:fields.email"), "marina@example");
      await pressControl(t("auth:signIn.submit"));
      await saveScreenshot("invalid");
    },
  },
  {
    name: "auth-reset",
    async run({ t, fillField, pressControl, saveScreenshot }) {
      await fillField(t("auth:fields.email"), `marina.${Date.now()}@example.com`);
      await pressControl(t("auth:reset.open"));
      await saveScreenshot("email");
      await pressControl(t("auth:code.send"));
      await saveScreenshot("code");
    },
  },
  {
    name: "auth-code-limit",
    async run({ page, apiUrl, t, fillField, pressControl, saveScreenshot }) {
      const email = `marina.${Date.now()}@example.com`;
      for (let index = 0; index < 5; index++) {
        await page.request.post(`${apiUrl}/auth/password-reset/code`, { data: { email } });
      }
      await fillField(t("auth:fields.email"), email);
      await pressControl(t("auth:reset.open"));
      await pressControl(t("auth:code.send"));
      await saveScreenshot("code");
    },
  },
  {
    name: "auth-taken-email",
    async run({ t, fillField, pressControl, saveScreenshot }) {
      await pressControl(t("auth:signIn.signUp"));
      await fillField(t("auth:fields.fullName"), "Marina Albuquerque");
      await fillField(t("auth:fields.email"), TEST_LOGINS.dentist.email);
      await fillField(t("auth:fields.phone"), "(11) 98765-4321");
      await fillField(t("auth:fields.password"), "cadeira-verde-27");
      await pressControl(t("auth:signUp.submit"));
      await saveScreenshot("sign-up");
      await pressControl(t("auth:signUp.signIn"));
      await saveScreenshot("sign-in");
    },
  },
  {
    name: "auth-passkey",
    async run({ page, apiUrl, t, fillField, pressControl, saveScreenshot }) {
      await addVirtualAuthenticator(page);
      await pressControl(t("auth:signIn.signUp"));
      await fillField(t("auth:fields.fullName"), "Renato Siqueira");
      await fillField(t("auth:fields.email"), `renato.${Date.now()}@example.com`);
      await fillField(t("auth:fields.phone"), "(21) 99876-1234");
      await pressControl(t("auth:signUp.passkey"), "tab");
      await saveScreenshot("sign-up");
      await pressControl(t("auth:signUp.submit"));
      await pressControl(t("roles.advertiser"));
      await pressControl(t("tabs.profile"), "tab");
      await saveScreenshot("profile");
      await pressControl(t("account:emailConfirmation.open"));
      await saveScreenshot("confirm-email");
      await pressControl(t("actions.close"));
      await pressControl(t("account:passkeys.title"));
      await saveScreenshot("list");
      await page.getByRole("button", { name: t("account:passkeys.remove", { name: "" }) }).click();
      await saveScreenshot("removal");
      await pressControl(t("actions.cancel"));
      await page.request.post(`${apiUrl}/dev/clock`, { data: { advanceMinutes: 11 } });
      await pressControl(t("account:passkeys.add"));
      await saveScreenshot("reauthentication");
    },
  },
  {
    name: "auth-sign-up",
    async run({ t, fillField, pressControl, saveScreenshot }) {
      await pressControl(t("auth:signIn.signUp"));
      await fillField(t("auth:fields.fullName"), "Marina Albuquerque");
      await fillField(t("auth:fields.email"), `marina.${Date.now()}@example.com`);
      await fillField(t("auth:fields.phone"), "(11) 98765-4321");
      await fillField(t("auth:fields.password"), "cadeira-verde-27");
      await saveScreenshot("form");
      await pressControl(t("auth:signUp.submit"));
      await saveScreenshot("role-choice");
      await pressControl(t("roles.dentist"));
      await fillField(t("auth:fields.cro"), "123456");
      await saveScreenshot("cro");
      await pressControl(t("auth:fields.croUf"));
      await saveScreenshot("uf-picker");
      await pressControl("São Paulo (SP)", "radio");
      await pressControl(t("actions.continue"));
      await saveScreenshot("home");
    },
  },
];
