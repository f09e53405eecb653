import { expect, it } from "vitest";

import { createApiClient } from "../../support/factories/apiClient";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

it.each([
  [
    "/return/bookings/5f0c1f0e-8b1a-4c57-9a53-0d3c6a1b2e47",
    "pt-BR",
    "Você também pode fechar esta página.",
  ],
  ["/return/payout", "en", "You can also close this page."],
])("says on %s in %s that the page can be closed", async (path, language, expectedText) => {
  const response = await createApiClient(server).get(path, { "accept-language": language });

  expect(response.text).toContain(expectedText);
});
