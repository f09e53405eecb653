import { passkeys } from "@/services/passkeys";

jest.mock("react-native-passkeys", () => ({ create: jest.fn(), get: jest.fn() }));
const Passkeys = jest.requireMock("react-native-passkeys");

const OPTIONS = { challenge: "Y2hhbGxlbmdl" };

it("omits null fields and methods from a created credential", async () => {
  Passkeys.create.mockResolvedValue({
    id: "aWQ",
    authenticatorAttachment: null,
    response: { clientDataJSON: "e30", transports: null, getPublicKey: () => "a2V5" },
  });

  expect(await passkeys.createCredential(OPTIONS)).toEqual({
    status: "completed",
    credential: { id: "aWQ", response: { clientDataJSON: "e30" } },
  });
});

it.each([
  ["iOS", "ERR_USER_CANCELLED", "A operação não pôde ser concluída."],
  ["Android", "Passkey Get", "UserCancelled"],
])("reports a cancellation on %s as a result", async (_platform, code, message) => {
  Passkeys.get.mockRejectedValue(Object.assign(new Error(message), { code }));

  expect(await passkeys.getCredential(OPTIONS)).toEqual({ status: "cancelled" });
});

it("reports iOS's ERR_BIOMETRIC as biometrics_unavailable", async () => {
  const error = Object.assign(new Error("Biometrics must be enabled"), { code: "ERR_BIOMETRIC" });
  Passkeys.get.mockRejectedValue(error);

  expect(await passkeys.getCredential(OPTIONS)).toEqual({ status: "biometrics_unavailable" });
});

it("rethrows an error that is not a cancellation", async () => {
  Passkeys.get.mockRejectedValue(new Error("NotConfigured"));

  await expect(passkeys.getCredential(OPTIONS)).rejects.toThrow("NotConfigured");
});
