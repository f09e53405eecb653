import { describe, expect, it } from "vitest";

import { createApiClient, getSuccessBody } from "../../support/factories/apiClient";
import { createConfirmedBooking } from "../../support/factories/bookings";
import { runDueJobs } from "../../support/factories/clock";
import { readEmailCode, requestResetCode } from "../../support/factories/emailCodes";
import { createDentist, createUser } from "../../support/factories/users";
import { setUpTestServer } from "../../support/server/testServer";

const EMAIL = "ana@example.com";

const server = setUpTestServer();

function postForm(path, fields) {
  return createApiClient(server).post(`${path}?language=en`, String(new URLSearchParams(fields)));
}

function submitEmail(email = EMAIL) {
  return postForm("/account-deletion/code", { email });
}

function submitCode(code) {
  return postForm("/account-deletion", { email: EMAIL, code });
}

async function requestDeletionCode() {
  await runDueJobs(server);
  await submitEmail();
  return readEmailCode(server, EMAIL);
}

describe("account deletion page", () => {
  it("shows the same page whether or not the e-mail has an account", async () => {
    const responseWithoutAccount = await submitEmail();
    await createUser(server, { email: EMAIL });

    expect(await submitEmail()).toMatchObject({ status: 200, text: responseWithoutAccount.text });
  });

  it("keeps an invalid e-mail in the form, as text", async () => {
    const response = await submitEmail('"><b>ana');

    expect(response.status).toBe(422);
    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;ana"');
  });

  it("refuses a post without a form with 422", async () => {
    expect((await createApiClient(server).post("/account-deletion")).status).toBe(422);
  });

  it("refuses the 6th code in an hour with a page and Retry-After", async () => {
    await Promise.all(Array.from({ length: 5 }, () => submitEmail()));

    expect(await submitEmail()).toMatchObject({
      status: 429,
      headers: { "retry-after": "3600" },
      text: expect.stringContaining("too many codes"),
    });
  });

  it("keeps the account for a password reset code", async () => {
    const client = await createUser(server, { email: EMAIL });

    const response = await submitCode(await requestResetCode(server, EMAIL));

    expect(response.text).toContain("This code is wrong or has expired");
    expect((await client.get("/me")).status).toBe(200);
  });

  it("confirms the deletion again when the same form is re-posted", async () => {
    await createUser(server, { email: EMAIL });
    const code = await requestDeletionCode();
    await submitCode(code);

    expect((await submitCode(code)).text).toContain("Your account has been deleted.");
  });

  it("does not reveal a deletion to a wrong code", async () => {
    await createUser(server, { email: EMAIL });
    await submitCode(await requestDeletionCode());

    expect((await submitCode("00000000")).text).toContain("This code is wrong or has expired");
  });

  it("refuses a used code once a new account has the e-mail", async () => {
    await createUser(server, { email: EMAIL });
    const code = await requestDeletionCode();
    await submitCode(code);
    await createUser(server, { email: EMAIL });

    expect((await submitCode(code)).text).toContain("This code is wrong or has expired");
  });

  it("lists the confirmed booking that prevents the deletion", async () => {
    await createConfirmedBooking(server, {
      dentist: await createDentist(server, { email: EMAIL }),
    });

    const response = await submitCode(await requestDeletionCode());

    expect(response.status).toBe(409);
    expect(response.text).toContain("Consultório na Paulista · March 8, 2027");
  });

  it("accepts the same code once that booking is cancelled", async () => {
    const dentist = await createDentist(server, { email: EMAIL });
    const { booking } = await createConfirmedBooking(server, { dentist });
    const code = await requestDeletionCode();
    await submitCode(code);

    await getSuccessBody(dentist.post(`/bookings/${booking.id}/cancel`));

    expect((await submitCode(code)).text).toContain("Your account has been deleted.");
  });
});
