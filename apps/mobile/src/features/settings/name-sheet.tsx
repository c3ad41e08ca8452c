import { LIMITS } from "@leeway/core";
import * as z from "zod/mini";

import { renameUser } from "@/data/account";
import { TextField } from "@/features/forms/fields";
import { FormSheet } from "@/features/forms/form-sheet";
import { textRule } from "@/features/forms/rules";
import { useEditor } from "@/features/forms/use-editor";
import { t } from "@/i18n/translate";
import { usePlan } from "@/store/hooks";

export function NameSheet() {
  const { profile } = usePlan();
  const editor = useEditor({
    defaults: { name: profile.name },
    schema: () => z.object({ name: textRule(LIMITS.nameLength, t("onboarding.nameMissing")) }),
    save: ({ name }) => renameUser(name),
  });
  return (
    <FormSheet title={t("settings.name")} editor={editor}>
      <TextField
        control={editor.control}
        name="name"
        label={t("onboarding.name")}
        hint={t("onboarding.nameHint")}
        autoComplete="name"
        autoFocus
        onSubmitEditing={editor.submit}
      />
    </FormSheet>
  );
}
