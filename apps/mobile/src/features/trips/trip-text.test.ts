import { expect, test, vi } from "vitest";

import { countdownText } from "./trip-text";

vi.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-GB" }] }));

test.each([
  [-4, "Ongoing · day 5 of 5"],
  [0, "Ongoing · day 1 of 5"],
  [1, "Tomorrow"],
  [60, "In 60 days"],
  [61, "In 2 months"],
  [700, "In 23 months"],
  [730, "In 2 years"],
])("a trip %i days away is %s", (daysAway, text) => {
  expect(countdownText({ daysAway, start: "2027-06-07", end: "2027-06-11" })).toBe(text);
});
