import { focusManager } from "@tanstack/react-query";
import dayjs from "dayjs";
import { useSyncExternalStore } from "react";

import { getServerTime } from "@/services/serverClock";

function getTomorrow(): string {
  return dayjs(getServerTime()).add(1, "day").format("YYYY-MM-DD");
}

/** Tomorrow in the phone's time zone. It is read again on return to the foreground. */
export function useFirstBookableDate(): string {
  return useSyncExternalStore(focusManager.subscribe, getTomorrow);
}
