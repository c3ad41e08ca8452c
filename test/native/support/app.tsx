import { format } from "node:util";
import { cleanup, configure, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { enterWithPassword, keepTokenFresh } from "@/data/auth";
import { signOut } from "@/store/session";
import { cacheOpened, store } from "@/store/store";
import { refresh } from "@/store/sync";
import { signedIn } from "@/store/synced";
import type { Account } from "../../support/accounts";
import { TextCheck } from "./text-check";

export const routeFiles = getMockContext("apps/mobile/src/app");
// Loaded now, since compiling them in the middle of a request would outlast its deadline.
routeFiles.keys().forEach((file) => routeFiles(file));

configure({ asyncUtilTimeout: 20_000 });

const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});

/** The console's errors so far. Any that a test leaves untaken fail it. */
export function takeErrors() {
  const errors = consoleError.mock.calls.map((call) => format(...call));
  consoleError.mockClear();
  return errors;
}

// The real server answers when it does, so updates can't be held inside `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

afterEach(async () => {
  cleanup();
  await store.dispatch(signOut());
  expect(takeErrors()).toEqual([]);
});

afterAll(() => keepTokenFresh(false));

/** Leaves the device as it is after a sign-in and a first sync. */
export async function signInAs({ id, email, password }: Account) {
  await cacheOpened;
  await enterWithPassword(email, password);
  store.dispatch(signedIn({ id, email }));
  await store.dispatch(refresh());
}

/** Mounts the whole app. Not with `renderRouter`, whose fake timers would stall real requests. */
export const launchApp = (address?: string) =>
  render(<ExpoRoot context={routeFiles} location={address} />, { wrapper: TextCheck });

/** Given an address, the router doesn't ask the system which link started the app. */
export const openApp = (address = "/") => launchApp(address);

export const press = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole("button", { name }));

/** The route of the tab that the system's tab bar is told to show. */
export function shownTab() {
  const bar = screen.UNSAFE_root.find((node: { props: object }) => "navStateRequest" in node.props);
  return bar.props.navStateRequest.selectedScreenKey.split("-")[0];
}
