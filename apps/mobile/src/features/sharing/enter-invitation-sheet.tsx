import { parseInvitation } from "@leeway/core";
import { router } from "expo-router";
import { useFormState } from "react-hook-form";
import * as z from "zod/mini";

import { previewFriendLink } from "@/data/friends";
import { previewInvite } from "@/data/sharing";
import { TextField } from "@/features/forms/fields";
import { FormSheet } from "@/features/forms/form-sheet";
import { typedRule } from "@/features/forms/rules";
import { useEditor } from "@/features/forms/use-editor";
import { t } from "@/i18n/translate";
import type { InputProps } from "@/ui/field";

import { confirmationOf } from "./links";

type Words = "sharing.enter" | "friends.paste";

const invitationRule = (words: Words) =>
  typedRule((text, refuse) => {
    const parsed = parseInvitation(text);
    if (parsed.ok) return parsed.value;
    if (parsed.problem === "broken-link") return refuse(t("sharing.link.broken"));
    return refuse(t(`${words}.${parsed.problem}`));
  });

export const EnterCodeSheet = () => (
  <EntrySheet words="sharing.enter" autoCapitalize="characters" />
);

export const PasteLinkSheet = () => (
  <EntrySheet words="friends.paste" autoCapitalize="none" inputMode="url" />
);

/** Takes a trip's invitation or a friend's, whichever of the two it asked for. */
function EntrySheet({ words, ...keyboard }: { words: Words } & InputProps) {
  const editor = useEditor({
    defaults: { invitation: "" },
    schema: () => z.object({ invitation: invitationRule(words) }),
    // Tried before moving on, so that a mistyped code can be mended where it was typed.
    save: async ({ invitation }) =>
      invitation.kind === "trip"
        ? previewInvite(invitation.code)
        : previewFriendLink(invitation.token),
    onSaved: (_found, { invitation }) => router.replace(confirmationOf(invitation)),
    fieldFor: {
      code_not_found: "invitation",
      link_not_found: "invitation",
      wrong_code_limit: "invitation",
    },
  });
  const { isSubmitted } = useFormState({ control: editor.control });

  // First attempt only: each keystroke of a correction would count toward `LIMITS.wrongCodes`.
  function submitIfComplete(text: string) {
    if (!isSubmitted && parseInvitation(text).ok) void editor.submit();
  }

  return (
    <FormSheet title={t(`${words}.title`)} editor={editor} saveLabel={t("sharing.enter.next")}>
      <TextField
        control={editor.control}
        name="invitation"
        label={t(`${words}.label`)}
        hint={t(`${words}.hint`)}
        autoFocus
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onEdit={submitIfComplete}
        onSubmitEditing={editor.submit}
        {...keyboard}
      />
    </FormSheet>
  );
}
