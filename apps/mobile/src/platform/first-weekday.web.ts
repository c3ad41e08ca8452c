import { LOCALE } from "@/i18n/locale";

interface Week {
  /** Monday is 1 and Sunday 7. */
  firstDay: number;
}

// expo-localization reads only the older of these two, and passes its numbering on unconverted.
const locale = new Intl.Locale(LOCALE.tag) as { getWeekInfo?: () => Week; weekInfo?: Week };

export const FIRST_WEEKDAY = ((locale.getWeekInfo?.() ?? locale.weekInfo)?.firstDay ?? 1) % 7;
