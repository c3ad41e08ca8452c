import { about } from "./about";
import { calendar } from "./calendar";
import { common } from "./common";
import { currencies } from "./currencies";
import { failures } from "./failures";
import { forms } from "./forms";
import { friends } from "./friends";
import { fund } from "./fund";
import { history } from "./history";
import { leave } from "./leave";
import { onboarding } from "./onboarding";
import { payments } from "./payments";
import { photos } from "./photos";
import { reminders } from "./reminders";
import { settings } from "./settings";
import { sharing } from "./sharing";
import { shell } from "./shell";
import { signIn } from "./sign-in";
import { trips } from "./trips";

/** Every word in the app, in ICU message format. */
export const messages = {
  about,
  calendar,
  common,
  currencies,
  failures,
  forms,
  friends,
  fund,
  history,
  leave,
  onboarding,
  payments,
  photos,
  reminders,
  settings,
  sharing,
  shell,
  signIn,
  trips,
} as const;
