import type { Templates } from "./types";

function formatRefundPromise(amount: string | null): string {
  return `Você vai receber ${amount ?? "o valor integral"} de volta.`;
}

function formatRefundName(amount: string | null): string {
  return amount ? `reembolso de ${amount}` : "reembolso";
}

export const portugueseTemplates: Templates = {
  dateFormat: new Intl.DateTimeFormat("pt-BR", { day: "numeric", month: "long", timeZone: "UTC" }),
  listFormat: new Intl.ListFormat("pt-BR"),
  periods: { morning: "manhã", afternoon: "tarde", evening: "noite", full_day: "diária" },
  formatDateTime: (date, time) => `${date}, às ${time}`,
  formatOmittedDates: (dateCount) => `e mais ${dateCount} ${dateCount === 1 ? "data" : "datas"}`,
  formatOmittedVisits: (visitCount) => `e mais ${visitCount}`,
  deletedAccountName: "Conta excluída",
  officeTimeLabel: "horário do consultório",
  emailFooter:
    "Abra o Meu Mocho para ver os detalhes.\nVocê pode desativar estes e-mails no Perfil.",
  unconfirmedAddressText:
    "Abra o Meu Mocho para ver os detalhes. Para recebê-los por e-mail, confirme este endereço no Perfil.\nSe você não tem conta no Meu Mocho, ignore esta mensagem.",
  notifications: {
    booking_requested: ({ office, dates, deadline }) => ({
      title: "Novo pedido de reserva",
      body: `Você recebeu um pedido já pago para ${office} (${dates}). Responda até ${deadline}.`,
    }),
    response_reminder: ({ office, dates, deadline }) => ({
      title: "Um pedido aguarda sua resposta",
      body: `Responda ao pedido para ${office} (${dates}) até ${deadline}, ou ele será recusado.`,
    }),
    request_missed: ({ office, dates }) => ({
      title: "Pedido sem resposta no prazo",
      body: `O pedido para ${office} (${dates}) foi recusado automaticamente. O pagamento será devolvido a quem reservou.`,
    }),
    cancelled_by_dentist: ({ office, dates, amount }) => ({
      title: "O dentista cancelou",
      body: amount
        ? `A reserva de ${office} (${dates}) foi cancelada. Você fica com ${amount}.`
        : `A reserva de ${office} (${dates}) foi cancelada. O repasse será estornado.`,
    }),
    reschedule_requested: ({ office, dates, newDates, deadline }) => ({
      title: "Pedido de remarcação",
      body: `O dentista quer mudar a reserva de ${office} (${dates}) para ${newDates}. Responda até ${deadline}.`,
    }),
    reschedule_withdrawn: ({ office, dates }) => ({
      title: "O dentista desistiu de remarcar",
      body: `A reserva de ${office} (${dates}) continua como estava.`,
    }),
    reschedule_missed: ({ office, dates, newDates }) => ({
      title: "Remarcação sem resposta no prazo",
      body: `Expirou o pedido de mudança para ${newDates}. A reserva de ${office} (${dates}) continua como estava.`,
    }),
    booking_auto_accepted: ({ office, dates }) => ({
      title: "Nova reserva confirmada",
      body: `Um dentista que você aceita sempre reservou e pagou ${office} (${dates}).`,
    }),
    reschedule_auto_accepted: ({ office, dates, newDates }) => ({
      title: "Reserva remarcada",
      body: `Um dentista que você aceita sempre mudou a reserva de ${office} (${dates}) para ${newDates}.`,
    }),
    review_received: ({ office, dates }) => ({
      title: "Nova avaliação",
      body: `Um dentista avaliou ${office} (${dates}). Você pode publicar uma resposta.`,
    }),
    agenda_reminder: ({ agenda }) => ({ title: "Quem vem amanhã", body: `${agenda}.` }),
    payout_account_restricted: () => ({
      title: "Sua conta de recebimento tem uma pendência",
      body: "O provedor de pagamento restringiu sua conta. Seus consultórios ficam fora da busca e sem novas reservas até você resolver a pendência.",
    }),
    payout_refunded: ({ office, dates, amount }) => ({
      title: "Reembolso descontado do seu repasse",
      body: `O dentista foi reembolsado por ${office} (${dates}), com desconto de ${amount} no seu repasse.`,
    }),
    payout_charged_back: ({ office, dates, amount }) => ({
      title: "Contestação descontada do seu repasse",
      body: `O pagamento de ${office} (${dates}) foi contestado no banco, com desconto de ${amount} no seu repasse. Se você discorda, fale com o suporte.`,
    }),
    payout_restored: ({ office, dates, amount }) => ({
      title: "Repasse restituído",
      body: `O desconto de ${amount} no repasse de ${office} (${dates}) foi revertido, e o valor voltou para a sua conta.`,
    }),
    booking_confirmed: ({ office, dates }) => ({
      title: "Reserva confirmada",
      body: `Sua reserva de ${office} (${dates}) está confirmada. O endereço está no app.`,
    }),
    booking_declined: ({ office, dates, amount }) => ({
      title: "Pedido recusado",
      body: `O anunciante recusou seu pedido para ${office} (${dates}). ${formatRefundPromise(amount)}`,
    }),
    request_timed_out: ({ office, dates, amount }) => ({
      title: "O anunciante não respondeu",
      body: `Seu pedido para ${office} (${dates}) não foi respondido no prazo. ${formatRefundPromise(amount)}`,
    }),
    cancelled_by_owner: ({ office, dates, amount }) => ({
      title: "O anunciante cancelou",
      body: `Sua reserva de ${office} (${dates}) foi cancelada. ${formatRefundPromise(amount)}`,
    }),
    owner_account_deleted: ({ office, dates, amount }) => ({
      title: "Este consultório saiu do Meu Mocho",
      body: `O anunciante excluiu a conta, e sua reserva de ${office} (${dates}) foi encerrada. ${amount ? formatRefundPromise(amount) : "Se você chegou a pagar, o valor total será devolvido."}`,
    }),
    reschedule_accepted: ({ office, dates, newDates }) => ({
      title: "Reserva remarcada",
      body: `Sua reserva de ${office} agora é em ${newDates}. Antes era em ${dates}.`,
    }),
    reschedule_declined: ({ office, dates, newDates }) => ({
      title: "Remarcação recusada",
      body: `O anunciante recusou a mudança para ${newDates}. Sua reserva de ${office} (${dates}) continua valendo.`,
    }),
    reschedule_timed_out: ({ office, dates, newDates }) => ({
      title: "Remarcação sem resposta",
      body: `O anunciante não respondeu sobre a mudança para ${newDates}. Sua reserva de ${office} (${dates}) continua valendo.`,
    }),
    booking_expired: ({ office, dates }) => ({
      title: "Reserva expirada",
      body: `O pagamento de ${office} (${dates}) não foi confirmado a tempo. Se você chegou a pagar, o valor total será devolvido.`,
    }),
    late_payment_received: ({ office, dates, amount, statusReason }) => ({
      title:
        statusReason === "slot_unavailable"
          ? "Este período acabou de ser reservado"
          : "Seu pagamento chegou tarde",
      body: `Seu pagamento de ${office} (${dates}) chegou com a reserva já encerrada. ${formatRefundPromise(amount)}`,
    }),
    payment_confirmed_late: ({ office, dates, amount }) => ({
      title: "Não conseguimos confirmar seu pagamento a tempo",
      body: `Você pagou ${office} (${dates}) dentro do prazo, mas a confirmação só chegou com a reserva já expirada. ${formatRefundPromise(amount)}`,
    }),
    refund_succeeded: ({ office, dates, amount }) => ({
      title: "Reembolso concluído",
      body: `Seu ${formatRefundName(amount)} referente a ${office} (${dates}) foi enviado.`,
    }),
    refund_needs_attention: ({ office, dates, amount }) => ({
      title: "Seu reembolso está atrasado",
      body: `Seu ${formatRefundName(amount)} referente a ${office} (${dates}) não pôde ser feito automaticamente. Nossa equipe vai cuidar dele.`,
    }),
    refund_on_hold: ({ office, dates, amount }) => ({
      title: "O suporte está verificando seu reembolso",
      body: `O suporte está verificando se um reembolso anterior já cobre o valor de ${amount} de ${office} (${dates}). Você vai receber o que faltar.`,
    }),
    refund_reversed: ({ office, dates, amount }) => ({
      title: "Seu reembolso não foi concluído",
      body: `O banco devolveu seu reembolso de ${amount} referente a ${office} (${dates}). Se você não receber nosso contato, fale com o suporte.`,
    }),
    chargeback_received: ({ office, dates, amount }) => ({
      title: "Contestação registrada",
      body: `Seu pagamento de ${office} (${dates}) foi contestado, e o seu banco devolveu ${amount} a você.`,
    }),
    chargeback_reversed: ({ office, dates, amount }) => ({
      title: "Contestação revertida",
      body: `O banco encerrou a contestação, e a cobrança de ${amount} referente a ${office} (${dates}) voltou a valer.`,
    }),
    slot_available: ({ office, dates }) => ({
      title: "O período que você queria vagou",
      body: `Já dá para reservar ${office} (${dates}). O período fica com quem reservar primeiro.`,
    }),
    cancelled_by_refund: ({ office, dates, amount }) => ({
      title: "Reserva cancelada",
      body: `A reserva de ${office} (${dates}) foi cancelada porque o ${amount ? `valor de ${amount}` : "pagamento"} foi reembolsado fora do app.`,
    }),
    office_suspended: ({ office }) => ({
      title: "Seu consultório foi suspenso",
      body: `O Meu Mocho suspendeu ${office}, que não aparece mais para os dentistas. Para saber o motivo ou contestar, fale com o suporte.`,
    }),
    office_reinstated: ({ office }) => ({
      title: "A suspensão do seu consultório terminou",
      body: `Você já pode publicar ${office} de novo.`,
    }),
    booked_office_suspended: ({ office, dates }) => ({
      title: "O consultório da sua reserva foi suspenso",
      body: `O Meu Mocho suspendeu ${office} (${dates}). Fale com o suporte antes de ir, ou cancele com reembolso total.`,
    }),
    booked_office_reinstated: ({ office, dates }) => ({
      title: "A suspensão do consultório terminou",
      body: `Sua reserva de ${office} (${dates}) continua valendo, com as regras normais de cancelamento.`,
    }),
    cancelled_by_operator: ({ office, dates, amount }) => ({
      title: "O Meu Mocho cancelou sua reserva",
      body: `Sua reserva de ${office} (${dates}) foi cancelada pelo suporte. ${amount ? formatRefundPromise(amount) : "Se você chegou a pagar, o valor total será devolvido."}`,
    }),
    office_booking_cancelled_by_operator: ({ office, dates, amount }) => ({
      title: "O Meu Mocho cancelou uma reserva",
      body: `A reserva de ${office} (${dates}) foi cancelada pelo suporte. ${amount ? `Você fica com ${amount}.` : "O repasse será estornado."} Se o dentista recebeu um código de acesso, troque-o.`,
    }),
    report_dismissed: ({ office, dates }) => ({
      title: "Seu relato foi encerrado",
      body: `O suporte analisou seu relato sobre ${office} (${dates}) e o encerrou sem outras medidas. Se você discorda, fale com o suporte.`,
    }),
    report_refunded: ({ office, dates, amount }) => ({
      title: "Seu relato resultou em reembolso",
      body: `O suporte analisou seu relato sobre ${office} (${dates}). ${formatRefundPromise(amount)}`,
    }),
    report_upheld: ({ office, dates }) => ({
      title: "Tomamos medidas após o seu relato",
      body: `O suporte analisou seu relato sobre ${office} (${dates}) e suspendeu a conta da outra parte.`,
    }),
    booking_reminder: ({ office, dates, startTime }) => ({
      title: "Sua reserva está chegando",
      body: `${office} (${dates}) espera por você a partir das ${startTime}. O endereço e as instruções de chegada estão no app.`,
    }),
    renewal_reminder: ({ office, dates }) => ({
      title: "Sua série está terminando",
      body: `Sua última data em ${office} é ${dates}. Toque em Renovar, no app, para manter o seu horário.`,
    }),
    review_reminder: ({ office, dates }) => ({
      title: "O que achou do consultório?",
      body: `Avalie ${office} (${dates}) e ajude outros dentistas a escolher.`,
    }),
  },
};
