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

/** Plain decimal text with all of the currency's places, such as `1659.84`. */
export function toDecimal(amount: Minor, currency: CurrencyCode) {
  const places = decimalsOf(currency);
  const digits = String(Math.abs(amount)).padStart(places + 1, "0");
  const size = places === 0 ? digits : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
  return amount < 0 ? `-${size}` : size;
}
