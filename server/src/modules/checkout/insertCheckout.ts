import { randomUUID } from "node:crypto";

import type { CheckoutRequest } from "@meumocho/contracts";

import type { Transaction } from "../../db/database";
import type { RequestIdentity } from "../../http/idempotency";
import { insertBookings } from "../bookings/insertBookings";
import { insertPayment } from "../payments/insertPayment";
import type { PaymentRow } from "../payments/paymentRows";
import { buildBookingReturnUrl } from "../payments/returnPage";
import type { BookableOffice } from "./bookableOffice";
import type { CheckoutPlan } from "./checkoutPlan";

export interface Checkout extends CheckoutRequest {
  dentistId: string;
  isSeries: boolean;
  idempotencyKey: string | undefined;
  origin: string;
}

interface NewCheckout {
  checkout: Checkout;
  requestIdentity: RequestIdentity;
  office: BookableOffice;
  plan: CheckoutPlan;
  now: Date;
}

export async function insertCheckout(
  transaction: Transaction,
  { checkout, requestIdentity, office, plan, now }: NewCheckout,
): Promise<PaymentRow> {
  const { dentistId, isSeries, method, officeId } = checkout;
  const firstBookingId = randomUUID();
  const bookings = plan.slotGroups.map((slots, index) => ({
    id: index === 0 ? firstBookingId : randomUUID(),
    slots,
  }));

  const payment = await insertPayment(transaction, {
    ...requestIdentity,
    id: randomUUID(),
    officeId,
    dentistId,
    isSeries,
    bookingCount: bookings.length,
    method,
    payoutAccountId: office.payoutAccountId,
    ownerCents: plan.subtotalCents,
    platformCents: plan.feeCents,
    returnUrl: buildBookingReturnUrl(checkout.origin, firstBookingId),
    createdAt: now,
  });
  const sharedValues = {
    ...office.snapshot,
    paymentId: payment.id,
    officeId,
    dentistId,
    ownerId: office.ownerId,
    createdAt: now,
  };
  await insertBookings(transaction, sharedValues, bookings);
  return payment;
}
