import { afterEach, describe, expect, it, vi } from "vitest";
import { aCost, aJulyTrip, aStay, aTrip, outlookOf, TODAY } from "../../test/builders";
import { dateOf, shiftDays } from "../dates/day";
import type { Trip } from "../plan";
import { decideReminders, type ReminderMemory } from "./decide-reminders";

const ALL = { due: true, short: true, joined: true };
const NOON = dateOf(TODAY).getTime();

const decide = (trips: Trip[], memory: Partial<ReminderMemory> = {}, clock = NOON) =>
  decideReminders(outlookOf({ trips }), { wanted: ALL, known: [], ...memory }, clock);

const costing = (amount: number) => ({ ...aJulyTrip(aCost(amount, "2027-07-10")), id: "italy" });
const among = (people: number, seat = 0) =>
  aTrip([aStay("2027-07-10", "2027-07-17")], [], { id: "italy", people, seat });

afterEach(() => vi.unstubAllEnvs());

describe("a share that is due", () => {
  it.each([
    ["Europe/London", "2027-03-31", "2027-03-28T08:00:00Z"],
    ["America/Los_Angeles", "2027-03-16", "2027-03-13T17:00:00Z"],
    ["America/Los_Angeles", "2027-03-17", "2027-03-14T16:00:00Z"],
    ["Pacific/Auckland", "2027-08-01", "2027-07-28T21:00:00Z"],
  ])("rings at 09:00 in %s, three days before %s", (zone, due, instant) => {
    vi.stubEnv("TZ", zone);
    expect(decide([aJulyTrip(aCost(100, due))]).later).toMatchObject([{ at: Date.parse(instant) }]);
  });

  it("shares one reminder with the trip's other unpaid shares of that day", () => {
    const due = "2027-07-10";
    const unpaid = [aCost(100, due), aCost(400, due, { paid: 300 })];
    const others = [
      aCost(100, due, { paid: 100 }),
      aCost(100, due, { shares: [{ seat: 1, amount: 100, paid: 0 }] }),
    ];
    expect(decide([aJulyTrip(...unpaid, ...others)]).later).toMatchObject([{ costs: unpaid }]);
  });

  it("stands from its moment until it is paid or overdue, and never rings late", () => {
    const trip = aJulyTrip(aCost(100, "2027-01-06"), aCost(100, "2027-01-10"));
    const nine = dateOf(TODAY).setHours(9);
    const id = `due/${trip.id}/2027-01-10`;
    expect(decide([trip], {}, nine - 1)).toMatchObject({ later: [{ id }], standing: [] });
    expect(decide([trip], {}, nine)).toMatchObject({ now: [], later: [], standing: [id] });
  });

  it("gives way to the 50 nearest, across trips", () => {
    const days = Array.from({ length: 80 }, (_, index) => shiftDays(TODAY, index));
    const trips = [days.slice(30), days.slice(0, 30)].map((part) =>
      aJulyTrip(...part.map((due) => aCost(100, due))),
    );
    expect(decide(trips).later.map(({ due }) => due)).toEqual(days.slice(4, 54));
  });
});

describe("a trip that turns short", () => {
  it("is told once, and again only after it has been covered", () => {
    let known: string[] = [];
    const told = [2200_00, 2200_01, 3000_00, 100_00, 3000_00].map((amount) => {
      const decision = decide([costing(amount)], { known });
      known = decision.known;
      return decision.now.length;
    });
    expect(told).toEqual([0, 1, 0, 0, 1]);
  });

  it("is not told again when a missing rate hid it for a while", () => {
    const { known } = decide([costing(3000_00)]);
    const inYen = { ...aJulyTrip(aCost(900_000, "2027-07-10", { currency: "JPY" })), id: "italy" };
    const outlook = outlookOf({ trips: [inYen], rates: null });
    const waiting = decideReminders(outlook, { wanted: ALL, known }, NOON);
    expect([waiting.now, decide([inYen], waiting).now]).toEqual([[], []]);
  });
});

describe("a member who joins", () => {
  it("is told once", () => {
    const joined = decide([among(3)], decide([among(2)]));
    expect(joined.now).toMatchObject([{ kind: "joined", member: { seat: 2 } }]);
    expect(decide([among(3)], joined).now).toEqual([]);
  });

  it("is never the user, or someone who was there before them", () => {
    expect(decide([among(3, 2)]).now).toEqual([]);
  });
});

it("tells nothing that was already so at the first sync", () => {
  const trips = [{ ...costing(3000_00), members: among(2).members }];
  const first = decide(trips, { known: null });
  expect(first).toMatchObject({ now: [], known: ["joined/italy/1", "short/italy"] });
  expect(decide(trips, first).now).toEqual([]);
});

it("makes none of a kind that is switched off, and no backlog when it is switched on", () => {
  const trips = [{ ...costing(3000_00), members: among(2).members }];
  const off = decide(trips, { wanted: { due: false, short: false, joined: true } });
  expect(off).toMatchObject({ now: [{ kind: "joined" }], later: [], standing: ["joined/italy/1"] });
  expect(decide(trips, off)).toMatchObject({ now: [], later: [{ kind: "due" }] });
});
