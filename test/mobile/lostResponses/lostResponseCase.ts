import { endpoints, type Endpoints } from "@meumocho/contracts";
import { screen } from "@testing-library/react-native";

import { type setUpAppTests, waitUntilIdle } from "../../support/app";
import type { FakeDevice } from "../../support/app/fakes/createFakeDevice";

interface LostResponseSteps {
  device: FakeDevice;
  /** Sends the request. The server processes it, then the connection fails until `retry`. */
  submit(): Promise<unknown>;
  /** The user's action after the connection is restored. Defaults to `submit`. */
  retry?(): Promise<unknown>;
  /** Mutations that stay pending until `retry`, because they await a dialog. */
  blockedMutationCount?: number;
  /** Asserts that the screen shows what the server has. */
  verify(): unknown;
}

/** By endpoint name. A case launches the app and stops just before the request. */
export type LostResponseCases = {
  [Name in keyof Endpoints]?: (
    server: ReturnType<typeof setUpAppTests>,
  ) => Promise<LostResponseSteps>;
};

export function defineLostResponseTests(server, cases: LostResponseCases) {
  it.each(Object.entries(cases))(
    "shows the server's state after a lost response to %s and a retry",
    async (endpointName, setUpCase) => {
      const { method, path } = endpoints[endpointName];
      const pattern = new RegExp(`^${method.toUpperCase()} ${path.replace(/:\w+/g, "[^/]+")}$`);
      const {
        device,
        submit,
        retry = submit,
        blockedMutationCount,
        verify,
      } = await setUpCase(server);
      await waitUntilIdle({ blockedMutationCount });

      const outage = device.network.startOutageAfter(pattern);
      await submit();
      await waitUntilIdle({ blockedMutationCount });
      expect(outage.getLostStatus()).toBeLessThan(300);
      outage.end();
      await retry();
      await waitUntilIdle();

      await verify();
      expect(screen.queryAllByRole("alert").map((alert) => alert.props.children)).toEqual([]);
    },
  );
}
