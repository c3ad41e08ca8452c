import { expect, test } from "vitest";
import { findLeaks } from "./leaks";

const leaksOf = (file, text) =>
  findLeaks({ platform: "ios", code: text, sources: [{ file, text }] }, "open-sesame");
const screen = "apps/mobile/src/screen.tsx";

test.each([
  [screen, 'signIn("planner@example.com")', "the test login planner@example.com"],
  [screen, 'signIn("open-sesame")', "the test password"],
  [screen, 'connect("sb_secret_0123456789")', "a secret key"],
  [screen, "client.auth\n  .admin.deleteUser()", `a call to auth.admin, in ${screen}`],
  ["dev/fake-push.ts", "", "development code, dev/fake-push.ts"],
  ["packages/core/test/b.ts", "", "development code, packages/core/test/b.ts"],
  ["packages/core/a.test.ts", "", "development code, packages/core/a.test.ts"],
])("%s with %j is a leak", (file, text, leak) => {
  expect(leaksOf(file, text)).toEqual([leak]);
});

test("the SDK's own admin client and the sample address in a message are not", () => {
  expect(leaksOf("node_modules/@supabase/auth-js/index.js", "auth.admin")).toEqual([]);
  expect(leaksOf(screen, '"like you@example.com"')).toEqual([]);
});
