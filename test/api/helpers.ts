import { fundToday } from "@leeway/core";
import { expect } from "vitest";
import type { REFUSALS } from "@/data/refusals";
import { addTrip, call, costOf, join, newPlanner, planOf, type Planner } from "../support/plans";

export const expectRefusal = (
  request: Promise<unknown>,
  message: (typeof REFUSALS)[number],
  details?: string,
) => expect(request).rejects.toMatchObject({ message, ...(details && { details }) });

export const fundOf = async (user: Planner) =>
  fundToday((await planOf(user)).fund, user.today).inFundToday;

/** Each share as `[seat, amount, paid]`. */
export const sharesOf = async (user: Planner, costId: string) =>
  (await costOf(user, costId)).shares.map(({ seat, amount, paid }) => [seat, amount, paid]);

export const on = (today: string, user: Planner) => ({ ...user, today });

export const updateBalance = (user: Planner, amount: number, options = {}) =>
  call(user, "update_balance", { amount, today: user.today, ...options });

export const saveOneOff = (user: Planner, options = {}) =>
  call(user, "save_one_off", {
    entry_id: crypto.randomUUID(),
    date: user.today,
    amount: 100_00,
    label: "Bonus",
    today: user.today,
    ...options,
  });

/** A double tap, then a retry after a lost reply. */
export async function repeated<Result>(write: () => Promise<Result>) {
  await Promise.all([write(), write()]);
  return write();
}

/** A trip whose owner has seat 0, and whose members have the seats after. */
export async function tripWith(memberCount: number, options: Parameters<typeof addTrip>[1] = {}) {
  const names = ["Owner", ...Array.from({ length: memberCount }, (_, n) => `Member ${n + 1}`)];
  const [owner, ...members] = await Promise.all(names.map((name) => newPlanner({ name })));
  const trip_id = await addTrip(owner!, options);
  for (const member of members) await join(member, owner!, trip_id);
  return { owner: owner!, members, trip_id };
}
