import { compareDays, laterOf, type Day } from "../dates/day";
import type { Minor } from "../money/currency";
import type { Fund, FundEntry } from "../plan";
import { countSavingDays, nextSavingDay } from "./saving-days";

/** How the last balance update became today's money. */
export interface FundToday {
  /** The money that is there, before any unpaid share. */
  inFundToday: Minor;
  savedSinceUpdate: Minor;
  /** The payments and one-offs that have happened, newest first. */
  entriesSinceUpdate: FundEntry[];
  nextSaving: Day;
}

/** A payment ticked in a time zone that is a day ahead has still been made. */
export const hasHappened = (entry: FundEntry, today: Day) =>
  entry.kind === "payment" || entry.date <= today;

export function fundToday(fund: Fund, today: Day): FundToday {
  const savings = countSavingDays(fund.savingAfter, today, fund.savingDay);
  const savedSinceUpdate = fund.savedEarlier + savings * fund.monthlySaving;
  const entries = fund.entries.filter((entry) => hasHappened(entry, today));
  const entered = entries.reduce((sum, entry) => sum + entry.amount, 0);
  return {
    inFundToday: fund.openingBalance + savedSinceUpdate + entered,
    savedSinceUpdate,
    entriesSinceUpdate: entries.sort((a, b) => compareDays(a.date, b.date)).reverse(),
    nextSaving: nextSavingDay(laterOf(today, fund.savingAfter), fund.savingDay),
  };
}
