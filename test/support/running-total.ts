import { RATES } from "./rates";

/** A fund and leave kept as someone would in a notebook, a day at a time, with none of the engine. */
export class RunningTotal {
  currency: "GBP" | "EUR" = "GBP";
  /** The last balance, then each amount in or out since. */
  lines = [1000_00];
  saving = 200_00;
  /** In pence. */
  unpaid = new Map<string, { amount: number; due: string }>();
  leave = 25;
  carryLimit = 0;
  leaveTakenOn: Record<string, number> = {};

  constructor(public day: string) {}

  get inFund() {
    return sum(this.lines);
  }

  get leaveAtYearEnd() {
    const toCome = Object.entries(this.leaveTakenOn).filter(
      ([day]) => day > this.day && day.startsWith(this.day.slice(0, 4)),
    );
    return this.leave - sum(toCome.map(([, days]) => days));
  }

  projectedOn(day: string) {
    const savings = daysAfter(this.day, day).filter((each) => each.endsWith("-01"));
    const owed = [...this.unpaid.values()].filter(({ due }) => due <= day);
    return (
      this.inFund + savings.length * this.saving - sum(owed.map(({ amount }) => this.home(amount)))
    );
  }

  liveUntil(last: string) {
    for (const day of daysAfter(this.day, last)) {
      if (day.endsWith("-01")) this.lines.push(this.saving);
      if (day.endsWith("-01-01")) this.leave = 25 + Math.min(this.leave, this.carryLimit);
      this.leave -= this.leaveTakenOn[day] ?? 0;
    }
    this.day = last;
  }

  pay(label: string) {
    this.lines.push(-this.home(this.unpaid.get(label)!.amount));
    this.unpaid.delete(label);
  }

  switchToEuros() {
    this.currency = "EUR";
    this.lines = this.lines.map((pence) => this.home(pence));
    this.saving = this.home(this.saving);
  }

  written(amount: number) {
    const text = (amount / 100).toLocaleString("en-GB", {
      style: "currency",
      currency: this.currency,
    });
    return text.replace(/\.00$/, "").replace("-", "−");
  }

  private home(pence: number) {
    return Math.round((pence * Number(RATES[this.currency])) / Number(RATES.GBP));
  }
}

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

function daysAfter(first: string, last: string) {
  const days = [];
  for (let time = Date.parse(first); time < Date.parse(last);)
    days.push(new Date((time += 86_400_000)).toISOString().slice(0, 10));
  return days;
}
