import { GET_PLAN } from "../support/device";
import { expect, test } from "../support/journey";
import { newPlanner } from "../support/plans";
import { button } from "../support/trip-screens";

test("Try again is busy while the plan request is pending", async ({ page, openAs, errors }) => {
  errors.allow(/get_plan/);
  await page.route(GET_PLAN, (route) => route.abort());
  await openAs(await newPlanner());
  const retryButton = button(page, "Try again");
  await expect(retryButton).toHaveAttribute("aria-busy", "false");

  // A handler that never responds keeps the request pending.
  await page.route(GET_PLAN, () => {});
  await retryButton.click();
  await expect(retryButton).toHaveAttribute("aria-busy", "true");
});
