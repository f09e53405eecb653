import { randomUUID } from "node:crypto";

import type { PushMessage, PushSender } from "@meumocho/server/adapters/pushSender";
import { describe, expect, it } from "vitest";

type Device = Pick<PushMessage, "pushId" | "platform">;

interface PushSandbox {
  sender: PushSender;
  getRegisteredDevice(): Promise<Device>;
  /** A device whose app was uninstalled. */
  getUnregisteredDevice(): Promise<Device>;
  /** Waits for the next message that `device` receives. */
  receiveMessage(device: Device): Promise<Pick<PushMessage, "title" | "body" | "data">>;
}

function buildMessage(device: Device): PushMessage {
  return {
    ...device,
    title: "Reserva confirmada",
    body: 'Consultório "São João" & Cia 🦷',
    data: {
      bookingId: randomUUID(),
      officeId: randomUUID(),
      date: "2027-03-09",
      period: "morning",
    },
  };
}

/** The behaviour that the server requires of every PushSender. */
export function describePushSenderContract(name: string, getSandbox: () => PushSandbox) {
  describe(`PushSender contract: ${name}`, () => {
    async function sendToRegisteredDevice() {
      const { sender, getRegisteredDevice, receiveMessage } = getSandbox();
      const device = await getRegisteredDevice();
      const message = buildMessage(device);
      const result = await sender.send(message);
      return { message, result, receivedMessage: await receiveMessage(device) };
    }

    it('resolves to "sent" for a registered pushId', async () => {
      const { result } = await sendToRegisteredDevice();

      expect(result).toBe("sent");
    });

    it("delivers the title and the body unchanged", async () => {
      const { receivedMessage } = await sendToRegisteredDevice();

      expect(receivedMessage).toMatchObject({
        title: "Reserva confirmada",
        body: 'Consultório "São João" & Cia 🦷',
      });
    });

    it("delivers data with the message", async () => {
      const { message, receivedMessage } = await sendToRegisteredDevice();

      expect(receivedMessage.data).toMatchObject(message.data);
    });

    it('resolves to "unregistered" for the pushId of an uninstalled app', async () => {
      const { sender, getUnregisteredDevice } = getSandbox();

      const result = await sender.send(buildMessage(await getUnregisteredDevice()));

      expect(result).toBe("unregistered");
    });
  });
}
