import { getSuccessBody } from "./apiClient";
import { createOwner } from "./users";

/** A 4×3 PNG of one colour. */
export const TINY_PHOTO = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEElEQVQImWNwWTUTjhhwcgBhoBJV6dcz5AAAAABJRU5ErkJggg==",
  "base64",
);

export function buildOfficeBody(overrides = {}) {
  return {
    title: "Consultório na Paulista",
    description: "Sala equipada, a dois minutos do metrô.",
    street: "Avenida Paulista",
    number: "1578",
    complement: "Sala 42",
    neighbourhood: "Bela Vista",
    city: "São Paulo",
    uf: "SP",
    cep: "01310200",
    lat: -23.561414,
    lng: -46.655881,
    equipment: ["autoclave", "wifi"],
    rules: "Deixe a sala limpa.",
    arrivalInstructions: "A senha da porta é 4821.",
    prices: [
      { period: "morning", priceCents: 20_000 },
      { period: "afternoon", priceCents: 20_000 },
      { period: "evening", priceCents: 25_000 },
      { period: "full_day", priceCents: 50_000 },
    ],
    ...overrides,
  };
}

/** Returns the Media records. */
export async function uploadPhotos(owner, officeId, photoCount) {
  const media = [];
  while (media.length < photoCount) {
    media.push(
      await getSuccessBody(owner.upload(`/offices/${officeId}/media`, TINY_PHOTO, "photo.png")),
    );
  }
  return media;
}

/** A draft that lacks only photos. Without `owner`, it creates a verified one. */
export async function createDraftOffice(server, { owner, ...fields } = {}) {
  owner ??= await createOwner(server);
  const office = await getSuccessBody(owner.post("/offices", buildOfficeBody(fields)));
  return { owner, office };
}

export async function createPublishedOffice(server, options = {}) {
  const { owner, office: draft } = await createDraftOffice(server, options);
  await getSuccessBody(owner.post(`/dev/offices/${draft.id}/photos`));
  const office = await getSuccessBody(owner.patch(`/offices/${draft.id}`, { status: "published" }));
  return { owner, office };
}
