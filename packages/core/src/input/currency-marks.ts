import { CURRENCY_CODES, type CurrencyCode } from "../money/currency";

/** How each currency is written beside a number, in lower case and without full stops. */
const SYMBOLS: Record<CurrencyCode, string[]> = {
  USD: ["$", "us$", "$us"],
  EUR: ["€", "euro", "euros"],
  GBP: ["£", "￡", "£gb", "uk£"],
  JPY: ["¥", "￥", "jp¥", "円", "yen"],
  AUD: ["$", "a$", "au$", "$au"],
  CAD: ["$", "c$", "ca$", "$ca"],
  CHF: ["fr", "sfr"],
  CNY: ["¥", "￥", "cn¥", "元", "rmb"],
  HKD: ["$", "hk$", "$hk"],
  NZD: ["$", "nz$", "$nz"],
  SEK: ["kr", "skr"],
  NOK: ["kr", "nkr"],
  DKK: ["kr", "dkr"],
  SGD: ["$", "s$", "sg$", "$sg"],
  ZAR: ["r"],
  INR: ["₹", "rs"],
  MXN: ["$", "mx$", "$mx"],
  BRL: ["r$", "br$"],
  THB: ["฿", "บาท", "baht"],
  AED: ["دإ", "dh", "dhs"],
};

/** Symbols of currencies that Leeway doesn't offer, such as ₩ and ₽. */
const OTHER_SYMBOL = /^[\u20a0-\u20c0]$/;

const stands = (mark: string, currency: CurrencyCode) =>
  mark === currency.toLowerCase() || SYMBOLS[currency].includes(mark);

/** What is wrong with the text on one side of an amount, if anything. */
export function markProblem(text: string, currency: CurrencyCode) {
  if (text.trim() === "") return null;
  const mark = text.toLowerCase().replace(/[ .]/g, "");
  if (stands(mark, currency)) return null;
  const isMoney = OTHER_SYMBOL.test(mark) || CURRENCY_CODES.some((code) => stands(mark, code));
  return isMoney ? "other-currency" : "not-a-number";
}
