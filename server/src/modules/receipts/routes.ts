import { endpoints } from "@meumocho/contracts";

import { pickColumns } from "../../db/columnPolicy";
import { defineRoute } from "../../http/route";
import { CONFIRMED_BOOKING_COLUMNS } from "../bookings/bookingColumns";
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
      const row = await getBookingRow(dependencies.db, booking.id);
      const paidBooking = {
        ...booking,
        slots: row.originalSlots ?? booking.slots,
        address: pickColumns(row, CONFIRMED_BOOKING_COLUMNS),
      };
      const receipt = buildReceipt(dependencies.config, paidBooking, parties, viewer.user.language);
      response.attachment(`meu-mocho-${booking.id}.pdf`).send(await renderReceipt(receipt));
    },
  ),
];
