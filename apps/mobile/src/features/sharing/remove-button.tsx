import { askIfSure } from "@/features/forms/ask-if-sure";
import { t } from "@/i18n/translate";
import { showSnack } from "@/ui/snackbar";
import { SPACE } from "@/ui/tokens";

import { WriteButton } from "./write-button";

interface Props {
  name: string;
  question: string;
  consequence: string;
  request: () => Promise<unknown>;
}

/** For the end of a member's or a friend's row. */
export function RemoveButton({ name, question, consequence, request }: Props) {
  const label = t("sharing.remove.action");
  return (
    <WriteButton
      kind="link"
      label={label}
      aria-label={t("sharing.remove.label", { name })}
      askFirst={() => askIfSure(question, consequence, label)}
      request={request}
      onDone={() => showSnack(t("sharing.remove.done", { name }))}
      style={{ marginStart: SPACE.md }}
    />
  );
}
