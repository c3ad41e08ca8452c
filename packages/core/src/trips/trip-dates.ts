import { daysBetween, earlierOf, laterOf, type Day, type DaySpan } from "../dates/day";
import { LIMITS } from "../limits";

export type TripPhase = "planned" | "ongoing" | "past";

/** From the first start to the last end of one or more stays. */
export function spanOf(stays: readonly DaySpan[]): DaySpan {
  const { start, end } = stays.reduce((span, stay) => ({
    start: earlierOf(span.start, stay.start),
    end: laterOf(span.end, stay.end),
  }));
  return { start, end };
}

export const statusOn = ({ start, end }: DaySpan, today: Day): TripPhase =>
  today < start ? "planned" : today <= end ? "ongoing" : "past";

export function isTripTooLong(stays: readonly DaySpan[]) {
  const { start, end } = spanOf(stays);
  return daysBetween(start, end) + 1 > LIMITS.tripDays;
}

/** One stay may start on the day that another ends. */
const clash = (a: DaySpan, b: DaySpan) =>
  (a.start < b.end && b.start < a.end) || (a.start === b.start && a.end === b.end);

/** The first of `stays` that the draft overlaps, leaving out the one that it edits. */
export const clashingStay = <Other extends DaySpan & { id?: string }>(
  draft: DaySpan & { id?: string },
  stays: readonly Other[],
) =>
  stays.find((stay) => stay !== draft && (!draft.id || stay.id !== draft.id) && clash(draft, stay));
