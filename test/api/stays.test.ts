import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { addCost, addStay, call, costOf, tick, tripOf } from "../support/plans";
import { expectRefusal, repeated, tripWith } from "./helpers";

const june = (start, end) => ({ start_date: `2055-06-${start}`, end_date: `2055-06-${end}` });

test.each([
  ["a shared night", june(10, 15), june(14, 18)],
  ["the same dates", june(10, 11), june(10, 11)],
  ["one around the other", june(12, 13), june(10, 15)],
  ["one day in the middle", june(10, 12), june(11, 11)],
  ["a stay around one day", june(11, 11), june(10, 12)],
  ["the same single day", june(10, 10), june(10, 10)],
])("%s is an overlap that names the other stay", async (_, first, second) => {
  const { owner, trip_id } = await tripWith(0, first);
  await expectRefusal(addStay(owner, trip_id, second), "stay_overlap", "Rome");
});

test("stays may meet on a day, and come in date order", async () => {
  const { owner, trip_id } = await tripWith(0, june(15, 20));
  await addStay(owner, trip_id, { place: "Pisa", ...june(15, 15) });
  await addStay(owner, trip_id, { place: "Milan", ...june(10, 15) });
  const { stays } = await tripOf(owner, trip_id);
  expect(stays.map((stay) => stay.place)).toEqual(["Milan", "Pisa", "Rome"]);
});

test("an edited stay does not clash with itself", async () => {
  const stay_id = randomUUID();
  const { owner, trip_id } = await tripWith(0, { stay_id, ...june(10, 15) });
  await repeated(() => addStay(owner, trip_id, { stay_id, ...june(12, 18) }));
  expect((await tripOf(owner, trip_id)).stays).toMatchObject([{ end: "2055-06-18" }]);
});

test("a deleted stay leaves its costs unlinked, and the last one can't go", async () => {
  const { owner, trip_id } = await tripWith(0);
  const stay_id = await addStay(owner, trip_id, june(20, 22));
  await addCost(owner, trip_id, { stay_id });
  await repeated(() => call(owner, "delete_stay", { stay_id }));
  const { stays, costs } = await tripOf(owner, trip_id);
  expect(costs).toMatchObject([{ stayId: null }]);
  await expectRefusal(call(owner, "delete_stay", { stay_id: stays[0].id }), "last_stay");
});

describe("a cost due on the trip's start date", () => {
  let owner, trip_id, stay_id, cost_id;
  const getDueDate = async () => (await costOf(owner, cost_id)).due;

  beforeEach(async () => {
    stay_id = randomUUID();
    ({ owner, trip_id } = await tripWith(0, { stay_id, ...june(15, 20) }));
    cost_id = await addCost(owner, trip_id, { due_date: "2055-06-15" });
  });

  test("moves when the first stay is rescheduled", async () => {
    await repeated(() => addStay(owner, trip_id, { stay_id, ...june(10, 12) }));
    expect(await getDueDate()).toBe("2055-06-10");
  });

  test("moves when the first stay is deleted", async () => {
    await addStay(owner, trip_id, june(20, 25));
    await call(owner, "delete_stay", { stay_id });
    expect(await getDueDate()).toBe("2055-06-20");
  });

  test("keeps its date once it is paid", async () => {
    await tick(owner, cost_id);
    await addStay(owner, trip_id, { stay_id, ...june(10, 12) });
    expect(await getDueDate()).toBe("2055-06-15");
  });

  test("stops moving once it has another due date", async () => {
    await addCost(owner, trip_id, { cost_id, due_date: "2055-03-01" });
    await addStay(owner, trip_id, { stay_id, ...june(10, 12) });
    expect(await getDueDate()).toBe("2055-03-01");
  });
});
