import {
  EMAIL_CODE_LIFETIME_MINUTES,
  type EmailCodePurpose,
  type Language,
} from "@meumocho/contracts";

import type { Email } from "../../adapters/mailer";

const CODE_EMAIL_TEXT = {
  "pt-BR": {
    email_confirmation: {
      subject: "Confirme seu e-mail no Meu Mocho",
      instruction: "Para confirmar seu e-mail, digite este código no aplicativo:",
    },
    password_reset: {
      subject: "Redefina sua senha do Meu Mocho",
      instruction: "Para criar uma nova senha, digite este código no aplicativo:",
    },
    account_deletion: {
      subject: "Confirme a exclusão da sua conta do Meu Mocho",
      instruction:
        "Para excluir sua conta de forma definitiva, digite este código na página de exclusão:",
    },
    validity: `O código vale por ${EMAIL_CODE_LIFETIME_MINUTES} minutos. Não o informe a ninguém: nossa equipe nunca pede códigos.`,
    disclaimer: "Se você não fez este pedido, ignore esta mensagem.",
  },
  en: {
    email_confirmation: {
      subject: "Confirm your e-mail for Meu Mocho",
      instruction: "To confirm your e-mail, enter this code in the app:",
    },
    password_reset: {
      subject: "Reset your Meu Mocho password",
      instruction: "To choose a new password, enter this code in the app:",
    },
    account_deletion: {
      subject: "Confirm the deletion of your Meu Mocho account",
      instruction: "To delete your account for good, enter this code on the deletion page:",
    },
    validity: `The code is valid for ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Do not share it: our team never asks for codes.`,
    disclaimer: "If you did not ask for this, ignore this message.",
  },
};

/** Holds no text from the account, because an unconfirmed address can belong to somebody else. */
export function composeCodeEmail(
  language: Language,
  purpose: EmailCodePurpose,
  code: string,
): Omit<Email, "to"> {
  const { validity, disclaimer } = CODE_EMAIL_TEXT[language];
  const { subject, instruction } = CODE_EMAIL_TEXT[language][purpose];
  return { subject, text: [instruction, code, validity, disclaimer].join("\n\n") };
}
