import type { Endpoints } from "@meumocho/contracts";

import type { setUpAppTests } from "../../support/app";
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
