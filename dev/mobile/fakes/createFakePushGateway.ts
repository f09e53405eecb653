import type { PushGateway, PushMessage } from "@/services/types";

export interface FakePushGateway extends PushGateway {
  /** A tapped message with no subscriber goes to the first one, as after a cold start. */
  fireMessage(message: PushMessage): void;
}

export function createFakePushGateway(): FakePushGateway {
  const callbacks = new Set<(message: PushMessage) => void>();
  let launchMessage: PushMessage | null = null;

  return {
    register: async () => "fake-push-id",
    onMessage(callback) {
      callbacks.add(callback);
      if (launchMessage) callback(launchMessage);
      launchMessage = null;
      return () => callbacks.delete(callback);
    },
    fireMessage(message) {
      if (callbacks.size === 0 && message.wasTapped) launchMessage = message;
      for (const callback of callbacks) callback(message);
    },
  };
}
