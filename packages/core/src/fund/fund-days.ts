import { compareDays, type Day } from "../dates/day";
import { plus, type Converted } from "../money/exchange";
import { largerOutgoing, type Movement } from "./movements";

/** One day's movements, and what a forecast needs to know of them. */
export interface FundDay {
  date: Day;
  /** Money in comes first. */
  movements: Movement[];
  isSavingDay: boolean;
  /** The sum of the day's shares and one-offs. */
  entered: Converted;
  /** The sum of the day's budget remainders. */
  budgeted: Converted;
  largestOut: Movement | null;
}

export const quietDay = (date: Day): FundDay => ({
  date,
  movements: [],
  isSavingDay: false,
  entered: 0,
  budgeted: 0,
  largestOut: null,
});

export function addToDays(days: Map<Day, FundDay>, movements: readonly Movement[]) {
  for (const movement of movements) {
    const { kind, date, amount } = movement;
    let day = days.get(date);
    if (!day) days.set(date, (day = quietDay(date)));

    if (kind === "saving") day.isSavingDay = true;
    else if (kind === "budget") day.budgeted = plus(day.budgeted, amount);
    else day.entered = plus(day.entered, amount);

    if (amount !== null && amount > 0) day.movements.unshift(movement);
    else day.movements.push(movement);
    if (amount !== null && amount < 0) day.largestOut = largerOutgoing(day.largestOut, movement);
  }
}

export const inDateOrder = (days: Map<Day, FundDay>) =>
  [...days.values()].sort((a, b) => compareDays(a.date, b.date));
