import { linkTo } from "@/features/sharing/links";
import { t } from "@/i18n/translate";
import { shareLink } from "@/platform/share";
import { usePlan } from "@/store/hooks";

export function useFriendLink() {
  const link = linkTo({ kind: "friend", token: usePlan().friendToken });
  return { link, share: () => shareLink({ link, message: t("friends.message", { link }) }) };
}
