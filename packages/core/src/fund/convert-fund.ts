import type { CurrencyCode } from "../money/currency";
import { exchangeInto } from "../money/exchange";
import type { Fund, FundEntry, RateSnapshot } from "../plan";

/** The fund as a new home currency would leave it, each amount rounded once. Null with no rate. */
export function convertFund(
  fund: Fund,
  from: CurrencyCode,
  to: CurrencyCode,
  rates: RateSnapshot | null,
): Fund | null {
  const { toHome } = exchangeInto(to, rates);
  const openingBalance = toHome(fund.openingBalance, from);
  const savedEarlier = toHome(fund.savedEarlier, from);
  const monthlySaving = toHome(fund.monthlySaving, from);
  if (openingBalance === null || savedEarlier === null || monthlySaving === null) return null;

  const entries: FundEntry[] = [];
  for (const entry of fund.entries) {
    const amount = toHome(entry.amount, from);
    if (amount === null) return null;
    entries.push({ ...entry, amount });
  }
  return { ...fund, openingBalance, savedEarlier, monthlySaving, entries };
}
