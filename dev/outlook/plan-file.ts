import { CURRENCY_CODES, decimalsOf, isDay, LIMITS, type CurrencyCode } from "@leeway/core";
import { z } from "zod";

const day = z
  .string()
  .refine(isDay, "expected a date such as 2027-08-07")
  .refine(
    (date) => date >= LIMITS.firstDay && date <= LIMITS.lastDay,
    `expected a date from ${LIMITS.firstDay} to ${LIMITS.lastDay}`,
  );
const currency = z.enum(CURRENCY_CODES);
const signedAmount = z
  .string()
  .regex(/^-?\d+(\.\d+)?$/, 'expected decimal text such as "1659.84"')
  .refine((text) => Math.abs(Number(text)) <= LIMITS.amount, `the limit is ${LIMITS.amount}`);
const amount = signedAmount.refine((text) => Number(text) >= 0, "expected zero or more");
const aboveZero = signedAmount.refine((text) => Number(text) > 0, "expected more than zero");

const TOO_FINE = "an amount has more decimals than its currency";
const fits = (code: CurrencyCode, ...amounts: string[]) =>
  amounts.every((text) => !/[1-9]/.test(text.split(".")[1]?.slice(decimalsOf(code)) ?? ""));

const distinct = (names: string[]) => new Set(names).size === names.length;
const people = z.array(z.string()).min(1).refine(distinct, "a member is named twice");

const stay = z
  .object({ start: day, end: day, budget: amount, currency })
  .refine(({ start, end }) => start <= end, "a stay ends before it starts")
  .refine((it) => fits(it.currency, it.budget), TOO_FINE);

const cost = z
  .object({
    amount: aboveZero,
    currency,
    due: day,
    split: people.nullish(),
    stay: z.int().min(0).nullish(),
    paid: amount.default("0"),
  })
  .refine((it) => fits(it.currency, it.amount, it.paid), TOO_FINE);

const trip = z
  .object({
    id: z.string(),
    members: people.refine((names) => names.includes("me"), 'expected "me"').default(["me"]),
    leaveDays: z.number().min(0).nullish(),
    stays: z.array(stay).min(1),
    costs: z.array(cost).default([]),
  })
  .refine(
    ({ costs, stays }) => costs.every((it) => (it.stay ?? 0) < stays.length),
    "a cost names a stay that the trip lacks",
  )
  .refine(
    ({ costs, members }) =>
      costs.every(({ split }) => !split || split.every((name) => members.includes(name))),
    "a cost is split with someone who is not a member",
  );

const fund = z.object({
  openingBalance: signedAmount,
  openingDate: day,
  monthlySaving: amount,
  savingDay: z.int().min(1).max(LIMITS.lastSavingDay),
  entries: z.array(z.object({ date: day, amount: signedAmount })).default([]),
});

const leave = z.object({
  annualDays: z.number().min(0).max(LIMITS.annualDays),
  earnedPerMonth: z.number().min(0).max(LIMITS.earnedPerMonth).default(0),
  yearStartMonth: z.int().min(1).max(12).default(1),
  carriedOver: z.number().default(0),
  carriedInto: day.optional(),
  carryLimit: z.number().min(0).nullable().default(0),
  entries: z.array(z.object({ date: day, days: z.number() })).default([]),
});

export const writtenPlan = z
  .object({
    today: day,
    home: currency,
    rates: z.partialRecord(currency, aboveZero).nullish(),
    fund,
    leave,
    trips: z
      .array(trip)
      .refine((trips) => distinct(trips.map(({ id }) => id)), "two trips have the same id")
      .default([]),
    ask: z.array(day).default([]),
  })
  .refine(
    ({ home, fund: { openingBalance, monthlySaving, entries } }) =>
      fits(home, openingBalance, monthlySaving) && entries.every((it) => fits(home, it.amount)),
    { path: ["fund"], error: TOO_FINE },
  );

/** A plan as a person writes it in a file: decimal text, members by name and no shares. */
export type WrittenPlan = z.output<typeof writtenPlan>;

const planOfCase = (item: unknown) =>
  typeof item === "object" && item !== null && "plan" in item ? item.plan : item;

/** Reads a JSON array of plans, or of worked cases that hold one. Throws the first fault. */
export function parsePlanFile(text: string): WrittenPlan[] {
  const parsed = z.array(z.preprocess(planOfCase, writtenPlan)).safeParse(JSON.parse(text.trim()));
  if (parsed.success) return parsed.data;
  const { path, message } = parsed.error.issues[0]!;
  throw new Error(`plans${z.core.toDotPath(path)}: ${message}`);
}
