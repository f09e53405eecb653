import type { PushMessage, PushSender } from "@meumocho/server/adapters/pushSender";

export interface FakePushSender extends PushSender {
  /** Oldest first. */
  messages: PushMessage[];
}

/** Keeps the messages that it is given. */
export function createFakePushSender(): FakePushSender {
  const messages: PushMessage[] = [];
  return {
    messages,
    async send(message) {
      messages.push(message);
      return "sent";
    },
  };
}
