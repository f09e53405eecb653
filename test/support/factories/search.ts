import { getSuccessBody } from "./apiClient";

export const MANAUS = { city: "Manaus", uf: "AM", lat: -3.1019, lng: -60.025 };
export const RIO_BRANCO = { city: "Rio Branco", uf: "AC", lat: -9.9747, lng: -67.81 };
export const CAMPINAS = { city: "Campinas", uf: "SP", lat: -22.9056, lng: -47.0608 };

export async function searchOffices(viewer, query = {}) {
  const { items } = await getSuccessBody(viewer.get(`/offices?${new URLSearchParams(query)}`));
  return items;
}

export async function searchTitles(viewer, query = {}) {
  return (await searchOffices(viewer, query)).map((card) => card.title);
}

/** Follows `nextCursor` to the end of a list. */
export async function listAllPages(viewer, path, query = {}) {
  const items = [];
  let cursor = "";
  do {
    const page = await getSuccessBody(
      viewer.get(`${path}?${new URLSearchParams({ ...query, cursor })}`),
    );
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
