import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";

import { pushGateway } from "@/services/pushGateway";
import { restoreStores } from "@/storage/persistedStore";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPermissionsAsync: async () => ({ granted: true }),
  getDevicePushTokenAsync: async () => ({ data: "device-token" }),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));
const Notifications = jest.requireMock("expo-notifications");

const DATA = { bookingId: "0b0e7c52-5f0c-4a57-9d53-3f2a8f1c6e11" };
const TAP = { notification: { request: { content: { data: DATA } } } };

function subscribe() {
  const callback = jest.fn();
  const unsubscribe = pushGateway.onMessage(callback);
  const [emitArrival] = Notifications.addNotificationReceivedListener.mock.lastCall;
  const [emitTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  return { callback, unsubscribe, emitArrival, emitTap };
}

describe("register", () => {
  beforeEach(() => AsyncStorage.clear().then(restoreStores));

  it("resolves with the device's push token", async () => {
    expect(await pushGateway.register()).toBe("device-token");
  });

  it("rejects when the permission is denied", async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ status: "denied" });

    await expect(pushGateway.register()).rejects.toThrow("Notification permission is denied");
  });

  it("prompts only on the first of two calls", async () => {
    await pushGateway.register();
    await pushGateway.register();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it("creates the default channel on Android", async () => {
    const platform = jest.replaceProperty(Platform, "OS", "android");

    await pushGateway.register();
    platform.restore();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("default", {
      name: "Meu Mocho",
      importance: 6,
    });
  });
});

describe("onMessage", () => {
  it.each([
    ["the content", { content: { data: DATA }, trigger: { type: "push" } }],
    ["the APNs payload", { content: { data: null }, trigger: { payload: { aps: {}, ...DATA } } }],
  ])("reads the data of a foreground message from %s", (_source, request) => {
    const { callback, emitArrival } = subscribe();

    emitArrival({ request });

    expect(callback.mock.calls).toEqual([[{ wasTapped: false, ...DATA }]]);
  });

  it("reads the office and the slot of a slot_available message", () => {
    const { callback, emitArrival } = subscribe();
    const data = { officeId: DATA.bookingId, date: "2027-03-09", period: "afternoon" };

    emitArrival({ request: { content: { data } } });

    expect(callback).toHaveBeenCalledWith({
      wasTapped: false,
      bookingId: null,
      availableSlot: data,
    });
  });

  it("replaces a malformed bookingId with null", () => {
    const { callback, emitArrival } = subscribe();

    emitArrival({ request: { content: { data: { bookingId: "../profile" } } } });

    expect(callback).toHaveBeenCalledWith({ wasTapped: false, bookingId: null });
  });

  it("marks a tapped message", () => {
    const { callback, emitTap } = subscribe();

    emitTap(TAP);

    expect(callback.mock.calls).toEqual([[{ wasTapped: true, ...DATA }]]);
  });

  it("consumes the tap that launched the app", () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(TAP);

    const { callback } = subscribe();

    expect(callback.mock.calls).toEqual([[{ wasTapped: true, ...DATA }]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it.each(["addNotificationReceivedListener", "addNotificationResponseReceivedListener"])(
    "removes the subscription of %s on unsubscribe",
    (method) => {
      subscribe().unsubscribe();

      expect(Notifications[method].mock.results[0].value.remove).toHaveBeenCalledTimes(1);
    },
  );
});
