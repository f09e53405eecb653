import {
  toStoredSchedule,
  type Office,
  type OfficeStatus,
  type OwnOffice,
} from "@meumocho/contracts";

import type { Tone } from "@/tokens/tones";

/** `hidden`: published, but absent from search because the payout account is not verified. */
export type OfficeState = OfficeStatus | "hidden" | "suspended";

export const OFFICE_STATE_TONES: Record<OfficeState, Tone> = {
  draft: "warning",
  published: "success",
  paused: "neutral",
  hidden: "warning",
  suspended: "danger",
};

export function getOfficeState(office: Office | OwnOffice): OfficeState {
  if (office.isSuspended) return "suspended";
  return office.status === "published" && !office.isBookable ? "hidden" : office.status;
}

export function isOpenEveryPeriod({ schedule }: Office): boolean {
  return schedule !== null && toStoredSchedule(schedule).closedWeeklyPeriods.length === 0;
}
