import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { CURRENCY_CODES, minorPerUnit, toDecimal } from "../money/currency";
import { parseAmount } from "./parse-amount";

const ENGLISH = { decimal: ".", group: "," };
const GERMAN = { decimal: ",", group: "." };
const FRENCH = { decimal: ",", group: "\u202f" };

function read(...args) {
  const parsed = parseAmount(...args);
  return parsed.ok ? parsed.value : parsed.problem;
}

describe.each([ENGLISH, GERMAN, FRENCH])("where the device groups with $group", (separators) => {
  test.each([
    [2_55, "GBP", ["2,55", "2.55", " 2.55 ", "+2.55", "２．５５", "٢٫٥٥", "002.55"]],
    [1659_84, "GBP", ["1,659.84", "1.659,84", "1 659,84", "1\u00a0659,84", "1\u202f659.84"]],
    [1659_84, "GBP", ["£1,659.84", "1.659,84 £", "gbp 1659.84", "1659.84GBP", "£1659.84 GBP"]],
    [1659_00, "CHF", ["1'659", "1’659.00", "Fr. 1'659.–", "CHF 1659.", "1659,"]],
    [1234567_00, "INR", ["12,34,567", "₹12,34,567.00", "Rs.1234567", "1.234.567"]],
    [50, "USD", [".5", ",50", "$.50", "US$0.5"]],
    [10, "JPY", ["10", "10.00", "10,0", "￥１０", "10円"]],
    [0, "GBP", ["0", "-0", "0.00"]],
    [999_999_999_00, "GBP", ["999,999,999", "999999999.00"]],
    ["empty", "GBP", ["", " \u00a0"]],
    ["negative", "GBP", ["-5", "−5", "-£5", "£-5", "(5.00)"]],
    ["too-many-decimals", "GBP", ["0.125", "0,500", "1234,567", "1,234.567", "1.2345"]],
    ["no-decimals", "JPY", ["10.5", "10,50", "1,000.01"]],
    ["too-large", "GBP", ["999999999.01", "1,000,000,000", "9".repeat(400)]],
    ["other-currency", "GBP", ["€5", "5 eur", "$5", "₩5000"]],
    ["other-currency", "USD", ["A$5", "$5 CAD"]],
    ["not-a-number", "GBP", ["£", ".", "ten", "1e3", "0x10", "1.5k", "10²", "1½", "NaN", "--5"]],
    ["not-a-number", "GBP", ["1.2.3", "1,,5", "..5", "5..", "12 34", "1,23.45", "5-10", "1+1"]],
  ])("gives %s in %s for %j", (expected, currency, texts) => {
    for (const text of texts) expect(read(text, currency, separators), text).toBe(expected);
  });
});

test("one mark before three digits is a thousand only where the device groups that way", () => {
  const readings = (text, currency) =>
    [ENGLISH, GERMAN, FRENCH].map((it) => read(text, currency, it));
  expect(readings("1,500", "GBP")).toEqual([1500_00, "too-many-decimals", "too-many-decimals"]);
  expect(readings("1.500", "GBP")).toEqual(["too-many-decimals", 1500_00, "too-many-decimals"]);
  expect(readings("1.000", "JPY")).toEqual(["no-decimals", 1000, "no-decimals"]);
});

test("an overdrawn balance may be negative", () => {
  expect(read("-£1,200.50", "GBP", ENGLISH, { allowNegative: true })).toBe(-1200_50);
});

const LOCALES = `en-US en-GB en-IN en-ZA en-AU en-CA de-DE de-CH de-AT fr-FR fr-CA fr-CH es-ES es-MX
  it-IT nl-NL pt-BR pt-PT sv-SE nb-NO da-DK fi-FI pl-PL ja-JP zh-CN zh-HK th-TH hi-IN mr-IN bn-BD
  ar-AE ar-EG`.split(/\s+/);

test.each(LOCALES)("reads back whatever %s writes", (locale) => {
  const [group, decimal] = (10_000.5).toLocaleString(locale).match(/\P{Nd}/gu);
  const anyAmount = fc.integer({ min: -999_999_999, max: 999_999_999 });
  const display = fc.constantFrom("symbol", "code");
  const readsBack = (amount, currency, currencyDisplay) => {
    const value = amount / minorPerUnit(currency);
    const money = value.toLocaleString(locale, { style: "currency", currency, currencyDisplay });
    for (const text of [money, value.toLocaleString(locale), toDecimal(amount, currency)]) {
      expect(read(text, currency, { decimal, group }, { allowNegative: true }), text).toBe(amount);
    }
  };
  fc.assert(fc.property(anyAmount, fc.constantFrom(...CURRENCY_CODES), display, readsBack), {
    seed: 2,
  });
});

test("any text is refused, or read as exactly the digits that it holds", () => {
  const nearMiss = fc.string({ unit: fc.constantFrom(..."0011259.,,. '-£k"), maxLength: 9 });
  const significant = (text) => text.replace(/\D/g, "").replace(/^0+|0+$/g, "");
  const keepsDigits = fc.property(fc.oneof(nearMiss, fc.string()), (text) => {
    const parsed = parseAmount(text, "GBP", ENGLISH);
    if (!parsed.ok) return;
    expect(Number.isSafeInteger(parsed.value) && parsed.value >= 0).toBe(true);
    expect(significant(String(parsed.value))).toBe(significant(text));
  });
  fc.assert(keepsDigits, { seed: 3, numRuns: 10_000 });
});
