import { expect, test } from "vitest";
import { RATES, TODAY } from "../../test/builders";
import { convert } from "./exchange";

const euroAt = (EUR) => ({ date: TODAY, perDollar: { USD: "1", EUR } });

test("converts through the dollar, minding each currency's decimals", () => {
  expect(convert(300_00, "EUR", "GBP", RATES)).toBe(257_61);
  expect(convert(10_000, "JPY", "GBP", RATES)).toBe(52_67);
  expect(convert(1_00, "GBP", "JPY", RATES)).toBe(190);
});

test("rounds halves away from zero, also where a double falls just short", () => {
  expect(convert(1_00, "USD", "EUR", euroAt("1.005"))).toBe(1_01);
  expect(convert(-1_00, "USD", "EUR", euroAt("1.005"))).toBe(-1_01);
  expect(convert(1_00, "USD", "EUR", euroAt("1.00499999999999999999"))).toBe(1_00);
  expect(convert(-1, "INR", "USD", RATES)).toBe(0);
});

test("is exact at the largest amount", () => {
  expect(convert(999_999_999_00, "USD", "INR", RATES)).toBe(96_085_342_183_91);
});

test.each([null, euroAt(undefined), euroAt("0"), euroAt("NaN")])("never guesses: %j", (rates) => {
  expect(convert(5_00, "EUR", "USD", rates)).toBeNull();
  expect(convert(5_00, "USD", "EUR", rates)).toBeNull();
});

test("needs no rate for the same currency, or for nothing", () => {
  expect(convert(5_00, "EUR", "EUR", null)).toBe(5_00);
  expect(convert(0, "EUR", "GBP", null)).toBe(0);
});
