import { QueryClient } from "@tanstack/react-query";

import { listBookings, storeChangedBookings, subscribeToBookingQueries } from "@/api/bookingCache";
import { queryKeys } from "@/api/queryKeys";

const DETAIL_KEY = queryKeys.bookings.detail("booking");
const LIST_KEY = queryKeys.bookings.list("dentist", "upcoming");
const SERIES_KEY = queryKeys.bookings.series("series");
const OFFICE_KEY = queryKeys.offices.detail("office");

let queryClient: QueryClient;

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  subscribeToBookingQueries(queryClient);
});

function buildBooking(fields) {
  const address = { street: "Rua A" };
  return {
    id: "booking",
    officeId: "office",
    viewerRole: "dentist",
    status: "confirmed",
    address,
    ...fields,
  };
}

function receiveResponse(queryKey, data) {
  return queryClient.fetchQuery({ queryKey, queryFn: () => data });
}

function receiveDetail(fields) {
  return receiveResponse(DETAIL_KEY, buildBooking({ events: [], ...fields }));
}

function receiveList(items, nextCursor: string | null = null) {
  return receiveResponse(LIST_KEY, { pages: [{ items, nextCursor }], pageParams: [undefined] });
}

function getCopy(queryKey) {
  return listBookings(queryClient.getQueryData(queryKey))[0];
}

it("writes version 2 of a detail response to the list and the series", async () => {
  await receiveList([buildBooking({ version: 1 })]);
  await receiveResponse(SERIES_KEY, { id: "series", bookings: [buildBooking({ version: 1 })] });

  await receiveDetail({ version: 2 });

  expect([getCopy(LIST_KEY)?.version, getCopy(SERIES_KEY)?.version]).toEqual([2, 2]);
});

it("keeps version 2 of the only copy when a delayed response has version 1", async () => {
  await receiveDetail({ version: 2, refundCents: 5_000 });

  await receiveDetail({ version: 1, refundCents: null });

  expect(getCopy(DETAIL_KEY)?.refundCents).toBe(5_000);
});

it("does not restore a cancelled booking's address from a delayed list", async () => {
  await receiveDetail({ version: 2, status: "cancelled", address: null });

  await receiveList([buildBooking({ version: 1 })]);

  expect([getCopy(DETAIL_KEY)?.address, getCopy(LIST_KEY)?.address]).toEqual([null, null]);
});

it("keeps version 3 when the delayed response of a mutation has version 2", async () => {
  await receiveDetail({ version: 3 });

  storeChangedBookings(queryClient, [buildBooking({ version: 2, events: [] })]);

  expect(getCopy(DETAIL_KEY)?.version).toBe(3);
});

it("takes arrivalInstructions from the later of two responses with the same version", async () => {
  await receiveDetail({ version: 1, arrivalInstructions: "4821" });

  await receiveList([buildBooking({ version: 1, arrivalInstructions: "7350" })]);

  expect(getCopy(DETAIL_KEY)?.arrivalInstructions).toBe("7350");
});

it("keeps the events of a detail that a list response updates", async () => {
  await receiveDetail({ version: 1, events: [{ type: "created" }] });

  await receiveList([buildBooking({ version: 2 })]);

  expect(getCopy(DETAIL_KEY)).toMatchObject({ version: 2, events: [{ type: "created" }] });
});

it.each([
  { nextCursor: null, isCached: false },
  { nextCursor: "page2", isCached: true },
])(
  "has isCached $isCached for a detail that is absent from a list with nextCursor $nextCursor",
  async ({ nextCursor, isCached }) => {
    await receiveDetail({ version: 1 });

    await receiveList([], nextCursor);

    expect(getCopy(DETAIL_KEY) !== undefined).toBe(isCached);
  },
);

it("resets the office when the only copy of its confirmed booking leaves the list", async () => {
  await receiveList([buildBooking({ version: 1 })]);
  await receiveResponse(OFFICE_KEY, { street: "Rua A" });

  await receiveList([]);

  expect(queryClient.getQueryData(OFFICE_KEY)).toBeUndefined();
});
