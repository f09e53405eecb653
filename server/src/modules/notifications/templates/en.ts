import type { Templates } from "./types";

function formatRefundPromise(refund: string | null): string {
  return `You will get ${refund ?? "the full amount"} back.`;
}

function formatRefundName(refund: string | null): string {
  return refund ? `refund of ${refund}` : "refund";
}

export const englishTemplates: Templates = {
  dateFormat: new Intl.DateTimeFormat("en-GB", { day: "numeric", month: "long", timeZone: "UTC" }),
  formatDateTime: (date, time) => `${date} at ${time}`,
  formatDateRange: (firstDate, lastDate) => `${firstDate} to ${lastDate}`,
  formatDateCount: (dateCount) => `${dateCount} dates`,
  emailFooter:
    "Open Meu Mocho to see the booking. Times are in the office's time zone.\nYou can turn these e-mails off in Profile.",
  notifications: {
    booking_requested: ({ office, dates, responseDeadline }) => ({
      title: "New booking request",
      body: `A dentist has paid for ${office} (${dates}). Answer by ${responseDeadline}.`,
    }),
    response_reminder: ({ office, dates, responseDeadline }) => ({
      title: "A request is waiting for you",
      body: `Answer the request for ${office} (${dates}) by ${responseDeadline}, or it will be declined.`,
    }),
    request_missed: ({ office, dates }) => ({
      title: "Request not answered in time",
      body: `The request for ${office} (${dates}) was declined automatically. The dentist will get the payment back.`,
    }),
    cancelled_by_dentist: ({ office, dates, payout }) => ({
      title: "The dentist cancelled",
      body: payout
        ? `The booking of ${office} (${dates}) was cancelled. You keep ${payout}.`
        : `The booking of ${office} (${dates}) was cancelled. Its payout will be reversed.`,
    }),
    booking_confirmed: ({ office, dates }) => ({
      title: "Booking confirmed",
      body: `Your booking of ${office} (${dates}) is confirmed. The address is in the app.`,
    }),
    booking_declined: ({ office, dates, refund }) => ({
      title: "Request declined",
      body: `The advertiser declined your request for ${office} (${dates}). ${formatRefundPromise(refund)}`,
    }),
    request_timed_out: ({ office, dates, refund }) => ({
      title: "The advertiser did not answer",
      body: `Your request for ${office} (${dates}) was not answered in time. ${formatRefundPromise(refund)}`,
    }),
    cancelled_by_owner: ({ office, dates, refund }) => ({
      title: "The advertiser cancelled",
      body: `Your booking of ${office} (${dates}) was cancelled. ${formatRefundPromise(refund)}`,
    }),
    booking_expired: ({ office, dates }) => ({
      title: "Booking expired",
      body: `The payment for ${office} (${dates}) did not arrive in time. You can book again.`,
    }),
    late_payment_received: ({ office, dates, refund, isSlotTaken }) => ({
      title: isSlotTaken ? "This period was just taken" : "Your payment arrived too late",
      body: `Your payment for ${office} (${dates}) arrived when the booking was no longer open. ${formatRefundPromise(refund)}`,
    }),
    refund_succeeded: ({ office, dates, refund }) => ({
      title: "Refund completed",
      body: `Your ${formatRefundName(refund)} for ${office} (${dates}) has been sent.`,
    }),
    refund_needs_attention: ({ office, dates, refund }) => ({
      title: "Your refund is delayed",
      body: `Your ${formatRefundName(refund)} for ${office} (${dates}) could not be made automatically. Our team will handle it.`,
    }),
    cancelled_by_refund: ({ office, dates }) => ({
      title: "Booking cancelled",
      body: `The booking of ${office} (${dates}) was cancelled because its payment was refunded outside the app.`,
    }),
    booking_reminder: ({ office, start }) => ({
      title: "Your booking is coming up",
      body: `${office} is yours on ${start}. The address and arrival instructions are in the app.`,
    }),
    review_reminder: ({ office, dates }) => ({
      title: "How was the office?",
      body: `Review ${office} (${dates}) to help other dentists choose.`,
    }),
  },
};
