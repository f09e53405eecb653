import type { Templates } from "./types";

function formatRefundPromise(amount: string | null): string {
  return `You will get ${amount ?? "the full amount"} back.`;
}

function formatRefundName(amount: string | null): string {
  return amount ? `refund of ${amount}` : "refund";
}

export const englishTemplates: Templates = {
  dateFormat: new Intl.DateTimeFormat("en-GB", { day: "numeric", month: "long", timeZone: "UTC" }),
  listFormat: new Intl.ListFormat("en-GB"),
  periods: { morning: "morning", afternoon: "afternoon", evening: "evening", full_day: "full day" },
  formatDateTime: (date, time) => `${date} at ${time}`,
  formatOmittedDates: (dateCount) => `and ${dateCount} more ${dateCount === 1 ? "date" : "dates"}`,
  formatOmittedVisits: (visitCount) => `and ${visitCount} more`,
  deletedAccountName: "Deleted account",
  officeTimeLabel: "office time",
  emailFooter: "Open Meu Mocho to see the details.\nYou can turn these e-mails off in Profile.",
  unconfirmedAddressText:
    "Open Meu Mocho to see the details. To get them by e-mail, confirm this address in Profile.\nIf you have no Meu Mocho account, ignore this message.",
  notifications: {
    booking_requested: ({ office, dates, deadline }) => ({
      title: "New booking request",
      body: `A dentist has paid for ${office} (${dates}). Answer by ${deadline}.`,
    }),
    response_reminder: ({ office, dates, deadline }) => ({
      title: "A request is waiting for you",
      body: `Answer the request for ${office} (${dates}) by ${deadline}, or it will be declined.`,
    }),
    request_missed: ({ office, dates }) => ({
      title: "Request not answered in time",
      body: `The request for ${office} (${dates}) was declined automatically. The dentist will get the payment back.`,
    }),
    cancelled_by_dentist: ({ office, dates, amount }) => ({
      title: "The dentist cancelled",
      body: amount
        ? `The booking of ${office} (${dates}) was cancelled. You keep ${amount}.`
        : `The booking of ${office} (${dates}) was cancelled. Its payout will be reversed.`,
    }),
    reschedule_requested: ({ office, dates, newDates, deadline }) => ({
      title: "Reschedule request",
      body: `The dentist asks to move the booking of ${office} (${dates}) to ${newDates}. Answer by ${deadline}.`,
    }),
    reschedule_withdrawn: ({ office, dates }) => ({
      title: "Reschedule request withdrawn",
      body: `The booking of ${office} (${dates}) stays as it was.`,
    }),
    reschedule_missed: ({ office, dates, newDates }) => ({
      title: "Reschedule not answered in time",
      body: `Time ran out on the request for ${newDates}. The booking of ${office} (${dates}) stays as it was.`,
    }),
    booking_auto_accepted: ({ office, dates }) => ({
      title: "New confirmed booking",
      body: `A dentist whom you always accept booked and paid for ${office} (${dates}).`,
    }),
    reschedule_auto_accepted: ({ office, dates, newDates }) => ({
      title: "Booking rescheduled",
      body: `A dentist whom you always accept moved the booking of ${office} (${dates}) to ${newDates}.`,
    }),
    review_received: ({ office, dates }) => ({
      title: "New review",
      body: `A dentist reviewed ${office} (${dates}). You can post a reply.`,
    }),
    agenda_reminder: ({ agenda }) => ({ title: "Who comes tomorrow", body: `${agenda}.` }),
    payout_account_restricted: () => ({
      title: "Your payout account needs attention",
      body: "The payment provider restricted your account. Your offices are hidden from search and take no new bookings until you resolve it.",
    }),
    payout_refunded: ({ office, dates, amount }) => ({
      title: "Refund taken from your payout",
      body: `The dentist was refunded for ${office} (${dates}), and ${amount} came out of your payout.`,
    }),
    payout_charged_back: ({ office, dates, amount }) => ({
      title: "Chargeback taken from your payout",
      body: `The payment for ${office} (${dates}) was disputed with the bank, and ${amount} came out of your payout. Contact support if you disagree.`,
    }),
    payout_restored: ({ office, dates, amount }) => ({
      title: "Payout restored",
      body: `The ${amount} taken from your payout for ${office} (${dates}) is back in your account.`,
    }),
    booking_confirmed: ({ office, dates }) => ({
      title: "Booking confirmed",
      body: `Your booking of ${office} (${dates}) is confirmed. The address is in the app.`,
    }),
    booking_declined: ({ office, dates, amount }) => ({
      title: "Request declined",
      body: `The advertiser declined your request for ${office} (${dates}). ${formatRefundPromise(amount)}`,
    }),
    request_timed_out: ({ office, dates, amount }) => ({
      title: "The advertiser did not answer",
      body: `Your request for ${office} (${dates}) was not answered in time. ${formatRefundPromise(amount)}`,
    }),
    cancelled_by_owner: ({ office, dates, amount }) => ({
      title: "The advertiser cancelled",
      body: `Your booking of ${office} (${dates}) was cancelled. ${formatRefundPromise(amount)}`,
    }),
    owner_account_deleted: ({ office, dates, amount }) => ({
      title: "This office has left Meu Mocho",
      body: `The advertiser deleted their account, which ended your booking of ${office} (${dates}). ${amount ? formatRefundPromise(amount) : "If you did pay, the total comes back to you."}`,
    }),
    reschedule_accepted: ({ office, dates, newDates }) => ({
      title: "Booking rescheduled",
      body: `Your booking of ${office} is now on ${newDates}. It was on ${dates}.`,
    }),
    reschedule_declined: ({ office, dates, newDates }) => ({
      title: "Reschedule declined",
      body: `The advertiser declined the move to ${newDates}. Your booking of ${office} (${dates}) still stands.`,
    }),
    reschedule_timed_out: ({ office, dates, newDates }) => ({
      title: "Reschedule not answered",
      body: `The advertiser did not answer about the move to ${newDates}. Your booking of ${office} (${dates}) still stands.`,
    }),
    booking_expired: ({ office, dates }) => ({
      title: "Booking expired",
      body: `The payment for ${office} (${dates}) was not confirmed in time. If you did pay, the total comes back to you.`,
    }),
    late_payment_received: ({ office, dates, amount, statusReason }) => ({
      title:
        statusReason === "slot_unavailable"
          ? "This period was just taken"
          : "Your payment arrived too late",
      body: `Your payment for ${office} (${dates}) arrived when the booking was no longer open. ${formatRefundPromise(amount)}`,
    }),
    payment_confirmed_late: ({ office, dates, amount }) => ({
      title: "We could not confirm your payment in time",
      body: `You paid for ${office} (${dates}) before the deadline, but the confirmation reached us after the booking had expired. ${formatRefundPromise(amount)}`,
    }),
    refund_succeeded: ({ office, dates, amount }) => ({
      title: "Refund completed",
      body: `Your ${formatRefundName(amount)} for ${office} (${dates}) has been sent.`,
    }),
    refund_needs_attention: ({ office, dates, amount }) => ({
      title: "Your refund is delayed",
      body: `Your ${formatRefundName(amount)} for ${office} (${dates}) could not be made automatically. Our team will handle it.`,
    }),
    refund_on_hold: ({ office, dates, amount }) => ({
      title: "Support is checking your refund",
      body: `Support is checking whether an earlier refund already covers the ${amount} for ${office} (${dates}). You will get whatever is still due.`,
    }),
    refund_reversed: ({ office, dates, amount }) => ({
      title: "Your refund did not go through",
      body: `The bank sent back your refund of ${amount} for ${office} (${dates}). Contact support if you do not hear from us.`,
    }),
    chargeback_received: ({ office, dates, amount }) => ({
      title: "Chargeback recorded",
      body: `Your payment for ${office} (${dates}) was disputed, and your bank returned ${amount} to you.`,
    }),
    chargeback_reversed: ({ office, dates, amount }) => ({
      title: "Chargeback reversed",
      body: `The bank closed the dispute, and the charge of ${amount} for ${office} (${dates}) stands.`,
    }),
    slot_available: ({ office, dates }) => ({
      title: "The period you wanted is available",
      body: `You can now book ${office} (${dates}). It goes to whoever books first.`,
    }),
    cancelled_by_refund: ({ office, dates, amount }) => ({
      title: "Booking cancelled",
      body: `The booking of ${office} (${dates}) was cancelled because ${amount ?? "its payment"} was refunded outside the app.`,
    }),
    office_suspended: ({ office }) => ({
      title: "Your office was suspended",
      body: `Meu Mocho has suspended ${office}, and dentists no longer see it. To learn why or to appeal, contact support.`,
    }),
    office_reinstated: ({ office }) => ({
      title: "The suspension of your office has ended",
      body: `You can publish ${office} again.`,
    }),
    booked_office_suspended: ({ office, dates }) => ({
      title: "The office of your booking was suspended",
      body: `Meu Mocho has suspended ${office} (${dates}). Contact support before you go, or cancel for a full refund.`,
    }),
    booked_office_reinstated: ({ office, dates }) => ({
      title: "The suspension of the office has ended",
      body: `Your booking of ${office} (${dates}) stands, under the usual cancellation terms.`,
    }),
    cancelled_by_operator: ({ office, dates, amount }) => ({
      title: "Meu Mocho cancelled your booking",
      body: `Support cancelled your booking of ${office} (${dates}). ${amount ? formatRefundPromise(amount) : "If you did pay, the total comes back to you."}`,
    }),
    office_booking_cancelled_by_operator: ({ office, dates, amount }) => ({
      title: "Meu Mocho cancelled a booking",
      body: `Support cancelled the booking of ${office} (${dates}). ${amount ? `You keep ${amount}.` : "Its payout will be reversed."} If the dentist was given an access code, change it.`,
    }),
    report_dismissed: ({ office, dates }) => ({
      title: "Your report was closed",
      body: `Support reviewed your report about ${office} (${dates}), and closed it with no further action. If you disagree, contact support.`,
    }),
    report_refunded: ({ office, dates, amount }) => ({
      title: "Your report led to a refund",
      body: `Support reviewed your report about ${office} (${dates}). ${formatRefundPromise(amount)}`,
    }),
    report_upheld: ({ office, dates }) => ({
      title: "We acted on your report",
      body: `Support reviewed your report about ${office} (${dates}), and suspended the other party's account.`,
    }),
    booking_reminder: ({ office, dates, startTime }) => ({
      title: "Your booking is coming up",
      body: `${office} (${dates}) is yours from ${startTime}. The address and arrival instructions are in the app.`,
    }),
    renewal_reminder: ({ office, dates }) => ({
      title: "Your series is ending",
      body: `Your last date at ${office} is ${dates}. Tap Renew in the app to keep your period.`,
    }),
    review_reminder: ({ office, dates }) => ({
      title: "How was the office?",
      body: `Review ${office} (${dates}) to help other dentists choose.`,
    }),
  },
};
