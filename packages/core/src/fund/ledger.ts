import { compareDays, dayInMonth, monthNumber, type Day } from "../dates/day";
import { groupedBy } from "../group-by";
import { plus, type Converted } from "../money/exchange";
import { tripMovements, type Movement, type ShareMovement } from "./movements";
import type { FundSchedule } from "./schedule";

/** A movement, and where both lines stand after it. */
export interface LedgerLine<Kind extends Movement = Movement> {
  movement: Kind;
  balance: Converted;
  withBudgets: Converted;
}

export interface LedgerMonth {
  /** The first day of the month. */
  month: Day;
  lines: LedgerLine[];
}

/** Everything that will move, running on from the money in the fund today. */
export interface FundLedger {
  /** The first lines: shares that were due before today, oldest first. */
  readonly overdue: LedgerLine<ShareMovement>[];
  /** The rest, by month. */
  readonly comingUp: LedgerMonth[];
}

const isOverdue = (line: LedgerLine): line is LedgerLine<ShareMovement> =>
  line.movement.kind === "share" && line.movement.overdue;

const firstDue = (movement: Movement) =>
  movement.kind === "share" ? movement.cost.due : movement.date;

const oldestFirst = (movements: readonly Movement[]) =>
  [...movements].sort((a, b) => compareDays(firstDue(a), firstDue(b)));

const comesIn = ({ amount }: Movement) => amount !== null && amount > 0;

/** On one day, money comes in before it goes out. */
function movementsByDay(schedule: FundSchedule) {
  const { trips, others } = schedule;
  const draws = trips.map(({ figures }) => tripMovements(figures, schedule));
  const goingOut = others.filter((other) => !comesIn(other));
  return groupedBy(others.filter(comesIn).concat(...draws, goingOut), ({ date }) => date);
}

function writeLedger(schedule: FundSchedule): FundLedger {
  const { today, days, inFundToday } = schedule;
  const byDay = movementsByDay(schedule);
  const overdue: LedgerLine<ShareMovement>[] = [];
  const months = new Map<number, LedgerLine[]>();
  let balance: Converted = inFundToday;
  let withBudgets: Converted = inFundToday;

  for (const { date } of days) {
    const movements = byDay.get(date) ?? [];
    const month = monthNumber(date);
    const monthLines = months.get(month) ?? [];
    for (const movement of date === today ? oldestFirst(movements) : movements) {
      if (movement.kind === "saving" && movement.amount === 0) continue;
      if (movement.kind !== "budget") balance = plus(balance, movement.amount);
      withBudgets = plus(withBudgets, movement.amount);

      const line: LedgerLine = { movement, balance, withBudgets };
      if (isOverdue(line)) overdue.push(line);
      else monthLines.push(line);
    }
    if (monthLines.length > 0) months.set(month, monthLines);
  }

  const comingUp = [...months].map(([month, lines]) => ({ month: dayInMonth(month, 1), lines }));
  return { overdue, comingUp };
}

/** It has a line for every share and few screens show it, so it is written when first read. */
export function ledgerOnDemand(schedule: FundSchedule): FundLedger {
  let written: FundLedger | undefined;
  return {
    get overdue() {
      return (written ??= writeLedger(schedule)).overdue;
    },
    get comingUp() {
      return (written ??= writeLedger(schedule)).comingUp;
    },
  };
}
