import { CURRENCY_CODES, type CurrencyCode } from "@leeway/core";

const EURO_REGIONS = "AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM";

/** Where a usual allowance is not 20 days. */
// prettier-ignore
const USUAL_LEAVE: Record<string, number> = {
  AE: 22, AT: 25, BR: 22, CA: 15, CH: 25, CN: 10, DE: 30, DK: 25, ES: 22, FI: 25, FR: 25, GB: 25,
  HK: 14, IN: 18, MX: 12, NL: 25, NO: 25, PT: 22, SE: 25, SG: 14, TH: 10, US: 15,
};

/** A first guess for onboarding, from the device's region such as "GB". */
export function regionalDefaults(region: string | null) {
  return {
    currency: (region && currencyOf(region)) || "USD",
    annualDays: USUAL_LEAVE[region ?? ""] ?? 20,
    yearStartMonth: region === "JP" ? 4 : 1,
  };
}

/** A national currency's code begins with its country's. */
const currencyOf = (region: string): CurrencyCode | undefined =>
  EURO_REGIONS.includes(region) ? "EUR" : CURRENCY_CODES.find((code) => code.startsWith(region));
