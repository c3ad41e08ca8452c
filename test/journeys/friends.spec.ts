import { expect, expectAccessible, test } from "../support/journey";
import { addCost, addStay, addTrip, befriend, join, newPlanner, planOf } from "../support/plans";
import { copiedBy, enterInvitation, now } from "../support/sharing";
import { answer, button } from "../support/trip-screens";

const onFriends = { now, path: "/friends" };
const heading = (page, name) => page.getByRole("heading", { name });
const noFriends = (page) => heading(page, "Share your link to see friends' trips");
const linkOf = async (user) => `/friend/${(await planOf(user)).friendToken}`;

async function twoFriends() {
  const planner = await newPlanner();
  const friend = await newPlanner({ name: "Friend" });
  await befriend(planner, friend);
  return { planner, friend };
}

test("check 8: a friend's new trip shows under its month, with no amounts or leave", async ({
  page,
  openAs,
  openAnother,
}) => {
  const { planner, friend } = await twoFriends();
  await openAs(planner, onFriends);
  await expect(heading(page, "No trips coming up")).toBeVisible();
  await page.getByRole("tab", { name: "Trips" }).click();

  const friendPage = await openAnother(friend, { now, path: "/new-trip" });
  await friendPage.getByLabel("Where to?").fill("Lisbon");
  await friendPage.getByLabel("First day").fill("2055-05-10");
  await friendPage.getByLabel("Last day").fill("2055-05-14");
  await friendPage.getByLabel("Budget").fill("800");
  await button(friendPage, "Save").click();
  await expect(friendPage).toHaveURL(/\/trip\//);
  await addCost(friend, (await planOf(friend)).trips[0].id);

  await page.getByRole("tab", { name: "Friends" }).click();
  await expect(heading(page, "May 2055")).toBeVisible();
  const card = page.getByRole("article");
  await expect(card).toHaveText("Lisbon 10–14 May F Friend is going In 4 months", {
    useInnerText: true,
  });
  await expect(card.locator("img")).toBeVisible();
  await expectAccessible(page);
});

test("trips go by month, and name only the user's own friends", async ({ page, openAs }) => {
  const { planner, friend } = await twoFriends();
  const stranger = await newPlanner({ name: "Owner" });
  const italy = await addTrip(stranger, { title: "Italy", place: "Rome" });
  await addStay(stranger, italy, { start_date: "2055-06-11", end_date: "2055-06-14" });
  await join(friend, stranger, italy);
  await addTrip(friend, { title: "Nice", start_date: "2055-06-20", end_date: "2055-06-22" });
  const oslo = await addTrip(planner, {
    title: "Oslo",
    start_date: "2055-03-01",
    end_date: "2055-03-04",
  });
  await join(friend, planner, oslo);

  await openAs(planner, onFriends);
  await expect(page.getByRole("heading", { level: 2 })).toHaveText(["March 2055", "June 2055"]);
  await expect(page.getByRole("article")).toHaveText([
    /^Italy7–14 Jun · Rome, NaplesFFriend is going/,
    /^Nice/,
  ]);
  await button(page, /^Oslo.*You and Friend are going/).click();
  await expect(page).toHaveURL(`/trip/${oslo}`);
});

test("a link makes two people friends, until either ends it", async ({
  page,
  openAs,
  openAnother,
}) => {
  const friend = await newPlanner({ name: "Companion" });
  await addTrip(friend);
  const friendPage = await openAnother(friend, onFriends);
  await expect(noFriends(friendPage)).toBeVisible();
  await expectAccessible(friendPage);

  const path = await copiedBy(button(friendPage, "Add friend"));
  await openAs(await newPlanner(), { now, path });
  await expect(heading(page, "Add Companion as a friend?")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Add friend").click();
  await expect(page.getByRole("article")).toContainText("Companion is going");
  await expect(page.getByRole("tablist", { includeHidden: true })).toHaveCount(1);

  await friendPage.reload();
  await button(friendPage, /^1 friend/).click();
  await expect(heading(friendPage, "Your friends")).toBeVisible();
  await expectAccessible(friendPage);
  await button(friendPage, "Remove Planner").click();
  await answer(friendPage, "Remove Planner as a friend?", "Remove");
  await expect(noFriends(friendPage)).toBeVisible();
  await page.reload();
  await expect(noFriends(page)).toBeVisible();
});

test("the user's own link says so, and so does a friend's pasted into Join", async ({
  page,
  openAs,
}) => {
  const { planner, friend } = await twoFriends();
  await openAs(planner, { now, path: await linkOf(planner) });
  await expect(heading(page, "This is your own link")).toBeVisible();
  await button(page, "Close").click();
  await button(page, "Join").click();
  await enterInvitation(page, `leeway:/${await linkOf(friend)}`);
  await expect(heading(page, "You and Friend are already friends")).toBeVisible();
  await button(page, "See their trips").click();
  await expect(page).toHaveURL("/friends");
});

test("a replaced link stops working, and friends stay", async ({
  page,
  openAs,
  openAnother,
  errors,
}) => {
  errors.allow(/400.*preview_friend_link/);
  const { planner } = await twoFriends();
  const oldLink = await linkOf(planner);
  const plannerPage = await openAnother(planner, onFriends);
  await button(plannerPage, "Your friend link").click();
  await expectAccessible(plannerPage);
  await button(plannerPage, "Replace link").click();
  await answer(plannerPage, "Replace your link?", "Replace link");
  await expect(plannerPage.getByText("You have a new link")).toBeVisible();
  const newLink = await copiedBy(button(plannerPage, "Copy link"));
  expect((await planOf(planner)).friends).toHaveLength(1);

  await openAs(await newPlanner({ name: "Companion" }), { now, path: oldLink });
  await expect(heading(page, "This link no longer works")).toBeVisible();
  await button(page, "Paste another link").click();
  await enterInvitation(page, `Add me on Leeway: ${newLink}`);
  await expect(heading(page, "Add Planner as a friend?")).toBeVisible();
});
