export * from "./dates/day";
export * from "./dates/month-grid";
export * from "./fund/convert-fund";
export type { Fix } from "./fund/fix";
export type { ChartSeries, FundForecast } from "./fund/forecast";
export { fundToday } from "./fund/fund-today";
export type { LedgerLine, LedgerMonth } from "./fund/ledger";
export type { FundStep } from "./fund/lines";
export type {
  BudgetMovement,
  Movement,
  OneOffMovement,
  SavingMovement,
  ShareMovement,
  TripMovement,
} from "./fund/movements";
export type { Dip, PlanVerdict } from "./fund/plan-verdict";
export * from "./fund/saving-days";
export { CHART_MONTHS } from "./fund/schedule";
export * from "./fund/shortfall-cause";
export type { Gap, Shortfall, TripFunding, TripVerdict } from "./fund/trip-verdict";
export * from "./fund/try-amounts";
export * from "./group-by";
export * from "./input/parse-amount";
export * from "./input/parse-days";
export * from "./input/parse-invitation";
export type { Parsed } from "./input/typed-number";
export {
  accrualMismatch,
  exactDays,
  leaveYearSpan,
  leaveYearStart,
  monthlyRateFor,
  type Accrual,
} from "./leave/accrual";
export type { LeaveLine, LeaveYear } from "./leave/leave-year";
export type { LeaveOutlook } from "./leave/project-leave";
export * from "./limits";
export * from "./money/currency";
export { convert, type Converted } from "./money/exchange";
export type * from "./plan";
export * from "./project-plan";
export * from "./memoize";
export * from "./reminders/decide-reminders";
export * from "./trips/cost-figures";
export * from "./trips/cover-index";
export * from "./trips/friend-trips";
export * from "./trips/own-part";
export type { StayFigures } from "./trips/stay-figures";
export * from "./trips/trip-dates";
export * from "./trips/trip-years";
