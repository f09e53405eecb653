import { z } from "zod";

import { idParamsSchema } from "./common";
import type { EndpointTable } from "./endpoint";
import { userSchema } from "./users";

export const paymentEndpoints = {
  createPayoutLink: {
    method: "post",
    path: "/me/payout-link",
    summary: "Create a single-use link to the provider's hosted onboarding",
    access: "advertiser",
    requiresRecentAuthentication: true,
    status: 200,
    response: z.object({ url: z.string() }),
  },
  syncPayoutAccount: {
    method: "post",
    path: "/me/payout-account/sync",
    summary: "Re-read the payout account's status from the provider",
    access: "advertiser",
    status: 200,
    response: userSchema,
  },
  receivePaymentWebhook: {
    method: "post",
    path: "/webhooks/payments",
    summary: "Receive a signed event from the payment provider",
    access: "public",
    status: 200,
  },
  returnToBooking: {
    method: "get",
    path: "/return/bookings/:id",
    summary: "Lead from the hosted card page back to the booking in the app",
    access: "public",
    params: idParamsSchema,
    status: 200,
    responseContentType: "text/html",
  },
  returnToPayout: {
    method: "get",
    path: "/return/payout",
    summary: "Complete an OAuth onboarding, and lead from the provider back to the app",
    access: "public",
    status: 200,
    responseContentType: "text/html",
  },
} as const satisfies EndpointTable;
