import "@/platform/plural-rules";

import { createTranslator } from "use-intl/core";

import { messages } from "./messages";

/** Plurals follow English whatever the device's locale, so pass numbers in already written. */
export const t = createTranslator({ locale: "en", messages });
