import type { CurrencyCode } from "@leeway/core";

export const currencies = {
  USD: "US dollar",
  EUR: "Euro",
  GBP: "Pound sterling",
  JPY: "Japanese yen",
  AUD: "Australian dollar",
  CAD: "Canadian dollar",
  CHF: "Swiss franc",
  CNY: "Chinese yuan",
  HKD: "Hong Kong dollar",
  NZD: "New Zealand dollar",
  SEK: "Swedish krona",
  NOK: "Norwegian krone",
  DKK: "Danish krone",
  SGD: "Singapore dollar",
  ZAR: "South African rand",
  INR: "Indian rupee",
  MXN: "Mexican peso",
  BRL: "Brazilian real",
  THB: "Thai baht",
  AED: "UAE dirham",
} as const satisfies Record<CurrencyCode, string>;
