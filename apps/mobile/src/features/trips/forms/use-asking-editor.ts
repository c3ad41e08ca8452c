import type { FieldValues } from "react-hook-form";

import { useEditor } from "@/features/forms/use-editor";
import { goBack } from "@/features/shell/go-back";

/** A form with a question between Save and the write. Its answer may amend the values. */
export function useAskingEditor<Typed extends FieldValues, Values>(
  options: Parameters<typeof useEditor<Typed, Values, unknown>>[0] & {
    /** Null goes back to the form. */
    askFirst: (values: NoInfer<Values>) => Promise<NoInfer<Values> | null>;
  },
) {
  const { askFirst, save, onSaved = goBack } = options;
  const editor = useEditor(options);
  const submit = () =>
    editor.form.handleSubmit(async (valid) => {
      const values = await askFirst(valid);
      if (!values) return;
      await editor.finishWith(
        () => save(values),
        (result) => onSaved(result, values),
      );
    })();
  return { ...editor, submit };
}
