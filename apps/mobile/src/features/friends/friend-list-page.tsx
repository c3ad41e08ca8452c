import type { Friend } from "@leeway/core";

import { endFriendship } from "@/data/friends";
import { RemoveButton } from "@/features/sharing/remove-button";
import { Page, PageTitle } from "@/features/shell/page";
import { PageList } from "@/features/shell/page-list";
import { t } from "@/i18n/translate";
import { usePlan } from "@/store/hooks";
import { ListRow } from "@/ui/list-row";
import { Text } from "@/ui/text";
import { SPACE } from "@/ui/tokens";

import { Face } from "./faces";
import { NoFriends } from "./no-friends";

export function FriendListPage() {
  const { friends } = usePlan();
  return (
    <Page>
      <PageList
        data={friends}
        renderItem={({ item }) => <FriendRow friend={item} />}
        ListHeaderComponent={
          <>
            <PageTitle back title={t("friends.list.title")} />
            {friends.length > 0 && (
              <Text ink="muted" style={{ marginBottom: SPACE.sm }}>
                {t("friends.list.explain")}
              </Text>
            )}
          </>
        }
        ListEmptyComponent={NoFriends}
      />
    </Page>
  );
}

function FriendRow({ friend: { id, name } }: { friend: Friend }) {
  return (
    <ListRow
      leading={<Face name={name} />}
      title={name}
      trailing={
        <RemoveButton
          name={name}
          question={t("friends.remove.title", { name })}
          consequence={t("friends.remove.message")}
          request={() => endFriendship(id)}
        />
      }
    />
  );
}
