import type { RateSnapshot } from "../plan";
import { minorPerUnit, type CurrencyCode, type Minor } from "./currency";
import { dividedBy, rounded, times, wholeFraction, type Fraction } from "./fraction";

/** What one minor unit of a currency is worth in those of another. */
export interface Rate extends Fraction {
  roughly: number;
}

const DECIMAL = /^(\d+)(?:\.(\d+))?$/;
/** Well above the relative error of the four roundings in an estimate. */
const DOUBLE_ERROR = 16 * Number.EPSILON;

function minorPerDollar(currency: CurrencyCode, rates: RateSnapshot | null): Fraction | null {
  const [, whole = "0", fraction = ""] = DECIMAL.exec(rates?.perDollar[currency] ?? "") ?? [];
  const over = BigInt(whole + fraction) * BigInt(minorPerUnit(currency));
  return over > 0n ? { over, under: BigInt(`1${"0".repeat(fraction.length)}`) } : null;
}

export function rateBetween(
  from: CurrencyCode,
  to: CurrencyCode,
  rates: RateSnapshot | null,
): Rate | null {
  const source = minorPerDollar(from, rates);
  const target = minorPerDollar(to, rates);
  if (!source || !target) return null;
  const { over, under } = dividedBy(target, source);
  return { over, under, roughly: Number(over) / Number(under) };
}

/** Exact. Doubles are much quicker, and round the same way unless a half is within their error. */
export function atRate(amount: Minor, rate: Rate): Minor {
  const estimate = amount * rate.roughly;
  const nearest = Math.floor(estimate + 0.5);
  const isCertain = Math.abs(estimate - nearest) + Math.abs(estimate) * DOUBLE_ERROR < 0.5;
  return isCertain ? nearest : rounded(times(wholeFraction(amount), rate));
}
