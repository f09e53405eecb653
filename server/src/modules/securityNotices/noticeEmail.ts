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
    account_recovered: {
      subject: "Este é o novo e-mail da sua conta do Meu Mocho",
      event:
        "O suporte alterou o e-mail da sua conta do Meu Mocho para este endereço. Use-o para entrar de novo e, se precisar, toque em “Esqueci minha senha”.",
      advice: "Se você não pediu essa alteração, escreva agora para",
    },
    account_suspended: {
      subject: "Sua conta do Meu Mocho foi suspensa",
      event:
        "Sua conta do Meu Mocho foi suspensa, e as reservas em aberto foram canceladas. Os reembolsos devidos a você serão pagos normalmente.",
      advice: "Para saber o motivo ou contestar, escreva para",
    },
    account_reinstated: {
      subject: "Sua conta do Meu Mocho foi reativada",
      event:
        "Você já pode entrar no Meu Mocho de novo. Se você anuncia consultórios, eles ficam pausados até você publicá-los.",
      advice: "Em caso de dúvida, escreva para",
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
    account_recovered: {
      subject: "This is the new e-mail of your Meu Mocho account",
      event:
        "Support changed the e-mail of your Meu Mocho account to this address. Use it to sign in again, and tap “Forgot password?” if you need to.",
      advice: "If you did not ask for this, write at once to",
    },
    account_suspended: {
      subject: "Your Meu Mocho account was suspended",
      event:
        "Your Meu Mocho account was suspended, and its open bookings were cancelled. Refunds that you are owed will still be paid.",
      advice: "To learn why or to appeal, write to",
    },
    account_reinstated: {
      subject: "Your Meu Mocho account was reinstated",
      event:
        "You can sign in to Meu Mocho again. If you have offices, they stay paused until you publish them.",
      advice: "If you have questions, write to",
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
