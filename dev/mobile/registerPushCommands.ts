import { isRunningInExpoGo } from "expo";
import { registerDevMenuItems } from "expo-dev-client";

import type { PushMessage } from "@/services/types";

import type { FakePushGateway } from "./fakes/createFakePushGateway";

/**
 * Defines `firePush({ wasTapped, bookingId })` for the debugger's console. A development
 * build also gets two items in its dev menu.
 */
export function registerPushCommands(pushGateway: FakePushGateway): void {
  function firePush(message: Partial<PushMessage> = {}): void {
    pushGateway.fireMessage({ wasTapped: false, bookingId: null, ...message });
  }

  Object.assign(globalThis, { firePush });
  if (isRunningInExpoGo()) return;
  void registerDevMenuItems([
    { name: "Receive a test push", shouldCollapse: true, callback: () => firePush() },
    {
      name: "Tap a test push",
      shouldCollapse: true,
      callback: () => firePush({ wasTapped: true }),
    },
  ]);
}
