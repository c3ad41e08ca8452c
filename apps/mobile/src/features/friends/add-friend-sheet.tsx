import { router } from "expo-router";
import Eye from "lucide-react-native/icons/eye";
import Link2Off from "lucide-react-native/icons/link-2-off";
import Lock from "lucide-react-native/icons/lock";
import Share from "lucide-react-native/icons/share";
import Users from "lucide-react-native/icons/users";

import { addFriend, type LinkSharer, previewFriendLink } from "@/data/friends";
import { Consent } from "@/features/sharing/consent";
import { Lookup } from "@/features/sharing/lookup";
import { useLinkParams } from "@/features/sharing/use-link-params";
import { Sheet } from "@/features/shell/sheet";
import { t } from "@/i18n/translate";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Column } from "@/ui/layout";
import { showSnack } from "@/ui/snackbar";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

import { Face } from "./faces";
import { useFriendLink } from "./use-friend-link";

const TERMS = [
  { glyph: Eye, title: t("friends.confirm.youSee.title"), text: t("friends.confirm.youSee.text") },
  {
    glyph: Users,
    title: t("friends.confirm.theySee.title"),
    text: t("friends.confirm.theySee.text"),
  },
  {
    glyph: Lock,
    title: t("friends.confirm.privacy.title"),
    text: t("friends.confirm.privacy.text"),
  },
];

const goToFriends = () => router.dismissTo("/friends");

export function AddFriendSheet() {
  const { token } = useLinkParams();
  return (
    <Sheet title={t("friends.add")}>
      {token ? (
        <Lookup key={token} secret={token} preview={previewFriendLink} notFound={<DeadLink />}>
          {(sharer) => <Introduction sharer={sharer} token={token} />}
        </Lookup>
      ) : (
        <DeadLink />
      )}
    </Sheet>
  );
}

function Introduction({ sharer, token }: { sharer: LinkSharer; token: string }) {
  const { share } = useFriendLink();
  const { name } = sharer;
  const face = <Face name={name} size={64} />;
  if (sharer.ownLink) {
    return (
      <EmptyState
        picture={face}
        title={t("friends.confirm.own")}
        message={t("friends.confirm.ownMessage")}
      >
        <Button glyph={Share} label={t("friends.link.share")} onPress={share} />
      </EmptyState>
    );
  }
  if (sharer.alreadyFriends) {
    return (
      <EmptyState
        picture={face}
        title={t("friends.confirm.already", { name })}
        message={t("friends.confirm.alreadyMessage")}
      >
        <Button label={t("friends.confirm.seeTrips")} onPress={goToFriends} />
      </EmptyState>
    );
  }
  return (
    <>
      <Column gap="md" style={{ alignItems: "center", paddingVertical: SPACE.sm }}>
        {face}
        <Text variant="title" align="center" level={3} style={{ maxWidth: "100%" }}>
          {t("friends.confirm.title", { name })}
        </Text>
      </Column>
      <Consent
        terms={TERMS}
        label={t("friends.add")}
        accept={() => addFriend(token)}
        onAccepted={() => {
          goToFriends();
          showSnack(t("friends.confirm.done", { name }));
        }}
      />
    </>
  );
}

function DeadLink() {
  return (
    <EmptyState
      glyph={Link2Off}
      title={t("friends.confirm.notFound")}
      message={t("friends.confirm.notFoundMessage")}
    >
      <Button label={t("friends.confirm.another")} onPress={() => router.replace("/paste-link")} />
    </EmptyState>
  );
}
