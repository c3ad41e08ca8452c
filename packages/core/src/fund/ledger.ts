import { compareDays, dayInMonth, monthNumber, type Day } from "../dates/day";
import { plus, type Converted } from "../money/exchange";
import type { Movement, ShareMovement } from "./movements";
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

export interface FundLedger {
  /** Everything that will move, running on from the money in the fund today. */
  ledger: LedgerLine[];
  /** The ledger's first lines: shares that were due before today, oldest first. */
  overdue: LedgerLine<ShareMovement>[];
  /** The rest of the ledger, by month. */
  comingUp: LedgerMonth[];
}

const isOverdue = (line: LedgerLine): line is LedgerLine<ShareMovement> =>
  line.movement.kind === "share" && line.movement.overdue;

const firstDue = (movement: Movement) =>
  movement.kind === "share" ? movement.cost.due : movement.date;

const oldestFirst = (movements: readonly Movement[]) =>
  [...movements].sort((a, b) => compareDays(firstDue(a), firstDue(b)));

export function writeLedger({ today, days, inFundToday }: FundSchedule): FundLedger {
  const ledger: LedgerLine[] = [];
  const overdue: LedgerLine<ShareMovement>[] = [];
  const months = new Map<number, LedgerLine[]>();
  let balance: Converted = inFundToday;
  let withBudgets: Converted = inFundToday;

  for (const { date, movements } of days) {
    const month = monthNumber(date);
    const monthLines = months.get(month) ?? [];
    for (const movement of date === today ? oldestFirst(movements) : movements) {
      if (movement.kind === "saving" && movement.amount === 0) continue;
      if (movement.kind !== "budget") balance = plus(balance, movement.amount);
      withBudgets = plus(withBudgets, movement.amount);

      const line: LedgerLine = { movement, balance, withBudgets };
      ledger.push(line);
      if (isOverdue(line)) overdue.push(line);
      else monthLines.push(line);
    }
    if (monthLines.length > 0) months.set(month, monthLines);
  }

  const comingUp = [...months].map(([month, lines]) => ({ month: dayInMonth(month, 1), lines }));
  return { ledger, overdue, comingUp };
}
