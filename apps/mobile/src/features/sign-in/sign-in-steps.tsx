import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import * as z from "zod/mini";

import { createAccount, enterWithPassword, mailCode } from "@/data/auth";
import { TextField } from "@/features/forms/fields";
import { t } from "@/i18n/translate";
import { Button } from "@/ui/button";
import { Column } from "@/ui/layout";

import { AttemptNotice, useAttempt } from "./attempt";
import { CodeStep } from "./code-step";
import { emailRule, newPasswordRule, passwordRule } from "./rules";

const resolver = zodResolver(z.object({ email: emailRule, password: z.string() }));

const PASSWORD_ACTIONS = {
  enter: { rule: passwordRule, call: enterWithPassword },
  create: { rule: newPasswordRule, call: createAccount },
};

/** By code or by password. With `knownEmail`, only that account can sign in. */
export function SignInSteps({ knownEmail }: { knownEmail?: string }) {
  const [byPassword, setByPassword] = useState(false);
  const [codeSentTo, setCodeSentTo] = useState<string | null>(null);
  const { attempt, stateOf, progress } = useAttempt<"code" | "enter" | "create">();
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { email: knownEmail ?? "", password: "" },
    resolver,
  });
  const hasEmail = useWatch({ control, name: "email" }) !== "";

  const requestCode = () =>
    handleSubmit(({ email }) =>
      attempt("code", () => mailCode(email).then(() => setCodeSentTo(email))),
    )();

  const submitPassword = (action: keyof typeof PASSWORD_ACTIONS) =>
    handleSubmit(({ email, password }) => {
      const { rule, call } = PASSWORD_ACTIONS[action];
      const [problem] = rule.safeParse(password).error?.issues ?? [];
      if (problem) return setError("password", { message: problem.message }, { shouldFocus: true });
      attempt(action, async () => {
        if ((await call(email, password)) === "code-mailed") setCodeSentTo(email);
      });
    })();

  if (codeSentTo) return <CodeStep email={codeSentTo} onBack={() => setCodeSentTo(null)} />;
  return (
    <Column gap="lg">
      {!knownEmail && (
        <TextField
          control={control}
          name="email"
          label={t("signIn.email")}
          hint={byPassword ? undefined : t("signIn.newHere")}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint={byPassword ? "next" : "send"}
          onSubmitEditing={byPassword ? () => setFocus("password") : requestCode}
        />
      )}
      {byPassword && (
        <TextField
          control={control}
          name="password"
          label={t("signIn.password")}
          secureTextEntry
          autoFocus={hasEmail}
          autoComplete="current-password"
          autoCapitalize="none"
          enterKeyHint="go"
          onSubmitEditing={() => submitPassword("enter")}
        />
      )}
      <AttemptNotice {...progress} />
      <Column gap="sm">
        {byPassword ? (
          <Button
            label={t("signIn.signIn")}
            {...stateOf("enter")}
            onPress={() => submitPassword("enter")}
          />
        ) : (
          <Button label={t("signIn.sendCode")} {...stateOf("code")} onPress={requestCode} />
        )}
        {byPassword && !knownEmail && (
          <Button
            kind="outline"
            label={t("signIn.createAccount")}
            {...stateOf("create")}
            onPress={() => submitPassword("create")}
          />
        )}
        <Button
          kind="link"
          label={t(byPassword ? "signIn.useCode" : "signIn.usePassword")}
          onPress={() => setByPassword(!byPassword)}
        />
      </Column>
    </Column>
  );
}
