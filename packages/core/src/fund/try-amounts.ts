import { daysBetween, type Day } from "../dates/day";
import type { Minor } from "../money/currency";
import { plus } from "../money/exchange";
import { forecastFund, type FundForecast } from "./forecast";
import { quietDay } from "./fund-days";
import { savingDaysIn } from "./saving-days";
import type { FundSchedule } from "./schedule";

export interface Trial {
  /** Like a real change, it applies from the next saving day on. */
  monthlySaving?: Minor;
  /** Negative takes money out. */
  oneOff?: { date: Day; amount: Minor };
}

function withOneOff(schedule: FundSchedule, date: Day, amount: Minor): FundSchedule {
  if (date <= schedule.today) return { ...schedule, inFundToday: schedule.inFundToday + amount };

  const quiet = (day: Day) => quietDay(day, daysBetween(schedule.today, day));

  // The schedule ends with the plan, so a later one-off needs the savings up to its day.
  const laterSavings = savingDaysIn(schedule.days.at(-1)!.date, date, schedule.savingDay);
  const days = schedule.days.concat(
    laterSavings.map((saving) => ({ ...quiet(saving), isSavingDay: true })),
  );

  const day = days.find((other) => other.date === date) ?? quiet(date);
  const before = days.filter((other) => other.date < date);
  const after = days.filter((other) => other.date > date);
  const changed = { ...day, entered: plus(day.entered, amount) };
  return { ...schedule, days: [...before, changed, ...after] };
}

/** The forecast as it would be with other amounts. It adds up days, never costs. */
export function tryAmounts(
  { fund }: { fund: { schedule: FundSchedule } },
  { monthlySaving = fund.schedule.monthlySaving, oneOff }: Trial,
): FundForecast {
  const schedule = { ...fund.schedule, monthlySaving };
  return forecastFund(oneOff ? withOneOff(schedule, oneOff.date, oneOff.amount) : schedule);
}
