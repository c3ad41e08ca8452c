import { expect, test, vi } from "vitest";

async function formatsIn(languageTag, decimalSeparator = ".") {
  vi.resetModules();
  vi.doMock("expo-localization", () => ({ getLocales: () => [{ languageTag, decimalSeparator }] }));
  return { ...(await import("./dates")), ...(await import("./numbers")) };
}

const TODAY = "2027-01-07";

test.each([
  ["en-GB", "2027-02-13", "2027-02-20", "13–20 Feb"],
  ["en-GB", "2028-02-02", "2028-02-20", "2–20 Feb 2028"],
  ["en-GB", "2027-07-28", "2027-08-03", "28 Jul – 3 Aug"],
  ["en-GB", "2027-12-27", "2028-01-07", "27 Dec 2027 – 7 Jan 2028"],
  ["en-GB", "2027-08-01", "2027-08-01", "1 Aug"],
  ["en-US", "2028-02-13", "2028-02-28", "Feb 13–28, 2028"],
  ["de-DE", "2027-02-13", "2027-02-20", "13.–20. Feb."],
  ["ja-JP", "2028-02-01", "2028-02-02", "2028年2月1日–2日"],
  ["ja-JP", "2028-07-28", "2028-08-03", "2028年7月28日 – 8月3日"],
])("%s writes %s to %s as %s", async (locale, start, end, text) => {
  const { spanText } = await formatsIn(locale);
  expect(spanText({ start, end }, TODAY)).toBe(text);
});

test.each([
  ["en-GB", 1850_00, "GBP", "£1,850"],
  ["en-GB", -66_60, "GBP", "−£66.60"],
  ["en-GB", -0, "GBP", "£0"],
  ["de-DE", 1659_84, "EUR", "1.659,84\u00a0€"],
  ["ja-JP", 2_500_000, "JPY", "￥2,500,000"],
])("%s writes %i minor units of %s as %s", async (locale, amount, currency, text) => {
  const { moneyText } = await formatsIn(locale);
  expect(moneyText(amount, currency)).toBe(text);
});

test("a field holds an amount with the locale's decimal mark", async () => {
  const { typedAmount } = await formatsIn("de-DE", ",");
  expect([typedAmount(1500_50, "EUR"), typedAmount(1500_00, "EUR")]).toEqual(["1500,50", "1500"]);
});

test("plurals stay English in a locale that has none", async () => {
  const { daysText } = await formatsIn("ja-JP");
  expect([daysText(1), daysText(1.5)]).toEqual(["1 day", "1.5 days"]);
});
