import { endpoints } from "@meumocho/contracts";

import { defineRoute } from "../../http/route";
import { getBooking } from "../bookings/bookingQueries";
import { getBookingRow } from "../bookings/bookingRows";
import { buildReceipt } from "./buildReceipt";
import { findReceiptParties } from "./receiptParties";
import { renderReceipt } from "./renderReceipt";

export const receiptRoutes = [
  defineRoute(
    endpoints.getBookingReceipt,
    async (dependencies, { params, response, ...viewer }) => {
      const booking = await getBooking(dependencies, viewer, params.id);
      const parties = await findReceiptParties(dependencies.db, booking.id);
      const { originalSlots } = await getBookingRow(dependencies.db, booking.id);
      const paidBooking = { ...booking, slots: originalSlots ?? booking.slots };
      const receipt = buildReceipt(dependencies.config, paidBooking, parties, viewer.user.language);
      response.attachment(`meu-mocho-${booking.id}.pdf`).send(await renderReceipt(receipt));
    },
  ),
];
