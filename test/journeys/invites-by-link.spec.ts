import { newEmail } from "../support/accounts";
import { expect, test } from "../support/journey";
import { latestCode } from "../support/mail";
import { addTrip, newPlanner, tripOf } from "../support/plans";
import { now } from "../support/sharing";
import { button } from "../support/trip-screens";

async function inviteLink() {
  const owner = await newPlanner({ name: "Owner" });
  const { inviteCode, inviteToken } = await tripOf(owner, await addTrip(owner));
  return `/join/${inviteCode}?by=${inviteToken}`;
}

test("a link opened while signed out survives sign-in, onboarding and reloads", async ({
  page,
}) => {
  const email = newEmail("member");
  await page.goto(await inviteLink());
  await expect(page.getByText("your link opens next")).toBeVisible();
  await page.reload();
  await page.getByLabel("Email").fill(email);
  await button(page, "Email me a code").click();
  await page.getByLabel("Six-digit code").fill(await latestCode(email));
  await expect(page.getByLabel("Your name")).toBeVisible();
  await page.reload();
  await page.getByLabel("Your name").fill("Member");
  await button(page, "Start planning").click();

  await button(page, "Join trip").click();
  await expect(page.getByText("Member (you)")).toBeVisible();
  await button(page, "Back").click();
  await expect(page).toHaveURL("/");
  await page.reload();
  await expect(button(page, /^Rome/)).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

for (const path of ["/join/K7MP", "/join", "/friend/0123"]) {
  test(`the malformed link ${path} says so, and leads on`, async ({ page, openAs }) => {
    await openAs(await newPlanner(), { now, path });
    await expect(page.getByRole("heading", { name: "This link leads nowhere" })).toBeVisible();
    await page.getByRole("button").click();
    await expect(page.getByRole("heading", { name: "Plan your first trip" })).toBeVisible();
  });
}
