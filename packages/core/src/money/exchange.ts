import type { RateSnapshot } from "../plan";
import { minorPerUnit, type CurrencyCode, type Minor } from "./currency";
import { dividedBy, rounded, times, wholeFraction, type Fraction } from "./fraction";

/** Converts into one currency. Both functions answer null where a rate is missing. */
export interface Exchange {
  /** What one minor unit of `from` is worth, unrounded. */
  rate(from: CurrencyCode): Fraction | null;
  convert(amount: Minor, from: CurrencyCode): Minor | null;
}

function minorPerDollar(currency: CurrencyCode, rates: RateSnapshot | null): Fraction | null {
  const [, whole, fraction = ""] =
    /^(\d+)(?:\.(\d+))?$/.exec(rates?.perDollar[currency] ?? "") ?? [];
  if (whole === undefined) return null;
  const over = BigInt(whole + fraction) * BigInt(minorPerUnit(currency));
  return over > 0n ? { over, under: BigInt(`1${"0".repeat(fraction.length)}`) } : null;
}

function rateBetween(from: CurrencyCode, to: CurrencyCode, rates: RateSnapshot | null) {
  if (from === to) return wholeFraction(1);
  const source = minorPerDollar(from, rates);
  const target = minorPerDollar(to, rates);
  return source && target && dividedBy(target, source);
}

/** For many conversions: each rate's text is read once. */
export function exchangeInto(to: CurrencyCode, rates: RateSnapshot | null): Exchange {
  const known: Partial<Record<CurrencyCode, Fraction | null>> = {};
  const rate = (from: CurrencyCode) => (known[from] ??= rateBetween(from, to, rates));
  return {
    rate,
    convert(amount, from) {
      if (from === to || amount === 0) return amount;
      const worth = rate(from);
      return worth && rounded(times(wholeFraction(amount), worth));
    },
  };
}

/** Exact, and rounded once with halves away from zero. Null where a rate is missing. */
export const convert = (
  amount: Minor,
  from: CurrencyCode,
  to: CurrencyCode,
  rates: RateSnapshot | null,
) => exchangeInto(to, rates).convert(amount, from);
