import {
  BASE_PERIODS,
  countDaysBetween,
  MAX_DATES_PER_REQUEST,
  type BasePeriod,
  type OwnOffice,
} from "@meumocho/contracts";
import { useState } from "react";

import type { BlockAction, BlockChange } from "@/helpers/calendar/slotActions";
import { selectDate, type DateRange } from "@/helpers/search/dateRange";

type RangeIssue = "too_many_dates" | "no_periods";

export interface BlockRangeForm {
  action: BlockAction;
  periods: readonly BasePeriod[];
  isForAllOffices: boolean;
  /** Null until a date is selected. */
  change: BlockChange | null;
  issue: RangeIssue | null;
  setAction(action: BlockAction): void;
  setIsForAllOffices(isForAllOffices: boolean): void;
  selectDate(date: string): void;
  togglePeriod(period: BasePeriod): void;
}

function findIssue(dateCount: number, periodCount: number): RangeIssue | null {
  if (dateCount > MAX_DATES_PER_REQUEST) return "too_many_dates";
  return periodCount === 0 ? "no_periods" : null;
}

export function useBlockRangeForm(office: OwnOffice, allOffices: OwnOffice[]): BlockRangeForm {
  const [action, setAction] = useState<BlockAction>("block");
  const [periods, setPeriods] = useState<readonly BasePeriod[]>(BASE_PERIODS);
  const [range, setRange] = useState<DateRange | null>(null);
  const [isForAllOffices, setIsForAllOffices] = useState(false);
  const offices = isForAllOffices ? allOffices : [office];
  const dateCount = range ? countDaysBetween(range.date, range.endDate) + 1 : 0;

  return {
    action,
    periods,
    isForAllOffices,
    change: range && { offices, range, action, periods },
    issue: findIssue(dateCount, periods.length),
    setAction,
    setIsForAllOffices,
    selectDate: (date) => setRange(selectDate(range, date)),
    togglePeriod: (period) =>
      setPeriods(
        periods.includes(period)
          ? periods.filter((other) => other !== period)
          : BASE_PERIODS.filter((other) => other === period || periods.includes(other)),
      ),
  };
}
