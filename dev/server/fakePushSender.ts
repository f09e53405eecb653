import type { PushMessage, PushSender } from "@meumocho/server/adapters/pushSender";

export interface FakePushSender extends PushSender {
  /** Oldest first. */
  messages: PushMessage[];
  /** The `pushId`s of uninstalled apps. */
  unregisteredPushIds: Set<string>;
}

export function createFakePushSender(): FakePushSender {
  const messages: PushMessage[] = [];
  const unregisteredPushIds = new Set<string>();
  return {
    messages,
    unregisteredPushIds,
    async send(message) {
      if (unregisteredPushIds.has(message.pushId)) return "unregistered";
      messages.push(message);
      return "sent";
    },
  };
}
