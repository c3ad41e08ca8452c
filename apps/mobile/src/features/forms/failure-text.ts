import { failureOf } from "@/data/failure";
import { dateText } from "@/i18n/dates";
import { numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";

export function failureText(error: unknown) {
  const { code, detail } = failureOf(error);
  if (code === "before_balance_update") return t(`failures.${code}`, { detail: dateText(detail) });
  return t(`failures.${code}`, {
    detail: code.endsWith("_limit") ? numberText(Number(detail)) : detail,
  });
}
