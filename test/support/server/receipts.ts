import { extractText } from "unpdf";

import { getSuccessBody } from "../factories/apiClient";

export async function fetchReceiptText(dentist, booking) {
  const pdf = await getSuccessBody(dentist.get(`/bookings/${booking.id}/receipt`));
  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  return text.replace(/\s+/g, " ");
}
