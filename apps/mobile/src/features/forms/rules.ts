import {
  type CurrencyCode,
  type DaysOptions,
  isDay,
  LIMITS,
  parseAmount,
  parseDays,
} from "@leeway/core";
import * as z from "zod/mini";

import { LOCALE } from "@/i18n/locale";
import { numberText, typedAmount, typedDays } from "@/i18n/numbers";
import { t } from "@/i18n/translate";

/** Turns what was typed into a value, or refuses it with a sentence. */
export function typedRule<Value>(
  read: (text: string, refuse: (message: string) => never) => Value,
) {
  return z.pipe(
    z.string(),
    z.transform((input, context) =>
      read(input, (message) => {
        context.issues.push({ code: "custom", message, input });
        return z.NEVER;
      }),
    ),
  );
}

/** One line of text. It may be empty unless `missing` says what to enter. */
export const textRule = (limit: number, missing?: string) =>
  typedRule((typed, refuse) => {
    // eslint-disable-next-line no-control-regex -- pasted text brings control characters
    const text = typed.replace(/[\s\u0000-\u001f\u007f-\u009f]+/g, " ").trim();
    // Counted in code points, as the database does.
    const { length } = [...text];
    if (length === 0 && missing) return refuse(missing);
    if (length > limit)
      return refuse(t("forms.tooLong", { limit: numberText(limit), length: numberText(length) }));
    return text;
  });

interface AmountOptions {
  /** An empty field counts as zero. */
  optional?: boolean;
  aboveZero?: boolean;
  allowNegative?: boolean;
}

export const amountRule = (currency: CurrencyCode, options: AmountOptions = {}) =>
  typedRule((text, refuse) => {
    const parsed = parseAmount(text, currency, LOCALE, options);
    if (parsed.ok)
      return options.aboveZero && parsed.value === 0
        ? refuse(t("forms.amount.zero"))
        : parsed.value;
    if (parsed.problem === "empty" && options.optional) return 0;
    const facts = {
      currency,
      example: typedAmount(125_050, currency),
      limit: numberText(LIMITS.amount),
    };
    return refuse(t(`forms.amount.${parsed.problem}`, facts));
  });

export const daysRule = (options: DaysOptions & Pick<AmountOptions, "optional"> = {}) =>
  typedRule((text, refuse) => {
    const parsed = parseDays(text, options);
    if (parsed.ok) return parsed.value;
    if (parsed.problem === "empty" && options.optional) return 0;
    const facts = { example: typedDays(2.5), limit: numberText(options.max ?? LIMITS.tripDays) };
    return refuse(t(`forms.days.${parsed.problem}`, facts));
  });

/** `problemWith` may refuse a real date by returning a sentence. */
export const dateRule = (problemWith?: (day: string) => string | false | undefined) =>
  typedRule((day, refuse) => {
    if (!isDay(day)) return refuse(t("forms.dateMissing"));
    if (day < LIMITS.firstDay || day > LIMITS.lastDay) return refuse(t("failures.date_limit"));
    const problem = problemWith?.(day);
    return problem ? refuse(problem) : day;
  });
