import { LIMITS } from "../limits";
import { decimalsOf, minorPerUnit, type CurrencyCode, type Minor } from "../money/currency";
import { markProblem } from "./currency-marks";
import { plainText, refuse, withSign, type Parsed, type SignOptions } from "./typed-number";

export type AmountProblem =
  | "empty"
  | "not-a-number"
  | "negative"
  | "too-many-decimals"
  | "no-decimals"
  | "too-large"
  | "other-currency";

/** How the device's locale writes numbers. */
export interface Separators {
  decimal: string;
  group: string;
}

/** Text, figure, text. A full stop after a letter ends a symbol, as in `Rs.500`. */
const PARTS = /^(\D*[a-zإ]\.|\D*?)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/i;
/** One mark between threes (1,234,567), or between twos and a last three (12,34,567). */
const GROUPED = /^[1-9](?:\d{0,2}(\D)(?:\d{3}\1)*|\d?(\D)(?:\d\d\2)+)\d{3}$/;
/** Swiss and Nordic prices write "and no cents" as `12.-`, `12,-` or `12:-`. */
const NO_CENTS = /(\d)[.,:]--?/;
const LONGEST_TEXT = 64;

/** Reads a typed or pasted amount. Where it could mean two things, it refuses rather than guess. */
export function parseAmount(
  text: string,
  currency: CurrencyCode,
  separators: Separators,
  options: SignOptions = {},
): Parsed<Minor, AmountProblem> {
  const typed = plainText(text).trim().replace(NO_CENTS, "$1");
  if (typed === "") return refuse("empty");
  if (typed.length > LONGEST_TEXT) return refuse(/\D/.test(typed) ? "not-a-number" : "too-large");

  const [, before = "", figure, after = ""] = PARTS.exec(typed.replace(/^\((.*)\)$/, "-$1")) ?? [];
  const digits = figure && splitFigure(figure, separators);
  if (!digits) return refuse("not-a-number");
  const problem = markProblem(before.replace(/[-+]/, ""), currency) ?? markProblem(after, currency);
  if (problem) return refuse(problem);

  // Three zeros are refused too, since `1.000` may have been meant as a thousand.
  const { whole, fraction } = digits;
  const wholeOnly = decimalsOf(currency) === 0;
  if (fraction.length > 2 || (wholeOnly && Number(fraction) > 0)) {
    return refuse(wholeOnly ? "no-decimals" : "too-many-decimals");
  }

  const size = Number(whole) * minorPerUnit(currency) + Number(fraction.padEnd(2, "0"));
  if (size > LIMITS.amount * minorPerUnit(currency)) return refuse("too-large");
  return withSign(size, before.includes("-"), options);
}

/** Only a lone mark before three digits needs the locale: every other shape explains itself. */
function splitFigure(figure: string, { decimal, group }: Separators) {
  const [, head = figure, mark, fraction = ""] = /^(.*)([.,])(\d*)$/.exec(figure) ?? [];
  const repeated = mark !== undefined && head.includes(mark);
  const grouping = repeated || (mark === group && mark !== decimal);

  if (grouping && GROUPED.test(figure)) return { whole: figure.replace(/\D/g, ""), fraction: "" };
  if (repeated || (/\D/.test(head) && !GROUPED.test(head))) return null;
  return { whole: head.replace(/\D/g, ""), fraction };
}
