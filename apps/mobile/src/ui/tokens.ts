import { Platform, type TextStyle } from "react-native";

export const LIGHT = {
  background: "#ffffff",
  /** Sheets and dialogs. */
  raised: "#ffffff",
  fill: "#f4f4f4",
  /** The chosen segment, on top of `fill`. */
  thumb: "#ffffff",
  divider: "#ededed",
  border: "#e2e2e2",
  outline: "#cfcfcf",
  text: "#171717",
  muted: "#666666",
  primary: "#171717",
  onPrimary: "#fafafa",
  link: "#1d58e0",
  danger: "#c81e1e",
  dangerFill: "#fef2f2",
  caution: "#9a4a0b",
  cautionFill: "#fffbeb",
  good: "#14733a",
  goodFill: "#edfcf2",
  scrim: "rgba(0,0,0,0.45)",
  /** One a trip, for dots, rings and bars. None is red, which means short. */
  hues: ["#3f83c9", "#9668b5", "#0b9494", "#b86e25", "#4f9143", "#c4609a", "#6672d6", "#8f8420"],
};

export type Colors = typeof LIGHT;

export const DARK: Colors = {
  background: "#0a0a0a",
  raised: "#161616",
  fill: "#212121",
  thumb: "#3d3d3d",
  divider: "#232323",
  border: "#2e2e2e",
  outline: "#484848",
  text: "#fafafa",
  muted: "#a3a3a3",
  primary: "#fafafa",
  onPrimary: "#171717",
  link: "#74aefb",
  danger: "#f87171",
  dangerFill: "#241414",
  caution: "#fbbf24",
  cautionFill: "#231c0c",
  good: "#5bd88a",
  goodFill: "#102017",
  scrim: "rgba(0,0,0,0.65)",
  hues: ["#6fb1f5", "#c39ae3", "#3cc4c4", "#e8a05c", "#7fc272", "#f092c6", "#9aa4fa", "#c4b94f"],
};

/** The trip hues, deep enough to carry white text in either scheme. */
// prettier-ignore
export const DEEP_HUES = [
  "#2a69a5", "#775092", "#00767a", "#94540f", "#38742e", "#a13f7a", "#4d57b8", "#6f660c",
];

/** What lies on a photo looks the same in either scheme. */
export const ON_PHOTO = { text: "#ffffff", shade: "rgba(0,0,0,0.66)" };

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 4, md: 6, lg: 8, sheet: 16, round: 999 } as const;
export const TOUCH_TARGET = 44;
/** In a wide browser the app is a column this wide. */
export const COLUMN_WIDTH = 480;

/** Phones use their system font unasked. Browsers need it named, for SVG text above all. */
export const FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, Helvetica, Arial, sans-serif',
});

export const TYPE = {
  figure: { fontSize: 36, lineHeight: 42, fontWeight: "600", letterSpacing: -0.9 },
  display: { fontSize: 30, lineHeight: 36, fontWeight: "700", letterSpacing: -0.8 },
  title: { fontSize: 23, lineHeight: 28, fontWeight: "700", letterSpacing: -0.5 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "600", letterSpacing: -0.2 },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  label: { fontSize: 15, lineHeight: 20, fontWeight: "500" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
} as const satisfies Record<string, TextStyle>;
