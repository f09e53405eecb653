import { PERIOD_HOURS, type Slot } from "@meumocho/contracts";

import { toInstant } from "../../time/timeZones";

export interface TimeRange {
  startsAt: Date;
  endsAt: Date;
}

export function getSlotTimes({ date, period }: Slot, timeZone: string): TimeRange {
  return {
    startsAt: toInstant(date, PERIOD_HOURS[period].start, timeZone),
    endsAt: toInstant(date, PERIOD_HOURS[period].end, timeZone),
  };
}
