import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  type Language,
  type ProblemCode,
} from "@meumocho/contracts";

interface FormText {
  label: string;
  fieldError: string;
  action: string;
}

interface DeletionPageText {
  title: string;
  consequences: string[];
  email: FormText;
  code: FormText;
  describeSentCode(email: string): string;
  restart: string;
  deleted: string;
  problems: Partial<Record<ProblemCode, string>>;
}

export const DELETION_PAGE_TEXT: Record<Language, DeletionPageText> = {
  "pt-BR": {
    title: "Excluir sua conta do Meu Mocho",
    consequences: [
      "A exclusão é imediata e definitiva. Apagamos seus dados pessoais, fotos, vídeos e textos, tiramos seus consultórios da busca e reembolsamos os pedidos que aguardam resposta.",
      "Os registros de reservas e pagamentos são mantidos sem o seu nome. Não é possível excluir a conta enquanto houver uma reserva futura confirmada.",
    ],
    email: {
      label: "E-mail da conta",
      fieldError: "Digite um e-mail como nome@exemplo.com.",
      action: "Enviar código",
    },
    code: {
      label: `Código de ${EMAIL_CODE_LENGTH} dígitos`,
      fieldError: "Este código está incorreto ou expirou. Use o mais recente ou peça outro.",
      action: "Excluir minha conta",
    },
    describeSentCode: (email) =>
      `Se ${email} tiver uma conta, enviamos um código para esse endereço. Ele vale por ${EMAIL_CODE_LIFETIME_MINUTES} minutos.`,
    restart: "Pedir outro código",
    deleted: "Sua conta foi excluída.",
    problems: {
      too_many_codes: "Você pediu muitos códigos. Tente novamente em uma hora.",
      too_many_code_attempts: "Muitas tentativas com este código. Peça um novo.",
      has_confirmed_bookings:
        "Sua conta não foi excluída, porque você tem reservas confirmadas. Cancele-as no aplicativo ou aguarde até que terminem:",
      account_suspended:
        "A conta não foi excluída, porque está suspensa. Peça a exclusão ao suporte.",
    },
  },
  en: {
    title: "Delete your Meu Mocho account",
    consequences: [
      "Deletion is immediate and cannot be undone. We erase your personal data, photos, videos and texts, remove your offices from the search and refund the requests that await an answer.",
      "Booking and payment records are kept without your name. An account cannot be deleted while it has a confirmed future booking.",
    ],
    email: {
      label: "Account e-mail",
      fieldError: "Enter an e-mail like name@example.com.",
      action: "Send code",
    },
    code: {
      label: `${EMAIL_CODE_LENGTH}-digit code`,
      fieldError: "This code is wrong or has expired. Use the latest one, or ask for another.",
      action: "Delete my account",
    },
    describeSentCode: (email) =>
      `If ${email} has an account, we have sent a code to that address. It is valid for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
    restart: "Ask for another code",
    deleted: "Your account has been deleted.",
    problems: {
      too_many_codes: "You have asked for too many codes. Try again in an hour.",
      too_many_code_attempts: "Too many attempts with this code. Ask for a new one.",
      has_confirmed_bookings:
        "Your account was not deleted, because you have confirmed bookings. Cancel them in the app or wait until they end:",
      account_suspended:
        "The account was not deleted, because it is suspended. Ask support to delete it.",
    },
  },
};
