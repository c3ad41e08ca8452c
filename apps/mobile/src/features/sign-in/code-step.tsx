import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { enterWithCode, mailCode } from "@/data/auth";
import { TextField } from "@/features/forms/fields";
import { t } from "@/i18n/translate";
import { useBackButton } from "@/platform/back-button";
import { Button } from "@/ui/button";
import { Column, Row } from "@/ui/layout";
import { Text } from "@/ui/text";

import { AttemptNotice, useAttempt } from "./attempt";
import { CODE_LENGTH, codeRule, digitsIn } from "./rules";

const resolver = zodResolver(z.object({ code: codeRule }));

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  useBackButton(onBack);
  const { attempt, stateOf, progress } = useAttempt<"verify" | "resend">();
  const [resent, setResent] = useState(false);
  const { control, handleSubmit, reset } = useForm({ defaultValues: { code: "" }, resolver });

  const verify = () =>
    handleSubmit(({ code }) => attempt("verify", () => enterWithCode(email, code)))();
  const resend = () =>
    attempt("resend", async () => {
      setResent(false);
      await mailCode(email);
      reset();
      setResent(true);
    });

  return (
    <Column gap="lg">
      <Text>{t("signIn.codeSent", { email })}</Text>
      <TextField
        control={control}
        name="code"
        label={t("signIn.code")}
        hint={resent ? t("signIn.resent") : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        style={{ fontSize: 22, letterSpacing: 6, textAlign: "center" }}
        onEdit={(typed) => digitsIn(typed).length === CODE_LENGTH && verify()}
        onSubmitEditing={verify}
      />
      <AttemptNotice {...progress} />
      <Column gap="sm">
        <Button label={t("signIn.signIn")} {...stateOf("verify")} onPress={verify} />
        <Row spread wrap>
          <Button kind="link" label={t("signIn.otherEmail")} onPress={onBack} />
          <Button kind="link" label={t("signIn.resend")} {...stateOf("resend")} onPress={resend} />
        </Row>
      </Column>
    </Column>
  );
}
