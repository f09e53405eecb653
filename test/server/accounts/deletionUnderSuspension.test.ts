import { describe, expect, it } from "vitest";

import { createApiClient } from "../../support/factories/apiClient";
import { runDueJobs } from "../../support/factories/clock";
import { readEmailCode } from "../../support/factories/emailCodes";
import { createPublishedOffice } from "../../support/factories/offices";
import { createDentist } from "../../support/factories/users";
import { runOperatorCommand, selectOperatorView } from "../../support/server/operator";
import { setUpTestServer } from "../../support/server/testServer";

const server = setUpTestServer();

async function createSuspendedUser() {
  const dentist = await createDentist(server);
  await runOperatorCommand(server, "suspend-user", dentist.id, "--reason=False CRO");
  return dentist;
}

describe("a suspended user's deletion on the website", () => {
  function postForm(path, fields) {
    return createApiClient(server).post(`${path}?language=en`, String(new URLSearchParams(fields)));
  }

  async function submitDeletion({ user: { email } }) {
    await runDueJobs(server);
    await postForm("/account-deletion/code", { email });
    return postForm("/account-deletion", { email, code: await readEmailCode(server, email) });
  }

  it("is refused, and refers to support", async () => {
    const response = await submitDeletion(await createSuspendedUser());

    expect(response).toMatchObject({
      status: 403,
      text: expect.stringContaining("Ask support to delete it"),
    });
  });

  it("keeps the audit log's reason", async () => {
    await submitDeletion(await createSuspendedUser());

    expect(await selectOperatorView(server, "audit_log")).toMatchObject([{ reason: "False CRO" }]);
  });
});

it("lets the owner of a suspended office delete their account", async () => {
  const { owner, office } = await createPublishedOffice(server);
  await runOperatorCommand(server, "suspend-office", office.id);

  expect((await owner.delete("/me")).status).toBe(204);
});

describe("delete-user", () => {
  it("deletes a suspended account", async () => {
    const { id } = await createSuspendedUser();

    await runOperatorCommand(server, "delete-user", id);

    expect(await selectOperatorView(server, "accounts")).toEqual([]);
  });

  it("refuses an account that is not suspended", async () => {
    const { id } = await createDentist(server);

    await expect(runOperatorCommand(server, "delete-user", id)).rejects.toThrow(
      `User ${id} is not suspended`,
    );
  });
});
