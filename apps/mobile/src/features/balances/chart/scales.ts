import {
  type ChartSeries,
  type Day,
  dayInMonth,
  daysBetween,
  type Minor,
  monthNumber,
} from "@leeway/core";
import { scaleLinear } from "d3-scale";

/** From the top of the chart: a row of markers, the plot, then the dates. */
export const PLOT_TOP = 48;
export const PLOT_BOTTOM = 196;
export const CHART_HEIGHT = 220;

const INSET = 5;
const LEAST_SPAN_IN_UNITS = 100;
const ROOM_FOR_TODAY = 54;

/** `unit` is one pound, dollar or yen. A flat line at zero still gets an axis of whole amounts. */
export function amountScale({ lowest, highest }: ChartSeries, unit: Minor, hasMarkers = true) {
  const top = Math.max(highest, lowest + LEAST_SPAN_IN_UNITS * unit);
  const y = scaleLinear([lowest, top], [PLOT_BOTTOM - INSET, hasMarkers ? PLOT_TOP : 3 * INSET]);
  return { y: (amount: Minor) => y(amount), amounts: y.ticks(4) };
}

export function timeScale({ start, end }: ChartSeries, width: number) {
  const days = daysBetween(start, end);
  const scale = scaleLinear([0, days], [INSET, width - INSET]).clamp(true);
  const x = (day: Day) => scale(daysBetween(start, day));

  const halfYears: Day[] = [];
  for (let month = monthNumber(start) + 1; month <= monthNumber(end); month++) {
    const first = dayInMonth(month, 1);
    if (month % 6 === 0 && x(first) >= ROOM_FOR_TODAY) halfYears.push(first);
  }
  return { width, days, x, halfYears, daysAt: (at: number) => Math.round(scale.invert(at)) };
}

export type Scales = ReturnType<typeof amountScale> & ReturnType<typeof timeScale>;
