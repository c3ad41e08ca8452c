import { randomUUID } from "node:crypto";
import { dayOf, shiftDays } from "@leeway/core";
import { addCost, addTrip, befriend, join, newPlanner, planOf, tripOf } from "../../support/plans";

export const today = dayOf(new Date());
export const inDays = (days: number) => shiftDays(today, days);
export const during = (first: number, last: number) => ({
  start_date: inDays(first),
  end_date: inDays(last),
});

/** £1,000 and no saving, so that every figure is the same on whichever day the tests run. */
export const newSaver = (name = "Planner") => newPlanner({ name, today, monthly_saving: 0 });

/** A planner with a shared trip, a short one and a past one, and a friend with a trip of their own. */
export async function newWorld() {
  const [planner, friend, stranger] = await Promise.all([
    newSaver(),
    newSaver("Companion"),
    newSaver("Stranger"),
  ]);
  const stayId = randomUUID();
  const rome = await addTrip(planner, { ...during(30, 34), stay_id: stayId, budget: 900_50 });
  await join(friend, planner, rome);
  const costId = await addCost(planner, rome, {
    amount: 900_50,
    due_date: inDays(20),
    stay_id: stayId,
  });
  const kyoto = await addTrip(planner, { title: "Kyoto", ...during(90, 100) });
  await addCost(planner, kyoto, { label: "Flights", amount: 1450_00, due_date: inDays(60) });
  await addTrip(planner, { title: "York", ...during(0, 1) });
  await addTrip({ ...planner, today: inDays(-50) }, { title: "Porto", ...during(-40, -36) });

  const oslo = await addTrip(friend, { title: "Oslo", ...during(50, 55) });
  await befriend(planner, friend);
  return {
    planner,
    rome,
    stayId,
    costId,
    osloCode: (await tripOf(friend, oslo)).inviteCode,
    strangerToken: (await planOf(stranger)).friendToken,
  };
}

export type World = Awaited<ReturnType<typeof newWorld>>;
