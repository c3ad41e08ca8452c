import { expect, test } from "../support/journey";
import { expectDays, returnOn, rowOf } from "../support/leave-screens";
import { newPlanner } from "../support/plans";
import { setRates } from "../support/rates";
import { RunningTotal } from "../support/running-total";
import { checkbox, choose, expectFigure, press, save } from "../support/trip-screens";

const LAPLAND = "2027-12-27";

const openTab = (page, name) => page.getByRole("tab", { name }).click();

async function planTrip(page, total, place, [first, last], costs) {
  await openTab(page, "Trips");
  await press(page, "Plan a trip");
  await save(page, { "Where to?": place, "First day": first, "Last day": last });
  for (const [label, amount, due] of costs) {
    await press(page, "Add cost");
    await save(page, { "What is it for?": label, Amount: String(amount / 100), Due: due });
    total.unpaid.set(label, { amount, due });
  }
  await press(page, "Back");
}

async function inSettings(page, row, change) {
  await openTab(page, "Trips");
  await press(page, "Settings");
  await rowOf(page, row).click();
  await change();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await press(page, "Back");
}

async function pay(page, total, label) {
  await checkbox(page, `${label} paid`).click();
  total.pay(label);
}

/** Ends on the Fund view. */
async function expectScreensToMatch(page, total) {
  if (total.day < LAPLAND) {
    await openTab(page, "Trips");
    await press(page, /Lapland/);
    await expectFigure(page, "Fund on 27 Dec", total.written(total.projectedOn(LAPLAND)));
    await press(page, "Back");
  }
  await openTab(page, "Balances");
  await openTab(page, "Leave");
  await expectDays(page, `Available today: ${total.leave} days`);
  await expectDays(page, `Left on 31 Dec: ${total.leaveAtYearEnd} days`);

  await openTab(page, "Fund");
  await expect(
    page.getByText(`In your fund today${total.written(total.inFund)}Update`),
  ).toBeVisible();
  const afterDue = total.projectedOn(total.day);
  await expect(page.getByText("after what is due now")).toHaveText(
    afterDue === total.inFund ? [] : [`${total.written(afterDue)} after what is due now`],
  );
}

/** What the planner does on the 10th of a month. In June they pay the hotel and forget its tick. */
const DEEDS = {
  async "2027-01"(page, total) {
    await planTrip(
      page,
      total,
      "Rome",
      ["2027-06-07", "2027-06-11"],
      [
        ["Deposit", 300_00, "2027-02-15"],
        ["Hotel", 700_50, "2027-06-01"],
      ],
    );
    await planTrip(
      page,
      total,
      "Lapland",
      [LAPLAND, "2028-01-04"],
      [["Cabin", 2400_00, "2027-12-20"]],
    );
    total.leaveTakenOn = { "2027-06-07": 5, [LAPLAND]: 5, "2028-01-01": 2 };
  },
  "2027-02": (page, total) => pay(page, total, "Deposit"),
  async "2027-07"(page, total) {
    await press(page, "Update balance");
    await checkbox(page.getByRole("dialog"), "Hotel paid").click();
    await save(page, { "In your fund now": "1,150.25" });
    total.lines = [1150_25];
    total.unpaid.delete("Hotel");
  },
  async "2027-08"(page, total) {
    await inSettings(page, "Monthly saving", () => save(page, { "Monthly saving": "350" }));
    total.saving = 350_00;
  },
  async "2027-10"(page, total) {
    await inSettings(page, "Home currency", async () => {
      await choose(page, "Currency", "EUR");
      await press(page, "Convert to EUR");
    });
    total.switchToEuros();
  },
  async "2027-11"(page, total) {
    await inSettings(page, "Carry-over", async () => {
      await page.getByRole("radio", { name: "Some" }).click();
      await save(page, { "Carry-over limit": "4" });
    });
    total.carryLimit = 4;
  },
  "2027-12": (page, total) => pay(page, total, "Cabin"),
};

test("through 14 months, the screens match a total that is kept separately", async ({
  page,
  openAs,
}) => {
  test.slow();
  await setRates();
  const total = new RunningTotal("2027-01-10");
  await openAs(await newPlanner({ today: total.day }), { now: `${total.day}T08:00:00Z` });

  for (let months = 0; months <= 14; months++) {
    const month = new Date(Date.UTC(2027, months)).toISOString().slice(0, 7);
    await test.step(month, async () => {
      total.liveUntil(`${month}-10`);
      await returnOn(page, total.day);
      if (months > 0) await expectScreensToMatch(page, total);
      await DEEDS[month]?.(page, total).then(() => expectScreensToMatch(page, total));
    });
  }
});
