import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { getBooking } from "../bookings/bookingQueries";
import { buildReceipt } from "./buildReceipt";
import { renderReceipt } from "./renderReceipt";

export const receiptRoutes = [
  defineRoute(
    endpoints.getBookingReceipt,
    async (dependencies, { params, response, ...viewer }) => {
      const booking = await getBooking(dependencies, viewer, params.id);
      const receipt = buildReceipt(dependencies.config, viewer.user, booking);
      response.attachment(`meu-mocho-${booking.id}.pdf`).send(await renderReceipt(receipt));
    },
  ),
];
