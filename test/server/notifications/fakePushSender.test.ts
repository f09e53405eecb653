import { createFakePushSender } from "../../../dev/server/fakePushSender";
import { describePushSenderContract } from "../../support/server/pushSenderContract";

describePushSenderContract("fake sender", () => {
  const sender = createFakePushSender();
  sender.unregisteredPushIds.add("uninstalled");
  return {
    sender,
    getRegisteredDevice: async () => ({ pushId: "installed", platform: "ios" }),
    getUnregisteredDevice: async () => ({ pushId: "uninstalled", platform: "ios" }),
    receiveMessage: async ({ pushId }) =>
      sender.messages.findLast((message) => message.pushId === pushId),
  };
});
