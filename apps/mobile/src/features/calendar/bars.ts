import { type Day, daysBetween, type DaySpan } from "@leeway/core";

import { type DayCell, type Point, WEEK_HEIGHT, type YearLayout } from "./year-layout";

export const BAND_HEIGHT = WEEK_HEIGHT - 1;
/** With this much around it, even a one-day bar is as large as a thumb. */
const REACH = 18;

export interface DatedTrip extends DaySpan {
  trip: { id: string; hue: number };
}

/** A trip's part of a band: some days of one week, whose height the trips on them share. */
export interface Bar {
  tripId: string;
  hue: number;
  /** Drawn darker, to tell it from a bar of the same hue just above. */
  shaded: boolean;
  left: number;
  right: number;
  top: number;
  bottom: number;
  bandMiddle: number;
  /** A band's end is round where none of its trips goes on. */
  roundLeft: boolean;
  roundRight: boolean;
}

interface Band {
  first: DayCell;
  last: DayCell;
  trips: DatedTrip[];
}

export type TripsByDay = ReadonlyMap<Day, DatedTrip[]>;

/** Days with no trip are left out. */
export function tripsByDay({ cells }: YearLayout, trips: readonly DatedTrip[]): TripsByDay {
  const byDay = new Map<Day, DatedTrip[]>();
  const newYear = cells[0]?.day ?? "";
  for (const trip of trips) {
    const from = Math.max(0, daysBetween(newYear, trip.start));
    const to = Math.max(0, daysBetween(newYear, trip.end) + 1);
    for (const { day } of cells.slice(from, to)) {
      if (!byDay.has(day)) byDay.set(day, []);
      byDay.get(day)?.push(trip);
    }
  }
  return byDay;
}

const sameTrips = (a: DatedTrip[], b: DatedTrip[]) =>
  a.length === b.length && a.every((trip, index) => trip === b[index]);

export function layOutBars({ cells, cellWidth }: YearLayout, byDay: TripsByDay): Bar[] {
  const bands: Band[] = [];
  for (const cell of cells) {
    const trips = byDay.get(cell.day) ?? [];
    const band = bands.at(-1);
    const adjoins = band?.last.y === cell.y && !cell.day.endsWith("-01");
    if (adjoins && sameTrips(band.trips, trips)) band.last = cell;
    else bands.push({ first: cell, last: cell, trips });
  }
  return bands.flatMap((band) => splitBand(band, cellWidth));
}

/** The bars fill the band between them, so that a white day number always lies on colour. */
function splitBand({ first, last, trips }: Band, cellWidth: number): Bar[] {
  const bandMiddle = first.y + WEEK_HEIGHT / 2;
  const edge = (lane: number) => bandMiddle + BAND_HEIGHT * (lane / trips.length - 0.5);
  const roundLeft = trips.every(({ start }) => start === first.day);
  const roundRight = trips.every(({ end }) => end === last.day);
  let shaded = false;
  return trips.map(({ trip }, lane) => {
    shaded = !shaded && trip.hue === trips[lane - 1]?.trip.hue;
    return {
      tripId: trip.id,
      hue: trip.hue,
      shaded,
      left: first.x,
      right: last.x + cellWidth,
      top: edge(lane),
      bottom: edge(lane + 1),
      bandMiddle,
      roundLeft,
      roundRight,
    };
  });
}

/** The id of the trip whose bar is nearest, if any is within a thumb's reach. */
export function tripNear(bars: readonly Bar[], { x, y }: Point) {
  let nearest: string | null = null;
  let least = REACH;
  for (const { tripId, left, right, top, bottom } of bars) {
    const distance = Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom));
    if (distance < least) {
      nearest = tripId;
      least = distance;
    }
  }
  return nearest;
}
