import type { Scene } from "../scene";
import { authScenes } from "./auth";
import { calendarScenes } from "./calendar";
import { clinicScenes } from "./clinic";
import { earningsScenes } from "./earnings";
import { bookingScenes } from "./bookings";
import { editorScenes } from "./editor";
import { mediaScenes } from "./media";
import { notificationScenes } from "./notifications";
import { officeScenes } from "./office";
import { profileScenes } from "./profile";
import { refundScenes } from "./refunds";
import { remedyScenes } from "./remedies";
import { rescheduleScenes } from "./reschedule";
import { searchScenes } from "./search";
import { sharingScenes } from "./sharing";
import { slotAlertScenes } from "./slotAlerts";

export const scenes: Scene[] = [
  // One file for each domain.
  ...authScenes,
  ...calendarScenes,
  ...clinicScenes,
  ...earningsScenes,
  ...bookingScenes,
  ...refundScenes,
  ...remedyScenes,
  ...rescheduleScenes,
  ...editorScenes,
  ...mediaScenes,
  ...notificationScenes,
  ...officeScenes,
  ...profileScenes,
  ...searchScenes,
  ...sharingScenes,
  ...slotAlertScenes,
];
