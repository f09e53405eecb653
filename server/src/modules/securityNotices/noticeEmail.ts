import type { Language } from "@meumocho/contracts";

import type { Email } from "../../adapters/mailer";
import type { SecurityNotices } from "../../db/schema";

const NOTICE_TEXT = {
  "pt-BR": {
    email_changed: {
      subject: "O e-mail da sua conta do Meu Mocho foi alterado",
      event:
        "O e-mail da sua conta do Meu Mocho foi alterado. O endereço anterior não serve mais para entrar nem para redefinir a senha.",
      advice: "Se você não pediu essa alteração, escreva agora para",
    },
    password_changed: {
      subject: "Sua senha do Meu Mocho foi alterada",
      event: "Uma nova senha foi definida para a sua conta do Meu Mocho.",
      advice: "Se não foi você, toque em “Esqueci minha senha” no aplicativo e escreva para",
    },
  },
  en: {
    email_changed: {
      subject: "The e-mail of your Meu Mocho account was changed",
      event:
        "The e-mail of your Meu Mocho account was changed. The previous address can no longer be used to sign in or to reset the password.",
      advice: "If you did not ask for this, write at once to",
    },
    password_changed: {
      subject: "Your Meu Mocho password was changed",
      event: "A new password was set for your Meu Mocho account.",
      advice: "If it was not you, tap “Forgot password?” in the app, and write to",
    },
  },
};

/** Contains no account data, because an unconfirmed address can belong to another person. */
export function composeNoticeEmail(
  language: Language,
  type: SecurityNotices["type"],
  supportEmail: string,
): Omit<Email, "to"> {
  const { subject, event, advice } = NOTICE_TEXT[language][type];
  return { subject, text: `${event}\n\n${advice} ${supportEmail}.` };
}
