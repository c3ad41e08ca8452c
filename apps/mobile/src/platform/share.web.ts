import { t } from "@/i18n/translate";

import type { Shared } from "./share";
import { copyText } from "./share-by-copy";

/** Many browsers have no share sheet. */
export const shareLink = ({ link }: Shared) => copyText(link, t("sharing.link.copiedToSend"));
