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
