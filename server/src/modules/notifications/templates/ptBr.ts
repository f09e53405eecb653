import type { Templates } from "./types";

function formatRefundPromise(refund: string | null): string {
  return `Você vai receber ${refund ?? "o valor integral"} de volta.`;
}

function formatRefundName(refund: string | null): string {
  return refund ? `reembolso de ${refund}` : "reembolso";
}

export const portugueseTemplates: Templates = {
  dateFormat: new Intl.DateTimeFormat("pt-BR", { day: "numeric", month: "long", timeZone: "UTC" }),
  formatDateTime: (date, time) => `${date}, às ${time}`,
  formatDateRange: (firstDate, lastDate) => `${firstDate} a ${lastDate}`,
  formatDateCount: (dateCount) => `${dateCount} datas`,
  emailFooter:
    "Abra o Meu Mocho para ver a reserva. Os horários seguem o fuso do consultório.\nVocê pode desativar estes e-mails no Perfil.",
  notifications: {
    booking_requested: ({ office, dates, responseDeadline }) => ({
      title: "Novo pedido de reserva",
      body: `Você recebeu um pedido já pago para ${office} (${dates}). Responda até ${responseDeadline}.`,
    }),
    response_reminder: ({ office, dates, responseDeadline }) => ({
      title: "Um pedido aguarda sua resposta",
      body: `Responda ao pedido para ${office} (${dates}) até ${responseDeadline}, ou ele será recusado.`,
    }),
    request_missed: ({ office, dates }) => ({
      title: "Pedido sem resposta no prazo",
      body: `O pedido para ${office} (${dates}) foi recusado automaticamente. O pagamento será devolvido a quem reservou.`,
    }),
    cancelled_by_dentist: ({ office, dates, payout }) => ({
      title: "O dentista cancelou",
      body: payout
        ? `A reserva de ${office} (${dates}) foi cancelada. Você fica com ${payout}.`
        : `A reserva de ${office} (${dates}) foi cancelada. O repasse será estornado.`,
    }),
    booking_confirmed: ({ office, dates }) => ({
      title: "Reserva confirmada",
      body: `Sua reserva de ${office} (${dates}) está confirmada. O endereço está no app.`,
    }),
    booking_declined: ({ office, dates, refund }) => ({
      title: "Pedido recusado",
      body: `O anunciante recusou seu pedido para ${office} (${dates}). ${formatRefundPromise(refund)}`,
    }),
    request_timed_out: ({ office, dates, refund }) => ({
      title: "O anunciante não respondeu",
      body: `Seu pedido para ${office} (${dates}) não foi respondido no prazo. ${formatRefundPromise(refund)}`,
    }),
    cancelled_by_owner: ({ office, dates, refund }) => ({
      title: "O anunciante cancelou",
      body: `Sua reserva de ${office} (${dates}) foi cancelada. ${formatRefundPromise(refund)}`,
    }),
    booking_expired: ({ office, dates }) => ({
      title: "Reserva expirada",
      body: `O pagamento de ${office} (${dates}) não chegou a tempo. Você pode reservar de novo.`,
    }),
    late_payment_received: ({ office, dates, refund, isSlotTaken }) => ({
      title: isSlotTaken ? "Este período acabou de ser reservado" : "Seu pagamento chegou tarde",
      body: `Seu pagamento de ${office} (${dates}) chegou com a reserva já encerrada. ${formatRefundPromise(refund)}`,
    }),
    refund_succeeded: ({ office, dates, refund }) => ({
      title: "Reembolso concluído",
      body: `Seu ${formatRefundName(refund)} referente a ${office} (${dates}) foi enviado.`,
    }),
    refund_needs_attention: ({ office, dates, refund }) => ({
      title: "Seu reembolso está atrasado",
      body: `Seu ${formatRefundName(refund)} referente a ${office} (${dates}) não pôde ser feito automaticamente. Nossa equipe vai cuidar dele.`,
    }),
    cancelled_by_refund: ({ office, dates }) => ({
      title: "Reserva cancelada",
      body: `A reserva de ${office} (${dates}) foi cancelada porque o pagamento foi reembolsado fora do app.`,
    }),
    booking_reminder: ({ office, start }) => ({
      title: "Sua reserva está chegando",
      body: `${office} espera por você em ${start}. O endereço e as instruções de chegada estão no app.`,
    }),
    review_reminder: ({ office, dates }) => ({
      title: "O que achou do consultório?",
      body: `Avalie ${office} (${dates}) e ajude outros dentistas a escolher.`,
    }),
  },
};
