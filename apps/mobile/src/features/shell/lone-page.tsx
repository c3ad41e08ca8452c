import type { ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import { FormScroll } from "@/platform/keyboard";
import { defineStyles } from "@/ui/theme";
import { COLUMN_WIDTH, SPACE } from "@/ui/tokens";

/** The frame of a screen that needs no plan, nor even the store. */
export function LonePage({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.page}>
      <FormScroll contentContainerStyle={styles.content}>{children}</FormScroll>
    </SafeAreaView>
  );
}

const useStyles = defineStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    alignSelf: "center",
    gap: SPACE.lg,
    padding: SPACE.lg,
  },
}));
