import {
  toStoredSchedule,
  type Office,
  type OfficeStatus,
  type OwnOffice,
} from "@meumocho/contracts";

import type { Tone } from "@/tokens/tones";

/** `payout_unverified` and `no_bookable_period` are published offices that search omits. */
export type OfficeState = OfficeStatus | "payout_unverified" | "no_bookable_period" | "suspended";

export const OFFICE_STATE_TONES: Record<OfficeState, Tone> = {
  draft: "warning",
  published: "success",
  paused: "neutral",
  payout_unverified: "warning",
  no_bookable_period: "warning",
  suspended: "danger",
};

export function getOfficeState(office: Office | OwnOffice): OfficeState {
  if (office.isSuspended) return "suspended";
  if (office.status !== "published" || office.isBookable) return office.status;
  return office.unmetPublishChecks?.includes("payout_required")
    ? "payout_unverified"
    : "no_bookable_period";
}

export function isOpenEveryPeriod({ schedule }: Office): boolean {
  return schedule !== null && toStoredSchedule(schedule).closedWeeklyPeriods.length === 0;
}
