// Every write that the app's screens can make, photos aside, and a plan to make them in.
import { randomUUID } from "node:crypto";
import { newClient } from "../support/accounts";
import { sql } from "../support/database";
import {
  addCost,
  addStay,
  addTrip,
  befriend,
  call,
  join,
  newPlanner,
  planOf,
  tick,
  tripOf,
} from "../support/plans";
import { setRates } from "../support/rates";
import { choose, press, today } from "../support/trip-screens";

/** Rome, shared with a companion: the planner owes £2,000 for the hotel and has paid £100 for a tour. */
export async function buildWorld() {
  const [user, companion] = await Promise.all([
    newPlanner({ today }),
    newPlanner({ today, name: "Companion" }),
  ]);
  const tripId = await addTrip(user);
  await join(companion, user, tripId);
  const stayId = await addStay(user, tripId, { start_date: "2027-06-11", end_date: "2027-06-13" });
  const costId = await addCost(user, tripId, { amount: 4000_00, due_date: "2027-06-07" });
  await tick(
    user,
    await addCost(user, tripId, { label: "Tour", amount: 200_00, due_date: "2027-06-08" }),
  );
  const entry = { entry_id: randomUUID(), date: "2027-04-02", label: "Bonus" };
  await call(user, "save_one_off", { ...entry, amount: 200_00, today });
  await call(user, "save_other_leave", { ...entry, days: 1 });
  return { user, companion, tripId, stayId, costId, entryId: entry.entry_id };
}

const inTrip = ({ tripId }) => `/trip/${tripId}`;
const sheet =
  (route, ...ids) =>
  (world) =>
    `/${route}?${ids.map((id) => `${id}=${world[id]}`).join("&")}`;
const rome = (trip) => ({ trips: [trip] });
const ownPayments = (...amounts) =>
  rome({ costs: amounts.map((paid) => ({ shares: [{ paid }, {}] })) });
const DELETE = ["Delete", "Delete"];
const PASSWORD = "a longer phrase";

/**
 * From `path`, `prepare` and `typed` get the write ready, and `taps` (Save, by default) send it to
 * `endpoint`. The plan then matches `result`, with `inFund` in the fund where that changes.
 * Those that are `sentFrom` a page or sheet have no form, and report in the snackbar, over a screen
 * that `shows` the change even if its reply is lost.
 */
export const WRITES = {
  onboarding: {
    endpoint: "start_plan",
    path: ({ user }) => sql`delete from users where id = ${user.id}`.then(() => "/"),
    typed: { "Your name": "Newcomer", "In the fund today": "900", "Already taken this year": "3" },
    taps: ["Start planning"],
    needsNoRetry: true,
    result: { profile: { name: "Newcomer" }, leave: { entries: [{ days: -3 }] } },
  },
  "a new trip": {
    endpoint: "plan_trip",
    path: sheet("new-trip"),
    typed: { "Where to?": "Rome", "First day": "2027-09-06", Budget: "800" },
    result: { trips: [{ title: "Rome" }, { title: "Rome" }] },
  },
  "editing a trip": {
    endpoint: "edit_trip",
    path: sheet("edit-trip", "tripId"),
    typed: { Title: "Italy", "Leave days": "4" },
    result: rome({ title: "Italy", leaveDays: 4 }),
  },
  "deleting a trip": {
    endpoint: "discard_trip",
    path: sheet("edit-trip", "tripId"),
    taps: DELETE,
    result: { trips: [] },
  },
  "a new stay": {
    endpoint: "save_stay",
    path: sheet("edit-stay", "tripId"),
    typed: { Place: "Capri" },
    result: rome({ stays: [{}, {}, { place: "Capri" }] }),
  },
  "deleting a stay": {
    endpoint: "delete_stay",
    path: sheet("edit-stay", "tripId", "stayId"),
    taps: DELETE,
    result: rome({ stays: [{ place: "Rome" }] }),
  },
  "a new, paid cost": {
    endpoint: "save_cost",
    path: sheet("edit-cost", "tripId"),
    prepare: (page) => page.getByRole("checkbox", { name: "You paid" }).check(),
    typed: { "What is it for?": "Ferry", Amount: "80", Due: "2027-06-11" },
    result: ownPayments(0, 100_00, 40_00),
    inFund: 860_00,
  },
  "deleting a cost": {
    endpoint: "delete_cost",
    path: sheet("edit-cost", "tripId", "costId"),
    taps: DELETE,
    result: rome({ costs: [{ label: "Tour" }] }),
  },
  "a tick": {
    endpoint: "tick_share",
    path: inTrip,
    sentFrom: "page",
    taps: ["Hotel paid"],
    result: ownPayments(2000_00, 100_00),
    inFund: -1100_00,
  },
  "an untick": {
    endpoint: "untick_share",
    path: inTrip,
    sentFrom: "page",
    taps: ["Tour paid"],
    result: ownPayments(0, 0),
    inFund: 1000_00,
  },
  "marking a payment as already out": {
    endpoint: "mark_already_out",
    path: () => "/balances",
    sentFrom: "page",
    prepare: (page) => press(page, "Show"),
    taps: [/^Tour Rome/, "Already out of my balance"],
    result: ownPayments(0, 100_00),
    inFund: 1000_00,
  },
  "a balance update": {
    endpoint: "update_balance",
    path: sheet("update-balance"),
    typed: { "In your fund now": "750" },
    result: { fund: { openingBalance: 750_00 } },
    inFund: 750_00,
  },
  "a new saving": {
    endpoint: "change_saving",
    path: sheet("edit-saving"),
    typed: { "Monthly saving": "250" },
    result: { fund: { monthlySaving: 250_00 } },
  },
  "the fix": {
    endpoint: "change_saving",
    path: () => "/balances",
    sentFrom: "page",
    taps: ["Save £300 a month"],
    shows: "Every trip is covered",
    result: { fund: { monthlySaving: 300_00 } },
  },
  "applying trial amounts": {
    endpoint: "save_one_off",
    path: () => "/balances",
    prepare: (page) => press(page, "Try amounts"),
    typed: { "One-off": "50" },
    taps: ["Apply"],
    result: { fund: { entries: [{}, {}, {}] } },
    inFund: 950_00,
  },
  "a one-off": {
    endpoint: "save_one_off",
    path: sheet("edit-one-off"),
    typed: { Label: "Refund", Amount: "50" },
    result: { fund: { entries: [{}, {}, {}] } },
    inFund: 950_00,
  },
  "deleting a one-off": {
    endpoint: "delete_one_off",
    path: sheet("edit-one-off", "entryId"),
    taps: DELETE,
    result: { fund: { entries: [{ label: "Tour" }] } },
  },
  "a trip's leave days": {
    endpoint: "set_leave_days",
    path: sheet("edit-leave-days", "tripId"),
    typed: { "Leave days": "3.5" },
    result: rome({ leaveDays: 3.5 }),
  },
  "other leave": {
    endpoint: "save_other_leave",
    path: sheet("edit-other-leave"),
    typed: { Days: "2" },
    result: { leave: { entries: [{ days: -2 }, { days: 1 }] } },
  },
  "deleting other leave": {
    endpoint: "delete_other_leave",
    path: sheet("edit-other-leave", "entryId"),
    taps: DELETE,
    result: { leave: { entries: [] } },
  },
  "a new allowance": {
    endpoint: "save_leave_plan",
    path: sheet("edit-leave"),
    typed: { "Leave a year": "30" },
    result: { leave: { annualDays: 30 } },
  },
  "a new home currency": {
    endpoint: "change_currency",
    path: () => setRates().then(() => "/edit-currency"),
    prepare: (page) => choose(page, "Currency", "USD"),
    taps: [/^(Convert to USD|Save)$/],
    result: { profile: { currency: "USD" }, fund: { openingBalance: 1323_82 } },
    inFund: 1191_44,
  },
  "a new name": {
    endpoint: "rename_user",
    path: sheet("edit-name"),
    typed: { "Your name": "Organiser" },
    result: { profile: { name: "Organiser" } },
  },
  "a new password": {
    endpoint: "auth/v1/user",
    path: sheet("edit-password"),
    typed: { "New password": PASSWORD, "New password again": PASSWORD },
    read: async ({ email }) => ({
      signsIn: !(await newClient().auth.signInWithPassword({ email, password: PASSWORD })).error,
    }),
    result: { signsIn: true },
  },
  "joining a trip": {
    endpoint: "join-trip",
    async path({ companion }) {
      const { inviteCode } = await tripOf(companion, await addTrip(companion));
      return `/join-trip?code=${inviteCode}`;
    },
    taps: ["Join trip"],
    result: { trips: [{ members: [{}, {}] }, { members: [{}, {}] }] },
  },
  "a new invite code": {
    endpoint: "regenerate-code",
    path: sheet("invite", "tripId"),
    sentFrom: "sheet",
    taps: ["New code", "Replace the code"],
    result: rome({ inviteActive: true }),
  },
  "switching invites off": {
    endpoint: "switch_invite",
    path: sheet("invite", "tripId"),
    sentFrom: "sheet",
    taps: ["Switch off"],
    shows: "Invites are off",
    result: rome({ inviteActive: false }),
  },
  "leaving a trip": {
    endpoint: "leave_trip",
    path: inTrip,
    sentFrom: "page",
    taps: ["Leave trip", "Leave trip"],
    shows: "This trip is no longer here",
    result: { trips: [] },
  },
  "removing a member": {
    endpoint: "remove_member",
    path: inTrip,
    sentFrom: "page",
    taps: ["Remove Companion", "Remove"],
    result: rome({ members: [{ name: "Planner" }] }),
  },
  "adding a friend": {
    endpoint: "add-friend",
    path: async ({ companion }) => `/add-friend?token=${(await planOf(companion)).friendToken}`,
    taps: ["Add friend"],
    result: { friends: [{ name: "Companion" }] },
  },
  "removing a friend": {
    endpoint: "end_friendship",
    path: ({ user, companion }) => befriend(user, companion).then(() => "/friend-list"),
    sentFrom: "page",
    taps: ["Remove Companion", "Remove"],
    result: { friends: [] },
  },
  "a new friend link": {
    endpoint: "replace_friend_link",
    path: sheet("friend-link"),
    sentFrom: "sheet",
    taps: ["Replace link", "Replace link"],
    result: {},
  },
  "deleting the account": {
    endpoint: "v1/delete-account",
    path: sheet("delete-account"),
    taps: ["Delete my account", "Delete"],
    needsNoRetry: true,
    read: async ({ id }) => ({
      signIns: (await sql`select from auth.users where id = ${id}`).length,
    }),
    result: { signIns: 0 },
  },
};
