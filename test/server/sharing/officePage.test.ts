import { randomUUID } from "node:crypto";

import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { createApiClient, getSuccessBody } from "../../support/factories/apiClient";
import { openPeriods, setSchedule } from "../../support/factories/availability";
import {
  createDraftOffice,
  createPublishedOffice,
  uploadPhotos,
} from "../../support/factories/offices";
import { restrictPayoutAccount } from "../../support/server/payoutAccounts";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

function fetchPage(officeId, headers = {}) {
  return createApiClient(server).get(`/share/offices/${officeId}`, headers);
}

function fetchCover(officeId) {
  return createApiClient(server).get(`/share/offices/${officeId}/cover.jpg`);
}

function readOpenGraphTags(page) {
  const [head] = page.text.split("</head>");
  const tags = head.matchAll(/<meta property="og:(\w+)" content="([^"]*)"/g);
  return Object.fromEntries([...tags].map(([, name, content]) => [name, content]));
}

describe("GET /share/offices/:id", () => {
  it("has the Open Graph tags of a link preview", async () => {
    const { office } = await createPublishedOffice(server);
    const { origin } = new URL(office.media[0].url);

    expect(readOpenGraphTags(await fetchPage(office.id))).toEqual({
      type: "website",
      site_name: "Meu Mocho",
      url: `${origin}/share/offices/${office.id}`,
      title: "Consultório na Paulista",
      description: "A partir de R$\u00a0200 · Bela Vista, São Paulo - SP",
      image: `${origin}/share/offices/${office.id}/cover.jpg`,
    });
  });

  it("follows Accept-Language", async () => {
    const { office } = await createPublishedOffice(server);

    expect((await fetchPage(office.id, { "accept-language": "en" })).text).toContain("From R$200");
  });

  it("links to the office in the app", async () => {
    const { office } = await createPublishedOffice(server);

    expect((await fetchPage(office.id)).text).toContain(`href="meumocho://offices/${office.id}"`);
  });

  it("has no street, complement, CEP, point, door code or owner", async () => {
    const { office } = await createPublishedOffice(server);

    expect((await fetchPage(office.id)).text).not.toMatch(
      /Avenida Paulista|Sala 42|01310-?200|-23\.5|-46\.6|senha da porta|Carlos|912345678|@example/,
    );
  });

  it("keeps markup in a title as text", async () => {
    const { office } = await createPublishedOffice(server, { title: 'Sala "A" <b>nova</b>' });

    const { title } = readOpenGraphTags(await fetchPage(office.id));

    expect(title).toBe("Sala &quot;A&quot; &lt;b&gt;nova&lt;/b&gt;");
  });

  it.each([
    [
      "is paused",
      ({ owner, office }) => owner.patch(`/offices/${office.id}`, { status: "paused" }),
    ],
    ["has a restricted payout account", ({ owner }) => restrictPayoutAccount(server, owner)],
    ["has no open period", (ownedOffice) => setSchedule(ownedOffice, { weekdays: [] })],
  ])("answers 404 for the page and the cover of an office that %s", async (_state, hideOffice) => {
    const { owner, office } = await createPublishedOffice(server);

    await hideOffice({ owner, office });

    const responses = [await fetchPage(office.id), await fetchCover(office.id)];
    expect(responses.map((response) => response.status)).toEqual([404, 404]);
  });

  it("shows an office whose only bookable period is an opening", async () => {
    const { owner, office } = await createPublishedOffice(server);
    await setSchedule({ owner, office }, { weekdays: [] });

    await openPeriods({ owner, office }, "2027-03-09", ["evening"]);

    expect((await fetchPage(office.id)).text).toContain("A partir de R$\u00a0250");
  });

  it("answers a draft as it answers an unknown id", async () => {
    const { office } = await createDraftOffice(server);

    expect((await fetchPage(office.id)).text).toBe((await fetchPage(randomUUID())).text);
  });

  it("answers a truncated link with the 404 page", async () => {
    expect(await fetchPage("1f0c9a52-77")).toMatchObject({
      status: 404,
      text: expect.stringContaining("<h1>Consultório indisponível</h1>"),
    });
  });
});

describe("GET /share/offices/:id/cover.jpg", () => {
  it("is an 800 × 600 JPEG for a cover of 1,600 × 1,200", async () => {
    const { owner, office } = await createDraftOffice(server);
    const photo = await sharp({
      create: { width: 1600, height: 1200, channels: 3, background: "teal" },
    })
      .jpeg()
      .toBuffer();
    await getSuccessBody(owner.upload(`/offices/${office.id}/media`, photo, "cover.jpg"));
    await uploadPhotos(owner, office.id, 2);
    await getSuccessBody(owner.patch(`/offices/${office.id}`, { status: "published" }));

    const cover = await getSuccessBody(fetchCover(office.id));

    expect(await sharp(cover).metadata()).toMatchObject({
      format: "jpeg",
      width: 800,
      height: 600,
    });
  });
});
