import type { Minor } from "@leeway/core";

/** Rounds down and gives the remainder to the first, as the database does for the app. */
export function splitEqually(amount: Minor, count: number): Minor[] {
  const remainder = amount % count;
  const each = (amount - remainder) / count;
  return Array.from({ length: count }, (_, index) => (index === 0 ? each + remainder : each));
}
