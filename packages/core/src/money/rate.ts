import type { RateSnapshot } from "../plan";
import { minorPerUnit, type CurrencyCode, type Minor } from "./currency";
import { ERROR_PER_STEP, surelyRounded } from "./estimate";
import { dividedBy, rounded, times, wholeFraction, type Fraction } from "./fraction";

/** What one minor unit of a currency is worth in those of another. */
export interface Rate extends Fraction {
  roughly: number;
}

export const SAME_CURRENCY: Rate = { over: 1n, under: 1n, roughly: 1 };
const DECIMAL = /^(\d+)(?:\.(\d+))?$/;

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

/** Exact. Doubles are much quicker, so fractions settle only what is too close to call. */
export function atRate(amount: Minor, rate: Rate | null): Minor | null {
  if (rate === SAME_CURRENCY || amount === 0) return amount;
  if (rate === null) return null;
  const estimate = amount * rate.roughly;
  return (
    surelyRounded(estimate, Math.abs(estimate) * ERROR_PER_STEP) ??
    rounded(times(wholeFraction(amount), rate))
  );
}
