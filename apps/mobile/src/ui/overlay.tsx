import type { ReactNode } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Appear } from "./appear";
import { defineStyles } from "./theme";
import { COLUMN_WIDTH, RADIUS } from "./tokens";
import { useIsCovered } from "./use-is-covered";

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel that rises from the bottom over a dimmed screen. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isCovered = useIsCovered();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: top }]}>
        <Appear style={[styles.panel, { paddingBottom: bottom }]}>{children}</Appear>
        {/* Last in order, so that focus starts inside the panel. */}
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </View>
    </Modal>
  );
}

const useStyles = defineStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    backgroundColor: colors.scrim,
  },
  panel: {
    zIndex: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    maxHeight: "94%",
    backgroundColor: colors.raised,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
}));
