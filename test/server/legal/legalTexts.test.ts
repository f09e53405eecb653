import { describe, expect, it } from "vitest";

import { createApiClient, getSuccessBody } from "../../support/factories/apiClient";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer({
  COMPANY_NAME: "Lima & Souza <Ltda>",
  SUPPORT_EMAIL: "ajuda@example.com",
});
const anonymous = createApiClient(server);

async function readParagraphs(language, documentName) {
  const texts = await getSuccessBody(anonymous.get(`/legal?language=${language}`));
  return texts[documentName].sections.flatMap((section) => section.paragraphs);
}

describe("GET /legal", () => {
  it("returns the configured company and support contact", async () => {
    expect((await anonymous.get("/legal")).body).toMatchObject({
      company: { name: "Lima & Souza <Ltda>" },
      supportEmail: "ajuda@example.com",
    });
  });

  it.each([
    ["pt-BR", /Marco Civil.*endereço IP.*por 6 meses/],
    ["en", /Marco Civil.*IP address.*for 6 months/],
  ])("discloses the access records and their retention in %s", async (language, expectedText) => {
    expect((await readParagraphs(language, "privacyNotice")).join()).toMatch(expectedText);
  });

  it("credits IBGE and GeoNames", async () => {
    expect((await anonymous.get("/legal")).body.dataCredits).toMatchObject([
      { name: "IBGE" },
      { name: "GeoNames" },
    ]);
  });

  it.each([
    ["", "en-US,en;q=0.9", "Terms of use"],
    ["", "pt-PT,en;q=0.5", "Termos de uso"],
    ["", "fr", "Termos de uso"],
    ["?language=pt-BR", "en", "Termos de uso"],
  ])("answers the query %j with Accept-Language %s as %j", async (query, header, expectedTitle) => {
    const response = await anonymous.get(`/legal${query}`, { "accept-language": header });

    expect(response.body.terms.title).toBe(expectedTitle);
  });

  it.each([
    "service fee of 10%",
    "30 minutes for Pix",
    "more than 48 hours",
    "from R$20 to R$5,000",
  ])("states %j in the terms", async (figure) => {
    expect((await readParagraphs("en", "terms")).join()).toContain(figure);
  });

  it.each(["terms", "privacyNotice"])(
    "has the same figures per paragraph of %s in both languages",
    async (name) => {
      const extractFigures = (paragraph) => paragraph.match(/\d+/g);

      const portugueseFigures = (await readParagraphs("pt-BR", name)).map(extractFigures);

      expect(portugueseFigures).toEqual((await readParagraphs("en", name)).map(extractFigures));
    },
  );
});

describe("legal web pages", () => {
  it.each([
    ["/legal/terms", "<h2>Cancelamentos e reembolsos</h2>"],
    ["/legal/privacy?language=en", "<h2>Your rights</h2>"],
  ])("serves %s with %s", async (path, heading) => {
    const response = await anonymous.get(path);

    expect(response.type).toBe("text/html");
    expect(response.text).toContain(heading);
  });

  it("escapes the company name", async () => {
    expect((await anonymous.get("/legal/terms")).text).toContain("Lima &amp; Souza &lt;Ltda&gt;");
  });
});
