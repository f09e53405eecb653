// A PUSH_SENDER_MODULE that prints each message.
import type { PushSender } from "@meumocho/server/adapters/pushSender";

const pushSender: PushSender = {
  async send(pushMessage) {
    console.log(JSON.stringify({ pushMessage }));
    return "sent";
  },
};

export default pushSender;
