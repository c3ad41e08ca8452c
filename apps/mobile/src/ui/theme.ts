import { StyleSheet, useColorScheme } from "react-native";

import { type Colors, DARK, LIGHT } from "./tokens";

/** The colours that text and icons may take. */
export type Ink = "text" | "muted" | "link" | "danger" | "caution" | "good" | "onPrimary";

/** Red is short, amber is caution, green is covered. */
export type Tone = "danger" | "caution" | "good" | "neutral";

export function useColors(): Colors {
  return useColorScheme() === "dark" ? DARK : LIGHT;
}

/** Builds both schemes' styles once, and returns the hook that picks between them. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return useColorScheme() === "dark" ? dark : light;
  };
}

export function useTone(tone: Tone): { ink: Ink; fill: string } {
  const colors = useColors();
  return tone === "neutral"
    ? { ink: "muted", fill: colors.fill }
    : { ink: tone, fill: colors[`${tone}Fill`] };
}

export function hueOf(hues: readonly string[], index: number): string {
  return hues[index % hues.length] ?? LIGHT.muted;
}
