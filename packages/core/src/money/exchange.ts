import type { RateSnapshot } from "../plan";
import { memoizeByKey } from "../memoize";
import type { CurrencyCode, Minor } from "./currency";
import { times, type Fraction } from "./fraction";
import { atRate, rateBetween, SAME_CURRENCY, type Rate } from "./rate";

/** An amount in the home currency, or null while it waits for an exchange rate. */
export type Converted = Minor | null;

export const plus = (a: Converted, b: Converted) => (a === null || b === null ? null : a + b);

export const less = (a: Converted, b: Converted) => (a === null || b === null ? null : a - b);

/** Each gives null where a rate is missing. */
export interface Exchange {
  toHome(amount: Minor, from: CurrencyCode): Converted;
  homeRate(from: CurrencyCode): Rate | null;
  unrounded(amount: Fraction, from: CurrencyCode, to?: CurrencyCode): Fraction | null;
}

/** For many conversions: each rate is worked out once. */
export function exchangeInto(home: CurrencyCode, rates: RateSnapshot | null): Exchange {
  const ratesTo = memoizeByKey((to: CurrencyCode) =>
    memoizeByKey((from: CurrencyCode) => rateBetween(from, to, rates)),
  );
  const foreignRate = ratesTo(home);
  const homeRate = (from: CurrencyCode) => (from === home ? SAME_CURRENCY : foreignRate(from));
  const toHome = (amount: Minor, from: CurrencyCode) => atRate(amount, homeRate(from));

  function unrounded(amount: Fraction, from: CurrencyCode, to = home) {
    if (from === to) return amount;
    const rate = ratesTo(to)(from);
    return rate && times(amount, rate);
  }

  return { toHome, homeRate, unrounded };
}

/** Exact, and rounded once with halves away from zero. Null where a rate is missing. */
export const convert = (
  amount: Minor,
  from: CurrencyCode,
  to: CurrencyCode,
  rates: RateSnapshot | null,
) => exchangeInto(to, rates).toHome(amount, from);
