import { screen, waitFor } from "@testing-library/react-native";
import { dropSession } from "@/data/auth";
import { store } from "@/store/store";
import { refresh } from "@/store/sync";
import { newAccount } from "../support/accounts";
import { openApp, routeFiles, signInAs } from "./support/app";
import { newWorld, type World } from "./support/world";

/** An address, with `:name` taken from the world, then text or typed values that it must show. */
type Visit = [address: string, ...shown: (string | RegExp)[]];

const VISITS: Visit[] = [
  ["/", "Rome", /Your share £450\.25/, "Short by £900.25"],
  ["/calendar", String(new Date().getFullYear()), "York"],
  ["/balances", "£1,000", "Kyoto is short by £900.25"],
  ["/balances?view=leave", "Available today", "How it adds up"],
  ["/friends", "Oslo", "Companion is going"],
  ["/history", "Porto", "Leave used"],
  ["/trip/:rome", "Trip total", "£900.50", "£450.25", "Companion"],
  ["/settings", "25 days", "Payments due"],
  ["/about", "Photo credits"],
  ["/licences", "@babel/runtime"],
  ["/friend-list", "Your friends", "Companion"],
  ["/new-trip", "Where to?"],
  ["/edit-trip?tripId=:rome", "Edit trip", "Rome", "Leave days"],
  ["/edit-stay?tripId=:rome&stayId=:stayId", "Edit stay", "900.50"],
  ["/edit-cost?tripId=:rome&costId=:costId", "Edit cost", "Hotel", "900.50"],
  ["/edit-photo?tripId=:rome", "Built-in photos"],
  ["/edit-leave-days?tripId=:rome", "Leave for this trip"],
  ["/invite?tripId=:rome", "Invite to Rome"],
  ["/update-balance", /Leeway expected £1,000/],
  ["/edit-one-off", "Money in"],
  ["/edit-other-leave", "Gained"],
  ["/edit-name", "Planner"],
  ["/edit-currency", "GBP"],
  ["/edit-saving", "1st"],
  ["/edit-leave", "25", "January"],
  ["/edit-password", "New password again"],
  ["/delete-account", /Rome goes to Companion/],
  ["/enter-code", "Code or link"],
  ["/paste-link", "Friend’s link"],
  ["/friend-link", "Replace link"],
  ["/join-trip?code=:osloCode", "Oslo", "Join trip"],
  ["/join/:osloCode", "Oslo", "Join trip"],
  ["/add-friend?token=:strangerToken", "Add Stranger as a friend?"],
  ["/friend/:strangerToken", "Add Stranger as a friend?"],
  ["/+not-found", "This link leads nowhere"],
];

let world: World;
beforeAll(async () => {
  world = await newWorld();
});

async function expectToShow(...[address, ...shown]: Visit) {
  openApp(address.replace(/:(\w+)/g, (_, name: keyof World) => String(world[name])));
  const isMissing = (text: string | RegExp) =>
    screen.queryAllByText(text).length + screen.queryAllByDisplayValue(text).length === 0;
  await waitFor(() => expect(shown.filter(isMissing)).toEqual([]));
}

for (const visit of VISITS) {
  test(visit[0], async () => {
    await signInAs(world.planner);
    await expectToShow(...visit);
  });
}

test("/sign-in", () => expectToShow("/", "Email me a code"));

test("/sign-in-again", async () => {
  await signInAs(world.planner);
  await dropSession({ online: true });
  await store.dispatch(refresh());
  await expectToShow("/sign-in-again", /Sign in as planner-/);
});

test("/onboarding", async () => {
  await signInAs(await newAccount());
  await expectToShow("/", "Set up your plan", "GBP");
});

test("every route file is visited", () => {
  const routes = routeFiles
    .keys()
    .filter((file) => !file.endsWith("_layout.tsx"))
    .map((file) => file.replace(/^\.|\(\w+\)\/|(index)?\.tsx/g, "").replace(/\[\w+\]/, "*"));
  const visited = VISITS.map(([address]) => address.replace(/\?.*/, "").replace(/:\w+/, "*"));
  expect(new Set([...visited, "/sign-in", "/sign-in-again", "/onboarding"])).toEqual(
    new Set(routes),
  );
});
