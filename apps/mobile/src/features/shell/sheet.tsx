import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { FormScroll, useKeyboardHeight } from "@/platform/keyboard";
import { SheetFrame } from "@/platform/sheet-frame";
import { SheetHeading } from "@/ui/sheet-heading";
import { Snackbar } from "@/ui/snackbar";
import { SPACE, TOUCH_TARGET } from "@/ui/tokens";

import { goBack } from "./go-back";

/** The frame of every route in the `(sheets)` folder. */
export function Sheet({ title, children }: { title: string; children: ReactNode }) {
  const focused = useIsFocused();
  const keyboard = useKeyboardHeight();
  return (
    <SheetFrame label={title} onClose={goBack}>
      <SheetHeading title={title} onClose={goBack} />
      <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
      {focused && <Snackbar bottom={Math.max(keyboard, TOUCH_TARGET + SPACE.lg)} />}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.xs },
});
