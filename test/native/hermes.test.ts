import { CURRENCY_CODES } from "@leeway/core";
import { Platform } from "react-native";
import { currencySymbol, daysText, moneyText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";

test("these tests run without what Hermes lacks", () => {
  expect([Intl.Locale, Intl.ListFormat, [].toSorted]).toEqual([undefined, undefined, undefined]);
  expect("formatToParts" in Intl.NumberFormat.prototype).toBe(Platform.OS === "android");
});

test("every currency's amounts show, with their symbol", () => {
  for (const currency of CURRENCY_CODES) {
    const figure = currency === "JPY" ? "165,984" : "1,659.84";
    expect(currencySymbol(currency)).toMatch(/^\D+$/);
    expect(moneyText(-165984, currency).replace(/\s/, "")).toBe(
      `−${currencySymbol(currency)}${figure}`,
    );
  }
});

test("plurals and ordinals come from the polyfill", () => {
  expect([1, 1.5, 2].map(daysText)).toEqual(["1 day", "1.5 days", "2 days"]);
  const ordinals = [1, 2, 3, 11, 22].map((day) => t("onboarding.dayOfMonth", { day }));
  expect(ordinals).toEqual(["1st", "2nd", "3rd", "11th", "22nd"]);
});
