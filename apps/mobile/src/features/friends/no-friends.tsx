import { router } from "expo-router";
import Share from "lucide-react-native/icons/share";
import Users from "lucide-react-native/icons/users";

import { t } from "@/i18n/translate";
import { useOffline } from "@/store/hooks";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";

import { useFriendLink } from "./use-friend-link";

export function NoFriends() {
  const { share } = useFriendLink();
  const offline = useOffline();
  return (
    <EmptyState glyph={Users} title={t("friends.empty.title")} message={t("friends.empty.message")}>
      <Button glyph={Share} label={t("friends.link.share")} onPress={share} />
      <Button
        kind="outline"
        label={t("friends.paste.title")}
        disabled={offline}
        onPress={() => router.push("/paste-link")}
      />
    </EmptyState>
  );
}
