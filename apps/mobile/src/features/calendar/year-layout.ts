import { type Day, dayInMonth, gridOfMonth } from "@leeway/core";

/** Whole pixels at common screen densities, so lines of text keep in step with the bars. */
export const WEEK_HEIGHT = 16;
export const NAME_HEIGHT = 20;
const MONTHS_ACROSS = 3;
const GAP_BELOW = 4;

export interface Point {
  x: number;
  y: number;
}

/** Every position is a top left corner, measured from that of the year. */
export interface DayCell extends Point {
  day: Day;
  column: number;
}

export interface MonthBox extends Point {
  first: Day;
  cells: DayCell[];
}

export interface YearLayout {
  months: MonthBox[];
  /** Every day of the year, in order. */
  cells: DayCell[];
  cellWidth: number;
  height: number;
}

export function layOutYear(year: number, firstWeekday: number, width: number): YearLayout {
  const gutter = width / 30;
  const monthWidth = (width - gutter * (MONTHS_ACROSS - 1)) / MONTHS_ACROSS;
  const cellWidth = monthWidth / 7;
  const months: MonthBox[] = [];
  let y = 0;
  let height = 0;
  for (let index = 0; index < 12; index++) {
    const across = index % MONTHS_ACROSS;
    if (across === 0) y = height;
    const x = across * (monthWidth + gutter);
    const month = year * 12 + index;
    const cells = gridOfMonth(month, firstWeekday).map(({ day, column, row }) => ({
      day,
      column,
      x: x + column * cellWidth,
      y: y + NAME_HEIGHT + row * WEEK_HEIGHT,
    }));
    months.push({ first: dayInMonth(month, 1), x, y, cells });
    height = Math.max(height, ...cells.map((cell) => cell.y + WEEK_HEIGHT + GAP_BELOW));
  }
  return { months, cells: months.flatMap(({ cells }) => cells), cellWidth, height };
}
