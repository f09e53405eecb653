import { describe, expect, it } from "vitest";

import { setUpBrowser } from "../support/browser";
import { runDueJobs } from "../support/factories/clock";
import { readEmailCode } from "../support/factories/emailCodes";
import { createUser } from "../support/factories/users";
import { setUpTestServer } from "../support/server/testServer";

const server = setUpTestServer();
const browser = setUpBrowser();

describe("account deletion page in Chromium", () => {
  it("deletes the account with its e-mail and the e-mailed code", async () => {
    const { page } = browser;
    const client = await createUser(server, { email: "ana@example.com" });
    await runDueJobs(server);

    await page.goto(`${server.url}/account-deletion`);
    await page.getByLabel("E-mail da conta").fill("Ana@Example.com");
    await page.getByRole("button", { name: "Enviar código" }).click();
    await page.getByText("enviamos um código").waitFor();
    await page
      .getByLabel("Código de 8 dígitos")
      .fill(await readEmailCode(server, "ana@example.com"));
    await page.getByRole("button", { name: "Excluir minha conta" }).click();

    expect(await page.getByRole("status").textContent()).toBe("Sua conta foi excluída.");
    expect((await client.get("/me")).status).toBe(401);
  });
});
