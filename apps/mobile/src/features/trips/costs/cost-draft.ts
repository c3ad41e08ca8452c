import {
  type Cost,
  CURRENCY_CODES,
  type CurrencyCode,
  LIMITS,
  type TripOutlook,
} from "@leeway/core";
import * as z from "zod/mini";

import { amountRule, dateRule, textRule } from "@/features/forms/rules";
import { typedAmount } from "@/i18n/numbers";
import { t } from "@/i18n/translate";

import type { TickChange } from "./split";

export interface TypedCost extends Pick<Cost, "label" | "currency" | "due" | "stayId" | "split"> {
  amount: string;
  ticks: TickChange[];
}

export const typedCost = ({ label, amount, currency, due, stayId, split }: Cost): TypedCost => ({
  label,
  amount: typedAmount(amount, currency),
  currency,
  due,
  stayId,
  split,
  ticks: [],
});

/** With `budgetOf`, it is the cost that uses up the rest of that stay's budget. */
export function newCost(
  { stays, start }: TripOutlook,
  home: CurrencyCode,
  budgetOf?: string,
): TypedCost {
  const blank = {
    label: "",
    amount: "",
    currency: home,
    due: start,
    stayId: null,
    split: null,
    ticks: [],
  };

  const budgeted = stays.find(({ stay }) => stay.id === budgetOf);
  if (budgeted) {
    const { id, place, currency, start: due } = budgeted.stay;
    const amount = budgeted.rest ? typedAmount(budgeted.rest, currency) : "";
    return { ...blank, label: place, amount, currency, due, stayId: id };
  }

  // A lone stay's budget is the whole trip's, so a cost on top of it would be counted twice.
  const lone = stays.length === 1 ? stays[0]?.stay : undefined;
  return lone?.budget ? { ...blank, currency: lone.currency, stayId: lone.id } : blank;
}

export const costRules = ({ currency }: TypedCost) =>
  z.object({
    label: textRule(LIMITS.labelLength, t("trips.costs.labelMissing")),
    amount: amountRule(currency, { aboveZero: true }),
    currency: z.enum(CURRENCY_CODES),
    due: dateRule(),
    stayId: z.nullable(z.string()),
    split: z.nullable(z.array(z.number()).check(z.minLength(1, t("failures.split_empty")))),
    ticks: z.array(z.custom<TickChange>()),
  });
