import { endpoints } from "@meumocho/contracts";

import { defineRoute, type RouteContext } from "../../http/route";
import { getBookingOfPayment, getSeries } from "../bookings/bookingQueries";
import type { Checkout } from "./insertCheckout";
import { quoteCheckout } from "./quote";
import { getSeriesRenewal } from "./seriesRenewal";
import { startCheckout } from "./startCheckout";

function toCheckout({
  body,
  headers,
  origin,
  user,
}: RouteContext<typeof endpoints.createBooking>): Omit<Checkout, "isSeries"> {
  return { ...body, dentistId: user.id, idempotencyKey: headers["idempotency-key"], origin };
}

export const checkoutRoutes = [
  defineRoute(endpoints.quoteCheckout, (dependencies, { user, body }) =>
    quoteCheckout(dependencies, user.id, body),
  ),
  defineRoute(endpoints.getSeriesRenewal, (dependencies, { params, user }) =>
    getSeriesRenewal(dependencies, user.id, params.id),
  ),
  defineRoute(endpoints.createBooking, async (dependencies, context) => {
    const checkout = { ...toCheckout(context), isSeries: false };
    const paymentId = await startCheckout(dependencies, checkout);
    return getBookingOfPayment(dependencies, context, paymentId);
  }),
  defineRoute(endpoints.createBookingSeries, async (dependencies, context) => {
    const checkout = { ...toCheckout(context), isSeries: true };
    const paymentId = await startCheckout(dependencies, checkout);
    return getSeries(dependencies, context, paymentId);
  }),
];
