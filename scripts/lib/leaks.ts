import type { Bundle } from "./release-bundles";
import { holdsSecretKey } from "./settings";

const unreleased = /^(bench|dev|scripts|supabase)\/|(^|\/)test\/|\.test\.tsx?$/;
// Every test login has an example.com address. The app's own wording uses just the one.
const testLogin = /(?<![\w.+-])(?!you@)[\w.+-]+@example\.com/g;

/** What a bundle holds that no release may, in words. */
export function findLeaks({ code, sources }: Bundle, testPassword: string) {
  const ours = sources.filter(({ file }) => !file.includes("node_modules/"));
  const leaks = [...new Set(code.match(testLogin))].map((email) => `the test login ${email}`);
  if (code.includes(testPassword)) leaks.push("the test password");
  if (holdsSecretKey(code)) leaks.push("a secret key");
  for (const { file, text } of ours) {
    if (unreleased.test(file)) leaks.push(`development code, ${file}`);
    if (/\bauth\s*\??\.\s*admin\b/.test(text)) leaks.push(`a call to auth.admin, in ${file}`);
  }
  return leaks;
}
