import { type Friend, friendOutings } from "@leeway/core";
import { router } from "expo-router";
import Link from "lucide-react-native/icons/link";
import Luggage from "lucide-react-native/icons/luggage";

import { Page, PageTitle } from "@/features/shell/page";
import { PageList } from "@/features/shell/page-list";
import { monthText } from "@/i18n/dates";
import { numberText } from "@/i18n/numbers";
import { t } from "@/i18n/translate";
import { useOffline, usePlan, useToday } from "@/store/hooks";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { IconButton } from "@/ui/icon-button";
import { ListRow } from "@/ui/list-row";
import { SectionHeading } from "@/ui/section-heading";
import { SPACE } from "@/ui/tokens";

import { Faces } from "./faces";
import { NoFriends } from "./no-friends";
import { OutingCard } from "./outing-card";
import { useFriendLink } from "./use-friend-link";

export function FriendsPage() {
  const { friends, friendTrips } = usePlan();
  const today = useToday();
  return (
    <Page>
      <PageList
        data={friendOutings({ friends, friendTrips }, today)}
        keyExtractor={({ trip }) => trip.id}
        initialNumToRender={4}
        renderItem={({ item }) => (
          <>
            {item.opensMonth ? <SectionHeading title={monthText(item.opensMonth)} /> : null}
            <OutingCard outing={item} />
          </>
        )}
        ListHeaderComponent={<Heading friends={friends} />}
        ListEmptyComponent={friends.length === 0 ? NoFriends : NoOutings}
      />
    </Page>
  );
}

function Heading({ friends }: { friends: Friend[] }) {
  const { share } = useFriendLink();
  const offline = useOffline();
  const count = friends.length;
  return (
    <>
      <PageTitle title={t("shell.tabs.friends")}>
        <Button kind="outline" label={t("friends.add")} onPress={share} />
        <IconButton
          glyph={Link}
          label={t("friends.link.title")}
          onPress={() => router.push("/friend-link")}
          style={{ marginEnd: -SPACE.md }}
        />
      </PageTitle>
      {count > 0 && (
        <ListRow
          leading={<Faces people={friends} size={32} />}
          title={t("friends.count", { count, number: numberText(count) })}
          detail={t("friends.list.open")}
          onPress={() => router.push("/friend-list")}
          trailing={
            <Button
              kind="link"
              label={t("friends.paste.title")}
              disabled={offline}
              onPress={() => router.push("/paste-link")}
            />
          }
        />
      )}
    </>
  );
}

function NoOutings() {
  return (
    <EmptyState
      glyph={Luggage}
      title={t("friends.noTrips.title")}
      message={t("friends.noTrips.message")}
    />
  );
}
