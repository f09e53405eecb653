import { dateField, periodSchema } from "@meumocho/contracts";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";

import { createDeviceStore } from "@/storage/persistedStore";

import { PushPermissionError } from "./PushPermissionError";
import type { PushGateway, PushMessage } from "./types";

// Must equal `defaultChannel` in the Expo configuration.
const ANDROID_CHANNEL_ID = "default";

const pushDataSchema = z.object({ bookingId: z.uuid().nullable().catch(null) });
const availableSlotSchema = z.object({ officeId: z.uuid(), date: dateField, period: periodSchema });

function parseMessage({ request }: Notifications.Notification, wasTapped: boolean): PushMessage {
  // On iOS `content.data` holds only the payload's `body` key. Top-level keys are in the trigger.
  const apnsPayload = request.trigger && "payload" in request.trigger && request.trigger.payload;
  const data = { ...apnsPayload, ...request.content.data };
  const availableSlot = availableSlotSchema.safeParse(data).data;
  return { wasTapped, ...pushDataSchema.parse(data), availableSlot };
}

const promptStore = createDeviceStore("pushPrompt", { wasShown: false });

/** Prompts only once. On Android a request backgrounds the app, and each return registers again. */
async function requestPermissionOnce(): Promise<Notifications.NotificationPermissionsStatus> {
  if (promptStore.getState().wasShown) return Notifications.getPermissionsAsync();

  const permission = await Notifications.requestPermissionsAsync();
  promptStore.setState({ wasShown: true });
  return permission;
}

async function register(): Promise<string> {
  if (Platform.OS === "android") {
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: "Meu Mocho",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  const permission = await requestPermissionOnce();
  if (!permission.granted) {
    throw new PushPermissionError(`Notification permission is ${permission.status}`);
  }
  const token = await Notifications.getDevicePushTokenAsync();
  return token.data;
}

function onMessage(callback: (message: PushMessage) => void): () => void {
  function handleTap(response: Notifications.NotificationResponse): void {
    // The library retains the last tap, which the next subscriber would receive again.
    Notifications.clearLastNotificationResponse();
    callback(parseMessage(response.notification, true));
  }

  // Without a handler, a message that arrives in the foreground is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const tapSubscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  const arrivalSubscription = Notifications.addNotificationReceivedListener((notification) =>
    callback(parseMessage(notification, false)),
  );

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleTap(launchResponse);

  return () => {
    tapSubscription.remove();
    arrivalSubscription.remove();
  };
}

export const pushGateway: PushGateway = { register, onMessage };

export function dismissNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}
