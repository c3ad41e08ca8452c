import { expect, test } from "vitest";
import { parsePlanFile } from "./plan-file";
import { toPlan } from "./to-plan";
import cases from "./worked-cases.json";

function withCost(change) {
  const plan = structuredClone(cases[0].plan);
  plan.trips[0].members = ["owner", "me", "member"];
  Object.assign(plan.trips[0].costs[0], change);
  return parsePlanFile(JSON.stringify([plan]))[0];
}

test("worked cases can be read as they are", () => {
  expect(parsePlanFile(JSON.stringify(cases))).toMatchObject(cases.map((worked) => worked.plan));
});

test("the remainder goes by joining order, however the split is listed", () => {
  const { trips } = toPlan(withCost({ amount: "0.03", split: ["member", "me"] }));
  expect(trips[0].costs[0].shares).toMatchObject([
    { seat: 1, amount: 2 },
    { seat: 2, amount: 1 },
  ]);
});

test.each([
  [{ amount: "1,500" }, "costs[0].amount: expected decimal text"],
  [{ amount: "0" }, "expected more than zero"],
  [{ amount: "1000000000" }, "the limit is 999999999"],
  [{ amount: "10.5", currency: "JPY" }, "more decimals than its currency"],
  [{ currency: "XYZ" }, "costs[0].currency"],
  [{ due: "2100-01-01" }, "from 2000-01-01 to 2099-12-31"],
  [{ stay: 1 }, "a stay that the trip lacks"],
  [{ split: ["stranger"] }, "not a member"],
])("a cost with %j is refused", (change, message) => {
  expect(() => withCost(change)).toThrow(message);
});
