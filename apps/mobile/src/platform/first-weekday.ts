import { getCalendars, Weekday } from "expo-localization";

/** The day that weeks start on, counted from Sunday as 0. */
export const FIRST_WEEKDAY = (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
