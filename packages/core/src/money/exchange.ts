import type { RateSnapshot } from "../plan";
import { minorPerUnit, type CurrencyCode, type Minor } from "./currency";
import { dividedBy, rounded, times, wholeFraction, type Fraction } from "./fraction";

/** An amount in the home currency, or null while it waits for an exchange rate. */
export type Converted = Minor | null;

export const plus = (a: Converted, b: Converted) => (a === null || b === null ? null : a + b);

export const less = (a: Converted, b: Converted) => (a === null || b === null ? null : a - b);

export interface Exchange {
  toHome(amount: Minor, from: CurrencyCode): Converted;
  /** Null where a rate is missing. */
  unrounded(amount: Fraction, from: CurrencyCode, to?: CurrencyCode): Fraction | null;
}

const DECIMAL = /^(\d+)(?:\.(\d+))?$/;

function minorPerDollar(currency: CurrencyCode, rates: RateSnapshot | null): Fraction | null {
  const [, whole = "0", fraction = ""] = DECIMAL.exec(rates?.perDollar[currency] ?? "") ?? [];
  const over = BigInt(whole + fraction) * BigInt(minorPerUnit(currency));
  return over > 0n ? { over, under: BigInt(`1${"0".repeat(fraction.length)}`) } : null;
}

/** For many conversions: each rate's text is read once. */
export function exchangeInto(home: CurrencyCode, rates: RateSnapshot | null): Exchange {
  const read = new Map<CurrencyCode, Fraction | null>();

  function perDollar(currency: CurrencyCode) {
    if (!read.has(currency)) read.set(currency, minorPerDollar(currency, rates));
    return read.get(currency);
  }

  function unrounded(amount: Fraction, from: CurrencyCode, to = home) {
    if (from === to) return amount;
    const source = perDollar(from);
    const target = perDollar(to);
    return source && target ? dividedBy(times(amount, target), source) : null;
  }

  function toHome(amount: Minor, from: CurrencyCode) {
    if (from === home || amount === 0) return amount;
    const exact = unrounded(wholeFraction(amount), from);
    return exact && rounded(exact);
  }

  return { toHome, unrounded };
}

/** Exact, and rounded once with halves away from zero. Null where a rate is missing. */
export const convert = (
  amount: Minor,
  from: CurrencyCode,
  to: CurrencyCode,
  rates: RateSnapshot | null,
) => exchangeInto(to, rates).toHome(amount, from);
