import { expect, expectAccessible, test } from "../support/journey";
import { loadTrips } from "../support/load-trips";
import { newPlanner } from "../support/plans";
import { setRates } from "../support/rates";
import { balancesOn, button, fingerOn, plannerWithHotel, readout, today } from "./fund-helpers";

test("a sideways drag reads the chart without moving it, and an upward one scrolls", async ({
  page,
  openAs,
}) => {
  await openAs((await plannerWithHotel(2400_00)).planner, balancesOn());
  const chart = page.getByRole("slider");
  const box = (await chart.boundingBox())!;
  const reading = readout(page, /^On \d/);

  let finger = await fingerOn(page, box.x + 200, box.y + 60);
  await finger.moveBy(-126, 0);
  await expect(reading).toHaveText(/Jun 2027−£400£0 free to spend · 20 days free that year/);
  await finger.moveBy(270, -80);
  await expect(reading).toHaveText(
    "On 7 Jan 2029£3,400£3,400 free to spend · 25 days free that year",
  );
  expect(await chart.boundingBox()).toEqual(box);
  await finger.lift();
  await expect(reading).toBeHidden();

  finger = await fingerOn(page, box.x + 200, box.y + 150);
  await finger.moveBy(4, -200);
  await expect.poll(async () => (await chart.boundingBox())!.y).toBeLessThan(box.y - 100);
  await expect(reading).toBeHidden();
});

test("a mouse drags along the chart, and a keyboard steps from change to change", async ({
  page,
  openAs,
}) => {
  await openAs((await plannerWithHotel(1500_00)).planner, balancesOn());
  const chart = page.getByRole("slider", { name: "Fund over the next 24 months" });
  const reading = readout(page, /^On \d/);

  await chart.hover();
  await page.mouse.down();
  await page.mouse.move(0, 400, { steps: 4 });
  await expect(reading).toContainText("On 7 Jan 2027£1,000£500 free to spend");
  await page.mouse.up();
  await expect(reading).toBeHidden();

  await chart.press("ArrowRight");
  await expect(chart).toHaveAttribute(
    "aria-valuetext",
    "On 1 Feb 2027: £1,200. £500 free to spend · 20 days free that year",
  );
  for (let step = 0; step < 5; step++) await chart.press("ArrowRight");
  await expect(reading).toContainText("On 7 Jun 2027£500");
  await chart.press("End");
  await chart.press("ArrowLeft");
  await expect(reading).toContainText("On 1 Jan 2029£4,300");
  await expectAccessible(page);
  await chart.press("Escape");
  await expect(reading).toBeHidden();
});

test("a marker opens its trip", async ({ page, openAs }) => {
  const { planner, tripId } = await plannerWithHotel(2400_00);
  await openAs(planner, balancesOn());
  await button(page, "Open Rome, which is short").tap();
  await expect(page).toHaveURL(`/trip/${tripId}`);
});

test("200 trips share a few markers, from which each can be opened", async ({ page, openAs }) => {
  const planner = await newPlanner({ today, opening_balance: 0, monthly_saving: 0 });
  await setRates();
  await loadTrips([planner.id], { trips: 200, costs: 200, today });
  await openAs(planner, balancesOn());

  await button(page, "Show more (197 left)").click();
  await expect(page.getByText("stays below zero")).toHaveCount(28);

  const markers = button(page, /^\d+ trips, |^Open Trip/);
  const counts = (await markers.allTextContents()).map((count) => Number(count || 1));
  expect(counts.length).toBeLessThanOrEqual(8);
  expect(counts.reduce((sum, count) => sum + count)).toBe(200);

  await markers.first().tap();
  const listed = page.getByRole("dialog").getByRole("button", { name: /^Trip \d/ });
  await expect(listed).toHaveCount(counts[0]);
  await expectAccessible(page);
  await listed.first().hover();
  await page.mouse.wheel(0, 3000);
  await expect(listed.last()).toBeInViewport();
  await listed.last().tap();
  await expect(page.getByRole("heading", { name: `Trip ${counts[0]}`, exact: true })).toBeVisible();
});

test.describe("on a narrow Japanese phone", () => {
  test.use({ locale: "ja-JP", viewport: { width: 320, height: 640 } });

  test("millions of yen get a short axis", async ({ page, openAs }) => {
    const fund = { currency: "JPY", opening_balance: 1_250_000, monthly_saving: 250_000 } as const;
    await openAs(await newPlanner({ today, ...fund }), balancesOn());
    await expect(readout(page)).toContainText("￥1,250,000");
    await expect(page.locator("svg text")).toHaveText(
      "￥0 ￥2M ￥4M ￥6M Today 7月 2028 7月 2029".split(" "),
    );
  });
});
