import { Alert, Platform } from "react-native";

import { t } from "@/i18n/translate";
import type { Question } from "@/ui/question";

/** Resolves with the chosen answer, or with null if the user cancels. */
export function ask<Answer>({ title, message, choices }: Question<Answer>) {
  // Android makes its last button the main one.
  const ordered = Platform.OS === "android" ? [...choices].reverse() : choices;
  return new Promise<Answer | null>((resolve) => {
    const cancel = () => resolve(null);
    Alert.alert(
      title,
      message,
      [
        { text: t("common.cancel"), style: "cancel", onPress: cancel },
        ...ordered.map(({ label, answer, destructive }) => ({
          text: label,
          style: destructive ? ("destructive" as const) : ("default" as const),
          onPress: () => resolve(answer),
        })),
      ],
      { cancelable: true, onDismiss: cancel },
    );
  });
}

/** The system draws the dialog. */
export function QuestionOutlet() {
  return null;
}
