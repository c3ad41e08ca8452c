import { newAccount, newEmail } from "../support/accounts";
import { expect, expectAccessible, test } from "../support/journey";
import { latestCode } from "../support/mail";
import { newPlanner } from "../support/plans";

const press = (page, name) => page.getByRole("button", { name, exact: true }).click();
const onboarding = (page) => page.getByRole("heading", { name: "Set up your plan" });

async function askForCode(page, email) {
  await page.goto("/");
  await page.getByLabel("Email").fill(email);
  await press(page, "Email me a code");
}

async function typePassword(page, { email, password }) {
  await page.goto("/");
  await press(page, "Use a password instead");
  await page.getByLabel("Email").fill(email);
  await page.getByLabel("Password").fill(password);
}

test("a code creates an account, however the address and code are typed", async ({ page }) => {
  const email = newEmail();
  await askForCode(page, `  ${email.toUpperCase()} `);
  const code = await latestCode(email);
  await expectAccessible(page);
  await page.getByLabel("Six-digit code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(onboarding(page)).toBeVisible();
});

test("a wrong code says so, and a new one takes a returning user to Trips", async ({
  page,
  errors,
}) => {
  errors.allow(/auth\/v1\/verify/);
  const { email } = await newPlanner();
  await askForCode(page, email);
  const first = await latestCode(email);
  await page.getByLabel("Six-digit code").fill(first === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toContainText("wrong or has expired");

  await press(page, "Send a new code");
  await expect(page.getByText("A new code is on its way.")).toBeVisible();
  await page.getByLabel("Six-digit code").fill(await latestCode(email, first));
  await expect(page.getByRole("tab", { name: "Trips" })).toHaveAttribute("aria-selected", "true");
});

test("a password creates an account, once it is long enough", async ({ page }) => {
  await typePassword(page, { email: newEmail(), password: "short" });
  await press(page, "Create account");
  await expect(page.getByRole("alert")).toHaveText("Use at least 8 characters.");
  await expectAccessible(page);

  await page.getByLabel("Password").fill("long enough now");
  await press(page, "Create account");
  await expect(onboarding(page)).toBeVisible();
});

test("a wrong password and a taken address each say what to do", async ({ page, errors }) => {
  errors.allow(/auth\/v1\/(token|signup)/);
  const { email, password } = await newAccount();
  await typePassword(page, { email, password: "not the password" });
  await press(page, "Sign in");
  await expect(page.getByRole("alert")).toContainText("don’t match");
  await press(page, "Create account");
  await expect(page.getByRole("alert")).toContainText("has an account already");

  await page.getByLabel("Password").fill(password);
  await page.keyboard.press("Enter");
  await expect(onboarding(page)).toBeVisible();
});

test("a malformed address is refused beside its field", async ({ page }) => {
  await askForCode(page, "planner@example");
  await expect(page.getByRole("alert")).toContainText("Enter an email address");
  await expect(page.getByLabel("Email")).toHaveValue("planner@example");
});

test("a slow call shows a spinner and can be retried", async ({ page }) => {
  await page.route("**/auth/v1/otp*", () => {}, { times: 1 });
  await askForCode(page, newEmail());
  await expect(page.getByRole("button", { name: "Email me a code" })).toHaveAttribute(
    "aria-busy",
    "true",
  );
  await expect(page.getByRole("alert")).toContainText("taking longer", { timeout: 15_000 });
  await press(page, "Email me a code");
  await expect(page.getByLabel("Six-digit code")).toBeVisible();
});

const REFUSAL = { status: 429, json: { msg: "Email rate limit exceeded" } };

for (const [fault, answer, text] of [
  ["an unreachable", (route) => route.abort(), "can’t reach its server"],
  ["a refusing", (route) => route.fulfill(REFUSAL), "Email rate limit exceeded"],
] as const) {
  test(`${fault} service shows its error and keeps the address`, async ({ page, errors }) => {
    errors.allow(/auth\/v1\/otp|Failed to fetch/);
    const email = newEmail();
    await page.route("**/auth/v1/otp*", answer);
    await askForCode(page, email);
    await expect(page.getByRole("alert")).toContainText(text);
    await expect(page.getByLabel("Email")).toHaveValue(email);
  });
}

test("an unknown link leads back to the app", async ({ page }) => {
  await page.goto("/no/such/page");
  await expect(page.getByRole("heading", { name: "This link leads nowhere" })).toBeVisible();
  await expectAccessible(page);
  await press(page, "Go to Trips");
  await expect(page.getByLabel("Email")).toBeVisible();
});

test("the password field takes focus when the email is already entered", async ({ page }) => {
  await page.goto("/");
  await page.getByLabel("Email").fill(newEmail());
  await press(page, "Use a password instead");
  await expect(page.getByLabel("Password")).toBeFocused();
});
