import * as z from "zod/mini";

import { typedRule } from "@/features/forms/rules";
import { numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";

const SHORTEST_PASSWORD = 8;
/** The most that Supabase Auth accepts. */
const LONGEST_PASSWORD = 72;
export const CODE_LENGTH = 6;

export const emailRule = typedRule((typed, refuse) => {
  const email = typed
    .normalize("NFKC")
    .trim()
    .toLowerCase()
    .replace(/^mailto:|^.*<|>$/g, "");
  return z.regexes.html5Email.test(email) && /@.+\./.test(email)
    ? email
    : refuse(t("signIn.emailInvalid"));
});

export const passwordRule = typedRule(
  (password, refuse) => password || refuse(t("signIn.passwordMissing")),
);

export const newPasswordRule = typedRule((password, refuse) => {
  if (password.length < SHORTEST_PASSWORD)
    return refuse(t("signIn.passwordShort", { limit: numberText(SHORTEST_PASSWORD) }));
  if (password.length > LONGEST_PASSWORD)
    return refuse(t("signIn.passwordLong", { limit: numberText(LONGEST_PASSWORD) }));
  return password;
});

export const digitsIn = (typed: string) => typed.normalize("NFKC").replace(/\D/g, "");

export const codeRule = typedRule((typed, refuse) => {
  const code = digitsIn(typed);
  return code.length === CODE_LENGTH ? code : refuse(t("signIn.codeInvalid"));
});
