import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { type FieldValues, FormProvider, useFormState } from "react-hook-form";

import { Sheet } from "@/features/shell/sheet";
import { t } from "@/i18n/translate";
import { useOffline } from "@/store/hooks";
import { Button } from "@/ui/button";
import type { Glyph } from "@/ui/icon";
import { Row } from "@/ui/layout";

import { askIfSure } from "./ask-if-sure";
import { SaveFailure } from "./save-failure";
import type { Editor } from "./use-editor";

interface Props<Typed extends FieldValues, Values> {
  title: string;
  editor: Editor<Typed, Values>;
  saveLabel?: string;
  /** The small red button beside Save, "Delete" by default. Ask before doing anything. */
  remove?: { onPress: () => void; label?: string; glyph?: Glyph };
  children: ReactNode;
}

export function FormSheet<Typed extends FieldValues, Values>(props: Props<Typed, Values>) {
  const { title, editor, saveLabel = t("common.save"), remove, children } = props;
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: editor.control });
  const blocked = useOffline() || editor.busy;

  // A pending write cannot be cancelled, and its callback navigates, so the sheet stays open.
  usePreventRemove(isDirty || editor.busy, async ({ data }) => {
    const canClose = editor.isFinished() || (!editor.busy && (await askToDiscard()));
    if (canClose) navigation.dispatch(data.action);
  });

  return (
    <Sheet title={title}>
      <FormProvider {...editor.form}>{children}</FormProvider>
      <SaveFailure failure={editor.failure} />
      <Row gap="sm" wrap>
        {remove && (
          <Button
            kind="danger"
            label={t("common.delete")}
            glyph={Trash}
            disabled={blocked}
            {...remove}
          />
        )}
        <Button
          grow
          label={saveLabel}
          busy={editor.busy}
          disabled={blocked}
          onPress={editor.submit}
        />
      </Row>
    </Sheet>
  );
}

const askToDiscard = () =>
  askIfSure(t("forms.discard.title"), t("forms.discard.message"), t("forms.discard.confirm"));
