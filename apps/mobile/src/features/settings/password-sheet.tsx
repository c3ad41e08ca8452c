import * as z from "zod/mini";

import { setPassword } from "@/data/auth";
import { TextField } from "@/features/forms/fields";
import { FormSheet } from "@/features/forms/form-sheet";
import { useEditor } from "@/features/forms/use-editor";
import { goBack } from "@/features/shell/go-back";
import { newPasswordRule } from "@/features/sign-in/rules";
import { t } from "@/i18n/translate";
import { showSnack } from "@/ui/snackbar";

const SECRET = {
  secureTextEntry: true,
  autoComplete: "new-password",
  autoCapitalize: "none",
} as const;

export function PasswordSheet() {
  const editor = useEditor({
    defaults: { password: "", again: "" },
    schema: (typed) =>
      z.object({
        password: newPasswordRule,
        again: z.literal(typed.password, t("settings.password.differs")),
      }),
    save: ({ password }) => setPassword(password),
    onSaved() {
      goBack();
      showSnack(t("settings.password.saved"));
    },
    fieldFor: { sign_in_refused: "password" },
  });
  return (
    <FormSheet title={t("signIn.password")} editor={editor}>
      <TextField
        {...SECRET}
        control={editor.control}
        name="password"
        label={t("settings.password.new")}
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => editor.form.setFocus("again")}
      />
      <TextField
        {...SECRET}
        control={editor.control}
        name="again"
        label={t("settings.password.again")}
        hint={t("settings.password.hint")}
        onSubmitEditing={editor.submit}
      />
    </FormSheet>
  );
}
