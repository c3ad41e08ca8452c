import { getLocales } from "expo-localization";

const [device] = getLocales();

/** How this device writes numbers and dates. The words are English everywhere. */
export const LOCALE = {
  tag: device.languageTag,
  region: device.regionCode,
  decimal: device.decimalSeparator ?? ".",
  group: device.digitGroupingSeparator ?? ",",
};
