import { LIMITS } from "../limits";
import { plainText, refuse, withSign, type Parsed, type SignOptions } from "./typed-number";

export type DaysProblem = "empty" | "not-a-number" | "negative" | "too-many-decimals" | "too-large";

export interface DaysOptions extends SignOptions {
  /** The largest size accepted. By default, the longest trip. */
  max?: number;
}

/** Reads a number of leave days. They never reach a thousand, so a comma is always a decimal. */
export function parseDays(text: string, options: DaysOptions = {}): Parsed<number, DaysProblem> {
  const typed = plainText(text).trim();
  if (typed === "") return refuse("empty");

  const [, sign, whole = "", fraction = ""] = /^([-+]?) ?(\d*)(?:[.,](\d*))?$/.exec(typed) ?? [];
  if (whole + fraction === "") return refuse("not-a-number");
  if (/[1-9]/.test(fraction.slice(LIMITS.dayDecimals))) return refuse("too-many-decimals");

  const size = Number(`${whole}.${fraction}`);
  if (size > (options.max ?? LIMITS.tripDays)) return refuse("too-large");
  return withSign(size, sign === "-", options);
}
