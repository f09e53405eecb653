import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient } from "@tanstack/react-query";

import {
  createQueryPersistence,
  HIGH_PRIORITY_PERSISTED_QUERY,
  PERSISTED_QUERY,
} from "@/api/queryPersistence";

const DAY_MS = 24 * 60 * 60 * 1000;

let queryClient: QueryClient;
let stopSaving: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  queryClient = new QueryClient();
  stopSaving = createQueryPersistence(queryClient).startSaving("ana");
});

function fetchData(key: string, data: unknown, options = {}) {
  return queryClient.fetchQuery({ queryKey: [key], queryFn: () => data, ...options });
}

async function restoreCache({ userId = "ana", elapsedDays = 0 } = {}) {
  await jest.advanceTimersByTimeAsync(2000);
  stopSaving();
  jest.setSystemTime(Date.now() + elapsedDays * DAY_MS);
  const restoredClient = new QueryClient();
  await createQueryPersistence(restoredClient).restoreCache(userId);
  return Object.fromEntries(restoredClient.getQueriesData({}));
}

it("restores only the queries that opt in", async () => {
  await fetchData("office", "Sala 2", PERSISTED_QUERY);
  await fetchData("availability", ["morning"]);

  expect(await restoreCache()).toEqual({ office: "Sala 2" });
});

it("restores a query after 180 days", async () => {
  await fetchData("booking", "confirmed", HIGH_PRIORITY_PERSISTED_QUERY);

  expect(await restoreCache({ elapsedDays: 180 })).toEqual({ booking: "confirmed" });
});

it("restores the data of a query whose last refetch failed", async () => {
  await fetchData("booking", "confirmed", HIGH_PRIORITY_PERSISTED_QUERY);
  await expect(
    fetchData("booking", Promise.reject(new Error("timeout")), HIGH_PRIORITY_PERSISTED_QUERY),
  ).rejects.toThrow();

  expect(await restoreCache()).toEqual({ booking: "confirmed" });
});

it("restores nothing for another user", async () => {
  await fetchData("booking", "confirmed", HIGH_PRIORITY_PERSISTED_QUERY);

  expect(await restoreCache({ userId: "beatriz" })).toEqual({});
});

it("evicts the oldest normal-priority query when three of 400 kB exceed the limit", async () => {
  const data = "x".repeat(400_000);
  await fetchData("booking", data, HIGH_PRIORITY_PERSISTED_QUERY);
  jest.advanceTimersByTime(1);
  await fetchData("olderOffice", data, PERSISTED_QUERY);
  jest.advanceTimersByTime(1);
  await fetchData("newerOffice", data, PERSISTED_QUERY);

  expect(Object.keys(await restoreCache())).toEqual(["booking", "newerOffice"]);
});

it("keeps a 200 kB agenda beside a newer 800 kB list of the same priority", async () => {
  const items = Array.from({ length: 8 }, () => "x".repeat(100_000));
  await fetchData("agenda", "x".repeat(200_000), HIGH_PRIORITY_PERSISTED_QUERY);
  jest.advanceTimersByTime(1);
  await fetchData(
    "list",
    { pages: [{ items }], pageParams: [undefined] },
    HIGH_PRIORITY_PERSISTED_QUERY,
  );

  expect(Object.keys(await restoreCache())).toEqual(["agenda", "list"]);
});

it("keeps the first 5 of 7 pages", async () => {
  const pages = [1, 2, 3, 4, 5, 6, 7];
  await fetchData("list", { pages, pageParams: pages }, PERSISTED_QUERY);

  expect((await restoreCache()).list.pages).toEqual([1, 2, 3, 4, 5]);
});

it("keeps the first 5 of 10 list items of 100 kB that exceed the limit", async () => {
  const items = Array.from({ length: 10 }, (_, id) => ({ id, text: "x".repeat(100_000) }));
  await fetchData(
    "list",
    { pages: [{ items }], pageParams: [undefined] },
    HIGH_PRIORITY_PERSISTED_QUERY,
  );

  const [page] = (await restoreCache()).list.pages;

  expect(page.items.map(({ id }) => id)).toEqual([0, 1, 2, 3, 4]);
});
