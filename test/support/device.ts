// The device's side of a journey: its network, its session and what it has stored.
import type { Page, Route } from "@playwright/test";
import { newClient, type Account, type Login } from "./accounts";
import { expect } from "./journey";
import { stack } from "./stack";
import { button, field, fill, press } from "./trip-screens";

export const GET_PLAN = "**/rpc/get_plan";

export const banner = (page: Page) =>
  page.locator("main:not([inert])").getByText("Offline — view only");

/** Cuts everything but the app's own files, which a phone always has. */
export async function airplaneMode(page: Page) {
  // Chromium takes a page served this way for a public site, which must ask to reach the test stack.
  await page.context().grantPermissions(["local-network-access"], { origin: stack.webUrl });
  await page.context().route(`${stack.webUrl}/**`, async (route) => {
    const file = await fetch(route.request().url());
    const body = Buffer.from(await file.arrayBuffer());
    await route.fulfill({ body, contentType: file.headers.get("content-type") ?? "" });
  });
  await page.context().setOffline(true);
}

export const storedOn = (page: Page) =>
  page.evaluate<Record<string, string>>("({ ...localStorage })");

export const stores = async (page: Page, text: string) =>
  Object.values(await storedOn(page)).some((value) => value.includes(text));

export const expectStored = (page: Page, text: string) =>
  expect.poll(() => stores(page, text), `the device stores ${text}`).toBe(true);

export async function expectDeviceCleared(page: Page, { id }: Account) {
  await expect(button(page, "Email me a code")).toBeVisible();
  await expect.poll(() => stores(page, id), "the device stores the account").toBe(false);
}

/** Ends the session on the server, so that it can't be renewed, and turns its token down. */
export async function expireSession(route: Route) {
  const request = route.request();
  const token = request.headers().authorization!.replace("Bearer ", "");
  await newClient().auth.admin.signOut(token, "local");
  await route.fulfill(
    request.url().includes("/auth/")
      ? { status: 403, json: { error_code: "bad_jwt", msg: "token is expired" } }
      : { status: 401, json: { message: "JWT expired" } },
  );
}

/** On the welcome page, or with no `email` in the sheet that asks to sign in again. */
export async function signIn(page: Page, { email, password }: Partial<Login>) {
  await press(page, "Use a password instead");
  if (email) await fill(page, { Email: email });
  await field(page, "Password").fill(password ?? "");
  await press(page, "Sign in");
  await expect(button(page, "Sign in")).toBeHidden();
}
