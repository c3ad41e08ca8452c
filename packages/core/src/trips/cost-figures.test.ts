import { expect, test } from "vitest";
import { aCost, aJulyTrip, outlookOf, TODAY } from "../../test/builders";
import { costFigures, overpaidOf, ownShareOf, tickMustAsk } from "./cost-figures";

const figuresOf = (cost, parts) => costFigures(outlookOf(parts), aJulyTrip(cost), cost);

test("a share shows in the home currency, and is not overdue on its due date", () => {
  expect(figuresOf(aCost(900_00, TODAY, { currency: "EUR", among: 3 }))).toMatchObject({
    ownShare: 257_61,
    outstanding: 257_61,
    overdue: false,
    allYours: false,
  });
});

test("a paid share that grows is due again, and one that shrinks is overpaid", () => {
  const paid300 = (amount) => figuresOf(aCost(amount, "2027-01-06", { paid: 300_00 }));
  expect(paid300(400_00)).toMatchObject({ outstanding: 100_00, paid: false, overdue: true });
  expect(paid300(250_00)).toMatchObject({ paid: true, overdue: false });
  expect(overpaidOf(paid300(250_00).share)).toBe(50_00);
});

test("a cost among others is neither paid nor owed", () => {
  const cost = aCost(90_00, "2027-01-01", { shares: [{ seat: 1, amount: 90_00, paid: 0 }] });
  expect(figuresOf(cost)).toMatchObject({ ownShare: 0, paid: false, overdue: false });
});

test.each([[[0, 1, 2]], [[2, 3]], [[0, 2]], [[0, 2, 3]], [[0, 1]], [[0, 1, 3]], [[3, 4]]])(
  "seat 2 gets its own share or none among seats %j",
  (seats) => {
    const shares = seats.map((seat) => ({ seat }));
    expect(ownShareOf({ seat: 2 }, { shares })).toBe(shares[seats.indexOf(2)]);
  },
);

test("a share with no rate is still known to be overdue", () => {
  const figures = figuresOf(aCost(5000, "2027-01-01", { currency: "JPY" }), { rates: null });
  expect(figures).toMatchObject({ outstanding: null, overdue: true, allYours: true });
});

test("a tick asks only for a share due before the last balance update", () => {
  expect(tickMustAsk({ due: "2027-01-06" }, { openingDate: TODAY })).toBe(true);
  expect(tickMustAsk({ due: TODAY }, { openingDate: TODAY })).toBe(false);
});
