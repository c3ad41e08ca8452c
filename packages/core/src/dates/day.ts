import { lightFormat } from "date-fns/lightFormat";

/** A calendar day such as `2027-08-07`. It reads the same in every time zone and sorts as text. */
export type Day = string;

/** Both ends are included. */
export interface DaySpan {
  start: Day;
  end: Day;
}

const MS_PER_DAY = 86_400_000;
const DAYS_TO_1970 = 719_469;
/** At the start of each month, from January on. */
const DAYS_SINCE_MARCH = [306, 337, 0, 31, 61, 92, 122, 153, 184, 214, 245, 275];
const ZERO = "0".charCodeAt(0);

const twoDigits = (value: number) => (value < 10 ? `0${value}` : value);

const digitPair = (day: Day, at: number) =>
  (day.charCodeAt(at) - ZERO) * 10 + day.charCodeAt(at + 1) - ZERO;

const yearOf = (day: Day) => digitPair(day, 0) * 100 + digitPair(day, 2);

const monthIndexOf = (day: Day) => digitPair(day, 5) - 1;

export const dayOfMonth = (day: Day) => digitPair(day, 8);

/** Days since 1970. Years are counted from March, which puts a leap day at their end. */
export function dayNumber(day: Day) {
  const month = monthIndexOf(day);
  const years = yearOf(day) - (month < 2 ? 1 : 0);
  const centuries = Math.floor(years / 100);
  const leapDays = (years >> 2) - centuries + (centuries >> 2);
  return years * 365 + leapDays + DAYS_SINCE_MARCH[month]! + dayOfMonth(day) - DAYS_TO_1970;
}

/** The day that it is at that instant where the device is. */
export const dayOf = (date: Date): Day => lightFormat(date, "yyyy-MM-dd");

/** Local noon, which no clock change can push into another day. */
export const dateOf = (day: Day) => new Date(yearOf(day), monthIndexOf(day), dayOfMonth(day), 12);

export const isDay = (text: string) =>
  /^\d{4}-(0[1-9]|1[0-2])-\d\d$/.test(text) && shiftDays(text, 0) === text;

/** Months since January of year 0, so that months can be counted by subtraction. */
export const monthNumber = (day: Day) => yearOf(day) * 12 + monthIndexOf(day);

export const dayInMonth = (month: number, day: number): Day =>
  `${Math.floor(month / 12)}-${twoDigits((month % 12) + 1)}-${twoDigits(day)}`;

export const shiftDays = (day: Day, days: number): Day =>
  new Date((dayNumber(day) + days) * MS_PER_DAY).toISOString().slice(0, 10);

/** Stops at the end of a shorter month: a month after 31 January is the last of February. */
export function shiftMonths(day: Day, months: number): Day {
  const month = monthNumber(day) + months;
  return earlierOf(dayInMonth(month, dayOfMonth(day)), shiftDays(dayInMonth(month + 1, 1), -1));
}

export const daysBetween = (from: Day, to: Day) => dayNumber(to) - dayNumber(from);

export const earlierOf = (a: Day, b: Day) => (a < b ? a : b);

export const laterOf = (a: Day, b: Day) => (a > b ? a : b);

export const compareDays = (a: Day, b: Day) => (a < b ? -1 : a > b ? 1 : 0);

/** Mondays to Fridays, counting both ends. */
export const weekdaysIn = (start: Day, end: Day) =>
  Math.max(0, weekdaysBefore(dayNumber(end) + 1) - weekdaysBefore(dayNumber(start)));

function weekdaysBefore(day: number) {
  const sinceMonday = day + 3; // 1970 began on a Thursday.
  const weeks = Math.floor(sinceMonday / 7);
  return weeks * 5 + Math.min(sinceMonday - weeks * 7, 5);
}
