import type { Day } from "../dates/day";
import { minorPerUnit, type Minor } from "../money/currency";
import type { FundLines } from "./lines";
import type { FundSchedule } from "./schedule";

/** The least that keeps the full-budget line at or above zero. Both amounts may be zero. */
export interface Fix {
  /** For whatever falls before the next saving day. */
  oneOff: Minor;
  /** The last day on which the one-off is in time. */
  oneOffBy: Day | null;
  /** In whole units of the currency, from the next saving day on. */
  extraMonthly: Minor;
  /** The monthly saving with the extra added. */
  monthlySaving: Minor;
}

/** Null while a rate is missing. */
export function smallestFix(schedule: FundSchedule, lines: FundLines): Fix | null {
  const unit = minorPerUnit(schedule.currency);
  let oneOff = 0;
  let oneOffBy: Day | null = null;
  let extraMonthly = 0;
  let savings = 0;

  for (const day of schedule.days) {
    const { withBudgets } = lines.after(day);
    if (withBudgets === null) return null;
    if (day.isSavingDay) savings += 1;

    const missing = -withBudgets - oneOff;
    if (missing <= 0) continue;
    if (savings === 0) {
      oneOff += missing;
      oneOffBy ??= day.date;
    } else {
      extraMonthly = Math.max(extraMonthly, Math.ceil(missing / (savings * unit)) * unit);
    }
  }
  return { oneOff, oneOffBy, extraMonthly, monthlySaving: schedule.monthlySaving + extraMonthly };
}
