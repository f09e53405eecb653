import { useMutation } from "@tanstack/react-query";
import { renderAsync, screen } from "@testing-library/react-native";

import { ReauthenticationDialog } from "@/components/auth/ReauthenticationDialog";
import { Button, Text } from "@/components/ui";
import { useApi } from "@/providers/ApiContext";
import { AppProviders } from "@/providers/AppProviders";
import { useIsReauthenticating } from "@/stores/reauthenticationStore";

import { fillFields, pressControl, setUpAppTests } from "../../support/app";
import { createFakeDevice } from "../../support/app/fakes/createFakeDevice";
import { advanceClock } from "../../support/factories/clock";
import { createAdvertiser, PASSWORD } from "../../support/factories/users";

const server = setUpAppTests();

function ProtectedCall() {
  const api = useApi();
  const { mutate, status } = useMutation({ mutationFn: () => api.createPayoutLink() });
  const isReauthenticating = useIsReauthenticating();
  return (
    <>
      <Button label="Call" onPress={mutate} />
      <Text>{status}</Text>
      {isReauthenticating && <ReauthenticationDialog />}
    </>
  );
}

async function startCallElevenMinutesAfterSignIn() {
  const { session } = await createAdvertiser(server);
  const { services, network } = createFakeDevice(server.url, {});
  await services.tokenStorage.setRefreshToken(session.refreshToken);
  await advanceClock(server, { minutes: 11 });
  await renderAsync(
    <AppProviders services={services}>
      <ProtectedCall />
    </AppProviders>,
  );
  await pressControl("Call");
  return network;
}

it("repeats the call after the password is confirmed, with no refresh in between", async () => {
  const network = await startCallElevenMinutesAfterSignIn();

  await fillFields({ Password: PASSWORD });
  await pressControl("Confirm");

  await screen.findByText("success");
  expect(network.requests.slice(-3)).toEqual([
    "POST /me/payout-link",
    "POST /auth/reauthenticate",
    "POST /me/payout-link",
  ]);
});

it("stays open with a field error for a wrong password", async () => {
  await startCallElevenMinutesAfterSignIn();

  await fillFields({ Password: "wrong password" });
  await pressControl("Confirm");

  expect(await screen.findByText("Wrong password.")).toBeOnTheScreen();
});

it("fails the call when the dialog is cancelled", async () => {
  await startCallElevenMinutesAfterSignIn();

  await pressControl("Cancel");

  expect(await screen.findByText("error")).toBeOnTheScreen();
});
