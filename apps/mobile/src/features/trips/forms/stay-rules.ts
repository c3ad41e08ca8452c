import {
  clashingStay,
  CURRENCY_CODES,
  type CurrencyCode,
  type DaySpan,
  isTripTooLong,
  LIMITS,
  type Minor,
  type Stay,
} from "@leeway/core";
import * as z from "zod/mini";

import { amountRule, dateRule, textRule } from "@/features/forms/rules";
import { spanText } from "@/i18n/dates";
import { numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";

export interface TypedStay extends DaySpan {
  place: string;
  /** The budget. */
  amount: string;
  currency: CurrencyCode;
}

/** A browser reports each half-typed year too. */
export const isWholeDate = (day: string) => dateRule().safeParse(day).success;

/** What is wrong with the two dates together, beside the one that has to move. */
function problemsWith(span: DaySpan, others: readonly Stay[]): Partial<DaySpan> {
  if (!isWholeDate(span.start) || !isWholeDate(span.end)) return {};
  if (span.end < span.start) return { end: t("failures.end_before_start") };

  const clash = clashingStay(span, others);
  if (clash) {
    const message = t("failures.stay_overlap", { detail: `${clash.place} (${spanText(clash)})` });
    return span.start < clash.start ? { end: message } : { start: message };
  }
  return isTripTooLong([span, ...others])
    ? { end: t("failures.trip_length_limit", { detail: numberText(LIMITS.tripDays) }) }
    : {};
}

export function stayRules(typed: TypedStay, others: readonly Stay[] = []) {
  const problems = problemsWith(typed, others);
  return {
    place: textRule(LIMITS.placeLength, t("trips.stays.placeMissing")),
    start: dateRule(() => problems.start),
    end: dateRule(() => problems.end),
    amount: amountRule(typed.currency, { optional: true }),
    currency: z.enum(CURRENCY_CODES),
  };
}

export const stayArguments = (stay: Omit<TypedStay, "amount"> & { amount: Minor }) => ({
  place: stay.place,
  start_date: stay.start,
  end_date: stay.end,
  budget: stay.amount,
  currency: stay.currency,
});
