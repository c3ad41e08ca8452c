import { dayNumber, type Day } from "../dates/day";
import { LIMITS } from "../limits";
import { plus, type Converted } from "../money/exchange";
import type { FundDay } from "./fund-days";
import { countSavingDays, nextSavingDay } from "./saving-days";
import type { FundSchedule } from "./schedule";

/** The fund at the end of a day. It holds until the next step. */
export interface FundStep {
  date: Day;
  /** The projection, which counts only the costs entered. */
  balance: Converted;
  /** The full-budget line, which is never above the projection. */
  withBudgets: Converted;
  /** Free to spend: the lowest that `withBudgets` gets from this day on, and at least zero. */
  free: Converted;
  /** While `balance` is below zero, the first day on which it no longer is, if there is one. */
  backAboveZero: Day | null;
}

export interface FundLines {
  /** One for each day of the schedule. */
  steps: FundStep[];
  after(day: FundDay): FundStep;
  /** The projection starts today, so an earlier day reads as today. */
  on(day: Day): FundStep;
}

const atLeastZero = (amount: Converted) => amount && Math.max(0, amount);

/** A step as it would be if only savings came after it. */
function openStep(date: Day, balance: Converted, withBudgets: Converted): FundStep {
  return { date, balance, withBudgets, free: atLeastZero(withBudgets), backAboveZero: null };
}

/** When savings alone make up a balance below zero. */
function savedUpBy({ date, balance }: FundStep, { monthlySaving, savingDay }: FundSchedule) {
  if (balance === null || balance >= 0) return null;
  const needed = Math.ceil(-balance / monthlySaving);
  const inReach = needed <= countSavingDays(date, LIMITS.lastDay, savingDay);
  return inReach ? nextSavingDay(date, savingDay, needed) : null;
}

/** Fills in what a step can only know from the one after it. */
function lookAhead(next: FundStep, step: FundStep) {
  step.free = step.free === null || next.free === null ? null : Math.min(step.free, next.free);
  if (step.balance !== null && step.balance < 0 && next.balance !== null) {
    step.backAboveZero = next.balance >= 0 ? next.date : next.backAboveZero;
  }
  return step;
}

function stepHolding(steps: readonly FundStep[], day: Day) {
  let low = 0;
  let high = steps.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (steps[middle]!.date <= day) low = middle;
    else high = middle - 1;
  }
  return steps[low]!;
}

export function drawLines(schedule: FundSchedule): FundLines {
  const { today, days, inFundToday, monthlySaving, savingDay } = schedule;
  const first = dayNumber(today);
  const byDaysAway: FundStep[] = [];
  let last = openStep(today, inFundToday, inFundToday);

  const steps = days.map(({ date, daysAway, isSavingDay, entered, budgeted }) => {
    const change = plus(entered, isSavingDay ? monthlySaving : 0);
    const withBudgets = plus(last.withBudgets, plus(change, budgeted));
    last = openStep(date, plus(last.balance, change), withBudgets);
    return (byDaysAway[daysAway] = last);
  });
  last.backAboveZero = savedUpBy(last, schedule);
  steps.reduceRight(lookAhead);

  function beyondLastStep(day: Day) {
    const saved = countSavingDays(last.date, day, savingDay) * monthlySaving;
    const step = openStep(day, plus(last.balance, saved), plus(last.withBudgets, saved));
    return { ...step, backAboveZero: savedUpBy(step, schedule) };
  }

  const between = (day: Day) => ({ ...stepHolding(steps, day), date: day });
  const on = (day: Day) =>
    byDaysAway[dayNumber(day) - first] ?? (day > last.date ? beyondLastStep(day) : between(day));
  return { steps, after: ({ daysAway }) => byDaysAway[daysAway]!, on };
}
