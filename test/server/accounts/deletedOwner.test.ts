import { expect, it } from "vitest";

import { getSuccessBody } from "../../support/factories/apiClient";
import {
  createCompletedBooking,
  createPendingBooking,
  createRequestedBooking,
  fetchBooking,
  payBooking,
} from "../../support/factories/bookings";
import { listNotifications } from "../../support/factories/notifications";
import { reauthenticate } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function deleteOwnerAfter(createBooking) {
  const context = await createBooking(server);
  await reauthenticate(context.owner);
  await getSuccessBody(context.owner.delete("/me"));
  return context;
}

it.each([
  ["a hold", "cancelled", createPendingBooking],
  ["a request", "declined", createRequestedBooking],
])(
  "ends %s as %s, with statusReason owner_account_deleted",
  async (_name, status, createBooking) => {
    const { dentist, booking } = await deleteOwnerAfter(createBooking);

    expect(await fetchBooking(dentist, booking)).toMatchObject({
      status,
      statusReason: "owner_account_deleted",
    });
  },
);

it("keeps the statusReason when the hold is paid afterwards", async () => {
  const { dentist, booking } = await deleteOwnerAfter(createPendingBooking);

  await payBooking(server, booking);

  expect((await fetchBooking(dentist, booking)).statusReason).toBe("owner_account_deleted");
});

it.each([
  ["a hold", createPendingBooking, /encerrada\. Se você chegou a pagar/],
  ["a request", createRequestedBooking, /encerrada\. .*R\$\s220,00/],
])("notifies the dentist of %s", async (_name, createBooking, expectedBody) => {
  const { dentist } = await deleteOwnerAfter(createBooking);

  expect(await listNotifications(dentist, "owner_account_deleted")).toMatchObject([
    { body: expect.stringMatching(expectedBody) },
  ]);
});

it("has hasMoved false for a dentist with a completed booking", async () => {
  const { dentist, office } = await deleteOwnerAfter(createCompletedBooking);

  expect((await dentist.get(`/offices/${office.id}`)).body.hasMoved).toBe(false);
});
