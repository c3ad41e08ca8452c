import { expect, test } from "vitest";
import { namedProject } from "./settings";

const url = "https://project.example.com";
const settings = (address, key) => ({
  EXPO_PUBLIC_SUPABASE_URL: address,
  EXPO_PUBLIC_SUPABASE_ANON_KEY: key,
});
const legacyKey = (role) =>
  [{ alg: "HS256" }, { iss: "supabase", role }, "signature"]
    .map((part) => Buffer.from(JSON.stringify(part)).toString("base64url"))
    .join(".");

test("no settings, or the blank ones of .env.example, name no project", () => {
  expect(namedProject({})).toBeUndefined();
  expect(namedProject(settings("", ""))).toBeUndefined();
});

test.each(["sb_publishable_12345678", legacyKey("anon")])("a public key is accepted", (key) => {
  expect(namedProject(settings(url, key))).toBe(url);
});

test.each([
  [settings(url, ""), "EXPO_PUBLIC_SUPABASE_ANON_KEY is not"],
  [settings(undefined, "key"), "EXPO_PUBLIC_SUPABASE_URL is not"],
  [settings("localhost:54321", "key"), "EXPO_PUBLIC_SUPABASE_URL must be a whole address"],
  [{ EXPO_PUBLIC_LINK_ORIGIN: "example.com" }, "EXPO_PUBLIC_LINK_ORIGIN must be a whole address"],
  [settings(url, "sb_secret_12345678"), "holds a secret key"],
  [settings(url, legacyKey("service_role")), "holds a secret key"],
])("%j is refused", (env, message) => {
  expect(() => namedProject(env)).toThrow(message);
});
