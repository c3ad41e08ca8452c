import { setStringAsync } from "expo-clipboard";

import { t } from "@/i18n/translate";
import { showSnack } from "@/ui/snackbar";

export async function copyText(text: string, confirmation: string) {
  showSnack((await setStringAsync(text)) ? confirmation : t("sharing.link.copyFailed"));
}
