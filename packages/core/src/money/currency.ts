// prettier-ignore
export const CURRENCY_CODES = [
  "USD", "EUR", "GBP", "JPY", "AUD", "CAD", "CHF", "CNY", "HKD", "NZD",
  "SEK", "NOK", "DKK", "SGD", "ZAR", "INR", "MXN", "BRL", "THB", "AED",
] as const;

export type CurrencyCode = (typeof CURRENCY_CODES)[number];

/** A whole number of a currency's smallest units: cents, pence or yen. */
export type Minor = number;

export const decimalsOf = (currency: CurrencyCode) => (currency === "JPY" ? 0 : 2);

export const minorPerUnit = (currency: CurrencyCode): Minor => 10 ** decimalsOf(currency);
