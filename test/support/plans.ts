// Builds plans through the same calls as the app. Overrides use the functions' own argument names.
import { randomUUID } from "node:crypto";
import type { Plan } from "@leeway/core";
import type { Database } from "../../apps/mobile/src/data/database.types";
import { newAccount, type Account } from "./accounts";

type Functions = Database["public"]["Functions"];
type Args<Name extends keyof Functions> = Functions[Name]["Args"];
type Caller = Pick<Account, "client">;

/** An onboarded account, with the date on its device. */
export type Planner = Account & { today: string };

/** Far enough ahead that the server, which hides friends' past trips by its own clock, agrees. */
export const TODAY = "2055-01-07";

/** Calls an RPC, and rejects with its `{ message, details }`. */
export async function call<Name extends keyof Functions>(
  { client }: Caller,
  name: Name,
  args?: Args<Name>,
) {
  return (await client.rpc(name as string, args).throwOnError()).data;
}

/** Calls an Edge Function, and rejects with its `{ message, details }` and `status`. */
export async function invoke({ client }: Caller, name: string, body = {}, headers = {}) {
  const { data, error, response } = await client.functions.invoke(name, { body, headers });
  if (!error) return data;
  throw Object.assign(error, await response?.json(), { status: response?.status });
}

/** By default: GBP, 1,000 in the fund, 200 saved on the 1st, and 25 days of leave from January. */
export async function onboard(
  account: Account,
  options: Partial<Args<"start_plan">> = {},
): Promise<Planner> {
  const { name = "Planner", today = TODAY } = options;
  await call(account, "start_plan", {
    currency: "GBP",
    opening_balance: 1000_00,
    monthly_saving: 200_00,
    saving_day: 1,
    annual_days: 25,
    earned_per_month: 0,
    year_start_month: 1,
    carried_over: 0,
    already_taken: 0,
    ...options,
    name,
    today,
  });
  return { ...account, today };
}

export const newPlanner = async (options?: Partial<Args<"start_plan">>) =>
  onboard(await newAccount(), options);

export const planOf = (user: Planner): Promise<Plan> =>
  call(user, "get_plan", { today: user.today });

export const tripOf = async (user: Planner, tripId: string) =>
  (await planOf(user)).trips.find((trip) => trip.id === tripId)!;

export const costOf = async (user: Planner, costId: string) =>
  (await planOf(user)).trips.flatMap((trip) => trip.costs).find((cost) => cost.id === costId)!;

/** By default: Rome, from 7 to 11 June of the owner's current year, with no budget. */
export async function addTrip(owner: Planner, options: Partial<Args<"plan_trip">> = {}) {
  const { trip_id = randomUUID(), title = "Rome" } = options;
  const year = owner.today.slice(0, 4);
  await call(owner, "plan_trip", {
    stay_id: randomUUID(),
    place: title,
    start_date: `${year}-06-07`,
    end_date: `${year}-06-11`,
    budget: 0,
    currency: "GBP",
    today: owner.today,
    ...options,
    trip_id,
    title,
  });
  return trip_id;
}

export async function addStay(
  owner: Planner,
  trip_id: string,
  options: Partial<Args<"save_stay">> & { start_date: string; end_date: string },
) {
  const { stay_id = randomUUID() } = options;
  const stay = { place: "Naples", budget: 0, currency: "GBP", ...options } as const;
  await call(owner, "save_stay", { ...stay, trip_id, stay_id });
  return stay_id;
}

/** By default: a hotel for GBP 600, due today, among everyone. With `cost_id`, it edits that cost. */
export async function addCost(
  owner: Planner,
  trip_id: string,
  options: Partial<Args<"save_cost">> = {},
) {
  const { cost_id = randomUUID() } = options;
  await call(owner, "save_cost", {
    label: "Hotel",
    amount: 600_00,
    currency: "GBP",
    due_date: owner.today,
    today: owner.today,
    ...options,
    trip_id,
    cost_id,
  });
  return cost_id;
}

export const tick = (user: Planner, cost_id: string, seat = 0, options = {}) =>
  call(user, "tick_share", { cost_id, seat, today: user.today, ...options });

export const untick = (user: Planner, cost_id: string, seat = 0, options = {}) =>
  call(user, "untick_share", { cost_id, seat, today: user.today, ...options });

/** Joins by the typed code. */
export async function join(member: Planner, owner: Planner, tripId: string) {
  await invoke(member, "join-trip", { code: (await tripOf(owner, tripId)).inviteCode });
}

export async function befriend(user: Planner, friend: Planner) {
  await invoke(user, "add-friend", { token: (await planOf(friend)).friendToken });
}
