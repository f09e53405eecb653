import { getSuccessBody } from "./apiClient";

/** The user's notifications of one type, newest first. */
export async function listNotifications(user, type) {
  const { items } = await getSuccessBody(user.get("/notifications?limit=100"));
  return items.filter((notification) => notification.type === type);
}

export function registerDevice(user, pushId) {
  return getSuccessBody(user.post("/devices", { pushId, platform: "android" }));
}
