import { beforeAll, describe, expect, it } from "vitest";

import { getAvailablePeriods } from "../../support/factories/availability";
import { postLogin } from "../../support/factories/users";
import { officeIds } from "./fixtures/0.1.0/ids.json";
import { setUpUpgradedServer } from "./upgradedServer";

const server = setUpUpgradedServer(beforeAll);
const { users } = server;

describe("an account of 0.1.0", () => {
  it("keeps its session and profile", async () => {
    const response = await users.ana.get("/me");

    expect(response.body).toMatchObject({
      fullName: "Ana Souza",
      email: "ana@example.com",
      isEmailConfirmed: true,
      hasPasskey: true,
      phone: "+5511987654321",
      cro: "123456",
      croUf: "SP",
      taxId: "52998224725",
      roles: ["dentist"],
    });
  });

  it("keeps its preferences", async () => {
    const response = await users.bruno.get("/me");

    expect(response.body).toMatchObject({ language: "en", isPushEnabled: false });
  });

  it("signs in with its password", async () => {
    const response = await postLogin(server, "carlos@example.com");

    expect(response.body.user).toMatchObject({ fullName: "Carlos Lima", payoutVerified: true });
  });

  it.each([
    ["/me/passkeys", "ana", { deviceName: "Pixel 8" }],
    ["/me/favourites", "ana", { title: "Consultório na Paulista" }],
    ["/me/user-blocks", "bruno", { officeTitle: "Sala da Marta" }],
  ])("keeps the item of %s", async (path, userName, item) => {
    const response = await users[userName].get(path);

    expect(response.body.items).toMatchObject([item]);
  });

  it("stays deleted", async () => {
    const response = await postLogin(server, "davi@example.com");

    expect(response.status).toBe(401);
  });
});

describe("an office of 0.1.0", () => {
  it("keeps its texts, address, prices and rating", async () => {
    const response = await users.carlos.get(`/offices/${officeIds.paulista}`);

    expect(response.body).toMatchObject({
      status: "published",
      title: "Consultório na Paulista",
      description: "Sala equipada, a dois minutos do metrô.",
      arrivalInstructions: "A senha da porta é 4821.",
      equipment: ["autoclave", "wifi"],
      street: "Avenida Paulista",
      number: "1578",
      neighbourhood: "Bela Vista",
      lat: -23.561414,
      prices: [
        { period: "morning", priceCents: 20_000 },
        { period: "afternoon", priceCents: 20_000 },
        { period: "evening", priceCents: 25_000 },
        { period: "full_day", priceCents: 50_000 },
      ],
      media: [{ position: 0 }, { position: 1 }, { position: 2 }],
      ratingAvg: 5,
      isBookable: true,
    });
  });

  it.each([
    ["draft", "carlos", { status: "draft", title: "Rascunho" }],
    ["suspended", "marta", { status: "paused", isSuspended: true }],
  ])("stays %s", async (name, userName, expected) => {
    const response = await users[userName].get(`/offices/${officeIds[name]}`);

    expect(response.body).toMatchObject(expected);
  });

  it.each(["url", "thumbnailUrl"])("serves the %s of its photo", async (field) => {
    const { body: office } = await users.ana.get(`/offices/${officeIds.paulista}`);

    const response = await fetch(office.media[0][field]);

    expect(response.status).toBe(200);
  });

  it("keeps its review", async () => {
    const response = await users.bruno.get(`/offices/${officeIds.paulista}/reviews`);

    expect(response.body.items).toMatchObject([
      { stars: 5, text: "Sala impecável.", authorName: "Ana S." },
    ]);
  });

  it.each([
    ["blocks", "paulista", "2027-03-05", ["afternoon"]],
    ["booked slots", "paulista", "2027-03-03", []],
    ["closed weekdays", "manaus", "2027-03-06", []],
    ["closed holidays", "manaus", "2027-04-21", []],
  ])("keeps its %s", async (_description, name, date, periods) => {
    expect(await getAvailablePeriods(users.ana, { id: officeIds[name] }, date)).toEqual(periods);
  });

  it.each([
    ["uf=AM", ["Sala em Manaus"]],
    ["uf=SP&date=2027-03-04&period=morning", ["Consultório na Paulista", "Sala da Marta"]],
    ["uf=SP&date=2027-03-05&period=morning", ["Sala da Marta"]],
  ])("is found by the search %s", async (query, titles) => {
    const response = await users.ana.get(`/offices?${query}`);

    expect(response.body.items.map((office) => office.title)).toEqual(titles);
  });
});
