import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share from "lucide-react-native/icons/share";

import { replaceFriendLink } from "@/data/friends";
import { askIfSure } from "@/features/forms/ask-if-sure";
import { CopyBox } from "@/features/sharing/copy-box";
import { WriteButton } from "@/features/sharing/write-button";
import { Sheet } from "@/features/shell/sheet";
import { t } from "@/i18n/translate";
import { usePlan } from "@/store/hooks";
import { Button } from "@/ui/button";
import { Row } from "@/ui/layout";
import { showSnack } from "@/ui/snackbar";
import { Text } from "@/ui/text";

import { useFriendLink } from "./use-friend-link";

const askToReplace = () =>
  askIfSure(
    t("friends.link.replaceTitle"),
    t("friends.link.replaceMessage"),
    t("friends.link.replace"),
  );

export function FriendLinkSheet() {
  const { link, share } = useFriendLink();
  const { friendToken } = usePlan();
  return (
    <Sheet title={t("friends.link.title")}>
      <CopyBox kind="link" value={link} />
      <Text ink="muted">{t("friends.link.explain")}</Text>
      <Row gap="sm" wrap>
        <WriteButton
          kind="outline"
          glyph={RefreshCw}
          label={t("friends.link.replace")}
          askFirst={askToReplace}
          request={() => replaceFriendLink(friendToken)}
          onDone={() => showSnack(t("friends.link.replaced"))}
        />
        <Button grow glyph={Share} label={t("friends.link.share")} onPress={share} />
      </Row>
    </Sheet>
  );
}
