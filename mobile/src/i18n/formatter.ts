import "dayjs/locale/pt-br";

import {
  countDaysBetween,
  formatCompactMoney,
  formatMoney,
  PERIOD_HOURS,
  type Language,
  type Period,
} from "@meumocho/contracts";
import dayjs from "dayjs";
import type { TFunction } from "i18next";

const DAYJS_LOCALES: Record<Language, string> = { "pt-BR": "pt-br", en: "en" };

/**
 * `Mar 2`, `Tue, Mar 2`, `Mar 2, 2027` and `Tuesday, March 2, 2027`.
 * `rangeStart` and `rangeEnd` are the ends of a range in one month, which is named once.
 */
type DateStyle = "short" | "weekday" | "year" | "full" | "rangeStart" | "rangeEnd";

export interface Formatter {
  /** `R$200.00` */
  formatMoney(cents: number): string;
  /** `R$200` */
  formatCompactMoney(cents: number): string;
  /** `4.5`, or `4,5` in Portuguese. */
  formatDecimal(value: number, fractionDigits: number): string;
  /** `date` is `YYYY-MM-DD`. The default style is `weekday`. A leading weekday is capitalised. */
  formatDate(date: string, style?: DateStyle): string;
  /** `March 2027`, from `YYYY-MM`. */
  formatMonth(month: string): string;
  /** `Mar`, from `YYYY-MM`. */
  formatShortMonth(month: string): string;
  /** `Mon` or `Monday` for 1. */
  formatWeekday(isoWeekday: number, style: "short" | "full"): string;
  /** `07:00–12:00` */
  formatPeriodHours(period: Period): string;
  /** `tomorrow, 14:30` or `Mar 2, 14:30`, in the phone's time zone. */
  formatInstant(instant: string): string;
  /** `45 min`, `23 h 5 min` or `3 days`, rounded down. */
  formatDuration(durationMs: number): string;
  /** `29:59`. It reaches `00:00` only when no time is left. */
  formatCountdown(durationMs: number): string;
}

/** `today` is the `YYYY-MM-DD` to which `formatInstant` is relative. */
export function createFormatter(language: Language, t: TFunction, today: string): Formatter {
  // Unlike `new Date`, dayjs reads a date without a time as local, so it keeps its calendar day.
  function parseDate(value: string | number): dayjs.Dayjs {
    return dayjs(value).locale(DAYJS_LOCALES[language]);
  }

  function formatDate(date: string, style: DateStyle = "weekday"): string {
    return capitalizeText(parseDate(date).format(t(`formats.date.${style}`)));
  }

  function formatRelativeDate(date: string): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === -1) return t("time.yesterday");
    if (dayOffset === 0) return t("time.today");
    if (dayOffset === 1) return t("time.tomorrow");
    return formatDate(date, parseDate(today).isSame(date, "year") ? "short" : "year");
  }

  return {
    formatMoney: (cents) => formatMoney(cents, language),
    formatCompactMoney: (cents) => formatCompactMoney(cents, language),
    formatDecimal: (value, fractionDigits) =>
      value.toFixed(fractionDigits).replace(".", t("formats.decimalSeparator")),
    formatDate,
    formatMonth: (month) => capitalizeText(parseDate(`${month}-01`).format(t("formats.month"))),
    formatShortMonth: (month) => capitalizeText(parseDate(`${month}-01`).format("MMM")),
    formatWeekday(isoWeekday, style) {
      const date = parseDate(0).day(isoWeekday);
      return capitalizeText(date.format(style === "short" ? "ddd" : "dddd"));
    },
    formatPeriodHours: (period) => `${PERIOD_HOURS[period].start}–${PERIOD_HOURS[period].end}`,
    formatInstant(instant) {
      const localTime = parseDate(instant);
      return `${formatRelativeDate(localTime.format("YYYY-MM-DD"))}, ${localTime.format("HH:mm")}`;
    },
    formatDuration(durationMs) {
      const totalMinutes = Math.max(0, Math.floor(durationMs / 60_000));
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours >= 48) return t("time.days", { days: Math.floor(hours / 24) });
      if (hours === 0) return `${minutes} min`;
      return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
    },
    formatCountdown(durationMs) {
      const totalSeconds = Math.max(0, Math.ceil(durationMs / 1000));
      const parts = [Math.floor(totalSeconds / 60), totalSeconds % 60];
      return parts.map((part) => String(part).padStart(2, "0")).join(":");
    },
  };
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
