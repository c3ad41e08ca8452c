import { expect, test, vi } from "vitest";

test.each([
  ["en-GB", 500_00, "GBP", "£500"],
  ["en-GB", 1500_00, "GBP", "£1.5k"],
  ["en-GB", -10_000_00, "GBP", "−£10k"],
  ["de-DE", -1500_00, "EUR", "−1,5k\u00a0€"],
  ["ja-JP", 2_500_000, "JPY", "￥2.5M"],
  ["en-US", 1_000_000_000_00, "USD", "$1B"],
] as const)("in %s, %i of %s is %s", async (tag, amount, currency, text) => {
  vi.resetModules();
  vi.doMock("@/i18n/locale", () => ({ LOCALE: { tag } }));
  const { axisAmountText } = await import("./axis-text");
  expect(axisAmountText(amount, currency)).toBe(text);
});
